import { router } from 'expo-router';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '@/src/components/Button';
import { EmptyState, LoadingState } from '@/src/components/EmptyState';
import { SectionLabel } from '@/src/components/ListSection';
import type { Kit } from '@/src/model/kit';
import { layout } from '@/src/theme/layout';

import { KitRow, UnreadableKitRow } from './KitRow';
import { CATEGORY_LABELS, type KitCategory } from './kitText';
import { ProjectKitCard } from './ProjectKitCard';

interface KitListProps {
  /** A string is the id of a damaged kit. */
  entries: readonly (Kit | string)[];
  category: KitCategory;
  query: string;
  /** Whether the starter kit is still being installed. */
  isInstalling: boolean;
  selectedKitId?: string;
  onOpen(kit: Kit): void;
  onImport(): void;
}

function StoreButton({ variant }: { variant: 'primary' | 'secondary' }) {
  return <Button label="Browse the Store" icon="store" variant={variant} onPress={() => router.push('/store')} />;
}

export function KitList({ entries, category, query, isInstalling, selectedKitId, onOpen, onImport }: KitListProps) {
  if (entries.length === 0 && query !== '')
    return (
      <EmptyState
        icon="search"
        title="No matches"
        message={`No kit in ${CATEGORY_LABELS[category]} has “${query}” in its name.`}
      />
    );
  if (entries.length === 0 && category === 'imported') {
    return (
      <EmptyState
        icon="import"
        title="No imported kits"
        message="Bring in a folder or ZIP of sounds, or a program from an MPC500, 1000, 2500, 2000 or 2000XL."
      >
        <Button label="Import a kit" onPress={onImport} />
      </EmptyState>
    );
  }
  if (entries.length === 0 && category === 'purchased') {
    return (
      <EmptyState
        icon="store"
        title="No purchased kits"
        message="Packs that you buy and download appear here, and play without a connection."
      >
        <StoreButton variant="primary" />
      </EmptyState>
    );
  }
  return (
    <FlatList
      key={category}
      data={entries}
      extraData={selectedKitId}
      initialNumToRender={8}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[layout.column, styles.list]}
      keyExtractor={(entry) => (typeof entry === 'string' ? entry : entry.id)}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <UnreadableKitRow kitId={item} />
        ) : (
          <KitRow kit={item} isSelected={item.id === selectedKitId} onOpen={onOpen} />
        )
      }
      ListHeaderComponent={
        category === 'own' && query === '' ? (
          <View style={styles.header}>
            <ProjectKitCard />
            <SectionLabel>Saved kits</SectionLabel>
          </View>
        ) : null
      }
      ListEmptyComponent={isInstalling ? <LoadingState label="Loading kits" /> : null}
      ListFooterComponent={category === 'purchased' ? <StoreButton variant="secondary" /> : null}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({ list: { gap: 8 }, header: { gap: 16 }, footer: { marginTop: 8 } });
