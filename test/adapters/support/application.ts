import '@/src/platform/native/installCrypto';

import { openApplication } from '@/src/application/application';
import { runLaunchTasks } from '@/src/application/launchTasks';
import { resumeStorefront } from '@/src/application/storefront';
import { openProjectEditor } from '@/src/editor/projectEditor';
import { planExport } from '@/src/export/planExport';
import { addProject } from '@/src/library/projects/manageProjects';
import { createNativeServices } from '@/src/platform/native/createNativeServices';
import { waitForMs } from '@/src/utils/tasks';
import { buildTestPack } from '@/test/support/packs';
import { createNoise } from '@/test/support/signals';
import { buildSong } from '@/test/support/songs';

import { authorizeUser, storeServer } from '../fakes/storeServer';
import { system, systemEvents } from '../fakes/system';

const WAIT_TIMEOUT_MS = 3000;
const POLL_INTERVAL_MS = 10;

/** Retries `assertState` until it does not throw, and returns its result. Time spent in other code does not count. */
export async function waitUntil(assertState) {
  for (let elapsedMs = 0; ; elapsedMs += POLL_INTERVAL_MS) {
    try {
      return await assertState();
    } catch (error) {
      if (elapsedMs >= WAIT_TIMEOUT_MS) throw error;
    }
    await waitForMs(POLL_INTERVAL_MS);
  }
}

/** Starts the app without its screens, as a new process on the same phone. */
export async function launchApplication() {
  systemEvents.removeAllListeners();
  const application = await openApplication(createNativeServices());
  await Promise.all([runLaunchTasks(application), resumeStorefront(application.storefront)]);
  return application;
}

const openEditors = [];
afterEach(() => Promise.all(openEditors.splice(0).map((editor) => editor.close())));

/** Stores and opens a one-bar project with two pads, each played once by its own track. */
export async function openTestProject(application, name = 'Test') {
  const song = await buildSong(application.library, {
    project: { name, lengthBars: 1 },
    pads: [{ audio: createNoise(4800, 1) }, { audio: createNoise(4800, 2) }],
    tracks: [
      { name: 'Kick', notes: [0] },
      { name: 'Snare', notes: [960] },
    ],
  });
  const { project } = await addProject(application.library, song);
  const editor = await openProjectEditor(application, project.id);
  openEditors.push(editor);
  await waitUntil(() => expect(editor.engine.loading.getState().isLoading).toBe(false));
  return editor;
}

export async function exportProject({ library, exportRunner }, editor, request) {
  return exportRunner.runJob(await planExport(library, editor.song.getState(), request), editor.layerRenderer);
}

/** Lists a pack in the store, with an archive of about six times `frameCount` bytes. */
export async function publishPack(frameCount = 500) {
  const { archive, listing } = await buildTestPack({ frameCount });
  const pack = { ...listing, id: 'drums', productId: 'drums', version: 1, archiveUrl: '/archive' };
  Object.assign(storeServer, { archive, packs: [pack] });
  return pack;
}

export const waitForBrowserPage = () =>
  waitUntil(() => expect(system.browserPage).not.toBeNull()).then(() => system.browserPage);

export async function launchSignedIn() {
  const application = await launchApplication();
  const signIn = application.storefront.signInFlow.startSignIn();
  const page = await waitForBrowserPage();
  page.redirectTo(authorizeUser(page.url));
  await signIn;
  return application;
}
