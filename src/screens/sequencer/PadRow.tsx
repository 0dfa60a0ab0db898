import { showActionMenu } from '@/src/components/dialogs/ActionMenu';
import { ListRow } from '@/src/components/ListRow';
import type { ProjectEditor } from '@/src/editor/projectEditor';
import { useSamples } from '@/src/hooks/useApplication';
import { useStore } from '@/src/hooks/useStore';
import { getPadLabel, getPadName, type Pad } from '@/src/model/pad';
import type { SampleMap } from '@/src/model/sample';
import { getKit, getTrackNotes } from '@/src/model/song';
import { patchState } from '@/src/utils/store';

export function describePad(pad: Pad, samples: SampleMap): string {
  return `${getPadLabel(pad.index)} ${getPadName(pad, samples)}`;
}

/** Shows the selected pad. Its menu lists the pads that the selected track plays, and then the kit's other sounds. */
export function PadRow({ editor, title }: { editor: ProjectEditor; title: string }) {
  const samples = useSamples();
  const { padIndex } = useStore(editor.selection);
  const { pads } = useStore(editor.song, (song) => getKit(song, editor.getSelectedTrack().kitId));

  function showPadMenu() {
    const notes = getTrackNotes(editor.song.getState(), editor.getSelectedTrack().id);
    const playedIndexes = new Set(notes.map((note) => note.padIndex));
    const otherPads = pads.filter(
      ({ index, layers }) => !playedIndexes.has(index) && (layers.length > 0 || index === padIndex),
    );
    void showActionMenu(
      'Pad',
      [...pads.filter(({ index }) => playedIndexes.has(index)), ...otherPads].map((pad) => ({
        label: describePad(pad, samples),
        icon: playedIndexes.has(pad.index) ? 'note' : 'pads',
        isChecked: pad.index === padIndex,
        onSelect: () => patchState(editor.selection, { padIndex: pad.index }),
      })),
    );
  }

  return <ListRow title={title} value={describePad(pads[padIndex], samples)} hasChevron onPress={showPadMenu} />;
}
