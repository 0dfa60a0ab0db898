import { createDataView, decodeLatin1, type ByteSource } from '@/src/formats/bytes';

export const SAMPLE_TABLE_PATH = ['mdia', 'minf', 'stbl'];
const FIELD_BYTES = 44;

interface Box {
  bodyOffset: number;
  endOffset: number;
}

/** Returns the boxes inside `parent` that are reached through the given sequence of box types. */
export async function findBoxes(source: ByteSource, parent: Box, [type, ...childTypes]: string[]): Promise<Box[]> {
  if (type === undefined) return [parent];
  const boxes: Box[] = [];
  for (let offset = parent.bodyOffset; offset + 16 <= parent.endOffset;) {
    const header = await source.readBytes(offset, 16);
    const fields = createDataView(header);
    const hasLargeSize = fields.getUint32(0) === 1;
    const byteCount = (hasLargeSize ? Number(fields.getBigUint64(8)) : fields.getUint32(0)) || Infinity;
    const box = {
      bodyOffset: offset + (hasLargeSize ? 16 : 8),
      endOffset: Math.min(offset + byteCount, parent.endOffset),
    };
    if (decodeLatin1(header, 4, 4) === type) boxes.push(...(await findBoxes(source, box, childTypes)));
    offset = Math.max(box.bodyOffset, box.endOffset);
  }
  return boxes;
}

/** Returns the start of the body of the first box that `findBoxes` finds. */
export async function readBoxFields(source: ByteSource, parent: Box, types: string[]): Promise<Uint8Array> {
  return source.readBytes((await findBoxes(source, parent, types))[0].bodyOffset, FIELD_BYTES);
}

export async function findSoundTrack(source: ByteSource, file: Box): Promise<Box> {
  for (const track of await findBoxes(source, file, ['moov', 'trak'])) {
    if (decodeLatin1(await readBoxFields(source, track, ['mdia', 'hdlr']), 8, 4) === 'soun') return track;
  }
  throw new Error('The MP4 container has no track with the handler type soun');
}
