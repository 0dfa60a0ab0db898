import { useLocalSearchParams } from 'expo-router';

import { SignInCallbackScreen } from '@/src/screens/account/SignInCallbackScreen';

export default function SignInCallbackRoute() {
  const { code, state } = useLocalSearchParams<{ code?: string; state?: string }>();
  return <SignInCallbackScreen code={code} state={state} />;
}
