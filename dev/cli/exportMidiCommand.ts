import { basename, dirname, resolve } from 'node:path';

import { writeMidi } from '@/src/formats/midi/writeMidi';
import { readUnpackedArchive } from '@/src/library/backups/unpackedArchive';
import { writeFileBytes } from '@/src/storage/files';

import type { Command } from './command';

export const exportMidiCommand: Command = {
  parameters: ['<projectDirectory>', '<outputPath>'],
  getOutputDirectory: ([, outputPath]) => dirname(outputPath),
  async runCommand(library, stagingDirectory, [projectDirectory, outputPath]) {
    const { song } = await readUnpackedArchive(library, resolve(projectDirectory));
    await writeFileBytes(library.fileSystem, `${stagingDirectory}/${basename(outputPath)}`, await writeMidi(song));
  },
};
