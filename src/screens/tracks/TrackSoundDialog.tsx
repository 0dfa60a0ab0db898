import { View } from 'react-native';

import { showActionMenu, type MenuItem } from '@/src/components/dialogs/ActionMenu';
import { runAction } from '@/src/components/dialogs/dialogs';
import { ListRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import { Slider } from '@/src/components/Slider';
import type { ProjectEditor } from '@/src/editor/projectEditor';
import { useApplication } from '@/src/hooks/useApplication';
import { useStore } from '@/src/hooks/useStore';
import type { Track } from '@/src/model/project';
import { getKit, getTrack } from '@/src/model/song';
import type { Library } from '@/src/storage/library';
import { layout } from '@/src/theme/layout';
import { compareNaturally, formatPercent } from '@/src/utils/text';

import { showPanel } from '../project/showPanel';

/** Lists the kits of the project, which tracks can share, and then the library's kits, which are copied in. */
async function showKitMenu({ song, commands }: ProjectEditor, library: Library, track: Track): Promise<void> {
  await library.kits.loadAll();
  const libraryKits = [...library.kits.getState().items.values()];
  libraryKits.sort((first, second) => compareNaturally(first.name, second.name));
  await showActionMenu(`Kit for ${track.name}`, [
    ...song.getState().kits.map(({ id, name }): MenuItem => ({
      label: name,
      icon: 'pads',
      isChecked: id === track.kitId,
      onSelect: () => commands.setTrackKit(track.id, id),
    })),
    ...libraryKits.map((kit): MenuItem => ({
      label: `Load ${kit.name}`,
      icon: 'kits',
      onSelect: () => commands.loadKitForTrack(track.id, kit),
    })),
  ]);
}

function TrackSound({ editor, trackId }: { editor: ProjectEditor; trackId: string }) {
  const { library } = useApplication();
  const song = useStore(editor.song);
  const track = getTrack(song, trackId);
  return (
    <ListSection footer="Tracks that play the same kit share its pads and mute groups.">
      <View style={layout.inset}>
        <Slider
          label="Volume"
          value={track.volume}
          min={0}
          max={1}
          step={0.01}
          formatValue={formatPercent}
          onChange={(volume) => editor.setParameter({ scope: 'track', trackId, name: 'volume' }, volume)}
          onChangeEnd={editor.endGesture}
        />
      </View>
      <ListRow
        title="Kit"
        value={getKit(song, track.kitId).name}
        hasChevron
        onPress={() => runAction('Couldn’t list your kits', () => showKitMenu(editor, library, track))}
      />
    </ListSection>
  );
}

export function showTrackSound(editor: ProjectEditor, track: Track): void {
  showPanel(track.name, <TrackSound editor={editor} trackId={track.id} />);
}
