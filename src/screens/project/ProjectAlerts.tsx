import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/src/components/Notice';
import { useApplication } from '@/src/hooks/useApplication';
import { useEditor } from '@/src/hooks/useEditor';
import { useStableCallback } from '@/src/hooks/useStableCallback';
import { useStore } from '@/src/hooks/useStore';
import { layout } from '@/src/theme/layout';
import { getUserMessage } from '@/src/utils/errors';

import { useCloseProject } from './useCloseProject';

/** Shows failures of the open project that no user action caused directly. */
export function ProjectAlerts() {
  const { autosave, outputError } = useEditor();
  const saveError = useStore(autosave.error);
  const audioError = useStore(outputError);
  const { device } = useApplication().services;
  const closeProject = useStableCallback(useCloseProject());
  const hasUnsavedChanges = saveError !== null;
  // The system's back action must ask before it discards them, as the Back button does.
  useFocusEffect(
    useCallback(
      () => (hasUnsavedChanges ? device.interceptBackAction(closeProject) : undefined),
      [hasUnsavedChanges, device, closeProject],
    ),
  );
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
