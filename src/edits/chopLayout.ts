import { getSliceRanges, normalizeCuts } from '@/src/dsp/slices';
import { getPadChop, listChopPads } from '@/src/model/chops';
import type { Kit } from '@/src/model/kit';
import { PAD_COUNT } from '@/src/model/limits';
import { createEmptyPad, getBankIndex, getFirstSample, getPadLabel, type Pad } from '@/src/model/pad';
import type { Sample, SampleMap } from '@/src/model/sample';
import { UserError } from '@/src/utils/errors';
import { formatCount } from '@/src/utils/text';

/** The chops of one slicing that are still on the pads where the Slicer put them. */
export interface AppliedChops {
  /** Chop `index` is on pad `startPadIndex + index`. */
  startPadIndex: number;
  pads: Pad[];
  /** Undefined for an incomplete set of chops from format version 1. */
  cuts: readonly number[] | undefined;
}

/** Where and how the slices of `source` go on the pads. */
export interface ChopPlan extends Pick<Pad, 'sourceBpm' | 'tempoMode'> {
  kitId: string;
  source: Sample;
  cuts: readonly number[];
  startPadIndex: number;
  /** The pad that was sliced. */
  sourcePad?: Pad;
  /** The chops to replace. Their settings and notes pass to the new ones. */
  earlierChops?: AppliedChops;
  writesPattern: boolean;
}

const INHERITED_FIELDS = ['tune', 'level', 'pan', 'filter'] as const;

/** Returns the settings that every chop takes from the sliced pad: those that no earlier chop has set. */
export function getInheritedSettings({ sourcePad, earlierChops }: ChopPlan): Partial<Pad> {
  if (!sourcePad) return {};
  const defaultPad = createEmptyPad(0);
  const fields = INHERITED_FIELDS.filter((field) =>
    (earlierChops?.pads ?? []).every((pad) => JSON.stringify(pad[field]) === JSON.stringify(defaultPad[field])),
  );
  return Object.fromEntries(fields.map((field) => [field, sourcePad[field]]));
}

/** Returns the speed settings that most of `chops` have, so that one chop set apart does not stand for the group. */
export function getCommonSettings({ pads }: AppliedChops): Pick<Pad, 'sourceBpm' | 'tempoMode' | 'tune'> {
  function findCommonValue<Field extends keyof Pad>(field: Field): Pad[Field] {
    const counts = pads.map((pad) => pads.filter((other) => other[field] === pad[field]).length);
    return pads[counts.indexOf(Math.max(...counts))][field];
  }
  return {
    sourceBpm: findCommonValue('sourceBpm'),
    tempoMode: findCommonValue('tempoMode'),
    tune: findCommonValue('tune'),
  };
}

/** Chops of format version 1 have no overlap, so the lengths of a complete set give its cuts. */
function getCutsFromLengths(pads: readonly Pad[], source: Sample, samples: SampleMap): number[] | undefined {
  let endFrame = 0;
  const endFrames = pads.map((pad) => (endFrame += getFirstSample(pad, samples)!.frames));
  return endFrame === source.frames ? endFrames : undefined;
}

/** Returns the slicing of `source` that includes the pad `padIndex`, or else the largest. A single copied chop is none. */
export function findAppliedChops(
  kit: Kit,
  source: Sample,
  samples: SampleMap,
  padIndex?: number,
): AppliedChops | undefined {
  const slicings = new Map<string, AppliedChops>();
  for (const pad of listChopPads(kit.pads, source.id, samples)) {
    const { index, cutFrames } = getPadChop(pad, samples)!;
    const startPadIndex = pad.index - index;
    const key = `${startPadIndex}:${cutFrames}`;
    slicings.set(key, { startPadIndex, pads: [...(slicings.get(key)?.pads ?? []), pad], cuts: cutFrames });
  }
  const candidates = [...slicings.values()]
    .filter(({ pads }) => pads.length > 1)
    .sort((first, second) => second.pads.length - first.pads.length);
  const chops = candidates.find(({ pads }) => pads.some(({ index }) => index === padIndex)) ?? candidates.at(0);
  const cuts = chops && (chops.cuts ?? getCutsFromLengths(chops.pads, source, samples));
  return chops && { ...chops, cuts: cuts && normalizeCuts(cuts, source.frames) };
}

/** Returns the pad of the earlier chop that has the same frames of the source as slice `index` of `plan`. */
export function findUnchangedChopPad({ source, cuts, earlierChops }: ChopPlan, index: number): Pad | undefined {
  if (!earlierChops?.cuts) return undefined;
  const { start, end } = getSliceRanges(cuts, source.frames)[index];
  const earlierIndex = getSliceRanges(earlierChops.cuts, source.frames).findIndex(
    (range) => range.start === start && range.end === end,
  );
  return earlierChops.pads.find((pad) => pad.index - earlierChops.startPadIndex === earlierIndex);
}

export const isEditedChop = (chop: Sample, source: Sample) => chop.parentId !== source.id;

/** Returns the pads of the earlier chops whose audio `plan` cuts differently. */
export function listRecutPads(plan: ChopPlan): Pad[] {
  const unchangedPads = Array.from({ length: plan.cuts.length + 1 }, (_, index) => findUnchangedChopPad(plan, index));
  return (plan.earlierChops?.pads ?? []).filter((pad) => !unchangedPads.includes(pad));
}

/** Returns the pads of the earlier chops whose sample edit `plan` drops. */
export function listRecutEditedPads(plan: ChopPlan, samples: SampleMap): Pad[] {
  return listRecutPads(plan).filter((pad) => isEditedChop(getFirstSample(pad, samples)!, plan.source));
}

export function describeMissingPads(startPadIndex: number, sliceCount: number): string {
  return `Only ${formatCount(PAD_COUNT - startPadIndex, 'slice fits', 'slices fit')} from pad ${getPadLabel(startPadIndex)} on, and you have ${sliceCount}. Start from an earlier pad or use fewer slices.`;
}

/** Returns the used pads, other than `earlierChops`, that the slices would replace. Throws if the kit ends too soon. */
export function listOverwrittenPads(
  kit: Kit,
  startPadIndex: number,
  sliceCount: number,
  earlierChops?: AppliedChops,
): Pad[] {
  if (startPadIndex + sliceCount > PAD_COUNT)
    throw new UserError('too-few-pads', describeMissingPads(startPadIndex, sliceCount));
  return kit.pads
    .slice(startPadIndex, startPadIndex + sliceCount)
    .filter((pad) => pad.layers.length > 0 && !earlierChops?.pads.includes(pad));
}

/**
 * Returns the start that overwrites the fewest used pads. Among equals it prefers the start of `earlierChops`, then the
 * fewest banks, then the first.
 */
export function findStartPadIndex(kit: Kit, sliceCount: number, earlierChops?: AppliedChops): number {
  const candidates = Array.from({ length: PAD_COUNT - sliceCount + 1 }, (_, index) => ({
    index,
    overwrittenCount: listOverwrittenPads(kit, index, sliceCount, earlierChops).length,
    bankCount:
      index === earlierChops?.startPadIndex ? 0 : getBankIndex(index + sliceCount - 1) - getBankIndex(index) + 1,
  }));
  return candidates.reduce((best, candidate) =>
    (candidate.overwrittenCount - best.overwrittenCount || candidate.bankCount - best.bankCount) < 0 ? candidate : best,
  ).index;
}
