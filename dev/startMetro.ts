import { parseArgs } from 'node:util';
import { spawnExpo } from '../scripts/expoCli';

const DEFAULT_PORT = '8081';
/** Expo accepts at most one of these. */
const HOST_OPTIONS = ['host', 'lan', 'localhost', 'offline', 'tunnel'];

/**
 * Starts one Metro for both entries: the development build requests index.ts, and
 * dev/public/index.html requests dev/index.tsx. `extraArguments` go to `expo start`.
 */
function startMetro(extraArguments: string[]): void {
  const { values: options } = parseArgs({
    args: extraArguments,
    options: { port: { type: 'string', short: 'p' }, host: { type: 'string', short: 'm' } },
    strict: false,
  });
  const hostArguments = HOST_OPTIONS.some((name) => name in options) ? [] : ['--localhost'];

  console.log(`Browser preview: http://localhost:${options.port ?? DEFAULT_PORT}`);
  const metro = spawnExpo(['start', '--dev-client', ...hostArguments, ...extraArguments], {
    EXPO_PUBLIC_FOLDER: 'dev/public',
    RCT_METRO_PORT: DEFAULT_PORT,
  });

  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => metro.kill(signal));
  metro.on('exit', (exitCode) => {
    process.exitCode = exitCode ?? 1;
  });
}

startMetro(process.argv.slice(2));
