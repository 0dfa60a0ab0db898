import { useState } from 'react';

/** The query of a list of `itemCount` items. Adding an item resets it, so that it cannot hide that item. */
export function useSearchQuery<EmptyQuery extends '' | null>(itemCount: number, emptyQuery: EmptyQuery) {
  const [query, setQuery] = useState<string | EmptyQuery>(emptyQuery);
  const [previousCount, setPreviousCount] = useState(itemCount);
  if (itemCount !== previousCount) {
    setPreviousCount(itemCount);
    if (itemCount > previousCount) setQuery(emptyQuery);
  }
  return [query, setQuery] as const;
}
