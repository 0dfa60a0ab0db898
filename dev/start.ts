import { spawn } from 'node:child_process';

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '@/scripts/runExpo';

/* `npm run dev`: starts the browser preview. Arguments, such as `--port 8090`, are passed to `expo start`. */

const expo = spawn(
  process.execPath,
  [EXPO_CLI_PATH, 'start', 'dev', '--web', '--localhost', ...process.argv.slice(2)],
  {
    stdio: 'inherit',
    env: EXPO_ENVIRONMENT,
  },
);
expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
