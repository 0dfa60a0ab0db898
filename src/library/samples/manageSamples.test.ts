import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createMemorySource } from '@/src/dsp/pcm';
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
  await assertSampleUnused(library, sample, initialSong, []);

  const editedSong = setPads(initialSong, initialSong.project.kitId, [createSamplePad(0, sample)]);
  await assert.rejects(assertSampleUnused(library, sample, editedSong, []), {
    message: /“Kick” is used in “Sketch”\./,
  });
  await assert.rejects(assertSampleUnused(library, sample, initialSong, [editedSong]), { code: 'sample-in-history' });

  for (const name of ['A', 'B', 'C', 'D', 'E']) {
    const kit = createKit(name, 'user', [createSamplePad(0, sample)]);
    await library.kits.saveItem(kit.id, kit);
  }
  await assert.rejects(assertSampleUnused(library, sample, initialSong, []), {
    message: /“A”, “B”, “C” and 2 more/,
  });
});
