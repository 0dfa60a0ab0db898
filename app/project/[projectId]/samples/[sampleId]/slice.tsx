import { useLocalSearchParams } from 'expo-router';

import { SlicerScreen } from '@/src/screens/slicer/SlicerScreen';

export default function SlicerRoute() {
  const { sampleId } = useLocalSearchParams<{ sampleId: string }>();
  return <SlicerScreen sampleId={sampleId} />;
}
