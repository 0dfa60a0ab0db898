import type { FileSegment } from '@/src/dsp/segments';
import { addFadeOut, getBreakpoints, type Envelope } from '@/src/sequencing/envelope';

import { WINDOW_FRAMES } from '../floatStream';
import type { ExportRange } from './exportRange';
import { getRightRatio } from './monoRenders';
import type { Render } from './renderStore';
import type { Strip, VoiceRoute } from './voiceRoutes';

/** 32 MB. */
const MAX_LOADED_FRAMES = 2 ** 22;

export const NO_ENVELOPE: Envelope = {
  attackFrames: 0,
  releaseOffset: Infinity,
  releaseFrames: 0,
  chokeOffset: Infinity,
  chokeFrames: 0,
};
export const ENVELOPE_FIELDS = Object.keys(NO_ENVELOPE) as (keyof Envelope)[];

/** A sound of `frameCount` frames whose audio is in one or more renders. */
interface ClipSource {
  voice: Envelope & { startFrame: number };
  frameCount: number;
}

/** A render positioned in the output, with its gain and envelope. It may start before frame 0. */
export interface Clip {
  render: Render;
  startFrame: number;
  endFrame: number;
  gain: number;
  envelope: Envelope;
  /** The offset of `envelope` at `startFrame`. */
  envelopeOffset: number;
  /** The offset of `envelope` at which the end of the file cuts the sound, or `Infinity`. */
  cutOffset: number;
  /** The length of the fade before `cutOffset`. */
  fadeFrames: number;
  /** The strip that the clip feeds; null if it goes to the output. */
  strip: Strip | null;
}

function isEqualUpTo(first: number, second: number, limit: number): boolean {
  return first === second || (first >= limit && second >= limit);
}

/**
 * Tests whether two clips produce the same audio in their first `frameCount` frames. A note that crosses a bar line ends
 * a frame sooner or later from one bar to the next, which must not keep the audio before its end from being shared.
 */
export function hasEqualContent(first: Clip, second: Clip, frameCount: number): boolean {
  const endOffset = first.envelopeOffset + frameCount;
  const { envelope } = first;
  const { envelope: other } = second;
  return (
    first.render === second.render &&
    first.gain === second.gain &&
    first.strip === second.strip &&
    first.cutOffset - first.envelopeOffset === second.cutOffset - second.envelopeOffset &&
    isEqualUpTo(first.endFrame - first.startFrame, second.endFrame - second.startFrame, frameCount) &&
    isEqualUpTo(envelope.releaseOffset, other.releaseOffset, endOffset) &&
    isEqualUpTo(envelope.chokeOffset, other.chokeOffset, endOffset) &&
    envelope.attackFrames === other.attackFrames &&
    envelope.releaseFrames === other.releaseFrames &&
    envelope.chokeFrames === other.chokeFrames
  );
}

/** Merges two lists that are ordered by start frame. On one frame, the clips of `first` come first. */
export function mergeClips(first: Clip[], second: Clip[]): Clip[] {
  if (first.length === 0) return second;
  const merged: Clip[] = [];
  let index = 0;
  for (const clip of first) {
    while (index < second.length && second[index].startFrame < clip.startFrame) merged.push(second[index++]);
    merged.push(clip);
  }
  return merged.concat(second.slice(index));
}

