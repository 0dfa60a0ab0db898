import { useLocalSearchParams } from 'expo-router';

import { useSelectedKit, useSelectedPadIndex } from '@/src/hooks/useEditor';

/** The layer of the selected pad that the route parameter `layer` names, if it plays `sampleId`. */
export function useSourceLayer(sampleId: string) {
  const kit = useSelectedKit();
  const pad = kit.pads[useSelectedPadIndex()];
  const layerIndex = Number(useLocalSearchParams<{ layer?: string }>().layer);
  return pad.layers[layerIndex]?.sampleId === sampleId ? { kitId: kit.id, pad, layerIndex } : undefined;
}
