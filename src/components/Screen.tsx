import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { COLUMN_WIDTH, MAX_SCREEN_WIDTH, SCREEN_INSET, TOUCH_TARGET } from '@/constants/dimensions';
import { layout } from '@/src/theme/layout';
import { createStylesHook } from '@/src/theme/useColors';

import { AppText, CompactTextScope } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { NameText } from './NameText';
import { Touchable } from './Touchable';

/** The root of every screen: background and safe area. */
export function Screen({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <View role="main" style={styles.content}>
        {children}
      </View>
    </SafeAreaView>
  );
}

/** Goes back, or to `fallback` if the screen was opened by a link. */
export function navigateBack(fallback: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Makes the title a button, marked by a chevron after the subtitle. */
  onTitlePress?(): void;
  /** Replaces the back button. */
  left?: ReactNode;
  right?: ReactNode;
  onBack?(): void;
}

export function ScreenHeader({
  title,
  subtitle,
  onTitlePress,
  left,
  right,
  onBack = () => navigateBack(),
}: ScreenHeaderProps) {
  const styles = useStyles();
  const titles = (
    <>
      <View accessible role="heading" aria-label={title} style={styles.titleLine}>
        <NameText name={title} variant="header" />
      </View>
      {subtitle !== undefined && (
        <View style={[styles.titleLine, styles.subtitle]}>
          <AppText variant="footnote" color="secondaryText" numberOfLines={1} style={layout.shrink}>
            {subtitle}
          </AppText>
          {onTitlePress && <Icon name="chevronDown" size={14} color="secondaryText" />}
        </View>
      )}
    </>
  );
  return (
    <CompactTextScope>
      <View style={styles.header}>
        <View style={styles.side}>{left ?? <IconButton icon="chevronLeft" label="Back" onPress={onBack} />}</View>
        {onTitlePress ? (
          <Touchable onPress={onTitlePress} style={styles.titles}>
            {titles}
          </Touchable>
        ) : (
          <View style={styles.titles}>{titles}</View>
        )}
        <View style={styles.side}>{right}</View>
      </View>
    </CompactTextScope>
  );
}

/** The screen's main buttons, side by side under the scrolling content. Give each `layout.fill`. */
export function ScreenFooter({ children }: { children: ReactNode }) {
  return (
    <CompactTextScope>
      <View style={useStyles().footer}>{children}</View>
    </CompactTextScope>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1, width: '100%', maxWidth: MAX_SCREEN_WIDTH, alignSelf: 'center' },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: SCREEN_INSET, paddingVertical: 6 },
  side: { minWidth: TOUCH_TARGET, flexDirection: 'row', gap: 8 },
  titles: { flex: 1, minWidth: 0, minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  titleLine: { maxWidth: '100%' },
  subtitle: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  footer: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: 8,
    paddingHorizontal: SCREEN_INSET,
    paddingVertical: 10,
  },
}));
