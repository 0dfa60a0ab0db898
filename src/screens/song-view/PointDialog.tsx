import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { Dialog } from '@/src/components/dialogs/Dialog';
import { runAction } from '@/src/components/dialogs/dialogs';
import { presentDialog } from '@/src/components/dialogs/dialogStack';
import { Pill } from '@/src/components/Pill';
import { Slider } from '@/src/components/Slider';
import type { ProjectEditor } from '@/src/editor/projectEditor';
import type { LaneTarget } from '@/src/edits/automationEdits';
import { useStore } from '@/src/hooks/useStore';
import type { LanePoint } from '@/src/model/mixer';
import type { TimeSignature } from '@/src/model/project';
import { getTrack } from '@/src/model/song';
import { getControlValue } from '@/src/sequencing/automation';
import { formatPosition, getBeatTicks, getSongTicks } from '@/src/sequencing/ticks';
import { layout } from '@/src/theme/layout';

import { CONTROL_SLIDERS } from '../mixer/controlSliders';
import { SIXTEENTH_TICKS } from './songAxis';

/** Formats `bar.beat`, and `bar.beat.sixteenth` between beats. */
export function formatLaneTick(tick: number, timeSignature: TimeSignature): string {
  const sixteenthIndex = Math.floor((tick % getBeatTicks(timeSignature)) / SIXTEENTH_TICKS);
  return formatPosition(tick, timeSignature) + (sixteenthIndex > 0 ? `.${sixteenthIndex + 1}` : '');
}

interface PointDialogProps {
  editor: ProjectEditor;
  target: LaneTarget;
  initialIndex: number;
  onClose(): void;
}

function PointDialog({ editor, target, initialIndex, onClose }: PointDialogProps) {
  const { commands } = editor;
  const song = useStore(editor.song);
  const track = getTrack(song, target.trackId);
  const songTicks = getSongTicks(song.project);
  // The first point at or past the end of the song is the last one that is heard.
  const lane = (track.automation[target.name] ?? []).filter(
    (_, index, points) => (points[index - 1]?.tick ?? 0) < songTicks,
  );
  const [pointIndex, setPointIndex] = useState(initialIndex);
  const point = lane.at(pointIndex);
  const maxTick = lane[pointIndex + 1]?.tick ?? Math.max(songTicks, point?.tick ?? 0);
  const sliderProps = CONTROL_SLIDERS[target.name];
  const movePoint = (changes: Partial<LanePoint>) =>
    point && commands.moveLanePoint(target, pointIndex, { ...point, ...changes });

  /** Adds a point halfway to the next one, which leaves the sound as it is. */
  function addPoint() {
    const tick = point ? point.tick + Math.floor((maxTick - point.tick) / 2 / SIXTEENTH_TICKS) * SIXTEENTH_TICKS : 0;
    commands.addLanePoint(target, { tick, value: getControlValue(track, target.name, tick) });
    setPointIndex(lane.filter((other) => other.tick <= tick).length);
  }

  function deletePoint() {
    onClose();
    commands.deleteLanePoint(target, pointIndex);
  }

  return (
    <Dialog
      title={`${track.name} · ${sliderProps.label}`}
      buttons={[
        { label: 'Delete', variant: 'destructive', disabled: !point, onPress: deletePoint },
        { label: 'Done', onPress: onClose },
      ]}
    >
      <View style={layout.inset}>
        <View style={layout.row}>
          <AppText variant="caption" style={layout.fill}>
            {point ? `Point ${pointIndex + 1} of ${lane.length}` : 'No points yet'}
          </AppText>
          <Pill
            icon="chevronLeft"
            aria-label="Previous point"
            disabled={pointIndex === 0}
            onPress={() => setPointIndex(pointIndex - 1)}
          />
          <Pill
            icon="chevronRight"
            aria-label="Next point"
            disabled={pointIndex >= lane.length - 1}
            onPress={() => setPointIndex(pointIndex + 1)}
          />
          <Pill label="Add" aria-label="Add point" onPress={() => runAction('Couldn’t add a point', addPoint)} />
        </View>
        {point && (
          <>
            <Slider
              hasStepButtons
              label="Position"
              value={point.tick}
              min={lane[pointIndex - 1]?.tick ?? 0}
              max={maxTick}
              step={SIXTEENTH_TICKS}
              unit={null}
              formatValue={(tick) => formatLaneTick(tick, song.project.timeSignature)}
              onChange={(tick) => movePoint({ tick })}
              onChangeEnd={editor.endGesture}
            />
            <Slider
              {...sliderProps}
              hasStepButtons
              step={0.01}
              value={point.value}
              onChange={(value) => movePoint({ value })}
              onChangeEnd={editor.endGesture}
            />
          </>
        )}
      </View>
    </Dialog>
  );
}

/** Edits the points of a lane one at a time, with controls that a keyboard or a screen reader can operate. */
export function showPointDialog(editor: ProjectEditor, target: LaneTarget, pointIndex: number): void {
  void presentDialog((close) => (
    <PointDialog editor={editor} target={target} initialIndex={pointIndex} onClose={() => close(null)} />
  ));
}
