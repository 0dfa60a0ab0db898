import { openLibrary } from '@/src/storage/library';
import { createMemoryFileSystem } from '@/test/fakes/memoryFileSystem';
import { buildSong } from '@/test/support/songs';

const BLANK_PAGE_PATH = '/blank-page';

/** Copies `files`, a map from storage path to bytes, into the page's origin private file system before the app starts. */
export async function installStoredFiles(page, files) {
  await page.route(`**${BLANK_PAGE_PATH}`, (route) =>
    route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' }),
  );
  await page.goto(BLANK_PAGE_PATH);
  for (const [path, bytes] of files) {
    await page.evaluate(
      async ([names, base64]) => {
        let directory = await navigator.storage.getDirectory();
        for (const name of names.slice(0, -1)) directory = await directory.getDirectoryHandle(name, { create: true });
        const file = await directory.getFileHandle(names.at(-1), { create: true });
        await (await fetch(`data:;base64,${base64}`)).body.pipeTo(await file.createWritable());
      },
      [path.split('/'), Buffer.from(bytes).toString('base64')],
    );
  }
}

/** Stores the song of `description` (see `buildSong`) in the browser and opens its `route`. */
export async function openStoredSong(page, description, route = 'pads') {
  const fileSystem = createMemoryFileSystem();
  const library = await openLibrary({ fileSystem });
  const song = await buildSong(library, description);
  await library.projects.saveSong(song);
  await installStoredFiles(page, fileSystem.files);
  await page.goto(`/project/${song.project.id}/${route}`);
  return song;
}
