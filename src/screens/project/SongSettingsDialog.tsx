import { ListRow, OptionRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import { NumberField } from '@/src/components/NumberField';
import type { ProjectEditor } from '@/src/editor/projectEditor';
import { countNotesPastEnd } from '@/src/edits/noteEdits';
import { useStore } from '@/src/hooks/useStore';
import { BEAT_UNITS, MAX_BEATS_PER_BAR } from '@/src/model/limits';
import type { Project } from '@/src/model/project';
import { getSongSeconds } from '@/src/sequencing/ticks';
import { formatClockTime, formatCount } from '@/src/utils/text';

import { LengthRow } from './ProjectSettingRows';
import { showPanel } from './showPanel';
import { useProjectSettings } from './useProjectSettings';

const BEAT_UNIT_OPTIONS = BEAT_UNITS.map((value) => ({ value, label: String(value) }));

export function describeSongLength(project: Project): string {
  const { num, den } = project.timeSignature;
  return `${formatCount(project.lengthBars, 'bar')} · ${num}/${den} · ${formatClockTime(getSongSeconds(project))}`;
}

export function describeNotesPastEnd(noteCount: number): string {
  return `${formatCount(noteCount, 'note')} past the end ${noteCount === 1 ? 'is' : 'are'} silent.`;
}

function SongSettings({ editor }: { editor: ProjectEditor }) {
  const project = useProjectSettings(editor);
  const silentCount = useStore(editor.song, countNotesPastEnd);
  const { timeSignature } = project;
  const status = silentCount > 0 ? describeNotesPastEnd(silentCount) : 'Shortening the song deletes no notes.';
  return (
    <ListSection footer={`${describeSongLength(project)}\n${status}`}>
      <LengthRow editor={editor} />
      <ListRow title="Beats per bar">
        <NumberField
          label="Beats per bar"
          value={timeSignature.num}
          min={1}
          max={MAX_BEATS_PER_BAR}
          step={1}
          onChange={(value) => editor.setParameter({ scope: 'timeSignature', name: 'num' }, value)}
          onChangeEnd={editor.endGesture}
        />
      </ListRow>
      <OptionRow
        label="Beat unit"
        isStretched
        options={BEAT_UNIT_OPTIONS}
        value={timeSignature.den}
        onChange={(den) => editor.commands.setTimeSignature({ ...timeSignature, den })}
      />
    </ListSection>
  );
}

export function showSongSettings(editor: ProjectEditor): void {
  showPanel('Length and time signature', <SongSettings editor={editor} />);
}
