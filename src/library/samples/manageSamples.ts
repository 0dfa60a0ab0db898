import { getSampleIds } from '@/src/model/kit';
import type { Sample } from '@/src/model/sample';
import type { Song } from '@/src/model/song';
import type { Library } from '@/src/storage/library';
import { UserError } from '@/src/utils/errors';

import { getSampleUsage } from './sampleUsage';

const MAX_LISTED_REFERENCE_COUNT = 3;

/** Throws a `UserError` that says what still uses `sample`: a project, a kit, or one of `undoSongs`. */
export async function assertSampleUnused(
  library: Library,
  sample: Sample,
  openSong: Song,
  undoSongs: readonly Song[],
): Promise<void> {
  const referenceNames = [...((await getSampleUsage(library, [openSong])).get(sample.id) ?? [])];
  if (referenceNames.length > 0) {
    const list = referenceNames
      .slice(0, MAX_LISTED_REFERENCE_COUNT)
      .map((name) => `“${name}”`)
      .join(', ');
    const suffix =
      referenceNames.length > MAX_LISTED_REFERENCE_COUNT
        ? ` and ${referenceNames.length - MAX_LISTED_REFERENCE_COUNT} more`
        : '';
    throw new UserError('sample-in-use', `“${sample.name}” is used in ${list}${suffix}. Take it off those pads first.`);
  }
  if (undoSongs.some(({ kits }) => getSampleIds(kits).includes(sample.id))) {
    throw new UserError(
      'sample-in-history',
      `Undo or Redo can still put “${sample.name}” back on a pad. Close this project and open it again, then delete the sound.`,
    );
  }
}
