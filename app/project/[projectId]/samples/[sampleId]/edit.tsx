import { useLocalSearchParams } from 'expo-router';

import { SampleEditorScreen } from '@/src/screens/sample-editor/SampleEditorScreen';

export default function SampleEditorRoute() {
  const { sampleId } = useLocalSearchParams<{ sampleId: string }>();
  return <SampleEditorScreen sampleId={sampleId} />;
}
