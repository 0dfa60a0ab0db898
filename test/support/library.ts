import assert from 'node:assert/strict';

import { createZipArchiver } from '@/dev/portable/zipArchiver';
import { wasmMp3Encoder } from '@/dev/portable/wasmMp3Encoder';
import { runLaunchTasks } from '@/src/application/launchTasks';
import { createExportRunner } from '@/src/export/exportRunner';
import { openLibrary } from '@/src/storage/library';
import { createFaultyFileSystem } from '@/test/fakes/faultyFileSystem';
import { createMemoryFileSystem } from '@/test/fakes/memoryFileSystem';

import { testAudioBackend, testEngine } from './audioEngines';

/** Opens a library in memory, on the audio engine that `AUDIO_ENGINE` selects. */
export function createTestLibrary({ fileSystem = createMemoryFileSystem(), ...services } = {}) {
  return openLibrary({
    fileSystem,
    audioBackend: testAudioBackend,
    audioDecoder: testEngine.createAudioDecoder(fileSystem),
    mp3Encoder: wasmMp3Encoder,
    archiver: createZipArchiver(fileSystem),
    ...services,
  });
}

/** Opens `fileSystem` as the next launch of the app does, with everything loaded. */
export async function relaunchLibrary(fileSystem) {
  const library = await createTestLibrary({ fileSystem });
  await runLaunchTasks({ library, exportRunner: createExportRunner(library) });
  return library;
}

/**
 * Runs `operation(library)` on copies of `initialFileSystem`, once for each write step and fault kind, and then calls
 * `assertState(relaunchedLibrary, hasSucceeded)`. Also asserts that the relaunch leaves no temporary file.
 */
export async function forEachWriteFault(initialFileSystem, operation, assertState) {
  async function runOperation(kind, stepIndex) {
    const fileSystem = createMemoryFileSystem(new Map(initialFileSystem.files));
    const faultyFileSystem = createFaultyFileSystem(fileSystem);
    const library = await relaunchLibrary(faultyFileSystem);
    faultyFileSystem.injectFault(kind, stepIndex);
    const [{ status }] = await Promise.allSettled([operation(library)]);
    const relaunchedLibrary = await relaunchLibrary(fileSystem);
    for (const directory of ['temporary', 'imports']) assert.deepEqual(await fileSystem.listDirectory(directory), []);
    await assertState(relaunchedLibrary, status === 'fulfilled');
    return { status, stepCount: faultyFileSystem.getStepCount() };
  }

  const { status, stepCount } = await runOperation('kill', Infinity);
  assert.equal(status, 'fulfilled');
  assert.ok(stepCount > 0);
  for (const kind of ['kill', 'diskFull']) {
    for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) await runOperation(kind, stepIndex);
  }
}

export function readSampleChannels({ samples }, sampleId) {
  const sample = samples.getState().items.get(sampleId);
  return samples.withAudio(sample, sample.sampleRate, (source) => source.readFrames(0, source.frameCount));
}
