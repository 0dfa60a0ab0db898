import assert from 'node:assert/strict';
import { test } from 'node:test';

import { importKitFiles } from '@/src/library/kits/importKits';
import { createKit } from '@/src/model/kit';
import { createSamplePad } from '@/src/model/pad';
import { createSong } from '@/src/model/song';
import { createTestCommands } from '@/test/support/editorCommands';
import { addPickedFiles, createWavBytes } from '@/test/support/kitFiles';
import { createTestLibrary } from '@/test/support/library';
import { addTestSample } from '@/test/support/songs';

test('loading copies the kit as one undo step and loads its samples', async () => {
  const sourceLibrary = await createTestLibrary();
  const files = addPickedFiles(sourceLibrary, { 'a.wav': createWavBytes(), 'b.wav': createWavBytes() });
  const [{ kit }] = await importKitFiles(sourceLibrary, files);
  const library = await createTestLibrary({ fileSystem: sourceLibrary.fileSystem });
  const song = createSong('Beat');
  const { commands, history } = createTestCommands(library, song);

  await commands.loadKit(song.project.kitId, kit);
  assert.deepEqual(history.getState().kits[0].pads, kit.pads);
  assert.deepEqual([...library.samples.getState().items.values()].map(({ name }) => name).sort(), ['a', 'b']);
  commands.setPadMuted(song.project.kitId, 0, true);
  assert.equal(kit.pads[0].muted, false);
  history.undoEdit();
  history.undoEdit();
  assert.equal(history.getState(), song);
});

test('a project and a loaded kit open on a bank that holds sounds', async () => {
  const library = await createTestLibrary();
  const sample = await addTestSample(library, new Float32Array(100));
  const createKitWithPads = (...indexes) =>
    createKit(
      'Kit',
      'user',
      indexes.map((index) => createSamplePad(index, sample)),
    );
  const song = createSong('Beat', createKitWithPads(18));
  const { commands, selection } = createTestCommands(library, song);
  const padIndexes = [selection.getState().padIndex];
  for (const kit of [createKitWithPads(0, 20), createKitWithPads(35, 60), createKitWithPads()]) {
    await commands.loadKit(song.project.kitId, kit);
    padIndexes.push(selection.getState().padIndex);
  }
  assert.deepEqual(padIndexes, [18, 18, 35, 35]);
});
