import type { AudioBackend } from './audioBackend';
import type { AudioDecoder } from './audioDecoder';
import type { AssetReader, AudioSession, Device, HardwareKeyboard, KeyValueStore } from './device';
import type { Archiver, FilePicker, FileSharing } from './fileExchange';
import type { FileSystem } from './fileSystem';
import type { Mp3Encoder } from './mp3Encoder';
import type { OnlineServices } from './online';
import type { SamplingServices } from './sampling';

/** What storage, import and export need. These also exist in Node, for the CLI and the tests. */
export interface CoreServices {
  fileSystem: FileSystem;
  audioBackend: AudioBackend;
  audioDecoder: AudioDecoder;
  mp3Encoder: Mp3Encoder;
  archiver: Archiver;
}

/** Everything that an entry point passes to the app. */
export interface Services extends CoreServices, OnlineServices, SamplingServices {
  audioSession: AudioSession;
  filePicker: FilePicker;
  fileSharing: FileSharing;
  device: Device;
  keyValueStore: KeyValueStore;
  assetReader: AssetReader;
  /** Absent on phones, where the pads are played by touch. */
  hardwareKeyboard?: HardwareKeyboard;
}
