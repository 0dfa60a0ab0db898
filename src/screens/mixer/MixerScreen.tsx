import { memo } from 'react';

import { useProject, useSelectedTrack } from '@/src/hooks/useEditor';

import { ProjectHeader } from '../project/ProjectHeader';
import { Workspace } from '../project/Workspace';

const MemoizedHeader = memo(ProjectHeader);

/** Names the selected track, whose row may be scrolled out of view. */
function MixerHeader() {
  return <MemoizedHeader title="Mixer" subtitle={`${useSelectedTrack().name} · ${useProject().name}`} />;
}

export function MixerScreen() {
  return (
    <>
      <MixerHeader />
      <Workspace pane="mixer" />
    </>
  );
}
