import { startTransition, useEffect, useState } from 'react';

const BATCH_SIZE = 8;

/** Returns how many of `count` items to render. Added items follow in batches, because a commit cannot be interrupted. */
export function useGrowingCount(count: number): number {
  const [renderedCount, setRenderedCount] = useState(count);
  useEffect(() => {
    if (renderedCount !== count) startTransition(() => setRenderedCount(Math.min(count, renderedCount + BATCH_SIZE)));
  }, [count, renderedCount]);
  return Math.min(count, renderedCount);
}
