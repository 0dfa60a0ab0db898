import { showActionMenu } from '@/src/components/dialogs/ActionMenu';
import { promptName } from '@/src/components/dialogs/prompts';
import { IconButton } from '@/src/components/IconButton';
import { ScreenHeader } from '@/src/components/Screen';
import { useEditor, useProject, useSelectedTrack } from '@/src/hooks/useEditor';
import type { Track } from '@/src/model/project';
import { addTrack, updateProject, updateTrack } from '@/src/sequencing/songEdits';
import { getTrackColor } from '@/src/theme/audioColors';
import { useColors } from '@/src/theme/useColors';
import { patchState } from '@/src/utils/store';

import { showRecordingOptions } from '../project/RecordingOptionsDialog';
import { useCloseProject } from '../project/useCloseProject';

function describeTrack({ number, name, muted }: Track): string {
  const title = name === `Track ${number}` ? name : `Track ${number} · ${name}`;
  return muted ? `${title} (muted)` : title;
}

export function PadsHeader() {
  const editor = useEditor();
  const { song, selection } = editor;
  const colors = useColors();
  const project = useProject();
  const selectedTrack = useSelectedTrack();
  const closeProject = useCloseProject();

  function addAndSelectTrack() {
    song.applyEdit(addTrack);
    const { tracks } = song.getState();
    patchState(selection, { trackId: tracks[tracks.length - 1].id });
  }

  const showTrackMenu = () =>
    showActionMenu('Record onto', [
      { label: 'Add track', icon: 'add', onSelect: addAndSelectTrack },
      ...song.getState().tracks.map((track) => ({
        label: describeTrack(track),
        swatchColor: getTrackColor(colors, track),
        isChecked: track.id === selectedTrack.id,
        onSelect: () => patchState(selection, { trackId: track.id }),
      })),
    ]);

  async function renameProject() {
    const name = await promptName('Rename project', project.name);
    if (name !== null) song.applyEdit((current) => updateProject(current, { name }));
  }

  async function renameTrack() {
    const name = await promptName('Rename track', selectedTrack.name);
    if (name !== null) song.applyEdit((current) => updateTrack(current, selectedTrack.id, { name }));
  }

  const showProjectMenu = () =>
    showActionMenu(project.name, [
      { label: 'Recording options', icon: 'metronome', onSelect: () => showRecordingOptions(editor) },
      { label: 'Add track', icon: 'add', onSelect: addAndSelectTrack },
      { label: 'Rename track', icon: 'edit', onSelect: renameTrack },
      { label: 'Rename project', icon: 'edit', onSelect: renameProject },
    ]);

  return (
    <ScreenHeader
      title={project.name}
      subtitle={describeTrack(selectedTrack)}
      onTitlePress={showTrackMenu}
      onBack={closeProject}
      right={<IconButton icon="more" label="Project menu" onPress={showProjectMenu} />}
    />
  );
}
