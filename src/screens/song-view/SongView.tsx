import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { OptionGroup } from '@/src/components/OptionGroup';
import { getSelectedTrack } from '@/src/editor/selection';
import { useEditor, useProject } from '@/src/hooks/useEditor';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import { useStore } from '@/src/hooks/useStore';
import { LANE_NAMES, type LaneName } from '@/src/model/mixer';
import { layout } from '@/src/theme/layout';
import { clamp } from '@/src/utils/math';
import { patchState } from '@/src/utils/store';

import { CONTROL_SLIDERS } from '../mixer/controlSliders';
import { TRACK_ROW_HEIGHT, TrackScroller } from '../tracks/TrackScroller';
import { LaneActions } from './LaneActions';
import { LaneCanvas } from './LaneCanvas';
import { HEADING_HEIGHT, PartHeadings } from './PartHeadings';
import { createSongAxis } from './songAxis';
import { SongPlayhead } from './SongPlayhead';
import { SongRow } from './SongRow';
import { getSongViewStore, SongLayoutContext } from './songViewState';

const RIGHT_PADDING = 9;
/** The headings and the two rows of buttons. */
const FIXED_HEIGHT = HEADING_HEIGHT + 2 * TRACK_ROW_HEIGHT;
/** The lane gets the remainder of the height. */
const MAX_TRACKS_SHARE = 0.64;
const MIN_LANE_HEIGHT = 88;

function LaneOptions({ laneName }: { laneName: LaneName }) {
  const editor = useEditor();
  const trackId = useStore(editor.selection, (state) => state.trackId);
  // A string, so that dragging a point does not render the options.
  const automatedNames = useStore(editor.song, (song) =>
    LANE_NAMES.filter((name) => getSelectedTrack(song, trackId).automation[name]?.length).join(),
  ).split(',');
  const options = LANE_NAMES.map((name) => ({
    value: name,
    label: CONTROL_SLIDERS[name].label,
    dotDescription: automatedNames.includes(name) ? 'Automated' : undefined,
  }));
  return (
    <OptionGroup
      isStretched
      label="Lane"
      options={options}
      value={laneName}
      onChange={(name) => patchState(getSongViewStore(editor), { laneName: name })}
    />
  );
}

function SongViewContent({ width, height }: { width: number; height: number }) {
  const editor = useEditor();
  const store = getSongViewStore(editor);
  const project = useProject();
  const state = useStore(store);
  const trackCount = useStore(editor.song, ({ tracks }) => tracks.length);
  // An edit may have shortened the song since a range was zoomed into.
  const zoomedRanges = state.zoomedRanges.filter((range) => range.toBar <= project.lengthBars);
  const { fromBar, toBar } = zoomedRanges.at(-1) ?? { fromBar: 1, toBar: project.lengthBars };
  const songLayout = useMemo(() => {
    const labelWidth = clamp(Math.round(width * 0.18), 58, 130);
    return { labelWidth, axis: createSongAxis(project, { fromBar, toBar }, width - labelWidth - RIGHT_PADDING) };
  }, [project, fromBar, toBar, width]);
  const freeHeight = height - FIXED_HEIGHT;
  const maxTracksHeight = Math.min(freeHeight * MAX_TRACKS_SHARE, freeHeight - MIN_LANE_HEIGHT);

  return (
    <SongLayoutContext value={songLayout}>
      <View>
        <TrackScroller
          height={clamp(maxTracksHeight, TRACK_ROW_HEIGHT, trackCount * TRACK_ROW_HEIGHT + 4)}
          Row={SongRow}
          header={
            <PartHeadings
              zoomedRanges={zoomedRanges}
              onZoom={(ranges) => patchState(store, { zoomedRanges: ranges })}
            />
          }
        />
        <SongPlayhead top={HEADING_HEIGHT} />
      </View>
      <LaneOptions laneName={state.laneName} />
      <LaneCanvas laneName={state.laneName} />
      <View style={styles.actions}>
        <LaneActions laneName={state.laneName} />
      </View>
    </SongLayoutContext>
  );
}

/** All tracks against all sections, above a lane of the selected track. It fills its parent. */
export function SongView() {
  const { width, height, onLayout } = useLayoutSize();
  return (
    <View onLayout={onLayout} style={layout.fill}>
      {width > 0 && <SongViewContent width={width} height={height} />}
    </View>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', gap: 5 } });
