// Usage: npm run dev [-- --localhost --port 8081 --kick-off], or npm run dev:demo
import { once } from 'node:events';
import { parseArgs } from 'node:util';

import { startDevBackend, type Cleanup } from '../stack/devBackend';
import { DEV_DIRECTORY } from '../stack/directories';
import { spawnExpo } from '../stack/expo';
import { findFreePort, LOOPBACK_HOST } from '../stack/http';
import { runMain, SetupError } from '../stack/setupError';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

const { values: options } = parseArgs({
  options: {
    demo: { type: 'boolean', default: false },
    localhost: { type: 'boolean', default: false },
    'kick-off': { type: 'boolean', default: false },
    port: { type: 'string', default: '8081' },
  },
});

async function runUntilStopped(addCleanup: (cleanup: Cleanup) => void): Promise<void> {
  const host = options.localhost ? LOOPBACK_HOST : '0.0.0.0';
  let isStopping = false;
  const stopRequested = new Promise<void>((resolve) => {
    for (const signal of STOP_SIGNALS) process.on(signal, () => resolve());
  }).then(() => {
    isStopping = true;
  });

  const isKickOff = options['kick-off'];
  const backend = options.demo ? null : await startDevBackend({ host, isKickOff, addCleanup });
  if (isStopping) return;

  const port = await findFreePort(Number(options.port), host);
  const expo = spawnExpo(
    DEV_DIRECTORY,
    ['start', '--web', '--port', String(port), options.localhost ? '--localhost' : '--lan'],
    {
      EXPO_PUBLIC_KICK_OFF: String(isKickOff),
      EXPO_PUBLIC_API_PORT: String(backend?.apiPort ?? ''),
      EXPO_PUBLIC_RELAY_PORT: String(backend?.relayPort ?? ''),
    },
  );
  const expoExited = once(expo, 'exit');
  addCleanup(async () => {
    expo.kill();
    await expoExited;
  });

  // In a terminal, Expo reads Ctrl-C as a key and exits, so this process gets no signal.
  await Promise.race([stopRequested, expoExited, ...(backend ? [backend.exited] : [])]);
  if (!isStopping && expo.exitCode !== 0) {
    throw new SetupError(`${expo.exitCode === null ? 'The server' : 'Expo'} stopped: see above.`);
  }
}

runMain(async () => {
  const cleanups: Cleanup[] = [];
  try {
    await runUntilStopped((cleanup) => cleanups.push(cleanup));
  } finally {
    for (const cleanup of cleanups.reverse()) await cleanup();
  }
});
