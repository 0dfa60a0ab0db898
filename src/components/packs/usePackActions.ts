import { router } from 'expo-router';
import { useRef } from 'react';

import { useApplication } from '@/src/hooks/useApplication';
import { createProjectWithKit } from '@/src/library/projects/createProjectWithKit';
import type { Pack } from '@/src/store/api/contract';
import type { Installation } from '@/src/store/downloads/download';

import { runAction } from '../dialogs/dialogs';

export function usePackActions() {
  const { library, storefront } = useApplication();
  const { session, purchases, downloads } = storefront;
  const isOpeningProject = useRef(false);
  return {
    /** Asks for sign-in first, and downloads the pack as soon as it is owned. */
    async buyPack(pack: Pack): Promise<void> {
      if (!session.getState().user) return router.navigate(`/sign-in?packId=${pack.id}`);
      const ownership = await runAction(`Couldn’t buy ${pack.name}`, () => purchases.buyPack(pack));
      if (ownership === 'owned') await downloads.startDownload(pack);
    },

    async playPack({ kitIds }: Installation): Promise<void> {
      if (isOpeningProject.current) return;
      isOpeningProject.current = true;
      await runAction('Couldn’t create the project', async () => {
        const { project } = await createProjectWithKit(library, kitIds[0]);
        // This also closes a project from which the Store was opened.
        router.dismissTo('/');
        router.push(`/project/${project.id}/pads`);
      });
      isOpeningProject.current = false;
    },
  };
}
