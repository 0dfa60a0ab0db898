import type { Kit } from '@/src/model/kit';
import { MAX_TRACK_COUNT } from '@/src/model/limits';
import { createUniqueName } from '@/src/model/names';
import { padSchema, type Pad } from '@/src/model/pad';
import { projectSchema, trackSchema, type Project, type Track } from '@/src/model/project';
import { createTrack, getKit, type Song } from '@/src/model/song';
import { parseOrThrow } from '@/src/model/validation';
import { UserError } from '@/src/utils/errors';

export function updateProject(song: Song, changes: Partial<Project>): Song {
  const project = { ...song.project, ...changes };
  parseOrThrow(projectSchema, project, 'invalid-project', '');
  return { ...song, project };
}

/** The lanes are neither validated nor copied, so that they stay shared with earlier undo steps. */
export function updateTrack(song: Song, trackId: string, changes: Partial<Omit<Track, 'automation'>>): Song {
  const tracks = song.tracks.map((track) => {
    if (track.id !== trackId) return track;
    const { automation, ...fields } = { ...track, ...changes };
    return { ...parseOrThrow(trackSchema, fields, 'invalid-track', ''), automation };
  });
  return { ...song, tracks };
}

/** Replaces the track list and numbers the tracks in its order. */
export function setTracks(song: Song, tracks: readonly Track[]): Song {
  if (tracks.length > MAX_TRACK_COUNT) {
    throw new UserError('track-limit', `A project holds up to ${MAX_TRACK_COUNT} tracks. Delete one to add another.`);
  }
  return {
    ...song,
    tracks: tracks.map((track, index) => (track.number === index + 1 ? track : { ...track, number: index + 1 })),
  };
}

export function listTrackNames(song: Song): string[] {
  return song.tracks.map(({ name }) => name);
}

export function hasDefaultName({ name }: Track): boolean {
  return /^Track \d+$/.test(name);
}

/** Appends an empty track that plays the project's kit. Its name is made unique. */
export function addTrack(song: Song, name?: string): Song {
  const names = listTrackNames(song);
  let nameNumber = names.length + 1;
  while (names.includes(`Track ${nameNumber}`)) nameNumber++;
  const uniqueName = createUniqueName(name ?? `Track ${nameNumber}`, names);
  return setTracks(song, [...song.tracks, createTrack(song.project, names.length + 1, uniqueName)]);
}

export function clearSolo(song: Song): Song {
  return { ...song, tracks: song.tracks.map((track) => (track.solo ? { ...track, solo: false } : track)) };
}

/** Gives the song's kit `kitId` the name, source and pads of `kit`. The audio is shared, not copied. */
export function replaceKit(song: Song, kitId: string, kit: Kit): Song {
  return { ...song, kits: song.kits.map((candidate) => (candidate.id === kitId ? { ...kit, id: kitId } : candidate)) };
}

/** Puts each of `pads` at its own index. Throws a `UserError` for an invalid pad, such as a loop under 16 frames. */
export function setPads(song: Song, kitId: string, pads: readonly Pad[]): Song {
  const kit = getKit(song, kitId);
  const allPads = [...kit.pads];
  for (const pad of pads) {
    parseOrThrow(padSchema, pad, 'invalid-pad', '');
    allPads[pad.index] = pad;
  }
  return replaceKit(song, kitId, { ...kit, pads: allPads });
}
