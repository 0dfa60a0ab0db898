import { createNote } from '@/src/edits/notes';
import type { BarRange, NoteEvent } from '@/src/model/project';
import { countBars, getNoteValueTicks } from '@/src/sequencing/ticks';

/**
 * `steps` has one character per sixteenth note: `X`, `x` and `o` are hits, `2` and `3` are rolls of that many hits, `_`
 * holds the previous hit, `.` is a rest and `-` is a bar of rests. The hits take `pitches` in turn. Both repeat.
 */
export type StepPattern = [steps: string, ...pitches: (number | number[])[]];

const STEPS_PER_BAR = 16;
const STEP_TICKS = getNoteValueTicks('1/16');
const VELOCITIES: Record<string, number> = { X: 122, x: 92, o: 58, 2: 74, 3: 92 };

/** Fills the 4/4 bars of `range` with `pattern`. */
export function createPatternNotes(
  trackId: string,
  padIndex: number,
  [pattern, ...pitches]: StepPattern,
  range: BarRange,
): NoteEvent[] {
  const steps = ''.padEnd(
    countBars(range) * STEPS_PER_BAR,
    pattern.replaceAll(' ', '').replaceAll('-', '.'.repeat(STEPS_PER_BAR)),
  );
  return [...steps.matchAll(/[^._]_*/g)].flatMap(({ 0: hit, index: step }, hitIndex) => {
    const repeatCount = Number(hit[0]) || 1;
    const durationTicks = (hit.length * STEP_TICKS) / repeatCount;
    const startTick = ((range.fromBar - 1) * STEPS_PER_BAR + step) * STEP_TICKS;
    const fields = { trackId, padIndex, durationTicks, velocity: VELOCITIES[hit[0]], bypassSwing: repeatCount > 1 };
    return [pitches[hitIndex % pitches.length] ?? 0]
      .flat()
      .flatMap((pitch) =>
        Array.from({ length: repeatCount }, (_, index) =>
          createNote({ ...fields, pitch, tick: startTick + index * durationTicks }),
        ),
      );
  });
}
