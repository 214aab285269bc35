import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { SERVER_DIRECTORY } from './directories';
import { SetupError } from './setupError';

export type BuildProfile = 'debug' | 'release';

/** `QUINCE_SERVER_BINARY` names a prebuilt server, which replaces the build. */
export function getServerBinaryPath(profile: BuildProfile = 'debug'): string {
  const targetDirectory = process.env.CARGO_TARGET_DIR ?? 'target';
  return (
    process.env.QUINCE_SERVER_BINARY ??
    path.resolve(SERVER_DIRECTORY, targetDirectory, profile, 'quince-server')
  );
}

export function buildServer(profile: BuildProfile = 'debug'): void {
  if (process.env.QUINCE_SERVER_BINARY) return;
  // Cargo reads server/.cargo/config.toml only when it runs in server/.
  const { error, status } = spawnSync(
    'cargo',
    ['build', '--locked', ...(profile === 'release' ? ['--release'] : [])],
    { cwd: SERVER_DIRECTORY, stdio: ['ignore', 'inherit', 'inherit'] },
  );
  if (error) throw new SetupError('cargo was not found: install Rust from https://rustup.rs.');
  if (status !== 0) throw new SetupError('The server did not build: see the cargo output above.');
}
