import assert from 'node:assert/strict';
import { test } from 'node:test';

import { updateProject } from '@/src/edits/songEdits';
import { createTestCommands } from '@/test/support/editorCommands';
import { createTestLibrary } from '@/test/support/library';
import { createTestSong } from '@/test/support/songs';

test('each series of tempo taps is an undo step of its own, apart from the gesture after it', async () => {
  const { commands, history } = createTestCommands(await createTestLibrary(), createTestSong());
  for (const timeMs of [0, 700, 1200, 1800, 5000, 5400, 5800]) commands.tapTempo(timeMs);
  history.applyGestureEdit((song) => updateProject(song, { swing: 60 }));
  assert.deepEqual(
    history.listValues().map(({ project }) => project.bpm),
    [120, 100, 150, 150],
  );
});
