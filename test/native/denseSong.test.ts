import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createWorkloadSong, DENSE_SONG } from '@/benchmarks/workloads';
import { measureBucketPeaks, measurePeak } from '@/src/dsp/peaks';
import { exportSong } from '@/test/support/exportSong';
import { createTestLibrary } from '@/test/support/library';
import { assertClose } from '@/test/support/signals';

test('a song of over 6,000 notes exports with sound in every bar and its peak at the ceiling', async () => {
  const library = await createTestLibrary();
  const song = await createWorkloadSong(library.samples, { ...DENSE_SONG, notesPerBar: 100, seed: 3 });
  assert.ok(Object.values(song.notesByTrackId).flat().length > 6000);
  const [{ left, right }] = (await exportSong(library, song, { sampleRate: 44100 })).files;
  const barPeaks = measureBucketPeaks([left, right], 117_600);
  assert.ok(barPeaks.subarray(0, 64).every((peak) => peak > 0.1));
  assertClose(measurePeak(barPeaks), 0.98855, 1e-5);
});
