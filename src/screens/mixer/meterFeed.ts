import { useEffect, useState } from 'react';

import type { LiveMixer } from '@/src/audio/mixer/liveMixer';
import { createRequiredContext } from '@/src/hooks/createRequiredContext';
import { useEditor } from '@/src/hooks/useEditor';
import { createEmitter, type Emitter } from '@/src/utils/store';

const FRAME_INTERVAL_MS = 33;

interface MeterFrame {
  /** Undefined while the audio output is not running. */
  mixer: LiveMixer | undefined;
  outputPeaks: number[];
}

export type PeakReader = (frame: MeterFrame) => number;

export const [MeterFeedContext, useMeterFeed] = createRequiredContext<Emitter<MeterFrame>>('MeterFeedContext');

/** Returns the value for `MeterFeedContext`: one clock for all meters. */
export function useMeterClock(): Emitter<MeterFrame> {
  const { engine } = useEditor();
  const [feed] = useState(createEmitter<MeterFrame>);
  useEffect(() => {
    const timer = setInterval(() => {
      const mixer = engine.getRunningOutput() ? engine.getMixer() : undefined;
      feed.emit({ mixer, outputPeaks: mixer?.readOutputPeaks() ?? [0, 0] });
    }, FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [engine, feed]);
  return feed;
}
