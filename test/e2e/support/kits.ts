import { chooseFiles, clickButton, createProject, selectTab } from './app';

export const getKitRow = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}, `) });

/** Converts a map from name to bytes to the form that `chooseFiles` takes. */
export function createUploads(files) {
  return Object.entries(files).map(([name, bytes]) => ({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(bytes),
  }));
}

export async function openKitBrowser(page) {
  await createProject(page);
  await selectTab(page, 'Kits');
  await getKitRow(page, 'Starter kit').waitFor();
}

/** Answers the open import dialog with `input`: a map from name to bytes, or the path of a directory. */
export async function chooseKitInput(page, input) {
  const isDirectory = typeof input === 'string';
  const row = page.getByRole('button', { name: isDirectory ? 'Choose a folder' : 'Choose files' });
  await chooseFiles(page, () => row.click(), isDirectory ? input : createUploads(input));
}

/** Returns the report dialog. */
export async function importKit(page, input) {
  await clickButton(page, 'Import kit');
  await chooseKitInput(page, input);
  return page.getByRole('dialog', { name: 'Import report' });
}
