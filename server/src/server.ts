import { existsSync } from 'node:fs';
import type { FastifyInstance } from 'fastify';
import { buildApi } from './app.ts';
import { migrations } from './migrations/index.ts';
import { claimDataFolder, noteDatabase, refuseLostDatabase } from './platform/db/dataFolder.ts';
import { databaseFile } from './platform/db/sqlite.ts';
import { openStore, type Store } from './platform/db/store.ts';
import { requireFilesFolder } from './platform/files.ts';
import { scheduleJobs } from './platform/jobs.ts';
import type { Services } from './platform/services.ts';
import { OperatorError, type Settings } from './platform/settings.ts';
import { servicesOf } from './services.ts';

/** How long requests in flight get to finish when the server stops. */
const GRACE_MS = 10_000;
const IDLE_SWEEP_MS = 50;

export interface RunningServer {
  url: string;
  close(): Promise<void>;
}

async function finishRequests(app: FastifyInstance): Promise<void> {
  // Node closes only the connections that are idle at the start, and would wait for the rest to time out.
  const sweep = setInterval(() => app.server.closeIdleConnections(), IDLE_SWEEP_MS);
  const deadline = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
  await app.close();
  clearInterval(sweep);
  clearTimeout(deadline);
}

function explainListening(error: NodeJS.ErrnoException, { host, port }: Settings): Error {
  if (error.code === 'EADDRINUSE') {
    return new OperatorError(`Port ${port} is in use. Stop what is using it, or set PORT to another.`);
  }
  if (!error.syscall) return error;
  return new OperatorError(`Cannot listen on ${host}, port ${port} (${error.code}). Check HOST and PORT.`);
}

/** Otherwise a forgotten move looks as if every record had been lost. */
async function warnIfNotMoved({ settings, store }: Services): Promise<void> {
  const embedded = databaseFile(settings.dataDir);
  if (!settings.databaseUrl || !existsSync(embedded)) return;
  if (await store.db.selectFrom('users').select('id').limit(1).executeTakeFirst()) return;
  console.error(
    `The database at DATABASE_URL is empty, and ${embedded} is not used. To bring its records along, stop the server and run: gig-workforce move-to-postgres --replace`,
  );
}

async function openData(settings: Settings): Promise<Store> {
  if (settings.databaseUrl) return openStore(settings, migrations);
  refuseLostDatabase(settings.dataDir);
  const store = await openStore(settings, migrations);
  noteDatabase(settings.dataDir);
  return store;
}

export async function startServer(settings: Settings): Promise<RunningServer> {
  requireFilesFolder(settings);
  // A second server on one SQLite file would never hear of the first one's changes.
  const claim = settings.databaseUrl ? undefined : claimDataFolder(settings.dataDir);
  const store = await openData(settings).catch((error: unknown) => {
    claim?.[Symbol.dispose]();
    throw error;
  });
  const services = servicesOf(settings, store);
  await warnIfNotMoved(services);
  const { app } = await buildApi(services);
  const stopJobs = await scheduleJobs(services, app.log);

  let closing: Promise<void> | undefined;
  const close = (): Promise<void> =>
    (closing ??= finishRequests(app)
      .then(stopJobs)
      .then(() => store.close())
      .then(() => claim?.[Symbol.dispose]()));

  try {
    return { url: await app.listen({ host: settings.host, port: settings.port }), close };
  } catch (error) {
    await close();
    throw explainListening(error as NodeJS.ErrnoException, settings);
  }
}
