import { NO_FADES, type Fades } from '@/src/dsp/fades';
import { forEachChunk, sliceSource } from '@/src/dsp/pcm';
import { measurePeak } from '@/src/dsp/peaks';
import {
  applySampleEdit,
  getEditedRange,
  getRangeLength,
  getSourceRange,
  type FrameRange,
  type SampleEdit,
} from '@/src/dsp/sampleEdit';
import { normalizeCuts } from '@/src/dsp/slices';
import { createName, createUniqueName } from '@/src/model/names';
import type { Sample } from '@/src/model/sample';
import { getStatedBpm } from '@/src/model/statedTempo';
import type { SampleFields, SampleRepository } from '@/src/storage/sampleRepository';
import { UserError } from '@/src/utils/errors';
import { convertDecibelsToGain } from '@/src/utils/math';
import type { TaskOptions } from '@/src/utils/tasks';

import { measureRangePeak, type SampleAudio } from './sampleAudio';

export const NORMALIZED_PEAK = convertDecibelsToGain(-0.1);

/** One state of the Sample Editor. No audio is processed until `saveSampleEdit`. */
export interface SampleDraft extends Pick<SampleEdit, 'range' | 'isReversed'> {
  /** The frames between the handles, counted in the trimmed and reversed audio. */
  selection: FrameRange;
  fadeInFrames: number;
  fadeOutFrames: number;
  /** Scales the faded selection, wherever it is, to `NORMALIZED_PEAK`. */
  isNormalized: boolean;
  /** Applies after normalization. */
  gainDecibels: number;
  /** Set if the last edge was moved in beats: the tempo of those beats, which replaces an estimate for the selection. */
  beatBpm?: number;
}

type ResolvedDraft = SampleEdit & Pick<SampleDraft, 'beatBpm'>;

export function createDraft(frameCount: number): SampleDraft {
  const range = { start: 0, end: frameCount };
  return {
    range,
    selection: range,
    isReversed: false,
    fadeInFrames: 0,
    fadeOutFrames: 0,
    isNormalized: false,
    gainDecibels: 0,
  };
}

/** Fades that together exceed `selection` are shortened in proportion. */
export function createFades(selection: FrameRange, fadeInFrames: number, fadeOutFrames: number): Fades {
  if (fadeInFrames + fadeOutFrames === 0) return NO_FADES;
  const scale = Math.min(1, getRangeLength(selection) / (fadeInFrames + fadeOutFrames));
  return {
    ...selection,
    fadeInFrames: Math.floor(fadeInFrames * scale),
    fadeOutFrames: Math.floor(fadeOutFrames * scale),
  };
}

/** `selectionPeak` is the result of `measureSelectionPeak`. */
export function getDraftGain({ isNormalized, gainDecibels }: SampleDraft, selectionPeak: number): number {
  return (
    (isNormalized && selectionPeak > 0 ? NORMALIZED_PEAK / selectionPeak : 1) * convertDecibelsToGain(gainDecibels)
  );
}

/** Returns the edit of the audio between the handles, without the draft's gain. */
export function getSelectedEdit(draft: SampleDraft): SampleEdit {
  const range = getSourceRange(draft, draft.selection);
  const fades = createFades({ start: 0, end: getRangeLength(range) }, draft.fadeInFrames, draft.fadeOutFrames);
  return { range, isReversed: draft.isReversed, fades, gain: 1 };
}

/** Returns the exact peak of the faded selection, before any gain. */
export async function measureSelectionPeak(
  audio: SampleAudio,
  draft: SampleDraft,
  signal?: AbortSignal,
): Promise<number> {
  const edit = getSelectedEdit(draft);
  const source = applySampleEdit(audio.source, edit);
  const start = edit.fades.fadeInFrames;
  const end = source.frameCount - edit.fades.fadeOutFrames;
  let peak = await measureRangePeak(audio, getSourceRange(edit, { start, end }));
  for (const fadedSource of [sliceSource(source, 0, start), sliceSource(source, end, source.frameCount)]) {
    await forEachChunk(fadedSource, { signal }, (channels) => {
      peak = Math.max(peak, ...channels.map((channel) => measurePeak(channel)));
    });
  }
  return peak;
}

