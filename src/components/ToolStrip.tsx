import { StyleSheet, View } from 'react-native';

import { CARD_RADIUS, TOOL_STRIP_HEIGHT } from '@/constants/dimensions';
import { useApplication } from '@/src/hooks/useApplication';
import { createStylesHook } from '@/src/theme/useColors';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

/** Tools have equal widths, except that a narrow strip leaves each label this much per letter. */
const LETTER_WIDTH = 7.5;

export interface Tool<Id> {
  id: Id;
  label: string;
  icon: IconName;
  /** Tints the icon to show that the tool currently changes the sound. */
  isApplied?: boolean;
}

interface ToolStripProps<Id> {
  tools: readonly Tool<Id>[];
  selectedId: Id | null;
  onSelect(id: NoInfer<Id>): void;
}

export function ToolStrip<Id extends string>({ tools, selectedId, onSelect }: ToolStripProps<Id>) {
  const styles = useStyles();
  const { playHaptic } = useApplication();
  return (
    <View role="tablist" style={styles.strip}>
      {tools.map(({ id, label, icon, isApplied }) => {
        const isSelected = id === selectedId;
        return (
          <Touchable
            key={id}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            style={[styles.tool, { minWidth: label.length * LETTER_WIDTH }, isSelected && styles.selectedTool]}
            onPress={() => {
              playHaptic('selection');
              onSelect(id);
            }}
          >
            <Icon name={icon} color={isSelected || isApplied ? 'accent' : 'text'} />
            <AppText variant="tool" color={isSelected ? 'accent' : 'secondaryText'} numberOfLines={1}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  strip: {
    height: TOOL_STRIP_HEIGHT,
    flexDirection: 'row',
    justifyContent: 'center',
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.separator,
  },
  tool: { flex: 1, maxWidth: 104, alignItems: 'center', justifyContent: 'center', gap: 3, borderRadius: CARD_RADIUS },
  selectedTool: { backgroundColor: colors.accentTint },
}));
