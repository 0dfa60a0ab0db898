import { useLocalSearchParams } from 'expo-router';

import { SlicerScreen } from '@/src/screens/slicer/SlicerScreen';

export default function SlicerRoute() {
  const { sampleId, pad, bpm } = useLocalSearchParams<{ sampleId: string; pad?: string; bpm?: string }>();
  return (
    <SlicerScreen sampleId={sampleId} padIndex={pad ? Number(pad) : undefined} initialBpm={Number(bpm) || undefined} />
  );
}
