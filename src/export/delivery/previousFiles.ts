import type { ExportedFile, ExportJob } from '@/src/model/exportJob';
import type { FileSystem } from '@/src/platform/fileSystem';
import { getFileByteCount } from '@/src/storage/files';

import type { ExportOutput } from '../exportOutputs';
import { getTaggedFields } from '../fileWriters';
import type { ExportPlan } from '../planExport';

/** An output with what is known of its audio before it is mixed. */
export interface IdentifiedOutput extends ExportOutput {
  frameCount: number;
  fingerprint: string;
}

/** Returns the index of the file of `job` that has the sound of `output` before gain, or −1. */
export function findEquivalentFileIndex(job: ExportJob, { stemKey, section, fingerprint }: IdentifiedOutput): number {
  return job.files.findIndex(
    (file) => file.fingerprint === fingerprint && file.stemKey === stemKey && file.section?.id === section?.id,
  );
}

function hasFingerprints(job: ExportJob): boolean {
  return job.files.every((file) => file.fingerprint !== undefined);
}

interface Comparison extends Pick<ExportedFile, 'comparison'> {
  /** The identical file. */
  original?: { file: ExportedFile; path: string };
}

/** Compares `output` at `gain` with the job that `plan` repeats. An identical file has the bytes of a new render. */
export async function compareWithPreviousJob(
  fileSystem: FileSystem,
  plan: ExportPlan,
  output: IdentifiedOutput,
  gain: number,
): Promise<Comparison> {
  const job = plan.repeat?.previousJob;
  if (!job || !hasFingerprints(job)) return {};
  const index = findEquivalentFileIndex(job, output);
  if (index < 0 || job.appliedGain !== gain) return { comparison: 'changed' };
  const [file, path] = [job.files[index], job.outputPaths[index]];
  // The names are in the tags, and the number in the file name seeds the dither. `gain` does not determine a limiter.
  const isIdentical =
    !job.master &&
    file.fileName === output.fileName &&
    file.name === output.name &&
    file.section?.name === output.section?.name &&
    JSON.stringify(getTaggedFields(job.project)) === JSON.stringify(getTaggedFields(plan.song.project)) &&
    file.frameCount === output.frameCount &&
    (await getFileByteCount(fileSystem, path)) === file.byteCount;
  return isIdentical ? { comparison: 'identical', original: { file, path } } : { comparison: 'equivalent' };
}

/** Returns the names of the sections and stems that `previousJob` has and `files` lack. */
export function listRemovedNames(previousJob: ExportJob, files: readonly ExportedFile[]): string[] {
  if (!hasFingerprints(previousJob)) return [];
  const sectionIds = new Set(files.map((file) => file.section?.id));
  const stemKeys = new Set(files.map((file) => file.stemKey));
  const getFileKey = ({ section, stemKey }: ExportedFile) => JSON.stringify([section?.id, stemKey]);
  const fileKeys = new Set(files.map(getFileKey));
  const names = previousJob.files
    .filter((file) => !fileKeys.has(getFileKey(file)))
    .map(({ section, stemKey, name }) => {
      if (section && !sectionIds.has(section.id)) return section.name;
      return section && stemKeys.has(stemKey) ? `${name} in ${section.name}` : name;
    });
  return [...new Set(names)];
}
