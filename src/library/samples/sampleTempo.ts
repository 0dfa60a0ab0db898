import { sliceSource } from '@/src/dsp/pcm';
import { getRangeLength, type FrameRange } from '@/src/dsp/sampleEdit';
import { estimateTempo, getLoopBpm, type LoopTempo } from '@/src/dsp/tempo';
import type { Sample } from '@/src/model/sample';
import { getStatedBpm } from '@/src/model/statedTempo';
import type { SampleRepository } from '@/src/storage/sampleRepository';
import { roundToMultiple } from '@/src/utils/math';
import type { TaskOptions } from '@/src/utils/tasks';

/**
 * Returns the tempo that `sample` states, else an estimate for `range`, or null for a one-shot. At a stated tempo,
 * `barCount` is fractional if `range` is not a whole number of bars.
 */
export async function findSampleTempo(
  samples: SampleRepository,
  sample: Sample,
  range: FrameRange = { start: 0, end: sample.frames },
  task: TaskOptions = {},
): Promise<LoopTempo | null> {
  if (sample.isOneShot) return null;
  const bpm = getStatedBpm(sample);
  if (bpm !== undefined)
    return { bpm, barCount: roundToMultiple(bpm / getLoopBpm(1, getRangeLength(range) / sample.sampleRate), 0.01) };
  return samples.withAudio(sample, sample.sampleRate, (source) =>
    estimateTempo(sliceSource(source, range.start, range.end), task),
  );
}
