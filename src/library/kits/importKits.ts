import { isSystemFile } from '@/src/formats/fileKind';
import type { PickedDirectory, PickedFile } from '@/src/platform/fileExchange';
import { withCopiedFiles } from '@/src/storage/copyExternalFiles';
import { withExtractedArchive } from '@/src/storage/extractArchive';
import { writeImportReport } from '@/src/storage/importReports';
import type { Library } from '@/src/storage/library';
import { UserError } from '@/src/utils/errors';
import { getBaseName } from '@/src/utils/fileNames';
import { createSubtask, yieldIfDue } from '@/src/utils/tasks';

import { findUnpackedArchive } from '../backups/unpackedArchive';
import { withSampleRollback } from '../samples/importAudio';
import { detectFileKind, listImportSource, listPickedDirectory, type ImportSource } from './importSources';
import { addKit } from './manageKits';
import { createSkipError, readKits, type ImportedKit, type KitImportOptions, type SourceImport } from './readKits';

const SELECTION_NAME = 'Imported sounds';

function createStep(options: KitImportOptions, stepIndex: number, stepCount: number): KitImportOptions {
  return { ...options, ...createSubtask(options, stepIndex, stepCount) };
}

/** Stores the kits that `readSources` returns, with their reports. A failure or cancellation leaves nothing behind. */
function storeKits(
  library: Library,
  { signal }: KitImportOptions,
  readSources: (transaction: Library) => Promise<SourceImport[]>,
): Promise<ImportedKit[]> {
  return withSampleRollback(library, async (transaction) => {
    const sources = await readSources(transaction);
    const kits = sources.flatMap((source) => source.kits);
    const errors = sources.flatMap((source) => source.errors);
    if (kits.length === 0)
      throw (
        errors[0] ?? new UserError('nothing-to-import', 'There are no sounds and no MPC programs in what you chose.')
      );
    const storedKits: ImportedKit[] = [];
    try {
      for (const [index, { kit, report }] of kits.entries()) {
        await yieldIfDue(signal);
        const fullReport = { ...report, skippedFiles: index === 0 ? errors.map(({ message }) => message) : [] };
        await writeImportReport(library.fileSystem, kit.id, fullReport);
        storedKits.push({ kit: await addKit(library, kit), report: fullReport });
      }
    } catch (error) {
      for (const { kit } of kits.slice(0, storedKits.length + 1)) await library.kits.deleteItem(kit.id);
      throw error;
    }
    return storedKits;
  });
}

async function readZip(library: Library, zip: PickedFile, options: KitImportOptions): Promise<SourceImport> {
  try {
    return await withExtractedArchive(library, zip, createStep(options, 0, 2), async (directory) => {
      if ((await findUnpackedArchive(library, directory)) !== null) throw createSkipError('backup', zip.name);
      const source = await listImportSource(library.fileSystem, directory, getBaseName(zip.name));
      return readKits(library, source, createStep(options, 1, 2));
    });
  } catch (error) {
    if (error instanceof UserError) return { kits: [], errors: [error] };
    throw error;
  }
}

export function importKitSource(
  library: Library,
  source: ImportSource,
  options: KitImportOptions = {},
): Promise<ImportedKit[]> {
  return storeKits(library, options, async (transaction) => [await readKits(transaction, source, options)]);
}

/** Imports a selection of sounds, programs and zips. Each zip is a source of its own. */
export function importKitFiles(
  library: Library,
  files: readonly PickedFile[],
  options: KitImportOptions = {},
): Promise<ImportedKit[]> {
  return storeKits(library, options, async (transaction) => {
    const zips: PickedFile[] = [];
    const otherFiles: PickedFile[] = [];
    for (const file of files.filter(({ name }) => !isSystemFile(name)))
      ((await detectFileKind(library.fileSystem, file)) === 'zip' ? zips : otherFiles).push(file);
    const stepCount = zips.length + Math.min(1, otherFiles.length);
    const sources: SourceImport[] = [];
    for (const [index, zip] of zips.entries())
      sources.push(await readZip(transaction, zip, createStep(options, index, stepCount)));
    const name = otherFiles.length === 1 ? getBaseName(otherFiles[0].name) : SELECTION_NAME;
    return [
      ...sources,
      await readKits(transaction, { name, files: otherFiles }, createStep(options, zips.length, stepCount)),
    ];
  });
}

export function importKitDirectory(
  library: Library,
  directory: PickedDirectory,
  options: KitImportOptions = {},
): Promise<ImportedKit[]> {
  return storeKits(library, options, async (transaction) => {
    const externalFiles = await listPickedDirectory(library.fileSystem, directory, options.signal);
    return withCopiedFiles(library.fileSystem, externalFiles, options, async (files, task) => [
      await readKits(transaction, { name: directory.name, files }, { ...options, ...task }),
    ]);
  });
}
