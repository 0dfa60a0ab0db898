import { createHash, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import decodeWav from '@audio/decode-wav';
import { zipSync } from 'fflate';
import { createMp3Encoder } from 'wasm-media-encoders';
import * as z from 'zod';

import {
  PACK_MANIFEST_NAME,
  packKitSchema,
  packSchema,
  type PackManifest,
  type PackWaveform,
} from '@/src/store/api/contract';

import type { packs } from '../database/schema';

export const PREVIEW_SOURCE_NAME = 'preview.wav';
const MAX_SOUND_SECONDS = 600;
const MAX_PREVIEW_SECONDS = 60;
const SOUND_PEAK_COUNT = 28;
const PREVIEW_PEAK_COUNT = 160;

const packSourceSchema = packSchema
  .pick({
    id: true,
    name: true,
    productId: true,
    priceMinor: true,
    currency: true,
    genre: true,
    description: true,
    artwork: true,
  })
  .extend({ kits: z.array(packKitSchema.omit({ id: true })).min(1) });

export type PackSource = z.input<typeof packSourceSchema>;

export interface BuiltPack extends Omit<typeof packs.$inferSelect, 'version' | 'createdAt'> {
  archive: Uint8Array;
  previewMp3: Uint8Array;
}

async function readWav(path: string, maxSeconds: number) {
  const bytes = await readFile(path);
  try {
    const { channelData, sampleRate } = await decodeWav(new Uint8Array(bytes));
    const seconds = channelData[0].length / sampleRate;
    if (channelData.length > 2 || !(seconds > 0 && seconds <= maxSeconds))
      throw new RangeError(`It has ${channelData.length} channels and lasts ${seconds} s`);
    return { bytes, channelData, sampleRate, seconds };
  } catch (cause) {
    throw new Error(`${path} is not a mono or stereo WAV file of at most ${maxSeconds} s: ${cause}`);
  }
}

type Wav = Awaited<ReturnType<typeof readWav>>;

function measureWaveform({ channelData, seconds }: Wav, peakCount: number): PackWaveform {
  const peaks = new Array<number>(peakCount).fill(0);
  for (const channel of channelData) {
    channel.forEach((value, frame) => {
      const index = Math.floor((frame * peakCount) / channel.length);
      peaks[index] = Math.max(peaks[index], Math.abs(value));
    });
  }
  const maxPeak = Math.max(...peaks) || 1;
  return { seconds: Math.ceil(seconds * 1000) / 1000, peaks: peaks.map((peak) => Math.round((100 * peak) / maxPeak)) };
}

async function encodePreview({ channelData, sampleRate }: Wav): Promise<Uint8Array> {
  const encoder = await createMp3Encoder();
  encoder.configure({ channels: channelData.length === 1 ? 1 : 2, sampleRate, bitrate: 160 });
  // The encoder reuses its output buffer, so the first result is copied before the second call.
  return Buffer.concat([Buffer.from(encoder.encode(channelData)), encoder.finalize()]);
}

async function readPackSource(path: string) {
  // TextDecoder removes a byte order mark.
  const text = new TextDecoder().decode(await readFile(path));
  try {
    return packSourceSchema.parse(JSON.parse(text));
  } catch (error) {
    throw new Error(`${path} is invalid:\n${error instanceof z.ZodError ? z.prettifyError(error) : error}`);
  }
}

/** Validates a pack's source directory and builds its archive, preview and catalog entry. */
export async function buildPack(sourceDirectory: string): Promise<BuiltPack> {
  const source = await readPackSource(join(sourceDirectory, PACK_MANIFEST_NAME));
  const { id, productId, kits, ...details } = source;
  const preview = await readWav(join(sourceDirectory, PREVIEW_SOURCE_NAME), MAX_PREVIEW_SECONDS);
  const hash = createHash('sha256').update(JSON.stringify(source)).update(preview.bytes);

  const entries: Record<string, Uint8Array> = {};
  const sounds: BuiltPack['listing']['sounds'] = [];
  const manifest: PackManifest = { packId: id, kits: [] };
  for (const kit of kits) {
    const pads = [];
    for (const pad of kit.pads) {
      const wav = await readWav(join(sourceDirectory, pad.file), MAX_SOUND_SECONDS);
      const file = `${sounds.length}.wav`;
      hash.update(wav.bytes);
      entries[file] = wav.bytes;
      sounds.push({ name: pad.name, ...measureWaveform(wav, SOUND_PEAK_COUNT) });
      pads.push({ ...pad, file });
    }
    manifest.kits.push({ id: randomUUID(), name: kit.name, pads });
  }
  const archive = zipSync({ [PACK_MANIFEST_NAME]: Buffer.from(JSON.stringify(manifest)), ...entries });
  return {
    id,
    productId,
    archive,
    contentHash: hash.digest('hex'),
    previewMp3: await encodePreview(preview),
    listing: {
      ...details,
      sounds,
      sampleCount: sounds.length,
      sizeBytes: archive.length,
      preview: measureWaveform(preview, PREVIEW_PEAK_COUNT),
    },
  };
}
