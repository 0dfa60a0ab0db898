import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { startAudition, type Audition } from '@/src/audio/audition';
import { sliceSource, type PcmSource } from '@/src/dsp/pcm';
import { repeatSource } from '@/src/dsp/repeatSource';
import { getRangeLength, type FrameRange } from '@/src/dsp/sampleEdit';
import { useAnimationFrames } from '@/src/hooks/useAnimationFrames';
import { useEditor } from '@/src/hooks/useEditor';

import { showError } from '../dialogs/dialogs';

const MAX_LOOP_SECONDS = 3600;

interface AuditionRequest {
  range: FrameRange;
  audio: PcmSource;
  audition?: Audition;
}

/** Plays one range of `source` at a time on the project's output. It stops when `source` changes or the screen is left. */
export function useAudition(source: PcmSource) {
  const { engine } = useEditor();
  const [isPlaying, setIsPlaying] = useState(false);
  const playheadFrame = useSharedValue<number | null>(null);
  const currentRequest = useRef<AuditionRequest | null>(null);

  const stopAudition = useCallback(() => {
    currentRequest.current?.audition?.stop();
    currentRequest.current = null;
    playheadFrame.set(null);
    setIsPlaying(false);
  }, [playheadFrame]);

  function playRange(range: FrameRange, { isLooped = false } = {}): void {
    stopAudition();
    const slice = sliceSource(source, range.start, range.end);
    const audio = isLooped ? repeatSource(slice, MAX_LOOP_SECONDS * source.sampleRate) : slice;
    const request: AuditionRequest = { range, audio };
    currentRequest.current = request;
    setIsPlaying(true);
    function handleEnd(error?: unknown) {
      if (currentRequest.current !== request) return;
      stopAudition();
      if (error) void showError('Couldn’t play this sound', error);
    }
    engine
      .resumeOutput()
      .then((output) => {
        if (currentRequest.current === request) request.audition = startAudition(engine, output, audio, handleEnd);
      })
      .catch(handleEnd);
  }

  useAnimationFrames(isPlaying, () => {
    const request = currentRequest.current;
    if (!request?.audition) return;
    const playedFrames = request.audition.getProgress() * (request.audio.frameCount - 1);
    playheadFrame.set(request.range.start + (playedFrames % getRangeLength(request.range)));
  });
  useEffect(() => stopAudition, [source, stopAudition]);
  useFocusEffect(useCallback(() => stopAudition, [stopAudition]));

  return { isPlaying, playheadFrame, playRange, stopAudition };
}
