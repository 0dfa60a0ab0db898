import { fadeSource, NO_FADES, type Fades } from './fades';
import { sliceSource, type PcmSource } from './pcm';
import { amplifySource, reverseSource } from './sourceEdits';

/** Frames from `start` up to but excluding `end`. */
export interface FrameRange {
  start: number;
  end: number;
}

/** Describes any sequence of trims, reversals, fades and gain changes without touching the audio. */
export interface SampleEdit {
  /** The frames of the unedited audio that are kept. */
  range: FrameRange;
  isReversed: boolean;
  /** In frames of the edited audio. */
  fades: Fades;
  gain: number;
}

type FrameMapping = Pick<SampleEdit, 'range' | 'isReversed'>;

export function getRangeLength({ start, end }: FrameRange): number {
  return end - start;
}

export function createIdentityEdit(frameCount: number): SampleEdit {
  return { range: { start: 0, end: frameCount }, isReversed: false, fades: NO_FADES, gain: 1 };
}

/** Maps a range of the edited audio to the frames of the unedited audio that it holds. */
export function getSourceRange({ range, isReversed }: FrameMapping, { start, end }: FrameRange): FrameRange {
  return isReversed
    ? { start: range.end - end, end: range.end - start }
    : { start: range.start + start, end: range.start + end };
}

/** The inverse of `getSourceRange`. The result is not limited to the edited audio. */
export function getEditedRange({ range, isReversed }: FrameMapping, { start, end }: FrameRange): FrameRange {
  return isReversed
    ? { start: range.end - end, end: range.end - start }
    : { start: start - range.start, end: end - range.start };
}

export function applySampleEdit(source: PcmSource, { range, isReversed, fades, gain }: SampleEdit): PcmSource {
  const trimmedSource = sliceSource(source, range.start, range.end);
  return amplifySource(fadeSource(isReversed ? reverseSource(trimmedSource) : trimmedSource, fades), gain);
}
