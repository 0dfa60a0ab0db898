import { copyGroups, GROUP_FRAMES, mixGroups } from './mixGroups';
import { createSegment, trimSegment, type Segment } from './segments';
import { createView } from './views';

/** A range of whole groups in which the same segments sound. */
interface Span {
  startFrame: number;
  endFrame: number;
  /** The segments that cover the span. */
  inputs: Segment[];
  /** The segments that start or end inside it. A span that has any is one group long. */
  partialInputs: Segment[];
}

/** Returns the span at `startFrame`. After the last segment, its `endFrame` is 0. */
function findSpan(segments: readonly Segment[], startFrame: number): Span {
  const groupEnd = startFrame + GROUP_FRAMES;
  const inputs: Segment[] = [];
  const partialInputs: Segment[] = [];
  let boundary = Infinity;
  for (let index = 0; index < segments.length; index++) {
    const segment = segments[index];
    const { endFrame } = segment;
    if (endFrame <= startFrame) continue;
    const onsetFrame = segment.startFrame;
    if (onsetFrame <= startFrame && endFrame >= groupEnd) {
      inputs.push(segment);
      if (endFrame < boundary) boundary = endFrame;
    } else if (onsetFrame < groupEnd) {
      partialInputs.push(segment);
      boundary = groupEnd;
    } else if (onsetFrame < boundary) boundary = onsetFrame;
  }
  return { startFrame, endFrame: boundary & -GROUP_FRAMES, inputs, partialInputs };
}

/** Returns the spans in which something sounds. */
function listSpans(segments: readonly Segment[]): Span[] {
  const spans: Span[] = [];
  for (let span = findSpan(segments, 0); span.endFrame > 0; span = findSpan(segments, span.endFrame)) {
    if (span.inputs.length + span.partialInputs.length > 0) spans.push(span);
  }
  return spans;
}

function addFrames(segment: Segment, startFrame: number, endFrame: number, output: readonly Float32Array[]): void {
  const { left, right, rightRatio, gainSlope, baseGain, baseIndex } = segment;
  const lastFrame = Math.min(endFrame, segment.endFrame) - 1;
  for (let frame = Math.max(startFrame, segment.startFrame); frame <= lastFrame; frame++) {
    const gain = baseGain + gainSlope * frame;
    const value = left[baseIndex + frame] * gain;
    output[0][frame] += value;
    output[1][frame] += rightRatio > 0 ? value * rightRatio : right[baseIndex + frame] * gain;
  }
}

function mixSpan({ startFrame, endFrame, inputs, partialInputs }: Span, output: readonly Float32Array[]): void {
  if (inputs.length > 1) mixGroups(inputs, startFrame, endFrame, output);
  else if (inputs.length === 1) copyGroups(inputs[0], startFrame, endFrame, output);
  for (let index = 0; index < partialInputs.length; index++)
    addFrames(partialInputs[index], startFrame, endFrame, output);
}

/** Writes the sum of `segments` to the silent `channels`, with frame 0 at `offset`. */
export function mixSegments(segments: readonly Segment[], channels: readonly Float32Array[], offset: number): void {
  const output = [createView(channels[0], offset), createView(channels[1], offset)];
  for (const span of listSpans(segments)) mixSpan(span, output);
}

/**
 * Returns the sum of `segments` as ordered segments of whole groups that do not overlap. Where one sounds alone, it is
 * passed on unread. The rest is mixed into `output`.
 */
export function flattenSegments(segments: readonly Segment[], output: readonly Float32Array[]): Segment[] {
  const flatSegments: Segment[] = [];
  let mixedSegment: Segment | undefined;
  for (const span of listSpans(segments)) {
    const { startFrame, endFrame, inputs, partialInputs } = span;
    if (inputs.length === 1 && partialInputs.length === 0) {
      flatSegments.push(trimSegment(inputs[0], startFrame, endFrame));
      continue;
    }
    if (!mixedSegment) for (const channel of output) channel.fill(0);
    mixSpan(span, output);
    if (mixedSegment?.endFrame === startFrame) mixedSegment.endFrame = endFrame;
    else flatSegments.push((mixedSegment = createSegment(output, startFrame, endFrame)));
  }
  return flatSegments;
}
