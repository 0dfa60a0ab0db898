import { isSystemFile, type FileKind } from '@/src/formats/fileKind';
import { createProgramPads, createSoundPads, type ImportedSound } from '@/src/formats/program/createPads';
import { createSampleFileFinder } from '@/src/formats/program/findSampleFile';
import { DEFAULT_SOUND_SETTINGS, openSnd } from '@/src/formats/program/openSnd';
import type { Program } from '@/src/formats/program/program';
import { readProgram } from '@/src/formats/program/readProgram';
import { createKit, type Kit } from '@/src/model/kit';
import { importReportSchema, type ImportReport } from '@/src/model/kitReport';
import { PAD_COUNT } from '@/src/model/limits';
import { createName } from '@/src/model/names';
import type { PickedFile } from '@/src/platform/fileExchange';
import type { FileReader } from '@/src/platform/fileSystem';
import type { Library } from '@/src/storage/library';
import { UserError } from '@/src/utils/errors';
import { getBaseName, sortByPath } from '@/src/utils/fileNames';
import { createSubtask, withResource, yieldIfDue, type TaskOptions } from '@/src/utils/tasks';
import { foldCase } from '@/src/utils/text';

import { importAudioFile } from '../samples/importAudio';
import { detectFileKind, type ImportSource } from './importSources';

export interface KitImportOptions extends TaskOptions {
  /** Places a program's pads as on the hardware instead of by note. */
  keepsPadPositions?: boolean;
}

export interface ImportedKit {
  kit: Kit;
  report: ImportReport;
}

export interface SourceImport {
  kits: ImportedKit[];
  errors: UserError[];
}

const SKIP_REASONS: Partial<Record<FileKind, string>> = {
  'compressed-sound': 'isn’t a WAV or AIFF file and may be a demo. Import it on its own if you want it.',
  'foreign-instrument': 'is an unsupported instrument file, so its layers, key mapping and settings weren’t imported.',
  zip: 'is an archive inside the import. Import it on its own.',
  backup: 'is a project backup. Open it with “Restore backup” in the Projects list.',
};

export function createSkipError(kind: FileKind, fileName: string): UserError {
  return new UserError(`skipped-${kind}`, `“${fileName}” ${SKIP_REASONS[kind]}`);
}

/** Prefers the name inside an MPC2000 file where the file name is only its shortened form. */
function getDisplayName(file: PickedFile, storedName = ''): string {
  const baseName = getBaseName(file.name);
  return foldCase(storedName).startsWith(foldCase(baseName)) ? storedName : baseName;
}

async function classifyFiles({ fileSystem }: Library, files: readonly PickedFile[], signal?: AbortSignal) {
  const classifiedFiles: (PickedFile & { kind: FileKind })[] = [];
  for (const file of sortByPath(files.filter(({ name }) => !isSystemFile(name)))) {
    await yieldIfDue(signal);
    classifiedFiles.push({ ...file, kind: await detectFileKind(fileSystem, file) });
  }
  return classifiedFiles;
}

async function importSound(
  library: Library,
  file: PickedFile,
  reader: FileReader,
  task: TaskOptions,
): Promise<ImportedSound> {
  const snd = await openSnd(reader, file.name);
  const fields = { name: getDisplayName(file, snd?.name), source: 'imported' } as const;
  return snd
    ? { sample: await library.samples.createSample(fields, snd.audio, task), settings: snd.settings }
    : { sample: await importAudioFile(library, file, task, fields), settings: DEFAULT_SOUND_SETTINGS };
}

function listSampleNames(program: Program): string[] {
  return [...new Set(program.pads.flatMap((pad) => pad.layers.map((layer) => layer.sampleName)))].sort();
}

/**
 * Stores the sounds of `source` as samples and returns its unstored kits: one per program, then one per 64 sounds that
 * no program uses. An unreadable file becomes an error and does not stop the rest.
 */
