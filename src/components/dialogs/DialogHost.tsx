import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';

import { FADE_DURATION_MS } from '@/constants/dimensions';
import { useApplication } from '@/src/hooks/useApplication';
import { useStore } from '@/src/hooks/useStore';
import { layout } from '@/src/theme/layout';
import { createStylesHook } from '@/src/theme/useColors';

import { TouchBlocker } from '../TouchBlocker';
import { dialogStack, runningTaskCount, type DialogEntry } from './dialogStack';

function DialogLayer({ entries }: { entries: readonly DialogEntry[] }) {
  const styles = useStyles();
  const { device } = useApplication().services;
  const topEntry = entries[entries.length - 1];
  const layerRef = useRef<View>(null);
  const opacity = useSharedValue(0);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withTiming(1, { duration: FADE_DURATION_MS })), [opacity]);

  useEffect(() => {
    // A dialog with a text field focuses that field itself.
    if (!topEntry.hasLightDismiss) return;
    Keyboard.dismiss();
    layerRef.current?.focus();
  }, [topEntry]);
  useEffect(() => device.interceptBackAction(() => topEntry.dismiss?.()), [device, topEntry]);

  return (
    <View
      ref={layerRef}
      tabIndex={-1}
      accessibilityViewIsModal
      onAccessibilityEscape={topEntry.dismiss ?? undefined}
      style={styles.layer}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]} />
      <TouchBlocker
        testID="dialog-backdrop"
        style={StyleSheet.absoluteFill}
        onTap={() => topEntry.hasLightDismiss && topEntry.dismiss?.()}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.passThrough}>
        <SafeAreaView style={styles.passThrough}>
          {entries.map((entry) => (
            <View key={entry.id} style={[styles.passThrough, styles.slot, entry !== topEntry && styles.hidden]}>
              {entry.content}
            </View>
          ))}
        </SafeAreaView>
      </KeyboardAvoidingView>
    </View>
  );
}

/**
 * Renders `children` with the dialog stack above them. Dialogs are plain views, not native modals: iOS cannot present a
 * picker or a share sheet while a modal is being dismissed.
 */
export function DialogHost({ children }: { children: ReactNode }) {
  const entries = useStore(dialogStack);
  const hasRunningTask = useStore(runningTaskCount, (count) => count > 0);
  const isOpen = entries.length > 0;
  // `inert` keeps keyboard focus out of the covered screen in a browser.
  const coveredProps = { 'aria-hidden': isOpen, inert: isOpen };
  return (
    <>
      <View {...coveredProps} collapsable={false} style={layout.fill}>
        {children}
      </View>
      {hasRunningTask && <TouchBlocker style={StyleSheet.absoluteFill} />}
      {isOpen && <DialogLayer entries={entries} />}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  layer: { position: 'absolute', inset: 0, outlineWidth: 0, outlineStyle: 'solid' },
  backdrop: { backgroundColor: colors.backdrop },
  passThrough: { flex: 1, pointerEvents: 'box-none' },
  slot: { alignItems: 'center', justifyContent: 'center', padding: 10 },
  hidden: { display: 'none' },
}));
