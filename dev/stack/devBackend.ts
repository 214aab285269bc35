import type { Matchday } from '../api/types';
import { startRelay } from '../push/relay';
import { buildLeagueCsv } from '../sample-data/league';
import {
  kickOffSampleOnSale,
  listSamples,
  listSamplesInPlay,
  publishSamples,
  settleSamples,
} from '../sample-data/sampleMatchdays';
import { createAdminClient, type AdminClient } from './adminClient';
import { createDatabaseIfMissing, getDatabaseUrl } from './database';
import { findFreePort } from './http';
import { startScoreFeed } from './scoreFeed';
import { runServerCommand, startServer } from './server';
import { buildServer } from './serverBinary';
import { startSmtpInbox } from './smtpInbox';

const PREFERRED_API_PORT = 8080;
const ADMIN_KEY_NAME = 'dev';
const FEED_INTERVAL_SECONDS = 5;
const SETTLE_INTERVAL_MS = 30_000;

export type Cleanup = () => void | Promise<void>;

export interface DevBackendOptions {
  host: string;
  /** Ends the sample matchday in play, so that the one on sale kicks off now. */
  isKickOff: boolean;
  addCleanup(cleanup: Cleanup): void;
}

export interface DevBackend {
  apiPort: number;
  relayPort: number;
  exited: Promise<void>;
}

/** A key is shown once, so each run replaces the previous run's. */
async function replaceAdminKey(databaseUrl: string): Promise<string> {
  const keyList = await runServerCommand(databaseUrl, ['admin-key', 'list']);
  if (keyList.split('\n').some((line) => line.startsWith(`${ADMIN_KEY_NAME}\tactive`))) {
    await runServerCommand(databaseUrl, ['admin-key', 'revoke', ADMIN_KEY_NAME]);
  }
  return runServerCommand(databaseUrl, ['admin-key', 'create', ADMIN_KEY_NAME]);
}

async function loadSampleData(admin: AdminClient, isKickOff: boolean): Promise<void> {
  await publishSamples(admin, Date.now());
  if (isKickOff) await kickOffSampleOnSale(admin, Date.now());
  await admin.importFile('football-data', buildLeagueCsv(await listSamples(admin)));
}

/** Starts the server with its stand-ins for mail, push and scores, and loads the sample data. */
export async function startDevBackend({
  host,
  isKickOff,
  addCleanup,
}: DevBackendOptions): Promise<DevBackend> {
  const databaseUrl = getDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  buildServer();
  const adminKey = await replaceAdminKey(databaseUrl);

  const inbox = await startSmtpInbox(({ recipient, signInCode }) =>
    console.log(`Sign-in code for ${recipient}: ${signInCode}`),
  );
  addCleanup(inbox.close);
  const relay = await startRelay({
    host,
    onPush: (_deviceToken, { title, body }) => console.log(`Push: ${title}: ${body}`),
  });
  addCleanup(relay.close);
  const relayPort = Number(new URL(relay.url).port);
  let matchdaysInPlay: Matchday[] = [];
  const feed = await startScoreFeed(() => matchdaysInPlay);
  addCleanup(feed.close);

  const server = await startServer({
    databaseUrl,
    smtpUrl: inbox.url,
    host,
    port: await findFreePort(PREFERRED_API_PORT, host),
    environment: {
      PUSH_RELAY_URL: `http://127.0.0.1:${relayPort}`,
      SCORE_FEED_URL: feed.url,
      SCORE_FEED_INTERVAL_SECONDS: String(FEED_INTERVAL_SECONDS),
      RUST_LOG: process.env.RUST_LOG ?? 'warn',
    },
    onLog: (text) => process.stderr.write(text),
  });
  addCleanup(server.stop);

  const admin = createAdminClient(server.url, adminKey);
  await loadSampleData(admin, isKickOff);
  const settleEndedMatchdays = async (): Promise<void> => {
    await settleSamples(admin, Date.now());
    matchdaysInPlay = await listSamplesInPlay(admin);
  };
  await settleEndedMatchdays();
  const timer = setInterval(() => settleEndedMatchdays().catch(console.error), SETTLE_INTERVAL_MS);
  addCleanup(() => clearInterval(timer));

  console.log(`API documentation: ${server.url}/docs\nAdmin key: ${adminKey}`);
  return { apiPort: server.port, relayPort, exited: server.exited };
}
