import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { Dialog } from '@/src/components/dialogs/Dialog';
import { runAction } from '@/src/components/dialogs/dialogs';
import { presentDialog } from '@/src/components/dialogs/dialogStack';
import { runTask } from '@/src/components/dialogs/runTask';
import { SectionLabel } from '@/src/components/ListSection';
import { OptionGroup } from '@/src/components/OptionGroup';
import { Pill } from '@/src/components/Pill';
import { showToast } from '@/src/components/Toast';
import type { ProjectEditor } from '@/src/editor/projectEditor';
import {
  countArrangementBars,
  planArrangement,
  suggestVerseCount,
  VERSE_COUNTS,
  type ArrangementPart,
} from '@/src/edits/arrangeLoop';
import { MAX_BAR_COUNT } from '@/src/model/limits';
import { getTrackNotes, type Song } from '@/src/model/song';
import { layout } from '@/src/theme/layout';
import { createStylesHook } from '@/src/theme/useColors';

import { describeSongLength } from '../project/SongSettingsDialog';

const VERSE_OPTIONS = VERSE_COUNTS.map((value) => ({ value, label: String(value) }));

interface Arrangement {
  parts: ArrangementPart[];
  introTrackIds: string[];
}

function ArrangeDialog({ song, close }: { song: Song; close(arrangement: Arrangement | null): void }) {
  const styles = useStyles();
  const { project } = song;
  const tracks = song.tracks.filter(({ id }) => getTrackNotes(song, id).length > 0);
  const [verseCount, setVerseCount] = useState(() => suggestVerseCount(project));
  const [introTrackIds, setIntroTrackIds] = useState(() => tracks.map(({ id }) => id));
  const parts = planArrangement(project, verseCount);
  const lengthBars = countArrangementBars(parts);
  const isTooLong = lengthBars > MAX_BAR_COUNT;
  const toggleTrack = (trackId: string) =>
    setIntroTrackIds((ids) => (ids.includes(trackId) ? ids.filter((id) => id !== trackId) : [...ids, trackId]));
  return (
    <Dialog
      title="Arrange song"
      message={`Repeats your ${project.lengthBars}-bar loop as an intro, verses, hooks and an outro that you can change one by one.`}
      buttons={[
        { label: 'Cancel', variant: 'secondary', onPress: () => close(null) },
        { label: 'Arrange', disabled: isTooLong, onPress: () => close({ parts, introTrackIds }) },
      ]}
    >
      <View aria-hidden style={[layout.inset, styles.timeline]}>
        {parts.map(({ name, barCount }) => (
          <View key={name} style={[layout.center, styles.part, { flex: barCount }]}>
            <AppText variant="pill" color="accent">
              {name[0]}
            </AppText>
          </View>
        ))}
      </View>
      <AppText variant="captionStrong" color={isTooLong ? 'destructive' : 'text'} isCentered style={styles.length}>
        {isTooLong
          ? `That makes ${lengthBars} bars, and a song holds up to ${MAX_BAR_COUNT}.`
          : describeSongLength({ ...project, lengthBars })}
      </AppText>
      <SectionLabel>Verses</SectionLabel>
      <OptionGroup
        label="Verses"
        isStretched
        options={VERSE_OPTIONS}
        value={verseCount}
        onChange={setVerseCount}
        style={[layout.inset, styles.verses]}
      />
      {tracks.length > 1 && (
        <>
          <SectionLabel>Plays in the intro and outro</SectionLabel>
          <View style={[layout.inset, styles.tracks]}>
            {tracks.map(({ id, name }) => (
              <Pill
                key={id}
                label={name}
                isSelected={introTrackIds.includes(id)}
                onPress={() => toggleTrack(id)}
                style={layout.shrink}
              />
            ))}
          </View>
        </>
      )}
    </Dialog>
  );
}

export async function showArrangeDialog(editor: ProjectEditor): Promise<void> {
  const arrangement = await presentDialog<Arrangement>((close) => (
    <ArrangeDialog song={editor.song.getState()} close={close} />
  ));
  if (!arrangement) return;
  await runAction('Couldn’t arrange the song', async () => {
    const { parts, introTrackIds } = arrangement;
    await runTask('Arranging', (task) => editor.commands.arrangeLoop(parts, introTrackIds, task));
    showToast('Tap a section to loop it. Hold it to edit.');
  });
}

const useStyles = createStylesHook((colors) => ({
  timeline: { flexDirection: 'row', gap: 2 },
  part: { height: 36, borderRadius: 6, backgroundColor: colors.accentTint },
  length: { marginVertical: 10 },
  verses: { marginBottom: 8 },
  tracks: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 5 },
}));
