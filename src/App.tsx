import { ExpoRoot } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { openApplication, type Application } from '@/src/application/application';
import { runLaunchTasks } from '@/src/application/launchTasks';
import { resumeStorefront } from '@/src/application/storefront';

import { Button } from './components/Button';
import { DialogHost } from './components/dialogs/DialogHost';
import { runAction } from './components/dialogs/dialogs';
import { DoubleTapGuard } from './components/DoubleTapGuard';
import { EmptyState } from './components/EmptyState';
import { ErrorBoundary } from './components/ErrorBoundary';
import { Screen } from './components/Screen';
import { ToastHost } from './components/Toast';
import { ApplicationContext } from './hooks/useApplication';
import { useAsyncValue } from './hooks/useAsyncValue';
import type { Services } from './platform/services';
import { layout } from './theme/layout';
import { ColorsContext, useSystemColors } from './theme/useColors';
import { getUserMessage, unexpectedErrors } from './utils/errors';
import { redactError } from './utils/redactError';

const routes = require.context('../app');

unexpectedErrors.addListener(console.error);

function RunningApp({ application }: { application: Application }) {
  useEffect(() => void runAction('Couldn’t load your library', () => runLaunchTasks(application)), [application]);
  useEffect(() => void resumeStorefront(application.storefront), [application]);
  return (
    <ApplicationContext value={application}>
      {/* This boundary covers the dialogs. The one in app/_layout.tsx covers the screens and resets navigation. */}
      <ErrorBoundary>
        <DialogHost>
          <ExpoRoot context={routes} />
        </DialogHost>
      </ErrorBoundary>
      <ToastHost />
      <DoubleTapGuard />
    </ApplicationContext>
  );
}

export function App({ services }: { services: Services }) {
  useEffect(
    () => unexpectedErrors.addListener((error) => services.crashReporter.recordError(redactError(error))),
    [services],
  );
  const loadApplication = useCallback(() => openApplication(services), [services]);
  const { value: application, error, reloadValue } = useAsyncValue(loadApplication);
  return (
    <GestureHandlerRootView style={layout.fill}>
      <SafeAreaProvider>
        <ColorsContext value={useSystemColors()}>
          <StatusBar style="auto" />
          {application ? (
            <RunningApp application={application} />
          ) : (
            <Screen>
              {error !== undefined && (
                <EmptyState icon="error" title="Chopwax couldn’t start" message={getUserMessage(error)}>
                  <Button label="Try again" onPress={reloadValue} />
                </EmptyState>
              )}
            </Screen>
          )}
        </ColorsContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
