import { router } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/src/components/Button';
import { Dialog } from '@/src/components/dialogs/Dialog';
import { runAction } from '@/src/components/dialogs/dialogs';
import { presentDialog } from '@/src/components/dialogs/dialogStack';
import { ScreenFooter } from '@/src/components/Screen';
import { showToast } from '@/src/components/Toast';
import { useApplication } from '@/src/hooks/useApplication';
import { useEditor } from '@/src/hooks/useEditor';
import { useProjectPath } from '@/src/hooks/useProjectPath';
import { useStore } from '@/src/hooks/useStore';
import type { Kit } from '@/src/model/kit';
import type { Track } from '@/src/model/project';
import { getKit, getTrackNotes, type Song } from '@/src/model/song';
import { layout } from '@/src/theme/layout';

type LoadScope = 'track' | 'kit';

/** Asks only if replacing the kit of `track` would change the sound of another track. Resolves with null on Cancel. */
async function chooseLoadScope(song: Song, track: Track): Promise<LoadScope | null> {
  const { name, pads } = getKit(song, track.kitId);
  const otherTracks = song.tracks.filter(
    ({ id, kitId }) =>
      id !== track.id &&
      kitId === track.kitId &&
      getTrackNotes(song, id).some(({ padIndex }) => pads[padIndex].layers.length > 0),
  );
  if (otherTracks.length === 0) return 'kit';
  const usageText =
    otherTracks.length === 1 ? `“${otherTracks[0].name}” also plays` : `${otherTracks.length} other tracks play`;
  return presentDialog<LoadScope>((close) => (
    <Dialog
      title={`Load for “${track.name}” only?`}
      message={`${usageText} “${name}”. Replacing that kit changes those sounds too.`}
      buttons={[
        { label: 'Cancel', variant: 'secondary', onPress: () => close(null) },
        { label: 'Replace the kit', variant: 'secondary', onPress: () => close('kit') },
        { label: 'This track only', onPress: () => close('track') },
      ]}
    />
  ));
}

/** Loads `kit`, and offers Undo for as long as the load is the project's latest edit. */
export function LoadKitFooter({ kit }: { kit: Kit }) {
  const { playHaptic } = useApplication();
  const editor = useEditor();
  const getProjectPath = useProjectPath();
  const [loadedSong, setLoadedSong] = useState<Song>();
  const canUndo = useStore(editor.song, (song) => song === loadedSong);

  const loadKit = () =>
    runAction('Couldn’t load the kit', async () => {
      const track = editor.getSelectedTrack();
      const scope = await chooseLoadScope(editor.song.getState(), track);
      if (!scope) return;
      if (scope === 'track') await editor.commands.loadKitForTrack(track.id, kit);
      else await editor.commands.loadKit(track.kitId, kit);
      setLoadedSong(editor.song.getState());
      playHaptic('medium');
      showToast(`“${kit.name}” is on your pads`);
    });

  function undoLoad() {
    editor.history.undoEdit();
    showToast('Your previous kit is back');
  }

  return (
    <ScreenFooter>
      {canUndo && <Button label="Undo" icon="undo" variant="secondary" onPress={undoLoad} style={layout.fill} />}
      {canUndo ? (
        <Button
          label="Go to pads"
          icon="pads"
          onPress={() => router.dismissTo(getProjectPath('pads'))}
          style={layout.fill}
        />
      ) : (
        <Button label="Load into project" onPress={loadKit} style={layout.fill} />
      )}
    </ScreenFooter>
  );
}
