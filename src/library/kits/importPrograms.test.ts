import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  addPickedFiles,
  createMpc1000Bytes,
  createSndBytes,
  createWavBytes,
  getSampleNamesByPad,
} from '@/test/support/kitFiles';
import { createTestLibrary, readSampleChannels } from '@/test/support/library';
import { assertMutationsHandled } from '@/test/support/mutations';
import { createNoise } from '@/test/support/signals';

import { importKitFiles } from './importKits';

const SOUND = createWavBytes();
const createSounds = (...names) => Object.fromEntries(names.map((name) => [`${name}.wav`, SOUND]));
const listDescriptions = (issues) =>
  issues.map(({ description, padLabels }) => `${padLabels}: ${description}`).join('\n');

async function importFiles(files, options) {
  const library = await createTestLibrary();
  const imports = await importKitFiles(library, addPickedFiles(library, files), options);
  return { library, imports, ...imports[0], names: getSampleNamesByPad(library, imports[0].kit) };
}

function importNotes(notes, options) {
  const program = createMpc1000Bytes(notes.map((note, index) => ({ names: [`s${index}`], note })));
  return importFiles({ 'Kit.pgm': program, ...createSounds(...notes.map((_, index) => `s${index}`)) }, options);
}

test('pads map by note; note 35 takes the last pad, and duplicate or invalid notes take free pads', async () => {
  const { names, report } = await importNotes([37, 36, 35, 37, 0, 41]);
  assert.deepEqual(names, { 0: ['s1'], 1: ['s0'], 3: ['s3'], 4: ['s4'], 5: ['s5'], 63: ['s2'] });
  assert.deepEqual(
    report.movedPads.map(({ fromPad, toPad, reason }) => `${fromPad} ${toPad} ${reason}`),
    ['A01 A02 note', 'A02 A01 note', 'A03 D16 note', 'A04 A04 duplicate-note', 'A05 A05 invalid-note'],
  );
  assert.deepEqual((await importNotes([35, 99, 36])).names, { 0: ['s2'], 1: ['s0'], 63: ['s1'] });
});

test('"Keep pad positions" ignores the notes', async () => {
  const { names, report } = await importNotes([37, 36, 35], { keepsPadPositions: true });
  assert.deepEqual([names, report.movedPads], [{ 0: ['s0'], 1: ['s1'], 2: ['s2'] }, []]);
});

test('names match without case, then by 8 characters, but never take the file of another name', async () => {
  const pads = ['kick', 'Snare Dry Room', 'CASHRULESL', 'CASHRULESR', 'gone'].map((name) => ({ names: [name] }));
  const { names, report } = await importFiles({
    'Kit.PGM': createMpc1000Bytes(pads),
    ...createSounds('KICK', 'SNARE DR', 'CASHRULESL'),
  });
  assert.deepEqual(names, { 0: ['KICK'], 1: ['SNARE DR'], 2: ['CASHRULESL'] });
  assert.deepEqual(report.missingSampleNames, ['CASHRULESR', 'gone']);
  assert.deepEqual(report.substitutedSamples, [{ sampleName: 'Snare Dry Room', fileName: 'SNARE DR.wav' }]);
});

test('a similar file replaces a sample only if it is the one whose name differs by a cut at 8 or 16', async () => {
  for (const [sampleName, fileNames, expected] of [
    ['808 Hat_closed', ['808 Hat_open'], undefined],
    ['SoulChop1', ['SoulChop10'], undefined],
    ['SoulChop10', ['SoulChop1'], undefined],
    ['SoulChop', ['SoulChop1', 'SoulChop2'], undefined],
    ['SoulChop', ['SoulChop1'], ['SoulChop1']],
    ['Sixteen_letters_', ['sixteen_letters_more', 'Sixteen_l'], ['sixteen_letters_more']],
  ]) {
    const program = createMpc1000Bytes([{ names: [sampleName] }]);
    const { names, report } = await importFiles({ 'Kit.pgm': program, ...createSounds(...fileNames) });
    assert.deepEqual([names[0], report.missingSampleNames], [expected, expected ? [] : [sampleName]]);
  }
});

