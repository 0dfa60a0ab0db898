import { createUuid } from '@/src/utils/uuid';

import { createKit, getSampleIds, type Kit } from './kit';
import { CONTROL_RANGES, delaySchema, reverbSchema } from './mixer';
import type { NoteEvent, Project, Track } from './project';
import { getSampleSeconds, type SampleMap } from './sample';

/** A project with everything that it owns. Immutable: edits return a new song that shares unchanged parts. */
export interface Song {
  project: Project;
  /** The project's own copies; `project.kitId` and every `track.kitId` refer to one of them. */
  kits: readonly Kit[];
  /** Ordered by `number`. */
  tracks: readonly Track[];
  /** Each list is ordered by `tick`. */
  notesByTrackId: Readonly<Record<string, readonly NoteEvent[] | undefined>>;
}

const NO_NOTES: readonly NoteEvent[] = [];

export function createTrack(project: Project, number: number, name = `Track ${number}`): Track {
  return {
    id: createUuid(),
    projectId: project.id,
    number,
    name,
    kitId: project.kitId,
    muted: false,
    solo: false,
    volume: 1,
    pan: 0,
    filter: 0,
    reverbSend: 0,
    delaySend: 0,
    automation: {},
  };
}

export function createSong(name: string, kit: Kit = createKit('Project kit')): Song {
  const timestamp = new Date().toISOString();
  const project: Project = {
    id: createUuid(),
    name,
    bpm: 120,
    timeSignature: { num: 4, den: 4 },
    swing: 50,
    quantize: '1/16',
    swingGrid: '1/16',
    lengthBars: 4,
    sections: [],
    reverb: reverbSchema.parse({}),
    delay: delaySchema.parse({}),
    kitId: kit.id,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
  return { project, kits: [kit], tracks: [createTrack(project, 1)], notesByTrackId: {} };
}

/** Copies `song` as a new project. Kit, track and note ids are scoped to their project, so they are kept. */
export function copySong(song: Song, name: string): Song {
  const timestamp = new Date().toISOString();
  const project = { ...song.project, id: createUuid(), name, createdAt: timestamp, updatedAt: timestamp };
  return { ...song, project, tracks: song.tracks.map((track) => ({ ...track, projectId: project.id })) };
}

export function getKit(song: Pick<Song, 'kits'>, kitId: string): Kit {
  const kit = song.kits.find((candidate) => candidate.id === kitId);
  if (!kit) throw new Error(`kitId ${kitId} is not in song.kits`);
  return kit;
}

export function getTrack(song: Song, trackId: string): Track {
  const track = song.tracks.find((candidate) => candidate.id === trackId);
  if (!track) throw new Error(`trackId ${trackId} is not in song.tracks`);
  return track;
}

export function getTrackNotes(song: Song, trackId: string): readonly NoteEvent[] {
  return song.notesByTrackId[trackId] ?? NO_NOTES;
}

export function getSoloedTracks(tracks: readonly Track[]): Track[] {
  return tracks.filter((track) => track.solo && !track.muted);
}

/** A track is audible if it is not muted and, when any unmuted track is soloed, it is soloed. */
export function getAudibleTracks(tracks: readonly Track[]): Track[] {
  const soloedTracks = getSoloedTracks(tracks);
  return soloedTracks.length > 0 ? soloedTracks : tracks.filter((track) => !track.muted);
}

/** Tests whether two track lists differ in nothing but continuous controls and lanes, which only the mixer applies. */
export function areTracksEqualExceptMix(first: readonly Track[], second: readonly Track[]): boolean {
  const isMixField = (field: string) => field === 'automation' || field in CONTROL_RANGES;
  const areEqual = (track: Track, other: Track) =>
    track === other ||
    (Object.keys(track) as (keyof Track)[]).every((field) => isMixField(field) || track[field] === other[field]);
  return first.length === second.length && first.every((track, index) => areEqual(track, second[index]));
}

export function hasValidKitReferences({ project, kits, tracks }: Omit<Song, 'notesByTrackId'>): boolean {
  return [project, ...tracks].every(({ kitId }) => kits.some((kit) => kit.id === kitId));
}

/** Returns 44100 or 48000, whichever covers more of the duration of the samples in `kits`. */
export function getProjectSampleRate(kits: readonly Kit[], samples: SampleMap): 44100 | 48000 {
  let differenceSeconds = 0;
  for (const sampleId of getSampleIds(kits)) {
    const sample = samples.get(sampleId);
    if (sample?.sampleRate === 48000) differenceSeconds += getSampleSeconds(sample);
    if (sample?.sampleRate === 44100) differenceSeconds -= getSampleSeconds(sample);
  }
  return differenceSeconds > 0 ? 48000 : 44100;
}
