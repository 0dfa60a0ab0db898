/**
 * Returns `values.subarray(startIndex, endIndex)`, for indexes that are not negative. Hermes's `subarray` allocates and
 * discards a buffer as long as the view, which makes it up to 150 times slower.
 */
export function createView(values: Float32Array, startIndex: number, endIndex = Infinity): Float32Array {
  const { buffer, byteOffset, length } = values;
  const end = endIndex < length ? endIndex : length;
  const start = startIndex < end ? startIndex : end;
  return new Float32Array(buffer, byteOffset + start * Float32Array.BYTES_PER_ELEMENT, end - start);
}
