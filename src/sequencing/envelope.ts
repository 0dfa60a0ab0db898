/** Amplitude envelope of one note. Offsets are frames from the note's onset; `Infinity` means never. */
export interface Envelope {
  attackFrames: number;
  releaseOffset: number;
  releaseFrames: number;
  chokeOffset: number;
  chokeFrames: number;
}

/** The level is linear between breakpoints and constant after the last one. */
export interface Breakpoint {
  offset: number;
  level: number;
}

export function getLevelAtOffset(breakpoints: readonly Breakpoint[], offset: number): number {
  for (let index = 1; index < breakpoints.length; index++) {
    const previous = breakpoints[index - 1];
    const next = breakpoints[index];
    if (offset < next.offset) {
      return (
        previous.level + ((next.level - previous.level) * (offset - previous.offset)) / (next.offset - previous.offset)
      );
    }
  }
  return breakpoints[breakpoints.length - 1].level;
}

/** Returns the offset from which the level stays zero, or `Infinity`. */
export function getEndOffset(breakpoints: readonly Breakpoint[]): number {
  const last = breakpoints[breakpoints.length - 1];
  return last.level === 0 ? last.offset : Infinity;
}

/** Ramps from the level at `offset` to zero over `frameCount` frames, unless the envelope ends sooner. */
export function addFadeOut(breakpoints: Breakpoint[], offset: number, frameCount: number): Breakpoint[] {
  if (offset + frameCount >= getEndOffset(breakpoints)) return breakpoints;
  const fadedBreakpoints = breakpoints.filter((breakpoint) => breakpoint.offset < offset);
  fadedBreakpoints.push(
    { offset, level: getLevelAtOffset(breakpoints, offset) },
    { offset: offset + frameCount, level: 0 },
  );
  return fadedBreakpoints;
}

export function getBreakpoints(envelope: Envelope): Breakpoint[] {
  const attack = [{ offset: envelope.attackFrames, level: 1 }];
  if (envelope.attackFrames > 0) attack.unshift({ offset: 0, level: 0 });
  const released = addFadeOut(attack, envelope.releaseOffset, envelope.releaseFrames);
  return addFadeOut(released, envelope.chokeOffset, envelope.chokeFrames);
}
