import { ScrollView, StyleSheet, View } from 'react-native';

import { SCREEN_INSET } from '@/constants/dimensions';
import { layout } from '@/src/theme/layout';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Separator } from '../ListSection';
import { Touchable } from '../Touchable';
import { DialogSurface } from './Dialog';
import { runAction } from './dialogs';
import { presentDialog } from './dialogStack';

export interface MenuItem {
  label: string;
  icon?: IconName;
  /** A color dot in place of the icon. */
  swatchColor?: string;
  isChecked?: boolean;
  isDisabled?: boolean;
  /** Put a destructive item last. */
  isDestructive?: boolean;
  /** An error or rejection is shown to the user. */
  onSelect(): unknown;
}

interface ActionMenuProps {
  title: string;
  items: readonly MenuItem[];
  onSelect(item: MenuItem): void;
}

function ActionMenu({ title, items, onSelect }: ActionMenuProps) {
  return (
    <DialogSurface label={title} maxWidth={280}>
      <AppText variant="footnote" color="secondaryText" isCentered numberOfLines={2} style={styles.title}>
        {title}
      </AppText>
      <ScrollView role="menu" aria-label={title} style={styles.list}>
        {items.map((item, index) => {
          const color = item.isDestructive ? 'destructive' : 'text';
          return (
            <Touchable
              key={index}
              role="menuitem"
              aria-label={item.isChecked ? `${item.label}, selected` : item.label}
              disabled={item.isDisabled}
              onPress={() => onSelect(item)}
            >
              <Separator />
              <View style={styles.item}>
                {item.icon && <Icon name={item.icon} color={color} />}
                {item.swatchColor !== undefined && (
                  <View style={[styles.swatch, { backgroundColor: item.swatchColor }]} />
                )}
                <AppText color={color} numberOfLines={2} style={layout.fill}>
                  {item.label}
                </AppText>
                {item.isChecked && <Icon name="check" color="accent" />}
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </DialogSurface>
  );
}

/** Shows a menu and runs the selected item. `false` entries are skipped, for conditional items. */
export async function showActionMenu(title: string, items: readonly (MenuItem | false)[]): Promise<void> {
  const item = await presentDialog<MenuItem>((close) => (
    <ActionMenu title={title} items={items.filter((entry) => entry !== false)} onSelect={close} />
  ));
  if (item) await runAction(item.label.replace(/…$/, ''), item.onSelect);
}

const styles = StyleSheet.create({
  title: { margin: 14, flexShrink: 0 },
  list: { flexGrow: 0 },
  item: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SCREEN_INSET,
    paddingVertical: 8,
  },
  swatch: { width: 12, height: 12, borderRadius: 6, marginHorizontal: 5 },
});