export async function readKits(
  library: Library,
  source: ImportSource,
  options: KitImportOptions,
): Promise<SourceImport> {
  const files = await classifyFiles(library, source.files, options.signal);
  // Lossy files are the content only where there is no other; a lone unknown file gets the audio importer's error.
  if (!files.some(({ kind }) => kind === 'sound' || kind === 'program')) {
    for (const file of files) {
      if (file.kind === 'compressed-sound' || (file.kind === 'other' && files.length === 1)) file.kind = 'sound';
    }
  }
  const errors = files.filter(({ kind }) => kind in SKIP_REASONS).map(({ kind, name }) => createSkipError(kind, name));

  async function readFiles<Result>(
    inputs: readonly PickedFile[],
    readFile: (file: PickedFile, reader: FileReader, index: number) => Promise<Result>,
  ) {
    const results = new Map<PickedFile, Result>();
    for (const [index, file] of inputs.entries()) {
      await yieldIfDue(options.signal);
      try {
        results.set(
          file,
          await withResource(library.fileSystem.openReader(file.path), (reader) => readFile(file, reader, index)),
        );
      } catch (error) {
        if (!(error instanceof UserError)) throw error;
        errors.push(error);
      }
    }
    return results;
  }

  const programs = await readFiles(
    files.filter(({ kind }) => kind === 'program'),
    (file, reader) => readProgram(reader, file.name),
  );
  const soundFiles = files.filter(({ kind }) => kind === 'sound');
  const optionalFiles = await classifyFiles(library, source.optionalFiles ?? [], options.signal);
  const findSampleFile = createSampleFileFinder(
    [...soundFiles, ...optionalFiles.filter(({ kind }) => kind === 'sound')],
    [...programs.values()].flatMap(listSampleNames),
  );
  const plans = [];
  for (const [file, program] of programs) {
    await yieldIfDue(options.signal);
    const references = listSampleNames(program).map((sampleName) => ({
      sampleName,
      match: findSampleFile(sampleName, file.name),
    }));
    plans.push({ file, program, references });
  }
  const referencedFiles = new Set(
    plans.flatMap(({ references }) => references.flatMap(({ match }) => match?.file ?? [])),
  );
  const requiredFiles = [...new Set([...referencedFiles, ...soundFiles])];
  const sounds = await readFiles(requiredFiles, (file, reader, index) =>
    importSound(library, file, reader, createSubtask(options, index, requiredFiles.length)),
  );

  const kits: ImportedKit[] = [];
  for (const { file, program, references } of plans) {
    await yieldIfDue(options.signal);
    const report = importReportSchema.parse({ sourceName: file.name, formatName: program.formatName });
    const soundsByName = new Map<string, ImportedSound>();
    for (const { sampleName, match } of references) {
      const sound = match && sounds.get(match.file);
      if (sound) soundsByName.set(sampleName, sound);
      else report.missingSampleNames.push(sampleName);
      if (sound && match.isSubstitute) report.substitutedSamples.push({ sampleName, fileName: match.file.name });
    }
    const { pads, ...padReport } = createProgramPads(program, soundsByName, options.keepsPadPositions ?? false);
    kits.push({
      kit: createKit(createName(getDisplayName(file, program.name)), 'legacy', pads),
      report: { ...report, ...padReport },
    });
  }

  const otherSounds = soundFiles.flatMap((file) => (referencedFiles.has(file) ? [] : (sounds.get(file) ?? [])));
  for (let index = 0; index * PAD_COUNT < otherSounds.length; index++) {
    await yieldIfDue(options.signal);
    const { pads, ...padReport } = createSoundPads(otherSounds.slice(index * PAD_COUNT, (index + 1) * PAD_COUNT));
    const suffix = (programs.size > 0 ? ' extras' : '') + (otherSounds.length > PAD_COUNT ? ` ${index + 1}` : '');
    const report = importReportSchema.parse({ sourceName: source.name, formatName: 'Sample pack', ...padReport });
    kits.push({ kit: createKit(createName(source.name, suffix), 'imported', pads), report });
  }
  return { kits, errors };
}
