import { useLocalSearchParams } from 'expo-router';

import { SlicerScreen } from '@/src/screens/slicer/SlicerScreen';

export default function SlicerRoute() {
  const { sampleId, pad } = useLocalSearchParams<{ sampleId: string; pad?: string }>();
  return <SlicerScreen sampleId={sampleId} padIndex={pad ? Number(pad) : undefined} />;
}
