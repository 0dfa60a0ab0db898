import { UserError } from '@/src/utils/errors';

import { createDataView, decodeLatin1 } from '../bytes';
import { CHUNK_HEADER_BYTES, CHUNK_LENGTH_OFFSET, FILE_HEADER_BYTES } from './midiConstants';

/** An RMID or MacBinary wrapper precedes the file header by less than this. */
const MAX_WRAPPER_BYTES = 1024;

export function createCorruptMidiError(detail: string, cause?: unknown): UserError {
  return new UserError('corrupt-midi', `This MIDI file is damaged: ${detail}.`, { cause });
}

/** Returns the header chunk and the track chunks of a Standard MIDI File, without wrappers and unknown chunks. */
export function splitMidiChunks(bytes: Uint8Array): { headerChunk: Uint8Array; trackChunks: Uint8Array[] } {
  const view = createDataView(bytes);
  let offset = decodeLatin1(bytes, 0, MAX_WRAPPER_BYTES).indexOf('MThd');
  if (offset < 0) throw new UserError('not-midi', 'This isn’t a MIDI file. Choose a file that ends in .mid.');

  function readChunk(): Uint8Array {
    const hasHeader = offset + CHUNK_HEADER_BYTES <= bytes.length;
    const endOffset = hasHeader ? offset + CHUNK_HEADER_BYTES + view.getUint32(offset + CHUNK_LENGTH_OFFSET) : Infinity;
    if (endOffset > bytes.length) throw createCorruptMidiError('its end is missing');
    return bytes.subarray(offset, (offset = endOffset));
  }

  const headerChunk = readChunk();
  if (headerChunk.length < FILE_HEADER_BYTES) throw createCorruptMidiError('its header is incomplete');
  const trackCount = createDataView(headerChunk).getUint16(10);
  const trackChunks: Uint8Array[] = [];
  while (trackChunks.length < trackCount) {
    const chunk = readChunk();
    if (decodeLatin1(chunk, 0, 4) === 'MTrk') trackChunks.push(chunk);
  }
  return { headerChunk, trackChunks };
}
