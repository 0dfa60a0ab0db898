/** A run of stereo audio with a linear gain ramp. Frames are positions in the output; `endFrame` is exclusive. */
export interface MixSegment {
  startFrame: number;
  endFrame: number;
  /** Gain at `startFrame`. */
  gain: number;
  /** Gain change per frame. */
  gainSlope: number;
  left: Float32Array;
  /** Null for panned mono audio, whose right channel is `left` times `rightRatio`. */
  right: Float32Array | null;
  rightRatio: number;
  /** The output frame of `left[0]` and `right[0]`. */
  originFrame: number;
}

/** A node of the linked list of the segments that sound together. Hermes reads a property faster than an element. */
interface MixInput extends Pick<MixSegment, 'gainSlope' | 'left' | 'right' | 'rightRatio'> {
  /** The gain and the index in `left` that correspond to index 0 of the output. */
  baseGain: number;
  baseIndex: number;
  next: MixInput | null;
}

const GROUP_FRAMES = 8;

function createInput(segment: MixSegment, baseFrame: number, next: MixInput | null): MixInput {
  const { startFrame, gain, gainSlope, left, right, rightRatio, originFrame } = segment;
  const baseGain = gain + gainSlope * (baseFrame - startFrame);
  return { left, right, rightRatio, gainSlope, baseGain, baseIndex: (baseFrame - originFrame) | 0, next };
}

function mixFrames(inputs: MixInput, output: readonly Float32Array[], startIndex: number, endIndex: number): void {
  for (let outputIndex = startIndex; outputIndex < endIndex; outputIndex++) {
    let leftSum = 0;
    let rightSum = 0;
    for (let input: MixInput | null = inputs; input; input = input.next) {
      const gain = input.baseGain + input.gainSlope * outputIndex;
      const index = input.baseIndex + outputIndex;
      const value = input.left[index] * gain;
      leftSum += value;
      rightSum += input.right ? input.right[index] * gain : value * input.rightRatio;
    }
    output[0][outputIndex] = leftSum;
    output[1][outputIndex] = rightSum;
  }
}

/**
 * `mixFrames`, unrolled for a multiple of `GROUP_FRAMES` frames. Most of an export's time is spent here, on typed-array
 * access, so the sums stay in variables: each input value is read once and each output value written once.
 */
// prettier-ignore
function mixGroups(inputs: MixInput, output: readonly Float32Array[], startIndex: number, endIndex: number): void {
  const outputLeft = output[0];
  const outputRight = output[1];
  for (let outputIndex = startIndex; outputIndex < endIndex;) {
    let left0 = 0, left1 = 0, left2 = 0, left3 = 0, left4 = 0, left5 = 0, left6 = 0, left7 = 0;
    let right0 = 0, right1 = 0, right2 = 0, right3 = 0, right4 = 0, right5 = 0, right6 = 0, right7 = 0;
    let input: MixInput | null = inputs;
    // In a loop that tests its condition first, Hermes copies every sum twice per input.
    do {
      const { left, right, gainSlope } = input;
      let gain = input.baseGain + gainSlope * outputIndex;
      let index = input.baseIndex + outputIndex;
      if (right) {
        left0 += left[index] * gain; right0 += right[index] * gain; index++; gain += gainSlope;
        left1 += left[index] * gain; right1 += right[index] * gain; index++; gain += gainSlope;
        left2 += left[index] * gain; right2 += right[index] * gain; index++; gain += gainSlope;
        left3 += left[index] * gain; right3 += right[index] * gain; index++; gain += gainSlope;
        left4 += left[index] * gain; right4 += right[index] * gain; index++; gain += gainSlope;
        left5 += left[index] * gain; right5 += right[index] * gain; index++; gain += gainSlope;
        left6 += left[index] * gain; right6 += right[index] * gain; index++; gain += gainSlope;
        left7 += left[index] * gain; right7 += right[index] * gain;
      } else {
        const { rightRatio } = input;
        let value = left[index] * gain; left0 += value; right0 += value * rightRatio; index++; gain += gainSlope;
        value = left[index] * gain; left1 += value; right1 += value * rightRatio; index++; gain += gainSlope;
        value = left[index] * gain; left2 += value; right2 += value * rightRatio; index++; gain += gainSlope;
        value = left[index] * gain; left3 += value; right3 += value * rightRatio; index++; gain += gainSlope;
        value = left[index] * gain; left4 += value; right4 += value * rightRatio; index++; gain += gainSlope;
        value = left[index] * gain; left5 += value; right5 += value * rightRatio; index++; gain += gainSlope;
        value = left[index] * gain; left6 += value; right6 += value * rightRatio; index++; gain += gainSlope;
        value = left[index] * gain; left7 += value; right7 += value * rightRatio;
      }
      input = input.next;
    } while (input);
    outputLeft[outputIndex] = left0; outputRight[outputIndex] = right0; outputIndex++;
    outputLeft[outputIndex] = left1; outputRight[outputIndex] = right1; outputIndex++;
    outputLeft[outputIndex] = left2; outputRight[outputIndex] = right2; outputIndex++;
    outputLeft[outputIndex] = left3; outputRight[outputIndex] = right3; outputIndex++;
    outputLeft[outputIndex] = left4; outputRight[outputIndex] = right4; outputIndex++;
    outputLeft[outputIndex] = left5; outputRight[outputIndex] = right5; outputIndex++;
    outputLeft[outputIndex] = left6; outputRight[outputIndex] = right6; outputIndex++;
    outputLeft[outputIndex] = left7; outputRight[outputIndex] = right7; outputIndex++;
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
  output[0].fill(0);
  output[1].fill(0);

  // A span is a range over which the set of active segments is constant.
  for (let spanStart = startFrame; spanStart < endFrame;) {
    let spanEnd = endFrame;
    let inputs: MixInput | null = null;
    for (let index = 0; index < overlapping.length; index++) {
      const segment = overlapping[index];
      if (segment.endFrame <= spanStart) continue;
      const isActive = segment.startFrame <= spanStart;
      if (isActive) inputs = createInput(segment, startFrame, inputs);
      const boundary = isActive ? segment.endFrame : segment.startFrame;
      if (boundary < spanEnd) spanEnd = boundary;
    }
    if (inputs) {
      const startIndex = (spanStart - startFrame) | 0;
      const endIndex = (spanEnd - startFrame) | 0;
      const groupsEndIndex = endIndex - ((endIndex - startIndex) % GROUP_FRAMES);
      mixGroups(inputs, output, startIndex, groupsEndIndex);
      mixFrames(inputs, output, groupsEndIndex, endIndex);
    }
    spanStart = spanEnd;
  }
  return true;
}
