import { memo } from 'react';

import { IconButton } from '@/src/components/IconButton';
import { ListRow } from '@/src/components/ListRow';
import { Surface } from '@/src/components/Surface';
import { UnreadableItemRow } from '@/src/components/UnreadableItemRow';
import { useApplication } from '@/src/hooks/useApplication';
import { useStore } from '@/src/hooks/useStore';
import type { Kit } from '@/src/model/kit';
import { useColors } from '@/src/theme/useColors';

import { describeKit } from './kitText';
import { KitThumbnail } from './KitThumbnail';
import { useKitActions } from './useKitActions';

interface KitRowProps {
  kit: Kit;
  isSelected: boolean;
  onOpen(kit: Kit): void;
}

export const KitRow = memo(function KitRow({ kit, isSelected, onOpen }: KitRowProps) {
  const { accentTint } = useColors();
  const { showKitMenu } = useKitActions();
  const description = describeKit(kit);
  return (
    <Surface style={isSelected && { backgroundColor: accentTint }}>
      <ListRow
        aria-label={`${kit.name}, ${description}${isSelected ? ', selected' : ''}`}
        title={kit.name}
        subtitle={description}
        leading={<KitThumbnail kit={kit} />}
        onPress={() => onOpen(kit)}
        onLongPress={() => showKitMenu(kit)}
      >
        <IconButton
          icon="more"
          label={`Options for ${kit.name}`}
          variant="plain"
          color="secondaryText"
          onPress={() => showKitMenu(kit)}
        />
      </ListRow>
    </Surface>
  );
});

export function UnreadableKitRow({ kitId }: { kitId: string }) {
  const { kits } = useApplication().library;
  const failure = useStore(kits, (state) => state.readFailures.get(kitId));
  const { deleteCorruptKit } = useKitActions();
  return (
    <UnreadableItemRow
      itemKind="kit"
      failure={failure}
      onRetry={kits.loadAll}
      onDelete={() => deleteCorruptKit(kitId)}
    />
  );
}
