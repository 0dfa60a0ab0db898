import { encodePcm } from '@/src/dsp/encodePcm';
import { getBytesPerFrame, type PcmFormat } from '@/src/dsp/pcm';
import { createWavHeader } from '@/src/formats/audio/wavChunks';
import { concatBytes } from '@/src/formats/bytes';
import { MAX_SAMPLE_SECONDS } from '@/src/model/limits';
import type { FileSystem, FileWriter } from '@/src/platform/fileSystem';
import { writeFileBytes } from '@/src/storage/files';
import { getTakePath, TEMPORARY_DIRECTORY } from '@/src/storage/paths';
import { addChunkPeaks, createPeakArray } from '@/src/storage/samplePeaks';
import { createSerialQueue } from '@/src/utils/tasks';
import { createUuid } from '@/src/utils/uuid';

const MANIFEST_RESERVE_BYTES = 65536;

export interface TakeWriter {
  takeId: string;
  /** The peaks of the appended frames, followed by zeros. */
  peaks: Float32Array;
  getSeconds(): number;
  /** Queues `channels` for writing. Frames past the length limit are dropped. */
  appendFrames(channels: readonly Float32Array[]): void;
  /** Waits for the queued writes. */
  close(): Promise<void>;
}

/**
 * Streams a take to a WAV file that is readable after every write. Space for the sample's peaks and manifest is reserved
 * until `close`, so a take that fills the disk can still be stored. `onError` runs once; later frames are dropped.
 */
export function createTakeWriter(
  fileSystem: FileSystem,
  format: PcmFormat,
  onError: (error: unknown) => void,
): TakeWriter {
  const takeId = createUuid();
  const reservePath = `${TEMPORARY_DIRECTORY}/${takeId}`;
  const maxFrameCount = MAX_SAMPLE_SECONDS * format.sampleRate;
  const peaks = createPeakArray(maxFrameCount);
  const enqueueOperation = createSerialQueue();
  const pendingChunks: Uint8Array[] = [];
  let writer: FileWriter | undefined;
  let frameCount = 0;
  let hasFailed = false;

  async function openFile(): Promise<FileWriter> {
    await writeFileBytes(fileSystem, reservePath, new Uint8Array(peaks.byteLength + MANIFEST_RESERVE_BYTES));
    return fileSystem.openWriter(getTakePath(takeId));
  }

  /** Writes all pending chunks together, so slow writes do not fall behind the input. */
  async function flushChunks(): Promise<void> {
    const bytes = concatBytes(...pendingChunks.splice(0));
    if (hasFailed || bytes.length === 0) return;
    const header = createWavHeader(format, frameCount);
    const offset = header.length + frameCount * getBytesPerFrame(format) - bytes.length;
    try {
      writer ??= await openFile();
      // The header goes first: readers accept a truncated file, but ignore data past the declared size.
      await writer.writeBytes(header, 0);
      await writer.writeBytes(bytes, offset);
    } catch (error) {
      hasFailed = true;
      onError(error);
    }
  }

  return {
    takeId,
    peaks,
    getSeconds: () => frameCount / format.sampleRate,
    appendFrames(allChannels) {
      const startFrame = frameCount;
      const channels = allChannels.map((channel) => channel.subarray(0, maxFrameCount - startFrame));
      if (channels[0].length === 0) return;
      frameCount += channels[0].length;
      addChunkPeaks(peaks, channels, startFrame);
      pendingChunks.push(encodePcm(channels, format));
      void enqueueOperation(flushChunks);
    },
    close: () =>
      enqueueOperation(async () => {
        await writer?.close();
        await fileSystem.deletePath(reservePath);
      }),
  };
}