/** Returns the edit that is saved. */
export async function resolveDraft(audio: SampleAudio, draft: SampleDraft): Promise<ResolvedDraft> {
  const gain = getDraftGain(draft, await measureSelectionPeak(audio, draft));
  return { ...getSelectedEdit(draft), gain, beatBpm: draft.beatBpm };
}

/** Returns a string that is equal for drafts that save equal audio. */
export function getDraftKey(draft: SampleDraft): string {
  return JSON.stringify([getSelectedEdit(draft), draft.isNormalized, draft.gainDecibels]);
}

/** Returns `draft` itself if `frame` would leave the selection empty. */
export function moveSelectionEdge(
  draft: SampleDraft,
  edge: keyof FrameRange,
  frame: number,
  beatBpm?: number,
): SampleDraft {
  const selection = { ...draft.selection, [edge]: frame };
  return frame !== draft.selection[edge] && getRangeLength(selection) > 0 ? { ...draft, selection, beatBpm } : draft;
}

export function trimDraft(draft: SampleDraft): SampleDraft {
  const range = getSourceRange(draft, draft.selection);
  return { ...draft, range, selection: { start: 0, end: getRangeLength(range) } };
}

/** The handles and the fades stay on the same audio. */
export function reverseDraft(draft: SampleDraft): SampleDraft {
  const frameCount = getRangeLength(draft.range);
  return {
    ...draft,
    selection: { start: frameCount - draft.selection.end, end: frameCount - draft.selection.start },
    isReversed: !draft.isReversed,
    fadeInFrames: draft.fadeOutFrames,
    fadeOutFrames: draft.fadeInFrames,
  };
}

export function normalizeDraft(draft: SampleDraft, selectionPeak: number): SampleDraft {
  if (selectionPeak === 0) throw new UserError('silent-selection', 'The selection is silent.');
  return { ...draft, isNormalized: true, gainDecibels: 0 };
}

/** Keeps the loop points and markers of `parent` on the same audio, as far as `edit` retains it. */
function getEditedPositions({ loop, cutFrames = [] }: Sample, edit: SampleEdit): Partial<SampleFields> {
  const frameCount = getRangeLength(edit.range);
  const loopRange = loop && getEditedRange(edit, { start: loop.startFrame, end: loop.endFrame });
  const hasLoop = loopRange && loopRange.start >= 0 && loopRange.end <= frameCount;
  const cuts = normalizeCuts(
    cutFrames.map((frame) => getEditedRange(edit, { start: frame, end: frame }).start),
    frameCount,
  );
  return {
    ...(hasLoop && { loop: { startFrame: loopRange.start, endFrame: loopRange.end } }),
    ...(cuts.length > 0 && { cutFrames: cuts }),
  };
}

/** Writes `edit` of the loaded sample `parentId` as one new sample, with the parent's tempo. */
export async function saveSampleEdit(
  samples: SampleRepository,
  parentId: string,
  edit: ResolvedDraft,
  task?: TaskOptions,
): Promise<Sample> {
  await samples.loadAll();
  const { items } = samples.getState();
  const parent = items.get(parentId)!;
  const name = createUniqueName(
    createName(parent.name.replace(/ edit( \d+)?$/, ''), edit.isReversed ? ' reversed' : ' edit'),
    [...items.values()].map((sample) => sample.name),
  );
  const { source, isOneShot, chop } = parent;
  const fields = {
    name,
    source,
    parentId,
    bpm: getStatedBpm(parent) ?? edit.beatBpm,
    isOneShot,
    chop,
    ...getEditedPositions(parent, edit),
  };
  return samples.withAudio(parent, parent.sampleRate, (audio) =>
    samples.createSample(fields, applySampleEdit(audio, edit), task),
  );
}
