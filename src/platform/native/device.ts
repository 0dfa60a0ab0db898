import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, BackHandler } from 'react-native';

import { createUuid } from '@/src/utils/uuid';

import type { Device, HapticKind } from '../device';

const HAPTICS: Record<HapticKind, () => Promise<void>> = {
  selection: selectionAsync,
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  medium: () => impactAsync(ImpactFeedbackStyle.Medium),
};

/** Haptics and wake locks reject without the hardware or a foreground activity; no operation depends on them. */
function ignoreUnavailableFeature(): void {}

export const nativeDevice: Device = {
  playHaptic: (kind) => void HAPTICS[kind]().catch(ignoreUnavailableFeature),

  acquireWakeLock() {
    const tag = createUuid();
    const activation = activateKeepAwakeAsync(tag);
    activation.catch(ignoreUnavailableFeature);
    return () => void activation.then(() => deactivateKeepAwake(tag)).catch(ignoreUnavailableFeature);
  },

  addForegroundListener(listener) {
    // On iOS, `inactive` is a permission prompt, a banner or Control Center over the app, which keeps running.
    let wasForeground = AppState.currentState !== 'background';
    const subscription = AppState.addEventListener('change', (state) => {
      const isForeground = state === 'active';
      if (state === 'inactive' || isForeground === wasForeground) return;
      wasForeground = isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  },

  interceptBackAction(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};
