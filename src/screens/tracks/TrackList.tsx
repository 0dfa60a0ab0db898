import { memo, useEffect, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';

import { runAction } from '@/src/components/dialogs/dialogs';
import { ListRow } from '@/src/components/ListRow';
import { Surface } from '@/src/components/Surface';
import { useEditor, useSelectedTrack } from '@/src/hooks/useEditor';
import { useStore } from '@/src/hooks/useStore';
import type { Track } from '@/src/model/project';
import { getAudibleTracks } from '@/src/model/song';
import { clamp } from '@/src/utils/math';
import { createStore, type ReadableStore } from '@/src/utils/store';

import { ScrollIndicator } from '../sequencer/ScrollIndicator';
import { LANE_HEIGHT, TrackLane } from './TrackLane';

const getItemLayout = (_: unknown, index: number) => ({ index, length: LANE_HEIGHT, offset: index * LANE_HEIGHT });

function LaneScrollIndicator({
  offsetStore,
  ...sizes
}: {
  offsetStore: ReadableStore<number>;
  height: number;
  contentHeight: number;
}) {
  return <ScrollIndicator {...sizes} scrollOffset={useStore(offsetStore)} />;
}

/** The scrolling track lanes, which keep the selected track in view. */
export const TrackList = memo(function TrackList({ maxLaneCount }: { maxLaneCount: number }) {
  const { song, commands } = useEditor();
  const tracks = useStore(song, (state) => state.tracks);
  const selectedIndex = tracks.indexOf(useSelectedTrack());
  const audibleTracks = getAudibleTracks(tracks);
  const contentHeight = (tracks.length + 1) * LANE_HEIGHT;
  const height = Math.min(maxLaneCount * LANE_HEIGHT, contentHeight);
  const list = useRef<FlatList<Track>>(null);
  const [offsetStore] = useState(() => createStore(0));

  useEffect(() => {
    const laneOffset = selectedIndex * LANE_HEIGHT;
    const offset = clamp(offsetStore.getState(), laneOffset + LANE_HEIGHT - height, laneOffset);
    list.current?.scrollToOffset({ offset, animated: false });
  }, [offsetStore, selectedIndex, height]);

  return (
    <View>
      <Surface style={{ height }}>
        <FlatList
          ref={list}
          role="group"
          aria-label="Tracks"
          data={tracks}
          getItemLayout={getItemLayout}
          initialNumToRender={maxLaneCount}
          maxToRenderPerBatch={2}
          windowSize={3}
          snapToInterval={LANE_HEIGHT}
          showsVerticalScrollIndicator={false}
          onScroll={({ nativeEvent }) => offsetStore.setState(nativeEvent.contentOffset.y)}
          renderItem={({ item, index }) => (
            <TrackLane track={item} isSelected={index === selectedIndex} isAudible={audibleTracks.includes(item)} />
          )}
          ListFooterComponent={
            <ListRow
              icon="add"
              title="Add track"
              titleColor="accent"
              onPress={() => runAction('Couldn’t add a track', commands.addTrack)}
            />
          }
        />
      </Surface>
      <LaneScrollIndicator offsetStore={offsetStore} height={height} contentHeight={contentHeight} />
    </View>
  );
});
