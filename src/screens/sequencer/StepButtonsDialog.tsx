import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import { NumberField } from '@/src/components/NumberField';
import { Pill } from '@/src/components/Pill';
import type { ProjectEditor } from '@/src/editor/projectEditor';
import { createStepNote, getStepNotes, isOnRow } from '@/src/edits/noteSteps';
import { useStore } from '@/src/hooks/useStore';
import { MAX_PITCH_SEMITONES } from '@/src/model/limits';
import { getTrackNotes } from '@/src/model/song';
import { listSteps } from '@/src/sequencing/gridSteps';
import { formatPitch } from '@/src/sequencing/keyLayout';
import { getTickRange } from '@/src/sequencing/ticks';
import { layout } from '@/src/theme/layout';

import { showPanel } from '../project/showPanel';
import { getGridStore } from './gridState';
import { PadRow } from './PadRow';

function StepButtons({ editor, initialBar }: { editor: ProjectEditor; initialBar: number }) {
  const song = useStore(editor.song);
  const padIndex = useStore(editor.selection, (state) => state.padIndex);
  const isRoll = useStore(getGridStore(editor), (state) => state.viewMode === 'roll');
  const [bar, setBar] = useState(initialBar);
  const [pitch, setPitch] = useState(0);
  const { project } = song;
  const trackId = editor.getSelectedTrack().id;
  const row = { padIndex, pitch: isRoll ? pitch : null };
  const steps = listSteps(project, getTickRange({ fromBar: bar, toBar: bar }, project.timeSignature));
  return (
    <ListSection>
      <PadRow editor={editor} title="Pad" />
      <ListRow title="Bar">
        <NumberField label="Bar" value={bar} min={1} max={project.lengthBars} step={1} onChange={setBar} />
      </ListRow>
      {isRoll && (
        <ListRow title="Pitch">
          <NumberField
            label="Pitch"
            value={pitch}
            min={-MAX_PITCH_SEMITONES}
            max={MAX_PITCH_SEMITONES}
            step={1}
            formatValue={formatPitch}
            onChange={setPitch}
          />
        </ListRow>
      )}
      <View style={[layout.inset, styles.steps]}>
        {steps.map(({ startTick }, index) => {
          const notes = getStepNotes(project, getTrackNotes(song, trackId), startTick).filter((note) =>
            isOnRow(note, row),
          );
          const toggleStep = () =>
            notes.length > 0
              ? editor.commands.deleteNotes(trackId, notes)
              : editor.commands.addNote(createStepNote(project, trackId, row, startTick));
          return (
            <Pill
              key={index}
              label={String(index + 1)}
              aria-label={`Step ${index + 1}`}
              isSelected={notes.length > 0}
              onPress={toggleStep}
              style={styles.step}
            />
          );
        })}
      </View>
    </ListSection>
  );
}

/** Shows one bar of one row as full-size switches, which also work with a screen reader or a keyboard. */
export function showStepButtons(editor: ProjectEditor, bar: number): void {
  showPanel(`Steps on ${editor.getSelectedTrack().name}`, <StepButtons editor={editor} initialBar={bar} />);
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', flexWrap: 'wrap', paddingTop: 6 },
  step: { width: '25%', paddingHorizontal: 3 },
});
