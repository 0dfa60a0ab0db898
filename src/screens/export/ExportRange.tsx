import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { getLoopBars } from '@/src/audio/transport';
import { AppText } from '@/src/components/AppText';
import { showActionMenu } from '@/src/components/dialogs/ActionMenu';
import { NumberField } from '@/src/components/NumberField';
import { PatternOverview } from '@/src/components/PatternOverview';
import { Pill } from '@/src/components/Pill';
import { TrimFrame } from '@/src/components/TrimFrame';
import { useIsTwoPane } from '@/src/hooks/useIsTwoPane';
import { createPatternOverview } from '@/src/sequencing/patternOverview';
import { getTickRange } from '@/src/sequencing/ticks';
import { layout } from '@/src/theme/layout';

import type { ExportSetup } from './useExportSetup';

export function ExportRange({ setup: { song, options, setRange } }: { setup: ExportSetup }) {
  const { project } = song;
  const { fromBar, toBar } = options;
  const lanes = useMemo(
    () => createPatternOverview(song, getTickRange(getLoopBars(song.project, null), song.project.timeSignature)),
    [song],
  );

  const namedRanges = [
    { id: null, name: 'Whole song' },
    ...project.sections.filter((section) => section.fromBar <= project.lengthBars),
  ].map(({ id, name }) => ({
    name,
    range: getLoopBars(project, id),
  }));
  const currentRange = namedRanges.find(({ range }) => range.fromBar === fromBar && range.toBar === toBar);
  const showRangeMenu = () =>
    showActionMenu(
      'Export range',
      namedRanges.map((entry) => ({
        label: `${entry.name} (${entry.range.fromBar}–${entry.range.toBar})`,
        isChecked: entry === currentRange,
        onSelect: () => setRange(entry.range),
      })),
    );

  const fieldProps = { min: 1, max: project.lengthBars, step: 1 };
  return (
    <View>
      <TrimFrame
        length={project.lengthBars}
        range={{ start: fromBar - 1, end: toBar }}
        labels={{ start: 'Range start', end: 'Range end' }}
        formatValue={(position, edge) => `Bar ${edge === 'start' ? position + 1 : position}`}
        onChange={({ start, end }) => setRange({ fromBar: start + 1, toBar: end })}
        style={{ height: useIsTwoPane() ? 120 : 72 }}
      >
        <PatternOverview lanes={lanes} style={layout.fill} />
      </TrimFrame>
      <View style={[layout.row, styles.controls]}>
        <AppText variant="caption" color="secondaryText">
          Bars
        </AppText>
        <NumberField
          {...fieldProps}
          label="First bar"
          value={fromBar}
          onChange={(value) => setRange({ fromBar: value, toBar: Math.max(value, toBar) })}
        />
        <AppText variant="caption" color="secondaryText">
          to
        </AppText>
        <NumberField
          {...fieldProps}
          label="Last bar"
          value={toBar}
          onChange={(value) => setRange({ fromBar: Math.min(value, fromBar), toBar: value })}
        />
        <View style={layout.fill} />
        <Pill
          icon="sections"
          label={currentRange?.name ?? 'Custom'}
          aria-label={`Range: ${currentRange?.name ?? 'Custom'}`}
          onPress={showRangeMenu}
          style={layout.shrink}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ controls: { paddingLeft: 16, marginTop: 2, marginBottom: -6 } });
