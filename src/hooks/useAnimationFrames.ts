import { useEffect } from 'react';

import { useStableCallback } from './useStableCallback';

/** Calls `onFrame` on every display frame while `isActive`. It should write shared values, not React state. */
export function useAnimationFrames(isActive: boolean, onFrame: () => void): void {
  const handleFrame = useStableCallback(onFrame);
  useEffect(() => {
    if (!isActive) return;
    let requestId = requestAnimationFrame(function runFrame() {
      requestId = requestAnimationFrame(runFrame);
      handleFrame();
    });
    return () => cancelAnimationFrame(requestId);
  }, [isActive, handleFrame]);
}
