import { getResampledFrameCount } from '@/src/dsp/resample';
import { MAX_CUTOFF_HZ, MIN_CUTOFF_HZ, MIN_LOOP_FRAMES, TICKS_PER_QUARTER } from '@/src/model/limits';
import type { Layer, Pad } from '@/src/model/pad';
import type { Sample } from '@/src/model/sample';
import { getNoteValueTicks } from '@/src/sequencing/ticks';

/** Frames of the stored sample. The buffer holds `introStartFrame` to `startFrame`, followed by one loop cycle. */
export interface LoopRegion {
  mode: Exclude<Pad['loopMode'], 'off'>;
  introStartFrame: number;
  startFrame: number;
  endFrame: number;
  /** The length of one cycle. It is fractional if the sample's rate differs from that of the first layer. */
  periodFrames: number;
}

/** Describes the audio buffer that a layer plays. Equal `key`s mean equal content. */
export interface BufferSpec {
  key: string;
  sample: Sample;
  sampleRate: number;
  frameCount: number;
  /** Null if the buffer is the whole sample. */
  loopRegion: LoopRegion | null;
  /** The buffer loops from this frame to its end if `loopRegion` is set. */
  loopStartFrame: number;
}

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
const CENTS_PER_OCTAVE = 1200;
const FULL_DEPTH_CUTOFF_OCTAVES = 4;
const FULL_RESONANCE_Q_RATIO = 16;
/** Decay of a filter's ringing to −90 dB, in time constants. */
const FILTER_TAIL_TIME_CONSTANTS = 10.4;
/** A smaller loop pitch error is inaudible, and correcting it would force interpolated playback. */
const MIN_LOOP_CORRECTION_CENTS = 0.1;

export function getFilterQ(resonance: number): number {
  return Math.SQRT1_2 * FULL_RESONANCE_Q_RATIO ** resonance;
}

export function getLfoRateHz(lfo: Pad['lfo'], bpm: number): number {
  return lfo.sync ? ((bpm / 60) * TICKS_PER_QUARTER) / getNoteValueTicks(lfo.sync) : lfo.rateHz;
}

/** Returns the factor by which `pad` plays faster than its sample at `bpm`, through its tune and its tempo fit. */
export function getPadSpeed({ tune, tempoMode, sourceBpm }: Pad, bpm: number): number {
  const tuneRatio = 2 ** ((tune * CENTS_PER_SEMITONE) / CENTS_PER_OCTAVE);
  if (tempoMode === 'off' || sourceBpm === undefined) return tuneRatio;
  return (bpm / sourceBpm) * (tempoMode === 'repitch' ? tuneRatio : 1);
}

/** Returns the semitones that `tempoMode: 'repitch'` adds to the tune of `pad` at `bpm`. */
export function getRepitchSemitones({ tempoMode, sourceBpm }: Pad, bpm: number): number {
  return tempoMode === 'repitch' && sourceBpm !== undefined ? 12 * Math.log2(bpm / sourceBpm) : 0;
}

/** A layer loops over the times of the first layer's loop, clamped to its length. One that ends sooner loops its end. */
function getLoopRegion(pad: Pad, layer: Layer, sample: Sample, firstSampleRate: number): LoopRegion | null {
  if (pad.loopMode === 'off') return null;
  const layerRatio = sample.sampleRate / firstSampleRate;
  const convertFrame = (frame: number) => Math.round((frame * sample.sampleRate) / firstSampleRate);
  const minLoopFrames = Math.max(2, Math.floor(MIN_LOOP_FRAMES * layerRatio));
  const endFrame = Math.min(sample.frames, convertFrame(pad.loopEnd));
  const startFrame =
    sample.frames - convertFrame(pad.loopStart) >= minLoopFrames
      ? convertFrame(pad.loopStart)
      : Math.max(0, endFrame - convertFrame(pad.loopEnd - pad.loopStart));
  if (endFrame - startFrame < minLoopFrames) return null;
  const introStartFrame = pad.loopMode === 'reverse' ? startFrame : Math.min(layer.offsetSamples, startFrame);
  const getPeriodFrames = (loopFrames: number) => (pad.loopMode === 'alternate' ? 2 * loopFrames - 2 : loopFrames);
  const periodFrames =
    convertFrame(pad.loopEnd) > sample.frames
      ? getPeriodFrames(endFrame - startFrame)
      : getPeriodFrames(pad.loopEnd - pad.loopStart) * layerRatio;
  return { mode: pad.loopMode, introStartFrame, startFrame, endFrame, periodFrames };
}