test('each program takes the samples of its own directory, and unused sounds become a further kit', async () => {
  const program = createMpc1000Bytes([{ names: ['kick'] }]);
  const { library, imports } = await importFiles({
    'A/A.pgm': program,
    'A/kick.wav': createWavBytes(createNoise(10)),
    'B/B.pgm': program,
    'B/kick.wav': createWavBytes(createNoise(20)),
    'B/bonus.wav': createWavBytes(createNoise(30)),
  });
  assert.deepEqual(
    imports.map(({ kit }) => [kit.source, library.samples.getState().items.get(kit.pads[0].layers[0].sampleId).frames]),
    [
      ['legacy', 10],
      ['legacy', 20],
      ['imported', 30],
    ],
  );
});

test('out-of-range values are clamped, a zeroed pad is audible, and both are reported', async () => {
  const program = createMpc1000Bytes([
    { names: ['a'], bytes: { 0x14: 0x10, 0x15: 0x0e, 0x90: 200, 0x63: 30, 0x79: 1 } },
    { names: ['a'], bytes: { 0x11: 0, 0x13: 0, 0x6b: 0, 0x72: 0, 0x8f: 0, 0x90: 0 } },
  ]);
  const { kit, report } = await importFiles({ 'Kit.pgm': program, ...createSounds('a') });
  const [clamped, zeroed] = kit.pads;
  assert.deepEqual([clamped.tune, clamped.pan, clamped.muteGroup], [24, 1, 16]);
  assert.deepEqual([zeroed.level, zeroed.pan, zeroed.layers[0].velMin, zeroed.layers[0].velMax], [1, 0, 1, 127]);
  assert.match(
    listDescriptions(report.adjustedParameters),
    /^A01: Pan.*\nA01: Tune.*\nA01: Mute group 30.*\nA02: All settings were zero.*$/,
  );
  assert.equal(listDescriptions(report.unsupportedParameters), 'A01: Second filter');
});

test('a JJOS program has three layers and its own release field', async () => {
  const pad = { names: ['a', 'a', 'a', 'settings'], bytes: { 0x16: 1, 0x69: 100, 0x6a: 20, 0x82: 96, 0x87: 50 } };
  const { kit, report } = await importFiles({ 'Kit.pgm': createMpc1000Bytes([pad], '6.00'), ...createSounds('a') });
  const [{ layers, playMode, releaseMs, lfo }] = kit.pads;
  assert.deepEqual([layers.length, playMode, releaseMs, lfo.depth, report.missingSampleNames], [3, 'gate', 200, 0, []]);
});

test('other layouts are refused by name', async () => {
  for (const [bytes, message] of [
    [Buffer.from('\x07\x00'), /an MPC3000 program/],
    [Buffer.from('RIFF\0\0\0\0APRG'), /MPC4000/],
    [Buffer.from('<?xml version="1.0"?>'), /XPM/],
    [createMpc1000Bytes([], '4.00'), /version 4\.00/],
    [createMpc1000Bytes([]).subarray(0, 5000), /incomplete/],
  ])
    await assert.rejects(importFiles({ 'Kit.pgm': bytes }), { message });
});

test('an SND file gives planar stereo with its name, level, start, end, loop and rate-corrected tune', async () => {
  const left = Array.from({ length: 100 }, (_, frame) => frame * 100);
  const settings = {
    name: 'Long Bass Note',
    level: 50,
    tuneTenths: 25,
    sampleRate: 48000,
    startFrame: 5,
    endFrame: 90,
    loopFrameCount: 40,
  };
  const { library, kit, names } = await importFiles({
    'LONG BAS.SND': createSndBytes([left, left.map((value) => -1 - value)], settings),
  });
  const [{ level, tune, layers, loopMode, loopStart, loopEnd }] = kit.pads;
  assert.deepEqual(
    [names[0][0], level, tune, layers[0].offsetSamples, loopMode, loopStart, loopEnd],
    ['Long Bass Note', 0.5, 1, 5, 'forward', 50, 90],
  );
  assert.deepEqual(
    (await readSampleChannels(library, layers[0].sampleId)).map((channel) => channel[89] * 32768),
    [8900, -8901],
  );
});

test('a mutated SND file gives a valid kit or an error', () =>
  assertMutationsHandled(
    createSndBytes([new Array(40).fill(1), new Array(40).fill(2)], { loopFrameCount: 20 }),
    (bytes) => importFiles({ 'a.snd': bytes }),
    48,
  ));
