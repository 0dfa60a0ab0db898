import { createLfoTable, LFO_CYCLE_FRAMES } from '@/src/dsp/lfo';
import type { EngineBuffer, EngineContext, EngineNode, EngineParam, EngineSource } from '@/src/platform/audioBackend';
import { convertGainToDecibels, sumBy } from '@/src/utils/math';

import { convertFrameToTime, RENDER_QUANTUM_FRAMES } from './contextTime';
import type { LayerSound, LfoParameters } from './layerSound';

export interface PadGraphOptions {
  sound: LayerSound;
  buffer: EngineBuffer;
  gain: number;
  startFrame: number;
  destination: EngineNode;
  /** Continues a note that is already sounding: its buffer frame and its number of elapsed LFO cycles. */
  position?: { bufferFrame: number; lfoCycles: number };
}

export interface PadGraph {
  /** An upper bound of the control events that building the graph sent to the audio thread. */
  eventCount: number;
  /** Ramps the continuous parameters between two frames. `sound` must have the graph's `getTopologyKey`. */
  rampParameters(sound: LayerSound, gain: number, startFrame: number, endFrame: number): void;
  /** Call at most once. */
  stopSources(frame: number): void;
  /** Call only after the stop frame has rendered; the phone's engine leaks a source that is disconnected earlier. */
  disconnectNodes(): void;
}

type ParameterValues = ReturnType<typeof getParameterValues>;

/** On the phone's engine, creating or setting a param takes two events, and any other setter or `start` takes one. */
const NODE_EVENT_COUNTS = { source: 11, biquad: 13, other: 4 };
const CUTOFF_SMOOTHING_HZ = 40;
const CRITICALLY_DAMPED_Q = 0.5;

const generatedBuffers = new Map<string, EngineBuffer>();

function getGeneratedBuffer(
  context: EngineContext,
  name: string,
  channelCount: number,
  createValues: () => Float32Array,
): EngineBuffer {
  const key = `${name}:${channelCount}:${context.sampleRate}`;
  let buffer = generatedBuffers.get(key);
  if (!buffer) {
    const values = createValues();
    buffer = context.createBuffer(channelCount, values.length, context.sampleRate);
    buffer.getChannelData(0).set(values);
    generatedBuffers.set(key, buffer);
  }
  return buffer;
}

function getLfoBuffer(context: EngineContext, { shape, seed }: LfoParameters): EngineBuffer {
  return getGeneratedBuffer(context, `${shape}:${seed}`, 1, () => createLfoTable(shape, seed));
}

/** A biquad whose cutoff drops in one step overshoots by up to 28 dB, so these LFOs are smoothed. */
export function hasCutoffSteps({ target, shape }: Pick<LfoParameters, 'target' | 'shape'>): boolean {
  return target === 'cutoff' && shape !== 'sine' && shape !== 'triangle';
}

function createSmoothingFilter(context: EngineContext): EngineNode {
  const filter = context.createBiquadFilter();
  filter.frequency.value = CUTOFF_SMOOTHING_HZ;
  filter.Q.value = convertGainToDecibels(CRITICALLY_DAMPED_Q);
  return filter;
}

function getNodeEventCount(node: EngineNode): number {
  return NODE_EVENT_COUNTS['playbackRate' in node ? 'source' : 'frequency' in node ? 'biquad' : 'other'];
}

function getParameterValues({ buffer, detuneCents, pan, filter, lfo }: LayerSound, gain: number) {
  // StereoPannerNode attenuates a centered mono input by √2. Without the panner, mono is up-mixed at unity gain.
  const compensatedGain = pan !== 0 && buffer.sample.channels === 1 ? gain * Math.SQRT2 : gain;
  const levelAmplitude = lfo?.target === 'level' ? lfo.amplitude * compensatedGain : null;
  const qualityFactor = filter?.qualityFactor ?? 1;
  return {
    detuneCents,
    pan,
    level: compensatedGain - (levelAmplitude ?? 0),
    frequencyHz: filter?.frequencyHz ?? 0,
    // Web Audio takes the Q of low-pass and high-pass filters in decibels.
    qualityFactor: filter?.type === 'bandpass' ? qualityFactor : convertGainToDecibels(qualityFactor),
    lfoPlaybackRate: ((lfo?.rateHz ?? 0) * LFO_CYCLE_FRAMES) / buffer.sampleRate,
    lfoAmplitude: levelAmplitude ?? lfo?.amplitude ?? 0,
  };
}

/** Returns a string that is equal for sounds whose graphs differ only in continuous parameters. */
export function getTopologyKey({ buffer, pan, filter, lfo }: LayerSound): string {
  return [buffer.key, pan !== 0, filter?.type, lfo?.shape, lfo?.target].join();
}

