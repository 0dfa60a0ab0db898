import { findRangeSection, isWholeSong } from '@/src/export/delivery/exportRanges';
import { formatResolution } from '@/src/export/stemNotes';
import { hasMidi, type ExportedFile, type ExportJob, type ExportOptions } from '@/src/model/exportJob';
import type { Project } from '@/src/model/project';
import { formatBars } from '@/src/sequencing/ticks';
import { sumBy } from '@/src/utils/math';
import { formatCount, formatSampleRate, formatSeconds } from '@/src/utils/text';

export function getJobKind(job: ExportJob): string {
  if (job.mode === 'stems') return 'Stems';
  if (job.splitBySection) return job.tailMode === 'wrap' ? 'Loops' : 'Sections';
  return job.tailMode === 'wrap' ? 'Loop' : 'Mix';
}

export function appendVersion(title: string, { version }: ExportJob): string {
  return version > 1 ? `${title} · v${version}` : title;
}

/** Returns undefined for bars that are neither a section nor the whole song. */
export function getRangeName(project: Project, options: ExportOptions): string | undefined {
  if (options.splitBySection) return 'Every section';
  return findRangeSection(project, options)?.name ?? (isWholeSong(project, options) ? 'Whole song' : undefined);
}

export function describeJobRange(job: ExportJob): string {
  return `${getRangeName(job.project, job) ?? formatBars(job)}${job.tailMode === 'wrap' ? ', looped' : ''}`;
}

export function formatLoudness(lufs: number): string {
  return `${String(Number(lufs.toFixed(1))).replace('-', '−')}\u00a0LUFS`;
}

export function formatFileCount(audioFileCount: number, options: ExportOptions): string {
  return formatCount(audioFileCount, 'file') + (hasMidi(options) ? ' + MIDI' : '');
}

export function getJobByteCount(job: ExportJob): number {
  return sumBy(job.files, (file) => file.byteCount);
}

export function describeJobFormat(job: ExportJob): string {
  return [
    job.format.toUpperCase(),
    formatResolution(job),
    formatSampleRate(job.sampleRate),
    formatSeconds(job.frameCount / job.sampleRate),
  ].join(' · ');
}

export function getFileTitle({ stemLabel, name }: Pick<ExportedFile, 'stemLabel' | 'name'>): string {
  return stemLabel === null ? name : `${stemLabel} ${name}`;
}

export function getQualifiedFileTitle(file: Pick<ExportedFile, 'stemLabel' | 'name' | 'section'>): string {
  if (!file.section) return getFileTitle(file);
  return file.stemLabel === null ? file.section.name : `${file.section.name} · ${file.name}`;
}
