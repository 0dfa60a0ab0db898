import { createName } from './names';
import { getFirstSample, type Pad } from './pad';
import type { Sample, SampleMap } from './sample';

/** The origin of a sample that the Slicer made. */
export interface Chop {
  /** Equal for all chops of one source. The library need not have a sample with this id. */
  sourceId: string;
  index: number;
  /** The cuts of the slicing that made the chop. Format version 1 did not store them. */
  cutFrames?: readonly number[];
}

const CHOP_NAME_PATTERN = /^(.*) chop (\d+)(.*)$/;

export function createChopName(sourceName: string, chopIndex: number, editSuffix = ''): string {
  return createName(sourceName, ` chop ${chopIndex + 1}${editSuffix}`);
}

/** Returns `name` with the number of chop `chopIndex`. A name that the user chose stays as it is. */
export function renumberChopName(name: string, chopIndex: number): string {
  return name.replace(CHOP_NAME_PATTERN, (_name, sourceName: string, _number, editSuffix: string) =>
    createChopName(sourceName, chopIndex, editSuffix),
  );
}

/**
 * Returns undefined if `sample` is not a chop. A chop of format version 1 has only its name and `parentId`, which names
 * the unedited chop after an edit and is absent after a restore.
 */
export function getChop(sample: Sample | undefined, samples: SampleMap): Chop | undefined {
  if (sample?.source !== 'sliced' || sample.chop) return sample?.chop;
  const [, sourceName = sample.id, number = 1, editSuffix] = CHOP_NAME_PATTERN.exec(sample.name) ?? [];
  const uneditedChop = (editSuffix && samples.get(sample.parentId ?? '')) || sample;
  return { sourceId: uneditedChop.parentId ?? sourceName, index: Number(number) - 1 };
}

export function getPadChop(pad: Pad, samples: SampleMap): Chop | undefined {
  return getChop(getFirstSample(pad, samples), samples);
}

/** Returns the pads whose first layer is a chop of `sourceId`. */
export function listChopPads(pads: readonly Pad[], sourceId: string, samples: SampleMap): Pad[] {
  return pads.filter((pad) => getPadChop(pad, samples)?.sourceId === sourceId);
}

/** Returns the source of the chop `sampleId` if `samples` has it, or else the sample `sampleId` itself. */
export function getUncutSample(sampleId: string, samples: SampleMap): Sample | undefined {
  const sample = samples.get(sampleId);
  return samples.get(getChop(sample, samples)?.sourceId ?? sampleId) ?? sample;
}
