import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createKit, getSampleIds } from '@/src/model/kit';
import { createSamplePad } from '@/src/model/pad';
import { getSampleAudioPath } from '@/src/storage/paths';
import { createWavBytes } from '@/test/support/kitFiles';
import { createTestLibrary, readSampleChannels } from '@/test/support/library';
import { createConstant } from '@/test/support/signals';
import { addTestSample } from '@/test/support/songs';

import { installStarterKit } from './starterKit';

const RELEASE_1_KIT_ID = 'c0ffee00-0000-4000-8000-000000000001';

test('the starter kit of release 1.0 keeps its pads and sounds beside the current one', async () => {
  const library = await createTestLibrary();
  const sample = await addTestSample(library, createConstant(0.5, 64));
  const earlierKit = { ...createKit('Starter kit', 'factory', [createSamplePad(0, sample)]), id: RELEASE_1_KIT_ID };
  await library.kits.saveItem(earlierKit.id, earlierKit);

  const kit = await installStarterKit(library, async () => createWavBytes());
  assert.equal(kit.name, 'Starter kit 2');
  assert.deepEqual([...library.kits.getState().items.values()], [earlierKit, kit]);
  assert.deepEqual(await readSampleChannels(library, sample.id), [createConstant(0.5, 64)]);
});

test('a starter sound whose file is missing is installed again, and the others are kept', async () => {
  const library = await createTestLibrary();
  const installSounds = async () => getSampleIds([await installStarterKit(library, async () => createWavBytes())]);
  const [missingId, ...otherIds] = await installSounds();
  const expected = await readSampleChannels(library, missingId);
  await library.fileSystem.deletePath(getSampleAudioPath(missingId));
  const [newId, ...keptIds] = await installSounds();
  assert.deepEqual([await readSampleChannels(library, newId), keptIds], [expected, otherIds]);
});
