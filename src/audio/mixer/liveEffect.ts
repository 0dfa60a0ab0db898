import type { Project } from '@/src/model/project';
import type { EngineGain } from '@/src/platform/audioBackend';

import { getCommandFrame } from '../contextTime';
import { EFFECTS } from './effects';
import type { EffectUnit, MixerGraph } from './mixerGraph';
import { scheduleRamps } from './stripParameters';
import type { EffectName } from './trackStages';

const FADE_IN_SECONDS = 0.015;
const FADE_OUT_SECONDS = 0.2;
/** A replaced unit is kept this long, and no other change applies meanwhile: a drag rebuilds the effect only so often. */
const REPLACEMENT_SECONDS = 0.25;

/** Builds an effect, and returns the function that crossfades it to the settings of a project. */
export function createLiveEffect(
  graph: MixerGraph,
  effectName: EffectName,
  initialProject: Project,
): (project: Project) => void {
  const { context } = graph;
  const { sampleRate } = context;
  const { getKey } = EFFECTS[effectName];
  let key = getKey(initialProject);
  let unit = graph.createEffect(effectName, initialProject);
  let replaced: { unit: EffectUnit; disposalFrame: number } | null = null;

  function fadeGain({ gain }: EngineGain, targetValue: number, frame: number, seconds: number): void {
    const start = { frame, value: 1 - targetValue };
    scheduleRamps(gain, [start, { frame: frame + seconds * sampleRate, value: targetValue }], sampleRate);
  }

  return (project) => {
    const frame = getCommandFrame(context);
    if (replaced && frame < replaced.disposalFrame) return;
    replaced?.unit.disconnectNodes();
    replaced = null;
    if (getKey(project) === key) return;
    key = getKey(project);
    replaced = { unit, disposalFrame: frame + REPLACEMENT_SECONDS * sampleRate };
    fadeGain(unit.output, 0, frame, FADE_OUT_SECONDS);
    unit = graph.createEffect(effectName, project, 0);
    fadeGain(unit.input, 1, getCommandFrame(context), FADE_IN_SECONDS);
  };
}
