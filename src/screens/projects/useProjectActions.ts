import { router } from 'expo-router';
import { useState } from 'react';

import { showActionMenu } from '@/src/components/dialogs/ActionMenu';
import { requestConfirmation, runAction } from '@/src/components/dialogs/dialogs';
import { promptName } from '@/src/components/dialogs/prompts';
import { useApplication } from '@/src/hooks/useApplication';
import { useStarterKit } from '@/src/hooks/useStarterKit';
import { createDemoSong } from '@/src/library/projects/demoSong';
import {
  addProject,
  createProject,
  deleteProject,
  duplicateProject,
  renameProject,
} from '@/src/library/projects/manageProjects';
import type { Project } from '@/src/model/project';
import type { Song } from '@/src/model/song';

import { useProjectBackup } from './useProjectBackup';

export function useProjectActions() {
  const { library, exportRunner, playHaptic } = useApplication();
  const loadStarterKit = useStarterKit();
  const { backUpProject } = useProjectBackup();
  const [pendingAction, setPendingAction] = useState<'new' | 'demo' | null>(null);
  const openProject = (projectId: string) => router.navigate(`/project/${projectId}/pads`);

  async function createAndOpen(action: 'new' | 'demo', storeSong: () => Promise<Song>) {
    if (pendingAction) return;
    setPendingAction(action);
    await runAction('Couldn’t create the project', async () => openProject((await storeSong()).project.id));
    setPendingAction(null);
  }

  async function confirmDeletion(projectId: string, name: string) {
    const isConfirmed = await requestConfirmation({
      title: `Delete “${name}”?`,
      message:
        'Its tracks and exports will be deleted. Your recordings and imported sounds stay in the sample library.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed)
      await runAction('Couldn’t delete the project', () =>
        deleteProject(library, projectId, exportRunner.getState()?.jobId),
      );
  }

  async function promptRename(project: Project) {
    const name = await promptName('Rename project', project.name);
    if (name !== null) await renameProject(library, project.id, name);
  }

  function showProjectMenu(project: Project) {
    playHaptic('medium');
    void showActionMenu(project.name, [
      { label: 'Rename', icon: 'edit', onSelect: () => promptRename(project) },
      { label: 'Duplicate', icon: 'duplicate', onSelect: () => duplicateProject(library, project.id) },
      { label: 'Back up', icon: 'archive', onSelect: () => backUpProject(project) },
      {
        label: 'Delete',
        icon: 'delete',
        isDestructive: true,
        onSelect: () => confirmDeletion(project.id, project.name),
      },
    ]);
  }

  return {
    pendingAction,
    openProject,
    confirmDeletion,
    showProjectMenu,
    openNewProject: () => createAndOpen('new', () => createProject(library)),
    openDemo: () => createAndOpen('demo', async () => addProject(library, createDemoSong(await loadStarterKit()))),
  };
}
