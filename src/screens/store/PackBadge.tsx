import { View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { Icon } from '@/src/components/Icon';
import type { Pack } from '@/src/store/api/contract';
import { createStylesHook } from '@/src/theme/useColors';

import { usePackStatus } from './usePackStatus';

const STATUSES = {
  update: { icon: 'download', label: 'Update' },
  owned: { icon: 'check', label: 'Owned' },
  processing: { icon: 'clock', label: 'Processing' },
  loading: { icon: 'clock', label: 'Checking…' },
} as const;

/** The price, or the pack's status in its place. */
export function PackBadge({ pack }: { pack: Pack }) {
  const styles = useStyles();
  const { ownership, price, isLoading, hasUpdate } = usePackStatus(pack);
  const isOwned = ownership === 'owned';
  const status =
    isOwned || ownership === 'processing' ? STATUSES[hasUpdate ? 'update' : ownership] : isLoading && STATUSES.loading;
  const color = isOwned ? 'accent' : 'text';
  return (
    <View style={[styles.badge, isOwned && styles.owned]}>
      {status && <Icon name={status.icon} size={14} color={color} />}
      <AppText variant="pill" color={color}>
        {status ? status.label : price}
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
