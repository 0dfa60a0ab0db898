import { readMidi } from '@/src/formats/midi/readMidi';
import { getTrackNotes } from '@/src/model/song';
import { createMidiBytes, createNoteEvents } from '@/test/support/midiFiles';
import { createNoise } from '@/test/support/signals';
import { listTicks } from '@/test/support/songArbitraries';

import { expectAccessible } from './support/accessibility';
import { chooseFiles, clickButton, clickSwitch, collectDownloads, getButton, getPad } from './support/app';
import { expect, test } from './support/fixtures';
import { chooseProjectAction, expectSavedSong } from './support/sequencer';
import { openStoredSong } from './support/storedSongs';

const pads = [1, 2].map((seed) => ({ audio: createNoise(1000, seed) }));

function importWaltz(page, noteNumbers, format = 0) {
  const events = [
    { type: 'trackName', text: 'Groove' },
    { type: 'setTempo', microsecondsPerBeat: 600_000 },
    { type: 'timeSignature', numerator: 3, denominator: 4, metronome: 24, thirtyseconds: 8 },
    ...noteNumbers.map((noteNumber) => createNoteEvents({ noteNumber })),
  ];
  return chooseFiles(page, () => chooseProjectAction(page, 'Import MIDI'), [
    { name: 'groove.mid', mimeType: 'audio/midi', buffer: createMidiBytes([events], { format }) },
  ]);
}

async function exportNoteNumbers(page) {
  await chooseProjectAction(page, 'Export MIDI');
  const [{ name, bytes }] = await collectDownloads(page, () => clickButton(page, 'Share'));
  return [name, (await readMidi(bytes)).channels.at(-1).notes.map((note) => note.noteNumber)];
}

test('a blank song takes a MIDI file with its timing and exports it, and a type 2 file changes nothing', async ({
  page,
}) => {
  await openStoredSong(page, { pads });
  await importWaltz(page, [36], 2);
  await expect(page.getByText(/This is a type 2 MIDI file/)).toBeVisible();
  await clickButton(page, 'OK');
  await expect(getButton(page, 'Undo')).toBeDisabled();

  await importWaltz(page, [36, 37, 12]);
  await expect(page.getByRole('switch', { name: 'Use 100 BPM in 3/4' })).toBeChecked();
  await clickButton(page, 'Import');
  await expect(page.getByRole('dialog', { name: 'MIDI imported' })).toContainText(/Notes added2.*Notes skipped/);
  await clickButton(page, 'Done');
  await expectSavedSong(page, (song) => [song.project.timeSignature.num, song.tracks[0].name, listTicks(song)], [
    3,
    'Groove',
    [0, 240],
  ]);
  expect(await exportNoteNumbers(page)).toEqual(['Test_100bpm.mid', [36, 37]]);
});

test('a melody is imported onto the selected pad, and the song keeps its tempo, meter and length', async ({ page }) => {
  await openStoredSong(page, { pads, project: { lengthBars: 88 }, tracks: [{ notes: [87 * 3840] }] });
  await getPad(page, 'A02').tap();
  await importWaltz(page, [60, 63, 55]);
  await expect(page.getByRole('dialog')).toContainText('The file is in 3/4; your song stays in 4/4.');
  await clickSwitch(page, 'Play as a melody on A02');
  await expectAccessible(page);
  await clickButton(page, 'Import');
  await clickButton(page, 'Done');
  const describeSong = ({ project, ...song }) => [
    [project.timeSignature.num, project.lengthBars],
    getTrackNotes(song, song.tracks.at(-1).id).map((note) => `${note.padIndex} ${note.pitch}`),
  ];
  await expectSavedSong(page, describeSong, [
    [4, 88],
    ['1 0', '1 3', '1 -5'],
  ]);
  expect(await exportNoteNumbers(page)).toEqual(['Test_120bpm.mid', [60, 63, 55]]);
});
