import { useLocalSearchParams } from 'expo-router';

import { ExportJobScreen } from '@/src/screens/export-jobs/ExportJobScreen';

export default function ExportJobRoute() {
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  return <ExportJobScreen jobId={jobId} />;
}
