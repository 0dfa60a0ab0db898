import { useState } from 'react';

import { Dialog } from '@/src/components/dialogs/Dialog';
import { runAction } from '@/src/components/dialogs/dialogs';
import { presentDialog } from '@/src/components/dialogs/dialogStack';
import { runPickedFilesTask } from '@/src/components/dialogs/runPickedFilesTask';
import { runTask } from '@/src/components/dialogs/runTask';
import { ListRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import { SwitchRow } from '@/src/components/SwitchRow';
import { useApplication } from '@/src/hooks/useApplication';
import { importKitDirectory, importKitFiles } from '@/src/library/kits/importKits';
import type { Kit } from '@/src/model/kit';

import { showImportReport } from './showImportReport';

const TASK_TITLE = 'Importing sounds';

interface ImportChoice {
  isDirectory: boolean;
  keepsPadPositions: boolean;
}

function ImportDialog({ close }: { close(choice: ImportChoice | null): void }) {
  const [keepsPadPositions, setKeepsPadPositions] = useState(false);
  return (
    <Dialog title="Import a kit" buttons={[{ label: 'Cancel', variant: 'secondary', onPress: () => close(null) }]}>
      <ListSection>
        <ListRow
          icon="file"
          title="Choose files"
          subtitle="A ZIP, WAV or AIFF sounds, or a .pgm program together with its samples"
          hasChevron
          onPress={() => close({ isDirectory: false, keepsPadPositions })}
        />
        <ListRow
          icon="directory"
          title="Choose a folder"
          subtitle="Every sound and program in it, subfolders too"
          hasChevron
          onPress={() => close({ isDirectory: true, keepsPadPositions })}
        />
        <SwitchRow
          title="Keep pad positions"
          subtitle="Lays out an MPC program as on the hardware, instead of by MIDI note"
          isOn={keepsPadPositions}
          onChange={setKeepsPadPositions}
        />
      </ListSection>
    </Dialog>
  );
}

/** Returns the function that asks what to import, imports it, shows the report and then calls `onImported`. */
export function useKitImport(onImported: (kits: Kit[]) => void): () => void {
  const { library, services } = useApplication();

  async function importChoice({ isDirectory, keepsPadPositions }: ImportChoice) {
    if (!isDirectory)
      return runPickedFilesTask(services, { title: TASK_TITLE, allowsMultiple: true }, (files, task) =>
        importKitFiles(library, files, { ...task, keepsPadPositions }),
      );
    const directory = await services.filePicker.pickDirectory();
    return (
      directory && runTask(TASK_TITLE, (task) => importKitDirectory(library, directory, { ...task, keepsPadPositions }))
    );
  }

  return () =>
    void runAction('Couldn’t import', async () => {
      const choice = await presentDialog<ImportChoice>((close) => <ImportDialog close={close} />);
      const imports = choice && (await importChoice(choice));
      if (!imports) return;
      await showImportReport(imports);
      onImported(imports.map(({ kit }) => kit));
    });
}
