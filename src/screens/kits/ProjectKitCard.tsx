import { StyleSheet, View } from 'react-native';
import { CompactTextScope } from '@/src/components/AppText';
import { ListRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import { Pill } from '@/src/components/Pill';
import { useProject, useSelectedKit } from '@/src/hooks/useEditor';
import { getSampleIds } from '@/src/model/kit';
import { createName } from '@/src/model/names';
import { formatCount } from '@/src/utils/text';

import { KitThumbnail } from './KitThumbnail';
import { useKitActions } from './useKitActions';
import { useKitExport } from './useKitExport';

/** The kit that is on the project's pads now. */
export function ProjectKitCard() {
  const kit = useSelectedKit();
  const { saveProjectKit } = useKitActions();
  const showExportMenu = useKitExport();
  // Every project's kit starts with the same name, so its copies and files are named after the project.
  const namedKit = { ...kit, name: createName(useProject().name, ' kit') };
  const soundCount = getSampleIds([kit]).length;
  return (
    <ListSection title="On your pads">
      <CompactTextScope>
        <ListRow
          title={kit.name}
          subtitle={soundCount > 0 ? formatCount(soundCount, 'sound') : 'Empty. Load a kit from below.'}
          leading={<KitThumbnail kit={kit} />}
        >
          {soundCount > 0 && (
            <View style={styles.actions}>
              <Pill label="Save" aria-label="Save to My kits" onPress={() => saveProjectKit(namedKit)} />
              <Pill label="Export" aria-label="Export the project’s kit" onPress={() => showExportMenu(namedKit)} />
            </View>
          )}
        </ListRow>
      </CompactTextScope>
    </ListSection>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', gap: 5, paddingRight: 8 } });
