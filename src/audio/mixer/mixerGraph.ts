import type { Project } from '@/src/model/project';
import type { AudioBackend, EngineContext, EngineGain, EngineNode } from '@/src/platform/audioBackend';

import { createChannelStrip, type ChannelStrip } from './channelStrip';
import { EFFECTS } from './effects';
import { createNodeFactory, type NodeFactory } from './nodeGroup';
import type { StripParameter } from './stripParameters';
import type { EffectName } from './trackStages';

/** An effect with fixed settings, between its send bus and the output. */
export interface EffectUnit {
  input: EngineGain;
  output: EngineGain;
  disconnectNodes(): void;
}

export interface MixerGraph extends NodeFactory {
  /** Carries the sum of the strips and the effects. */
  output: EngineNode;
  /** Creates a strip without stages. `source` must have no other output. The strip stops, and costs nothing, once `source` has. */
  createStrip(source: EngineNode, initializeParameter: (parameter: StripParameter) => void): ChannelStrip;
  createEffect(effectName: EffectName, project: Project, inputGain?: number): EffectUnit;
}

/**
 * The only definition of the mixer: playback and export both use it. It builds nothing but the stages and effects that
 * it is asked for. With `isDryAudible` false, the output carries the effects alone.
 */
export function createMixerGraph(backend: AudioBackend, context: EngineContext, isDryAudible = true): MixerGraph {
  const factory = createNodeFactory(backend, context);
  const buses = factory.createGroup();
  const output = buses.createGain();
  const sendBuses: Partial<Record<EffectName, EngineNode>> = {};
  const getSendBus = (effectName: EffectName) => (sendBuses[effectName] ??= buses.createBus());

  return {
    ...factory,
    output,
    createStrip(source, initializeParameter) {
      const group = factory.createGroup();
      const strip = createChannelStrip(group, { source, getSendBus, initializeParameter });
      if (isDryAudible) group.connectNodes(strip.output, output);
      return strip;
    },
    createEffect(effectName, project, inputGain = 1) {
      const group = factory.createGroup();
      const unit = { input: group.createGain(), output: group.createGain(), disconnectNodes: group.disconnectAll };
      unit.input.gain.value = inputGain;
      EFFECTS[effectName].connectEffect(group, project, unit.input, unit.output);
      group.connectNodes(getSendBus(effectName), unit.input);
      group.connectNodes(unit.output, output);
      return unit;
    },
  };
}
