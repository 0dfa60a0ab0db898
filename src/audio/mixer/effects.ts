import { createReverbResponse, getReverbFrameCount } from '@/src/dsp/reverbResponse';
import { TICKS_PER_QUARTER } from '@/src/model/limits';
import type { Project } from '@/src/model/project';
import type { EngineBuffer, EngineContext, EngineNode } from '@/src/platform/audioBackend';
import { sumBy } from '@/src/utils/math';
import { yieldToEventLoop } from '@/src/utils/tasks';

import type { NodeGroup } from './nodeGroup';
import type { EffectName } from './trackStages';

interface EffectDefinition {
  /** Returns a string that is equal for projects in which the effect sounds the same. */
  getKey(project: Project): string;
  /** Returns how long the effect sounds after its input. */
  getTailFrames(project: Project, sampleRate: number): number;
  connectEffect(group: NodeGroup, project: Project, input: EngineNode, output: EngineNode): void;
}

export const DELAY_TAP_COUNT = 8;

type BufferFactory = Pick<EngineContext, 'sampleRate' | 'createBuffer'>;

let cachedResponse: { decaySeconds: number; buffer: EngineBuffer; filledChannelCount: number } | null = null;

/** Returns the reverb's response with at least its first `channelCount` channels computed. */
function getResponseBuffer(factory: BufferFactory, decaySeconds: number, channelCount = 2): EngineBuffer {
  const { sampleRate } = factory;
  if (cachedResponse?.decaySeconds !== decaySeconds || cachedResponse.buffer.sampleRate !== sampleRate) {
    const buffer = factory.createBuffer(2, getReverbFrameCount(decaySeconds, sampleRate), sampleRate);
    cachedResponse = { decaySeconds, buffer, filledChannelCount: 0 };
  }
  while (cachedResponse.filledChannelCount < channelCount) {
    const channel = cachedResponse.filledChannelCount++;
    cachedResponse.buffer.getChannelData(channel).set(createReverbResponse(decaySeconds, sampleRate, channel));
  }
  return cachedResponse.buffer;
}

/** Computes the response for `connectEffect` ahead of time. On Hermes each channel takes a time slice of its own. */
export async function preloadReverbResponse(factory: BufferFactory, { reverb }: Project): Promise<void> {
  for (const channelCount of [1, 2]) {
    await yieldToEventLoop();
    getResponseBuffer(factory, reverb.decaySeconds, channelCount);
  }
}

/** Returns the frames between consecutive taps. Rounding errors do not add up from tap to tap. */
function getTapIntervals({ bpm, delay }: Project, sampleRate: number): number[] {
  const exactFrames = (delay.timeTicks * 60 * sampleRate) / (bpm * TICKS_PER_QUARTER);
  let tapFrame = 0;
  return Array.from({ length: delay.feedback > 0 ? DELAY_TAP_COUNT : 1 }, (_, tapIndex) => {
    let frameCount = Math.round((tapIndex + 1) * exactFrames) - tapFrame;
    // Engines convert the delay time back to frames in 32-bit floats, and the phone's then truncates it.
    while (Math.fround(Math.fround(frameCount / sampleRate) * sampleRate) !== frameCount) frameCount++;
    tapFrame += frameCount;
    return frameCount;
  });
}

export const EFFECTS: Record<EffectName, EffectDefinition> = {
  reverb: {
    getKey: ({ reverb }) => String(reverb.decaySeconds),
    getTailFrames: ({ reverb }, sampleRate) => getReverbFrameCount(reverb.decaySeconds, sampleRate),
    connectEffect({ context, addNode, connectNodes }, { reverb }, input, output) {
      const convolver = addNode(context.createConvolver());
      convolver.normalize = false;
      convolver.buffer = getResponseBuffer(context, reverb.decaySeconds);
      connectNodes(connectNodes(input, convolver), output);
    },
  },
  delay: {
    getKey: ({ bpm, delay }) => [delay.timeTicks / bpm, delay.feedback].join(),
    getTailFrames: (project, sampleRate) => sumBy(getTapIntervals(project, sampleRate), (frameCount) => frameCount),
    // A serial chain: a feedback cycle gives one echo on the phone's engine, and late echoes in Chromium.
    connectEffect(group, project, input, output) {
      let tap: EngineNode | null = null;
      for (const frameCount of getTapIntervals(project, group.context.sampleRate)) {
        const feedback = tap && group.connectNodes(tap, group.createGain());
        if (feedback) feedback.gain.value = project.delay.feedback;
        tap = group.createDelay(frameCount);
        group.connectNodes(group.connectNodes(feedback ?? input, tap), output);
      }
    },
  },
};
