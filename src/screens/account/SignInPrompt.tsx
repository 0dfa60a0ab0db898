import { useState } from 'react';

import { CARD_RADIUS } from '@/constants/dimensions';
import { Button } from '@/src/components/Button';
import { EmptyState } from '@/src/components/EmptyState';
import { Logo } from '@/src/components/Logo';
import { Notice } from '@/src/components/Notice';
import { PackArtwork } from '@/src/components/packs/PackArtwork';
import { useStore } from '@/src/hooks/useStore';
import { useIsOnline, useStorefront, useStorefrontRefresh } from '@/src/hooks/useStorefront';
import type { Pack } from '@/src/store/api/contract';
import { getUserMessage, reportUnexpectedError } from '@/src/utils/errors';

/** `pack` is the pack that the user is about to buy, if any. */
export function SignInPrompt({ pack }: { pack?: Pack }) {
  const { catalog, session, signInFlow } = useStorefront();
  const { isExpired } = useStore(session);
  // A failed catalog request reveals an unreachable server before the browser would show its own error page.
  const serverError = useStore(catalog, (state) => state.error);
  const isOnline = useIsOnline();
  const [isBusy, setIsBusy] = useState(false);
  const [signInError, setSignInError] = useState<unknown>(null);
  useStorefrontRefresh();

  async function startSignIn() {
    setIsBusy(true);
    setSignInError(null);
    await signInFlow.startSignIn().catch((error: unknown) => {
      reportUnexpectedError(error);
      setSignInError(error);
    });
    setIsBusy(false);
  }

  function renderNotice() {
    if (!isOnline) return <Notice tone="warning" message="Signing in needs a connection." />;
    if (serverError)
      return (
        <Notice
          tone="error"
          message={getUserMessage(serverError)}
          action={{ label: 'Retry', onPress: catalog.loadPacks }}
        />
      );
    if (signInError) return <Notice tone="error" message={getUserMessage(signInError)} />;
    return isExpired && <Notice tone="warning" message="Your sign-in has expired." />;
  }

  return (
    <EmptyState
      illustration={
        pack ? <PackArtwork artwork={pack.artwork} size={120} cornerRadius={CARD_RADIUS} /> : <Logo size={96} />
      }
      title={pack ? `Sign in to buy ${pack.name}` : 'Sign in to Chopwax'}
      message="An account keeps your packs with you on every phone. There’s no password, just a code by e-mail."
    >
      {renderNotice()}
      <Button
        label="Sign in with e-mail"
        icon="mail"
        isBusy={isBusy}
        disabled={!isOnline || serverError !== null}
        onPress={startSignIn}
      />
    </EmptyState>
  );
}
