import { StyleSheet, View } from 'react-native';

import { showActionMenu } from '@/src/components/dialogs/ActionMenu';
import { ListRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import { NumberField } from '@/src/components/NumberField';
import { Pill } from '@/src/components/Pill';
import type { ProjectEditor } from '@/src/editor/projectEditor';
import { getStepNotes } from '@/src/edits/noteEdits';
import { getPadTitle } from '@/src/edits/trackEdits';
import { useSamples } from '@/src/hooks/useApplication';
import { useStore } from '@/src/hooks/useStore';
import { getKit, getTrackNotes } from '@/src/model/song';
import { listSteps } from '@/src/sequencing/gridSteps';
import { getTickRange } from '@/src/sequencing/ticks';
import { layout } from '@/src/theme/layout';
import { createStore, patchState, type Store } from '@/src/utils/store';

import { showPanel } from '../project/showPanel';

function StepButtons({ editor, barStore }: { editor: ProjectEditor; barStore: Store<number> }) {
  const samples = useSamples();
  const song = useStore(editor.song);
  const padIndex = useStore(editor.selection, (state) => state.padIndex);
  const bar = useStore(barStore);
  const { project } = song;
  const track = editor.getSelectedTrack();
  const { pads } = getKit(song, track.kitId);
  const showPadMenu = () =>
    showActionMenu(
      'Pad',
      pads
        .filter((pad) => pad.layers.length > 0 || pad.index === padIndex)
        .map((pad) => ({
          label: getPadTitle(pad, samples),
          isChecked: pad.index === padIndex,
          onSelect: () => patchState(editor.selection, { padIndex: pad.index }),
        })),
    );
  return (
    <ListSection>
      <ListRow title="Pad" value={getPadTitle(pads[padIndex], samples)} hasChevron onPress={showPadMenu} />
      <ListRow title="Bar">
        <NumberField label="Bar" value={bar} min={1} max={project.lengthBars} step={1} onChange={barStore.setState} />
      </ListRow>
      <View style={[layout.inset, styles.steps]}>
        {listSteps(project, getTickRange({ fromBar: bar, toBar: bar }, project.timeSignature)).map(
          ({ startTick }, index) => {
            const isOn = getStepNotes(project, getTrackNotes(song, track.id), startTick).some(
              (note) => note.padIndex === padIndex,
            );
            return (
              <Pill
                key={index}
                label={String(index + 1)}
                aria-label={`Step ${index + 1}`}
                isSelected={isOn}
                onPress={() => editor.commands.setSteps(track.id, padIndex, [startTick], !isOn)}
                style={styles.step}
              />
            );
          },
        )}
      </View>
    </ListSection>
  );
}

/** Shows one bar of one pad as full-size switches, which also work with a screen reader or a keyboard. */
export function showStepButtons(editor: ProjectEditor, bar: number): void {
  showPanel(`Steps on ${editor.getSelectedTrack().name}`, <StepButtons editor={editor} barStore={createStore(bar)} />);
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', flexWrap: 'wrap', paddingTop: 6 },
  step: { width: '25%', paddingHorizontal: 3 },
});
