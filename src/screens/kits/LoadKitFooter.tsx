import { router } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/src/components/Button';
import { runAction } from '@/src/components/dialogs/dialogs';
import { ScreenFooter } from '@/src/components/Screen';
import { showToast } from '@/src/components/Toast';
import { useApplication } from '@/src/hooks/useApplication';
import { useEditor } from '@/src/hooks/useEditor';
import { useProjectPath } from '@/src/hooks/useProjectPath';
import { useStore } from '@/src/hooks/useStore';
import type { Kit } from '@/src/model/kit';
import type { Song } from '@/src/model/song';
import { layout } from '@/src/theme/layout';

/** Loads `kit`, and offers Undo for as long as the load is the project's latest edit. */
export function LoadKitFooter({ kit }: { kit: Kit }) {
  const { playHaptic } = useApplication();
  const editor = useEditor();
  const getProjectPath = useProjectPath();
  const [loadedSong, setLoadedSong] = useState<Song>();
  const canUndo = useStore(editor.song, (song) => song === loadedSong);

  const loadKit = () =>
    runAction('Couldn’t load the kit', async () => {
      await editor.commands.loadKit(editor.getSelectedTrack().kitId, kit);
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
