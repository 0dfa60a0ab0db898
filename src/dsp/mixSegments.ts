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
): void {
  const { left, right, gainSlope } = segment;
  let gain = getGainAt(segment, baseFrame + startIndex);
  let sourceIndex = (baseFrame + startIndex - segment.originFrame) | 0;
  for (let index = startIndex; index < endIndex; index++, sourceIndex++) {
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
  const a = segments[firstIndex];
  const b = segments[firstIndex + 1];
  const c = segments[firstIndex + 2];
  const d = segments[firstIndex + 3];
  const { left: leftA, right: rightA, gainSlope: slopeA } = a;
  const { left: leftB, right: rightB, gainSlope: slopeB } = b;
  const { left: leftC, right: rightC, gainSlope: slopeC } = c;
  const { left: leftD, right: rightD, gainSlope: slopeD } = d;
  const frame = baseFrame + startIndex;
  let gainA = getGainAt(a, frame);
  let gainB = getGainAt(b, frame);
  let gainC = getGainAt(c, frame);
  let gainD = getGainAt(d, frame);
  let indexA = (frame - a.originFrame) | 0;
  let indexB = (frame - b.originFrame) | 0;
  let indexC = (frame - c.originFrame) | 0;
  let indexD = (frame - d.originFrame) | 0;
  for (let index = startIndex; index < endIndex; index++, indexA++, indexB++, indexC++, indexD++) {
    outputLeft[index] += leftA[indexA] * gainA + leftB[indexB] * gainB + leftC[indexC] * gainC + leftD[indexD] * gainD;
    outputRight[index] +=
      rightA[indexA] * gainA + rightB[indexB] * gainB + rightC[indexC] * gainC + rightD[indexD] * gainD;
    gainA += slopeA;
    gainB += slopeB;
    gainC += slopeC;
    gainD += slopeD;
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
    for (; index < active.length; index++) addOneSegment(active[index], left, right, startFrame, startIndex, endIndex);
    spanStart = spanEnd;
  }
  return true;
}
