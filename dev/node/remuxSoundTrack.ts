import { concatBytes, createByteSource, createDataView, encodeLatin1 } from '@/src/formats/bytes';

import { findBoxes, findSoundTrack, SAMPLE_TABLE_PATH } from '../portable/mp4Boxes';

const BOX_HEADER_BYTES = 8;

function createBox(type: string, ...parts: Uint8Array[]): Uint8Array {
  const box = concatBytes(new Uint8Array(4), encodeLatin1(type), ...parts);
  createDataView(box).setUint32(0, box.length);
  return box;
}

/**
 * node-web-audio-api cannot seek and decodes only the first track. Returns an MP4 file that starts with the description
 * of the sound track alone and has all of `bytes` as its media data. Modifies `bytes`.
 */
export async function remuxSoundTrack(bytes: Uint8Array): Promise<Uint8Array> {
  const source = createByteSource(bytes);
  const file = { bodyOffset: 0, endOffset: bytes.length };
  const track = await findSoundTrack(source, file);
  const [movieHeader] = await findBoxes(source, file, ['moov', 'mvhd']);
  const copyBox = (type: string, box: typeof file) => createBox(type, bytes.subarray(box.bodyOffset, box.endOffset));
  const createHeader = () =>
    concatBytes(
      createBox('ftyp', encodeLatin1('M4A \0\0\0\0')),
      createBox('moov', copyBox('mvhd', movieHeader), copyBox('trak', track)),
    );

  const shift = createHeader().length + BOX_HEADER_BYTES;
  const view = createDataView(bytes);
  for (const [type, entryBytes] of [
    ['stco', 4],
    ['co64', 8],
  ] as const) {
    for (const { bodyOffset, endOffset } of await findBoxes(source, track, [...SAMPLE_TABLE_PATH, type])) {
      // A file that fits in memory uses only the low word of each chunk offset.
      for (let offset = bodyOffset + 4 + entryBytes; offset < endOffset; offset += entryBytes)
        view.setUint32(offset, view.getUint32(offset) + shift);
    }
  }
  return concatBytes(createHeader(), createBox('mdat', bytes));
}
