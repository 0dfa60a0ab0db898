import { zipSync } from 'fflate';

import { encodePcm } from '@/src/dsp/encodePcm';
import { createWavHeader } from '@/src/formats/audio/wavChunks';
import { concatBytes } from '@/src/formats/bytes';

import { createNoise } from './signals';

/* The program and SND builders write by offset and share no code with the app's layouts. */

export function createWavBytes(audio = createNoise(64), sampleRate = 44100) {
  const format = { sampleRate, channelCount: 1, bitDepth: 16 };
  return concatBytes(createWavHeader(format, audio.length), encodePcm([audio], format));
}

/** `files` maps each path to its bytes. */
export function createZipBytes(files) {
  return zipSync(files, { mtime: new Date(2020, 0, 1) });
}

/** Each pad has `names`, and optionally `note` and `bytes`, a map from offset in the pad record to value. */
export function createMpc1000Bytes(pads, version = '1.00') {
  const file = Buffer.alloc(10756);
  file.writeUInt16LE(file.length);
  file.write(`MPC1000 PGM ${version}`, 4);
  pads.forEach(({ names, note, bytes }, index) => {
    const record = file.subarray(0x18 + 164 * index);
    names.forEach((name, layerIndex) => {
      record.write(name, 24 * layerIndex);
      record.set([100, 0, 127], 24 * layerIndex + 0x11);
    });
    Object.assign(record, { 0x6b: 100, 0x72: 100, 0x8f: 100, 0x90: 50, ...bytes });
    file[0x2918 + index] = note ?? 36 + index;
  });
  return new Uint8Array(file);
}

/** `channels` holds 16-bit integers. */
export function createSndBytes(
  channels,
  {
    name = '',
    level = 100,
    tuneTenths = 0,
    startFrame = 0,
    endFrame = channels[0].length,
    loopFrameCount = 0,
    sampleRate = 44100,
  } = {},
) {
  const header = Buffer.alloc(42);
  header.write(`\x01\x04${name.padEnd(16)}`);
  header.set([level, tuneTenths, channels.length - 1], 19);
  [startFrame, endFrame, channels[0].length, loopFrameCount].forEach((value, index) =>
    header.writeUInt32LE(value, 22 + 4 * index),
  );
  header[38] = Number(loopFrameCount > 0);
  header.writeUInt16LE(sampleRate, 40);
  return concatBytes(header, ...channels.map((channel) => Int16Array.from(channel)));
}

/** Puts `files`, a map from name to bytes, into the memory file system of `library` and returns them as picked files. */
export function addPickedFiles(library, files) {
  return Object.entries(files).map(([name, bytes], index) => {
    library.fileSystem.files.set(`picked/${index}`, bytes);
    return { name, path: `picked/${index}` };
  });
}

/** Maps the index of each used pad to the names of its samples. */
export function getSampleNamesByPad(library, kit) {
  const getName = (layer) => library.samples.getState().items.get(layer.sampleId).name;
  return Object.fromEntries(
    kit.pads.filter((pad) => pad.layers.length > 0).map((pad) => [pad.index, pad.layers.map(getName)]),
  );
}
