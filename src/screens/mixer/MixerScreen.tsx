import { ProjectHeader } from '../project/ProjectHeader';
import { Workspace } from '../project/Workspace';

export function MixerScreen() {
  return (
    <>
      <ProjectHeader title="Mixer" />
      <Workspace pane="mixer" />
    </>
  );
}
