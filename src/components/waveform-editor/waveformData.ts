import { getFadeGain } from '@/src/dsp/fades';
import { measurePyramidPeak } from '@/src/dsp/peakPyramid';
import { measurePeak } from '@/src/dsp/peaks';
import {
  createIdentityEdit,
  getRangeLength,
  getSourceRange,
  type FrameRange,
  type SampleEdit,
} from '@/src/dsp/sampleEdit';
import type { SampleAudio } from '@/src/library/samples/sampleAudio';

/** Decoded frames of the unedited audio, for a view that is finer than the peak pyramid. */
export interface DetailWindow {
  range: FrameRange;
  channels: Float32Array[];
}

/** Returns the edit that draws all of `audio` at the full height. */
export function createFullHeightEdit({ sample, pyramid }: SampleAudio): SampleEdit {
  return { ...createIdentityEdit(sample.frames), gain: 1 / (measurePyramidPeak(pyramid, 0, sample.frames) || 1) };
}

/** Returns `barCount` peaks over `range` of the edited audio. `detail`, if given, must cover that range. */
export function measureBars(
  { pyramid }: SampleAudio,
  edit: SampleEdit,
  range: FrameRange,
  barCount: number,
  detail?: DetailWindow,
): number[] {
  const framesPerBar = getRangeLength(range) / barCount;
  return Array.from({ length: barCount }, (_, index) => {
    const barStart = Math.floor(range.start + index * framesPerBar);
    const barEnd = Math.max(barStart + 1, Math.floor(range.start + (index + 1) * framesPerBar));
    const { start, end } = getSourceRange(edit, { start: barStart, end: barEnd });
    const gain = edit.gain * getFadeGain(edit.fades, Math.floor((barStart + barEnd) / 2));
    if (!detail) return gain * measurePyramidPeak(pyramid, start, end);
    const offset = detail.range.start;
    return gain * Math.max(...detail.channels.map((channel) => measurePeak(channel, start - offset, end - offset)));
  });
}

/** Returns the signed values, per channel, of the whole frames in `range` of the edited audio. */
export function getFrameValues(edit: SampleEdit, range: FrameRange, detail: DetailWindow): number[][] {
  const { start, end } = getSourceRange(edit, range);
  return detail.channels.map((channel) => {
    const values = Array.from(channel.subarray(start - detail.range.start, end - detail.range.start));
    return (edit.isReversed ? values.reverse() : values).map(
      (value, offset) => value * edit.gain * getFadeGain(edit.fades, range.start + offset),
    );
  });
}
