import { TICKS_PER_QUARTER } from '@/src/model/limits';
import type { Project } from '@/src/model/project';

import { createSwingMapping } from './swing';
import { getBarTicks } from './ticks';

/** Converts between ticks and frames, both counted from the start of bar 1. */
export interface Timeline {
  sampleRate: number;
  barTicks: number;
  /** Returns the frame at which the stored `tick` plays. */
  getFrame(tick: number, bypassSwing?: boolean): number;
  /** Returns the fractional tick of the playhead at `frame`; swing is not removed. */
  getTick(frame: number): number;
}

export function createTimeline(project: Project, sampleRate: number): Timeline {
  const barTicks = getBarTicks(project.timeSignature);
  const framesPerMinute = sampleRate * 60;
  const ticksPerMinute = project.bpm * TICKS_PER_QUARTER;
  const { applySwing } = createSwingMapping(project);
  const roundToFrames = (ticks: number) => Math.round((ticks * framesPerMinute) / ticksPerMinute);
  return {
    sampleRate,
    barTicks,
    // The bar start and the offset in the bar are rounded separately: no drift, and equal bars get equal timing.
    getFrame(tick, bypassSwing = false) {
      const barOffset = tick % barTicks;
      return roundToFrames(tick - barOffset) + roundToFrames(bypassSwing ? barOffset : applySwing(barOffset));
    },
    getTick: (frame) => (frame * ticksPerMinute) / framesPerMinute,
  };
}
