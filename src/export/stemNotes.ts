import type { ExportJob } from '@/src/model/exportJob';
import { formatGain } from '@/src/utils/text';

export const STEM_NOTES_FILE_NAME = 'Song info.txt';

const TAIL_DESCRIPTIONS = {
  auto: () => 'until the last sound ends',
  fixed: (job: ExportJob) => `${job.tailSeconds} s`,
  wrap: () => 'none, seamless loop',
};

/** Returns the text file that tells a mix engineer how to set up a DAW for the stems of `job`. */
export function createStemNotes(job: ExportJob): string {
  const { name, bpm, timeSignature, sections } = job.project;
  const includedSections = sections.filter((section) => section.toBar >= job.fromBar && section.fromBar <= job.toBar);
  return [
    name,
    '',
    `Tempo: ${bpm} BPM`,
    `Time signature: ${timeSignature.num}/${timeSignature.den}`,
    `Sample rate: ${job.sampleRate} Hz`,
    `Format: stereo ${job.format === 'wav' ? `WAV, ${job.bitDepth}-bit` : `MP3, ${job.bitrate} kbps`}`,
    `Range: bars ${job.fromBar}-${job.toBar}`,
    ...includedSections.map((section) => `  ${section.name}: bars ${section.fromBar}-${section.toBar}`),
    `Tail: ${TAIL_DESCRIPTIONS[job.tailMode](job)}`,
    `Gain applied to every file: ${formatGain(job.appliedGain)}`,
    '',
    `Every file starts at bar ${job.fromBar} and has the same length. With all faders at 0 dB, the stems add up to the mix.`,
    '',
  ].join('\r\n');
}
