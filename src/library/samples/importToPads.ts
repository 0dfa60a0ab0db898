import type { Kit } from '@/src/model/kit';
import { createSamplePad, getPadLabel, type Pad } from '@/src/model/pad';
import type { PickedFile } from '@/src/platform/fileExchange';
import type { Library } from '@/src/storage/library';
import { UserError } from '@/src/utils/errors';
import type { TaskOptions } from '@/src/utils/tasks';
import { formatCount } from '@/src/utils/text';

import { importAudioFiles, type AudioImport } from './importAudioFiles';

export interface PadImport extends AudioImport {
  pads: Pad[];
}

/** Imports `files` in natural order: the first for `firstPadIndex`, the others for the empty pads after it. */
export async function importToPads(
  library: Library,
  kit: Kit,
  firstPadIndex: number,
  files: readonly PickedFile[],
  task: TaskOptions,
): Promise<PadImport> {
  const targetPads = kit.pads.filter(
    (pad) => pad.index === firstPadIndex || (pad.index > firstPadIndex && pad.layers.length === 0),
  );
  if (files.length > targetPads.length) {
    throw new UserError(
      'too-few-pads',
      `You picked ${files.length} sounds, but there’s room for ${formatCount(targetPads.length, 'sound')} from pad ${getPadLabel(firstPadIndex)} on.`,
    );
  }
  const result = await importAudioFiles(library, files, task);
  return { ...result, pads: result.samples.map((sample, index) => createSamplePad(targetPads[index].index, sample)) };
}
