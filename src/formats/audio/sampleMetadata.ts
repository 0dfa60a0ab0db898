import { MIN_LOOP_FRAMES, PAD_COUNT } from '@/src/model/limits';
import { sourceBpmSchema, type Sample } from '@/src/model/sample';
import { roundToMultiple } from '@/src/utils/math';

import { createDataView, decodeLatin1, type ByteSource } from '../bytes';
import { listChunks } from './container';

export type SampleMetadata = Pick<Sample, 'bpm' | 'isOneShot' | 'loop' | 'cutFrames'>;

/** Returns the body of the chunk `id`, which is empty if the file has none. */
type ChunkReader = (id: string) => Promise<DataView>;

const MAX_CHUNK_BYTES = 2 ** 16;
const ACID = { byteCount: 24, oneShotFlag: 1, tempoOffset: 20 };
const SAMPLER = { loopCountOffset: 28, headerBytes: 36, loopBytes: 24 };
const CUE = { headerBytes: 4, pointBytes: 24, frameOffset: 20 };
const INSTRUMENT = { byteCount: 20, sustainLoopOffset: 8 };
const MIN_MARKER_BYTES = 7;

function parseAcidChunk(acid: DataView): SampleMetadata {
  if (acid.byteLength < ACID.byteCount) return {};
  return acid.getUint32(0, true) & ACID.oneShotFlag
    ? { isOneShot: true }
    : { bpm: roundToMultiple(acid.getFloat32(ACID.tempoOffset, true), 0.001) };
}

function parseSamplerLoop(sampler: DataView): Sample['loop'] {
  const { loopCountOffset, headerBytes, loopBytes } = SAMPLER;
  if (sampler.byteLength < headerBytes + loopBytes || sampler.getUint32(loopCountOffset, true) === 0) return undefined;
  // The stored end frame is inclusive.
  return {
    startFrame: sampler.getUint32(headerBytes + 8, true),
    endFrame: sampler.getUint32(headerBytes + 12, true) + 1,
  };
}

function parseCueFrames(cue: DataView): number[] {
  const storedCount = Math.floor((cue.byteLength - CUE.headerBytes) / CUE.pointBytes);
  return Array.from({ length: storedCount > 0 ? Math.min(storedCount, cue.getUint32(0, true)) : 0 }, (_, index) =>
    cue.getUint32(CUE.headerBytes + index * CUE.pointBytes + CUE.frameOffset, true),
  );
}

async function readWavMetadata(readChunk: ChunkReader): Promise<SampleMetadata> {
  return {
    ...parseAcidChunk(await readChunk('acid')),
    loop: parseSamplerLoop(await readChunk('smpl')),
    cutFrames: parseCueFrames(await readChunk('cue ')),
  };
}

async function readAiffMetadata(readChunk: ChunkReader): Promise<SampleMetadata> {
  const markers = await readChunk('MARK');
  const framesById = new Map<number, number>();
  // A marker ends with its name, a Pascal string that is padded to an even size.
  for (
    let offset = 2;
    offset + MIN_MARKER_BYTES <= markers.byteLength;
    offset += MIN_MARKER_BYTES + (markers.getUint8(offset + 6) | 1)
  )
    framesById.set(markers.getUint16(offset), markers.getUint32(offset + 2));
  const cutFrames = [...framesById.values()];
  const instrument = await readChunk('INST');
  if (instrument.byteLength < INSTRUMENT.byteCount) return { cutFrames };
  const [playMode, startId, endId] = [0, 2, 4].map((offset) =>
    instrument.getUint16(INSTRUMENT.sustainLoopOffset + offset),
  );
  const loop = { startFrame: framesById.get(startId) ?? 0, endFrame: framesById.get(endId) ?? 0 };
  return { cutFrames, loop: playMode === 0 ? undefined : loop };
}

/**
 * Returns the tempo, loop and markers that a WAV or AIFF file of `frameCount` frames states. A value that does not fit
 * the audio is omitted, and so are markers that only delimit the loop.
 */
export async function readSampleMetadata(source: ByteSource, frameCount: number): Promise<SampleMetadata> {
  const formType = decodeLatin1(await source.readBytes(0, 12), 8, 4);
  const isWav = formType === 'WAVE';
  if (!isWav && !formType.startsWith('AIF')) return {};
  const chunks = await listChunks(source, isWav);
  const stated = await (isWav ? readWavMetadata : readAiffMetadata)(async (id) => {
    const chunk = chunks.get(id);
    return createDataView(
      chunk ? await source.readBytes(chunk.bodyOffset, Math.min(chunk.byteCount, MAX_CHUNK_BYTES)) : new Uint8Array(0),
    );
  });

  const loop = stated.loop && { ...stated.loop, endFrame: Math.min(stated.loop.endFrame, frameCount) };
  const cutFrames = [...new Set(stated.cutFrames)]
    .filter((frame) => frame > 0 && frame < frameCount - 1)
    .sort((first, second) => first - second);
  const loopFrames = loop ? [loop.startFrame, loop.endFrame - 1, loop.endFrame] : [];
  return {
    ...(stated.isOneShot && { isOneShot: true }),
    ...(stated.bpm && sourceBpmSchema.safeParse(stated.bpm).success && { bpm: stated.bpm }),
    ...(loop && loop.endFrame - loop.startFrame >= MIN_LOOP_FRAMES && { loop }),
    ...(cutFrames.some((frame) => !loopFrames.includes(frame)) && { cutFrames: cutFrames.slice(0, PAD_COUNT - 1) }),
  };
}
