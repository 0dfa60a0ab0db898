import { useEffect, useRef } from 'react';
import { FlatList } from 'react-native';

import { runAction } from '@/src/components/dialogs/dialogs';
import { ListRow } from '@/src/components/ListRow';
import { Surface } from '@/src/components/Surface';
import { useEditor, useSelectedTrack } from '@/src/hooks/useEditor';
import { useStore } from '@/src/hooks/useStore';
import type { Track } from '@/src/model/project';
import { getAudibleTracks } from '@/src/model/song';
import { clamp } from '@/src/utils/math';

import { LANE_HEIGHT, TrackLane } from './TrackLane';

const getItemLayout = (_: unknown, index: number) => ({ index, length: LANE_HEIGHT, offset: index * LANE_HEIGHT });

/** The scrolling track lanes. A fractional `maxLaneCount` shows part of a lane, which signals that there are more. */
export function TrackList({ maxLaneCount }: { maxLaneCount: number }) {
  const { song, addAndSelectTrack } = useEditor();
  const tracks = useStore(song, (state) => state.tracks);
  const selectedIndex = tracks.indexOf(useSelectedTrack());
  const audibleTracks = getAudibleTracks(tracks);
  const height = Math.min(maxLaneCount, tracks.length + 1) * LANE_HEIGHT;
  const list = useRef<FlatList<Track>>(null);
  const scrollOffset = useRef(0);

  useEffect(() => {
    const laneOffset = selectedIndex * LANE_HEIGHT;
    const offset = clamp(scrollOffset.current, laneOffset + LANE_HEIGHT - height, laneOffset);
    list.current?.scrollToOffset({ offset, animated: false });
  }, [selectedIndex, height]);

  return (
    <Surface style={{ height }}>
      <FlatList
        ref={list}
        role="group"
        aria-label="Tracks"
        data={tracks}
        getItemLayout={getItemLayout}
        initialNumToRender={Math.ceil(maxLaneCount)}
        maxToRenderPerBatch={3}
        windowSize={5}
        onScroll={({ nativeEvent }) => (scrollOffset.current = nativeEvent.contentOffset.y)}
        renderItem={({ item, index }) => (
          <TrackLane track={item} isSelected={index === selectedIndex} isAudible={audibleTracks.includes(item)} />
        )}
        ListFooterComponent={
          <ListRow
            icon="add"
            title="Add track"
            titleColor="accent"
            onPress={() => runAction('Add track', addAndSelectTrack)}
          />
        }
      />
    </Surface>
  );
}
