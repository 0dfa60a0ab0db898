import * as z from 'zod';

import { decodeLatin1 } from '@/src/formats/bytes';
import { ARCHIVE_FORMAT, type ArchiveManifest } from '@/src/model/archive';
import { noteEventSchema } from '@/src/model/project';
import { createValidationError } from '@/src/model/validation';
import { getCurrentVersion, parseDocument, type JsonObject } from '@/src/model/versionedFormat';
import type { FileSystem } from '@/src/platform/fileSystem';
import { UserError } from '@/src/utils/errors';
import { withResource, yieldIfDue } from '@/src/utils/tasks';
import { formatByteCount } from '@/src/utils/text';

import { getFileByteCount } from './files';
import { readJsonFile } from './readJsonFile';

/* The manifest is one JSON document. Its notes are encoded and validated in batches, so that no step blocks the UI. */

export const ARCHIVE_MANIFEST_NAME = 'manifest.json';
const CORRUPT_MESSAGE = 'This project backup is damaged.';
/** About one million notes. */
const MAX_MANIFEST_BYTES = 200e6;
const NOTES_PER_BATCH = 200;
const NOTE_LIST_KEY = '"noteEvents"';
const SEARCH_CHUNK_BYTES = 2 ** 16;
const JSON_FAILURE = {
  code: 'corrupt-archive',
  message: `${CORRUPT_MESSAGE} Its ${ARCHIVE_MANIFEST_NAME} can’t be read.`,
};
const noteBatchSchema = z.object({ noteEvents: z.array(noteEventSchema) });

/** Migrates the manifest, or a part of it that has its `schemaVersion`, and validates the result with `schema`. */
function parseManifestPart<Output>(schema: z.ZodType<Output>, json: unknown): Output {
  try {
    return parseDocument({ ...ARCHIVE_FORMAT, schema }, json);
  } catch (error) {
    throw error instanceof z.ZodError ? createValidationError(error, 'corrupt-archive', CORRUPT_MESSAGE) : error;
  }
}

/** Returns null if `directory` has no manifest. */
async function findManifestPath(fileSystem: FileSystem, directory: string): Promise<string | null> {
  const path = `${directory}/${ARCHIVE_MANIFEST_NAME}`;
  if (!(await fileSystem.hasFile(path))) return null;
  if ((await getFileByteCount(fileSystem, path)) > MAX_MANIFEST_BYTES)
    throw new UserError(
      'archive-too-large',
      `Chopwax can’t open a ${ARCHIVE_MANIFEST_NAME} of more than ${formatByteCount(MAX_MANIFEST_BYTES)}.`,
    );
  return path;
}

/** Distinguishes a project's manifest, even a damaged one, from a file of the same name in a sample pack. */
export async function hasArchiveManifest(fileSystem: FileSystem, directory: string): Promise<boolean> {
  const path = await findManifestPath(fileSystem, directory);
  if (path === null) return false;
  return withResource(fileSystem.openReader(path), async (reader) => {
    for (let offset = 0; offset < reader.byteCount; offset += SEARCH_CHUNK_BYTES) {
      const bytes = await reader.readBytes(offset, SEARCH_CHUNK_BYTES + NOTE_LIST_KEY.length);
      if (decodeLatin1(bytes, 0, bytes.length).includes(NOTE_LIST_KEY)) return true;
      await yieldIfDue();
    }
    return false;
  });
}

export async function readArchiveManifest(
  fileSystem: FileSystem,
  directory: string,
  signal?: AbortSignal,
): Promise<ArchiveManifest> {
  const path = await findManifestPath(fileSystem, directory);
  if (path === null)
    throw new UserError('corrupt-archive', `This isn’t a Chopwax project: it has no ${ARCHIVE_MANIFEST_NAME}.`);
  const json: JsonObject = Object(await readJsonFile(fileSystem, path, JSON_FAILURE, signal));
  const unvalidatedNotes: unknown[] = Array.isArray(json.noteEvents) ? json.noteEvents.splice(0) : [];
  await yieldIfDue(signal);
  const manifest = parseManifestPart(ARCHIVE_FORMAT.schema, json);
  const trackIds = new Set(manifest.tracks.map((track) => track.id));
  for (let index = 0; index < unvalidatedNotes.length; index += NOTES_PER_BATCH) {
    await yieldIfDue(signal);
    const { noteEvents } = parseManifestPart(noteBatchSchema, {
      schemaVersion: json.schemaVersion,
      noteEvents: unvalidatedNotes.slice(index, index + NOTES_PER_BATCH),
    });
    if (!noteEvents.every((note) => trackIds.has(note.trackId)))
      throw new UserError('corrupt-archive', `${CORRUPT_MESSAGE} noteEvents: trackId must refer to an entry of tracks`);
    manifest.noteEvents.push(...noteEvents);
  }
  return manifest;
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
