import { StyleSheet, View } from 'react-native';

import { SCREEN_INSET } from '@/constants/dimensions';
import { AppText } from '@/src/components/AppText';
import { IconButton } from '@/src/components/IconButton';
import { NameText } from '@/src/components/NameText';
import { PatternOverview } from '@/src/components/PatternOverview';
import { Surface } from '@/src/components/Surface';
import { Touchable } from '@/src/components/Touchable';
import { useIsTwoPane } from '@/src/hooks/useIsTwoPane';
import type { ProjectSummary } from '@/src/storage/projectRepository';
import { layout } from '@/src/theme/layout';
import { formatCount, formatTimestamp } from '@/src/utils/text';

interface ProjectCardProps {
  summary: ProjectSummary;
  onOpen(): void;
  onShowMenu(): void;
}

export function ProjectCard({ summary: { project, overview }, onOpen, onShowMenu }: ProjectCardProps) {
  const patternStyle = [styles.pattern, useIsTwoPane() && styles.tallPattern];
  const details = `${project.bpm} BPM · ${formatCount(project.lengthBars, 'bar')} · ${formatTimestamp(project.updatedAt)}`;
  return (
    <Surface>
      <Touchable
        aria-label={`${project.name}, ${details}`}
        onPress={onOpen}
        onLongPress={onShowMenu}
        style={styles.card}
      >
        <NameText name={project.name} variant="header" style={styles.title} />
        <AppText variant="footnote" color="secondaryText" numberOfLines={1}>
          {details}
        </AppText>
        {overview.length > 0 ? (
          <PatternOverview lanes={overview} style={patternStyle} />
        ) : (
          <View style={[patternStyle, layout.center]}>
            <AppText variant="footnote" color="secondaryText">
              Nothing recorded yet
            </AppText>
          </View>
        )}
      </Touchable>
      <IconButton
        icon="more"
        label={`Options for ${project.name}`}
        variant="plain"
        color="secondaryText"
        onPress={onShowMenu}
        style={styles.menuButton}
      />
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SCREEN_INSET, paddingVertical: 12, gap: 2 },
  title: { marginRight: 36 },
  pattern: { height: 54, marginTop: 6 },
  tallPattern: { height: 96 },
  menuButton: { position: 'absolute', top: 4, right: 4 },
});
