import Database from 'better-sqlite3';
import { withFile } from '../../platform/db/backups/files.ts';
import type { Db, Tables } from '../../platform/db/schema.ts';

type Closing = Pick<Tables['payClosings'], 'orgId' | 'from' | 'to' | 'paidElsewhere'> & { file: string };

/** None from a file that cannot be read, or whose release had no pay periods. */
async function readClosings(file: string): Promise<Closing[]> {
  try {
    return await withFile(file, { readonly: true }, (connection) =>
      connection
        .prepare<[string], Closing>(
          'select "orgId", "from", "to", "paidElsewhere", ? as file from "payClosings"',
        )
        .all(file),
    );
  } catch (error) {
    if (error instanceof Database.SqliteError) return [];
    throw error;
  }
}

/**
 * Tells the operator of the periods that are closed in these files, newest first, and open in `db`. They cannot be
 * closed here: the approvals that their figures rest on are lost too.
 */
export async function describeReopened(db: Db, files: readonly string[]): Promise<string[]> {
  const closings = new Map<string, Closing>();
  for (const file of files.toReversed())
    for (const closing of await readClosings(file)) closings.set(`${closing.from} ${closing.orgId}`, closing);
  const inOrder = [...closings.values()].sort((a, b) => a.from.localeCompare(b.from));

  const lines: string[] = [];
  const organisations = db
    .selectFrom('organisations')
    .select(['id', 'name', 'closedThrough'])
    .orderBy('name');
  for (const { id, name, closedThrough } of await organisations.execute()) {
    const reopened = inOrder.filter(({ orgId, to }) => orgId === id && to > (closedThrough ?? ''));
    for (const { from, to, paidElsewhere, file } of reopened)
      lines.push(
        paidElsewhere
          ? `${name}: the dates up to ${to} counted as paid already, and are open again.`
          : `${name}: the pay period ${from} to ${to} was closed, and is open again. Its figures are in ${file}`,
      );
  }
  if (lines.length === 0) return lines;
  return [
    ...lines,
    'These hours could be paid twice. Tell the Owners before their next pay run: approve the hours again first, then close each period again, and pay only what differs from its first file.',
  ];
}
