import { showActionMenu } from '@/src/components/dialogs/ActionMenu';
import { chooseDelivery } from '@/src/components/dialogs/chooseDelivery';
import { runAction } from '@/src/components/dialogs/dialogs';
import { runTask } from '@/src/components/dialogs/runTask';
import { showToast } from '@/src/components/Toast';
import { createSharedZip } from '@/src/export/deliverExport';
import { HARDWARE_MODELS, type KitExportFormat } from '@/src/formats/program/planKitExport';
import { useApplication } from '@/src/hooks/useApplication';
import { exportKit } from '@/src/library/kits/exportKit';
import type { Kit } from '@/src/model/kit';
import { withTemporaryPath } from '@/src/storage/files';
import { sanitizeFileName } from '@/src/utils/fileNames';
import { formatCount } from '@/src/utils/text';

import { FORMAT_LABELS } from './kitText';
import { ParameterSections, ReportSection } from './ReportSection';

/** Returns the function that asks for a format, exports a kit, shows the report and delivers the files. */
export function useKitExport(): (kit: Kit) => Promise<void> {
  const { library, services } = useApplication();

  async function exportAndDeliver(kit: Kit, format: KitExportFormat, directory: string) {
    const { paths, report } = await runTask('Exporting the kit', (task) =>
      exportKit(library, kit, format, directory, task),
    );
    const [title, message] =
      format === 'wav'
        ? ['WAV files ready', `${formatCount(paths.length, 'file')} in original quality, named by pad.`]
        : [
            `${FORMAT_LABELS[format]} program ready`,
            `${formatCount(paths.length - 1, 'sample')}, 16-bit 44.1 kHz. Keep them in one folder with the program.`,
          ];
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
      (['wav', ...HARDWARE_MODELS] as const).map((format) => ({
        label: FORMAT_LABELS[format],
        icon: format === 'wav' ? 'waveform' : 'pads',
        onSelect: () =>
          runAction('Couldn’t export the kit', () =>
            withTemporaryPath(library.fileSystem, (directory) => exportAndDeliver(kit, format, directory)),
          ),
      })),
    );
}
