import { sliceSource, type PcmSource } from './pcm';
import { amplifySource, reverseSource } from './sourceEdits';

/** Frames from `start` up to but excluding `end`. */
export interface FrameRange {
  start: number;
  end: number;
}

/** Describes any sequence of trims, reversals and gain changes without touching the audio. */
export interface SampleEdit {
  /** The frames of the unedited audio that are kept. */
  range: FrameRange;
  isReversed: boolean;
  gain: number;
}

export function getRangeLength({ start, end }: FrameRange): number {
  return end - start;
}

export function createIdentityEdit(frameCount: number): SampleEdit {
  return { range: { start: 0, end: frameCount }, isReversed: false, gain: 1 };
}

export function isSameEdit(first: SampleEdit, second: SampleEdit): boolean {
  return (
    first.range.start === second.range.start &&
    first.range.end === second.range.end &&
    first.isReversed === second.isReversed &&
    first.gain === second.gain
  );
}

/** Maps a range of the edited audio to the frames of the unedited audio that it holds. */
export function getSourceRange({ range, isReversed }: SampleEdit, { start, end }: FrameRange): FrameRange {
  return isReversed
    ? { start: range.end - end, end: range.end - start }
    : { start: range.start + start, end: range.start + end };
}

export function applySampleEdit(source: PcmSource, { range, isReversed, gain }: SampleEdit): PcmSource {
  const trimmedSource = sliceSource(source, range.start, range.end);
  return amplifySource(isReversed ? reverseSource(trimmedSource) : trimmedSource, gain);
}
