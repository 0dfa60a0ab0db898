import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';
import { parseMidi } from 'midi-file';

import { readMidi } from '@/src/formats/midi/readMidi';
import { writeMidi } from '@/src/formats/midi/writeMidi';
import { createSong, getTrackNotes } from '@/src/model/song';
import { getSongTicks } from '@/src/sequencing/ticks';
import { createMidiBytes, createNoteEvents, NAMED_TRACKS } from '@/test/support/midiFiles';
import { assertMutationsHandled } from '@/test/support/mutations';
import { assertValidSong, listTicks, songArbitrary } from '@/test/support/songArbitraries';
import { createTestSong } from '@/test/support/songs';

import { addMidiTracks } from './midiTracks';

const importBytes = async (bytes, song = createSong('New'), usesFileTiming = true) =>
  addMidiTracks(song, await readMidi(bytes), usesFileTiming);
const importTracks = (tracks, ...options) => importBytes(createMidiBytes(tracks), ...options);
const listNotes = (song, ...fields) =>
  song.tracks.map(({ id }) => getTrackNotes(song, id).map((note) => fields.map((field) => note[field])));

/** Returns the absolute ticks of the events of `type` in each exported track after the tempo track. */
async function exportEventTicks(description, type = 'noteOn') {
  const { header, tracks } = parseMidi(await writeMidi(createTestSong(description)));
  assert.deepEqual([header.format, header.ticksPerBeat], [1, 960]);
  return tracks.slice(1).map((events) => {
    let tick = 0;
    return events.map((event) => (tick += event.deltaTime)).filter((_, index) => events[index].type === type);
  });
}

test('swing 66 on 1/16 exports ticks 0, 317, 480 and 797, and leaves triplets straight', async () => {
  const tracks = [{ notes: [0, 240, 480, 720] }, { notes: [{ tick: 320, bypassSwing: true }] }];
  assert.deepEqual(await exportEventTicks({ project: { swing: 66 }, tracks }), [[0, 317, 480, 797], [320]]);
});

test('inaudible tracks are written empty, and notes past the end are left out', async () => {
  const tracks = [{ notes: [0, 15_360], solo: true }, { notes: [0] }, { notes: [0], solo: true, muted: true }];
  assert.deepEqual(await exportEventTicks({ tracks }), [[0], [], []]);
});

test('a note ends before the next one on its pad and at the end of the song', async () => {
  const notes = [
    { tick: 0, durationTicks: 2000 },
    { tick: 960, durationTicks: 0 },
    { tick: 15_000, durationTicks: 9000 },
  ];
  assert.deepEqual(await exportEventTicks({ tracks: [{ notes }] }, 'noteOff'), [[960, 961, 15_360]]);
});

test('64 named tracks survive export and import with their tempo and time signature', async () => {
  const project = { bpm: 93.7, timeSignature: { num: 7, den: 8 }, lengthBars: 2 };
  const original = createTestSong({ project, tracks: NAMED_TRACKS });
  const { song } = await importBytes(await writeMidi(original));
  const fields = ['tick', 'padIndex', 'velocity', 'durationTicks'];
  assert.deepEqual(
    song.tracks.map(({ name }) => name),
    NAMED_TRACKS.map(({ name }) => name),
  );
  assert.deepEqual(listNotes(song, ...fields), listNotes(original, ...fields));
  assert.deepEqual(song.project, { ...song.project, ...project });
});

test('every onset of a song survives export and import', () =>
  fc.assert(
    fc.asyncProperty(songArbitrary, async (original) => {
      const expected = listNotes(original, 'tick', 'padIndex', 'velocity')
        .map((notes) => notes.filter(([tick]) => tick < getSongTicks(original.project)))
        .filter((notes) => notes.length > 0);
      fc.pre(expected.length > 0);
      assert.deepEqual(
        listNotes((await importBytes(await writeMidi(original))).song, 'tick', 'padIndex', 'velocity'),
        expected,
      );
    }),
    { seed: 1, numRuns: 200 },
  ));

