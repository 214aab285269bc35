import { existsSync } from 'node:fs';
import path from 'node:path';

import { SetupError } from '../../dev/stack/setupError';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const CHROMIUM_ARGS = ['--disable-gpu', '--disable-quic'];

export function findChromium(): string {
  const configuredPath: string | undefined = process.env.CHROMIUM_PATH;
  const directories: string[] = process.env.PATH?.split(path.delimiter) ?? [];
  const candidates = configuredPath
    ? [configuredPath]
    : EXECUTABLE_NAMES.flatMap((name) =>
        directories.map((directory) => path.join(directory, name)),
      );
  const executablePath = candidates.find((candidate) => existsSync(candidate));
  if (!executablePath) {
    throw new SetupError('Chromium was not found: install it, or set CHROMIUM_PATH to its path.');
  }
  return executablePath;
}
