import type { Segment } from './segments';
import { createView } from './views';

export const GROUP_FRAMES = 16;

/**
 * Writes the sum of one or more `inputs` to `output`, for a range of whole groups that all of them cover. Most of an
 * export's time is spent here. Hermes has no JIT, so the loop is unrolled for each kind of input, and the sums stay in
 * variables: each input value is read once and each output value written once.
 */
// prettier-ignore
export function mixGroups(inputs: readonly Segment[], startFrame: number, endFrame: number, output: readonly Float32Array[]): void {
  const inputCount = inputs.length;
  const outputLeft = output[0];
  const outputRight = output[1];
  // Without `| 0`, V8 may compute every index as a double.
  for (let frame = startFrame | 0; frame < endFrame;) {
    let left0 = 0, left1 = 0, left2 = 0, left3 = 0, left4 = 0, left5 = 0, left6 = 0, left7 = 0;
    let left8 = 0, left9 = 0, left10 = 0, left11 = 0, left12 = 0, left13 = 0, left14 = 0, left15 = 0;
    let right0 = 0, right1 = 0, right2 = 0, right3 = 0, right4 = 0, right5 = 0, right6 = 0, right7 = 0;
    let right8 = 0, right9 = 0, right10 = 0, right11 = 0, right12 = 0, right13 = 0, right14 = 0, right15 = 0;
    let inputIndex = 0;
    // In a loop that tests its condition first, Hermes copies every sum twice per input.
    do {
      const input = inputs[inputIndex];
      const { left, rightRatio, gainSlope } = input;
      let gain = input.baseGain;
      let index = input.baseIndex + frame;
      if (gainSlope === 0) {
        if (rightRatio <= 0) {
          const { right } = input;
          left0 += left[index] * gain; right0 += right[index] * gain; index++;
          left1 += left[index] * gain; right1 += right[index] * gain; index++;
          left2 += left[index] * gain; right2 += right[index] * gain; index++;
          left3 += left[index] * gain; right3 += right[index] * gain; index++;
          left4 += left[index] * gain; right4 += right[index] * gain; index++;
          left5 += left[index] * gain; right5 += right[index] * gain; index++;
          left6 += left[index] * gain; right6 += right[index] * gain; index++;
          left7 += left[index] * gain; right7 += right[index] * gain; index++;
          left8 += left[index] * gain; right8 += right[index] * gain; index++;
          left9 += left[index] * gain; right9 += right[index] * gain; index++;
          left10 += left[index] * gain; right10 += right[index] * gain; index++;
          left11 += left[index] * gain; right11 += right[index] * gain; index++;
          left12 += left[index] * gain; right12 += right[index] * gain; index++;
          left13 += left[index] * gain; right13 += right[index] * gain; index++;
          left14 += left[index] * gain; right14 += right[index] * gain; index++;
          left15 += left[index] * gain; right15 += right[index] * gain;
        } else {
          let value = left[index] * gain; left0 += value; right0 += value * rightRatio; index++;
          value = left[index] * gain; left1 += value; right1 += value * rightRatio; index++;
          value = left[index] * gain; left2 += value; right2 += value * rightRatio; index++;
          value = left[index] * gain; left3 += value; right3 += value * rightRatio; index++;
          value = left[index] * gain; left4 += value; right4 += value * rightRatio; index++;
          value = left[index] * gain; left5 += value; right5 += value * rightRatio; index++;
          value = left[index] * gain; left6 += value; right6 += value * rightRatio; index++;
          value = left[index] * gain; left7 += value; right7 += value * rightRatio; index++;
          value = left[index] * gain; left8 += value; right8 += value * rightRatio; index++;
          value = left[index] * gain; left9 += value; right9 += value * rightRatio; index++;
          value = left[index] * gain; left10 += value; right10 += value * rightRatio; index++;
          value = left[index] * gain; left11 += value; right11 += value * rightRatio; index++;
          value = left[index] * gain; left12 += value; right12 += value * rightRatio; index++;
          value = left[index] * gain; left13 += value; right13 += value * rightRatio; index++;
          value = left[index] * gain; left14 += value; right14 += value * rightRatio; index++;
          value = left[index] * gain; left15 += value; right15 += value * rightRatio;
        }
      } else {
        gain += gainSlope * frame;
        if (rightRatio <= 0) {
          const { right } = input;
          left0 += left[index] * gain; right0 += right[index] * gain; index++; gain += gainSlope;
          left1 += left[index] * gain; right1 += right[index] * gain; index++; gain += gainSlope;
          left2 += left[index] * gain; right2 += right[index] * gain; index++; gain += gainSlope;
          left3 += left[index] * gain; right3 += right[index] * gain; index++; gain += gainSlope;
          left4 += left[index] * gain; right4 += right[index] * gain; index++; gain += gainSlope;
          left5 += left[index] * gain; right5 += right[index] * gain; index++; gain += gainSlope;
          left6 += left[index] * gain; right6 += right[index] * gain; index++; gain += gainSlope;
          left7 += left[index] * gain; right7 += right[index] * gain; index++; gain += gainSlope;
          left8 += left[index] * gain; right8 += right[index] * gain; index++; gain += gainSlope;
          left9 += left[index] * gain; right9 += right[index] * gain; index++; gain += gainSlope;
          left10 += left[index] * gain; right10 += right[index] * gain; index++; gain += gainSlope;
          left11 += left[index] * gain; right11 += right[index] * gain; index++; gain += gainSlope;
          left12 += left[index] * gain; right12 += right[index] * gain; index++; gain += gainSlope;
          left13 += left[index] * gain; right13 += right[index] * gain; index++; gain += gainSlope;
          left14 += left[index] * gain; right14 += right[index] * gain; index++; gain += gainSlope;
          left15 += left[index] * gain; right15 += right[index] * gain;
        } else {
          let value = left[index] * gain; left0 += value; right0 += value * rightRatio; index++; gain += gainSlope;
          value = left[index] * gain; left1 += value; right1 += value * rightRatio; index++; gain += gainSlope;
          value = left[index] * gain; left2 += value; right2 += value * rightRatio; index++; gain += gainSlope;
          value = left[index] * gain; left3 += value; right3 += value * rightRatio; index++; gain += gainSlope;
          value = left[index] * gain; left4 += value; right4 += value * rightRatio; index++; gain += gainSlope;
          value = left[index] * gain; left5 += value; right5 += value * rightRatio; index++; gain += gainSlope;
          value = left[index] * gain; left6 += value; right6 += value * rightRatio; index++; gain += gainSlope;
          value = left[index] * gain; left7 += value; right7 += value * rightRatio; index++; gain += gainSlope;
          value = left[index] * gain; left8 += value; right8 += value * rightRatio; index++; gain += gainSlope;
          value = left[index] * gain; left9 += value; right9 += value * rightRatio; index++; gain += gainSlope;
          value = left[index] * gain; left10 += value; right10 += value * rightRatio; index++; gain += gainSlope;
          value = left[index] * gain; left11 += value; right11 += value * rightRatio; index++; gain += gainSlope;
          value = left[index] * gain; left12 += value; right12 += value * rightRatio; index++; gain += gainSlope;
          value = left[index] * gain; left13 += value; right13 += value * rightRatio; index++; gain += gainSlope;
          value = left[index] * gain; left14 += value; right14 += value * rightRatio; index++; gain += gainSlope;
          value = left[index] * gain; left15 += value; right15 += value * rightRatio;
        }
      }
    } while (++inputIndex < inputCount);
    outputLeft[frame] = left0; outputRight[frame] = right0; frame++;
    outputLeft[frame] = left1; outputRight[frame] = right1; frame++;
    outputLeft[frame] = left2; outputRight[frame] = right2; frame++;
    outputLeft[frame] = left3; outputRight[frame] = right3; frame++;
    outputLeft[frame] = left4; outputRight[frame] = right4; frame++;
    outputLeft[frame] = left5; outputRight[frame] = right5; frame++;
    outputLeft[frame] = left6; outputRight[frame] = right6; frame++;
    outputLeft[frame] = left7; outputRight[frame] = right7; frame++;
    outputLeft[frame] = left8; outputRight[frame] = right8; frame++;
    outputLeft[frame] = left9; outputRight[frame] = right9; frame++;
    outputLeft[frame] = left10; outputRight[frame] = right10; frame++;
    outputLeft[frame] = left11; outputRight[frame] = right11; frame++;
    outputLeft[frame] = left12; outputRight[frame] = right12; frame++;
    outputLeft[frame] = left13; outputRight[frame] = right13; frame++;
    outputLeft[frame] = left14; outputRight[frame] = right14; frame++;
    outputLeft[frame] = left15; outputRight[frame] = right15; frame++;
  }
}

