import { useApplication } from '@/src/hooks/useApplication';
import { importAudioFiles, type AudioImport } from '@/src/library/samples/importAudioFiles';
import type { Sample } from '@/src/model/sample';
import type { PickedFile } from '@/src/platform/fileExchange';
import type { TaskOptions } from '@/src/utils/tasks';

import { runAction, showAlert } from '../dialogs/dialogs';
import { runPickedFilesTask } from '../dialogs/runPickedFilesTask';

type FileImporter = (files: PickedFile[], task: TaskOptions) => Promise<AudioImport>;

/** Returns a function that lets the user pick files, imports them, shows any failure and resolves with the new samples. */
export function useImportSounds(): (importFiles?: FileImporter) => Promise<Sample[]> {
  const { library, services } = useApplication();
  return async (importFiles = (files, task) => importAudioFiles(library, files, task)) => {
    const result = await runAction('Couldn’t import', () =>
      runPickedFilesTask(services, { title: 'Importing sounds', allowsMultiple: true }, importFiles),
    );
    if (!result) return [];
    const { samples, failures } = result;
    if (failures.length > 0)
      await showAlert(samples.length > 0 ? 'Some sounds weren’t imported' : 'Couldn’t import', failures.join('\n\n'));
    return samples;
  };
}
