import type { MixSegment } from '@/src/dsp/mixSegments';
import { addFadeOut, getEndOffset, type Breakpoint } from '@/src/sequencing/envelope';
import { convertMsToFrames } from '@/src/sequencing/voices';
import { isYieldDue, yieldIfDue } from '@/src/utils/tasks';

import { getStemKey } from './exportOutputs';
import type { LayerVoice, RenderRequest } from './exportVoices';
import type { LayerRender } from './layerRenders';
import { getOutputFrameCount, type ExportPlan } from './planExport';

const END_FADE_MS = 5;

/** A render positioned in the output, with its gain and envelope. It may start before frame 0. */
export interface Clip {
  stemKey: string;
  render: LayerRender;
  startFrame: number;
  endFrame: number;
  gain: number;
  breakpoints: Breakpoint[];
  /** Equal for clips that differ only in position. */
  contentId: number;
}

/** Positions the renders of `plan` and applies its tail mode. Returns the clips, by start frame, and the file length. */
export async function createClips(
  plan: ExportPlan,
  renders: Map<RenderRequest, LayerRender>,
  signal: AbortSignal | undefined,
) {
  const { options, rangeFrameCount } = plan;
  const requestIndexes = new Map(plan.requests.map((request, index) => [request, index]));
  const contentIds = new Map<string, number>();
  const fadeFrames = convertMsToFrames(END_FADE_MS, options.sampleRate);
  const cutFrame = options.tailMode === 'fixed' ? getOutputFrameCount(options, rangeFrameCount, 0) : Infinity;
  const clips: Clip[] = [];
  const wrappedClips: Clip[] = [];
  let lastEndFrame = 0;

  function addClip(voice: LayerVoice, render: LayerRender): void {
    const { startFrame } = voice;
    let { breakpoints } = voice;
    const uncutEndFrame = startFrame + Math.min(render.frameCount, getEndOffset(breakpoints));
    const endFrame = Math.min(uncutEndFrame, cutFrame);
    if (endFrame <= Math.max(0, startFrame)) return;
    if (uncutEndFrame > cutFrame) {
      const fadeOffset = Math.max(0, cutFrame - fadeFrames - startFrame);
      breakpoints = addFadeOut(breakpoints, fadeOffset, cutFrame - startFrame - fadeOffset);
    }
    let contentKey = `${requestIndexes.get(voice.request)} ${voice.gain}`;
    for (const { offset, level } of breakpoints) contentKey += ` ${offset} ${level}`;
    const contentId = contentIds.get(contentKey) ?? contentIds.size;
    contentIds.set(contentKey, contentId);

    const stemKey = getStemKey(voice, options.stemGrouping);
    const clip = { stemKey, render, startFrame, endFrame, gain: voice.gain * render.scale, breakpoints, contentId };
    clips.push(clip);
    lastEndFrame = Math.max(lastEndFrame, endFrame);
    // In the steady state of a loop, every earlier pass contributes the part that outlasts it.
    for (let shift = rangeFrameCount; options.tailMode === 'wrap' && shift < endFrame; shift += rangeFrameCount) {
      wrappedClips.push({ ...clip, startFrame: startFrame - shift, endFrame: endFrame - shift });
    }
  }

  for (const voice of plan.voices) {
    const render = renders.get(voice.request);
    if (!render) throw new Error(`renders has no entry for request ${voice.request.key}`);
    addClip(voice, render);
    if (isYieldDue()) await yieldIfDue(signal);
  }
  wrappedClips.sort((first, second) => first.startFrame - second.startFrame);
  return { clips: wrappedClips.concat(clips), frameCount: getOutputFrameCount(options, rangeFrameCount, lastEndFrame) };
}

/** Appends one segment for each linear piece of the clip's envelope that overlaps the given range. */
function appendSegments(
  segments: MixSegment[],
  clip: Clip,
  channels: Float32Array[],
  originFrame: number,
  rangeStart: number,
  rangeEnd: number,
): void {
  const { breakpoints } = clip;
  for (let index = 0; index < breakpoints.length; index++) {
    const { offset, level } = breakpoints[index];
    const next = breakpoints.at(index + 1);
    const startFrame = clip.startFrame + offset;
    const endFrame = next ? Math.min(clip.endFrame, clip.startFrame + next.offset) : clip.endFrame;
    if (startFrame >= Math.min(endFrame, rangeEnd) || endFrame <= rangeStart) continue;
    const gainSlope = next ? (clip.gain * (next.level - level)) / (next.offset - offset) : 0;
    segments.push({
      startFrame,
      endFrame,
      gain: clip.gain * level,
      gainSlope,
      left: channels[0],
      right: channels[1],
      originFrame,
    });
  }
}

/** Returns segments that are valid from `startFrame` up to `endFrame`. Every clip must overlap that range. */
export async function loadSegments(
  clips: readonly Clip[],
  startFrame: number,
  endFrame: number,
): Promise<MixSegment[]> {
  const segments: MixSegment[] = [];
  for (const clip of clips) {
    let { channels } = clip.render;
    let originFrame = clip.startFrame;
    if (typeof channels === 'function') {
      originFrame = Math.max(startFrame, clip.startFrame);
      channels = await channels(originFrame - clip.startFrame, Math.min(endFrame, clip.endFrame) - originFrame);
    }
    appendSegments(segments, clip, channels, originFrame, startFrame, endFrame);
  }
  return segments;
}
