import { useEditor, useProject } from '@/src/hooks/useEditor';

import { ProjectHeader } from '../project/ProjectHeader';
import { describeSongLength, showSongSettings } from '../project/SongSettingsDialog';
import { Workspace } from '../project/Workspace';

function SequencerHeader() {
  const editor = useEditor();
  return <ProjectHeader subtitle={describeSongLength(useProject())} onTitlePress={() => showSongSettings(editor)} />;
}

export function SequencerScreen() {
  return (
    <>
      <SequencerHeader />
      <Workspace pane="sequencer" />
    </>
  );
}
