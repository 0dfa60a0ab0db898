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
import { BounceSection } from './BounceSection';
import { ExportNotices } from './ExportNotices';
import { ExportPresets } from './ExportPresets';
import { ExportRange } from './ExportRange';
import { FilesSection } from './FilesSection';
import { FormatSection } from './FormatSection';
import { useExportSetup, type ExportSetup } from './useExportSetup';
import { useStartExport } from './useStartExport';

function getActionLabel({ options, plan }: ExportSetup): string {
  if (options.mode === 'mix')
    return `Export ${options.tailMode === 'wrap' ? 'loop' : 'mix'} as ${options.format.toUpperCase()}`;
  const stemCount = plan?.outputs.filter((output) => output.stemKey !== null).length;
  return `Export ${stemCount === undefined ? 'stems' : formatCount(stemCount, 'stem')}${options.includeMix ? ' and mix' : ''}`;
}

export function ExportScreen() {
  const setup = useExportSetup();
  const { isStarting, startExport } = useStartExport('push');
  const activeJobId = useStore(useApplication().exportRunner, (state) => state?.jobId);
  const getProjectPath = useProjectPath();
  const closeProject = useCloseProject();

  const audioSections = (
    <>
      <ExportPresets setup={setup} />
      <ExportRange setup={setup} />
      <FormatSection setup={setup} />
    </>
  );
  const outputSections = (
    <>
      <FilesSection setup={setup} />
      <BounceSection setup={setup} />
    </>
  );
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
      {useIsTwoPane() ? (
        <View style={layout.panes}>
          <ScrollView style={layout.fill} contentContainerStyle={layout.column}>
            {audioSections}
          </ScrollView>
          <ScrollView style={layout.fill} contentContainerStyle={layout.column}>
            {outputSections}
          </ScrollView>
        </View>
      ) : (
        <ScrollView contentContainerStyle={[layout.column, styles.column]}>
          {audioSections}
          {outputSections}
        </ScrollView>
      )}
      <ExportNotices setup={setup} />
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

const styles = StyleSheet.create({ column: { gap: 12 } });
