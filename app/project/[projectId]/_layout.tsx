import { useLocalSearchParams } from 'expo-router';

import { ProjectLayout } from '@/src/screens/project/ProjectLayout';

export default function ProjectRoute() {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return <ProjectLayout key={projectId} projectId={projectId} />;
}
