import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { test } from 'node:test';

import { createMemorySource } from '@/src/dsp/pcm';
import { resampleSource } from '@/src/dsp/resample';
import { importKitFiles } from '@/src/library/kits/importKits';
import { listSoundingSides, measureDelay } from '@/test/support/imports';
import { addPickedFiles, createWavBytes, getSampleNamesByPad } from '@/test/support/kitFiles';
import { createTestLibrary, readSampleChannels } from '@/test/support/library';

const readCase = (path) => new Uint8Array(readFileSync(resolve(process.env.CORPUS_DIRECTORY, '../import-cases', path)));

/** Imports the case as a kit, and returns its report, its sound names and its first pad with that pad's sound. */
async function importCase(path, otherFiles = {}) {
  const library = await createTestLibrary();
  const files = addPickedFiles(library, { [path.split('/').at(-1)]: readCase(path), ...otherFiles });
  const [{ kit, report }] = await importKitFiles(library, files);
  const [pad] = kit.pads;
  const sample = library.samples.getState().items.get(pad.layers[0]?.sampleId);
  const names = Object.values(getSampleNamesByPad(library, kit)).flat();
  return { report, names, pad, sample, channels: sample && (await readSampleChannels(library, sample.id)) };
}

for (const name of ['loop.mp3', 'loop.m4a', 'loop.ogg', 'loop.opus', 'vorbis-in-wav.wav']) {
  test(`${name} is 2 s long and aligned with loop.wav`, async () => {
    const { sample, channels } = await importCase(name);
    assert.equal(sample.frames, 2 * sample.sampleRate);
    const [converted] = await resampleSource(createMemorySource(channels, sample.sampleRate), 44100).readFrames(
      0,
      44100,
    );
    assert.equal(measureDelay(converted, (await importCase('loop.wav')).channels[0]), 0);
  });
}

test('loop.aac imports whole', async () => assert.equal((await importCase('loop.aac')).sample.frames, 88 * 1024));

for (const name of ['smpl.wav', 'inst.aif']) {
  test(`${name} sets the loop points and leaves the loop off`, async () => {
    const { pad } = await importCase(name);
    assert.deepEqual([pad.loopStart, pad.loopEnd, pad.loopMode], [11025, 33075, 'off']);
  });
}

test('cue.wav gives its markers', async () =>
  assert.deepEqual((await importCase('cue.wav')).sample.cutFrames, [5000, 17000, 30000]));

test('acid.wav gives its tempo', async () => assert.equal((await importCase('acid.wav')).pad.sourceBpm, 93));

test('surround channels keep their side, and LFE is dropped', async () => {
  assert.equal(listSoundingSides((await importCase('five-one.wav')).channels, 6), 'L R LR - L R');
  assert.equal(listSoundingSides((await importCase('quad.wav')).channels, 4), 'L R L R');
});

test('codepage.zip is read as CP437', async () => {
  const { names } = await importCase('codepage.zip');
  assert.deepEqual([names.length, names.includes('Café')], [4, true]);
  assert.doesNotMatch(names.join(), /[\p{Cc}\ufffd]/u);
});

test('sfz-kit.zip imports its sounds and reports the instrument', async () => {
  const { names, report } = await importCase('sfz-kit.zip');
  assert.equal(names.length, 5);
  assert.match(report.skippedFiles.join(), /“kit\.sfz” is an unsupported/);
});

test('the open hat does not replace the missing closed hat of the TR-808 program', async () => {
  const path = resolve(process.env.CORPUS_DIRECTORY, 'pgm/mpc1000-tr808/TR808 KIT.PGM');
  const { names, report } = await importCase(path, { '808 Hat_open.wav': createWavBytes() });
  assert.deepEqual([names, report.missingSampleNames.includes('808 Hat_closed')], [[], true]);
});
