/** A run of stereo audio with a linear gain ramp. Frames are positions in the output; `endFrame` is exclusive. */
export interface MixSegment {
  startFrame: number;
  endFrame: number;
  /** Gain at `startFrame`. */
  gain: number;
  /** Gain change per frame. */
  gainSlope: number;
  left: Float32Array;
  right: Float32Array;
  /** The output frame of `left[0]` and `right[0]`. */
  originFrame: number;
}

function getGainAt(segment: MixSegment, frame: number): number {
  return segment.gain + segment.gainSlope * (frame - segment.startFrame);
}

/** `baseFrame` is the output frame of index 0 of `outputLeft` and `outputRight`. */
function addOneSegment(
  segment: MixSegment,
  outputLeft: Float32Array,
  outputRight: Float32Array,
  baseFrame: number,
  startIndex: number,
  endIndex: number,
  isOutputSilent: boolean,
): void {
  const { left, right, gainSlope } = segment;
  let gain = getGainAt(segment, baseFrame + startIndex);
  let sourceIndex = (baseFrame + startIndex - segment.originFrame) | 0;
  let index = startIndex;
  // Most of a stem is one voice, which need not read the output.
  for (const silenceEnd = isOutputSilent ? endIndex : startIndex; index < silenceEnd; index++, sourceIndex++) {
    outputLeft[index] = left[sourceIndex] * gain;
    outputRight[index] = right[sourceIndex] * gain;
    gain += gainSlope;
  }
  for (; index < endIndex; index++, sourceIndex++) {
    outputLeft[index] += left[sourceIndex] * gain;
    outputRight[index] += right[sourceIndex] * gain;
    gain += gainSlope;
  }
}

/** Typed-array access dominates on Hermes; adding four segments per pass halves the accesses per sample. */
function addFourSegments(
  segments: readonly MixSegment[],
  firstIndex: number,
  outputLeft: Float32Array,
  outputRight: Float32Array,
  baseFrame: number,
  startIndex: number,
  endIndex: number,
): void {
  const segment0 = segments[firstIndex];
  const segment1 = segments[firstIndex + 1];
  const segment2 = segments[firstIndex + 2];
  const segment3 = segments[firstIndex + 3];
  const { left: left0, right: right0, gainSlope: slope0 } = segment0;
  const { left: left1, right: right1, gainSlope: slope1 } = segment1;
  const { left: left2, right: right2, gainSlope: slope2 } = segment2;
  const { left: left3, right: right3, gainSlope: slope3 } = segment3;
  const frame = baseFrame + startIndex;
  let gain0 = getGainAt(segment0, frame);
  let gain1 = getGainAt(segment1, frame);
  let gain2 = getGainAt(segment2, frame);
  let gain3 = getGainAt(segment3, frame);
  let index0 = (frame - segment0.originFrame) | 0;
  let index1 = (frame - segment1.originFrame) | 0;
  let index2 = (frame - segment2.originFrame) | 0;
  let index3 = (frame - segment3.originFrame) | 0;
  for (let index = startIndex; index < endIndex; index++, index0++, index1++, index2++, index3++) {
    outputLeft[index] += left0[index0] * gain0 + left1[index1] * gain1 + left2[index2] * gain2 + left3[index3] * gain3;
    outputRight[index] +=
      right0[index0] * gain0 + right1[index1] * gain1 + right2[index2] * gain2 + right3[index3] * gain3;
    gain0 += slope0;
    gain1 += slope1;
    gain2 += slope2;
    gain3 += slope3;
  }
}

/**
 * Writes the sum of `segments` from `startFrame` up to `endFrame` to the start of `output` and zeroes the rest.
 * Returns false, leaving `output` unchanged, if no segment overlaps that range.
 */
export function mixSegments(
  segments: readonly MixSegment[],
  startFrame: number,
  endFrame: number,
  output: readonly Float32Array[],
): boolean {
  const overlapping = segments.filter((segment) => segment.startFrame < endFrame && segment.endFrame > startFrame);
  if (overlapping.length === 0) return false;
  const left = output[0].fill(0);
  const right = output[1].fill(0);

  // A span is a range over which the set of active segments is constant.
  for (let spanStart = startFrame; spanStart < endFrame;) {
    let spanEnd = endFrame;
    const active: MixSegment[] = [];
    for (let index = 0; index < overlapping.length; index++) {
      const segment = overlapping[index];
      if (segment.endFrame <= spanStart) continue;
      const isActive = segment.startFrame <= spanStart;
      if (isActive) active.push(segment);
      const boundary = isActive ? segment.endFrame : segment.startFrame;
      if (boundary < spanEnd) spanEnd = boundary;
    }
    const startIndex = (spanStart - startFrame) | 0;
    const endIndex = (spanEnd - startFrame) | 0;
    let index = 0;
    for (; index + 4 <= active.length; index += 4)
      addFourSegments(active, index, left, right, startFrame, startIndex, endIndex);
    for (; index < active.length; index++)
      addOneSegment(active[index], left, right, startFrame, startIndex, endIndex, index === 0);
    spanStart = spanEnd;
  }
  return true;
}
