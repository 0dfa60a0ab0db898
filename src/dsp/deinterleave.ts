/** Splits interleaved `values` into one array per channel. */
export function deinterleaveChannels(values: Float32Array, channelCount: number): Float32Array[] {
  const frameCount = Math.floor(values.length / channelCount);
  return Array.from({ length: channelCount }, (_, channelIndex) => {
    const channel = new Float32Array(frameCount);
    for (let frame = 0; frame < frameCount; frame++) channel[frame] = values[frame * channelCount + channelIndex];
    return channel;
  });
}
