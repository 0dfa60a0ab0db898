import { IconButton } from '@/src/components/IconButton';
import { ListRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import { Pill } from '@/src/components/Pill';
import { useSelectedKit } from '@/src/hooks/useEditor';
import { getSampleIds } from '@/src/model/kit';
import { formatCount } from '@/src/utils/text';

import { KitThumbnail } from './KitThumbnail';
import { useKitActions } from './useKitActions';
import { useKitExport } from './useKitExport';

/** The kit that is on the project's pads now. */
export function ProjectKitCard() {
  const kit = useSelectedKit();
  const { saveProjectKit } = useKitActions();
  const showExportMenu = useKitExport();
  const soundCount = getSampleIds([kit]).length;
  return (
    <ListSection title="On your pads">
      <ListRow
        title={kit.name}
        subtitle={soundCount > 0 ? formatCount(soundCount, 'sound') : 'Empty. Load a kit from below.'}
        leading={<KitThumbnail kit={kit} />}
      >
        {soundCount > 0 && (
          <>
            <Pill label="Save" aria-label="Save to My kits" onPress={() => saveProjectKit(kit)} />
            <IconButton
              icon="share"
              label="Export the project’s kit"
              variant="plain"
              onPress={() => showExportMenu(kit)}
            />
          </>
        )}
      </ListRow>
    </ListSection>
  );
}
