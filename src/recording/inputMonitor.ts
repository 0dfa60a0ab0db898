import { measurePeak } from '@/src/dsp/peaks';
import type { InputBuffer } from '@/src/platform/audioInput';
import { createStore, patchState, type ReadableStore } from '@/src/utils/store';

export const MONITOR_BAR_SECONDS = 0.05;
const MAX_MONITOR_BAR_COUNT = 400;
/** Just under the largest 16-bit value. */
const CLIP_GAIN = 0.9999;

export interface MonitorState {
  /** The peak of each channel since the previous state. */
  channelPeaks: readonly number[];
  /** One peak per `MONITOR_BAR_SECONDS` of recent input, oldest first. */
  barPeaks: readonly number[];
  /** Stays true until `resetClip`. */
  hasClipped: boolean;
  /** Null before the first buffer. */
  sampleRate: number | null;
}

/** Measures the input for the meter and the live waveform. Its state changes at most once per bar. */
export interface InputMonitor extends ReadableStore<MonitorState> {
  processBuffer(buffer: InputBuffer): void;
  resetClip(): void;
}

export function createInputMonitor(): InputMonitor {
  const store = createStore<MonitorState>({ channelPeaks: [], barPeaks: [], hasClipped: false, sampleRate: null });
  let channelPeaks: number[] = [];
  let barPeak = 0;
  let barFrameCount = 0;

  function processBuffer({ channels, sampleRate }: InputBuffer): void {
    const framesPerBar = Math.round(MONITOR_BAR_SECONDS * sampleRate);
    const newBarPeaks: number[] = [];
    for (let startFrame = 0; startFrame < channels[0].length;) {
      const endFrame = Math.min(channels[0].length, startFrame + Math.max(0, framesPerBar - barFrameCount));
      const peaks = channels.map((channel) => measurePeak(channel, startFrame, endFrame));
      channelPeaks = peaks.map((peak, index) => Math.max(peak, channelPeaks[index] ?? 0));
      barPeak = Math.max(barPeak, ...peaks);
      barFrameCount += endFrame - startFrame;
      startFrame = endFrame;
      if (barFrameCount < framesPerBar) break;
      newBarPeaks.push(barPeak);
      barPeak = barFrameCount = 0;
    }
    if (newBarPeaks.length === 0) return;
    const { barPeaks, hasClipped } = store.getState();
    store.setState({
      channelPeaks,
      sampleRate,
      barPeaks: [...barPeaks, ...newBarPeaks].slice(-MAX_MONITOR_BAR_COUNT),
      hasClipped: hasClipped || Math.max(...channelPeaks) >= CLIP_GAIN,
    });
    channelPeaks = [];
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    processBuffer,
    resetClip: () => patchState(store, { hasClipped: false }),
  };
}
