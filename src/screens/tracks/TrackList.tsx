import { memo } from 'react';

import { useEditor } from '@/src/hooks/useEditor';
import { useStore } from '@/src/hooks/useStore';

import { AddTrackRow } from './AddTrackRow';
import { TrackLane } from './TrackLane';
import { TRACK_ROW_HEIGHT, TrackScroller } from './TrackScroller';

/** The Sequencer's track lanes, followed by Add track. */
export const TrackList = memo(function TrackList({ maxLaneCount }: { maxLaneCount: number }) {
  const { song } = useEditor();
  const trackCount = useStore(song, (state) => state.tracks.length);
  return (
    <TrackScroller
      height={Math.min(maxLaneCount, trackCount + 1) * TRACK_ROW_HEIGHT}
      Row={TrackLane}
      footer={<AddTrackRow />}
    />
  );
});