/**
 * Builds and starts source → filter → level → panner, with an LFO on one of them. This is the only definition of how a
 * pad sounds: playback and export both use it. Every node has one output, as the phone's engine requires.
 */
export function createPadGraph(context: EngineContext, options: PadGraphOptions): PadGraph {
  const { sound, buffer, position = { bufferFrame: sound.offsetFrame, lfoCycles: 0 } } = options;
  const convertToTime = (frame: number) => convertFrameToTime(frame, context.sampleRate);
  const connections: [EngineNode, EngineNode | EngineParam][] = [];
  const sources: { source: EngineSource; offsetFrame: number }[] = [];
  const params = new Map<keyof ParameterValues, EngineParam>();
  let values = getParameterValues(sound, options.gain);

  function connectNodes<Destination extends EngineNode | EngineParam>(
    node: EngineNode,
    destination: Destination,
  ): Destination {
    node.connect(destination);
    connections.push([node, destination]);
    return destination;
  }

  function bindParam(name: keyof ParameterValues, param: EngineParam): void {
    params.set(name, param);
    if (param.value !== values[name]) param.value = values[name];
  }

  function createSource(sourceBuffer: EngineBuffer, offsetFrame: number, loopStartFrame: number | null): EngineSource {
    const source = context.createBufferSource();
    source.buffer = sourceBuffer;
    if (loopStartFrame !== null) {
      source.loop = true;
      source.loopStart = convertToTime(loopStartFrame);
      source.loopEnd = convertToTime(sourceBuffer.length);
    }
    sources.push({ source, offsetFrame });
    return source;
  }

  const sampleSource = createSource(
    buffer,
    position.bufferFrame,
    sound.buffer.loopRegion && sound.buffer.loopStartFrame,
  );
  bindParam('detuneCents', sampleSource.detune);
  const level = context.createGain();
  bindParam('level', level.gain);
  let lfoDestination = sound.lfo?.target === 'pitch' ? sampleSource.detune : level.gain;
  let output: EngineNode = sampleSource;

  if (sound.filter) {
    const filter = context.createBiquadFilter();
    filter.type = sound.filter.type;
    bindParam('frequencyHz', filter.frequency);
    bindParam('qualityFactor', filter.Q);
    if (sound.lfo?.target === 'cutoff') lfoDestination = filter.detune;
    output = connectNodes(output, filter);
    // The phone's engine stops a filter together with its last input. A silent input lets it ring out.
    const silence = getGeneratedBuffer(
      context,
      'silence',
      buffer.numberOfChannels,
      () => new Float32Array(64 * RENDER_QUANTUM_FRAMES),
    );
    if (!sound.buffer.loopRegion) connectNodes(createSource(silence, 0, 0), filter);
  }
  output = connectNodes(output, level);
  if (sound.pan !== 0) {
    const panner = context.createStereoPanner();
    bindParam('pan', panner.pan);
    output = connectNodes(output, panner);
  }
  if (sound.lfo) {
    const table = getLfoBuffer(context, sound.lfo);
    const oscillator = createSource(table, (position.lfoCycles * LFO_CYCLE_FRAMES) % table.length, 0);
    bindParam('lfoPlaybackRate', oscillator.playbackRate);
    const modulator = hasCutoffSteps(sound.lfo) ? connectNodes(oscillator, createSmoothingFilter(context)) : oscillator;
    const amplitude = connectNodes(modulator, context.createGain());
    bindParam('lfoAmplitude', amplitude.gain);
    connectNodes(amplitude, lfoDestination);
  }
  connectNodes(output, options.destination);
  for (const { source, offsetFrame } of sources)
    source.start(convertToTime(options.startFrame), convertToTime(offsetFrame));

  return {
    eventCount: sumBy(connections, ([node]) => getNodeEventCount(node)),
    rampParameters(nextSound, gain, startFrame, endFrame) {
      const nextValues = getParameterValues(nextSound, gain);
      for (const [name, param] of params) {
        if (nextValues[name] === values[name]) continue;
        param.setValueAtTime(values[name], convertToTime(startFrame));
        param.linearRampToValueAtTime(nextValues[name], convertToTime(endFrame));
      }
      values = nextValues;
    },
    stopSources: (frame) => sources.forEach(({ source }) => source.stop(convertToTime(frame))),
    // Each destination is named because the phone's argument-less disconnect() skips params, which crashes after GC.
    disconnectNodes: () => connections.forEach(([node, destination]) => node.disconnect(destination)),
  };
}
