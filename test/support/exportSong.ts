import assert from 'node:assert/strict';

import decodeWav from '@audio/decode-wav';

import { createLayerBufferCache } from '@/src/audio/layerBuffers';
import { planRepeat } from '@/src/export/delivery/repeatExport';
import { createExportRunner } from '@/src/export/exportRunner';
import { createLayerRenderer } from '@/src/export/layerRenders';
import { planExport } from '@/src/export/planExport';
import { readFileBytes } from '@/src/storage/files';

import { decodeStereo } from './decodeAudio';
import { createTestLibrary } from './library';
import { buildSong } from './songs';

export function createTestRenderer(library, memoryLimitBytes = undefined) {
  return createLayerRenderer(library, createLayerBufferCache(library), memoryLimitBytes);
}

/** Returns the job's file entries, each with its `bytes` and the decoded `left` and `right` channels. */
function decodeJobFiles(library, job) {
  return Promise.all(
    job.files.map(async (file, index) => {
      const bytes = await readFileBytes(library.fileSystem, job.outputPaths[index]);
      if (job.format === 'mp3') return { ...file, bytes, ...decodeStereo(bytes) };
      const [left, right] = decodeWav(bytes).channelData;
      return { ...file, bytes, left, right };
    }),
  );
}

async function runPlan(library, plan, layerRenderer) {
  const job = await createExportRunner(library).runJob(plan, layerRenderer);
  assert.equal(job.state, 'done', job.error);
  return { job, files: await decodeJobFiles(library, job) };
}

/** Runs an export job, at 48 kHz unless `request` differs, and returns the job with its decoded files. */
export async function exportSong(library, song, request = {}, layerRenderer = createTestRenderer(library)) {
  return runPlan(library, await planExport(library, song, { sampleRate: 48000, ...request }), layerRenderer);
}

/** Repeats or retries `job` on `song`, and returns as `exportSong` does. */
export async function repeatExport(library, song, job) {
  return runPlan(library, await planRepeat(library, song, job), createTestRenderer(library));
}

/** Builds the song of `description` (see `buildSong`) in a new library and returns its decoded export files. */
export async function renderFiles(description, request = {}) {
  const library = await createTestLibrary();
  return (await exportSong(library, await buildSong(library, description), request)).files;
}

/** Returns the decoded one-bar mix of a single note on `pad`, without the clipping gain. */
export async function renderPad(pad, note = {}, description = {}) {
  const tracks = [{ notes: [{ tick: 0, durationTicks: 3840, ...note }] }];
  const [mix] = await renderFiles(
    { pads: [pad], tracks, ...description, project: { lengthBars: 1, ...description.project } },
    { preventClipping: false },
  );
  return mix;
}
