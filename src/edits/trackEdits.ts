import type { Kit } from '@/src/model/kit';
import { MAX_TRACK_COUNT } from '@/src/model/limits';
import { createName, createUniqueName } from '@/src/model/names';
import { getFirstSample, getPadLabel, getPadName, type Pad } from '@/src/model/pad';
import type { NoteEvent, Track } from '@/src/model/project';
import type { SampleMap } from '@/src/model/sample';
import { getKit, getTrack, getTrackNotes, type Song } from '@/src/model/song';
import { UserError } from '@/src/utils/errors';
import { formatCount } from '@/src/utils/text';
import { createUuid } from '@/src/utils/uuid';

import { copyNote } from './notes';
import { hasDefaultName, listTrackNames, setTracks, updateTrack } from './songEdits';

/** Inserts one copy of `source` per entry of `parts` after it, each with that entry's notes and its name made unique. */
function insertTrackCopies(song: Song, source: Track, parts: { name: string; notes: readonly NoteEvent[] }[]): Song {
  const notesByTrackId = { ...song.notesByTrackId };
  const names = listTrackNames(song);
  const copies = parts.map(({ name: baseName, notes }) => {
    const id = createUuid();
    const name = createUniqueName(baseName, names);
    names.push(name);
    notesByTrackId[id] = notes.map((note) => copyNote(note, id, 0));
    return { ...source, id, name };
  });
  return setTracks(
    { ...song, notesByTrackId },
    song.tracks.flatMap((track) => (track === source ? [track, ...copies] : track)),
  );
}

function removeUnusedKits(song: Song): Song {
  const kits = song.kits.filter((kit) => [song.project, ...song.tracks].some(({ kitId }) => kitId === kit.id));
  return kits.length === song.kits.length ? song : { ...song, kits };
}

export function duplicateTrack(song: Song, trackId: string): Song {
  const source = getTrack(song, trackId);
  const name = createName(source.name, ' copy');
  return insertTrackCopies(song, source, [{ name, notes: getTrackNotes(song, trackId) }]);
}

export function renameTrack(song: Song, trackId: string, name: string): Song {
  if (name === getTrack(song, trackId).name) return song;
  const otherNames = song.tracks.filter(({ id }) => id !== trackId).map((track) => track.name);
  return updateTrack(song, trackId, { name: createUniqueName(name, otherNames) });
}

/** Moves a track so that it gets `number`. */
export function moveTrack(song: Song, trackId: string, number: number): Song {
  const tracks = song.tracks.filter((track) => track.id !== trackId);
  tracks.splice(number - 1, 0, getTrack(song, trackId));
  return setTracks(song, tracks);
}

export function deleteTrack(song: Song, trackId: string): Song {
  const tracks = song.tracks.filter((track) => track.id !== trackId);
  if (tracks.length === 0) throw new UserError('last-track', 'A project needs at least one track.');
  const notesByTrackId = { ...song.notesByTrackId };
  delete notesByTrackId[trackId];
  return removeUnusedKits(setTracks({ ...song, notesByTrackId }, tracks));
}

/** Makes a track play the song's kit `kitId`, and drops a kit that nothing refers to any more. */
export function setTrackKit(song: Song, trackId: string, kitId: string): Song {
  return removeUnusedKits(updateTrack(song, trackId, { kitId }));
}

/** Copies the settings of `libraryKit` into the song and makes a track play the copy. */
export function copyKitToTrack(song: Song, trackId: string, libraryKit: Kit): Song {
  const name = createUniqueName(
    libraryKit.name,
    song.kits.map((kit) => kit.name),
  );
  const copy = { ...libraryKit, id: createUuid(), name };
  return setTrackKit({ ...song, kits: [...song.kits, copy] }, trackId, copy.id);
}

/** Returns the name of a pad's sound, or for an empty pad its label. */
function getPadTitle(pad: Pad, samples: SampleMap): string {
  return pad.layers.length > 0 ? getPadName(pad, samples) : getPadLabel(pad.index);
}

/** Gives each track with a default name, and with no note in `previousSong`, the name of the first sound that it plays. */
export function nameTracksBySound(previousSong: Song, song: Song, samples: SampleMap): Song {
  return song.tracks.reduce((namedSong, track) => {
    if (getTrackNotes(previousSong, track.id).length > 0 || !hasDefaultName(track)) return namedSong;
    const { pads } = getKit(song, track.kitId);
    const note = getTrackNotes(song, track.id).find(({ padIndex }) => getFirstSample(pads[padIndex], samples));
    if (!note) return namedSong;
    const name = createUniqueName(getPadName(pads[note.padIndex], samples), listTrackNames(namedSong));
    return updateTrack(namedSong, track.id, { name });
  }, song);
}

/** Adds one track per pad that a track uses and mutes that track. The new tracks inherit its kit, mix and solo. */
export function explodeTrack(song: Song, trackId: string, samples: SampleMap): Song {
  const source = getTrack(song, trackId);
  if (source.muted) throw new UserError('muted-track', `${source.name} is muted. Unmute it to explode it.`);
  const allParts = getKit(song, source.kitId).pads.map((pad) => ({
    name: getPadTitle(pad, samples),
    notes: [] as NoteEvent[],
  }));
  for (const note of getTrackNotes(song, trackId)) allParts[note.padIndex].notes.push(note);
  const parts = allParts.filter(({ notes }) => notes.length > 0);
  const freeTrackCount = MAX_TRACK_COUNT - song.tracks.length;
  if (parts.length === 0) throw new UserError('empty-track', 'This track has no notes to split.');
  if (parts.length > freeTrackCount) {
    throw new UserError(
      'track-limit',
      `This track uses ${formatCount(parts.length, 'pad')}, but ${freeTrackCount > 0 ? 'only ' : ''}${formatCount(freeTrackCount, 'pad fits', 'pads fit')}: a project holds up to ${MAX_TRACK_COUNT} tracks.`,
    );
  }
  return updateTrack(insertTrackCopies(song, source, parts), trackId, { muted: true, solo: false });
}
