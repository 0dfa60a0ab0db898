import { FlatList, View } from 'react-native';

import { CARD_RADIUS, SCREEN_INSET } from '@/constants/dimensions';
import { AppText } from '@/src/components/AppText';
import { PackArtwork } from '@/src/components/packs/PackArtwork';
import { Surface } from '@/src/components/Surface';
import { Touchable } from '@/src/components/Touchable';
import type { Pack } from '@/src/store/api/contract';
import { layout } from '@/src/theme/layout';
import { createStylesHook } from '@/src/theme/useColors';
import { formatCount } from '@/src/utils/text';

import { PackBadge } from './PackBadge';

const CELL_PADDING = 6;

interface PackGridProps {
  packs: Pack[];
  selectedId?: string;
  onSelect(packId: string): void;
}

export function PackGrid({ packs, selectedId, onSelect }: PackGridProps) {
  const styles = useStyles();
  return (
    <FlatList
      data={packs}
      extraData={selectedId}
      numColumns={2}
      style={layout.fill}
      contentContainerStyle={styles.grid}
      renderItem={({ item: pack }) => (
        <Touchable onPress={() => onSelect(pack.id)} style={styles.cell}>
          <Surface style={styles.card}>
            <PackArtwork artwork={pack.artwork} size="100%" cornerRadius={0} />
            <View style={styles.caption}>
              <AppText variant="header" numberOfLines={2}>
                {pack.name}
              </AppText>
              <AppText variant="footnote" color="secondaryText" style={styles.card}>
                {`${pack.genre}\n${formatCount(pack.sampleCount, 'sample')}`}
              </AppText>
              <PackBadge pack={pack} />
            </View>
            {pack.id === selectedId && <View style={[layout.overlay, styles.selection]} />}
          </Surface>
        </Touchable>
      )}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { paddingHorizontal: SCREEN_INSET - CELL_PADDING, paddingBottom: SCREEN_INSET },
  cell: { width: '50%', padding: CELL_PADDING },
  card: { flexGrow: 1 },
  caption: { flexGrow: 1, padding: 12, gap: 2 },
  selection: { borderRadius: CARD_RADIUS, borderWidth: 3, borderColor: colors.accent },
}));
