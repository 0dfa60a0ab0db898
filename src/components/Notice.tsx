import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { layout } from '@/src/theme/layout';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Pill } from './Pill';
import { Surface } from './Surface';

const TONES = {
  info: { icon: 'info', color: 'accent' },
  success: { icon: 'verified', color: 'success' },
  warning: { icon: 'warning', color: 'warning' },
  error: { icon: 'error', color: 'destructive' },
} satisfies Record<string, { icon: IconName; color: ColorName }>;

export interface NoticeProps {
  tone: keyof typeof TONES;
  message: string;
  action?: { label: string; onPress(): void };
}

/** An inline message with an optional action. */
export function Notice({ tone, message, action }: NoticeProps) {
  const { icon, color } = TONES[tone];
  return (
    <Surface role={tone === 'error' ? 'alert' : 'status'} style={[layout.row, styles.notice]}>
      <Icon name={icon} color={color} />
      <AppText variant="footnote" style={styles.message}>
        {message}
      </AppText>
      {action && <Pill {...action} isDebounced />}
    </Surface>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: 12, gap: 10 },
  message: { flex: 1, paddingVertical: 12 },
});
