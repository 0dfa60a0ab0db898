import { clearCaches, deleteExports, deleteUnusedSamples, listPastExportIds } from '@/src/library/storage/freeStorage';
import { measureStorage } from '@/src/library/storage/measureStorage';
import { createNoise } from '@/test/support/signals';
import { addTestSample } from '@/test/support/songs';

import { exportProject, launchApplication, openTestProject } from './support/application';

test('caches, past exports and unused sounds are measured and freed on the phone’s file system', async () => {
  const application = await launchApplication();
  const { library, exportRunner } = application;
  const editor = await openTestProject(application);
  const expected = (await measureStorage(library)).byteCounts;
  await exportProject(application, editor, { sampleRate: 44100 });
  await addTestSample(library, createNoise(4800));
  const { byteCounts, cacheFiles } = await measureStorage(library);
  expect([cacheFiles.length, byteCounts.sounds, byteCounts.exports > 0]).toEqual([2, 1.5 * expected.sounds, true]);

  await clearCaches(library, cacheFiles);
  await deleteExports(exportRunner, await listPastExportIds(library, exportRunner));
  await deleteUnusedSamples(library, [...library.samples.getState().items.keys()]);
  expect((await measureStorage(library)).byteCounts).toEqual(expected);
});
