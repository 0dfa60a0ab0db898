import { showActionMenu } from '@/src/components/dialogs/ActionMenu';
import { chooseDelivery } from '@/src/components/dialogs/chooseDelivery';
import { runAction } from '@/src/components/dialogs/dialogs';
import { runTask } from '@/src/components/dialogs/runTask';
import { showToast } from '@/src/components/Toast';
import { createSharedZip } from '@/src/export/deliverExport';
import { HARDWARE_MODELS, type KitExportFormat } from '@/src/formats/program/planKitExport';
import { useApplication } from '@/src/hooks/useApplication';
import { useEditor } from '@/src/hooks/useEditor';
import { exportKit } from '@/src/library/kits/exportKit';
import { exportOneShots } from '@/src/library/kits/exportOneShots';
import type { Kit } from '@/src/model/kit';
import { withTemporaryPath } from '@/src/storage/files';
import { sanitizeFileName } from '@/src/utils/fileNames';
import { formatCount } from '@/src/utils/text';

import { FORMAT_LABELS } from './kitText';
import { ParameterSections, ReportSection } from './ReportSection';

type ExportChoice = KitExportFormat | 'one-shots';

function describeExport(choice: ExportChoice, fileCount: number): [title: string, message: string] {
  if (choice === 'one-shots')
    return ['One-shots ready', `${formatCount(fileCount, 'WAV file')}, one per pad, as the pad sounds.`];
  if (choice === 'wav')
    return ['WAV files ready', `${formatCount(fileCount, 'file')} in original quality, named by pad.`];
  return [
    `${FORMAT_LABELS[choice]} program ready`,
    `${formatCount(fileCount - 1, 'sample')}, 16-bit 44.1 kHz. Keep them in one folder with the program.`,
  ];
}

/** Returns the function that asks for a format, exports a kit, shows the report and delivers the files. */
export function useKitExport(): (kit: Kit) => Promise<void> {
  const { library, services } = useApplication();
  const { song, layerRenderer } = useEditor();

  async function exportAndDeliver(kit: Kit, format: ExportChoice, directory: string) {
    const { paths, report } = await runTask('Exporting the kit', (task) =>
      format === 'one-shots'
        ? exportOneShots(library, kit, directory, { ...task, layerRenderer, bpm: song.getState().project.bpm })
        : exportKit(library, kit, format, directory, { ...task, song: song.getState() }),
    );
    const [title, message] = describeExport(format, paths.length);
    const delivery = await chooseDelivery(
      title,
      message,
      'Share ZIP',
      <>
        <ParameterSections report={report} />
        <ReportSection
          title="Renamed"
          icon="edit"
          rows={report.renamedSamples.map(({ sampleName, fileName }) => ({ text: sampleName, detail: fileName }))}
        />
      </>,
    );
    const name = `${sanitizeFileName(kit.name)}_${format.toUpperCase()}`;
    if (delivery === 'share')
      await services.fileSharing.shareFile(
        await runTask('Making the ZIP', (task) => createSharedZip(library, directory, `${name}.zip`, task)),
      );
    if (delivery === 'save' && (await services.fileSharing.saveFiles(paths, name)))
      showToast(`Saved ${formatCount(paths.length, 'file')}`);
  }

  return (kit) =>
    showActionMenu(
      `Export “${kit.name}”`,
      (['one-shots', 'wav', ...HARDWARE_MODELS] as const).map((format) => ({
        label: format === 'one-shots' ? 'WAV one-shots, as the pads sound' : FORMAT_LABELS[format],
        icon: format === 'wav' || format === 'one-shots' ? 'waveform' : 'pads',
        onSelect: () =>
          runAction('Couldn’t export the kit', () =>
            withTemporaryPath(library.fileSystem, (directory) => exportAndDeliver(kit, format, directory)),
          ),
      })),
    );
}
