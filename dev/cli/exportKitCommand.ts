import { resolve } from 'node:path';

import * as z from 'zod';

import { HARDWARE_MODELS } from '@/src/formats/program/planKitExport';
import { readUnpackedArchive } from '@/src/library/backups/unpackedArchive';
import { exportKit } from '@/src/library/kits/exportKit';
import { getKit } from '@/src/model/song';
import { parseOrThrow } from '@/src/model/validation';

import type { Command } from './command';

export const exportKitCommand: Command = {
  parameters: ['<projectDirectory>', '<outputDirectory>', `<${HARDWARE_MODELS.join('|')}>`],
  getOutputDirectory: ([, outputDirectory]) => outputDirectory,
  async runCommand(library, stagingDirectory, [projectDirectory, , modelName]) {
    const model = parseOrThrow(
      z.enum(HARDWARE_MODELS),
      modelName.toLowerCase(),
      'usage',
      `Unknown model ${modelName}.`,
    );
    const { song } = await readUnpackedArchive(library, resolve(projectDirectory));
    const { report } = await exportKit(library, getKit(song, song.project.kitId), model, stagingDirectory, { song });
    await library.fileSystem.writeText(`${stagingDirectory}/report.json`, JSON.stringify(report, null, 2));
  },
};
