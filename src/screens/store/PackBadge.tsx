import { View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { Icon } from '@/src/components/Icon';
import type { Pack } from '@/src/store/api/contract';
import { createStylesHook } from '@/src/theme/useColors';

import { usePackStatus } from './usePackStatus';

/** The price, or "Owned" or "Processing" in its place. */
export function PackBadge({ pack }: { pack: Pack }) {
  const styles = useStyles();
  const { ownership, price } = usePackStatus(pack);
  const isOwned = ownership === 'owned';
  const isProcessing = ownership === 'processing';
  const color = isOwned ? 'accent' : 'text';
  return (
    <View style={[styles.badge, isOwned && styles.owned]}>
      {(isOwned || isProcessing) && <Icon name={isOwned ? 'check' : 'clock'} size={14} color={color} />}
      <AppText variant="pill" color={color}>
        {isOwned ? 'Owned' : isProcessing ? 'Processing' : price}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  badge: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    height: 26,
    marginTop: 6,
    paddingHorizontal: 10,
    borderRadius: 13,
    backgroundColor: colors.controlFill,
  },
  owned: { backgroundColor: colors.accentTint },
}));
