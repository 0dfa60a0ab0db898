import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState, LoadingState } from '@/src/components/EmptyState';
import { IconButton } from '@/src/components/IconButton';
import { Notice } from '@/src/components/Notice';
import { OptionGroup } from '@/src/components/OptionGroup';
import { ScreenHeader } from '@/src/components/Screen';
import { SearchField } from '@/src/components/TextField';
import { useApplication } from '@/src/hooks/useApplication';
import { useAsyncValue } from '@/src/hooks/useAsyncValue';
import { useProject } from '@/src/hooks/useEditor';
import { useIsTwoPane } from '@/src/hooks/useIsTwoPane';
import { useProjectPath } from '@/src/hooks/useProjectPath';
import { useSearchQuery } from '@/src/hooks/useSearchQuery';
import { useStableCallback } from '@/src/hooks/useStableCallback';
import { useStarterKit } from '@/src/hooks/useStarterKit';
import { useStore } from '@/src/hooks/useStore';
import type { Kit } from '@/src/model/kit';
import { layout } from '@/src/theme/layout';
import { createStylesHook } from '@/src/theme/useColors';
import { getUserMessage } from '@/src/utils/errors';
import { compareNaturally, matchesQuery } from '@/src/utils/text';

import { useCloseProject } from '../project/useCloseProject';
import { KitDetail } from './KitDetail';
import { KitList } from './KitList';
import { CATEGORIES_BY_SOURCE, CATEGORY_LABELS, type KitCategory } from './kitText';
import { useKitImport } from './useKitImport';

const CATEGORY_OPTIONS = (['own', 'imported', 'purchased'] as const).map((value) => ({
  value,
  label: CATEGORY_LABELS[value],
}));
const LIST_PANE_WIDTH = 360;

export function KitsScreen() {
  const styles = useStyles();
  const { library } = useApplication();
  const { items, readFailures, isLoaded } = useStore(library.kits);
  const project = useProject();
  const isTwoPane = useIsTwoPane();
  const getProjectPath = useProjectPath();
  const closeProject = useCloseProject();
  const installStarterKit = useStarterKit();
  const preparation = useAsyncValue(useStableCallback(() => library.kits.loadAll().then(installStarterKit)));
  const [category, setCategory] = useState<KitCategory>('own');
  const [query, setQuery] = useSearchQuery(items.size, '');
  const [selectedKitId, setSelectedKitId] = useState<string>();

  const kits = useMemo(
    () =>
      [...items.values()]
        .filter((kit) => CATEGORIES_BY_SOURCE[kit.source] === category && matchesQuery(kit.name, query))
        .sort((first, second) => compareNaturally(first.name, second.name)),
    [items, category, query],
  );
  const selectedKit = isTwoPane ? (kits.find((kit) => kit.id === selectedKitId) ?? kits.at(0)) : undefined;
  const openKit = useStableCallback((kit: Kit) =>
    isTwoPane ? setSelectedKitId(kit.id) : router.navigate(getProjectPath(`kit/${kit.id}`)),
  );
  const startImport = useKitImport((importedKits) => {
    setCategory('imported');
    if (isTwoPane || importedKits.length === 1) openKit(importedKits[0]);
  });

  return (
    <View style={layout.panes}>
      <View style={isTwoPane ? styles.listPane : layout.fill}>
        <ScreenHeader
          title="Kits"
          subtitle={project.name}
          onBack={closeProject}
          right={<IconButton icon="import" label="Import kit" onPress={startImport} />}
        />
        <View style={[layout.column, styles.filters]}>
          <SearchField label="Search kits" value={query} onChangeText={setQuery} />
          <OptionGroup
            label="Kit collection"
            isStretched
            options={CATEGORY_OPTIONS}
            value={category}
            onChange={setCategory}
          />
          {preparation.error !== undefined && (
            <Notice tone="error" message={`Some kits couldn’t be loaded. ${getUserMessage(preparation.error)}`} />
          )}
        </View>
        {preparation.isPending && !isLoaded ? (
          <LoadingState label="Loading kits" />
        ) : (
          <KitList
            entries={category === 'own' && query.trim() === '' ? [...kits, ...readFailures.keys()] : kits}
            category={category}
            query={query.trim()}
            isInstalling={preparation.isPending}
            selectedKitId={selectedKit?.id}
            onOpen={openKit}
            onImport={startImport}
          />
        )}
      </View>
      {isTwoPane && (
        <View style={layout.fill}>
          {selectedKit ? (
            <KitDetail key={selectedKit.id} kit={selectedKit} />
          ) : (
            <EmptyState icon="pads" title="No kit selected" message="Choose a kit to try its pads." />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  listPane: { width: LIST_PANE_WIDTH, borderRightWidth: StyleSheet.hairlineWidth, borderColor: colors.separator },
  filters: { gap: 4, paddingBottom: 2 },
}));
