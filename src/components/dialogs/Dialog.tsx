import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SCREEN_INSET } from '@/constants/dimensions';
import { layout } from '@/src/theme/layout';
import { createStylesHook } from '@/src/theme/useColors';

import { AppText, CompactTextScope } from '../AppText';
import { Button, type ButtonProps } from '../Button';
import { Surface } from '../Surface';

/** Two labels up to this length fit side by side. */
const MAX_INLINE_LABEL_LENGTH = 12;

export function DialogSurface({ label, maxWidth, children }: { label: string; maxWidth: number; children: ReactNode }) {
  return (
    <Surface role="dialog" aria-modal aria-label={label} style={[useStyles().surface, { maxWidth }]}>
      {children}
    </Surface>
  );
}

interface DialogProps {
  title: string;
  message?: string;
  /** The confirming button goes last. */
  buttons: ButtonProps[];
  /** Spans the full width, as list rows need; wrap other content in `layout.inset`. */
  children?: ReactNode;
}

/** The content of a dialog. Show it with `presentDialog`. */
export function Dialog({ title, message, buttons, children }: DialogProps) {
  const styles = useStyles();
  const isInline = buttons.length === 2 && buttons.every(({ label }) => label.length <= MAX_INLINE_LABEL_LENGTH);
  return (
    <DialogSurface label={title} maxWidth={340}>
      <AppText role="heading" variant="header" isCentered numberOfLines={3} style={styles.title}>
        {title}
      </AppText>
      <ScrollView
        tabIndex={0}
        style={styles.body}
        contentContainerStyle={styles.bodyContent}
        keyboardShouldPersistTaps="handled"
      >
        {message !== undefined && (
          <AppText variant="caption" color="secondaryText" isCentered style={layout.inset}>
            {message}
          </AppText>
        )}
        {children && <View>{children}</View>}
      </ScrollView>
      <CompactTextScope>
        <View style={[styles.buttons, isInline && styles.inlineButtons]}>
          {buttons.map((button, index) => (
            <Button key={index} {...button} style={isInline && layout.fill} />
          ))}
        </View>
      </CompactTextScope>
    </DialogSurface>
  );
}

const useStyles = createStylesHook((colors) => ({
  surface: {
    width: '100%',
    maxHeight: '100%',
    borderRadius: 20,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
  },
  title: { marginHorizontal: SCREEN_INSET, marginTop: 20, marginBottom: 8, flexShrink: 0 },
  body: { flexGrow: 0 },
  bodyContent: { gap: 12 },
  buttons: { padding: SCREEN_INSET, gap: 8, flexDirection: 'column-reverse' },
  inlineButtons: { flexDirection: 'row' },
}));
