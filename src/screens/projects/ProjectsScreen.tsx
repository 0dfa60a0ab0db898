import { router } from 'expo-router';
import { useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { SCREEN_INSET } from '@/constants/dimensions';
import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { EmptyState, LoadingState } from '@/src/components/EmptyState';
import { IconButton } from '@/src/components/IconButton';
import { Logo } from '@/src/components/Logo';
import { Screen, ScreenFooter } from '@/src/components/Screen';
import { SearchField } from '@/src/components/TextField';
import { UnreadableItemRow } from '@/src/components/UnreadableItemRow';
import { useApplication } from '@/src/hooks/useApplication';
import { useIsTwoPane } from '@/src/hooks/useIsTwoPane';
import { useSearchQuery } from '@/src/hooks/useSearchQuery';
import { useStore } from '@/src/hooks/useStore';
import { layout } from '@/src/theme/layout';
import { matchesQuery } from '@/src/utils/text';

import { ProjectCard } from './ProjectCard';
import { useAppMenu } from './useAppMenu';
import { useProjectActions } from './useProjectActions';

const CARD_GAP = 12;

export function ProjectsScreen() {
  const { projects } = useApplication().library;
  const { items, readFailures, isLoaded } = useStore(projects);
  const actions = useProjectActions();
  const showAppMenu = useAppMenu(actions.openDemo);
  const columnCount = useIsTwoPane() ? 2 : 1;
  /** Null while the search field is hidden. */
  const [query, setQuery] = useSearchQuery(items.size, null);
  const hasProjects = items.size + readFailures.size > 0;

  const entries = useMemo(() => {
    const summaries = [...items.values()]
      .filter(({ project }) => matchesQuery(project.name, query ?? ''))
      .sort((first, second) => Date.parse(second.project.updatedAt) - Date.parse(first.project.updatedAt));
    return query ? summaries : [...summaries, ...readFailures.keys()];
  }, [items, readFailures, query]);

  function renderContent() {
    if (!isLoaded) return <LoadingState label="Loading projects" />;
    if (!hasProjects) {
      return (
        <EmptyState
          illustration={<Logo size={120} />}
          title="No projects yet"
          message="Start a beat from scratch, or open the demo to hear a finished one."
        >
          <Button
            label="Open demo"
            icon="play"
            variant="secondary"
            isBusy={actions.pendingAction === 'demo'}
            onPress={actions.openDemo}
          />
        </EmptyState>
      );
    }
    if (entries.length === 0)
      return <EmptyState icon="search" title="No matches" message={`No project has “${query?.trim()}” in its name.`} />;
    return (
      <FlatList
        key={columnCount}
        data={entries}
        numColumns={columnCount}
        initialNumToRender={6}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        keyExtractor={(entry) => (typeof entry === 'string' ? entry : entry.project.id)}
        renderItem={({ item }) => (
          <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
            {typeof item === 'string' ? (
              <UnreadableItemRow
                itemKind="project"
                failure={readFailures.get(item)}
                onRetry={projects.loadAll}
                onDelete={() => actions.confirmDeletion(item, 'Damaged project')}
              />
            ) : (
              <ProjectCard
                summary={item}
                onOpen={() => actions.openProject(item.project.id)}
                onShowMenu={() => actions.showProjectMenu(item.project)}
              />
            )}
          </View>
        )}
      />
    );
  }

  return (
    <Screen>
      <View style={[layout.row, styles.toolbar]}>
        {hasProjects && (
          <IconButton
            icon={query === null ? 'search' : 'close'}
            label={query === null ? 'Search' : 'Close search'}
            onPress={() => setQuery(query === null ? '' : null)}
          />
        )}
        <IconButton icon="store" label="Store" onPress={() => router.navigate('/store')} />
        <IconButton icon="account" label="Account" onPress={() => router.navigate('/account')} />
        <IconButton icon="more" label="More" onPress={showAppMenu} />
      </View>
      <View style={styles.heading}>
        <AppText role="heading" variant="largeTitle">
          Projects
        </AppText>
        {hasProjects && query !== null && (
          <SearchField autoFocus label="Search projects" value={query} onChangeText={setQuery} />
        )}
      </View>
      {renderContent()}
      <ScreenFooter>
        <Button
          label="New project"
          icon="add"
          isBusy={actions.pendingAction === 'new'}
          onPress={actions.openNewProject}
          style={layout.fill}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { justifyContent: 'flex-end', paddingHorizontal: SCREEN_INSET, paddingTop: 6 },
  heading: { paddingHorizontal: SCREEN_INSET, paddingBottom: 6, gap: 8 },
  list: { paddingHorizontal: SCREEN_INSET - CARD_GAP / 2 },
  cell: { padding: CARD_GAP / 2 },
});
