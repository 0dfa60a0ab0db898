import { StyleSheet } from 'react-native';

import { runAction } from '@/src/components/dialogs/dialogs';
import { Pill } from '@/src/components/Pill';
import { LANE_SHAPES, type LaneShape } from '@/src/edits/automationEdits';
import { useEditor } from '@/src/hooks/useEditor';
import { useStore } from '@/src/hooks/useStore';
import type { LaneName } from '@/src/model/mixer';
import type { BarRange } from '@/src/model/project';
import { getLane } from '@/src/sequencing/automation';
import { countBars } from '@/src/sequencing/ticks';

import { CONTROL_SLIDERS } from '../mixer/controlSliders';
import { showPointDialog } from './PointDialog';
import { chooseScope } from './ScopeDialog';
import { listParts } from './songAxis';
import { useSongLayout } from './songViewState';

const SHAPES: { shape: LaneShape; title: string; message: string }[] = [
  { shape: 'fadeIn', title: 'Fade in', message: 'The volume rises from silence.' },
  { shape: 'fadeOut', title: 'Fade out', message: 'The volume falls to silence.' },
  { shape: 'sweepIn', title: 'Sweep in', message: 'The filter opens, from dark to the full sound.' },
  { shape: 'sweepOut', title: 'Sweep out', message: 'The filter closes, from the full sound to dark.' },
];

interface ScopedEdit {
  title: string;
  message: string;
  confirmLabel: string;
  /** Indexes the parts of the song, followed by the whole song; negative counts from the end. */
  initialPartIndex: number;
  applyEdit(trackIds: string[], bars: BarRange): void;
}

/** The buttons under a lane: its shapes, Clear and its list of points. */
export function LaneActions({ laneName }: { laneName: LaneName }) {
  const editor = useEditor();
  const { commands } = editor;
  const { axis } = useSongLayout();
  const hasAnyLane = useStore(editor.song, ({ tracks }) => tracks.some((track) => getLane(track, laneName)));

  async function runScopedEdit({ initialPartIndex, applyEdit, ...text }: ScopedEdit) {
    const { project, tracks } = editor.song.getState();
    const track = editor.getSelectedTrack();
    const visibleParts = listParts(project, axis.bars).map((part, _, allParts) => {
      const isAmbiguous = allParts.some((other) => other !== part && other.name === part.name);
      return isAmbiguous ? { ...part, name: `${part.name}, bar ${part.fromBar}` } : part;
    });
    const isZoomed = countBars(axis.bars) < project.lengthBars;
    const parts = [...visibleParts, { ...axis.bars, name: isZoomed ? 'All bars in view' : 'Whole song' }];
    const [initialPart] = parts.slice(isZoomed ? -1 : initialPartIndex);
    const scope = await chooseScope({ ...text, trackName: track.name, parts, initialPart });
    if (!scope) return;
    const trackIds = (scope.isForAllTracks ? tracks : [track]).map(({ id }) => id);
    await runAction(text.title, () => applyEdit(trackIds, scope.bars));
  }

  const writeShape = ({ shape, ...text }: (typeof SHAPES)[number]) =>
    runScopedEdit({
      ...text,
      confirmLabel: 'Apply',
      initialPartIndex: LANE_SHAPES[shape].isOpening ? 0 : -2,
      applyEdit: (trackIds, bars) => commands.writeLaneShape(trackIds, shape, bars),
    });

  const clearLanes = () =>
    runScopedEdit({
      title: `Clear ${CONTROL_SLIDERS[laneName].label.toLowerCase()} moves`,
      message: 'The notes stay as they are.',
      confirmLabel: 'Clear',
      initialPartIndex: -1,
      applyEdit: (trackIds, bars) => commands.clearLanes(trackIds, laneName, bars),
    });

  function showPoints() {
    const track = editor.getSelectedTrack();
    const firstVisibleIndex = getLane(track, laneName)?.findIndex(({ tick }) => tick >= axis.startTick) ?? 0;
    showPointDialog(editor, { trackId: track.id, name: laneName }, Math.max(0, firstVisibleIndex));
  }

  return (
    <>
      {SHAPES.filter(({ shape }) => LANE_SHAPES[shape].laneName === laneName).map((entry) => (
        <Pill key={entry.shape} label={entry.title} style={styles.button} onPress={() => writeShape(entry)} />
      ))}
      <Pill label="Points" style={styles.button} onPress={showPoints} />
      <Pill label="Clear" disabled={!hasAnyLane} style={styles.button} onPress={clearLanes} />
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
