import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { migrations } from '../../src/migrations/index.ts';
import { restore } from '../../src/commands/restore/command.ts';
import { backUpSqlite } from '../../src/platform/db/backups/embedded.ts';
import { backUpPostgres } from '../../src/platform/db/backups/postgres.ts';
import { databaseFile } from '../../src/platform/db/sqlite.ts';
import { readSettings } from '../../src/platform/settings.ts';
import { createScratchData, startStandIn } from './standIn.ts';

/** What the `backup` command does. Gives the file. */
export async function backUpData({ dataDir, databaseUrl }) {
  const file = path.join(dataDir, `backup-${randomUUID()}.sqlite`);
  if (databaseUrl) await backUpPostgres(databaseUrl, file, migrations, () => {});
  else await backUpSqlite(databaseFile(dataDir), file, migrations, () => {});
  return file;
}

/** What `restore --replace` does. Gives what it says. */
export async function restoreData(data, source, now) {
  const lines = [];
  await restore(true, {
    settings: { ...readSettings({}), ...data },
    source,
    now,
    progress: (line) => lines.push(line),
  });
  return lines.join('\n');
}

/** A stand-in that can be backed up and restored, and comes back at the same address with the same clock. */
export async function startRestorable(options = {}) {
  const { remove, ...data } = await createScratchData();
  const start = (more) => startStandIn({ ...options, ...more, scratch: { ...data, remove: async () => {} } });
  const server = {
    ...(await start()),
    ...data,
    backUp: () => backUpData(data),
    /** `whileStopped` may harm the database first. */
    async restore(file, whileStopped = () => {}) {
      const [now, port] = [server.now(), Number(new URL(server.url).port)];
      await server.close();
      await whileStopped();
      const said = await restoreData(data, file, () => now);
      Object.assign(server, await start({ now: options.now && now, listenOn: port }));
      return said;
    },
    remove: () => server.close().then(remove),
  };
  return server;
}
