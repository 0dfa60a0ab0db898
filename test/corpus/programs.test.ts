import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { test } from 'node:test';

import { measurePeak } from '@/src/dsp/peaks';
import { createByteSource } from '@/src/formats/bytes';
import { mpc1000File } from '@/src/formats/program/mpc1000Layout';
import { decodeMpc2000File, encodeMpc2000File, mpc2000Body } from '@/src/formats/program/mpc2000Layout';
import { openSnd } from '@/src/formats/program/openSnd';
import { decodeRecord, encodeRecord } from '@/src/formats/program/records';
import { importKitFiles } from '@/src/library/kits/importKits';
import { addPickedFiles, createWavBytes, getSampleNamesByPad } from '@/test/support/kitFiles';
import { createTestLibrary, readSampleChannels } from '@/test/support/library';
import { assertSignalsClose, measureRms } from '@/test/support/signals';

import { listCorpusEntries } from './corpus';

const PROGRAMS = listCorpusEntries('pgm');
const readBytes = (path) => new Uint8Array(readFileSync(path));
const readProgramBytes = (directoryName) =>
  readBytes(PROGRAMS.find(({ path }) => path.includes(directoryName)).absolutePath);

async function importFiles(files, options) {
  const library = await createTestLibrary();
  const [{ kit, report }] = await importKitFiles(library, addPickedFiles(library, files), options);
  return { library, kit, report, names: getSampleNamesByPad(library, kit) };
}

function assertFields(actual, expected) {
  assert.deepEqual(Object.fromEntries(Object.keys(expected).map((name) => [name, actual[name]])), expected);
}

function assertRawValues(bytes, expected) {
  const isMpc1000 = expected.layout === 'mpc1000';
  const file = isMpc1000 ? decodeRecord(mpc1000File, bytes) : decodeMpc2000File(bytes);
  assertFields(file, {
    version: expected.version,
    name: expected.programName,
    sampleNames: expected.sampleNameTable,
    padNotes: expected.padMidiNotes,
  });
  for (const { padIndex, midiNote, sampleNames, layers, ...fields } of expected.pads) {
    if (isMpc1000) {
      assertFields(file.pads[padIndex], fields);
      for (const { layerIndex, ...layerFields } of layers)
        assertFields(file.pads[padIndex].layers[layerIndex], layerFields);
    } else {
      const record = { ...file.notes[midiNote - 35], ...file.mixers[midiNote - 35] };
      const [linkedNotes, muteNotes] = [[record.firstLinkedNote, record.secondLinkedNote], record.muteNotes].map(
        (notes) => notes.filter((note) => note >= 35),
      );
      assertFields({ ...record, linkedNotes, muteNotes, tuneCents: record.tuneTenths * 10 }, fields);
      assert.deepEqual([file.sampleNames[record.sampleIndex]], sampleNames);
    }
  }
}

for (const { path, absolutePath, expected } of PROGRAMS) {
  const directory = dirname(absolutePath);
  const files = Object.fromEntries(readdirSync(directory).map((name) => [name, readBytes(join(directory, name))]));
  const bytes = files[basename(path)];
  if (expected.layout === 'mpc3000') {
    test(`${path} is refused by name`, () => assert.rejects(importFiles(files), { message: /is an MPC3000 program/ }));
    continue;
  }

  test(`${path} gives the values of the manifest`, async () => {
    assertRawValues(bytes, expected);
    assert.deepEqual((await importFiles(files)).report.missingSampleNames, expected.missingSampleNames);
  });

  test(`${path} drops no pad when all its samples are present`, async () => {
    const sounds = expected.pads.flatMap((pad) => pad.sampleNames.map((name) => [`${name}.wav`, createWavBytes()]));
    const completeFiles = { 'Kit.pgm': bytes, ...Object.fromEntries(sounds) };
    const byNote = (await importFiles(completeFiles)).names;
    const byPosition = (await importFiles(completeFiles, { keepsPadPositions: true })).names;
    assert.deepEqual(Object.values(byNote).sort(), Object.values(byPosition).sort());
    assert.equal(Object.keys(byNote).length, expected.usedPadCount);
    for (const { padIndex, midiNote, sampleNames } of expected.pads) {
      // Linked notes add layers after the pad's own.
      assert.deepEqual(byPosition[padIndex].slice(0, sampleNames.length), sampleNames);
      if (!expected.duplicateNotes.includes(midiNote))
        assert.deepEqual(byNote[midiNote === 35 ? 63 : midiNote - 36], byPosition[padIndex]);
    }
  });
}

for (const { path, absolutePath, expected } of listCorpusEntries('snd')) {
  test(`${path} gives the values of the manifest`, async () => {
    const bytes = readBytes(absolutePath);
    const { library, kit } = await importFiles({ [basename(path)]: bytes });
    const [{ sampleId, offsetSamples }] = kit.pads[0].layers;
    const { sampleRate, channels: channelCount, frames } = expected;
    assertFields(library.samples.getState().items.get(sampleId), { sampleRate, channels: channelCount, frames });
    assertFields(kit.pads[0], {
      level: expected.level / 100,
      tune: expected.tuneCents / 100,
      loopMode: expected.loopEnabled ? 'forward' : 'off',
    });
    assert.deepEqual(
      [(await openSnd(createByteSource(bytes), path)).name, offsetSamples],
      [expected.name, expected.startFrame],
    );
    const channels = await readSampleChannels(library, sampleId);
    const frameValues = Object.keys(expected.frameValues).flatMap((frame) => channels.map((channel) => channel[frame]));
    assertSignalsClose(
      [Math.max(...channels.map((channel) => measurePeak(channel))), ...channels.map(measureRms), ...frameValues],
      [expected.peak, ...expected.channelRms, ...Object.values(expected.frameValues).flat()],
      0.000002,
    );
  });
}

test('the default records reproduce an empty MPC1000 program byte for byte', () => {
  const bytes = readProgramBytes('mpc1000-default');
  const { padNotes, notePads } = decodeRecord(mpc1000File, bytes);
  assert.deepEqual(encodeRecord(mpc1000File, { ...mpc1000File.defaults, padNotes, notePads }), bytes);
});

test('the default records reproduce a program saved by an MPC2000XL byte for byte', () => {
  const bytes = readProgramBytes('mpc2000-hardware');
  const { name, sampleNames, padNotes, notes: storedNotes } = decodeMpc2000File(bytes);
  const notes = storedNotes.map(({ sampleIndex }) => ({ ...mpc2000Body.defaults.notes[0], sampleIndex }));
  assert.deepEqual(encodeMpc2000File({ ...mpc2000Body.defaults, name, sampleNames, padNotes, notes }), bytes);
});
