import type { Project } from '@/src/model/project';

import { getGridCell, getNoteValueTicks, type TickRange } from './ticks';

/** Returns the length of one step of the note grid. With quantize off, the grid shows sixteenths. */
export function getStepTicks({ quantize }: Project): number {
  return getNoteValueTicks(quantize === 'off' ? '1/16' : quantize);
}

/** Returns the step that contains `tick`. */
export function getStep(project: Project, tick: number): TickRange {
  return getGridCell(tick, getStepTicks(project), project.timeSignature);
}

/** Lists the steps that overlap `range`. */
export function listSteps(project: Project, range: TickRange, stepTicks = getStepTicks(project)): TickRange[] {
  const steps: TickRange[] = [];
  for (let tick = range.startTick; tick < range.endTick; tick = steps[steps.length - 1].endTick) {
    steps.push(getGridCell(tick, stepTicks, project.timeSignature));
  }
  return steps;
}
