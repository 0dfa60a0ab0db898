import { useCallback } from 'react';

import { Button } from '@/src/components/Button';
import { EmptyState, LoadingState } from '@/src/components/EmptyState';
import { navigateBack, Screen } from '@/src/components/Screen';
import { useAsyncValue } from '@/src/hooks/useAsyncValue';
import { useStorefront } from '@/src/hooks/useStorefront';
import { getUserMessage } from '@/src/utils/errors';

/** Receives the redirect of the sign-in page as a link, as Android delivers it. */
export function SignInCallbackScreen({ code, state }: { code?: string; state?: string }) {
  const { signInFlow } = useStorefront();
  const { error } = useAsyncValue(
    useCallback(
      async (signal: AbortSignal) => {
        await signInFlow.completeSignIn({ code, state });
        if (!signal.aborted) navigateBack('/account');
      },
      [code, signInFlow, state],
    ),
  );
  return (
    <Screen>
      {error === undefined ? (
        <LoadingState label="Signing in" />
      ) : (
        <EmptyState icon="error" title="Couldn’t sign in" message={getUserMessage(error)}>
          <Button label="Try again" onPress={() => navigateBack('/account')} />
        </EmptyState>
      )}
    </Screen>
  );
}
