import { runAction } from '@/src/components/dialogs/dialogs';
import { ListRow } from '@/src/components/ListRow';
import { useEditor } from '@/src/hooks/useEditor';

export function AddTrackRow() {
  const { commands } = useEditor();
  return (
    <ListRow
      icon="add"
      title="Add track"
      titleColor="accent"
      onPress={() => runAction('Couldn’t add a track', commands.addTrack)}
    />
  );
}
