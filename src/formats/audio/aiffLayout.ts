import decodeAiff from '@audio/decode-aiff';

import { concatBytes, createDataView, decodeLatin1, encodeLatin1, type ByteSource } from '../bytes';
import { getLosslessBitDepth, listChunks, type AudioLayout, type LayoutFailure } from './container';

const COMMON_BODY_BYTES = 22;
const COMPRESSION_OFFSET = 18;
const SOUND_HEADER_BYTES = 8;
const IMA4_PACKET_FRAMES = 64;
const INTEGER_COMPRESSIONS = ['NONE', 'twos', 'sowt', 'in24', 'in32', 'raw '];

/** Bytes per block and channel of the compression types whose size does not follow from the bit depth. */
const BLOCK_WIDTHS = new Map([
  ['fl32', 4],
  ['fl64', 8],
  ['alaw', 1],
  ['ulaw', 1],
  ['ima4', 34],
]);

function createChunk(id: string, ...fields: Uint8Array[]): Uint8Array {
  const chunk = concatBytes(encodeLatin1(id), new Uint8Array(4), ...fields);
  createDataView(chunk).setUint32(4, chunk.length - 8);
  return chunk;
}

/** Reads a positive 80-bit extended float, to the precision of its upper 32 mantissa bits. */
function readExtendedFloat(view: DataView, offset: number): number {
  return view.getUint32(offset + 2) * 2 ** (view.getUint16(offset) - 16383 - 31);
}

export async function readAiffLayout(source: ByteSource, isAifc: boolean): Promise<AudioLayout | LayoutFailure> {
  const chunks = await listChunks(source, false);
  const commonChunk = chunks.get('COMM');
  const soundChunk = chunks.get('SSND');
  if (!commonChunk || !soundChunk || soundChunk.bodyOffset + SOUND_HEADER_BYTES > source.byteCount)
    return 'corrupt-audio';

  // The decoder receives this normalized copy in front of each run of blocks.
  const commonBody = new Uint8Array(COMMON_BODY_BYTES);
  commonBody.set(await source.readBytes(commonChunk.bodyOffset, Math.min(commonChunk.byteCount, COMMON_BODY_BYTES)));
  const common = createDataView(commonBody);
  const compression =
    isAifc && commonChunk.byteCount >= COMMON_BODY_BYTES ? decodeLatin1(commonBody, COMPRESSION_OFFSET, 4) : 'NONE';
  const isInteger = INTEGER_COMPRESSIONS.includes(compression);
  const blockWidth = isInteger ? Math.ceil(common.getUint16(6) / 8) : BLOCK_WIDTHS.get(compression.toLowerCase());
  if (!blockWidth || (isInteger && blockWidth > 4)) return 'unsupported-encoding';
  const decoderCompression =
    isInteger && (compression !== 'sowt' || blockWidth === 1) ? 'NONE' : compression.toLowerCase();
  commonBody.set(encodeLatin1(decoderCompression), COMPRESSION_OFFSET);
  const framesPerBlock = decoderCompression === 'ima4' ? IMA4_PACKET_FRAMES : 1;
  const bitsPerSample = framesPerBlock === 1 ? blockWidth * 8 : 16;
  common.setUint16(6, bitsPerSample);

  const channelCount = common.getUint16(0);
  const bytesPerBlock = blockWidth * channelCount;
  const headerByteCount =
    SOUND_HEADER_BYTES + createDataView(await source.readBytes(soundChunk.bodyOffset, 4)).getUint32(0);
  // Streaming writers and interrupted recorders leave both size fields at 0.
  const soundByteCount = soundChunk.byteCount || source.byteCount - soundChunk.bodyOffset;
  const declaredByteCount = common.getUint32(2) * bytesPerBlock || Infinity;
  // The decoder reads 8-bit samples as unsigned, which only the `raw ` type is.
  const isSigned8Bit = isInteger && blockWidth === 1 && compression !== 'raw ';

  return {
    sampleRate: Math.round(readExtendedFloat(common, 8)),
    channelCount,
    bitDepth: getLosslessBitDepth(bitsPerSample),
    dataOffset: soundChunk.bodyOffset + headerByteCount,
    dataByteCount: Math.min(declaredByteCount, soundByteCount - headerByteCount),
    bytesPerBlock,
    framesPerBlock,
    decodeBlocks(bytes) {
      common.setUint32(2, bytes.length / bytesPerBlock);
      const data = isSigned8Bit ? bytes.map((byte) => byte ^ 0x80) : bytes;
      const soundData = createChunk('SSND', new Uint8Array(SOUND_HEADER_BYTES), data);
      return decodeAiff(createChunk('FORM', encodeLatin1('AIFC'), createChunk('COMM', commonBody), soundData))
        .channelData;
    },
  };
}
