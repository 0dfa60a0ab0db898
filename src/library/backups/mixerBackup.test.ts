import assert from 'node:assert/strict';
import { test } from 'node:test';

import { convertSongToManifest } from '@/src/model/archive';
import { MAX_LANE_POINT_COUNT } from '@/src/model/limits';
import { addPickedFiles, createZipBytes } from '@/test/support/kitFiles';
import { createLane } from '@/test/support/lanes';
import { createTestLibrary } from '@/test/support/library';
import { createTestSong } from '@/test/support/songs';

import { createProjectBackup, restoreProjectBackup } from './projectBackup';

test('a backup restores every mixer setting and lane', async () => {
  const lane = createLane([0, 0.25], [100.5, 1], [100.5, 0]);
  const automation = { volume: lane, filter: createLane([7, -1]), reverbSend: lane, delaySend: lane };
  const project = { reverb: { decaySeconds: 2.5 }, delay: { timeTicks: 320, feedback: 0.6 } };
  const song = createTestSong({
    project,
    tracks: [{ pan: -0.4, filter: 0.2, reverbSend: 0.3, delaySend: 1, automation }],
  });
  const library = await createTestLibrary();
  await library.projects.saveSong(song);
  const backup = await createProjectBackup(library, song.project.id);
  const { id } = (await restoreProjectBackup(library, { name: 'Beat', ...backup })).song.project;
  const restored = await library.projects.loadSong(id);
  assert.deepEqual(restored.tracks, [{ ...song.tracks[0], projectId: id }]);
  assert.deepEqual(restored.project, { ...restored.project, ...project });
});

test('a backup with an invalid mixer value is refused with the field and the reason', async () => {
  const tooManyPoints = Array.from({ length: MAX_LANE_POINT_COUNT + 1 }, (_, tick) => ({ tick, value: 1 }));
  const library = await createTestLibrary();
  for (const [{ project, ...track }, message] of [
    [{ pan: 1.5 }, /pan: The value must be a number from -1 to 1\./],
    [{ reverbSend: '50%' }, /reverbSend: The value must be a number from 0 to 1\./],
    [{ automation: { volume: createLane([0, -0.1]) } }, /volume\.0\.value: The value must be a number from 0 to 1\./],
    [{ automation: { filter: createLane([-5, 0]) } }, /filter\.0\.tick: A point can’t lie before bar 1\./],
    [
      { automation: { filter: createLane([960, 0], [480, 1]) } },
      /filter: The points of a lane must be in tick order\./,
    ],
    [{ automation: { volume: tooManyPoints } }, /volume: A lane holds up to 20000 points\./],
    [{ project: { reverb: { decaySeconds: 60 } } }, /decaySeconds: The value must be a number from 0\.3 to 3\./],
    [{ project: { delay: { timeTicks: 720, feedback: 1 } } }, /feedback: The value must be a number from 0 to 0\.7\./],
  ]) {
    const manifest = convertSongToManifest(createTestSong({ project, tracks: [track] }), []);
    const bytes = createZipBytes({ 'manifest.json': Buffer.from(JSON.stringify({ ...manifest, schemaVersion: 2 })) });
    await assert.rejects(restoreProjectBackup(library, addPickedFiles(library, { 'Beat.chopwax': bytes })[0]), {
      message,
    });
  }
  assert.equal(library.projects.getState().items.size, 0);
});
