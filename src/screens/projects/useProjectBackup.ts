import { format } from 'date-fns';

import { chooseDelivery } from '@/src/components/dialogs/chooseDelivery';
import { runAction, showAlert } from '@/src/components/dialogs/dialogs';
import { runPickedFilesTask } from '@/src/components/dialogs/runPickedFilesTask';
import { runTask } from '@/src/components/dialogs/runTask';
import { showToast } from '@/src/components/Toast';
import { useApplication } from '@/src/hooks/useApplication';
import { createProjectBackup, restoreProjectBackup } from '@/src/library/backups/projectBackup';
import type { Project } from '@/src/model/project';
import { formatCount } from '@/src/utils/text';

function describeMissingSamples(names: readonly string[]): string {
  return `${formatCount(names.length, 'sound is', 'sounds are')} missing or damaged in this backup: ${names.join(', ')}. Everything else is complete.`;
}

export function useProjectBackup() {
  const { library, services } = useApplication();

  async function backUpProject(project: Project) {
    const { path, missingSampleNames } = await runTask('Backing up', (task) =>
      createProjectBackup(library, project.id, task),
    );
    const message =
      missingSampleNames.length > 0
        ? describeMissingSamples(missingSampleNames)
        : `One file holds “${project.name}” with all its sounds. Open it with “Restore backup” on any device.`;
    const delivery = await chooseDelivery('Backup ready', message, 'Share');
    if (delivery === 'share') await services.fileSharing.shareFile(path);
    if (
      delivery === 'save' &&
      (await services.fileSharing.saveFiles([path], `Chopwax backup ${format(new Date(), 'yyyy-MM-dd')}`))
    )
      showToast('Backup saved');
  }

  async function restoreBackup() {
    const result = await runPickedFilesTask(services, { title: 'Restoring', allowsMultiple: false }, ([file], task) =>
      restoreProjectBackup(library, file, task),
    );
    if (!result) return;
    const title = `Restored “${result.song.project.name}”`;
    if (result.missingSampleNames.length > 0) await showAlert(title, describeMissingSamples(result.missingSampleNames));
    else showToast(title);
  }

  return {
    backUpProject: (project: Project) => runAction('Couldn’t back up the project', () => backUpProject(project)),
    restoreBackup: () => runAction('Couldn’t restore the backup', restoreBackup),
  };
}
