import { execFile, spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

import { LOOPBACK_HOST } from './http';
import { getServerBinaryPath } from './serverBinary';

const MAX_LOG_LENGTH = 200_000;

export interface ServerOptions {
  databaseUrl: string;
  smtpUrl: string;
  host?: string;
  /** Defaults to a free port. */
  port?: number;
  /** Further settings of the server. */
  environment?: Record<string, string>;
  onLog?(text: string): void;
}

export interface RunningServer {
  url: string;
  port: number;
  processId: number | undefined;
  /** Resolves when the process has ended, for any reason. */
  exited: Promise<void>;
  /** The end of its standard error. */
  getLog(): string;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** Runs a subcommand such as `admin-key create NAME`, and returns its standard output. */
export async function runServerCommand(databaseUrl: string, args: string[]): Promise<string> {
  const env = { ...process.env, DATABASE_URL: databaseUrl };
  const { stdout } = await promisify(execFile)(getServerBinaryPath(), args, { env });
  return stdout.trim();
}

/** Starts the binary that `buildServer` built, and resolves once it is listening. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const child = spawn(getServerBinaryPath(), ['serve'], {
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      ...process.env,
      DATABASE_URL: options.databaseUrl,
      LISTEN_ADDRESS: `${options.host ?? LOOPBACK_HOST}:${options.port ?? 0}`,
      SMTP_URL: options.smtpUrl,
      MAIL_FROM: 'Quince <no-reply@example.com>',
      SIGN_IN_HMAC_KEY: 'development-only-key-for-sign-in-codes',
      CORS_ORIGINS: '*',
      SIGN_IN_CODES_PER_IP_PER_HOUR: '100000',
      ...options.environment,
    },
  });

  let log = '';
  child.stderr.setEncoding('utf8').on('data', (text: string) => {
    log = (log + text).slice(-MAX_LOG_LENGTH);
    options.onLog?.(text);
  });
  const exited = new Promise<void>((resolve) => child.on('close', () => resolve()));

  // The server's one line of standard output is `listening on http://ADDRESS`.
  const port = await new Promise<number>((resolve, reject) => {
    createInterface(child.stdout).once('line', (line) => resolve(Number(line.split(':').at(-1))));
    child.on('error', reject);
    void exited.then(() => reject(new Error(`quince-server exited during start-up:\n${log}`)));
  });

  return {
    url: `http://${LOOPBACK_HOST}:${port}`,
    port,
    processId: child.pid,
    exited,
    getLog: () => log,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exited;
    },
  };
}
