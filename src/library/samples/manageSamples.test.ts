import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createMemorySource } from '@/src/dsp/pcm';
import { createEditHistory } from '@/src/editor/editHistory';
import { setPads } from '@/src/edits/songEdits';
import { createKit } from '@/src/model/kit';
import { createSamplePad } from '@/src/model/pad';
import { createSong } from '@/src/model/song';
import { createTestLibrary } from '@/test/support/library';
import { createImpulse } from '@/test/support/signals';

import { assertSampleUnused } from './manageSamples';

test('a sample is in use while a pad, the undo history or a stored kit refers to it', async () => {
  const library = await createTestLibrary();
  const sample = await library.samples.createSample(
    { name: 'Kick', source: 'imported' },
    createMemorySource([createImpulse()], 48000),
  );
  const initialSong = createSong('Sketch');
  const song = createEditHistory(initialSong);
  await assertSampleUnused(library, song, sample);

  song.applyEdit((current) => setPads(current, current.project.kitId, [createSamplePad(0, sample)]));
  await assert.rejects(assertSampleUnused(library, song, sample), { message: /“Kick” is used in “Sketch”\./ });
  song.undoEdit();
  await assert.rejects(assertSampleUnused(library, song, sample), { code: 'sample-in-history' });

  for (const name of ['A', 'B', 'C', 'D', 'E']) {
    const kit = createKit(name, 'user', [createSamplePad(0, sample)]);
    await library.kits.saveItem(kit.id, kit);
  }
  await assert.rejects(assertSampleUnused(library, createEditHistory(initialSong), sample), {
    message: /“A”, “B”, “C” and 2 more/,
  });
});
