import type { ByteSource } from '@/src/formats/bytes';

export function createBlobSource(blob: Blob): ByteSource {
  return {
    byteCount: blob.size,
    readBytes: async (offset, byteCount) => new Uint8Array(await blob.slice(offset, offset + byteCount).arrayBuffer()),
  };
}
