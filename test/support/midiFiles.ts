import { writeMidi } from 'midi-file';

/** Returns the events of one note, which starts `deltaTime` after the previous event. */
export function createNoteEvents({ deltaTime = 0, noteNumber = 36, channel = 0, duration = 24 } = {}) {
  return [
    { type: 'noteOn', deltaTime, channel, noteNumber, velocity: 90 },
    { type: 'noteOff', deltaTime: duration, channel, noteNumber, velocity: 0 },
  ];
}

/** Encodes one list of events per track, as a type 1 file at 96 PPQ unless `header` differs. */
export function createMidiBytes(tracks, header = {}) {
  return Buffer.from(
    writeMidi({
      header: { format: 1, ticksPerBeat: 96, ...header },
      tracks: tracks.map((events) =>
        [...events.flat(), { type: 'endOfTrack' }].map((event) => ({ deltaTime: 0, ...event })),
      ),
    }),
  );
}

/** Track descriptions for `createTestSong`: 64 tracks with non-Latin names, each with notes on its own pad. */
export const NAMED_TRACKS = Array.from({ length: 64 }, (_, index) => ({
  name: `Трек 🥁 é ${64 - index}`,
  notes: [index, 4000 + index],
}));