test('a type 0 file makes one track per channel and reports what it skips', async () => {
  const events = [
    { type: 'trackName', text: 'Song title' },
    { type: 'setTempo', microsecondsPerBeat: 600_000 },
    ...[35, 20, 100, 37].map((noteNumber) => createNoteEvents({ noteNumber, channel: 9 })),
    { type: 'setTempo', microsecondsPerBeat: 600_000 },
    { type: 'setTempo', microsecondsPerBeat: 500_000 },
    createNoteEvents()[0],
  ];
  const { song, report } = await importBytes(createMidiBytes([events], { format: 0 }));
  assert.deepEqual([song.project.bpm, ...song.tracks.map(({ name }) => name)], [100, 'Channel 1', 'Channel 10']);
  assert.deepEqual(
    listNotes(song, 'tick', 'padIndex', 'durationTicks').flat(2),
    [960, 0, 240, 0, 63, 240, 720, 1, 240],
  );
  assert.deepEqual(report, {
    trackCount: 2,
    noteCount: 3,
    skippedNoteCount: 2,
    remappedNoteCount: 1,
    skippedTempoChangeCount: 1,
    skippedTimeSignatureChangeCount: 0,
  });
});

test('note 35 is skipped in a file that uses note 99', async () => {
  const { report } = await importTracks([[35, 99].map((noteNumber) => createNoteEvents({ noteNumber }))]);
  assert.deepEqual([report.noteCount, report.skippedNoteCount, report.remappedNoteCount], [1, 1, 0]);
});

test('Latin-1 and padded track names are read', async () => {
  const names = ['Café', 'Überbaß 2', 'Drums\0\0 '];
  const { song } = await importTracks(
    names.map((text, channel) => [{ type: 'trackName', text }, createNoteEvents({ channel })]),
  );
  assert.deepEqual(
    song.tracks.map(({ name }) => name),
    ['Café', 'Überbaß 2', 'Drums'],
  );
});

test('an import keeps existing tracks and, on request, the tempo', async () => {
  const tracks = [[{ type: 'setTempo', microsecondsPerBeat: 600_000 }, createNoteEvents({ deltaTime: 96 * 4 * 7 })]];
  const { song } = await importTracks(tracks, createTestSong({ tracks: [{ notes: [5] }] }), false);
  assert.deepEqual(
    [song.project.bpm, song.project.lengthBars, listTicks(song, 0), listTicks(song, 1)],
    [120, 8, [5], [26_880]],
  );
});

test('each error names its cause', async () => {
  const bytes = createMidiBytes([[createNoteEvents()]]);
  const createLateNote = (bar) => createMidiBytes([[createNoteEvents({ deltaTime: 384 * (bar - 1), duration: 5000 })]]);
  assert.equal((await importBytes(createLateNote(999))).song.project.lengthBars, 999);
  for (const [input, message, song] of [
    [createLateNote(1000), /1000 bars long/],
    [bytes, /needs 1 track, but the project has room for 0/, createTestSong({ tracks: NAMED_TRACKS })],
    [createMidiBytes([[createNoteEvents()]], { format: 2 }), /type 2/],
    [bytes.subarray(0, -3), /its end is missing/],
    [createMidiBytes([[]]), /has no notes\./],
    [createMidiBytes([[createNoteEvents({ noteNumber: 12 })]]), /no notes from 36 to 99/],
    [new Uint8Array(0), /isn’t a MIDI file/],
  ]) {
    await assert.rejects(importBytes(input, song), { name: 'UserError', message });
  }
});

test('a corrupted file gives a valid song or a message', async () => {
  const bytes = await writeMidi(createTestSong({ tracks: NAMED_TRACKS.slice(0, 2) }));
  await assertMutationsHandled(bytes, async (mutatedBytes) => assertValidSong((await importBytes(mutatedBytes)).song));
});
