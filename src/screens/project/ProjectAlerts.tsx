import { StyleSheet, View } from 'react-native';

import { Notice } from '@/src/components/Notice';
import { useEditor } from '@/src/hooks/useEditor';
import { useStore } from '@/src/hooks/useStore';
import { layout } from '@/src/theme/layout';
import { getUserMessage } from '@/src/utils/errors';

/** Shows failures of the open project that no user action caused directly. */
export function ProjectAlerts() {
  const { autosave, outputError } = useEditor();
  const saveError = useStore(autosave.error);
  const audioError = useStore(outputError);
  if (saveError === null && audioError === null) return null;
  return (
    <View style={[layout.inset, styles.alerts]}>
      {saveError !== null ? (
        <Notice
          tone="error"
          message={`Your latest changes aren’t saved. ${getUserMessage(saveError)}`}
          action={{ label: 'Retry', onPress: autosave.flushChanges }}
        />
      ) : (
        <Notice
          tone="error"
          message="Sound couldn’t start. A call or another app may be using the audio."
          action={{ label: 'OK', onPress: () => outputError.setState(null) }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ alerts: { paddingBottom: 6 } });
