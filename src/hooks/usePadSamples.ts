import { useMemo } from 'react';

import { getUncutSample } from '@/src/model/chops';
import type { Pad } from '@/src/model/pad';
import type { SampleMap } from '@/src/model/sample';

import { useApplication } from './useApplication';
import { useStore } from './useStore';

function createSelector(pads: readonly Pad[]) {
  const sampleIds = pads.flatMap((pad) => pad.layers.map((layer) => layer.sampleId));
  let selectedItems: SampleMap | undefined;
  return ({ items }: { items: SampleMap }) => {
    const previousItems = selectedItems ?? items;
    const isUnchanged = (id: string) =>
      items.get(id) === previousItems.get(id) && getUncutSample(id, items) === getUncutSample(id, previousItems);
    return (selectedItems = items === previousItems || sampleIds.every(isUnchanged) ? previousItems : items);
  };
}

/**
 * As `useSamples`, but current only for the samples of `pads` and the sources of their chops, so that storing other
 * samples renders nothing.
 */
export function usePadSamples(pads: readonly Pad[]): SampleMap {
  const selectItems = useMemo(() => createSelector(pads), [pads]);
  return useStore(useApplication().library.samples, selectItems);
}
