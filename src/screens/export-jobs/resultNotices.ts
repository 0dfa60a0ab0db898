import type { NoticeProps } from '@/src/components/Notice';
import { MAX_LIMITING_DECIBELS } from '@/src/export/mastering/loudnessMaster';
import { isFloatFormat, isZipped, type ExportJob } from '@/src/model/exportJob';
import { convertGainToDecibels } from '@/src/utils/math';

import { formatLoudness } from './jobText';

const LOUDNESS_TOLERANCE_LU = 0.3;
const MAX_LISTED_NAME_COUNT = 3;

const formatAmount = (gain: number) => `${Math.max(0.1, Math.abs(convertGainToDecibels(gain))).toFixed(1)} dB`;

function formatNames(names: readonly string[], noun: string): string {
  if (names.length > MAX_LISTED_NAME_COUNT) return `${names.length} ${noun}s`;
  return [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');
}

function describeMaster({ master, loudnessTarget, splitBySection }: ExportJob): NoticeProps | null {
  if (!master || loudnessTarget === null) return null;
  if (master.loudness < loudnessTarget - LOUDNESS_TOLERANCE_LU) {
    return {
      tone: 'warning',
      message: `This reached ${formatLoudness(master.loudness)} instead of ${formatLoudness(loudnessTarget)}, because the limiter stops at ${MAX_LIMITING_DECIBELS} dB. Turn down the loudest hits to get further.`,
    };
  }
  const subject = splitBySection ? 'As a whole, the sections were brought' : 'The mix was brought';
  const limiting =
    master.minLimiterGain < 1
      ? `The limiter took up to ${formatAmount(master.minLimiterGain)} off the loudest peaks.`
      : 'No peak needed limiting.';
  return { tone: 'success', message: `${subject} to ${formatLoudness(loudnessTarget)}. ${limiting}` };
}

function describeClipping(job: ExportJob): NoticeProps | null {
  const peak = job.files.reduce(
    (max, file) => Math.max(max, job.format === 'mp3' ? (file.levels?.truePeak ?? file.peak) : file.peak),
    0,
  );
  if (peak <= 1) return null;
  return isFloatFormat(job)
    ? {
        tone: 'info',
        message: `The loudest peaks are ${formatAmount(peak)} over full scale. 32-bit float keeps them whole, so turn them down in your DAW.`,
      }
    : {
        tone: 'warning',
        message: `The loudest peaks clip by ${formatAmount(peak)}. Turn on “Prevent clipping” for a clean export.`,
      };
}

function describeGain({ appliedGain, files }: ExportJob): NoticeProps {
  if (appliedGain === 1) return { tone: 'success', message: 'Nothing clips, so your levels are unchanged.' };
  const subject = files.length === 1 ? 'The file' : 'Every file';
  return {
    tone: 'success',
    message: `${subject} was lowered by ${formatAmount(appliedGain)} so nothing clips. Your balance is unchanged.`,
  };
}

/** Says what was done to the level. For a repeated set of files, `describeChanges` states the gain. */
export function describeLevels(job: ExportJob): NoticeProps | null {
  return describeMaster(job) ?? describeClipping(job) ?? (job.previous && isZipped(job) ? null : describeGain(job));
}

/** Says how the stems or sections of a repeated job differ from those of the job that it repeats. */
export function describeChanges(job: ExportJob): NoticeProps | null {
  const { previous, appliedGain, removedNames } = job;
  if (!previous || !isZipped(job)) return null;
  const reference = previous.version === job.version - 1 ? 'your last export' : `v${previous.version}`;
  const noun = job.mode === 'stems' ? 'stem' : 'section';
  const removal = `${formatNames(removedNames, noun)} ${removedNames.length === 1 ? 'is' : 'are'} no longer included.`;
  const createNotice = (tone: NoticeProps['tone'], message: string) => ({
    tone,
    message: removedNames.length > 0 ? `${message} ${removal}` : message,
  });

  if (appliedGain !== previous.appliedGain) {
    if (job.master) return createNotice('info', 'The loudness was set again, so every section changed.');
    const amount = formatAmount(appliedGain / previous.appliedGain);
    return createNotice(
      'warning',
      `The level of ${reference} would clip now, so every file is ${amount} lower. Replace them all.`,
    );
  }
  const files = job.files.filter((file) => job.mode === 'mix' || file.stemLabel !== null);
  const unchangedFiles = files.filter(({ comparison }) => comparison === 'identical' || comparison === 'equivalent');
  if (unchangedFiles.length === 0)
    return createNotice('success', `Every ${noun} is new, at the same level as ${reference}.`);

  const changedNames = new Set(
    files
      .filter((file) => file.comparison === 'changed')
      .map(({ section, name }) => (job.mode === 'mix' && section ? section.name : name)),
  );
  const relation = unchangedFiles.every((file) => file.comparison === 'identical')
    ? 'are identical to'
    : 'sound the same as in';
  const change =
    changedNames.size > 0
      ? `Only ${formatNames([...changedNames], noun)} changed. The other ${noun}s`
      : `No ${noun} changed. They`;
  return createNotice('success', `${change} ${relation} ${reference}.`);
}
