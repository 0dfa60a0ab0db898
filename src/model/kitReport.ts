import * as z from 'zod';

import { getPadLabel } from './pad';

/** `padLabels` is empty for an issue of the whole kit. */
const padIssueSchema = z.object({ description: z.string(), padLabels: z.array(z.string()) });

const padMoveSchema = z.object({
  sampleName: z.string(),
  note: z.int(),
  /** Null for a note that no hardware pad plays. */
  fromPad: z.string().nullable(),
  toPad: z.string(),
  reason: z.enum(['note', 'duplicate-note', 'invalid-note', 'no-pad']),
});

export const importReportSchema = z.object({
  sourceName: z.string(),
  formatName: z.string(),
  missingSampleNames: z.array(z.string()).default([]),
  /** Samples that were found under a shortened name or outside the program's directory. */
  substitutedSamples: z.array(z.object({ sampleName: z.string(), fileName: z.string() })).default([]),
  /** One message per file that was rejected. */
  skippedFiles: z.array(z.string()).default([]),
  movedPads: z.array(padMoveSchema).default([]),
  unsupportedParameters: z.array(padIssueSchema).default([]),
  /** Values that were clamped or approximated. */
  adjustedParameters: z.array(padIssueSchema).default([]),
});

export type PadIssue = z.infer<typeof padIssueSchema>;
export type PadMove = z.infer<typeof padMoveSchema>;
export type ImportReport = z.infer<typeof importReportSchema>;
export type ParameterReport = Pick<ImportReport, 'unsupportedParameters' | 'adjustedParameters'>;

export interface KitExportReport extends ParameterReport {
  renamedSamples: { sampleName: string; fileName: string }[];
}

/** What a conversion drops and approximates, as text for the user. `false` entries are skipped, for conditional ones. */
export interface ConversionIssues {
  unsupported: (string | false)[];
  adjusted: (string | false)[];
}

/** Groups equal descriptions, listing their pads in order. An entry without `padIndex` concerns the whole kit. */
export function createParameterReport(entries: readonly (ConversionIssues & { padIndex?: number })[]): ParameterReport {
  function groupIssues(kind: keyof ConversionIssues): PadIssue[] {
    const labelsByDescription = new Map<string, Set<string>>();
    for (const entry of entries) {
      for (const description of entry[kind]) {
        if (description === false) continue;
        const labels = labelsByDescription.get(description) ?? new Set();
        if (entry.padIndex !== undefined) labels.add(getPadLabel(entry.padIndex));
        labelsByDescription.set(description, labels);
      }
    }
    return [...labelsByDescription].map(([description, labels]) => ({ description, padLabels: [...labels].sort() }));
  }
  return { unsupportedParameters: groupIssues('unsupported'), adjustedParameters: groupIssues('adjusted') };
}
