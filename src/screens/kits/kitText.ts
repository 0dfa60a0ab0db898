import type { KitExportFormat } from '@/src/formats/program/planKitExport';
import { getSampleIds, listUsedBanks, type Kit } from '@/src/model/kit';
import type { ImportReport } from '@/src/model/kitReport';
import { BANK_LABELS } from '@/src/model/limits';
import { formatCount } from '@/src/utils/text';

export type KitCategory = 'own' | 'imported' | 'purchased';

export const CATEGORY_LABELS: Record<KitCategory, string> = {
  own: 'My kits',
  imported: 'Imported',
  purchased: 'Purchased',
};

export const CATEGORIES_BY_SOURCE: Record<Kit['source'], KitCategory> = {
  user: 'own',
  factory: 'own',
  imported: 'imported',
  legacy: 'imported',
  purchased: 'purchased',
};

export const FORMAT_LABELS: Record<KitExportFormat, string> = {
  wav: 'WAV files',
  mpc500: 'MPC500',
  mpc1000: 'MPC1000',
  mpc2500: 'MPC2500',
  mpc2000xl: 'MPC2000XL',
};

const SOURCE_LABELS: Partial<Record<Kit['source'], string>> = { factory: 'Built in', legacy: 'MPC' };

export function describeKit(kit: Kit): string {
  const bankLabels = listUsedBanks(kit).map((index) => BANK_LABELS[index]);
  return [
    bankLabels.length === 0 ? 'No sounds' : formatCount(getSampleIds([kit]).length, 'sound'),
    bankLabels.length > 1 && `Banks ${bankLabels.join(', ')}`,
    SOURCE_LABELS[kit.source],
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Returns the most important finding of `report`. */
export function summarizeImportReport(report: ImportReport): { tone: 'warning' | 'info' | 'success'; message: string } {
  const { missingSampleNames, skippedFiles, substitutedSamples, movedPads, unsupportedParameters, adjustedParameters } =
    report;
  if (missingSampleNames.length > 0)
    return {
      tone: 'warning',
      message: `${formatCount(missingSampleNames.length, 'sample is', 'samples are')} missing.`,
    };
  if (skippedFiles.length > 0)
    return { tone: 'warning', message: `${formatCount(skippedFiles.length, 'file was', 'files were')} skipped.` };
  return [substitutedSamples, movedPads, unsupportedParameters, adjustedParameters].some(
    (entries) => entries.length > 0,
  )
    ? { tone: 'info', message: 'Imported with some changes.' }
    : { tone: 'success', message: 'Everything was imported.' };
}
