import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { usePackActions } from '@/src/components/packs/usePackActions';
import { navigateBack, Screen, ScreenHeader } from '@/src/components/Screen';
import { useStableCallback } from '@/src/hooks/useStableCallback';
import { useStore } from '@/src/hooks/useStore';
import { useStorefront } from '@/src/hooks/useStorefront';

import { SignInPrompt } from './SignInPrompt';

/** Goes back after sign-in, and continues with the purchase of `packId` if there is one. */
export function SignInScreen({ packId }: { packId?: string }) {
  const { catalog, session } = useStorefront();
  const { buyPack } = usePackActions();
  const pack = useStore(catalog, ({ packs }) => packs?.find(({ id }) => id === packId));
  const isSignedIn = useStore(session, ({ user }) => user !== null);
  const leaveScreen = useStableCallback(() => {
    navigateBack('/store');
    if (pack) void buyPack(pack);
  });
  useFocusEffect(
    useCallback(() => {
      if (isSignedIn) leaveScreen();
    }, [isSignedIn, leaveScreen]),
  );
  return (
    <Screen>
      <ScreenHeader title="Sign in" />
      <SignInPrompt pack={pack} />
    </Screen>
  );
}
