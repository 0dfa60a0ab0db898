import type { Kit } from '@/src/model/kit';
import { createSamplePad, getPadLabel, type Pad } from '@/src/model/pad';
import type { PickedFile } from '@/src/platform/fileExchange';
import type { Library } from '@/src/storage/library';
import { UserError } from '@/src/utils/errors';
import { createSubtask, type TaskOptions } from '@/src/utils/tasks';
import { compareNaturally, formatCount } from '@/src/utils/text';

import { importAudioFile, withSampleRollback } from './importAudio';

export interface PadImport {
  pads: Pad[];
  /** One message per file that was refused. */
  failures: string[];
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
  const orderedFiles = [...files].sort((first, second) => compareNaturally(first.name, second.name));
  return withSampleRollback(library, async (transaction) => {
    const result: PadImport = { pads: [], failures: [] };
    for (const [index, file] of orderedFiles.entries()) {
      try {
        const sample = await importAudioFile(transaction, file, createSubtask(task, index, files.length));
        result.pads.push(createSamplePad(targetPads[result.pads.length].index, sample));
      } catch (error) {
        if (!(error instanceof UserError)) throw error;
        result.failures.push(error.message);
      }
    }
    return result;
  });
}
