import { memo, useDeferredValue, useEffect, useRef, useState, type ComponentType, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { TOUCH_TARGET } from '@/constants/dimensions';
import { Surface } from '@/src/components/Surface';
import { getSelectedTrack } from '@/src/editor/selection';
import { useEditor } from '@/src/hooks/useEditor';
import { useStore } from '@/src/hooks/useStore';
import type { Track } from '@/src/model/project';
import { areTracksEqualExceptMix, getAudibleTracks, type Song } from '@/src/model/song';
import { clamp } from '@/src/utils/math';
import { createStore, type ReadableStore } from '@/src/utils/store';

import { ScrollIndicator } from '../sequencer/ScrollIndicator';

export const TRACK_ROW_HEIGHT = TOUCH_TARGET;

export interface TrackRowProps {
  /** It leaves out the mixer settings, so that dragging one renders neither the list nor its rows. */
  track: Pick<Track, 'id' | 'number' | 'name' | 'muted' | 'solo'>;
  isSelected: boolean;
  isAudible: boolean;
}

interface TrackScrollerProps {
  /** The height of the rows, without `header`. */
  height: number;
  Row: ComponentType<TrackRowProps>;
  /** Stays above the rows. */
  header?: ReactElement;
  /** One row high. */
  footer?: ReactElement;
}

const getItemLayout = (_: unknown, index: number) => ({
  index,
  length: TRACK_ROW_HEIGHT,
  offset: index * TRACK_ROW_HEIGHT,
});

/** Returns a selector of the tracks whose result does not change with their mixer settings. */
function createTracksSelector(): (song: Song) => Song['tracks'] {
  let tracks: Song['tracks'] = [];
  return (song) => (areTracksEqualExceptMix(tracks, song.tracks) ? tracks : (tracks = song.tracks));
}

const DeferredRow = memo(function DeferredRow({ Row, ...props }: TrackRowProps & Pick<TrackScrollerProps, 'Row'>) {
  // The list mounts rows inside a scroll event. Their content follows in a render that yields to the scheduler.
  const hasContent = useDeferredValue(true, false);
  return <View style={styles.row}>{hasContent && <Row {...props} />}</View>;
});

function RowScrollIndicator({
  offsetStore,
  ...sizes
}: {
  offsetStore: ReadableStore<number>;
  height: number;
  contentHeight: number;
}) {
  return (
    <View style={[styles.indicatorArea, { height: sizes.height }]}>
      <ScrollIndicator {...sizes} scrollOffset={useStore(offsetStore)} />
    </View>
  );
}

/** A card with one scrolling row per track, which keeps the selected track in view. */
export function TrackScroller({ height, Row, header, footer }: TrackScrollerProps) {
  const { song, selection } = useEditor();
  const [selectTracks] = useState(createTracksSelector);
  const tracks = useStore(song, selectTracks);
  const selectedId = useStore(selection, (state) => state.trackId);
  const selectedIndex = useStore(song, (state) => state.tracks.indexOf(getSelectedTrack(state, selectedId)));
  const audibleTracks = getAudibleTracks(tracks);
  const contentHeight = (tracks.length + (footer ? 1 : 0)) * TRACK_ROW_HEIGHT;
  const list = useRef<FlatList<Track>>(null);
  const [offsetStore] = useState(() => createStore(0));

  useEffect(() => {
    const rowOffset = selectedIndex * TRACK_ROW_HEIGHT;
    const offset = clamp(offsetStore.getState(), rowOffset + TRACK_ROW_HEIGHT - height, rowOffset);
    list.current?.scrollToOffset({ offset, animated: false });
  }, [offsetStore, selectedIndex, height]);

  return (
    <View>
      <Surface>
        {header}
        <FlatList
          ref={list}
          role="group"
          aria-label="Tracks"
          style={{ height }}
          data={tracks}
          getItemLayout={getItemLayout}
          initialNumToRender={Math.ceil(height / TRACK_ROW_HEIGHT)}
          maxToRenderPerBatch={2}
          windowSize={2}
          snapToInterval={TRACK_ROW_HEIGHT}
          showsVerticalScrollIndicator={false}
          onScroll={({ nativeEvent }) => offsetStore.setState(nativeEvent.contentOffset.y)}
          renderItem={({ item, index }) => (
            <DeferredRow
              Row={Row}
              track={item}
              isSelected={index === selectedIndex}
              isAudible={audibleTracks.includes(item)}
            />
          )}
          ListFooterComponent={footer}
        />
      </Surface>
      <RowScrollIndicator offsetStore={offsetStore} height={height} contentHeight={contentHeight} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: TRACK_ROW_HEIGHT },
  indicatorArea: { position: 'absolute', right: 0, bottom: 0 },
});