/** Collects clips under the tail mode of a range. Sources must be added in the order of their start frames. */
export function createClipList({ frameCount: loopFrames, isLoop, cutFrame, endFadeFrames }: ExportRange) {
  const orderedClips: Clip[] = [];
  const unorderedClips: Clip[] = [];

  /** Adds the `render` that starts `envelopeOffset` frames into `source`. With a `route`, it feeds the mixer. */
  function addClip(source: ClipSource, render: Render, envelopeOffset: number, gain: number, route?: VoiceRoute): void {
    const { voice, frameCount } = source;
    const startFrame = voice.startFrame + envelopeOffset;
    const endFrame = Math.min(startFrame + render.frameCount, voice.startFrame + frameCount, cutFrame);
    if (endFrame <= Math.max(startFrame, route ? -route.preRollFrames : 0)) return;
    const isFaded = !route && voice.startFrame + frameCount > cutFrame && endFrame > cutFrame - endFadeFrames;
    const cutOffset = isFaded ? cutFrame - voice.startFrame : Infinity;
    const clip: Clip = {
      render,
      startFrame,
      endFrame,
      gain: gain * render.scale,
      envelope: voice,
      envelopeOffset,
      cutOffset,
      fadeFrames: Math.min(endFadeFrames, cutOffset),
      strip: route ? route.strip : null,
    };
    (envelopeOffset === 0 ? orderedClips : unorderedClips).push(clip);
    // In the steady state of a loop, every earlier pass contributes the part that outlasts it.
    const firstShift = Math.max(1, Math.floor(startFrame / loopFrames)) * loopFrames;
    for (let shift = firstShift; isLoop && shift < endFrame; shift += loopFrames) {
      unorderedClips.push({ ...clip, startFrame: startFrame - shift, endFrame: endFrame - shift });
    }
  }

  function listClips(): Clip[] {
    unorderedClips.sort((first, second) => first.startFrame - second.startFrame);
    return mergeClips(unorderedClips, orderedClips);
  }

  return { addClip, listClips };
}

/** Appends one segment for each linear piece of the clip's envelope that overlaps the given range. */
function appendSegments(
  segments: FileSegment[],
  clip: Clip,
  channels: Float32Array[],
  originFrame: number,
  rangeStart: number,
  rangeEnd: number,
): void {
  const onsetFrame = clip.startFrame - clip.envelopeOffset;
  const breakpoints = addFadeOut(getBreakpoints(clip.envelope), clip.cutOffset - clip.fadeFrames, clip.fadeFrames);
  const rightRatio = getRightRatio(clip.render, clip.endFrame - clip.startFrame);
  for (let index = 0; index < breakpoints.length; index++) {
    const { offset, level } = breakpoints[index];
    const next = breakpoints.at(index + 1);
    const startFrame = Math.max(clip.startFrame, onsetFrame + offset);
    const endFrame = next ? Math.min(clip.endFrame, onsetFrame + next.offset) : clip.endFrame;
    if (startFrame >= Math.min(endFrame, rangeEnd) || endFrame <= rangeStart) continue;
    const gainSlope = next ? (clip.gain * (next.level - level)) / (next.offset - offset) : 0;
    segments.push({
      startFrame,
      endFrame,
      gain: clip.gain * level + gainSlope * (startFrame - onsetFrame - offset),
      gainSlope,
      left: channels[0],
      right: channels[1],
      rightRatio,
      originFrame,
    });
  }
}

/** Halves `frameCount`, down to one window, until `loadSegments` reads a bounded amount from files for `clips`. */
export function limitLoadFrames(clips: readonly Clip[], frameCount: number): number {
  if (frameCount <= WINDOW_FRAMES || clips.length * frameCount <= MAX_LOADED_FRAMES) return frameCount;
  const fileClips = clips.filter((clip) => typeof clip.render.channels === 'function');
  return limitLoadFrames(fileClips, fileClips.length < clips.length ? frameCount : frameCount / 2);
}

/** Returns segments that are valid from `startFrame` up to `endFrame`. Every clip must overlap that range. */
export async function loadSegments(
  clips: readonly Clip[],
  startFrame: number,
  endFrame: number,
): Promise<FileSegment[]> {
  const segments: FileSegment[] = [];
  for (const clip of clips) {
    let { channels } = clip.render;
    let originFrame = clip.startFrame;
    if (typeof channels === 'function') {
      originFrame = Math.max(startFrame, clip.startFrame);
      channels = await channels(originFrame - clip.startFrame, Math.min(endFrame, clip.endFrame) - originFrame);
    }
    appendSegments(segments, clip, channels, originFrame, startFrame, endFrame);
  }
  return segments;
}
