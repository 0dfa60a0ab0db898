import { getResampledFrameCount } from '@/src/dsp/resample';
import { MIN_LOOP_FRAMES } from '@/src/model/limits';
import type { Layer, Pad } from '@/src/model/pad';
import type { Sample } from '@/src/model/sample';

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
  /** Set if the content is this other buffer's, with the intro and the rest each stretched at constant pitch. */
  unstretched?: BufferSpec;
}

/** The audio of one layer, which does not depend on the pitch of a note. */
export interface LayerPlayback {
  buffer: BufferSpec;
  offsetFrame: number;
  correctionCents: number;
}

export interface SoundContext {
  samples: ReadonlyMap<string, Sample>;
  sampleRate: number;
  bpm: number;
}

export const SEMITONES_PER_OCTAVE = 12;
export const CENTS_PER_OCTAVE = 1200;
/** A smaller loop pitch error is inaudible, and correcting it would force interpolated playback. */
const MIN_LOOP_CORRECTION_CENTS = 0.1;
/** A shorter cycle is heard as a pitch, which stretching must keep. */
const MIN_STRETCHED_CYCLE_SECONDS = 0.05;
/** A longer intro is not copied into the live buffer of each loop. */
const MAX_COPIED_INTRO_SECONDS = 15;
/** The part of such an intro that is still copied. A voice moves to the loop's buffer while this part plays. */
const INTRO_OVERLAP_SECONDS = 2;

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

function resolvePlayback(
  layer: Layer,
  sample: Sample,
  loopRegion: LoopRegion | null,
  sampleRate: number,
): LayerPlayback {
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

function stretchPlayback(playback: LayerPlayback, lengthRatio: number): LayerPlayback {
  const { buffer: unstretched } = playback;
  const { key, loopRegion, sampleRate } = unstretched;
  const bodyFrames = unstretched.frameCount - unstretched.loopStartFrame;
  const isPitchedCycle = loopRegion !== null && bodyFrames < MIN_STRETCHED_CYCLE_SECONDS * sampleRate;
  const bodyRatio = isPitchedCycle ? 1 : lengthRatio;
  const loopStartFrame = Math.round(unstretched.loopStartFrame * lengthRatio);
  const frameCount = loopStartFrame + Math.max(1, Math.round(bodyFrames * bodyRatio));
  if (frameCount === unstretched.frameCount) return playback;
  const buffer = {
    ...unstretched,
    key: [key, loopStartFrame, frameCount].join(':'),
    loopStartFrame,
    frameCount,
    unstretched,
  };
  return { ...playback, buffer, offsetFrame: Math.floor((playback.offsetFrame * frameCount) / unstretched.frameCount) };
}

/** Returns null if the sample of `layer` is missing. */
export function resolveLayerPlayback(pad: Pad, layer: Layer, context: SoundContext): LayerPlayback | null {
  const { samples, sampleRate, bpm } = context;
  const sample = samples.get(layer.sampleId);
  if (!sample) return null;
  const loopRegion = getLoopRegion(pad, layer, sample, (samples.get(pad.layers[0].sampleId) ?? sample).sampleRate);
  const playback = resolvePlayback(layer, sample, loopRegion, sampleRate);
  if (pad.tempoMode !== 'stretch' || pad.sourceBpm === undefined) return playback;
  // The tune shortens the sound by the same factor, so a tuned loop stays in time.
  return stretchPlayback(playback, (pad.sourceBpm / bpm) * 2 ** (pad.tune / SEMITONES_PER_OCTAVE));
}

/**
 * Returns the parts that `layer` plays live, in order; none if its sample is missing. A long intro is a part of its own
 * on the buffer of the whole sample, which all loops of that sample share.
 */
export function listLivePlaybacks(pad: Pad, layer: Layer, context: SoundContext): LayerPlayback[] {
  const playback = resolveLayerPlayback(pad, layer, context);
  if (!playback) return [];
  const { loopRegion, sample } = playback.buffer;
  if (!loopRegion || loopRegion.startFrame - loopRegion.introStartFrame <= MAX_COPIED_INTRO_SECONDS * sample.sampleRate)
    return [playback];
  const offsetSamples = loopRegion.startFrame - INTRO_OVERLAP_SECONDS * sample.sampleRate;
  return [
    ...listLivePlaybacks({ ...pad, loopMode: 'off' }, layer, context),
    ...listLivePlaybacks(pad, { ...layer, offsetSamples }, context),
  ];
}

export function getStretchRatio({ frameCount, unstretched }: BufferSpec): number {
  return unstretched ? frameCount / unstretched.frameCount : 1;
}

/** Returns the frame of `target` that has the audio of `frame` in `source`. It is negative if `target` starts later. */
export function convertBufferFrame(frame: number, source: BufferSpec, target: BufferSpec): number {
  const getStartFrame = ({ loopRegion, sample, sampleRate }: BufferSpec) =>
    ((loopRegion?.introStartFrame ?? 0) * sampleRate) / sample.sampleRate;
  return (frame / getStretchRatio(source) + getStartFrame(source) - getStartFrame(target)) * getStretchRatio(target);
}
