import type { ExportedFile, ExportJob } from '@/src/model/exportJob';
import { sumBy } from '@/src/utils/math';
import { formatSampleRate, formatSeconds } from '@/src/utils/text';

export function getJobKind(job: ExportJob): string {
  return job.mode === 'stems' ? 'Stems' : job.tailMode === 'wrap' ? 'Loop' : 'Mix';
}

export function getJobSeconds(job: ExportJob): number {
  return job.frameCount / job.sampleRate;
}

export function getJobByteCount(job: ExportJob): number {
  return sumBy(job.files, (file) => file.byteCount);
}

export function describeJobFormat(job: ExportJob): string {
  const resolution = job.format === 'wav' ? `${job.bitDepth}-bit` : `${job.bitrate} kbps`;
  return [
    job.format.toUpperCase(),
    resolution,
    formatSampleRate(job.sampleRate),
    formatSeconds(getJobSeconds(job)),
  ].join(' · ');
}

export function getFileTitle({ stemLabel, name }: Pick<ExportedFile, 'stemLabel' | 'name'>): string {
  return stemLabel === null ? name : `${stemLabel} ${name}`;
}
