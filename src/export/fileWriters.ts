import { getBytesPerFrame, type BitDepth } from '@/src/dsp/pcm';
import { createId3Tag, createInfoFrame, updateCrc16 } from '@/src/formats/audio/mp3Tags';
import { createAcidChunk, createSamplerChunk, createWavHeader } from '@/src/formats/audio/wavChunks';
import { concatBytes } from '@/src/formats/bytes';
import type { ExportOptions } from '@/src/model/exportJob';
import type { Project } from '@/src/model/project';
import type { FileWriter } from '@/src/platform/fileSystem';
import type { Mp3Encoder } from '@/src/platform/mp3Encoder';
import { withResource } from '@/src/utils/tasks';

import type { OutputLevels, PcmBlock } from './encodeBlocks';

/** Returns all that the tags of a file may say about `project`. */
export function getTaggedFields({ name, bpm, timeSignature: { num, den } }: Project) {
  return { name, bpm, timeSignature: { num, den } };
}

export interface AudioFileRequest {
  project: ReturnType<typeof getTaggedFields>;
  options: ExportOptions;
  title: string;
  frameCount: number;
  /** Produces the file's stereo PCM at `bitDepth`. */
  streamPcm(bitDepth: BitDepth, writeBlock: (block: PcmBlock) => Promise<void>): Promise<OutputLevels>;
}

export interface WrittenFile extends OutputLevels {
  byteCount: number;
}

/** Writes a stereo WAV file with the chunks of `trailer` after its audio. */
export async function writeStereoWav(
  writer: FileWriter,
  { sampleRate, bitDepth }: Pick<ExportOptions, 'sampleRate' | 'bitDepth'>,
  { frameCount, streamPcm }: Pick<AudioFileRequest, 'frameCount' | 'streamPcm'>,
  trailer: Uint8Array = new Uint8Array(0),
): Promise<WrittenFile> {
  const format = { sampleRate, bitDepth, channelCount: 2 };
  const header = createWavHeader(format, frameCount, trailer.length);
  const getOffset = (frame: number) => header.length + frame * getBytesPerFrame(format);

  await writer.writeBytes(header, 0);
  // Silent blocks stay unwritten; writing the trailer after them fills the gaps with zeros.
  const levels = await streamPcm(bitDepth, async ({ startFrame, bytes, isSilent }) => {
    if (!isSilent || trailer.length === 0) await writer.writeBytes(bytes, getOffset(startFrame));
  });
  await writer.writeBytes(trailer, getOffset(frameCount));
  return { ...levels, byteCount: getOffset(frameCount) + trailer.length };
}

export function writeWavExport(writer: FileWriter, request: AudioFileRequest): Promise<WrittenFile> {
  const { project, options, frameCount } = request;
  const beatCount = Math.round((frameCount / options.sampleRate) * (project.bpm / 60));
  const loopChunks = options.tailMode === 'wrap' ? [createSamplerChunk(options.sampleRate, frameCount)] : [];
  const trailer = concatBytes(createAcidChunk(project.bpm, project.timeSignature, beatCount), ...loopChunks);
  return writeStereoWav(writer, options, request, trailer);
}

export function writeMp3Export(
  writer: FileWriter,
  encoder: Mp3Encoder,
  request: AudioFileRequest,
): Promise<WrittenFile> {
  const { options, frameCount } = request;
  const id3Tag = createId3Tag(request.title, request.project.bpm);
  const audioOffset = id3Tag.length + createInfoFrame(options, 0, 0, 0).length;
  let audioByteCount = 0;
  let audioCrc = 0;

  async function appendFrames(bytes: Uint8Array): Promise<void> {
    await writer.writeBytes(bytes, audioOffset + audioByteCount);
    audioByteCount += bytes.length;
    audioCrc = updateCrc16(audioCrc, bytes);
  }

  return withResource(
    encoder.openStream({ sampleRate: options.sampleRate, bitrate: options.bitrate }),
    async (stream) => {
      const levels = await request.streamPcm(32, async ({ bytes }) => appendFrames(await stream.encodeFrames(bytes)));
      await appendFrames(await stream.flushFrames());
      await writer.writeBytes(concatBytes(id3Tag, createInfoFrame(options, frameCount, audioByteCount, audioCrc)), 0);
      return { ...levels, byteCount: audioOffset + audioByteCount };
    },
  );
}
