import { Dialog } from '@/src/components/dialogs/Dialog';
import { presentDialog } from '@/src/components/dialogs/dialogStack';
import type { ImportedKit } from '@/src/library/kits/readKits';
import { getSampleIds } from '@/src/model/kit';
import type { ImportReport, PadMove } from '@/src/model/kitReport';
import { formatCount } from '@/src/utils/text';

import { ParameterSections, ReportSection } from './ReportSection';

function describeMove({ fromPad, toPad, note, reason }: PadMove): string {
  const causes = {
    note: `note ${note}`,
    'duplicate-note': `note ${note} was taken`,
    'invalid-note': `note ${note} has no pad`,
    'no-pad': 'it was on no pad',
  };
  return `${fromPad === null || fromPad === toPad ? '' : `${fromPad} → `}${toPad} · ${causes[reason]}`;
}

function ProgramSections({ report }: { report: ImportReport }) {
  return (
    <>
      <ReportSection
        title="Closest files"
        icon="search"
        explanation="No file beside the program had the exact name."
        rows={report.substitutedSamples.map(({ sampleName, fileName }) => ({ text: sampleName, detail: fileName }))}
      />
      <ReportSection
        title="Moved pads"
        icon="reverse"
        explanation={
          report.movedPads.some(({ reason }) => reason !== 'no-pad')
            ? 'Pads are placed by MIDI note. For the hardware’s layout, import with “Keep pad positions”.'
            : undefined
        }
        rows={report.movedPads.map((move) => ({ text: move.sampleName, detail: describeMove(move) }))}
      />
      <ParameterSections report={report} />
    </>
  );
}

/** Shows the report of one kit, or a summary of several. */
export async function showImportReport(imports: readonly ImportedKit[]): Promise<void> {
  const [{ report: firstReport }] = imports;
  const countSounds = (entries: readonly ImportedKit[]) =>
    formatCount(getSampleIds(entries.map(({ kit }) => kit)).length, 'sound');
  const isSingle = imports.length === 1;
  const message = isSingle
    ? `${firstReport.sourceName}\n${firstReport.formatName} · ${countSounds(imports)}`
    : `${imports.length} kits · ${countSounds(imports)}`;
  await presentDialog((close) => (
    <Dialog title="Import report" message={message} buttons={[{ label: 'Done', onPress: () => close(null) }]}>
      <ReportSection
        title="Missing samples"
        icon="warning"
        color="warning"
        explanation="Their pads or layers are empty. Import the program again together with these files."
        rows={imports.flatMap(({ kit, report }) =>
          report.missingSampleNames.map((text) => ({ text, detail: isSingle ? undefined : kit.name })),
        )}
      />
      <ReportSection
        title="Skipped files"
        icon="warning"
        color="warning"
        rows={firstReport.skippedFiles.map((text) => ({ text }))}
      />
      {isSingle ? (
        <ProgramSections report={firstReport} />
      ) : (
        <ReportSection
          title="New kits"
          icon="kits"
          explanation="Open a kit for its own report."
          rows={imports.map((entry) => ({ text: entry.kit.name, detail: countSounds([entry]) }))}
        />
      )}
    </Dialog>
  ));
}
