type Unsubscribe = () => void;

export interface AudioSession {
  /** Configures and activates the session for playback. Call it again after an interruption or a recording. */
  activatePlayback(): Promise<void>;
  /** `listener` runs when a call or another app takes the audio focus. */
  addInterruptionListener(listener: () => void): Unsubscribe;
}

export interface Playback {
  getPositionSeconds(): number;

  stop(): void;
}

export interface PlaybackOptions {
  startSeconds: number;
  isLooping: boolean;
  /** Runs when the media ends, or with `error` when it fails. It does not run after `stop`. */
  onEnded(error?: Error): void;
}

/** Streams a stored file or a URL without loading it into memory. */
export interface MediaPlayer {
  startPlayback(media: { path: string } | { url: string }, options: PlaybackOptions): Promise<Playback>;
}

export type HapticKind = 'selection' | 'light' | 'medium';

export interface Device {
  playHaptic(kind: HapticKind): void;
  /** Keeps the screen on until the returned function is called. Locks are independent of each other. */
  acquireWakeLock(): Unsubscribe;
  addForegroundListener(listener: (isForeground: boolean) => void): Unsubscribe;
  /** Runs `listener` in place of the system's back action until the returned function is called. */
  interceptBackAction(listener: () => void): Unsubscribe;
}

export interface HardwareKeyboard {
  /** `code` is a `KeyboardEvent.code`. Repeats and typing in a text field are not reported. Return true if handled. */
  addKeyListener(listener: (code: string, isDown: boolean) => boolean): Unsubscribe;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface AssetReader {
  /** Reads a file that is bundled with the app. `assetModule` is the value of its import. */
  readAsset(assetModule: number | string): Promise<Uint8Array>;
}
