import { z } from 'zod';

import { isContainedPath } from '@/src/utils/fileNames';

import { kitSchema } from './kit';
import { MAX_TRACK_COUNT } from './limits';
import { noteEventSchema, projectSchema, trackSchema, type NoteEvent } from './project';
import { sampleSchema, type Sample } from './sample';
import { createTrack, getTrackNotes, hasValidKitReferences, type Song } from './song';

/** `manifest.json` of a `.chopwax` archive. */
export const archiveManifestSchema = z
  .object({
    schemaVersion: z.literal(1),
    project: projectSchema,
    kits: z.array(kitSchema).min(1),
    tracks: z.array(trackSchema).max(MAX_TRACK_COUNT),
    noteEvents: z.array(noteEventSchema),
    samples: z.array(
      sampleSchema.extend({ filePath: z.string().refine(isContainedPath, 'filePath must stay inside the archive') }),
    ),
  })
  .refine(hasValidKitReferences, 'kitId must refer to an entry of kits')
  .refine(({ tracks, noteEvents }) => {
    const trackIds = new Set(tracks.map((track) => track.id));
    return trackIds.size === tracks.length && noteEvents.every((note) => trackIds.has(note.trackId));
  }, 'trackId must refer to exactly one entry of tracks');

export type ArchiveManifest = z.infer<typeof archiveManifestSchema>;

export function convertManifestToSong({ project, kits, tracks, noteEvents }: ArchiveManifest): Song {
  const notesByTrackId: Record<string, NoteEvent[]> = {};
  for (const note of noteEvents) (notesByTrackId[note.trackId] ??= []).push(note);
  for (const notes of Object.values(notesByTrackId)) notes.sort((first, second) => first.tick - second.tick);
  const orderedTracks = [...tracks].sort((first, second) => first.number - second.number);
  return { project, kits, tracks: tracks.length > 0 ? orderedTracks : [createTrack(project, 1)], notesByTrackId };
}

export function convertSongToManifest(song: Song, samples: readonly Sample[]): ArchiveManifest {
  return {
    schemaVersion: 1,
    project: song.project,
    kits: [...song.kits],
    tracks: [...song.tracks],
    noteEvents: song.tracks.flatMap((track) => getTrackNotes(song, track.id)),
    samples: samples.map((sample) => ({ ...sample, filePath: `samples/${sample.id}.wav` })),
  };
}
