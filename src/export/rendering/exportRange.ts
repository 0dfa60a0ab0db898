import type { ExportOptions } from '@/src/model/exportJob';
import type { Project } from '@/src/model/project';
import { getTickRange, type TickRange } from '@/src/sequencing/ticks';
import { createTimeline, type Timeline } from '@/src/sequencing/timeline';
import { convertMsToFrames } from '@/src/sequencing/voices';

const END_FADE_MS = 5;

export interface RangeOptions extends Pick<
  ExportOptions,
  'fromBar' | 'toBar' | 'tailMode' | 'tailSeconds' | 'mode' | 'stemGrouping'
> {
  sampleRate: number;
}

/** The position of a file in its song. Frames of an export count from the start of the file. */
export interface ExportRange {
  project: Project;
  timeline: Timeline;
  ticks: TickRange;
  /** The frame of `timeline` at which the file starts. */
  originFrame: number;
  /** The length of the bars, without a tail. */
  frameCount: number;
  isLoop: boolean;
  /** The end of a fixed tail; otherwise `Infinity`. */
  cutFrame: number;
  /** The length of the fade of what still sounds at `cutFrame`. */
  endFadeFrames: number;
}

export function createExportRange(project: Project, options: RangeOptions): ExportRange {
  const { sampleRate, tailMode, tailSeconds } = options;
  const timeline = createTimeline(project, sampleRate);
  const ticks = getTickRange(options, project.timeSignature);
  const originFrame = timeline.getFrame(ticks.startTick);
  const frameCount = timeline.getFrame(ticks.endTick) - originFrame;
  return {
    project,
    timeline,
    ticks,
    originFrame,
    frameCount,
    isLoop: tailMode === 'wrap',
    cutFrame: tailMode === 'fixed' ? frameCount + Math.round(tailSeconds * sampleRate) : Infinity,
    endFadeFrames: convertMsToFrames(END_FADE_MS, sampleRate),
  };
}

/** Returns the length of every file of a range whose last sound ends at `lastEndFrame`. */
export function getOutputFrameCount({ frameCount, isLoop, cutFrame }: ExportRange, lastEndFrame: number): number {
  if (isLoop) return frameCount;
  return Number.isFinite(cutFrame) ? cutFrame : Math.max(frameCount, lastEndFrame);
}
