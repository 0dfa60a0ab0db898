import { MAX_CUTOFF_HZ, MIN_CUTOFF_HZ, TICKS_PER_QUARTER } from '@/src/model/limits';
import type { Pad } from '@/src/model/pad';
import { getNoteValueTicks } from '@/src/sequencing/ticks';

import {
  CENTS_PER_OCTAVE,
  getStretchRatio,
  resolveLayerPlayback,
  SEMITONES_PER_OCTAVE,
  type BufferSpec,
  type LayerPlayback,
  type SoundContext,
} from './bufferSpec';

export interface FilterParameters {
  type: Exclude<Pad['filter']['type'], 'off'>;
  frequencyHz: number;
  /** Linear quality factor. */
  qualityFactor: number;
}

export interface LfoParameters extends Pick<Pad['lfo'], 'shape' | 'target' | 'rateHz'> {
  seed: number;
  /** Cents for pitch and cutoff; a fraction of the gain for level. */
  amplitude: number;
}

/** One layer of a pad in engine units: all that its graph depends on, apart from gain and envelope. */
export interface LayerSound {
  buffer: BufferSpec;
  /** The buffer frame at which playback starts. */
  offsetFrame: number;
  detuneCents: number;
  pan: number;
  filter: FilterParameters | null;
  lfo: LfoParameters | null;
}

const CENTS_PER_SEMITONE = 100;
const FULL_DEPTH_CUTOFF_OCTAVES = 4;
const FULL_RESONANCE_Q_RATIO = 16;
/** Decay of a filter's ringing to −90 dB, in time constants. */
const FILTER_TAIL_TIME_CONSTANTS = 10.4;
const LFO_RMS_VALUES = { sine: 0.707, triangle: 0.577, square: 1, saw: 0.577, random: 0.577 };

export function getFilterQ(resonance: number): number {
  return Math.SQRT1_2 * FULL_RESONANCE_Q_RATIO ** resonance;
}

export function getLfoRateHz(lfo: Pad['lfo'], bpm: number): number {
  return lfo.sync ? ((bpm / 60) * TICKS_PER_QUARTER) / getNoteValueTicks(lfo.sync) : lfo.rateHz;
}

/** Returns the semitones that `tempoMode: 'repitch'` adds to the tune of `pad` at `bpm`. */
function getRepitchSemitones({ tempoMode, sourceBpm }: Pad, bpm: number): number {
  return tempoMode === 'repitch' && sourceBpm !== undefined ? SEMITONES_PER_OCTAVE * Math.log2(bpm / sourceBpm) : 0;
}

function resolveModulation({ filter, lfo, index }: Pad, bpm: number): Pick<LayerSound, 'filter' | 'lfo'> {
  // A sweep is narrowed to the cutoff range, because a biquad that is modulated across the Nyquist frequency is unstable.
  const sweepRatio =
    lfo.target === 'cutoff' && filter.type !== 'off' ? 2 ** (FULL_DEPTH_CUTOFF_OCTAVES * lfo.depth) : 1;
  const lowHz = Math.max(MIN_CUTOFF_HZ, filter.cutoffHz / sweepRatio);
  const highHz = Math.min(MAX_CUTOFF_HZ, filter.cutoffHz * sweepRatio);
  const amplitude = {
    pitch: CENTS_PER_OCTAVE * lfo.depth,
    cutoff: (CENTS_PER_OCTAVE / 2) * Math.log2(highHz / lowHz),
    level: lfo.depth / 2,
  }[lfo.target];
  const seed = lfo.shape === 'random' ? index : 0;
  return {
    filter:
      filter.type === 'off'
        ? null
        : { type: filter.type, frequencyHz: Math.sqrt(lowHz * highHz), qualityFactor: getFilterQ(filter.resonance) },
    lfo:
      amplitude === 0
        ? null
        : { shape: lfo.shape, target: lfo.target, rateHz: getLfoRateHz(lfo, bpm), seed, amplitude },
  };
}

export function createLayerSound(pad: Pad, playback: LayerPlayback, bpm: number, pitch: number): LayerSound {
  return {
    buffer: playback.buffer,
    offsetFrame: playback.offsetFrame,
    detuneCents: (pad.tune + pitch + getRepitchSemitones(pad, bpm)) * CENTS_PER_SEMITONE + playback.correctionCents,
    pan: pad.pan,
    ...resolveModulation(pad, bpm),
  };
}

/** Returns the sound of each layer of `pad` for a note of `pitch`, in layer order, with null where the sample is missing. */
export function resolveLayerSounds(pad: Pad, context: SoundContext, pitch = 0): (LayerSound | null)[] {
  return pad.layers.map((layer) => {
    const playback = resolveLayerPlayback(pad, layer, context);
    return playback && createLayerSound(pad, playback, context.bpm, pitch);
  });
}

/** Returns `sound` with the same timing on `buffer`, which is another stretch of its audio. The pitch differs instead. */
export function substituteBuffer(sound: LayerSound, buffer: BufferSpec): LayerSound {
  const lengthRatio = getStretchRatio(buffer) / getStretchRatio(sound.buffer);
  return {
    ...sound,
    buffer,
    offsetFrame: Math.floor(sound.offsetFrame * lengthRatio),
    detuneCents: sound.detuneCents + CENTS_PER_OCTAVE * Math.log2(lengthRatio),
  };
}

/** Returns a string that is equal for sounds that render equal audio. */
export function getSoundKey(sound: LayerSound): string {
  return JSON.stringify({ ...sound, buffer: sound.buffer.key });
}

export function getPlaybackRate(sound: LayerSound): number {
  return 2 ** (sound.detuneCents / CENTS_PER_OCTAVE);
}

function getLfoRatio({ lfo }: LayerSound, target: LfoParameters['target']): number {
  return lfo?.target === target ? 2 ** (lfo.amplitude / CENTS_PER_OCTAVE) : 1;
}

/** Approximates the playback rate over whole cycles of a pitch LFO, which is higher than the rate at its center. */
export function getMeanPlaybackRate(sound: LayerSound): number {
  const deviation = sound.lfo ? LFO_RMS_VALUES[sound.lfo.shape] * Math.log(getLfoRatio(sound, 'pitch')) : 0;
  return getPlaybackRate(sound) * Math.cosh(deviation);
}

/** Returns the playback rate at the peak of a pitch LFO. */
export function getMaxPlaybackRate(sound: LayerSound): number {
  return getPlaybackRate(sound) * getLfoRatio(sound, 'pitch');
}

/** Returns the fractional number of frames for which the filter of `sound` rings after its input. */
export function getFilterTailFrames(sound: LayerSound): number {
  const { buffer, filter } = sound;
  if (!filter) return 0;
  const timeConstantSeconds = (filter.qualityFactor * getLfoRatio(sound, 'cutoff')) / (Math.PI * filter.frequencyHz);
  return FILTER_TAIL_TIME_CONSTANTS * timeConstantSeconds * buffer.sampleRate;
}

/** Returns the length of `sound` with its filter's ringing, ignoring a pitch LFO. A looped sound has `Infinity`. */
export function getNominalFrameCount(sound: LayerSound): number {
  const { buffer, offsetFrame } = sound;
  if (buffer.loopRegion) return Infinity;
  return Math.ceil((buffer.frameCount - offsetFrame) / getPlaybackRate(sound) + getFilterTailFrames(sound));
}

/** Returns an upper bound of the length of `sound`. Only a pitch LFO makes it differ from the nominal length. */
export function getMaxFrameCount(sound: LayerSound): number {
  return Math.ceil(getNominalFrameCount(sound) * getLfoRatio(sound, 'pitch'));
}
