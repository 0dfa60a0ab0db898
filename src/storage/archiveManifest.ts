import { z } from 'zod';

import { ARCHIVE_FORMAT, type ArchiveManifest } from '@/src/model/archive';
import { noteEventSchema, type NoteEvent } from '@/src/model/project';
import { createValidationError, parseExternalJson } from '@/src/model/validation';
import { getCurrentVersion, parseDocument, type JsonObject } from '@/src/model/versionedFormat';
import type { FileSystem } from '@/src/platform/fileSystem';
import { UserError } from '@/src/utils/errors';
import { withResource, yieldIfDue } from '@/src/utils/tasks';
import { formatByteCount } from '@/src/utils/text';

/* The manifest is one JSON document. Its notes are encoded and parsed in batches, so that no step blocks the UI. */

export const ARCHIVE_MANIFEST_NAME = 'manifest.json';
const CORRUPT_MESSAGE = 'This project backup is damaged.';
/** About one million notes. */
const MAX_MANIFEST_BYTES = 200e6;
const NOTES_PER_BATCH = 200;
const NOTE_LIST_START = /"noteEvents"\s*:\s*\[/;
const noteBatchSchema = z.object({ noteEvents: z.array(noteEventSchema) });

const parseJson = (text: string) =>
  parseExternalJson(text, 'corrupt-archive', `${CORRUPT_MESSAGE} Its ${ARCHIVE_MANIFEST_NAME} can’t be read.`);

/** Migrates the manifest, or a part of it that has its `schemaVersion`, and validates the result with `schema`. */
function parseManifestPart<Output>(schema: z.ZodType<Output>, json: unknown): Output {
  try {
    return parseDocument({ ...ARCHIVE_FORMAT, schema }, json);
  } catch (error) {
    throw error instanceof z.ZodError ? createValidationError(error, 'corrupt-archive', CORRUPT_MESSAGE) : error;
  }
}

/** Returns null if `directory` has no manifest. */
async function readManifestText(fileSystem: FileSystem, directory: string): Promise<string | null> {
  const path = `${directory}/${ARCHIVE_MANIFEST_NAME}`;
  if (!(await fileSystem.hasFile(path))) return null;
  if ((await withResource(fileSystem.openReader(path), async (reader) => reader.byteCount)) > MAX_MANIFEST_BYTES)
    throw new UserError(
      'archive-too-large',
      `Chopwax can’t open a ${ARCHIVE_MANIFEST_NAME} of more than ${formatByteCount(MAX_MANIFEST_BYTES)}.`,
    );
  return fileSystem.readText(path);
}

/** Distinguishes a project's manifest from a file of the same name in a sample pack. */
export async function hasArchiveManifest(fileSystem: FileSystem, directory: string): Promise<boolean> {
  return NOTE_LIST_START.test((await readManifestText(fileSystem, directory)) ?? '');
}

export async function readArchiveManifest(
  fileSystem: FileSystem,
  directory: string,
  signal?: AbortSignal,
): Promise<ArchiveManifest> {
  const text = await readManifestText(fileSystem, directory);
  if (text === null)
    throw new UserError('corrupt-archive', `This isn’t a Chopwax project: it has no ${ARCHIVE_MANIFEST_NAME}.`);
  const listStart = NOTE_LIST_START.exec(text);
  const listOffset = listStart ? listStart.index + listStart[0].length : text.length;
  // Matches flat objects that a comma follows. The last note is parsed with the rest of the document.
  const batchPattern = new RegExp(`(?:\\s*\\{[^{}]*\\}\\s*,){1,${NOTES_PER_BATCH}}`, 'y');
  const batchTexts: string[] = [];
  let offset = (batchPattern.lastIndex = listOffset);
  for (let match = batchPattern.exec(text); match; match = batchPattern.exec(text)) {
    batchTexts.push(`[${match[0].slice(0, -1)}]`);
    offset = batchPattern.lastIndex;
    await yieldIfDue(signal);
  }
  const json = parseJson(text.slice(0, listOffset) + text.slice(offset));
  const manifest = parseManifestPart(ARCHIVE_FORMAT.schema, json);
  const { schemaVersion } = json as JsonObject;
  const batches: NoteEvent[][] = [];
  for (const batchText of batchTexts) {
    batches.push(parseManifestPart(noteBatchSchema, { schemaVersion, noteEvents: parseJson(batchText) }).noteEvents);
    await yieldIfDue(signal);
  }

  const trackIds = new Set(manifest.tracks.map((track) => track.id));
  const noteEvents: NoteEvent[] = [];
  for (const batch of [...batches, manifest.noteEvents]) {
    await yieldIfDue(signal);
    if (!batch.every((note) => trackIds.has(note.trackId)))
      throw new UserError('corrupt-archive', `${CORRUPT_MESSAGE} noteEvents: trackId must refer to an entry of tracks`);
    noteEvents.push(...batch);
  }
  return { ...manifest, noteEvents };
}

export function writeArchiveManifest(
  fileSystem: FileSystem,
  directory: string,
  { noteEvents, ...entities }: ArchiveManifest,
  signal?: AbortSignal,
): Promise<void> {
  return withResource(fileSystem.openWriter(`${directory}/${ARCHIVE_MANIFEST_NAME}`), async (writer) => {
    let offset = 0;
    async function appendText(text: string): Promise<void> {
      const bytes = new TextEncoder().encode(text);
      await writer.writeBytes(bytes, offset);
      offset += bytes.length;
      await yieldIfDue(signal);
    }
    const header = { schemaVersion: getCurrentVersion(ARCHIVE_FORMAT), ...entities };
    await appendText(`${JSON.stringify(header).slice(0, -1)},"noteEvents":[`);
    for (let index = 0; index < noteEvents.length; index += NOTES_PER_BATCH)
      await appendText(
        (index > 0 ? ',' : '') + JSON.stringify(noteEvents.slice(index, index + NOTES_PER_BATCH)).slice(1, -1),
      );
    await appendText(']}');
  });
}
