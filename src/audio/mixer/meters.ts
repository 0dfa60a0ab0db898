import { measurePeak } from '@/src/dsp/peaks';
import type { EngineAnalyser, EngineNode } from '@/src/platform/audioBackend';

import { COMMAND_LEAD_FRAMES, getCurrentFrame } from '../contextTime';
import type { NodeFactory, NodeGroup } from './nodeGroup';

/** Meters exist only while they are read, so that a hidden mixer costs nothing. */
export interface Meters {
  /** Returns the peak of `node` since the previous call: one value for its mono sum, or one per channel. */
  readPeaks(node: EngineNode, channelCount: 1 | 2): number[];
  disposeIdleMeters(): void;
}

interface Meter {
  group: NodeGroup;
  analysers: EngineAnalyser[];
  samples: Float32Array;
  lastReadFrame: number;
}

/** The output meter holds its peak, so its window also covers a stall of the JS thread. */
const WINDOW_FRAMES = { 1: 2048, 2: 16384 };
const IDLE_SECONDS = 1;
/** At a pan of ∓0.5, the mono sum of a StereoPannerNode exceeds that of its input by this part of the far channel. */
const FAR_CHANNEL_SHARE = (Math.SQRT2 - 1) / 2;

/** Returns two nodes whose mono sums are the channels of `node`. The phone's engine has no ChannelSplitterNode. */
function splitChannels(group: NodeGroup, node: EngineNode): EngineNode[] {
  const inverter = group.connectNodes(node, group.createGain());
  inverter.gain.value = -1;
  return [0.5, -0.5].map((pan) => {
    const panner = group.addNode(group.context.createStereoPanner());
    panner.pan.value = pan;
    const difference = group.createGain();
    difference.gain.value = 1 / FAR_CHANNEL_SHARE;
    group.connectNodes(group.connectNodes(node, panner), difference);
    return group.connectNodes(inverter, difference);
  });
}

export function createMeters(factory: NodeFactory, destination: EngineNode): Meters {
  const { context } = factory;
  const metersByNode = new Map<EngineNode, Meter>();

  function createMeter(node: EngineNode, channelCount: 1 | 2): Meter {
    const group = factory.createGroup();
    // The phone's engine runs only the nodes that reach the destination.
    const sink = group.createGain();
    sink.gain.value = 0;
    const analysers = (channelCount === 2 ? splitChannels(group, node) : [node]).map((channel) => {
      const analyser = group.addNode(context.createAnalyser());
      analyser.fftSize = WINDOW_FRAMES[channelCount];
      group.connectNodes(group.connectNodes(channel, analyser), sink);
      return analyser;
    });
    group.connectNodes(sink, destination);
    const samples = new Float32Array(WINDOW_FRAMES[channelCount]);
    return { group, analysers, samples, lastReadFrame: getCurrentFrame(context) };
  }

  return {
    readPeaks(node, channelCount) {
      const meter = metersByNode.get(node) ?? createMeter(node, channelCount);
      metersByNode.set(node, meter);
      const { samples, lastReadFrame } = meter;
      meter.lastReadFrame = getCurrentFrame(context);
      const firstIndex = Math.max(0, samples.length - (meter.lastReadFrame - lastReadFrame) - COMMAND_LEAD_FRAMES);
      return meter.analysers.map((analyser) => {
        analyser.getFloatTimeDomainData(samples);
        return measurePeak(samples, firstIndex);
      });
    },
    disposeIdleMeters() {
      for (const [node, { group, lastReadFrame }] of metersByNode) {
        if (getCurrentFrame(context) - lastReadFrame < IDLE_SECONDS * context.sampleRate) continue;
        group.disconnectAll();
        metersByNode.delete(node);
      }
    },
  };
}
