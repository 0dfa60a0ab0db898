import { basename, resolve } from 'node:path';

import { importAudioFile } from '@/src/actions/importAudio';
import { writeUnpackedArchive } from '@/src/actions/unpackedArchive';
import { createKit } from '@/src/model/kit';
import { createSamplePad } from '@/src/model/pad';
import { createSong } from '@/src/model/song';

import type { Command } from './command';

export const importCommand: Command = {
  parameters: ['<inputPath>', '<outputDirectory>'],
  getOutputDirectory: ([, outputDirectory]) => outputDirectory,
  async runCommand(library, stagingDirectory, [inputPath]) {
    const sample = await importAudioFile(library, { name: basename(inputPath), path: resolve(inputPath) });
    const song = createSong(sample.name, createKit(sample.name, 'imported', [createSamplePad(0, sample)]));
    await writeUnpackedArchive(library, song, stagingDirectory);
    await library.fileSystem.writeText(`${stagingDirectory}/report.json`, JSON.stringify({ missingSampleNames: [] }));
  },
};
