import { useLocalSearchParams } from 'expo-router';

import { SignInScreen } from '@/src/screens/account/SignInScreen';

export default function SignInRoute() {
  const { packId } = useLocalSearchParams<{ packId?: string }>();
  return <SignInScreen packId={packId} />;
}
