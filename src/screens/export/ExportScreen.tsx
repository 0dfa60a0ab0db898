import { router } from 'expo-router';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/src/components/Button';
import { IconButton } from '@/src/components/IconButton';
import { ScreenFooter, ScreenHeader } from '@/src/components/Screen';
import { useApplication } from '@/src/hooks/useApplication';
import { useIsTwoPane } from '@/src/hooks/useIsTwoPane';
import { useProjectPath } from '@/src/hooks/useProjectPath';
import { useStore } from '@/src/hooks/useStore';
import { layout } from '@/src/theme/layout';
import { formatCount } from '@/src/utils/text';

import { useCloseProject } from '../project/useCloseProject';
import { ExportPresets } from './ExportPresets';
import { ExportRange } from './ExportRange';
import { ExportSummary } from './ExportSummary';
import { FileNamesSection } from './FileNamesSection';
import { FilesSection } from './FilesSection';
import { FormatSection } from './FormatSection';
import { LevelSection } from './LevelSection';
import { useExportSetup, type ExportSetup } from './useExportSetup';
import { useStartExport } from './useStartExport';

function getActionLabel({ options, plan }: ExportSetup): string {
  const { mode, tailMode, format, splitBySection, includeMix } = options;
  const formatPlannedCount = (count: number | undefined, noun: string) =>
    count === undefined ? `${noun}s` : formatCount(count, noun);
  if (splitBySection) {
    const sections = formatPlannedCount(plan?.ranges.length, tailMode === 'wrap' ? 'loop' : 'section');
    return `Export ${sections} as ${mode === 'stems' ? 'stems' : format.toUpperCase()}`;
  }
  if (mode === 'mix') return `Export ${tailMode === 'wrap' ? 'loop' : 'mix'} as ${format.toUpperCase()}`;
  const stemCount = plan?.outputs.filter((output) => output.stemKey !== null).length;
  return `Export ${formatPlannedCount(stemCount, 'stem')}${includeMix ? ' and mix' : ''}`;
}

export function ExportScreen() {
  const setup = useExportSetup();
  const { isStarting, startExport } = useStartExport('push');
  const activeJobId = useStore(useApplication().exportRunner, (state) => state?.jobId);
  const getProjectPath = useProjectPath();
  const closeProject = useCloseProject();
  const isTwoPane = useIsTwoPane();
  const paneStyle = [styles.stack, isTwoPane && layout.fill];

  return (
    <>
      <ScreenHeader
        title="Export"
        subtitle={setup.song.project.name}
        onBack={closeProject}
        right={
          <IconButton icon="history" label="Past exports" onPress={() => router.push(getProjectPath('exports'))} />
        }
      />
      <ScrollView contentContainerStyle={[layout.column, styles.stack, isTwoPane && styles.wideColumn]}>
        <ExportPresets setup={setup} />
        <ExportRange setup={setup} />
        <View style={[styles.stack, isTwoPane && styles.panes]}>
          <View style={paneStyle}>
            <LevelSection setup={setup} />
            <FilesSection setup={setup} />
          </View>
          <View style={paneStyle}>
            <FormatSection setup={setup} />
          </View>
        </View>
        <FileNamesSection setup={setup} />
      </ScrollView>
      <ExportSummary setup={setup} />
      <ScreenFooter>
        {activeJobId ? (
          <Button
            label="Show running export"
            onPress={() => router.push(getProjectPath(`exports/${activeJobId}`))}
            style={layout.fill}
          />
        ) : (
          <Button
            label={getActionLabel(setup)}
            disabled={setup.planningError !== undefined}
            isBusy={isStarting}
            onPress={() => startExport(setup.options)}
            style={layout.fill}
          />
        )}
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 12 },
  wideColumn: { maxWidth: '100%' },
  panes: { flexDirection: 'row', gap: 16 },
});
