import { View } from 'react-native';

import { showActionMenu } from '@/src/components/dialogs/ActionMenu';
import { Pill } from '@/src/components/Pill';
import { useApplication } from '@/src/hooks/useApplication';
import { bounceExportedFile } from '@/src/library/samples/bounceToSample';
import type { ExportJob } from '@/src/model/exportJob';
import { layout } from '@/src/theme/layout';

import { useBounceToPad } from '../export/useBounceToPad';
import { useStartExport } from '../export/useStartExport';
import { getQualifiedFileTitle } from './jobText';

export function ResultActions({ job }: { job: ExportJob }) {
  const { library } = useApplication();
  const { isStarting, repeatExport } = useStartExport('replace');
  const bounceToPad = useBounceToPad();

  const bounceFile = (fileIndex: number) => bounceToPad((task) => bounceExportedFile(library, job, fileIndex, task));
  const chooseFile = () =>
    showActionMenu(
      'Bounce to pad',
      job.files.map((file, index) => ({ label: getQualifiedFileTitle(file), onSelect: () => bounceFile(index) })),
    );

  return (
    <View style={layout.row}>
      <Pill
        icon="retry"
        label="Export again"
        disabled={isStarting}
        onPress={() => repeatExport(job)}
        style={layout.fill}
      />
      <Pill
        icon="pads"
        label="Bounce to pad"
        onPress={() => (job.files.length === 1 ? bounceFile(0) : chooseFile())}
        style={layout.fill}
      />
    </View>
  );
}
