import { basename, resolve } from 'node:path';

import { DEFAULT_SENSITIVITY, detectTransients, selectTransientCuts } from '@/src/dsp/transients';
import { importAudioFile } from '@/src/library/samples/importAudio';
import { findSampleTempo } from '@/src/library/samples/sampleTempo';
import { UserError } from '@/src/utils/errors';

import type { Command } from './command';

/** `cutFrames` lists every hit, including those past the 64 slices that fit a kit. */
export const analyzeCommand: Command = {
  parameters: ['<inputPath>...'],
  async runCommand(library, _stagingDirectory, inputPaths) {
    const { samples, fileSystem } = library;
    for (const path of inputPaths.map((inputPath) => resolve(inputPath))) {
      if (!(await fileSystem.hasFile(path))) throw new UserError('missing-input', `${path} is not a file.`);
      const sample = await importAudioFile(library, { name: basename(path), path });
      const transients = await samples.withAudio(sample, sample.sampleRate, detectTransients);
      const { cuts } = selectTransientCuts(transients, DEFAULT_SENSITIVITY, Infinity);
      const tempo = await findSampleTempo(samples, sample);
      console.log(JSON.stringify({ cutFrames: cuts, barCount: null, bpm: null, ...tempo }));
      await samples.deleteItem(sample.id);
    }
  },
};
