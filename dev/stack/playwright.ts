import { spawnSync } from 'node:child_process';

import { PROJECT_DIRECTORY } from './directories';

/** Runs `playwright test`, and takes its exit code for this process. */
export function runPlaywright(args: string[], environment: Record<string, string>): void {
  const { status } = spawnSync(
    process.execPath,
    [require.resolve('@playwright/test/cli'), 'test', ...args],
    { cwd: PROJECT_DIRECTORY, stdio: 'inherit', env: { ...process.env, ...environment } },
  );
  process.exitCode = status ?? 1;
}
