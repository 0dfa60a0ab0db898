import { router } from 'expo-router';

import { showActionMenu } from '@/src/components/dialogs/ActionMenu';
import { promptName } from '@/src/components/dialogs/prompts';
import { IconButton } from '@/src/components/IconButton';
import { ScreenHeader } from '@/src/components/Screen';
import { useApplication } from '@/src/hooks/useApplication';
import { useEditor, useProject } from '@/src/hooks/useEditor';

import { exportMidi } from '../midi/exportMidi';
import { importMidi } from '../midi/importMidi';
import { showTrackMenu } from '../tracks/trackMenu';
import { showRecordingOptions } from './RecordingOptionsDialog';
import { showSongSettings } from './SongSettingsDialog';
import { useCloseProject } from './useCloseProject';

interface ProjectHeaderProps {
  /** The default is the project's name. */
  title?: string;
  subtitle: string;
  onTitlePress?(): void;
}

/** The header of Pads, Sequencer and Mixer, with the project menu. */
export function ProjectHeader({ title, subtitle, onTitlePress }: ProjectHeaderProps) {
  const application = useApplication();
  const editor = useEditor();
  const project = useProject();
  const closeProject = useCloseProject();

  async function renameProject() {
    const name = await promptName('Rename project', project.name);
    if (name !== null) await editor.commands.renameProject(name);
  }

  const showProjectMenu = () =>
    showActionMenu(project.name, [
      { label: 'Length and time signature', icon: 'clock', onSelect: () => showSongSettings(editor) },
      { label: 'Recording options', icon: 'metronome', onSelect: () => showRecordingOptions(editor) },
      { label: 'Add track', icon: 'add', onSelect: editor.commands.addTrack },
      { label: 'Edit track', icon: 'sliders', onSelect: () => showTrackMenu(editor) },
      { label: 'Import MIDI', icon: 'import', onSelect: () => importMidi(application, editor) },
      { label: 'Export MIDI', icon: 'midi', onSelect: () => exportMidi(application.services, editor) },
      { label: 'Rename project', icon: 'edit', onSelect: renameProject },
      { label: 'Settings', icon: 'settings', onSelect: () => router.push('/settings') },
    ]);

  return (
    <ScreenHeader
      title={title ?? project.name}
      subtitle={subtitle}
      onTitlePress={onTitlePress}
      onBack={closeProject}
      right={<IconButton icon="more" label="Project menu" onPress={showProjectMenu} />}
    />
  );
}
