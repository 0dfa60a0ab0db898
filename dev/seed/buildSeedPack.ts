import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { renderSound, SAMPLE_RATE } from '@/scripts/synthesis/signal';
import { buildPack, PREVIEW_SOURCE_NAME, type BuiltPack, type PackSource } from '@/server/packs/buildPack';
import { createMemorySource } from '@/src/dsp/pcm';
import { writeWavFile } from '@/src/storage/audioFiles';
import { PACK_MANIFEST_NAME } from '@/src/store/api/contract';

import { createNodeFileSystem } from '../node/nodeFileSystem';
import type { SeedPack } from './seedSounds';

const PREVIEW_STEP_COUNT = 80;
const CHOKE_FRAMES = 256;

/** Plays the sounds' patterns for five bars, with swing and mute groups, and fades out the last bar. */
function renderPreview({ bpm, swing, sounds }: SeedPack, audio: Float32Array[][]): Float32Array[] {
  const stepFrames = (15 / bpm) * SAMPLE_RATE;
  const frameCount = Math.round(PREVIEW_STEP_COUNT * stepFrames);
  const hits = Array.from({ length: PREVIEW_STEP_COUNT }, (_, step) => {
    const startFrame = Math.round((step + ((step % 2) * (swing - 50)) / 50) * stepFrames);
    return sounds.flatMap(({ pad, pattern }, index) =>
      pattern[step % pattern.length] === 'x' ? { pad, channels: audio[index], startFrame } : [],
    );
  }).flat();

  const signals = [0, 1].map((channelIndex) => {
    const mix = new Float32Array(frameCount);
    for (const { pad, channels, startFrame } of hits) {
      const source = channels[channelIndex % channels.length];
      const choke = hits.find(
        (hit) => pad.muteGroup && hit.pad.muteGroup === pad.muteGroup && hit.startFrame > startFrame,
      );
      const gain = pad.level * Math.sqrt(1 + (2 * channelIndex - 1) * (pad.pan ?? 0));
      const length = Math.min(source.length, (choke?.startFrame ?? frameCount) - startFrame);
      for (let frame = 0; frame < length; frame++) {
        mix[startFrame + frame] += source[frame] * gain * Math.min(1, (length - frame) / CHOKE_FRAMES);
      }
    }
    return (seconds: number) => mix[Math.round(seconds * SAMPLE_RATE)];
  });
  return renderSound(frameCount / SAMPLE_RATE, ...signals);
}

/** Synthesizes a source directory for `seedPack` and builds it as `npm run server:publish` does. */
export async function buildSeedPack(seedPack: SeedPack): Promise<BuiltPack> {
  const { listing, sounds, processSound = (channels) => channels } = seedPack;
  const source: PackSource = {
    ...listing,
    productId: `app.chopwax.pack.${listing.id}`,
    currency: 'USD',
    kits: [{ name: listing.name, pads: sounds.map(({ pad }, index) => ({ ...pad, file: `${index}.wav` })) }],
  };
  const audio = sounds.map(({ synthesizeSound }) => processSound(synthesizeSound()));
  const directory = await mkdtemp(join(tmpdir(), 'chopwax-seed-'));
  const fileSystem = createNodeFileSystem(directory);
  const writeSound = (path: string, channels: Float32Array[]) =>
    writeWavFile(fileSystem, path, createMemorySource(channels, SAMPLE_RATE, 24));
  try {
    await fileSystem.writeText(PACK_MANIFEST_NAME, JSON.stringify(source));
    await writeSound(PREVIEW_SOURCE_NAME, renderPreview(seedPack, audio));
    for (const [index, channels] of audio.entries()) await writeSound(`${index}.wav`, channels);
    return await buildPack(directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}
