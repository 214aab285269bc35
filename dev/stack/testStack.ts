import { createAdminClient, type AdminClient } from './adminClient';
import { createScratchDatabase } from './database';
import { runServerCommand, startServer, type RunningServer } from './server';
import { startSmtpInbox, type SmtpInbox } from './smtpInbox';

export interface TestStack {
  apiUrl: string;
  databaseUrl: string;
  adminKey: string;
  admin: AdminClient;
  inbox: SmtpInbox;
  server: RunningServer;
  /** Starts another server on the same database; with `server.port`, it replaces a stopped one. */
  startReplica(port?: number): Promise<RunningServer>;
  /** Stops every server and the inbox, and drops the database. */
  stop(): Promise<void>;
}

/** Starts the real server on a free loopback port, with an empty database and an SMTP inbox. */
export async function startTestStack(environment: Record<string, string> = {}): Promise<TestStack> {
  const database = await createScratchDatabase();
  const inbox = await startSmtpInbox();
  const servers: RunningServer[] = [];

  async function startReplica(port?: number): Promise<RunningServer> {
    const options = { databaseUrl: database.url, smtpUrl: inbox.url, port, environment };
    const server = await startServer(options);
    servers.push(server);
    return server;
  }

  async function stop(): Promise<void> {
    await Promise.all(servers.map((server) => server.stop('SIGKILL')));
    await inbox.close();
    await database.drop();
  }

  try {
    const adminKey = await runServerCommand(database.url, ['admin-key', 'create', 'test']);
    const server = await startReplica();
    const admin = createAdminClient(server.url, adminKey);
    const databaseUrl = database.url;
    return { apiUrl: server.url, databaseUrl, adminKey, admin, inbox, server, startReplica, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
