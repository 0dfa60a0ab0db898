import * as z from 'zod';

import { getSampleIds, kitSchema } from '@/src/model/kit';
import { PROJECT_MIGRATIONS } from '@/src/model/migrations';
import { projectSchema, trackSchema, type NoteEvent } from '@/src/model/project';
import { getTrackNotes, hasValidKitReferences, type Song } from '@/src/model/song';
import { parseDocument } from '@/src/model/versionedFormat';
import type { FileSystem } from '@/src/platform/fileSystem';
import { createPatternOverview, findDensestRange, patternOverviewSchema } from '@/src/sequencing/patternOverview';
import { reportUnexpectedError, UserError } from '@/src/utils/errors';
import { createSerialQueue } from '@/src/utils/tasks';

import { openCollection, type Collection } from './collection';
import { createUnavailableError, readAllRevisions, readLatestManifest } from './manifests';
import { deleteUnreferencedPages, readNotePages, writeNotePages, type NotePage } from './notePages';
import { getNotesDirectory, getProjectDirectory, PROJECTS_DIRECTORY } from './paths';

/** The part of a manifest that the Projects list and the sample usage check read. */
const summarySchema = z.object({
  project: projectSchema,
  overview: patternOverviewSchema,
  sampleIds: z.array(z.string()),
});

const pageListSchema = z.object({ notePageIds: z.array(z.guid()) });

const manifestSchema = summarySchema
  .extend({ kits: z.array(kitSchema), tracks: z.array(trackSchema).min(1), ...pageListSchema.shape })
  .refine(hasValidKitReferences, 'kitId must refer to an entry of kits');

const PROJECT_FORMAT = { migrations: PROJECT_MIGRATIONS, schema: manifestSchema };

export type ProjectSummary = z.infer<typeof summarySchema>;

export interface ProjectRepository extends Pick<Collection<ProjectSummary>, 'getState' | 'subscribe' | 'loadAll'> {
  loadSong(projectId: string): Promise<Song>;
  saveSong(song: Song): Promise<void>;
  deleteProject(projectId: string): Promise<void>;
}

function createCorruptProjectError(cause: unknown): UserError {
  return new UserError(
    'corrupt-project',
    'This project’s file is damaged, so it can’t be opened. Nothing has been changed.',
    { cause },
  );
}

export async function openProjectRepository(fileSystem: FileSystem): Promise<ProjectRepository> {
  const summaries = await openCollection(fileSystem, PROJECTS_DIRECTORY, PROJECT_FORMAT, summarySchema);
  const enqueueOperation = createSerialQueue();
  /** The stored pages of the project that was loaded or saved last. */
  let pageCache: { projectId: string; pages: NotePage[] } | null = null;

  async function loadSong(projectId: string): Promise<Song> {
    await summaries.loadItems([projectId]);
    const { items, readFailures } = summaries.getState();
    if (!items.has(projectId) && !readFailures.has(projectId)) {
      throw new UserError('missing-project', 'This project is no longer on this device.');
    }
    const result = await readLatestManifest(fileSystem, getProjectDirectory(projectId), async (json) => {
      const manifest = parseDocument(PROJECT_FORMAT, json);
      return {
        ...manifest,
        pages: await readNotePages(fileSystem, getNotesDirectory(projectId), manifest.notePageIds),
      };
    });
    if (result.status === 'newer') throw result.cause;
    if (result.status === 'unavailable') throw createUnavailableError('This project', result.cause);
    if (result.status !== 'valid') throw createCorruptProjectError(result);
    const { project, kits, tracks, pages } = result.manifest;
    pageCache = { projectId, pages };
    const notesByTrackId: Record<string, NoteEvent[]> = {};
    for (const { notes } of pages) (notesByTrackId[notes[0].trackId] ??= []).push(...notes);
    return { project, kits, tracks, notesByTrackId };
  }

  async function saveSong(song: Song): Promise<void> {
    const { project, kits, tracks } = song;
    const notesDirectory = getNotesDirectory(project.id);
    const noteLists = tracks.map((track) => getTrackNotes(song, track.id));
    const pages = await writeNotePages(
      fileSystem,
      notesDirectory,
      noteLists,
      pageCache?.projectId === project.id ? pageCache.pages : [],
    );
    await summaries.saveItem(project.id, {
      project,
      kits: [...kits],
      tracks: [...tracks],
      notePageIds: pages.map((page) => page.id),
      overview: createPatternOverview(song, findDensestRange(song)),
      sampleIds: getSampleIds(kits),
    });
    pageCache = { projectId: project.id, pages };
  }

  /** Deletes the pages of deleted revisions and of failed saves. While any revision is unreadable, it deletes none. */
  async function deleteUnusedPages(projectId: string): Promise<void> {
    const revisions = await readAllRevisions(fileSystem, getProjectDirectory(projectId), {
      ...PROJECT_FORMAT,
      schema: pageListSchema,
    });
    const pageIds = revisions.flatMap((revision) => revision.notePageIds);
    await deleteUnreferencedPages(fileSystem, getNotesDirectory(projectId), pageIds);
  }

  return {
    getState: summaries.getState,
    subscribe: summaries.subscribe,
    loadAll: summaries.loadAll,
    loadSong: (projectId) => enqueueOperation(() => loadSong(projectId)),
    saveSong: (song) =>
      enqueueOperation(() =>
        saveSong(song).finally(() => deleteUnusedPages(song.project.id).catch(reportUnexpectedError)),
      ),
    deleteProject: (projectId) =>
      enqueueOperation(() => {
        pageCache = null;
        return summaries.deleteItem(projectId);
      }),
  };
}
