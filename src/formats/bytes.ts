import { strFromU8, strToU8 } from 'fflate';

import { sumBy } from '@/src/utils/math';

/** Random access to a file. A read past the end returns fewer bytes. */
export interface ByteSource {
  byteCount: number;
  readBytes(offset: number, byteCount: number): Promise<Uint8Array>;
}

export function createByteSource(bytes: Uint8Array): ByteSource {
  return {
    byteCount: bytes.length,
    readBytes: async (offset, byteCount) => bytes.subarray(offset, offset + byteCount),
  };
}

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function decodeLatin1(bytes: Uint8Array, offset: number, length: number): string {
  return strFromU8(bytes.subarray(offset, offset + length), true);
}

export function encodeLatin1(text: string): Uint8Array {
  return strToU8(text, true);
}

/** Concatenates typed arrays as bytes. Multi-byte elements are little-endian on every supported platform. */
export function concatBytes(...parts: ArrayBufferView[]): Uint8Array {
  const bytes = new Uint8Array(sumBy(parts, (part) => part.byteLength));
  let offset = 0;
  for (const part of parts) {
    bytes.set(new Uint8Array(part.buffer, part.byteOffset, part.byteLength), offset);
    offset += part.byteLength;
  }
  return bytes;
}
