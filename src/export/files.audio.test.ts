import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { test } from 'node:test';

import { strFromU8, unzipSync } from 'fflate';

import { createDataView } from '@/src/formats/bytes';
import { EXPORT_BIT_DEPTHS, EXPORT_SAMPLE_RATES, MP3_BITRATES } from '@/src/model/exportJob';
import { readFileBytes } from '@/src/storage/files';
import { getExportFilesDirectory } from '@/src/storage/paths';
import { withTemporaryFile } from '@/test/support/decodeAudio';
import { exportSong, renderFiles } from '@/test/support/exportSong';
import { createTestLibrary } from '@/test/support/library';
import { createConstant, createNoise } from '@/test/support/signals';
import { buildSong } from '@/test/support/songs';

const noisePad = { audio: createNoise(4000) };
const ONE_NOTE = {
  project: { name: 'Träume 夢', bpm: 93.7, lengthBars: 1 },
  pads: [noisePad],
  tracks: [{ notes: [0] }],
};
const getFileNames = (files) => files.map((file) => file.fileName);

function runProgram(program, programArguments) {
  const { status, stdout, stderr } = spawnSync(program, programArguments, { encoding: 'utf8' });
  assert.deepEqual([status, stderr], [0, '']);
  return stdout;
}

const FORMATS = EXPORT_SAMPLE_RATES.flatMap((sampleRate) => [
  ...EXPORT_BIT_DEPTHS.map((bitDepth) => ({ format: 'wav', sampleRate, bitDepth })),
  ...MP3_BITRATES.map((bitrate) => ({ format: 'mp3', sampleRate, bitrate })),
]);

for (const request of FORMATS) {
  test(`ffprobe and sox read ${JSON.stringify(request)} without a warning`, async () => {
    const [{ bytes, byteCount }] = await renderFiles(ONE_NOTE, { ...request, tailMode: 'wrap' });
    assert.equal(bytes.length, byteCount);
    withTemporaryFile(bytes, request.format, (path) => {
      runProgram('sox', [path, '-n']);
      const {
        streams: [stream],
        format,
      } = JSON.parse(runProgram('ffprobe', ['-v', 'warning', '-show_streams', '-show_format', '-of', 'json', path]));
      assert.deepEqual([stream.channels, Number(stream.sample_rate)], [2, request.sampleRate]);
      if (request.format === 'wav')
        assert.equal(stream.codec_name, `pcm_${request.bitDepth === 32 ? 'f' : 's'}${request.bitDepth}le`);
      else
        assert.deepEqual(
          [stream.bit_rate / 1000, format.tags.title, format.tags.TBPM],
          [request.bitrate, 'Träume 夢', '94'],
        );
    });
  });
}

test('a WAV has its tempo in an acid chunk, and only a loop has a smpl chunk', async () => {
  const description = { ...ONE_NOTE, project: { bpm: 93.5, lengthBars: 2, timeSignature: { num: 3, den: 4 } } };
  const [loop] = await renderFiles(description, { tailMode: 'wrap' });
  const getChunk = (id) => createDataView(loop.bytes.subarray(Buffer.from(loop.bytes).lastIndexOf(id) + 8));
  const acid = getChunk('acid');
  assert.deepEqual(
    [acid.getUint32(12, true), acid.getUint16(16, true), acid.getUint16(18, true), acid.getFloat32(20, true)],
    [6, 4, 3, 93.5],
  );
  assert.deepEqual(
    [28, 44, 48].map((offset) => getChunk('smpl').getUint32(offset, true)),
    [1, 0, loop.left.length - 1],
  );
  assert.equal(createDataView(loop.bytes).getUint32(4, true), loop.bytes.length - 8);
  const [song] = await renderFiles(description);
  assert.equal(Buffer.from(song.bytes).includes('smpl'), false);
});

test('file names are unique, valid and at most 255 bytes', async () => {
  const library = await createTestLibrary();
  const tracks = ['Kick', 'kick', 'Tom 12"', 'Hat/Open', '../x', '🥁'.repeat(60)].map((name) => ({
    name,
    padIndex: 0,
    notes: [0],
  }));
  const song = await buildSong(library, { project: { name: '𠮷'.repeat(60), bpm: 93.7 }, pads: [noisePad], tracks });
  const { job, files } = await exportSong(library, song, { mode: 'stems' });
  assert.deepEqual(
    getFileNames(files).map((fileName) => fileName.replace(/^𠮷+_93\.7bpm_/u, '')),
    ['01_Kick.wav', '02_kick.wav', '03_Tom 12-.wav', '04_Hat-Open.wav', '05_x.wav', `06_${'🥁'.repeat(28)}.wav`],
  );
  assert.ok(files.every((file) => Buffer.byteLength(file.fileName) <= 255));
  const entries = await library.fileSystem.listDirectory(getExportFilesDirectory(job.id));
  assert.equal(entries.filter((entry) => !entry.isDirectory && entry.name.endsWith('.wav')).length, 6);
});

test('empty and silent tracks get a stem unless skipSilentStems is set', async () => {
  const description = {
    pads: [noisePad, { audio: createConstant(0, 100) }],
    tracks: [{ notes: [0] }, { notes: [0] }, {}],
  };
  assert.equal((await renderFiles(description, { mode: 'stems' })).length, 3);
  assert.deepEqual(
    getFileNames(await renderFiles(description, { mode: 'stems', skipSilentStems: true, includeMix: true })),
    ['Test_120bpm_01_Track 1.wav', 'Test_120bpm_Mix.wav'],
  );
});

test('pad stems collect one pad across tracks', async () => {
  const files = await renderFiles(
    {
      pads: [noisePad, { ...noisePad, name: 'Snare' }],
      tracks: [{ notes: [0, { tick: 960, padIndex: 1 }] }, { padIndex: 0, notes: [1920] }],
    },
    { mode: 'stems', stemGrouping: 'pad' },
  );
  assert.deepEqual(getFileNames(files), ['Test_120bpm_A01_Sound 1.wav', 'Test_120bpm_A02_Snare.wav']);
  assert.deepEqual(
    files.map(({ left }) => [0, 24_000, 48_000].map((frame) => left[frame] !== 0)),
    [
      [true, false, true],
      [false, true, false],
    ],
  );
});

test('the directory of a stems job zips with a text file of its tempo, meter, rate and range', async () => {
  const library = await createTestLibrary();
  const { job, files } = await exportSong(library, await buildSong(library, ONE_NOTE), { mode: 'stems' });
  await library.archiver.createZip(getExportFilesDirectory(job.id), 'stems.zip');
  const entries = unzipSync(await readFileBytes(library.fileSystem, 'stems.zip'));
  assert.deepEqual(entries['Träume 夢_93.7bpm_01_Track 1.wav'], files[0].bytes);
  assert.match(strFromU8(entries['Song info.txt']), /93\.7 BPM[^]*4\/4[^]*48000 Hz[^]*bars 1-1/);
});
