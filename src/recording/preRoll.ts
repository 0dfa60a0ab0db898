import type { InputBuffer } from '@/src/platform/audioInput';

const PRE_ROLL_SECONDS = 0.1;

const getPreRollFrames = (sampleRate: number) => Math.round(PRE_ROLL_SECONDS * sampleRate);

export function hasSameFormat(first: InputBuffer, second: InputBuffer): boolean {
  return first.sampleRate === second.sampleRate && first.channels.length === second.channels.length;
}

/** Returns `buffer` preceded by the last 100 ms of `history`. */
export function extendHistory(history: InputBuffer | null, buffer: InputBuffer): InputBuffer {
  if (!history || !hasSameFormat(history, buffer)) return buffer;
  const channels = buffer.channels.map((channel, index) => {
    const preRoll = history.channels[index].subarray(-getPreRollFrames(buffer.sampleRate));
    const joinedChannel = new Float32Array(preRoll.length + channel.length);
    joinedChannel.set(preRoll);
    joinedChannel.set(channel, preRoll.length);
    return joinedChannel;
  });
  return { ...buffer, channels };
}

/**
 * Searches `buffer`, which is the end of `history`, for the first frame that reaches `thresholdGain` on any channel.
 * Returns the audio from 100 ms before that frame, or null if there is no such frame.
 */
export function findTriggeredFrames(
  history: InputBuffer,
  buffer: InputBuffer,
  thresholdGain: number,
): Float32Array[] | null {
  const triggerFrames = buffer.channels
    .map((channel) => channel.findIndex((value) => Math.abs(value) >= thresholdGain))
    .filter((frame) => frame >= 0);
  if (triggerFrames.length === 0) return null;
  const frameCount = buffer.channels[0].length - Math.min(...triggerFrames) + getPreRollFrames(buffer.sampleRate);
  return history.channels.map((channel) => channel.subarray(-frameCount));
}
