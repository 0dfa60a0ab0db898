/* The subset of Web Audio that react-native-audio-api and browsers both implement. */

export interface EngineParam {
  value: number;
  /** Only browsers have it. The phone's engine updates the params of a filter once per quantum, as `k-rate` does. */
  automationRate?: string;
  setValueAtTime(value: number, time: number): unknown;
  linearRampToValueAtTime(value: number, time: number): unknown;
  setValueCurveAtTime(values: Float32Array, time: number, duration: number): unknown;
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

export interface EngineFilter extends EngineNode {
  type: string;
  readonly frequency: EngineParam;
  readonly detune: EngineParam;
  readonly Q: EngineParam;
}

export interface EngineAnalyser extends EngineNode {
  fftSize: number;
  /** Copies the mono sum of the last `fftSize` frames. */
  getFloatTimeDomainData(samples: Float32Array): void;
}

export interface EngineContext {
  readonly sampleRate: number;
  readonly currentTime: number;
  readonly destination: EngineNode;
  createBuffer(channelCount: number, frameCount: number, sampleRate: number): EngineBuffer;
  createBufferSource(): EngineSource;
  createGain(): EngineGain;
  createAnalyser(): EngineAnalyser;
  createConvolver(): EngineNode & { buffer: EngineBuffer | null; normalize: boolean };
  createStereoPanner(): EngineNode & { readonly pan: EngineParam };
  createBiquadFilter(): EngineFilter;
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
  /** A stereo node always has two channels. On the phone's engine it also leaves the buffer of its input intact. */
  createStereoGain(context: EngineContext): EngineGain;
  createStereoFilter(context: EngineContext): EngineFilter;
  createStereoDelay(context: EngineContext, delayTime: number, maxDelayTime: number): EngineNode;
}

/** The phone's engine takes these only in a node's constructor. */
const STEREO_OPTIONS = { channelCount: 2, channelCountMode: 'explicit' } as const;

const BYTES_PER_COLLECTION = 64e6;

type StereoOptions = typeof STEREO_OPTIONS;

export interface WebAudioClasses {
  AudioBuffer: new (options: { numberOfChannels: number; length: number; sampleRate: number }) => EngineBuffer;
  AudioContext: new (options: { sampleRate: number }) => LiveContext;
  OfflineAudioContext: new (channelCount: number, frameCount: number, sampleRate: number) => OfflineContext;
  /** A node's `context` has the class of its own library, which this interface cannot name. */
  GainNode: new (context: never, options: StereoOptions) => EngineGain;
  BiquadFilterNode: new (context: never, options: StereoOptions) => EngineFilter;
  DelayNode: new (context: never, options: StereoOptions & { delayTime: number; maxDelayTime: number }) => EngineNode;
}

export function createAudioBackend(classes: WebAudioClasses): AudioBackend {
  let uncollectedByteCount = 0;

  /**
   * Only a garbage collection frees a dropped buffer or context, and the phone's engine does not report their full size to
   * the collector. Hermes has `gc`; a browser has none and needs none.
   */
  function collectGarbageIfDue(channelCount: number, frameCount: number): void {
    uncollectedByteCount += channelCount * frameCount * Float32Array.BYTES_PER_ELEMENT;
    if (uncollectedByteCount < BYTES_PER_COLLECTION) return;
    uncollectedByteCount = 0;
    globalThis.gc?.();
  }

  return {
    createBuffer(numberOfChannels, length, sampleRate) {
      collectGarbageIfDue(numberOfChannels, length);
      return new classes.AudioBuffer({ numberOfChannels, length, sampleRate });
    },
    createLiveContext: (sampleRate) => new classes.AudioContext({ sampleRate }),
    createOfflineContext(frameCount, sampleRate) {
      collectGarbageIfDue(2, frameCount);
      return new classes.OfflineAudioContext(2, frameCount, sampleRate);
    },
    createStereoGain: (context) => new classes.GainNode(context as never, STEREO_OPTIONS),
    createStereoFilter: (context) => new classes.BiquadFilterNode(context as never, STEREO_OPTIONS),
    createStereoDelay: (context, delayTime, maxDelayTime) =>
      new classes.DelayNode(context as never, { ...STEREO_OPTIONS, delayTime, maxDelayTime }),
  };
}

export function getBufferChannels(buffer: EngineBuffer): Float32Array[] {
  return Array.from({ length: buffer.numberOfChannels }, (_, channel) => buffer.getChannelData(channel));
}
