import { EmptyState, LoadingState } from '@/src/components/EmptyState';
import { navigateBack, Screen, ScreenHeader } from '@/src/components/Screen';
import { useApplication } from '@/src/hooks/useApplication';
import { useProjectPath } from '@/src/hooks/useProjectPath';
import { useStore } from '@/src/hooks/useStore';

import { KitDetail } from './KitDetail';

export function KitDetailScreen({ kitId }: { kitId: string }) {
  const { items, isLoaded } = useStore(useApplication().library.kits);
  const getProjectPath = useProjectPath();
  const kit = items.get(kitId);
  const closeScreen = () => navigateBack(getProjectPath('kits'));
  return (
    <Screen>
      {kit ? (
        <KitDetail key={kit.id} kit={kit} onClose={closeScreen} />
      ) : (
        <>
          <ScreenHeader title="Kit" onBack={closeScreen} />
          {isLoaded ? (
            <EmptyState icon="kits" title="Kit not found" message="This kit is no longer on this device." />
          ) : (
            <LoadingState label="Loading kit" />
          )}
        </>
      )}
    </Screen>
  );
}
