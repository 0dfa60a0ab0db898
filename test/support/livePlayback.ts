import { mock } from 'node:test';

import { LIVE_MASTER_GAIN } from '@/src/audio/liveEngine';
import { openProjectEditor } from '@/src/editor/projectEditor';
import { openSettingsStore } from '@/src/settings/settingsStore';
import { waitForState } from '@/src/utils/store';
import { createFakeDeviceServices, createMemoryKeyValueStore } from '@/test/fakes/deviceServices';

import { testEngine } from './audioEngines';

export const STEP_FRAMES = 1024;

export async function waitUntilLoaded({ engine }) {
  await new Promise((resolve) => setTimeout(resolve, 0));
  await waitForState(engine.loading, (state) => !state.isLoading && !state.isStretching);
}

/**
 * Opens `song` in a project editor on a manual audio clock and records `frameCount` frames of its live output, with the
 * master gain removed. `actions` maps frames, multiples of `STEP_FRAMES`, to functions of the editor and its services.
 */
export async function recordLiveOutput(library, song, { frameCount, actions, settings = {}, audioBudgetBytes }) {
  await library.projects.saveSong(song);
  // The engine's own timer would race the manual clock.
  mock.timers.enable({ apis: ['setInterval'] });
  let manualContext;
  const createLiveContext = (sampleRate) =>
    (manualContext = testEngine.createManualContext(frameCount, sampleRate)).context;
  const services = createFakeDeviceServices();
  const settingsStore = await openSettingsStore(createMemoryKeyValueStore());
  await settingsStore.updateSettings({ countInBars: 0, isMetronomeEnabled: false, ...settings });
  const editor = await openProjectEditor(
    {
      library: { ...library, audioBackend: { ...library.audioBackend, createLiveContext } },
      settings: settingsStore,
      services,
    },
    song.project.id,
    audioBudgetBytes,
  );
  try {
    await waitUntilLoaded(editor);
    await editor.engine.resumeOutput();
    const channels = await manualContext.renderSteps(STEP_FRAMES, async (frame) => {
      await actions[frame]?.(editor, services);
      editor.engine.processOutput();
    });
    const [left, right] = channels.map((channel) => channel.map((value) => value / LIVE_MASTER_GAIN));
    return { left, right, editor };
  } finally {
    await editor.close();
    mock.timers.reset();
  }
}
