import { useCallback, useState } from 'react';

import { AppText } from '@/src/components/AppText';
import { Dialog } from '@/src/components/dialogs/Dialog';
import { presentDialog } from '@/src/components/dialogs/dialogStack';
import { ListRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import { NumberField } from '@/src/components/NumberField';
import { Pill } from '@/src/components/Pill';
import { SwitchRow } from '@/src/components/SwitchRow';
import { showToast } from '@/src/components/Toast';
import type { ProjectEditor } from '@/src/editor/projectEditor';
import { findPatternBars, listRepeatTargets, type RepeatTarget } from '@/src/edits/barRepeats';
import { useAsyncValue } from '@/src/hooks/useAsyncValue';
import type { BarRange, Track } from '@/src/model/project';
import type { Song } from '@/src/model/song';
import { formatBars } from '@/src/sequencing/ticks';
import { sumBy } from '@/src/utils/math';
import { formatCount } from '@/src/utils/text';

import { getViewBar } from './gridState';

const hasChanges = ({ addedCount, removedCount }: RepeatTarget) => addedCount + removedCount > 0;

function describeChanges(target: RepeatTarget): string {
  const { addedCount, removedCount, isSilent } = target;
  if (!hasChanges(target)) return 'Already the same';
  if (addedCount === 0) return `Removes ${formatCount(removedCount, 'note')}`;
  const added = `Adds ${formatCount(addedCount, 'note')}`;
  return isSilent ? `Silent now. ${added}` : removedCount > 0 ? `${added}, removes ${removedCount}` : added;
}

interface CopyChoice {
  bars: BarRange;
  targets: RepeatTarget[];
}

interface CopyBarsDialogProps {
  song: Song;
  track: Track;
  initialBars: BarRange;
  initialTargets: RepeatTarget[];
  close(choice: CopyChoice | null): void;
}

function CopyBarsDialog({ song, track, initialBars, initialTargets, close }: CopyBarsDialogProps) {
  const [bars, setBars] = useState(initialBars);
  const listTargets = useCallback(
    async (signal: AbortSignal) =>
      bars === initialBars ? initialTargets : listRepeatTargets(song, track.id, bars, signal),
    [song, track, bars, initialBars, initialTargets],
  );
  const { value: allTargets = initialTargets, isPending } = useAsyncValue(listTargets);
  const [checks, setChecks] = useState(() => allTargets.map(({ isSilent }) => !isSilent));
  const targets = allTargets.filter((target, index) => checks[index] && hasChanges(target));
  const hasChecks = checks.includes(true);
  const fieldProps = { min: 1, max: song.project.lengthBars, step: 1 };
  return (
    <Dialog
      title="Copy to other bars"
      message={`Repeats ${formatBars(bars).toLowerCase()} of ${track.name} through these sections.`}
      buttons={[
        { label: 'Cancel', variant: 'secondary', onPress: () => close(null) },
        { label: 'Copy', disabled: isPending || targets.length === 0, onPress: () => close({ bars, targets }) },
      ]}
    >
      <ListSection>
        <ListRow title="Bars">
          <NumberField
            {...fieldProps}
            label="First bar"
            value={bars.fromBar}
            onChange={(fromBar) => setBars({ fromBar, toBar: Math.max(fromBar, bars.toBar) })}
          />
          <AppText color="secondaryText">to</AppText>
          <NumberField
            {...fieldProps}
            label="Last bar"
            value={bars.toBar}
            onChange={(toBar) => setBars({ fromBar: Math.min(bars.fromBar, toBar), toBar })}
          />
        </ListRow>
        {allTargets.length > 2 && (
          <ListRow title="Sections">
            <Pill
              label={hasChecks ? 'Select none' : 'Select all'}
              onPress={() => setChecks(checks.map(() => !hasChecks))}
            />
          </ListRow>
        )}
        {allTargets.map((target, index) => (
          <SwitchRow
            key={target.fromBar}
            title={target.name}
            subtitle={describeChanges(target)}
            isOn={checks[index]}
            onChange={(isOn) =>
              setChecks(checks.map((isChecked, checkIndex) => (checkIndex === index ? isOn : isChecked)))
            }
          />
        ))}
      </ListSection>
    </Dialog>
  );
}

/** Repeats `bars` of the selected track through chosen sections. Without `bars`, it suggests the pattern in view. */
export async function showCopyBarsDialog(editor: ProjectEditor, bars?: BarRange): Promise<void> {
  const { commands } = editor;
  const song = editor.song.getState();
  const track = editor.getSelectedTrack();
  const initialBars = bars ?? findPatternBars(song, track.id, getViewBar(editor));
  const initialTargets = await listRepeatTargets(song, track.id, initialBars);
  const choice = await presentDialog<CopyChoice>((close) => (
    <CopyBarsDialog song={song} track={track} initialBars={initialBars} initialTargets={initialTargets} close={close} />
  ));
  if (!choice) return;
  await commands.pasteTrackBars(track.id, commands.copyTrackBars(track.id, choice.bars), ...choice.targets);
  showToast(
    `Changed ${formatCount(
      sumBy(choice.targets, (target) => target.changedBarCount),
      'bar',
    )} of ${track.name}`,
  );
}
