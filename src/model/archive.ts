import * as z from 'zod';

import { isContainedPath } from '@/src/utils/fileNames';
import { yieldIfDue } from '@/src/utils/tasks';

import { kitSchema } from './kit';
import { MAX_TRACK_COUNT } from './limits';
import { ARCHIVE_MIGRATIONS } from './migrations';
import { noteEventSchema, projectSchema, trackSchema, type NoteEvent } from './project';
import { sampleSchema, type Sample } from './sample';
import { createTrack, getTrackNotes, hasValidKitReferences, type Song } from './song';

const NOTES_PER_YIELD = 2000;

/** `manifest.json` of a `.chopwax` archive. `readArchiveManifest` also checks the `trackId` of each note. */
const archiveManifestSchema = z
  .object({
    project: projectSchema,
    kits: z.array(kitSchema).min(1),
    tracks: z.array(trackSchema).max(MAX_TRACK_COUNT),
    noteEvents: z.array(noteEventSchema),
    samples: z.array(
      sampleSchema.extend({ filePath: z.string().refine(isContainedPath, 'filePath must stay inside the archive') }),
    ),
  })
  .refine(hasValidKitReferences, 'kitId must refer to an entry of kits')
  .refine(({ tracks }) => new Set(tracks.map((track) => track.id)).size === tracks.length, 'track ids must be unique');

export type ArchiveManifest = z.infer<typeof archiveManifestSchema>;

export const ARCHIVE_FORMAT = { migrations: ARCHIVE_MIGRATIONS, schema: archiveManifestSchema };

export async function convertManifestToSong({ project, kits, tracks, noteEvents }: ArchiveManifest): Promise<Song> {
  const notesByTrackId: Record<string, NoteEvent[]> = {};
  const unorderedLists = new Set<NoteEvent[]>();
  for (let startIndex = 0; startIndex < noteEvents.length; startIndex += NOTES_PER_YIELD) {
    for (const note of noteEvents.slice(startIndex, startIndex + NOTES_PER_YIELD)) {
      const notes = (notesByTrackId[note.trackId] ??= []);
      if (notes.length > 0 && notes[notes.length - 1].tick > note.tick) unorderedLists.add(notes);
      notes.push(note);
    }
    await yieldIfDue();
  }
  for (const notes of unorderedLists) {
    notes.sort((first, second) => first.tick - second.tick);
    await yieldIfDue();
  }
  const orderedTracks = [...tracks].sort((first, second) => first.number - second.number);
  return { project, kits, tracks: tracks.length > 0 ? orderedTracks : [createTrack(project, 1)], notesByTrackId };
}

export function convertSongToManifest(song: Song, samples: readonly Sample[]): ArchiveManifest {
  return {
    project: song.project,
    kits: [...song.kits],
    tracks: [...song.tracks],
    noteEvents: ([] as NoteEvent[]).concat(...song.tracks.map((track) => getTrackNotes(song, track.id))),
    samples: samples.map((sample) => ({ ...sample, filePath: `samples/${sample.id}.wav` })),
  };
}
