import * as z from 'zod';

import { NOTE_PAGE_MIGRATIONS } from '@/src/model/migrations';
import { noteEventSchema, type NoteEvent } from '@/src/model/project';
import { parseDocument, serializeDocument } from '@/src/model/versionedFormat';
import type { FileSystem } from '@/src/platform/fileSystem';
import { yieldIfDue } from '@/src/utils/tasks';
import { createUuid } from '@/src/utils/uuid';

import { readRevisionFile } from './manifests';

/* Notes are stored in immutable files of limited size, so that a save writes only what changed, in short tasks. */

const MAX_NOTES_PER_PAGE = 1000;
const PAGE_FORMAT = { migrations: NOTE_PAGE_MIGRATIONS, schema: z.object({ notes: z.array(noteEventSchema).min(1) }) };

export interface NotePage {
  id: string;
  notes: readonly NoteEvent[];
}

const getPageFileName = (pageId: string) => `${pageId}.json`;

export async function readNotePages(
  fileSystem: FileSystem,
  directory: string,
  pageIds: readonly string[],
): Promise<NotePage[]> {
  const pages: NotePage[] = [];
  for (const id of pageIds) {
    const json = await readRevisionFile(fileSystem, `${directory}/${getPageFileName(id)}`);
    // A version 1 page is a bare array.
    pages.push({ id, ...parseDocument(PAGE_FORMAT, Array.isArray(json) ? { schemaVersion: 1, notes: json } : json) });
    await yieldIfDue();
  }
  return pages;
}

/** Splits each of `noteLists` into pages and writes those that `storedPages` does not already hold. */
export async function writeNotePages(
  fileSystem: FileSystem,
  directory: string,
  noteLists: readonly (readonly NoteEvent[])[],
  storedPages: readonly NotePage[],
): Promise<NotePage[]> {
  const storedPagesByFirstNote = new Map(storedPages.map((page) => [page.notes[0], page]));
  const pages: NotePage[] = [];
  for (const noteList of noteLists) {
    for (let startIndex = 0; startIndex < noteList.length; startIndex += MAX_NOTES_PER_PAGE) {
      const notes = noteList.slice(startIndex, startIndex + MAX_NOTES_PER_PAGE);
      let page = storedPagesByFirstNote.get(notes[0]);
      if (page?.notes.length !== notes.length || page.notes.some((note, index) => note !== notes[index])) {
        page = { id: createUuid(), notes };
        await fileSystem.writeText(
          `${directory}/${getPageFileName(page.id)}`,
          serializeDocument(PAGE_FORMAT, { notes }),
        );
      }
      pages.push(page);
      await yieldIfDue();
    }
  }
  return pages;
}

export async function deleteUnreferencedPages(
  fileSystem: FileSystem,
  directory: string,
  referencedIds: readonly string[],
): Promise<void> {
  const referencedNames = new Set(referencedIds.map(getPageFileName));
  for (const { name } of await fileSystem.listDirectory(directory)) {
    if (!referencedNames.has(name)) await fileSystem.deletePath(`${directory}/${name}`);
  }
}
