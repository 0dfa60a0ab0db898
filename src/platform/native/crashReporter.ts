import Constants from 'expo-constants';

import { redactError } from '@/src/utils/redactError';

import type { CrashReporter } from '../online';

async function openCrashlytics(): Promise<CrashReporter> {
  // The package throws at import in a build without its native module.
  const { getCrashlytics, recordError } = await import('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();
  // getCrashlytics has installed a handler that reports uncaught errors as they are.
  const handleUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => handleUncaughtError(redactError(error), isFatal));
  return { recordError: (error) => recordError(crashlytics, error) };
}

/** Reports to Crashlytics in a build with Firebase config files (see app.config.js), and drops reports otherwise. */
export function createNativeCrashReporter(): CrashReporter {
  const opening = Constants.expoConfig?.extra?.hasFirebase ? openCrashlytics().catch(console.warn) : undefined;
  return { recordError: (error) => void opening?.then((reporter) => reporter?.recordError(error)).catch(console.warn) };
}
