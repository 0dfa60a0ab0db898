import type { PcmSource } from '@/src/dsp/pcm';
import { resampleSource } from '@/src/dsp/resample';
import type { EngineSource } from '@/src/platform/audioBackend';
import { convertMsToFrames } from '@/src/sequencing/voices';
import { clamp } from '@/src/utils/math';

import { COMMAND_LEAD_FRAMES, convertFrameToTime, getCurrentFrame } from './contextTime';
import type { LiveEngine, LiveOutput } from './liveEngine';

/** A chunk outlasts a render of the screen, yet is decoded or resampled within one time slice on Hermes. */
const CHUNK_FRAMES = { decoded: 32768, resampled: 8192 };
const LOOKAHEAD_MS = 1000;
const STOP_FADE_MS = 5;

export interface Audition {
  /** Returns the fraction of the audio that has played. */
  getProgress(): number;
  stop(): void;
}

/**
 * Streams `source` to `output` in gapless chunks, so it starts at once at any length. `onEnded` runs at its end, after
 * an interruption, or with the error of a failed read. It does not run after `stop`.
 */
export function startAudition(
  engine: LiveEngine,
  output: LiveOutput,
  source: PcmSource,
  onEnded: (error?: unknown) => void,
): Audition {
  const { context, destination } = output;
  const { sampleRate } = context;
  const audio = source.sampleRate === sampleRate ? source : resampleSource(source, sampleRate);
  const convertToTime = (frame: number) => convertFrameToTime(frame, sampleRate);
  const level = context.createGain();
  const chunks: { node: EngineSource; endFrame: number }[] = [];
  /** The context frame of the first frame of `audio`. A late read moves it forward. */
  let originFrame = -Infinity;
  let scheduledCount = 0;
  let isReading = false;
  let isStopped = false;

  async function scheduleChunk(): Promise<void> {
    isReading = true;
    const frameCount = Math.min(
      CHUNK_FRAMES[audio === source ? 'decoded' : 'resampled'],
      audio.frameCount - scheduledCount,
    );
    const channels = await audio.readFrames(scheduledCount, frameCount);
    isReading = false;
    if (isStopped || engine.getRunningOutput() !== output) return;
    const buffer = context.createBuffer(channels.length, frameCount, sampleRate);
    channels.forEach((channel, index) => buffer.getChannelData(index).set(channel));
    const node = context.createBufferSource();
    node.buffer = buffer;
    node.connect(level);
    originFrame = Math.max(originFrame, getCurrentFrame(context) + 2 * COMMAND_LEAD_FRAMES - scheduledCount);
    node.start(convertToTime(originFrame + scheduledCount));
    scheduledCount += frameCount;
    chunks.push({ node, endFrame: originFrame + scheduledCount });
  }

  function stop(): void {
    if (isStopped) return;
    isStopped = true;
    if (context.state === 'closed') return;
    const fadeFrame = getCurrentFrame(context) + COMMAND_LEAD_FRAMES;
    const stopFrame = fadeFrame + convertMsToFrames(STOP_FADE_MS, sampleRate);
    level.gain.setValueAtTime(1, convertToTime(fadeFrame));
    level.gain.linearRampToValueAtTime(0, convertToTime(stopFrame));
  }

  function finish(error?: unknown): void {
    if (isStopped) return;
    stop();
    onEnded(error);
  }

  /** Chunks that are queued at a stop play out silently, because the phone's engine leaks a source that has not ended. */
  function processChunks(): void {
    const currentFrame = getCurrentFrame(context);
    while (chunks.length > 0 && chunks[0].endFrame + COMMAND_LEAD_FRAMES <= currentFrame)
      chunks.shift()?.node.disconnect(level);
    const queuedFrames = originFrame + scheduledCount - currentFrame;
    const isComplete = scheduledCount === audio.frameCount;
    if (engine.getRunningOutput() !== output || (isComplete && queuedFrames <= 0)) finish();
    if (isStopped && (chunks.length === 0 || context.state === 'closed')) {
      level.disconnect(destination);
      removeListener();
    }
    if (!isStopped && !isReading && !isComplete && queuedFrames < convertMsToFrames(LOOKAHEAD_MS, sampleRate))
      scheduleChunk().catch(finish);
  }

  level.connect(destination);
  const removeListener = engine.addProcessListener(processChunks);
  processChunks();
  return {
    stop,
    getProgress: () => clamp(getCurrentFrame(context) - originFrame, 0, scheduledCount) / audio.frameCount,
  };
}
