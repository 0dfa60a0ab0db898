import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getLoopBpm } from '@/src/dsp/tempo';
import type { ProjectEditor } from '@/src/editor/projectEditor';
import { useStore } from '@/src/hooks/useStore';
import { MAX_BPM, MAX_SOURCE_BPM, MIN_BPM, MIN_SOURCE_BPM } from '@/src/model/limits';
import { layout } from '@/src/theme/layout';
import { clamp, roundToMultiple } from '@/src/utils/math';

import { AppText } from '../AppText';
import { Dialog } from '../dialogs/Dialog';
import { runAction } from '../dialogs/dialogs';
import { presentDialog } from '../dialogs/dialogStack';
import { promptNumber } from '../dialogs/prompts';
import { ListRow } from '../ListRow';
import { Separator } from '../ListSection';
import { Pill } from '../Pill';
import { formatBpm, formatTempo } from './formatTempo';

const BPM_STEP = 0.1;
const BAR_STEP = 0.01;

interface TempoDialogOptions {
  editor: ProjectEditor;
  /** The length of the audio whose bars are counted. */
  seconds: number;
  /** Undefined for audio without a tempo. */
  initialBpm: number | undefined;
  onChange(bpm: number): void;
  /** If given, the dialog offers to mark the audio as a one-shot. */
  onClear?(): void;
}

function ProjectTempoRow({ editor, bpm }: { editor: ProjectEditor; bpm: number }) {
  const { song, setParameter, endGesture } = editor;
  const projectBpm = useStore(song, ({ project }) => project.bpm);
  const isInRange = bpm >= MIN_BPM && bpm <= MAX_BPM;
  return (
    <ListRow
      icon={bpm === projectBpm ? 'check' : 'metronome'}
      title="Use this tempo"
      titleColor="accent"
      aria-label="Use this tempo"
      subtitle={
        isInRange ? `The project is at ${formatBpm(projectBpm)}` : `A project plays at ${MIN_BPM} to ${MAX_BPM} BPM`
      }
      disabled={!isInRange}
      onPress={() =>
        runAction('Can’t change the tempo', () => {
          if (bpm !== projectBpm) setParameter({ scope: 'project', name: 'bpm' }, bpm);
          endGesture();
        })
      }
    />
  );
}

function TempoControls({ editor, seconds, initialBpm, onChange, onClear }: TempoDialogOptions) {
  const [bpm, setBpm] = useState(initialBpm ?? 0);
  const oneBarBpm = getLoopBpm(1, seconds);
  const countBars = (value: number) => roundToMultiple(value / oneBarBpm, BAR_STEP);
  const barCount = countBars(bpm);
  const roundedBpm = roundToMultiple(bpm, BPM_STEP);

  function changeBpm(value: number) {
    const limitedBpm = clamp(value, MIN_SOURCE_BPM, MAX_SOURCE_BPM);
    setBpm(limitedBpm);
    onChange(limitedBpm);
  }

  const getChangeProps = (value: number) => ({
    disabled: value < MIN_SOURCE_BPM || value > MAX_SOURCE_BPM,
    onPress: () => changeBpm(value),
  });

  async function promptBarCount() {
    const [min, max] = [MIN_SOURCE_BPM, MAX_SOURCE_BPM].map(countBars);
    const count = await promptNumber({ title: 'Bars', value: barCount, min, max, step: BAR_STEP });
    if (count !== null) changeBpm(count * oneBarBpm);
  }

  async function promptBpm() {
    const range = { min: MIN_SOURCE_BPM, max: MAX_SOURCE_BPM, step: 0.01 };
    const value = await promptNumber({ ...range, title: 'BPM', value: roundedBpm });
    // The prompt starts from a rounded value, which must not replace the exact one.
    if (value !== null && value !== roundedBpm) changeBpm(value);
  }

  function clearBpm() {
    setBpm(0);
    onClear?.();
  }

  return (
    <>
      <AppText role="status" variant="readout" isCentered style={styles.readout}>
        {bpm > 0 ? formatTempo({ barCount, bpm }) : 'No tempo'}
      </AppText>
      <View style={[layout.row, layout.inset, styles.shortcuts]}>
        <Pill label="Half" {...getChangeProps(bpm / 2)} style={layout.fill} />
        <Pill label="Double" {...getChangeProps(bpm * 2)} style={layout.fill} />
        {onClear && <Pill label="One-shot" disabled={bpm === 0} onPress={clearBpm} style={layout.fill} />}
      </View>
      <ListRow title="Bars">
        <Pill icon="remove" aria-label="Fewer bars" {...getChangeProps((Math.ceil(barCount) - 1) * oneBarBpm)} />
        <Pill
          label={`${barCount || '–'}`}
          aria-label={`Bars: ${barCount}`}
          onPress={promptBarCount}
          style={styles.value}
        />
        <Pill icon="add" aria-label="More bars" {...getChangeProps((Math.floor(barCount) + 1) * oneBarBpm)} />
      </ListRow>
      <ListRow title="BPM">
        <Pill
          label={`${roundedBpm || '–'}`}
          aria-label={`BPM: ${roundedBpm}`}
          onPress={promptBpm}
          style={styles.value}
        />
      </ListRow>
      {bpm > 0 && (
        <>
          <Separator />
          <ProjectTempoRow editor={editor} bpm={roundedBpm} />
        </>
      )}
    </>
  );
}

/** Lets the user correct the tempo of a sound and give it to the project. Changes take effect at once. */
export function showTempoDialog(options: TempoDialogOptions): void {
  void presentDialog((close) => (
    <Dialog title="Tempo of this sound" buttons={[{ label: 'Done', onPress: () => close(null) }]}>
      <TempoControls {...options} />
    </Dialog>
  ));
}

const styles = StyleSheet.create({
  readout: { paddingVertical: 4 },
  shortcuts: { gap: 5 },
  value: { minWidth: 60 },
});
