import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import { layout } from '@/src/theme/layout';
import { useColors } from '@/src/theme/useColors';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon?: IconName;
  illustration?: ReactNode;
  title: string;
  message: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

/** Fills its parent with an empty or error state. */
export function EmptyState({ icon, illustration, title, message, children }: EmptyStateProps) {
  return (
    <ScrollView style={layout.fill} contentContainerStyle={styles.container} keyboardShouldPersistTaps="handled">
      {icon ? <Icon name={icon} size={48} color="secondaryText" /> : illustration}
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText variant="caption" color="secondaryText" isCentered style={styles.block}>
        {message}
      </AppText>
      {children && <View style={[styles.block, styles.actions]}>{children}</View>}
    </ScrollView>
  );
}

export function LoadingState({ label }: { label: string }) {
  return (
    <View style={[layout.fill, styles.container]}>
      <ActivityIndicator aria-label={label} color={useColors().secondaryText} />
      <AppText variant="caption" color="secondaryText" isCentered>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 10, padding: 24 },
  block: { width: '100%', maxWidth: 320 },
  actions: { gap: 10, marginTop: 12 },
});
