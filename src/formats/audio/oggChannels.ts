/** The Ogg channel for each position of the WAV order, by channel count. */
const OGG_CHANNEL_INDEXES: Record<number, number[] | undefined> = {
  3: [0, 2, 1],
  5: [0, 2, 1, 3, 4],
  6: [0, 2, 1, 5, 3, 4],
  7: [0, 2, 1, 6, 5, 3, 4],
  8: [0, 2, 1, 7, 5, 6, 3, 4],
};

/** Returns the index under which Vorbis and Opus store the channel that a WAV file has at `wavIndex`. */
export function getOggChannelIndex(wavIndex: number, channelCount: number): number {
  return OGG_CHANNEL_INDEXES[channelCount]?.[wavIndex] ?? wavIndex;
}
