import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';

export const EXPO_CLI_PATH = resolve('node_modules/expo/bin/cli');
/** No command that the project's scripts run needs Expo's servers. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env };

export function runExpo(projectDirectory: string, ...expoArguments: string[]): void {
  execFileSync(process.execPath, [EXPO_CLI_PATH, ...expoArguments], {
    cwd: projectDirectory,
    env: EXPO_ENVIRONMENT,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