function resolvePlayback(layer: Layer, sample: Sample, loopRegion: LoopRegion | null, sampleRate: number) {
  const rateRatio = sampleRate / sample.sampleRate;
  const key = [sample.id, sampleRate, ...Object.values(loopRegion ?? {})].join(':');
  if (!loopRegion) {
    const frameCount = getResampledFrameCount(sample.frames, sample.sampleRate, sampleRate);
    const offsetFrame = Math.min(frameCount, Math.round(layer.offsetSamples * rateRatio));
    return {
      buffer: { key, sample, sampleRate, frameCount, loopRegion, loopStartFrame: 0 },
      offsetFrame,
      correctionCents: 0,
    };
  }
  const { mode, introStartFrame, startFrame, endFrame, periodFrames } = loopRegion;
  const exactCycleFrames = periodFrames * rateRatio;
  const cycleFrames = Math.max(1, Math.round(exactCycleFrames));
  // Rounding the converted cycle to whole frames changes its pitch; detuning by the same ratio restores it.
  const errorCents = CENTS_PER_OCTAVE * Math.log2(cycleFrames / exactCycleFrames);
  const loopStartFrame = Math.round((startFrame - introStartFrame) * rateRatio);
  const startsAtOffset = mode !== 'reverse' && layer.offsetSamples < endFrame;
  return {
    buffer: { key, sample, sampleRate, frameCount: loopStartFrame + cycleFrames, loopRegion, loopStartFrame },
    offsetFrame: startsAtOffset
      ? Math.min(loopStartFrame + cycleFrames - 1, Math.floor((layer.offsetSamples - introStartFrame) * rateRatio))
      : 0,
    correctionCents: Math.abs(errorCents) < MIN_LOOP_CORRECTION_CENTS ? 0 : errorCents,
  };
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

export interface SoundContext {
  samples: ReadonlyMap<string, Sample>;
  sampleRate: number;
  bpm: number;
}

/** Returns the sound of each layer of `pad` for a note of `pitch`, in layer order, with null where the sample is missing. */
export function resolveLayerSounds(
  pad: Pad,
  { samples, sampleRate, bpm }: SoundContext,
  pitch = 0,
): (LayerSound | null)[] {
  return pad.layers.map((layer) => {
    const sample = samples.get(layer.sampleId);
    if (!sample) return null;
    const loopRegion = getLoopRegion(pad, layer, sample, (samples.get(pad.layers[0].sampleId) ?? sample).sampleRate);
    const { buffer, offsetFrame, correctionCents } = resolvePlayback(layer, sample, loopRegion, sampleRate);
    return {
      buffer,
      offsetFrame,
      detuneCents: (pad.tune + pitch + getRepitchSemitones(pad, bpm)) * CENTS_PER_SEMITONE + correctionCents,
      pan: pad.pan,
      ...resolveModulation(pad, bpm),
    };
  });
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

/** Returns the length of `sound` with its filter's ringing, ignoring a pitch LFO. A looped sound has `Infinity`. */
export function getNominalFrameCount(sound: LayerSound): number {
  const { buffer, filter } = sound;
  if (buffer.loopRegion) return Infinity;
  const timeConstantSeconds = filter
    ? (filter.qualityFactor * getLfoRatio(sound, 'cutoff')) / (Math.PI * filter.frequencyHz)
    : 0;
  const tailFrames = FILTER_TAIL_TIME_CONSTANTS * timeConstantSeconds * buffer.sampleRate;
  return Math.ceil((buffer.frameCount - sound.offsetFrame) / getPlaybackRate(sound) + tailFrames);
}

/** Returns an upper bound of the length of `sound`. Only a pitch LFO makes it differ from the nominal length. */
export function getMaxFrameCount(sound: LayerSound): number {
  return Math.ceil(getNominalFrameCount(sound) * getLfoRatio(sound, 'pitch'));
}
