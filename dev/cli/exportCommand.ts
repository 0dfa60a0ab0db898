import { resolve } from 'node:path';

import { createLayerBufferCache } from '@/src/audio/layerBuffers';
import { createLayerRenderer } from '@/src/export/layerRenders';
import { writeMidiFiles } from '@/src/export/midiFile';
import { planExport } from '@/src/export/planExport';
import { renderExport } from '@/src/export/renderExport';
import { readUnpackedArchive } from '@/src/library/backups/unpackedArchive';
import { parseExternalJson } from '@/src/model/validation';

import type { Command } from './command';

export const exportCommand: Command = {
  parameters: ['<projectDirectory>', '<outputDirectory>', '[optionsJson]'],
  getOutputDirectory: ([, outputDirectory]) => outputDirectory,
  async runCommand(library, stagingDirectory, [projectDirectory, , optionsJson = '{}']) {
    const request = parseExternalJson(optionsJson, 'usage', `optionsJson is not valid JSON: ${optionsJson}`);
    const { song } = await readUnpackedArchive(library, resolve(projectDirectory));
    const plan = await planExport(library, song, request);
    const layerRenderer = createLayerRenderer(library, createLayerBufferCache(library));
    await renderExport(library, plan, { layerRenderer, outputDirectory: stagingDirectory });
    await writeMidiFiles(library.fileSystem, plan, stagingDirectory);
  },
};
