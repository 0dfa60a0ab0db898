interface RampedAudio {
  startFrame: number;
  /** Exclusive. */
  endFrame: number;
  left: Float32Array;
  right: Float32Array;
  /** For panned mono audio, `right` divided by `left`: multiplying is faster than reading. Otherwise 0. */
  rightRatio: number;
  /** Gain change per frame. */
  gainSlope: number;
}

/** A run of stereo audio with a linear gain ramp. Its frames count from the start of a file. */
export interface FileSegment extends RampedAudio {
  /** Gain at `startFrame`. */
  gain: number;
  /** The frame of `left[0]` and `right[0]`. */
  originFrame: number;
}

/** A part of a `FileSegment`, whose frames count from the start of a window. */
export interface Segment extends RampedAudio {
  /** The gain and the index in `left` that correspond to frame 0. */
  baseGain: number;
  baseIndex: number;
}

/** Returns a segment at unity gain, whose frame 0 is at `baseIndex` of the two `channels`. */
export function createSegment(
  channels: readonly Float32Array[],
  startFrame: number,
  endFrame: number,
  baseIndex = 0,
): Segment {
  const left = channels[0];
  const right = channels[1];
  return { startFrame, endFrame, left, right, rightRatio: 0, gainSlope: 0, baseGain: 1, baseIndex };
}

export function trimSegment(segment: Segment, startFrame: number, endFrame: number): Segment {
  const { left, right, rightRatio, gainSlope, baseGain, baseIndex } = segment;
  return { startFrame, endFrame, left, right, rightRatio, gainSlope, baseGain, baseIndex };
}

/** Returns the parts of `segments` in the window from `windowStart` up to `windowEnd`. */
export function sliceSegments(segments: readonly FileSegment[], windowStart: number, windowEnd: number): Segment[] {
  const parts: Segment[] = [];
  for (let index = 0; index < segments.length; index++) {
    const { startFrame, endFrame } = segments[index];
    if (startFrame >= windowEnd || endFrame <= windowStart) continue;
    const { left, right, rightRatio, gainSlope, gain, originFrame } = segments[index];
    parts.push({
      startFrame: startFrame > windowStart ? (startFrame - windowStart) | 0 : 0,
      endFrame: ((endFrame < windowEnd ? endFrame : windowEnd) - windowStart) | 0,
      left,
      right,
      rightRatio,
      gainSlope,
      baseGain: gain + gainSlope * (windowStart - startFrame),
      baseIndex: (windowStart - originFrame) | 0,
    });
  }
  return parts;
}

/** Returns the peak magnitude of `segments`, which must not overlap, from `startFrame` up to `endFrame`. */
export function measureSegmentPeak(segments: readonly Segment[], startFrame: number, endFrame: number): number {
  let squaredPeak = 0;
  for (const segment of segments) {
    const { left, right, rightRatio, gainSlope, baseGain, baseIndex } = segment;
    const lastFrame = Math.min(endFrame, segment.endFrame) - 1;
    for (let frame = Math.max(startFrame, segment.startFrame); frame <= lastFrame; frame++) {
      const gain = baseGain + gainSlope * frame;
      const leftValue = left[baseIndex + frame] * gain;
      const rightValue = rightRatio > 0 ? leftValue * rightRatio : right[baseIndex + frame] * gain;
      if (leftValue * leftValue > squaredPeak) squaredPeak = leftValue * leftValue;
      if (rightValue * rightValue > squaredPeak) squaredPeak = rightValue * rightValue;
    }
  }
  return Math.sqrt(squaredPeak);
}
