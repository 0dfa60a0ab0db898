import type { EngineBuffer, EngineContext, EngineGain, EngineNode, EngineSource } from '@/src/platform/audioBackend';

import { convertFrameToTime, getCurrentFrame } from './contextTime';

const CLICK_SECONDS = 0.04;
const CLICK_GAIN = 0.6;
const DOWNBEAT_HZ = 1760;
const BEAT_HZ = 1175;

/** Frames are context frames. */
export interface Metronome {
  /** Ignores a click that is not later than all scheduled ones. */
  scheduleClick(startFrame: number, isDownbeat: boolean): void;
  /** Silences the clicks that start at or after `fromFrame`. */
  cancelClicks(fromFrame: number): void;
}

function synthesizeBeep(context: EngineContext, frequencyHz: number): EngineBuffer {
  const buffer = context.createBuffer(1, Math.round(CLICK_SECONDS * context.sampleRate), context.sampleRate);
  const values = buffer.getChannelData(0);
  for (let frame = 0; frame < values.length; frame++) {
    values[frame] =
      CLICK_GAIN *
      Math.sin((2 * Math.PI * frequencyHz * frame) / context.sampleRate) *
      (1 - frame / values.length) ** 4;
  }
  return buffer;
}

export function createMetronome(context: EngineContext, destination: EngineNode): Metronome {
  const downbeatBuffer = synthesizeBeep(context, DOWNBEAT_HZ);
  const beatBuffer = synthesizeBeep(context, BEAT_HZ);
  const clicks: { source: EngineSource; output: EngineGain; startFrame: number }[] = [];
  let lastStartFrame = 0;

  function disposeFinishedClicks(): void {
    while (clicks.length > 0 && clicks[0].startFrame + 2 * beatBuffer.length < getCurrentFrame(context)) {
      const [{ source, output }] = clicks.splice(0, 1);
      source.disconnect(output);
      output.disconnect(destination);
    }
  }

  return {
    scheduleClick(startFrame, isDownbeat) {
      if (startFrame <= lastStartFrame) return;
      lastStartFrame = startFrame;
      disposeFinishedClicks();
      const source = context.createBufferSource();
      const output = context.createGain();
      source.buffer = isDownbeat ? downbeatBuffer : beatBuffer;
      source.connect(output);
      output.connect(destination);
      source.start(convertFrameToTime(startFrame, context.sampleRate));
      clicks.push({ source, output, startFrame });
    },

    cancelClicks(fromFrame) {
      lastStartFrame = Math.min(lastStartFrame, fromFrame - 1);
      for (const { output, startFrame } of clicks) if (startFrame >= fromFrame) output.gain.value = 0;
    },
  };
}
