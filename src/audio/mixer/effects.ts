import { createReverbResponse, getReverbFrameCount } from '@/src/dsp/reverbResponse';
import { TICKS_PER_QUARTER } from '@/src/model/limits';
import type { Project } from '@/src/model/project';
import type { EngineBuffer, EngineContext, EngineNode } from '@/src/platform/audioBackend';
import { sumBy } from '@/src/utils/math';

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

let cachedResponse: { decaySeconds: number; buffer: EngineBuffer } | null = null;

function getResponseBuffer(context: EngineContext, decaySeconds: number): EngineBuffer {
  const { sampleRate } = context;
  if (cachedResponse?.decaySeconds !== decaySeconds || cachedResponse.buffer.sampleRate !== sampleRate) {
    const buffer = context.createBuffer(2, getReverbFrameCount(decaySeconds, sampleRate), sampleRate);
    for (const channel of [0, 1]) {
      buffer.getChannelData(channel).set(createReverbResponse(decaySeconds, sampleRate, channel));
    }
    cachedResponse = { decaySeconds, buffer };
  }
  return cachedResponse.buffer;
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
