/* The subset of Web Audio that react-native-audio-api and browsers both implement. */

export interface EngineParam {
  value: number;
  setValueAtTime(value: number, time: number): unknown;
  linearRampToValueAtTime(value: number, time: number): unknown;
  cancelAndHoldAtTime(time: number): unknown;
}

export interface EngineNode {
  readonly numberOfOutputs: number;
  connect(destination: EngineNode | EngineParam): unknown;
  disconnect(destination?: EngineNode | EngineParam): void;
}

/** Immutable once it is assigned to a source: the phone's engine shares the memory with its audio thread. */
export interface EngineBuffer {
  readonly length: number;
  readonly numberOfChannels: number;
  readonly sampleRate: number;
  getChannelData(channel: number): Float32Array;
}

export interface EngineSource extends EngineNode {
  buffer: EngineBuffer | null;
  loop: boolean;
  loopStart: number;
  loopEnd: number;
  readonly detune: EngineParam;
  readonly playbackRate: EngineParam;
  start(time: number, offset?: number): void;
  stop(time: number): void;
}

export interface EngineGain extends EngineNode {
  readonly gain: EngineParam;
}

export interface EngineContext {
  readonly sampleRate: number;
  readonly currentTime: number;
  readonly destination: EngineNode;
  createBuffer(channelCount: number, frameCount: number, sampleRate: number): EngineBuffer;
  createBufferSource(): EngineSource;
  createGain(): EngineGain;
  createStereoPanner(): EngineNode & { readonly pan: EngineParam };
  createBiquadFilter(): EngineNode & {
    type: string;
    readonly frequency: EngineParam;
    readonly detune: EngineParam;
    readonly Q: EngineParam;
  };
}

export interface LiveContext extends EngineContext {
  readonly state: string;
  resume(): Promise<unknown>;
  close(): Promise<unknown>;
}

export interface OfflineContext extends EngineContext {
  startRendering(): Promise<EngineBuffer>;
}

export interface AudioBackend {
  createBuffer(channelCount: number, frameCount: number, sampleRate: number): EngineBuffer;
  /** The context's `sampleRate` may differ from the requested one. */
  createLiveContext(sampleRate: number): LiveContext;
  /** Creates a stereo context. */
  createOfflineContext(frameCount: number, sampleRate: number): OfflineContext;
}

export interface WebAudioClasses {
  AudioBuffer: new (options: { numberOfChannels: number; length: number; sampleRate: number }) => EngineBuffer;
  AudioContext: new (options: { sampleRate: number }) => LiveContext;
  OfflineAudioContext: new (channelCount: number, frameCount: number, sampleRate: number) => OfflineContext;
}

export function createAudioBackend(classes: WebAudioClasses): AudioBackend {
  return {
    createBuffer: (numberOfChannels, length, sampleRate) =>
      new classes.AudioBuffer({ numberOfChannels, length, sampleRate }),
    createLiveContext: (sampleRate) => new classes.AudioContext({ sampleRate }),
    createOfflineContext: (frameCount, sampleRate) => new classes.OfflineAudioContext(2, frameCount, sampleRate),
  };
}

export function getBufferChannels(buffer: EngineBuffer): Float32Array[] {
  return Array.from({ length: buffer.numberOfChannels }, (_, channel) => buffer.getChannelData(channel));
}
