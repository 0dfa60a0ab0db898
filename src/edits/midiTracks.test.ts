import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';
import { parseMidi } from 'midi-file';

import { readMidi } from '@/src/formats/midi/readMidi';
import { writeMidi } from '@/src/formats/midi/writeMidi';
import { createKit } from '@/src/model/kit';
import { createEmptyPad } from '@/src/model/pad';
import { createSong, getTrackNotes } from '@/src/model/song';
import { getSongTicks } from '@/src/sequencing/ticks';
import { createMidiBytes, createNoteEvents, NAMED_TRACKS } from '@/test/support/midiFiles';
import { assertMutationsHandled } from '@/test/support/mutations';
import { assertValidSong, listTicks, songArbitrary } from '@/test/support/songArbitraries';
import { createTestSong } from '@/test/support/songs';

import { addMidiTracks } from './midiTracks';

const importBytes = async (bytes, song = createSong('New'), options = {}) =>
  addMidiTracks(song, await readMidi(bytes), { usesFileTiming: true, ...options });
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

const listSections = ({ project }) => project.sections.map(({ name, fromBar, toBar }) => [name, fromBar, toBar]);

test('the onsets, pads, pitches, length and sections of a song survive export and import', () =>
  fc.assert(
    fc.asyncProperty(
      songArbitrary,
      fc.infiniteStream(fc.constantFrom(0, 0, 0, 0, -24, -23, 7, 24)),
      async (original, pitches) => {
        for (const note of Object.values(original.notesByTrackId).flat()) note.pitch = pitches.next().value;
        const { lengthBars } = original.project;
        const fields = ['tick', 'padIndex', 'pitch', 'velocity'];
        const expectedNotes = listNotes(original, ...fields)
          .map((notes) => notes.filter(([tick]) => tick < getSongTicks(original.project)))
          .filter((notes) => notes.length > 0);
        const expectedSections = listSections(original)
          .filter(([, fromBar]) => fromBar <= lengthBars)
          .map(([name, fromBar, toBar]) => [name, fromBar, Math.min(toBar, lengthBars)]);
        fc.pre(expectedNotes.length > 0);
        const { song } = await importBytes(await writeMidi(original));
        assert.deepEqual(listNotes(song, ...fields), expectedNotes);
        assert.deepEqual([song.project.lengthBars, listSections(song).sort()], [lengthBars, expectedSections.sort()]);
      },
    ),
    { seed: 1, numRuns: 200 },
  ));

test('a melody is written around note 60, and pads that share a note number come back apart', async () => {
  const notes = [
    { tick: 0, padIndex: 8, pitch: 0, durationTicks: 900 },
    { tick: 0, padIndex: 8, pitch: 7, durationTicks: 800 },
    { tick: 0, padIndex: 24, durationTicks: 100 },
    { tick: 50, padIndex: 9, pitch: 7, durationTicks: 200 },
  ];
  const original = createTestSong({ tracks: [{ notes }] });
  const bytes = await writeMidi(original);
  const noteOns = parseMidi(bytes).tracks[1].filter((event) => event.type === 'noteOn');
  assert.deepEqual(
    noteOns.map((event) => event.noteNumber),
    [60, 67, 60, 67],
  );
  const fields = ['tick', 'padIndex', 'pitch', 'durationTicks'];
  assert.deepEqual(listNotes((await importBytes(bytes)).song, ...fields), listNotes(original, ...fields));
});

test('the notes of a muted pad are left out', async () => {
  const pads = [{ ...createEmptyPad(0), muted: true }];
  assert.deepEqual(await exportEventTicks({ pads, tracks: [{ notes: [0, { tick: 480, padIndex: 1 }] }] }), [[480]]);
});

test('a note that swing moves past a triplet on its pad keeps its note-off after its note-on', async () => {
  const description = { project: { swing: 75 }, tracks: [{ notes: [240, { tick: 320, bypassSwing: true }] }] };
  assert.deepEqual(await exportEventTicks(description), [[320, 360]]);
  assert.deepEqual(await exportEventTicks(description, 'noteOff'), [[360, 480]]);
});

test('an imported file keeps its timing whatever the swing of the song', () =>
  fc.assert(
    fc.asyncProperty(
      fc.uniqueArray(fc.oneof(fc.nat(3000), fc.constantFrom(240, 317, 360, 797)), { minLength: 1 }),
      fc.record({ swing: fc.constantFrom(50, 58, 66, 75), swingGrid: fc.constantFrom('1/8', '1/16') }),
      async (ticks, project) => {
        const bytes = await writeMidi(createTestSong({ tracks: [{ notes: ticks }] }));
        const { song } = await importBytes(bytes, createTestSong({ project }));
        assertValidSong(song);
        const [{ notes }] = (await readMidi(await writeMidi(song))).channels;
        assert.deepEqual(
          notes.map((note) => note.startTime),
          ticks.toSorted((first, second) => first - second),
        );
      },
    ),
    { seed: 1, numRuns: 200 },
  ));

test('a file with the swing of the song is stored on the grid', async () => {
  const project = { swing: 66 };
  const original = createTestSong({ project, tracks: [{ notes: [0, 240, 480, 720] }] });
  const { song } = await importBytes(await writeMidi(original), createTestSong({ project }));
  const fields = ['tick', 'durationTicks', 'bypassSwing'];
  assert.deepEqual(listNotes(song, ...fields), listNotes(original, ...fields));
});

