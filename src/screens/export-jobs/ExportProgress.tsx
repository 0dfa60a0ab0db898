import { memo, useEffect, useRef } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import { AppText, CompactTextScope } from '@/src/components/AppText';
import { Icon } from '@/src/components/Icon';
import { ListSection } from '@/src/components/ListSection';
import { NameText } from '@/src/components/NameText';
import { ProgressBar } from '@/src/components/ProgressBar';
import { Waveform } from '@/src/components/Waveform';
import type { ExportOutput } from '@/src/export/exportOutputs';
import type { ActiveExport } from '@/src/export/exportRunner';
import { useApplication } from '@/src/hooks/useApplication';
import { useStore } from '@/src/hooks/useStore';
import { layout } from '@/src/theme/layout';
import { useColors } from '@/src/theme/useColors';
import { formatCount, formatPercent } from '@/src/utils/text';

import { getQualifiedFileTitle } from './jobText';
import { useFileWaveform } from './useFileWaveform';

const NO_PEAKS: number[] = [];
const ROW_HEIGHT = 56;
/** The finished rows that stay in view above the one being written. */
const VISIBLE_DONE_ROW_COUNT = 3;
/** The stems of every section can be thousands of files, so they are listed a page at a time. */
const PAGE_ROW_COUNT = 70;

function describeProgress({ progress, outputs, remainingSeconds }: ActiveExport): string {
  if (progress.phase !== 'files') return progress.phase === 'sounds' ? 'Preparing sounds' : 'Checking levels';
  const file = outputs.length === 1 ? 'Writing the file' : `File ${progress.outputIndex + 1} of ${outputs.length}`;
  const step = progress.passIndex > 0 ? 'Correcting the MP3’s level' : file;
  if (remainingSeconds === null) return step;
  const time =
    remainingSeconds < 90
      ? formatCount(Math.max(1, Math.round(remainingSeconds)), 'second')
      : formatCount(Math.round(remainingSeconds / 60), 'minute');
  return `${step} · about ${time} left`;
}

interface OutputRowProps {
  output: ExportOutput;
  waveform: readonly number[];
  status: 'done' | 'rendering' | 'waiting';
}

const OutputRow = memo(function OutputRow({ output, waveform, status }: OutputRowProps) {
  const colors = useColors();
  const { peaks, color } = useFileWaveform({ ...output, waveform });
  return (
    <View accessible role="img" aria-label={`${output.name}, ${status}`} style={[layout.row, layout.inset, styles.row]}>
      <NameText variant="caption" name={getQualifiedFileTitle(output)} style={styles.name} />
      <Waveform peaks={peaks} color={status === 'waiting' ? colors.separator : color} style={styles.waveform} />
      <View aria-hidden style={styles.status}>
        {status === 'rendering' ? (
          <ActivityIndicator color={colors.secondaryText} />
        ) : (
          <Icon
            name={status === 'done' ? 'checkCircle' : 'clock'}
            color={status === 'done' ? 'success' : 'secondaryText'}
          />
        )}
      </View>
    </View>
  );
});

export function ExportProgress() {
  const activeExport = useStore(useApplication().exportRunner);
  const currentIndex = (activeExport?.waveforms.length ?? 0) - 1;
  const firstIndex = Math.max(0, currentIndex - (currentIndex % PAGE_ROW_COUNT));
  const scrollView = useRef<ScrollView>(null);
  useEffect(() => {
    scrollView.current?.scrollTo({ y: Math.max(0, currentIndex - firstIndex - VISIBLE_DONE_ROW_COUNT) * ROW_HEIGHT });
  }, [currentIndex, firstIndex]);

  if (!activeExport) return null;
  const { outputs, waveforms, fraction } = activeExport;

  return (
    <>
      <View style={[layout.column, styles.summary]}>
        <AppText variant="largeReadout" isCentered>
          {formatPercent(fraction)}
        </AppText>
        <AppText variant="footnote" color="secondaryText" isCentered style={styles.description}>
          {describeProgress(activeExport)}
        </AppText>
        <ProgressBar label="Export progress" fraction={fraction} />
      </View>
      <ScrollView ref={scrollView} tabIndex={0} contentContainerStyle={layout.column}>
        <CompactTextScope>
          <ListSection>
            {[...outputs.entries()].slice(firstIndex, firstIndex + PAGE_ROW_COUNT).map(([index, output]) => (
              <OutputRow
                key={output.fileName}
                output={output}
                waveform={waveforms[index] ?? NO_PEAKS}
                status={index < currentIndex ? 'done' : index === currentIndex ? 'rendering' : 'waiting'}
              />
            ))}
          </ListSection>
        </CompactTextScope>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { paddingTop: 24, paddingBottom: 20, gap: 0 },
  description: { marginBottom: 18 },
  row: { height: ROW_HEIGHT },
  name: { width: '34%' },
  waveform: { flex: 1, height: 32 },
  status: { width: 24, alignItems: 'center' },
});
