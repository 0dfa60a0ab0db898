import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice, type NoticeProps } from '@/src/components/Notice';
import { useApplication } from '@/src/hooks/useApplication';
import { useEditor } from '@/src/hooks/useEditor';
import { useStableCallback } from '@/src/hooks/useStableCallback';
import { useStore } from '@/src/hooks/useStore';
import { layout } from '@/src/theme/layout';
import { getUserMessage } from '@/src/utils/errors';
import { formatCount } from '@/src/utils/text';

import { useCloseProject } from './useCloseProject';
import { useUnloadedPads } from './useUnloadedPads';

/** Shows failures of the open project that no user action caused directly. */
export function ProjectAlerts() {
  const { autosave, outputError } = useEditor();
  const saveError = useStore(autosave.error);
  const audioError = useStore(outputError);
  const { unloadedPads, showExplanation } = useUnloadedPads();
  const [isExplained, setIsExplained] = useState(false);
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

  function getNotice(): NoticeProps | null {
    if (saveError !== null) {
      return {
        tone: 'error',
        message: `Your latest changes aren’t saved. ${getUserMessage(saveError)}`,
        action: { label: 'Retry', onPress: autosave.flushChanges },
      };
    }
    if (audioError !== null) {
      return {
        tone: 'error',
        message: 'Sound couldn’t start. A call or another app may be using the audio.',
        action: { label: 'OK', onPress: () => outputError.setState(null) },
      };
    }
    if (unloadedPads.size === 0 || isExplained) return null;
    return {
      tone: 'warning',
      message: `${formatCount(unloadedPads.size, 'pad doesn’t', 'pads don’t')} fit in memory.`,
      action: { label: 'Details', onPress: () => showExplanation().then(() => setIsExplained(true)) },
    };
  }

  const notice = getNotice();
  return (
    notice && (
      <View style={[layout.inset, styles.alerts]}>
        <Notice {...notice} />
      </View>
    )
  );
}

const styles = StyleSheet.create({ alerts: { paddingBottom: 6 } });
