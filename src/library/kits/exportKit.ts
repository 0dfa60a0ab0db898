import { sliceSource } from '@/src/dsp/pcm';
import { resampleSource } from '@/src/dsp/resample';
import { stretchSource } from '@/src/dsp/stretch';
import { planKitExport, type KitExportFormat, type KitExportPlan } from '@/src/formats/program/planKitExport';
import { HARDWARE_SAMPLE_RATE } from '@/src/formats/program/units';
import { getSampleIds, type Kit } from '@/src/model/kit';
import type { KitExportReport } from '@/src/model/kitReport';
import { getPadLabel } from '@/src/model/pad';
import type { Sample } from '@/src/model/sample';
import type { Song } from '@/src/model/song';
import { writeWavFile } from '@/src/storage/audioFiles';
import { copyFile, withCleanupOnFailure, writeFileBytes } from '@/src/storage/files';
import type { Library } from '@/src/storage/library';
import { createSampleFileError } from '@/src/storage/sampleReader';
import { UserError } from '@/src/utils/errors';
import { createSubtask, type TaskOptions } from '@/src/utils/tasks';

const DITHER_SEED = 1;

export interface KitExport {
  paths: string[];
  report: KitExportReport;
}

/** Throws for a kit that is empty or has a missing or damaged sample. */
export async function loadKitSamples({ samples }: Library, kit: Kit): Promise<Record<string, Sample>> {
  if (getSampleIds([kit]).length === 0) throw new UserError('empty-kit', `“${kit.name}” has no sounds to export.`);
  await samples.loadPadSamples(kit.pads);
  const samplesById: Record<string, Sample> = {};
  for (const pad of kit.pads) {
    for (const { sampleId } of pad.layers) {
      const sample = samples.getState().items.get(sampleId);
      if (!sample) throw createSampleFileError('missing', `pad ${getPadLabel(pad.index)}`);
      await samples.verifyAudio(sample, getPadLabel(pad.index));
      samplesById[sampleId] = sample;
    }
  }
  return samplesById;
}

/** Audio that is already 16-bit at 44.1 kHz is written unchanged; anything else is dithered. */
function writeHardwareWav(
  library: Library,
  { sample, startFrame, lengthRatio }: KitExportPlan['sounds'][number],
  path: string,
  task: TaskOptions,
): Promise<void> {
  return library.samples.withAudio(sample, sample.sampleRate, async (source) => {
    const trimmed = sliceSource(source, startFrame, source.frameCount);
    const stretched = await stretchSource(trimmed, Math.max(1, Math.round(trimmed.frameCount * lengthRatio)), {
      signal: task.signal,
    });
    const hasHardwareRate = source.sampleRate === HARDWARE_SAMPLE_RATE;
    const converted = hasHardwareRate ? stretched : resampleSource(stretched, HARDWARE_SAMPLE_RATE);
    const ditherSeed = hasHardwareRate && stretched.bitDepth === 16 ? undefined : DITHER_SEED;
    return writeWavFile(library.fileSystem, path, { ...converted, bitDepth: 16 }, { ...task, ditherSeed });
  });
}

/** Writes `kit`, at the tempo of `song`, to `outputDirectory`, which is deleted again on failure or cancellation. */
export async function exportKit(
  library: Library,
  kit: Kit,
  format: KitExportFormat,
  outputDirectory: string,
  { song, ...task }: TaskOptions & { song: Song },
): Promise<KitExport> {
  const { fileSystem } = library;
  const samplesById = await loadKitSamples(library, kit);
  const { program, sounds, report } = planKitExport(kit, (layer) => samplesById[layer.sampleId], format, song);
  const getPath = ({ fileName }: { fileName: string }) => `${outputDirectory}/${fileName}`;
  await withCleanupOnFailure(fileSystem, outputDirectory, async () => {
    for (const [index, sound] of sounds.entries()) {
      const subtask = createSubtask(task, index, sounds.length);
      if (program) await writeHardwareWav(library, sound, getPath(sound), subtask);
      else await copyFile(fileSystem, sound.sample.filePath, getPath(sound), subtask);
    }
    if (program) await writeFileBytes(fileSystem, getPath(program), program.bytes);
  });
  return { paths: (program ? [program, ...sounds] : sounds).map(getPath), report };
}
