import { getRelativePath, RETURN_STEM_LABEL, type ExportJob } from '@/src/model/exportJob';
import { formatGain } from '@/src/utils/text';

import { listChangedFiles } from './deliverExport';
import { listSections } from './delivery/exportRanges';

export const STEM_NOTES_FILE_NAME = 'Song info.txt';

const TAIL_DESCRIPTIONS = {
  auto: () => 'until the last sound ends',
  fixed: (job: ExportJob) => `${job.tailSeconds} s`,
  wrap: () => 'none, seamless loop',
};

export function formatResolution({ format, bitDepth, bitrate }: ExportJob): string {
  return format === 'mp3' ? `${bitrate} kbps` : `${bitDepth}-bit${bitDepth === 32 ? ' float' : ''}`;
}

function listChanges(job: ExportJob): string[] {
  const changes = [
    ...listChangedFiles(job).map(getRelativePath),
    ...job.removedNames.map((name) => `${name} (removed)`),
  ].map((change) => `  ${change}`);
  return job.previous && changes.length > 0 ? [`Changed since version ${job.previous.version}:`, ...changes, ''] : [];
}

/** Returns the text file that tells a mix engineer how to set up a DAW for the stems of `job`. */
export function createStemNotes(job: ExportJob): string {
  const { name, bpm, timeSignature } = job.project;
  const hasReturns = job.files.some((file) => file.stemLabel === RETURN_STEM_LABEL);
  const alignment = job.splitBySection
    ? 'The files of a section start at its first bar and have the same length.'
    : `Every file starts at bar ${job.fromBar} and has the same length.`;
  return [
    job.version > 1 ? `${name}, version ${job.version}` : name,
    '',
    `Tempo: ${bpm} BPM`,
    `Time signature: ${timeSignature.num}/${timeSignature.den}`,
    `Sample rate: ${job.sampleRate} Hz`,
    `Format: stereo ${job.format.toUpperCase()}, ${formatResolution(job)}`,
    `Range: bars ${job.fromBar}-${job.toBar}`,
    ...listSections(job.project, job).map((section) => `  ${section.name}: bars ${section.fromBar}-${section.toBar}`),
    `Tail: ${TAIL_DESCRIPTIONS[job.tailMode](job)}`,
    `Gain applied to every file: ${formatGain(job.appliedGain)}`,
    '',
    `${alignment} With all faders at 0 dB, the stems add up to the mix.`,
    ...(hasReturns ? ['The stems are dry. Their effects are in the FX files.'] : []),
    '',
    ...listChanges(job),
  ].join('\r\n');
}
