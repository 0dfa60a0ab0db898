import { useLocalSearchParams } from 'expo-router';

import { PackScreen } from '@/src/screens/store/PackScreen';

export default function PackRoute() {
  const { packId } = useLocalSearchParams<{ packId: string }>();
  return <PackScreen packId={packId} />;
}
