import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { DEV_DIRECTORY, PROJECT_DIRECTORY } from './directories';
import { SetupError } from './setupError';

export const WEB_EXPORT_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');
const PHONE_EXPORT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');
const PHONE_PLATFORMS = ['android', 'ios'] as const;

/** React Native ships the Hermes compiler for Linux on x86-64 only. */
export const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

export interface PhoneBundle {
  platform: (typeof PHONE_PLATFORMS)[number];
  sizeBytes: number;
  /** The bundled modules, each with a leading slash for the project directory. */
  sourcePaths: string[];
}

/** Two Expo commands at once corrupt NativeWind's cache, so callers run one at a time. */
export function spawnExpo(
  directory: string,
  args: string[],
  environment: Record<string, string> = {},
  stdio: StdioOptions = 'inherit',
): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: directory,
    stdio,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env, ...environment },
  });
}

async function runExport(directory: string, args: string[]): Promise<void> {
  const child = spawnExpo(directory, ['export', ...args], {}, ['ignore', 'ignore', 'inherit']);
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) throw new SetupError(`expo export ${args.join(' ')} failed.`);
}

/** Exports the dev entry to `WEB_EXPORT_DIRECTORY`, unless `QUINCE_SKIP_EXPORT` is set. */
export async function exportWebPreview(): Promise<void> {
  if (process.env.QUINCE_SKIP_EXPORT) return;
  await runExport(DEV_DIRECTORY, ['--platform', 'web', '--no-minify']);
}

/** Exports the production entry for Android and iOS. */
export async function exportPhoneBundles(): Promise<PhoneBundle[]> {
  await runExport(PROJECT_DIRECTORY, [
    ...PHONE_PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']),
    '--source-maps',
    'external',
  ]);

  const readJson = async <Content>(file: string): Promise<Content> =>
    JSON.parse(await readFile(path.join(PHONE_EXPORT_DIRECTORY, file), 'utf8'));
  const { fileMetadata } = await readJson<{
    fileMetadata: Record<PhoneBundle['platform'], { bundle: string }>;
  }>('metadata.json');

  return Promise.all(
    PHONE_PLATFORMS.map(async (platform) => {
      const { bundle } = fileMetadata[platform];
      const { size } = await stat(path.join(PHONE_EXPORT_DIRECTORY, bundle));
      const { sources } = await readJson<{ sources: string[] }>(`${bundle}.map`);
      const sourcePaths = sources.map((source) => source.replace(PROJECT_DIRECTORY, ''));
      return { platform, sizeBytes: size, sourcePaths };
    }),
  );
}
