import { useMemo, useState } from 'react';
import { SectionList, useWindowDimensions, View } from 'react-native';

import { CARD_RADIUS, SCREEN_INSET } from '@/constants/dimensions';
import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { Separator } from '@/src/components/ListSection';
import { Pill } from '@/src/components/Pill';
import { sortNewestFirst } from '@/src/components/samples/sortSamples';
import { ScreenFooter } from '@/src/components/Screen';
import { useMediaPlayback } from '@/src/components/useMediaPlayback';
import { useStableCallback } from '@/src/hooks/useStableCallback';
import type { UnusedSample } from '@/src/library/storage/freeStorage';
import { isRecording } from '@/src/library/storage/measureStorage';
import { layout } from '@/src/theme/layout';
import { createStylesHook } from '@/src/theme/useColors';

import { describeSamples } from './describeSamples';
import { UnusedSoundRow } from './UnusedSoundRow';

const MIN_WAVEFORM_WINDOW_WIDTH = 380;

function createSections(samples: readonly UnusedSample[]) {
  const sortedSamples = sortNewestFirst(samples);
  return [
    { key: 'Recordings and bounces', data: sortedSamples.filter(isRecording) },
    { key: 'Other sounds', data: sortedSamples.filter((sample) => !isRecording(sample)) },
  ].filter(({ data }) => data.length > 0);
}

interface UnusedSoundListProps {
  samples: readonly UnusedSample[];
  onDelete(samples: UnusedSample[]): Promise<unknown>;
}

/** A checklist of `samples` with its Delete button. Recordings start unchecked, and all other sounds checked. */
export function UnusedSoundList({ samples, onDelete }: UnusedSoundListProps) {
  const styles = useStyles();
  const playback = useMediaPlayback();
  const hasWaveform = useWindowDimensions().width >= MIN_WAVEFORM_WINDOW_WIDTH;
  const sections = useMemo(() => createSections(samples), [samples]);
  const [checkedIds, setCheckedIds] = useState(
    () => new Set(samples.flatMap((sample) => (isRecording(sample) ? [] : sample.id))),
  );
  const checkedSamples = samples.filter(({ id }) => checkedIds.has(id));
  const togglePlayback = useStableCallback((sample: UnusedSample) =>
    playback.toggleMedia({ path: sample.filePath, sample }),
  );
  const setChecked = useStableCallback((changedSamples: readonly UnusedSample[], isChecked: boolean) =>
    setCheckedIds((previousIds) => {
      const ids = new Set(previousIds);
      for (const { id } of changedSamples) ids[isChecked ? 'add' : 'delete'](id);
      return ids;
    }),
  );

  function renderHeader({ key: title, data }: (typeof sections)[number]) {
    const isAllChecked = data.every(({ id }) => checkedIds.has(id));
    const label = isAllChecked ? 'Select none' : 'Select all';
    return (
      <View style={[layout.row, styles.header]}>
        <View style={layout.fill}>
          <AppText role="heading" variant="captionStrong">
            {title}
          </AppText>
          <AppText variant="footnote" color="secondaryText">
            {describeSamples(data)}
          </AppText>
        </View>
        <Pill label={label} aria-label={`${label}: ${title}`} onPress={() => setChecked(data, !isAllChecked)} />
      </View>
    );
  }

  return (
    <>
      <SectionList
        sections={sections}
        initialNumToRender={14}
        maxToRenderPerBatch={3}
        updateCellsBatchingPeriod={16}
        windowSize={5}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={[layout.column, styles.list]}
        renderSectionHeader={({ section }) => renderHeader(section)}
        renderItem={({ item, index, section }) => (
          <View style={[styles.cell, index === 0 && styles.firstCell, item === section.data.at(-1) && styles.lastCell]}>
            {index > 0 && <Separator />}
            <UnusedSoundRow
              sample={item}
              isChecked={checkedIds.has(item.id)}
              hasWaveform={hasWaveform}
              positionSeconds={playback.activeLocation === item.filePath ? playback.positionSeconds : null}
              onChange={setChecked}
              onTogglePlayback={togglePlayback}
            />
          </View>
        )}
      />
      <ScreenFooter>
        <Button
          variant="destructive"
          label={checkedSamples.length > 0 ? `Delete ${describeSamples(checkedSamples)}` : 'Select sounds to delete'}
          disabled={checkedSamples.length === 0}
          onPress={() => {
            playback.stopMedia();
            return onDelete(checkedSamples);
          }}
          style={layout.fill}
        />
      </ScreenFooter>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  list: { gap: 0 },
  header: { paddingLeft: SCREEN_INSET, paddingBottom: 4 },
  cell: { backgroundColor: colors.card },
  firstCell: { borderTopLeftRadius: CARD_RADIUS, borderTopRightRadius: CARD_RADIUS },
  lastCell: { borderBottomLeftRadius: CARD_RADIUS, borderBottomRightRadius: CARD_RADIUS, marginBottom: 16 },
}));
