import { useEffect } from 'react';

import { runAction } from '@/src/components/dialogs/dialogs';
import { Icon } from '@/src/components/Icon';
import { ListRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import type { ProjectEditor } from '@/src/editor/projectEditor';
import { useApplication } from '@/src/hooks/useApplication';
import { useStore } from '@/src/hooks/useStore';
import type { Track } from '@/src/model/project';
import { getTrack } from '@/src/model/song';
import { compareNaturally } from '@/src/utils/text';

import { showPanel } from '../project/showPanel';

const ERROR_TITLE = 'Couldn’t change the kit';

/** Lists the kits of the project, which tracks can share, and then the library's kits, which are copied in. */
function TrackKitList({ editor: { song, commands }, trackId }: { editor: ProjectEditor; trackId: string }) {
  const { kits } = useApplication().library;
  const projectKits = useStore(song, (state) => state.kits);
  const kitId = useStore(song, (state) => getTrack(state, trackId).kitId);
  const libraryKits = [...useStore(kits).items.values()].sort((first, second) =>
    compareNaturally(first.name, second.name),
  );
  useEffect(() => void runAction('Couldn’t list your kits', () => kits.loadAll()), [kits]);
  return (
    <ListSection footer="Tracks that play the same kit share its pads and mute groups.">
      {projectKits.map(({ id, name }) => (
        <ListRow
          key={id}
          aria-label={id === kitId ? `${name}, selected` : name}
          icon="pads"
          title={name}
          subtitle="In this project"
          trailing={id === kitId && <Icon name="check" color="accent" />}
          onPress={() => runAction(ERROR_TITLE, () => commands.setTrackKit(trackId, id))}
        />
      ))}
      {libraryKits.map((kit) => (
        <ListRow
          key={kit.id}
          isDebounced
          aria-label={`Load ${kit.name}`}
          icon="kits"
          title={`Load ${kit.name}`}
          subtitle="A new copy for this track"
          onPress={() => runAction(ERROR_TITLE, () => commands.loadKitForTrack(trackId, kit))}
        />
      ))}
    </ListSection>
  );
}

export function showTrackKit(editor: ProjectEditor, track: Track): void {
  showPanel(`Kit for ${track.name}`, <TrackKitList editor={editor} trackId={track.id} />);
}
