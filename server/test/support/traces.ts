import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { sql } from 'kysely';
import { Eraser } from '../../src/platform/personalData/eraser.ts';

/** The files of each table, its long values and its indexes. Reading them needs a superuser. */
async function postgresFiles(server) {
  await sql`checkpoint`.execute(server.db);
  const { rows } = await sql`
    select relname, pg_read_binary_file(pg_relation_filepath(file.oid)) as bytes from pg_class as file
    where relkind in ('r', 'i') and relnamespace = current_schema()::regnamespace
      or oid in (select reltoastrelid from pg_class where relnamespace = current_schema()::regnamespace)`.execute(
    server.db,
  );
  return rows.map(({ relname, bytes }) => [`the file ${relname}`, bytes]);
}

/** Each table and file that holds one of these texts or numbers. */
export async function placesHolding(server, traces) {
  const places = [];
  for (const { name } of await server.db.introspection.getTables()) {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(server.db);
    places.push([name, Buffer.from(JSON.stringify(rows))]);
  }
  for (const file of readdirSync(server.services.settings.dataDir, {
    recursive: true,
    withFileTypes: true,
  })) {
    if (file.isFile()) places.push([file.name, readFileSync(path.join(file.parentPath, file.name))]);
  }
  if (server.services.settings.databaseUrl) places.push(...(await postgresFiles(server)));
  function holds(bytes, trace) {
    if (bytes.includes(String(trace))) return true;
    const stored = Buffer.alloc(8);
    return typeof trace === 'number' && stored.writeDoubleBE(trace) && bytes.includes(stored);
  }
  return places.flatMap(([name, bytes]) =>
    traces.filter((trace) => holds(bytes, trace)).map((trace) => `${trace} in ${name}`),
  );
}

/** One module's part of a person's export. */
export async function exportOf(server, holding, member) {
  const lists = {};
  for (const [name, pages] of Object.entries(holding.export(server.db, member)))
    lists[name] = (await Array.fromAsync(pages)).flat();
  return lists;
}

export function eraseFrom(server, holding, { orgId, id }) {
  return holding.erase(new Eraser(server.services.store, orgId), id);
}
