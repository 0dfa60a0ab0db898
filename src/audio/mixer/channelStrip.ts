import type { EngineGain, EngineNode } from '@/src/platform/audioBackend';
import { convertGainToDecibels } from '@/src/utils/math';

import type { NodeGroup } from './nodeGroup';
import {
  createFilterMappings,
  createGainMapping,
  FILTER_RANGES,
  OPEN_GAIN_MAPPING,
  PAN_GAIN_MAPPING,
  type FilterType,
  type ParameterMapping,
  type StripParameter,
} from './stripParameters';
import { isEffectName, type EffectName, type StripStage } from './trackStages';

/** One track: source → filter → pan → volume → output and two sends. */
export interface ChannelStrip {
  /** Carries the dry sound after the volume. */
  output: EngineNode;
  /** Builds those of `stages` that the strip lacks. A stage at its neutral value joins without a click. */
  addStages(stages: readonly StripStage[]): void;
  disconnectNodes(): void;
}

interface StripOptions {
  source: EngineNode;
  getSendBus(effectName: EffectName): EngineNode;
  /** Sets the value of a new param, before its node is connected. */
  initializeParameter(parameter: StripParameter): void;
}

const BUTTERWORTH_Q_DECIBELS = convertGainToDecibels(Math.SQRT1_2);

export function createChannelStrip(group: NodeGroup, options: StripOptions): ChannelStrip {
  const { source, getSendBus, initializeParameter } = options;
  const { context, addNode, connectNodes, disconnectNodes } = group;
  const builtStages = new Set<StripStage>();
  const fader = connectNodes(source, group.createGain());
  let insertBus: EngineGain | null = null;
  /** The parallel branches of the filter; without a filter, the one node that carries the unfiltered sound. */
  let filterOutputs = [source];
  let filterDestination: EngineNode = fader;

  function createMappedGain(mapping: ParameterMapping): EngineGain {
    const node = group.createGain();
    initializeParameter({ ...mapping, param: node.gain });
    return node;
  }

  function reconnectFilter(outputs: EngineNode[], destination: EngineNode): void {
    for (const output of filterOutputs) disconnectNodes(output, filterDestination);
    for (const output of outputs) connectNodes(output, destination);
    filterOutputs = outputs;
    filterDestination = destination;
  }

  function getInsertBus(): EngineGain {
    if (insertBus) return insertBus;
    insertBus = group.createGain();
    reconnectFilter([insertBus], fader);
    return connectNodes(source, insertBus);
  }

  function addFilter(type: FilterType): void {
    const input = getInsertBus();
    if (filterOutputs[0] === input) {
      reconnectFilter([connectNodes(input, createMappedGain(OPEN_GAIN_MAPPING))], filterDestination);
    }
    const mappings = createFilterMappings(type);
    const filter = group.createFilter();
    filter.type = type;
    filter.frequency.value = FILTER_RANGES[type].openHz;
    filter.Q.value = BUTTERWORTH_Q_DECIBELS;
    filter.detune.automationRate = 'k-rate';
    initializeParameter({ ...mappings.detune, param: filter.detune });
    const branchGain = connectNodes(connectNodes(input, filter), createMappedGain(mappings.gain));
    connectNodes(branchGain, filterDestination);
    filterOutputs.push(branchGain);
  }

  function addPanner(): void {
    initializeParameter({ ...PAN_GAIN_MAPPING, param: getInsertBus().gain });
    const panner = addNode(context.createStereoPanner());
    initializeParameter({ ...createGainMapping('pan'), param: panner.pan });
    connectNodes(panner, fader);
    reconnectFilter(filterOutputs, panner);
  }

  function addSend(effectName: EffectName): void {
    connectNodes(connectNodes(fader, createMappedGain(createGainMapping(`${effectName}Send`))), getSendBus(effectName));
  }

  return {
    output: fader,
    addStages(stages) {
      for (const stage of stages) {
        if (builtStages.has(stage)) continue;
        builtStages.add(stage);
        if (stage === 'volume') initializeParameter({ ...createGainMapping(stage), param: fader.gain });
        else if (stage === 'pan') addPanner();
        else if (isEffectName(stage)) addSend(stage);
        else addFilter(stage);
      }
    },
    disconnectNodes: group.disconnectAll,
  };
}
