import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { buildPack } from '@/server/packs/buildPack';
import { encodePcm } from '@/src/dsp/encodePcm';
import { createWavHeader } from '@/src/formats/audio/wavChunks';
import { createRandomGenerator } from '@/src/utils/math';

/** Passes `operation` a source directory with two kits of one noise sample each. Its product id equals `id`. */
export async function withPackSource({ id = 'drums', frameCount = 500, seed = 1, ...fields }, operation) {
  const directory = await mkdtemp(join(tmpdir(), 'chopwax-pack-'));
  const getRandom = createRandomGenerator(seed);
  const format = { sampleRate: 44100, channelCount: 1, bitDepth: 24 };
  const source = {
    id,
    productId: id,
    name: 'Drums',
    genre: 'Test',
    description: 'Two sounds.',
    priceMinor: 199,
    currency: 'USD',
    artwork: { motif: 'grid', hue: 'red' },
    kits: ['Kick', 'Snare'].map((name) => ({
      name: `${name} kit`,
      pads: [{ name, file: `${name}.wav`, muteGroup: 2 }],
    })),
    ...fields,
  };
  try {
    await writeFile(join(directory, 'pack.json'), `\uFEFF${JSON.stringify(source)}`);
    for (const [name, length] of Object.entries({ Kick: frameCount, Snare: frameCount, preview: 4000 })) {
      const noise = Float32Array.from({ length }, () => 1.8 * getRandom() - 0.9);
      await writeFile(
        join(directory, `${name}.wav`),
        Buffer.concat([createWavHeader(format, length), encodePcm([noise], format)]),
      );
    }
    return await operation(directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}

export const buildTestPack = (options = {}) => withPackSource(options, buildPack);
