import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/src/components/Notice';
import { useSamples } from '@/src/hooks/useApplication';
import { useProjectPath } from '@/src/hooks/useProjectPath';
import { useStore } from '@/src/hooks/useStore';
import { unopenedRecoveredIds } from '@/src/recording/storeTake';
import { layout } from '@/src/theme/layout';

/** Points to a take that this launch recovered, until the user opens it. */
export function RecoveredTakeNotice() {
  const samples = useSamples();
  const getProjectPath = useProjectPath();
  const sampleIds = useStore(unopenedRecoveredIds);
  const [sample] = sampleIds.flatMap((id) => samples.get(id) ?? []);
  if (!sample) return null;

  function openSample() {
    unopenedRecoveredIds.setState(sampleIds.filter((id) => id !== sample.id));
    router.push(getProjectPath(`samples/${sample.id}/edit`));
  }

  return (
    <View style={[layout.inset, styles.notice]}>
      <Notice
        tone="success"
        message={`A take that was cut off is saved as “${sample.name}”.`}
        action={{ label: 'Open', onPress: openSample }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { paddingVertical: 4 } });
