import { encodeBlocks } from '@/src/export/encodeBlocks';
import { schedulePadHit } from '@/src/export/exportVoices';
import { writeStereoWav } from '@/src/export/fileWriters';
import type { LayerRenderer } from '@/src/export/layerRenders';
import { getSampleCeiling } from '@/src/export/mastering/levelStage';
import { withRenderedRanges, type RenderedRange } from '@/src/export/renderRanges';
import type { Kit } from '@/src/model/kit';
import { createParameterReport } from '@/src/model/kitReport';
import { getMatchingLayers, getPadLabel, getPadName, type Pad } from '@/src/model/pad';
import { getProjectSampleRate } from '@/src/model/song';
import { withCleanupOnFailure } from '@/src/storage/files';
import type { Library } from '@/src/storage/library';
import { sanitizeFileName } from '@/src/utils/fileNames';
import { createSubtask, mapInBatches, withResource, type TaskOptions } from '@/src/utils/tasks';

import { loadKitSamples, type KitExport } from './exportKit';

interface OneShotOptions extends TaskOptions {
  layerRenderer: LayerRenderer;
  /** The tempo of synced LFOs and of pads that fit the tempo. */
  bpm: number;
}

function listIssues(pad: Pad, gain: number) {
  const maxVelocity = Math.max(...pad.layers.map((layer) => layer.velMax));
  return {
    padIndex: pad.index,
    unsupported: [getMatchingLayers(pad, maxVelocity).length < pad.layers.length && 'Layers for softer hits'],
    adjusted: [pad.loopMode !== 'off' && 'The loop plays once', gain < 1 && 'Turned down so it doesn’t clip'],
  };
}

/**
 * Writes the hardest hit of each pad of `kit` as a 24-bit stereo WAV to `outputDirectory`, which is deleted again if the
 * export fails or is cancelled.
 */
export async function exportOneShots(
  library: Library,
  kit: Kit,
  outputDirectory: string,
  { layerRenderer, bpm, ...task }: OneShotOptions,
): Promise<KitExport> {
  const { fileSystem } = library;
  const samples = new Map(Object.entries(await loadKitSamples(library, kit)));
  const sampleRate = getProjectSampleRate([kit], samples);
  const pads = kit.pads.filter((pad) => pad.layers.length > 0);
  const paths = pads.map(
    (pad) => `${outputDirectory}/${sanitizeFileName(`${getPadLabel(pad.index)} ${getPadName(pad, samples)}`)}.wav`,
  );
  const gains: number[] = [];

  async function writeHit(range: RenderedRange, path: string, { signal, onProgress }: TaskOptions): Promise<void> {
    const audio = await range.openOutput(null);
    const ceiling = getSampleCeiling('wav');
    const peak = await audio.findPeak(1, true);
    const gain = peak > 1 ? ceiling / peak : 1;
    gains.push(gain);
    await withResource(fileSystem.openWriter(path), (writer) =>
      writeStereoWav(
        writer,
        { sampleRate, bitDepth: 24 },
        {
          frameCount: audio.frameCount,
          streamPcm: (bitDepth, writeBlock) =>
            encodeBlocks(audio, writeBlock, { bitDepth, gain, ditherSeed: 0, signal, onProgress }),
        },
      ),
    );
  }

  const schedules = await mapInBatches(pads, (pad) => schedulePadHit(pad, samples, sampleRate, bpm));
  await withCleanupOnFailure(fileSystem, outputDirectory, () =>
    withRenderedRanges(layerRenderer, schedules, createSubtask(task, 0, 2), async (ranges) => {
      for (const [index, range] of ranges.entries())
        await writeHit(range, paths[index], createSubtask(createSubtask(task, 1, 2), index, ranges.length));
    }),
  );
  const report = createParameterReport(pads.map((pad, index) => listIssues(pad, gains[index])));
  return { paths, report: { ...report, renamedSamples: [] } };
}
