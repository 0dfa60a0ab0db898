import { createMemorySource } from '@/src/dsp/pcm';
import { createNote } from '@/src/edits/notes';
import { createKit } from '@/src/model/kit';
import { createEmptyPad, createSampleLayer } from '@/src/model/pad';
import { createSong, createTrack } from '@/src/model/song';

/** `audio` is one Float32Array for mono or an array of two for stereo. */
export function addTestSample(library, audio, sampleRate = 48000, name = 'Sound') {
  return library.samples.createSample(
    { name, source: 'imported' },
    createMemorySource(Array.isArray(audio) ? audio : [audio], sampleRate),
  );
}

/**
 * Builds a song without audio. Each track has Track fields and `notes`; a note is a tick or NoteEvent fields, and by
 * default plays the pad whose index is the track's, at velocity 127 for 240 ticks.
 */
export function createTestSong({ project = {}, pads = [], tracks = [{}] } = {}) {
  const song = createSong('Test', createKit('Kit', 'user', pads));
  Object.assign(song.project, project);
  song.tracks = tracks.map(({ notes = [], padIndex, ...fields }, index) => {
    const track = { ...createTrack(song.project, index + 1), ...fields };
    const defaults = { trackId: track.id, padIndex: padIndex ?? index, velocity: 127, durationTicks: 240 };
    song.notesByTrackId[track.id] = notes
      .map((note) => createNote({ ...defaults, ...(typeof note === 'number' ? { tick: note } : note) }))
      .sort((first, second) => first.tick - second.tick);
    return track;
  });
  return song;
}

/** As `createTestSong`, but each pad has Pad fields and either `audio` or `layers` with `audio`, stored in `library`. */
export async function buildSong(library, { sampleRate = 48000, pads, ...description }) {
  const builtPads = [];
  for (const [index, { audio, layers = [{ audio }], filter, lfo, ...fields }] of pads.entries()) {
    const pad = createEmptyPad(index);
    for (const { audio: layerAudio, sampleRate: layerRate = sampleRate, ...layerFields } of layers) {
      const sample = await addTestSample(library, layerAudio, layerRate, `Sound ${index + 1}`);
      pad.loopEnd ||= sample.frames;
      pad.layers.push({ ...createSampleLayer(sample.id), ...layerFields });
    }
    builtPads.push({ ...pad, ...fields, filter: { ...pad.filter, ...filter }, lfo: { ...pad.lfo, ...lfo } });
  }
  return createTestSong({ ...description, pads: builtPads });
}
