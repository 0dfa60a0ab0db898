import type { MixerOutput } from '@/src/audio/mixer/offlineMixer';
import { isYieldDue, yieldIfDue, type TaskOptions } from '@/src/utils/tasks';

import type { ExportVoice } from '../exportVoices';
import { createClipList, mergeClips, type Clip } from './clips';
import type { ExportRange } from './exportRange';
import { renderMixerChunks, type MixerResources } from './mixerChunks';
import { RENDER_GAIN, type Render } from './renderStore';
import type { RenderRequest } from './soundPieces';
import { needsMixer } from './voiceRoutes';

export interface RenderResources extends MixerResources {
  getRender(piece: RenderRequest): Render;
}

/** Returns the clips whose sum is `outputs` of the mixer for `voices`. A voice that the mixer only scales skips it. */
export async function createOutputClips(
  resources: RenderResources,
  range: ExportRange,
  voices: readonly ExportVoice[],
  outputs: readonly MixerOutput[],
  task: TaskOptions,
): Promise<Clip[]> {
  const directClips = createClipList(range);
  const mixerClips = createClipList(range);
  let firstFrame = 0;

  function addVoice(exportVoice: ExportVoice): void {
    const { route, gain, pieces } = exportVoice;
    const directVolume = needsMixer(route, outputs) ? null : route.directVolume;
    for (const piece of pieces) {
      const render = resources.getRender(piece);
      if (directVolume !== null) directClips.addClip(exportVoice, render, piece.startFrame, gain * directVolume);
      else mixerClips.addClip(exportVoice, render, piece.startFrame, gain * route.inputVolume * RENDER_GAIN, route);
    }
    if (directVolume === null) firstFrame = Math.min(firstFrame, -route.preRollFrames);
  }

  for (const exportVoice of voices) {
    addVoice(exportVoice);
    if (isYieldDue()) await yieldIfDue(task.signal);
  }
  const clips = mixerClips.listClips();
  const chunkClips =
    clips.length > 0 ? await renderMixerChunks(resources, range, { clips, firstFrame }, outputs, task) : [];
  return mergeClips(chunkClips, directClips.listClips());
}
