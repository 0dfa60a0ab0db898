import { sliceSource } from '@/src/dsp/pcm';
import { getRangeLength, type FrameRange } from '@/src/dsp/sampleEdit';
import type { Kit } from '@/src/model/kit';
import { MAX_MUTE_GROUP, PAD_COUNT } from '@/src/model/limits';
import { createName } from '@/src/model/names';
import { createSamplePad, getPadLabel, type Pad } from '@/src/model/pad';
import type { Sample } from '@/src/model/sample';
import type { Library } from '@/src/storage/library';
import { UserError } from '@/src/utils/errors';
import type { TaskOptions } from '@/src/utils/tasks';
import { formatCount } from '@/src/utils/text';

import { withSampleRollback } from './importAudio';

/** Returns the start of the first run of `sliceCount` empty pads, or 0 if there is none. */
export function findStartPadIndex(kit: Kit, sliceCount: number): number {
  let rangeLength = 0;
  for (const pad of kit.pads) {
    rangeLength = pad.layers.length === 0 ? rangeLength + 1 : 0;
    if (rangeLength === sliceCount) return pad.index - sliceCount + 1;
  }
  return 0;
}

/** Returns the pads that the slices would replace. Throws if the kit ends before the last slice. */
export function getTargetPads(kit: Kit, startPadIndex: number, sliceCount: number): Pad[] {
  const availableCount = PAD_COUNT - startPadIndex;
  if (sliceCount > availableCount) {
    throw new UserError(
      'too-few-pads',
      `Only ${formatCount(availableCount, 'slice fits', 'slices fit')} from pad ${getPadLabel(startPadIndex)} on, and you have ${sliceCount}. Start from an earlier pad or use fewer slices.`,
    );
  }
  return kit.pads.slice(startPadIndex, startPadIndex + sliceCount);
}

/** Returns 0, which means no group, if `pads` use every group. */
function findUnusedMuteGroup(pads: readonly Pad[]): number {
  const groups = Array.from({ length: MAX_MUTE_GROUP }, (_, index) => index + 1);
  return groups.find((group) => pads.every((pad) => pad.muteGroup !== group)) ?? 0;
}

interface SliceRequest {
  sample: Sample;
  slices: readonly FrameRange[];
  kit: Kit;
  startPadIndex: number;
}

/** Stores each slice as a sample and returns the pads that play them. A failure or cancellation stores none. */
export async function createSlicePads(
  library: Library,
  { sample, slices, kit, startPadIndex }: SliceRequest,
  task: TaskOptions = {},
): Promise<Pad[]> {
  const targetPads = getTargetPads(kit, startPadIndex, slices.length);
  const muteGroup = findUnusedMuteGroup(kit.pads.filter((pad) => !targetPads.includes(pad)));
  return withSampleRollback(library, ({ samples }) =>
    samples.withAudio(sample, sample.sampleRate, async (source) => {
      const pads: Pad[] = [];
      for (const [index, range] of slices.entries()) {
        const onProgress = (fraction: number) =>
          task.onProgress?.((range.start + fraction * getRangeLength(range)) / sample.frames);
        const slice = await samples.createSample(
          { name: createName(sample.name, ` chop ${index + 1}`), source: 'sliced', parentId: sample.id },
          sliceSource(source, range.start, range.end),
          { signal: task.signal, onProgress },
        );
        pads.push({
          ...createSamplePad(startPadIndex + index, slice),
          name: `Chop ${index + 1}`,
          voiceMode: 'mono',
          muteGroup,
        });
      }
      return pads;
    }),
  );
}
