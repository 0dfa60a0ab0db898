import {
  applySampleEdit,
  getRangeLength,
  getSourceRange,
  type FrameRange,
  type SampleEdit,
} from '@/src/dsp/sampleEdit';
import { createName, createUniqueName } from '@/src/model/names';
import type { Sample } from '@/src/model/sample';
import type { SampleRepository } from '@/src/storage/sampleRepository';
import { UserError } from '@/src/utils/errors';
import { convertDecibelsToGain } from '@/src/utils/math';
import type { TaskOptions } from '@/src/utils/tasks';

export const NORMALIZED_PEAK = convertDecibelsToGain(-0.1);

/** One state of the Sample Editor. No audio is processed until `saveSampleEdit`. */
export interface SampleDraft extends Omit<SampleEdit, 'gain'> {
  /** The frames between the handles, counted in the trimmed and reversed audio. */
  selection: FrameRange;
  normalizationGain: number;
  /** Applies after `normalizationGain`. */
  gainDecibels: number;
}

export function createDraft(frameCount: number): SampleDraft {
  const range = { start: 0, end: frameCount };
  return { range, selection: range, isReversed: false, normalizationGain: 1, gainDecibels: 0 };
}

/** Returns the edit that the waveform shows, which includes the audio outside the handles. */
export function getVisibleEdit({ range, isReversed, normalizationGain, gainDecibels }: SampleDraft): SampleEdit {
  return { range, isReversed, gain: normalizationGain * convertDecibelsToGain(gainDecibels) };
}

/** Returns the edit that is saved: the audio between the handles. */
export function getSelectedEdit(draft: SampleDraft): SampleEdit {
  const edit = getVisibleEdit(draft);
  return { ...edit, range: getSourceRange(edit, draft.selection) };
}

export function trimDraft(draft: SampleDraft): SampleDraft {
  const { range } = getSelectedEdit(draft);
  return { ...draft, range, selection: { start: 0, end: getRangeLength(range) } };
}

/** The handles stay on the same audio. */
export function reverseDraft(draft: SampleDraft): SampleDraft {
  const frameCount = getRangeLength(draft.range);
  const selection = { start: frameCount - draft.selection.end, end: frameCount - draft.selection.start };
  return { ...draft, selection, isReversed: !draft.isReversed };
}

/** `sourcePeak` is the peak of the selection before any gain. */
export function normalizeDraft(draft: SampleDraft, sourcePeak: number): SampleDraft {
  if (sourcePeak === 0) throw new UserError('silent-selection', 'The selection is silent.');
  const normalizationGain = NORMALIZED_PEAK / sourcePeak;
  const isUnchanged = normalizationGain === draft.normalizationGain && draft.gainDecibels === 0;
  return isUnchanged ? draft : { ...draft, normalizationGain, gainDecibels: 0 };
}

/** Writes `edit` of `parent` as one new sample. */
export async function saveSampleEdit(
  samples: SampleRepository,
  parent: Sample,
  edit: SampleEdit,
  task?: TaskOptions,
): Promise<Sample> {
  await samples.loadAll();
  const name = createUniqueName(
    createName(parent.name.replace(/ edit( \d+)?$/, ''), edit.isReversed ? ' reversed' : ' edit'),
    [...samples.getState().items.values()].map((sample) => sample.name),
  );
  return samples.withAudio(parent, parent.sampleRate, (source) =>
    samples.createSample({ name, source: parent.source, parentId: parent.id }, applySampleEdit(source, edit), task),
  );
}