const WALTZ_EVENTS = [
  { type: 'timeSignature', numerator: 3, denominator: 4, metronome: 24, thirtyseconds: 8 },
  { type: 'setTempo', microsecondsPerBeat: 600_000 },
  { type: 'marker', text: 'Intro' },
  createNoteEvents(),
  { type: 'marker', text: 'Verse', deltaTime: 2 * 288 - 24 },
  createNoteEvents({ deltaTime: 288 }),
  { type: 'marker', text: 'End', deltaTime: 288 - 24 },
];

test('a song with notes keeps its meter, length and sections', async () => {
  const original = createTestSong({ project: { lengthBars: 88 }, tracks: [{ notes: [87 * 3840] }] });
  const { song } = await importTracks([WALTZ_EVENTS], original);
  assert.deepEqual(song.project, { ...original.project, bpm: 100 });
});

test('a blank song takes the meter and the markers, but not the length of an overlong tempo track', async () => {
  const { song } = await importTracks([[{ type: 'text', text: '', deltaTime: 138 * 288 }], WALTZ_EVENTS]);
  assert.deepEqual([song.project.timeSignature, song.project.lengthBars], [{ num: 3, den: 4 }, 4]);
  assert.deepEqual(listSections(song).flat(), ['Intro', 1, 2, 'Verse', 3, 4]);
});

test('markers with the same name become sections with different names', async () => {
  const markers = ['Verse', 'Hook', 'Verse'].map((text, index) => ({ type: 'marker', text, deltaTime: index && 384 }));
  const { song } = await importTracks([[...markers, createNoteEvents({ noteNumber: 36 })]]);
  assert.deepEqual(listSections(song).flat(), ['Verse', 1, 1, 'Hook', 2, 2, 'Verse 2', 3, 3]);
});

test('a melody plays on the chosen pad and kit, within two octaves, beside drums that keep their pads', async () => {
  const original = createTestSong();
  const kit = createKit('Keys');
  const createPart = (channel, noteNumbers) =>
    noteNumbers.map((noteNumber) => createNoteEvents({ channel, noteNumber }));
  const { song, report } = await importTracks(
    [createPart(0, [60, 63, 84]), createPart(1, [28, 40, 43]), createPart(2, [21, 62, 108]), createPart(9, [36, 38])],
    { ...original, kits: [...original.kits, kit] },
    { melodyPad: { kitId: kit.id, padIndex: 8 } },
  );
  const listValues = (field) => listNotes(song, field).map((notes) => notes.join(' '));
  assert.deepEqual(listValues('pitch'), ['0 3 24', '-20 -8 -5', '-15 2 24', '0 0']);
  assert.deepEqual(listValues('padIndex'), ['8 8 8', '8 8 8', '8 8 8', '0 2']);
  assert.deepEqual([report.transposedNoteCount, report.skippedNoteCount, song.tracks[0].kitId], [5, 0, kit.id]);
});

test('the sustain pedal holds the notes of its channel until it comes up or the key is struck again', async () => {
  const setPedal = (deltaTime, value) => ({ type: 'controller', deltaTime, channel: 0, controllerType: 64, value });
  const { song } = await importTracks([
    [setPedal(0, 127), setPedal(100, 90), setPedal(260, 0), setPedal(140, 127)],
    [
      ...[48, 50, 50].map((noteNumber) => createNoteEvents({ noteNumber })),
      createNoteEvents({ deltaTime: 328 }),
      createNoteEvents({ deltaTime: 76 }),
      { type: 'text', text: '', deltaTime: 76 },
    ],
    [createNoteEvents({ channel: 1 })],
  ]);
  assert.deepEqual(listNotes(song, 'durationTicks').flat(2), [3600, 240, 3120, 240, 1000, 240]);
});

test('parts on one channel make one track with all their names, and no name is used twice', async () => {
  const createPart = (text, channel) => [{ type: 'trackName', text }, createNoteEvents({ channel })];
  const { song } = await importTracks(
    [createPart('Bass', 0), ...['Kick', 'Snare', 'Hat'].map((name) => createPart(name, 9))],
    createTestSong({ tracks: [{ name: 'Bass' }] }),
  );
  assert.deepEqual(
    song.tracks.map(({ name }) => name),
    ['Bass', 'Bass 2', 'Kick + Snare + Hat'],
  );
});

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
    sectionCount: 0,
    skippedNoteCount: 2,
    remappedNoteCount: 1,
    transposedNoteCount: 0,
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
  const { song } = await importTracks(tracks, createTestSong({ tracks: [{ notes: [5] }] }), { usesFileTiming: false });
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
  const bytes = await writeMidi(
    createTestSong({
      project: { sections: [{ id: 'a', name: 'Hook', fromBar: 2, toBar: 3 }] },
      tracks: [NAMED_TRACKS[0], { notes: [{ tick: 0, pitch: 5 }] }],
    }),
  );
  await assertMutationsHandled(bytes, async (mutatedBytes) => assertValidSong((await importBytes(mutatedBytes)).song));
});
