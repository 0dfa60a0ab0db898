import { runAction } from '@/src/components/dialogs/dialogs';
import { runTask } from '@/src/components/dialogs/runTask';
import { Icon } from '@/src/components/Icon';
import { IconButton } from '@/src/components/IconButton';
import { ListRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import type { ProjectEditor } from '@/src/editor/projectEditor';
import { listRegions } from '@/src/edits/sectionEdits';
import { useStore } from '@/src/hooks/useStore';
import { formatBars } from '@/src/sequencing/ticks';

import { showPanel } from '../project/showPanel';
import { describeSongLength } from '../project/SongSettingsDialog';
import { duplicateSection, showSectionMenu } from './sectionMenu';

function SectionList({ editor }: { editor: ProjectEditor }) {
  const project = useStore(editor.song, (song) => song.project);
  return (
    <ListSection title={describeSongLength(project)}>
      {listRegions(project).map((region) => (
        <ListRow
          key={region.fromBar}
          aria-label={`Edit ${region.name}`}
          title={region.name}
          subtitle={region.sectionId === null ? 'Not named yet' : formatBars(region)}
          trailing={<Icon name="more" color="secondaryText" />}
          onPress={() => showSectionMenu(editor, region)}
        >
          <IconButton
            variant="plain"
            icon="duplicate"
            label={`Duplicate ${region.name}`}
            onPress={() => runAction('Couldn’t duplicate the section', () => duplicateSection(editor, region))}
          />
        </ListRow>
      ))}
      <ListRow
        icon="add"
        title="Add empty section"
        titleColor="accent"
        onPress={() =>
          runAction('Couldn’t add a section', () => runTask('Adding a section', editor.commands.appendSection))
        }
      />
    </ListSection>
  );
}

export function showSectionList(editor: ProjectEditor): void {
  showPanel('Sections', <SectionList editor={editor} />);
}
