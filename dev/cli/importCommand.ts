import { existsSync, statSync } from 'node:fs';
import { basename, dirname, resolve } from 'node:path';

import { restoreProjectBackup } from '@/src/library/backups/projectBackup';
import { findUnpackedArchive, readUnpackedArchive, writeUnpackedArchive } from '@/src/library/backups/unpackedArchive';
import { importKitSource } from '@/src/library/kits/importKits';
import { detectFileKind, listImportSource, type ImportSource } from '@/src/library/kits/importSources';
import { importMidiAsSong } from '@/src/library/projects/importMidi';
import { importAsSlicedSong } from '@/src/library/samples/applySlices';
import { createSong, type Song } from '@/src/model/song';
import type { PickedFile } from '@/src/platform/fileExchange';
import { withExtractedArchive } from '@/src/storage/extractArchive';
import type { Library } from '@/src/storage/library';
import { UserError } from '@/src/utils/errors';
import { getBaseName } from '@/src/utils/fileNames';

import type { Command } from './command';

const KEEP_POSITIONS_FLAG = '--keep-pad-positions';
const MELODY_FLAG = '--melody';
const FLAGS = [KEEP_POSITIONS_FLAG, MELODY_FLAG];
const SLICES_OPTION = '--slices=';

/** Every field other than `song` goes into `report.json`. */
type ImportResult = { song: Song } & Record<string, unknown>;

/** The project plays the first kit and holds the others. The report is the first kit's, with every kit's under `kits`. */
async function importSource(library: Library, source: ImportSource, keepsPadPositions: boolean): Promise<ImportResult> {
  const imports = await importKitSource(library, source, { keepsPadPositions });
  const kits = imports.map(({ kit }) => kit);
  return {
    song: { ...createSong(kits[0].name, kits[0]), kits },
    ...imports[0].report,
    missingSampleNames: [...new Set(imports.flatMap(({ report }) => report.missingSampleNames))],
    ...(kits.length > 1 && { kits: imports.map(({ kit, report }) => ({ name: kit.name, ...report })) }),
  };
}

async function listSiblingFiles({ fileSystem }: Library, path: string): Promise<PickedFile[]> {
  const files: PickedFile[] = [];
  for (const { name } of await fileSystem.listDirectory(dirname(path))) {
    const siblingPath = resolve(dirname(path), name);
    if (await fileSystem.hasFile(siblingPath)) files.push({ name, path: siblingPath });
  }
  return files;
}

async function importPath(library: Library, path: string, flags: string[]): Promise<ImportResult> {
  const keepsPadPositions = flags.includes(KEEP_POSITIONS_FLAG);
  async function importDirectory(directory: string, name: string): Promise<ImportResult> {
    const archiveDirectory = await findUnpackedArchive(library, directory);
    if (archiveDirectory !== null) return readUnpackedArchive(library, archiveDirectory);
    return importSource(library, await listImportSource(library.fileSystem, directory, name), keepsPadPositions);
  }

  if (statSync(path).isDirectory()) return importDirectory(path, basename(path));
  const file = { name: basename(path), path };
  const name = getBaseName(file.name);
  const kind = await detectFileKind(library.fileSystem, file);
  if (kind === 'backup') return restoreProjectBackup(library, file);
  if (kind === 'zip') return withExtractedArchive(library, file, {}, (directory) => importDirectory(directory, name));
  if (kind === 'midi') {
    const { song, report } = await importMidiAsSong(library, file, flags.includes(MELODY_FLAG));
    return { song, missingSampleNames: [], ...report };
  }
  const optionalFiles = kind === 'program' ? await listSiblingFiles(library, path) : [];
  return importSource(library, { name, files: [file], optionalFiles }, keepsPadPositions);
}

async function importSlices(library: Library, path: string, sliceCount: number): Promise<ImportResult> {
  if (statSync(path).isDirectory())
    throw new UserError('usage', `${SLICES_OPTION}<count> needs one audio file, but ${path} is a directory.`);
  return {
    song: await importAsSlicedSong(library, { name: basename(path), path }, sliceCount),
    missingSampleNames: [],
  };
}

export const importCommand: Command = {
  parameters: ['<inputPath>', '<outputDirectory>', `[${FLAGS.join(' | ')} | ${SLICES_OPTION}<count>]`],
  getOutputDirectory: ([, outputDirectory]) => outputDirectory,
  async runCommand(library, stagingDirectory, [inputPath, , ...options]) {
    const slicesOption = options.find((option) => option.startsWith(SLICES_OPTION));
    const unknownOption = options.find((option) => !FLAGS.includes(option) && option !== slicesOption);
    if (unknownOption !== undefined)
      throw new UserError(
        'usage',
        `Unknown option ${unknownOption}; expected ${FLAGS.join(', ')} or ${SLICES_OPTION}<count>.`,
      );
    const path = resolve(inputPath);
    if (!existsSync(path)) throw new UserError('missing-input', `${path} does not exist.`);
    const { song, ...report } = slicesOption
      ? await importSlices(library, path, Number(slicesOption.slice(SLICES_OPTION.length)))
      : await importPath(library, path, options);
    await writeUnpackedArchive(library, song, stagingDirectory);
    await library.fileSystem.writeText(`${stagingDirectory}/report.json`, JSON.stringify(report, null, 2));
  },
};