/** `mixGroups` for one input, which needs no sums. */
// prettier-ignore
export function copyGroups(input: Segment, startFrame: number, endFrame: number, output: readonly Float32Array[]): void {
  const { baseIndex, rightRatio, gainSlope } = input;
  const frameCount = endFrame - startFrame;
  const left = createView(input.left, baseIndex + startFrame, baseIndex + endFrame);
  const right = createView(input.right, baseIndex + startFrame, baseIndex + endFrame);
  const outputLeft = createView(output[0], startFrame);
  const outputRight = createView(output[1], startFrame);
  let gain = input.baseGain + gainSlope * startFrame;
  if (gain === 1 && gainSlope === 0) {
    outputLeft.set(left);
    outputRight.set(right);
  } else if (rightRatio <= 0) {
    for (let index = 0; index < frameCount;) {
      outputLeft[index] = left[index] * gain; outputRight[index] = right[index] * gain; index++; gain += gainSlope;
      outputLeft[index] = left[index] * gain; outputRight[index] = right[index] * gain; index++; gain += gainSlope;
      outputLeft[index] = left[index] * gain; outputRight[index] = right[index] * gain; index++; gain += gainSlope;
      outputLeft[index] = left[index] * gain; outputRight[index] = right[index] * gain; index++; gain += gainSlope;
    }
  } else {
    for (let index = 0; index < frameCount;) {
      outputRight[index] = (outputLeft[index] = left[index] * gain) * rightRatio; index++; gain += gainSlope;
      outputRight[index] = (outputLeft[index] = left[index] * gain) * rightRatio; index++; gain += gainSlope;
      outputRight[index] = (outputLeft[index] = left[index] * gain) * rightRatio; index++; gain += gainSlope;
      outputRight[index] = (outputLeft[index] = left[index] * gain) * rightRatio; index++; gain += gainSlope;
    }
  }
}
