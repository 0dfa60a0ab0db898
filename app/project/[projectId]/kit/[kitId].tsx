import { useLocalSearchParams } from 'expo-router';

import { KitDetailScreen } from '@/src/screens/kits/KitDetailScreen';

export default function KitDetailRoute() {
  const { kitId } = useLocalSearchParams<{ kitId: string }>();
  return <KitDetailScreen kitId={kitId} />;
}
