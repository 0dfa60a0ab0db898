import assert from 'node:assert/strict';
import { basename } from 'node:path';
import { test } from 'node:test';

import { HARDWARE_MODELS } from '@/src/formats/program/planKitExport';
import { addPickedFiles, createWavBytes } from '@/test/support/kitFiles';
import { createTestLibrary, forEachWriteFault, readSampleChannels } from '@/test/support/library';
import { assertClose, assertSignalsClose, createNoise, createSine, measureFrequency } from '@/test/support/signals';
import { buildSong, createTestSong } from '@/test/support/songs';

import { exportKit } from './exportKit';
import { importKitFiles } from './importKits';

const DITHER_TOLERANCE = 2 / 32768;
const createAudio = (seed) => createNoise(200, seed);
const findPadLabels = (issues, pattern) => issues.find(({ description }) => pattern.test(description))?.padLabels;

async function exportAndImport(pads, format, sampleRate = 44100, tracks = undefined) {
  const library = await createTestLibrary();
  const song = await buildSong(library, { sampleRate, pads, tracks });
  const [kit] = song.kits;
  const { paths, report } = await exportKit(library, kit, format, 'output', { song });
  const files = paths.map((path) => ({
    name: basename(path),
    path,
    bytes: Buffer.from(library.fileSystem.files.get(path)),
  }));
  const [{ kit: importedKit }] = await importKitFiles(library, files);
  return { library, kit, importedKit, files, report };
}

for (const model of HARDWARE_MODELS) {
  test(`${model}: a kit survives export and import`, async () => {
    const { library, kit, importedKit, report } = await exportAndImport(
      [
        { audio: [createAudio(1), createAudio(2)], tune: -3.5, level: 0.8, pan: -0.4, muteGroup: 1 },
        { audio: createAudio(3), muteGroup: 1, voiceMode: 'mono', attackMs: 50 },
        {
          audio: createAudio(4),
          playMode: 'gate',
          voiceMode: 'mono',
          releaseMs: 200,
          filter: { type: 'lowpass', cutoffHz: 1000, resonance: 0.5 },
        },
        {
          layers: [
            { audio: createAudio(5), velMax: 60 },
            { audio: createAudio(6), velMin: 61 },
          ],
        },
        {
          layers: [{ audio: createAudio(7) }, { audio: createAudio(8), offsetSamples: 50 }, { audio: createAudio(9) }],
        },
        { index: 63, audio: createAudio(10), tune: 24 },
      ],
      model,
    );
    for (const [index, expected] of kit.pads.entries()) {
      const actual = importedKit.pads[index];
      for (const name of ['tune', 'level', 'pan', 'attackMs', 'releaseMs', 'muteGroup', 'playMode', 'voiceMode'])
        assert.equal(actual[name], expected[name], `${name} of pad ${index}`);
      assert.deepEqual(
        [actual.filter.type, actual.filter.resonance, actual.layers.length],
        [expected.filter.type, expected.filter.resonance, expected.layers.length],
      );
      assertClose(actual.filter.cutoffHz / expected.filter.cutoffHz, 1, 0.04);
      for (const [layerIndex, { sampleId, velMin, velMax, offsetSamples }] of expected.layers.entries()) {
        const layer = actual.layers[layerIndex];
        const channels = await readSampleChannels(library, layer.sampleId);
        assert.deepEqual([layer.velMin, layer.velMax], [velMin, velMax]);
        for (const [channelIndex, channel] of (await readSampleChannels(library, sampleId)).entries())
          assertSignalsClose(channels[channelIndex], channel.subarray(offsetSamples), DITHER_TOLERANCE);
      }
    }
    assert.deepEqual(findPadLabels(report.adjustedParameters, /note 35/), ['D16']);
    assert.deepEqual(report.unsupportedParameters, []);
  });

  test(`${model}: 64 samples are 16-bit 44.1 kHz with unique hardware names`, async () => {
    const names = [
      'A very long snare name',
      'a very LONG snare name',
      '太鼓',
      '../Café: 1.5',
      'con',
      'A01',
      'kick_2',
      'kick',
    ];
    const pads = Array.from({ length: 64 }, (_, index) => ({
      name: names[index % names.length],
      audio: createSine(1000 + index * 50, 960),
    }));
    const { library, importedKit, files } = await exportAndImport(pads, model, 48000);
    const [, ...sounds] = files;
    assert.equal(new Set(sounds.map(({ name }) => name.toUpperCase())).size, 64);
    for (const [index, { name, bytes }] of sounds.entries()) {
      assert.match(name, model === 'mpc2000xl' ? /^(?!CON\.)[A-Z\d_-]{1,8}\.WAV$/ : /^(?!con\.)[\w -]{1,16}\.WAV$/);
      assert.deepEqual(
        [bytes.readUInt32LE(24), bytes.readUInt16LE(34), bytes.toString('latin1', 36, 40)],
        [44100, 16, 'data'],
      );
      const [channel] = await readSampleChannels(library, importedKit.pads[index].layers[0].sampleId);
      assertClose(measureFrequency(channel.subarray(100, 780), 44100), 1000 + index * 50, 1);
    }
  });

  test(`${model}: what the model lacks is reported, and the rest is kept`, async () => {
    const lfo = { shape: 'square', rateHz: 4, sync: '1/8', target: 'cutoff', depth: 0.5 };
    const pads = [
      { audio: createAudio(1), lfo },
      { audio: createAudio(2), filter: { type: 'highpass' } },
      { layers: [3, 4, 5, 6].map((seed) => ({ audio: createAudio(seed) })) },
      { audio: createAudio(7), loopMode: 'alternate' },
    ];
    const { importedKit, report } = await exportAndImport(pads, model);
    const expectedLabels = { mpc500: ['A01', 'A04'], mpc2000xl: ['A01', 'A02', 'A03', 'A04'] }[model] ?? ['A04'];
    assert.deepEqual(
      report.unsupportedParameters.flatMap((issue) => issue.padLabels),
      expectedLabels,
    );
    if (!expectedLabels.includes('A01')) assert.deepEqual(importedKit.pads[0].lfo, lfo);
    assert.equal(importedKit.pads[2].layers.length, model === 'mpc2000xl' ? 3 : 4);
  });
}

