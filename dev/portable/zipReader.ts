import { Inflate, ZipPassThrough } from 'fflate';

import { createDataView, decodeLatin1, type ByteSource } from '@/src/formats/bytes';
import { CorruptZipError, type ZipEntry } from '@/src/platform/fileExchange';
import type { FileWriter } from '@/src/platform/fileSystem';
import { yieldIfDue } from '@/src/utils/tasks';

/* fflate reads a central directory only from a zip that is wholly in memory. Offsets follow PKWARE's APPNOTE 4.3. */

const END_RECORD = { signature: 0x06054b50, byteCount: 22, maxCommentBytes: 0xffff };
const ZIP64_LOCATOR = { signature: 0x07064b50, byteCount: 20 };
const ZIP64_END_RECORD_BYTES = 56;
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_MARKER = 0xffffffff;
const CENTRAL_HEADER = { signature: 0x02014b50, byteCount: 46 };
const LOCAL_HEADER = { signature: 0x04034b50, byteCount: 30 };
const METHODS = { stored: 0, deflate: 8 };
/** Deflate expands at most 1032 times, so one chunk inflates to at most 68 MB. */
const CHUNK_BYTES = 2 ** 16;

interface StoredEntry extends ZipEntry {
  method: number;
  crc: number;
  compressedByteCount: number;
  headerOffset: number;
}

/** Runs `parse`, which reads untrusted offsets or data, and reports its failure as corruption. */
function parseZipData<Result>(parse: () => Result): Result {
  try {
    return parse();
  } catch (cause) {
    throw new CorruptZipError('The zip data is malformed', { cause });
  }
}

async function readView(source: ByteSource, offset: number, byteCount: number): Promise<DataView> {
  if (offset + byteCount > source.byteCount)
    throw new CorruptZipError(`${byteCount} bytes at offset ${offset} exceed the file size ${source.byteCount}`);
  return createDataView(await source.readBytes(offset, byteCount));
}

function getUint64(view: DataView, offset: number): number {
  return Number(view.getBigUint64(offset, true));
}

async function readDirectoryView(source: ByteSource): Promise<DataView> {
  const tailByteCount = Math.min(
    source.byteCount,
    ZIP64_LOCATOR.byteCount + END_RECORD.byteCount + END_RECORD.maxCommentBytes,
  );
  const tail = await readView(source, source.byteCount - tailByteCount, tailByteCount);
  let endOffset = tailByteCount - END_RECORD.byteCount;
  while (endOffset >= 0 && tail.getUint32(endOffset, true) !== END_RECORD.signature) endOffset--;
  if (endOffset < 0) throw new CorruptZipError('The end of central directory record is missing');
  const locatorOffset = endOffset - ZIP64_LOCATOR.byteCount;
  if (locatorOffset < 0 || tail.getUint32(locatorOffset, true) !== ZIP64_LOCATOR.signature)
    return readView(source, tail.getUint32(endOffset + 16, true), tail.getUint32(endOffset + 12, true));
  const record = await readView(source, getUint64(tail, locatorOffset + 8), ZIP64_END_RECORD_BYTES);
  return readView(source, getUint64(record, 48), getUint64(record, 40));
}

/** macOS writes UTF-8 names without setting the UTF-8 flag, so the flag is ignored. */
function decodeName(bytes: Uint8Array): string {
  const name = new TextDecoder().decode(bytes);
  return name.includes('\ufffd') ? decodeLatin1(bytes, 0, bytes.length) : name;
}

function parseCentralHeader(view: DataView, offset: number): { entry: StoredEntry; nextOffset: number } {
  if (view.getUint32(offset, true) !== CENTRAL_HEADER.signature)
    throw new Error(`No central header at offset ${offset}`);
  const nameOffset = offset + CENTRAL_HEADER.byteCount;
  const extraOffset = nameOffset + view.getUint16(offset + 28, true);
  const commentOffset = extraOffset + view.getUint16(offset + 30, true);
  let fieldOffset = extraOffset;
  while (fieldOffset + 4 <= commentOffset && view.getUint16(fieldOffset, true) !== ZIP64_EXTRA_FIELD_ID)
    fieldOffset += 4 + view.getUint16(fieldOffset + 2, true);
  let zip64ValueCount = 0;
  const [byteCount, compressedByteCount, headerOffset] = [24, 20, 42].map((valueOffset) => {
    const value = view.getUint32(offset + valueOffset, true);
    return value === ZIP64_MARKER ? getUint64(view, fieldOffset + 4 + 8 * zip64ValueCount++) : value;
  });
  const path = decodeName(new Uint8Array(view.buffer, view.byteOffset + nameOffset, extraOffset - nameOffset));
  const entry = {
    path,
    byteCount,
    compressedByteCount,
    headerOffset,
    isDirectory: /[/\\]$/.test(path),
    isEncrypted: (view.getUint16(offset + 8, true) & 1) === 1,
    method: view.getUint16(offset + 10, true),
    crc: view.getInt32(offset + 16, true),
  };
  return { entry, nextOffset: commentOffset + view.getUint16(offset + 32, true) };
}

export async function readCentralDirectory(source: ByteSource): Promise<StoredEntry[]> {
  const view = await readDirectoryView(source);
  const entries: StoredEntry[] = [];
  for (let offset = 0; offset < view.byteLength;) {
    const { entry, nextOffset } = parseZipData(() => parseCentralHeader(view, offset));
    entries.push(entry);
    offset = nextOffset;
    await yieldIfDue();
  }
  return entries;
}

/** Streams `entry` to `writer`. Data that exceeds the declared size or fails the CRC-32 is corrupt. */
export async function extractEntry(
  source: ByteSource,
  entry: StoredEntry,
  writer: FileWriter,
  signal?: AbortSignal,
): Promise<void> {
  const header = await readView(source, entry.headerOffset, LOCAL_HEADER.byteCount);
  if (header.getUint32(0, true) !== LOCAL_HEADER.signature || !Object.values(METHODS).includes(entry.method))
    throw new CorruptZipError(`${entry.path} has no local header or uses the unsupported method ${entry.method}`);
  const dataOffset =
    entry.headerOffset + LOCAL_HEADER.byteCount + header.getUint16(26, true) + header.getUint16(28, true);
  const endOffset = Math.min(dataOffset + entry.compressedByteCount, source.byteCount);

  const pendingChunks: Uint8Array[] = [];
  const checksum = new ZipPassThrough(entry.path);
  checksum.ondata = (_error, chunk) => pendingChunks.push(chunk);
  const decoder =
    entry.method === METHODS.deflate ? new Inflate((chunk, isFinal) => checksum.push(chunk, isFinal)) : checksum;
  let writtenByteCount = 0;
  for (let offset = dataOffset; offset < endOffset; offset += CHUNK_BYTES) {
    const bytes = await source.readBytes(offset, Math.min(CHUNK_BYTES, endOffset - offset));
    parseZipData(() => decoder.push(bytes, offset + CHUNK_BYTES >= endOffset));
    for (const chunk of pendingChunks.splice(0)) {
      if (writtenByteCount + chunk.length > entry.byteCount)
        throw new CorruptZipError(`${entry.path} exceeds its declared size of ${entry.byteCount} bytes`);
      await writer.writeBytes(chunk, writtenByteCount);
      writtenByteCount += chunk.length;
    }
    await yieldIfDue(signal);
  }
  if (writtenByteCount !== entry.byteCount || (writtenByteCount > 0 && checksum.crc !== entry.crc))
    throw new CorruptZipError(`${entry.path} differs from its declared size or CRC-32`);
}
