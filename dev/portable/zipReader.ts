import { Reader, ZipReader, type Entry, type FileEntry } from '@zip.js/zip.js';

import type { ByteSource } from '@/src/formats/bytes';
import { CorruptZipError } from '@/src/platform/fileExchange';
import type { FileWriter } from '@/src/platform/fileSystem';
import { yieldIfDue } from '@/src/utils/tasks';

class ByteSourceReader extends Reader<ByteSource> {
  constructor(private readonly source: ByteSource) {
    super(source);
    this.size = source.byteCount;
  }

  override readUint8Array(offset: number, byteCount: number): Promise<Uint8Array> {
    return this.source.readBytes(offset, byteCount);
  }
}

/** Names are not validated here, because `withExtractedArchive` does that for every platform. */
export async function readZipEntries(source: ByteSource): Promise<Entry[]> {
  const reader = new ZipReader(new ByteSourceReader(source), {
    strictness: 'tolerant',
    checkCrc32: true,
    useWebWorkers: false,
  });
  const entries: Entry[] = [];
  try {
    for await (const entry of reader.getEntriesGenerator()) {
      entries.push(entry);
      await yieldIfDue();
    }
  } catch (cause) {
    throw new CorruptZipError('The central directory is unreadable', { cause });
  }
  return entries;
}

/** Streams `entry` to `writer`. Data that exceeds the declared size or fails the CRC-32 is corrupt. */
export async function extractEntry(entry: FileEntry, writer: FileWriter, signal?: AbortSignal): Promise<void> {
  let offset = 0;
  let writing = Promise.resolve();
  async function writeChunk(chunk: Uint8Array): Promise<void> {
    await writer.writeBytes(chunk, offset);
    offset += chunk.length;
    await yieldIfDue(signal);
  }
  try {
    await entry.getData(new WritableStream({ write: (chunk) => (writing = writeChunk(chunk)) }));
  } catch (cause) {
    // A failed or cancelled write is not corruption.
    await writing;
    throw new CorruptZipError(`${entry.filename} is unreadable`, { cause });
  }
}