test('WAV files are named by pad and keep their audio', async () => {
  const pads = [
    { name: '太鼓/1', audio: createAudio(1), tune: 2 },
    { layers: [{ audio: createAudio(2) }, { audio: createAudio(3) }] },
  ];
  const { library, importedKit, files, report } = await exportAndImport(pads, 'wav', 96000);
  assert.deepEqual(
    files.map(({ name }) => name),
    ['A01 太鼓-1.wav', 'A02-1 Sound 2.wav', 'A02-2 Sound 2.wav'],
  );
  assert.deepEqual(await readSampleChannels(library, importedKit.pads[0].layers[0].sampleId), [createAudio(1)]);
  assert.deepEqual(findPadLabels(report.unsupportedParameters, /Tune/), ['A01']);
});

test('a 16-bit 44.1 kHz sample is exported unchanged, also after any write fault', async () => {
  const initialLibrary = await createTestLibrary();
  const bytes = createWavBytes();
  const [{ kit }] = await importKitFiles(initialLibrary, addPickedFiles(initialLibrary, { 'kick.wav': bytes }));
  const runExport = (library) => exportKit(library, kit, 'mpc1000', 'temporary/kit', { song: createTestSong() });
  await forEachWriteFault(initialLibrary.fileSystem, runExport, async (library) => {
    assert.deepEqual(library.fileSystem.files.get((await runExport(library)).paths[1]), bytes);
  });
});

test('an empty kit and a missing sample are refused', async () => {
  await assert.rejects(exportAndImport([], 'mpc1000'), { code: 'empty-kit' });
  const { library, kit } = await exportAndImport([{ audio: createAudio(1) }], 'wav');
  await library.samples.deleteItem(kit.pads[0].layers[0].sampleId);
  await assert.rejects(exportKit(library, kit, 'mpc500', 'output', { song: createTestSong() }), {
    code: 'missing-sample',
    message: /pad A01/,
  });
});

test('a tempo fit is applied at the project’s tempo, and reported', async () => {
  const audio = createSine(441, 44100, 44100);
  const { library, importedKit, report } = await exportAndImport(
    [
      { audio, sourceBpm: 80, tempoMode: 'repitch', tune: 1 },
      { audio, sourceBpm: 90, tempoMode: 'stretch', tune: 12 },
      { audio, sourceBpm: 30, tempoMode: 'repitch', tune: 5 },
      { audio, sourceBpm: 90 },
    ],
    'mpc1000',
  );
  const pads = importedKit.pads.slice(0, 4);
  const sounds = await Promise.all(pads.map(({ layers }) => readSampleChannels(library, layers[0].sampleId)));
  assert.deepEqual(
    pads.map(({ tune }) => tune),
    [8.02, 12, 24, 0],
  );
  assert.deepEqual(
    sounds.map(([channel]) => channel.length),
    [44100, 66150, 44100, 44100],
  );
  assertClose(measureFrequency(sounds[1][0], 44100), 441, 1);
  assert.deepEqual(findPadLabels(report.unsupportedParameters, /Fit to tempo.*120 BPM/), ['A01', 'A02', 'A03']);
  assert.deepEqual(findPadLabels(report.adjustedParameters, /^Tune/), ['A03']);
});

test('pitched notes and the mixer settings of the kit’s tracks are reported', async () => {
  const pads = [{ audio: createAudio(1) }, { audio: createAudio(2) }];
  const tracks = [
    { notes: [0], filter: -0.5, reverbSend: 0.3 },
    { notes: [{ tick: 0, pitch: 3 }], automation: { volume: [{ tick: 0, value: 1 }] } },
  ];
  const { report } = await exportAndImport(pads, 'mpc1000', 44100, tracks);
  assert.deepEqual(
    report.unsupportedParameters.map(({ description, padLabels }) =>
      `${description.split(':')[0]} ${padLabels}`.trim(),
    ),
    ['Track filter', 'Reverb', 'Automation', 'Notes played with Keys A02'],
  );
});

test('a shortened name keeps the number of its chop', async () => {
  const pads = [1, 12].map((number) => ({ audio: createAudio(number), name: `Funky Drummer side A chop ${number}` }));
  const listNames = async (model) => (await exportAndImport(pads, model)).files.slice(1).map(({ name }) => name);
  assert.deepEqual(await listNames('mpc1000'), ['Funky Drummer 1.WAV', 'Funky Drummer 12.WAV']);
  assert.deepEqual(await listNames('mpc2000xl'), ['FUNKYDR1.WAV', 'FUNKYD12.WAV']);
});
