import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, CompactTextScope } from '@/src/components/AppText';
import { showActionMenu } from '@/src/components/dialogs/ActionMenu';
import { NumberField } from '@/src/components/NumberField';
import { PatternOverview } from '@/src/components/PatternOverview';
import { Pill } from '@/src/components/Pill';
import { TrimFrame } from '@/src/components/TrimFrame';
import { createTrackingRange, findRangeSection, isWholeSong, listSections } from '@/src/export/delivery/exportRanges';
import { useIsTwoPane } from '@/src/hooks/useIsTwoPane';
import type { BarRange } from '@/src/model/project';
import { getAudibleTracks, getKit, getTrackNotes, type Song } from '@/src/model/song';
import { createPatternOverview } from '@/src/sequencing/patternOverview';
import { getTickRange } from '@/src/sequencing/ticks';
import { layout } from '@/src/theme/layout';

import { getRangeName } from '../export-jobs/jobText';
import type { ExportSetup } from './useExportSetup';

/** Returns a lane for every track that is exported, without the notes of muted pads. */
function createAudibleOverview(song: Song) {
  const { lengthBars, timeSignature } = song.project;
  const tracks = getAudibleTracks(song.tracks);
  const noteEntries = tracks.map(({ id, kitId }) => {
    const { pads } = getKit(song, kitId);
    return [id, getTrackNotes(song, id).filter((note) => !pads[note.padIndex].muted)] as const;
  });
  return createPatternOverview(
    { ...song, tracks, notesByTrackId: Object.fromEntries(noteEntries) },
    getTickRange({ fromBar: 1, toBar: lengthBars }, timeSignature),
    tracks.length,
  );
}

export function ExportRange({ setup: { song, options, setRange } }: { setup: ExportSetup }) {
  const { project } = song;
  const { fromBar, toBar, splitBySection } = options;
  const lanes = useMemo(() => createAudibleOverview(song), [song]);
  const sections = listSections(project);
  const chosenSection = findRangeSection(project, options);
  const rangeName = getRangeName(project, options) ?? 'Custom';

  const setBars = (bars: BarRange) => setRange({ ...createTrackingRange(project, bars), splitBySection });
  const showRangeMenu = () =>
    showActionMenu('Export range', [
      {
        label: `Whole song (1–${project.lengthBars})`,
        isChecked: !splitBySection && !chosenSection && isWholeSong(project, options),
        onSelect: () => setRange({}),
      },
      sections.length > 0 && {
        label: 'Every section',
        isChecked: splitBySection,
        onSelect: () => setRange({ splitBySection: true }),
      },
      ...sections.map((section) => ({
        label: `${section.name} (${section.fromBar}–${section.toBar})`,
        isChecked: !splitBySection && section.id === chosenSection?.id,
        onSelect: () => setRange({ sectionId: section.id }),
      })),
    ]);

  const fieldProps = { min: 1, max: project.lengthBars, step: 1 };
  return (
    <View>
      <TrimFrame
        length={project.lengthBars}
        range={{ start: fromBar - 1, end: toBar }}
        labels={{ start: 'Range start', end: 'Range end' }}
        formatValue={(position, edge) => `Bar ${edge === 'start' ? position + 1 : position}`}
        onChange={({ start, end }) => setBars({ fromBar: start + 1, toBar: end })}
        style={{ height: useIsTwoPane() ? 120 : 72 }}
      >
        <PatternOverview lanes={lanes} style={layout.fill} />
      </TrimFrame>
      <CompactTextScope>
        <View style={[layout.row, styles.controls]}>
          <AppText variant="caption" color="secondaryText">
            Bars
          </AppText>
          <NumberField
            {...fieldProps}
            label="First bar"
            value={fromBar}
            onChange={(value) => setBars({ fromBar: value, toBar: Math.max(value, toBar) })}
          />
          <AppText variant="caption" color="secondaryText">
            to
          </AppText>
          <NumberField
            {...fieldProps}
            label="Last bar"
            value={toBar}
            onChange={(value) => setBars({ fromBar: Math.min(value, fromBar), toBar: value })}
          />
          <Pill
            hasMenu
            label={rangeName}
            aria-label={`Range: ${rangeName}`}
            onPress={showRangeMenu}
            style={styles.rangeMenu}
          />
        </View>
      </CompactTextScope>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 5, marginTop: 2, marginBottom: -6 },
  rangeMenu: { flexShrink: 1, marginLeft: 'auto' },
});
