import { execFile, spawn } from 'node:child_process';
import { promisify } from 'node:util';

import { findFreePort, LOOPBACK_HOST } from './http';
import { getServerBinaryPath } from './serverBinary';
import { waitUntil } from './waitUntil';

const MAX_LOG_LENGTH = 200_000;

export interface ServerOptions {
  databaseUrl: string;
  smtpUrl: string;
  host?: string;
  /** Defaults to a free port. */
  port?: number;
  /** Further settings of the server. */
  environment?: Record<string, string>;
  onOutput?(text: string): void;
}

export interface RunningServer {
  url: string;
  port: number;
  processId: number | undefined;
  /** Resolves when the process has ended, for any reason. */
  exited: Promise<void>;
  /** The end of its standard output and error. */
  getLog(): string;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** Runs a subcommand such as `admin-key create NAME`, and returns its standard output. */
export async function runServerCommand(databaseUrl: string, args: string[]): Promise<string> {
  const env = { ...process.env, DATABASE_URL: databaseUrl };
  const { stdout } = await promisify(execFile)(getServerBinaryPath(), args, { env });
  return stdout.trim();
}

/** Starts the binary that `buildServer` built, and resolves once it is ready. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { host = LOOPBACK_HOST, port = await findFreePort() } = options;
  const url = `http://${LOOPBACK_HOST}:${port}`;
  const child = spawn(getServerBinaryPath(), ['serve'], {
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      ...process.env,
      DATABASE_URL: options.databaseUrl,
      LISTEN_ADDRESS: `${host}:${port}`,
      SMTP_URL: options.smtpUrl,
      MAIL_FROM: 'Quince <no-reply@example.com>',
      SIGN_IN_HMAC_KEY: 'development-only-key-for-sign-in-codes',
      ...options.environment,
    },
  });

  let log = '';
  const appendLog = (text: string): void => {
    log = (log + text).slice(-MAX_LOG_LENGTH);
    options.onOutput?.(text);
  };
  child.stdout.setEncoding('utf8').on('data', appendLog);
  child.stderr.setEncoding('utf8').on('data', appendLog);
  child.on('error', (error) => appendLog(error.message));

  let hasExited = false;
  const exited = new Promise<void>((resolve) => {
    child.on('close', () => {
      hasExited = true;
      resolve();
    });
  });
  const stop = async (signal: NodeJS.Signals = 'SIGTERM'): Promise<void> => {
    child.kill(signal);
    await exited;
  };

  try {
    await waitUntil(`${url}/readyz`, async () => {
      if (hasExited) throw new Error(`quince-server exited during start-up:\n${log}`);
      return (await fetch(`${url}/readyz`).catch(() => null))?.ok;
    });
  } catch (error) {
    await stop('SIGKILL');
    throw error;
  }
  return { url, port, processId: child.pid, exited, getLog: () => log, stop };
}
