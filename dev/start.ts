import { spawn } from 'node:child_process';
import { parseArgs } from 'node:util';

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '@/scripts/runExpo';

import { openDevelopmentDatabase } from './store/databases';
import { startStore } from './store/startStore';

/*
 * `npm run dev`: starts the browser preview and, if the database answers, the store. Arguments, such as `--port 8090`,
 * are passed to `expo start`. The store runs in this process, so it ends with the preview.
 */

const DEFAULT_PREVIEW_PORT = 8081;

const { values } = parseArgs({ strict: false, options: { port: { type: 'string', short: 'p' } } });
const expo = spawn(
  process.execPath,
  [EXPO_CLI_PATH, 'start', 'dev', '--web', '--localhost', ...process.argv.slice(2)],
  { stdio: 'inherit', env: EXPO_ENVIRONMENT },
);
expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
process.on('exit', () => expo.kill());
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));

openDevelopmentDatabase()
  .then(
    (database) => startStore(database, Number(values.port ?? DEFAULT_PREVIEW_PORT)),
    (error: NodeJS.ErrnoException) =>
      console.log(
        `Running without the store: cannot use DATABASE_URL (${error.message || error.code}). See docs/store.md.`,
      ),
  )
  .catch((error) => console.error('Running without the store, which failed to start:', error));
