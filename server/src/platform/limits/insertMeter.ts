import {
  InsertQueryNode,
  PrimitiveValueListNode,
  ValueNode,
  ValuesNode,
  type KyselyPlugin,
  type ValuesItemNode,
} from 'kysely';
import { directRunners } from '../db/prepared.ts';
import type { Db } from '../db/schema.ts';

/** About what a row takes in its indexes. */
const BYTES_PER_ROW = 200;

function bytesOf(row: ValuesItemNode): number {
  const values = PrimitiveValueListNode.is(row)
    ? row.values
    : row.values.map((node) => (ValueNode.is(node) ? node.value : undefined));
  return values.reduce<number>(
    (sum, value) => sum + (typeof value === 'string' ? Buffer.byteLength(value) : 0),
    BYTES_PER_ROW,
  );
}

/** The same database, which reports the size of the rows that are inserted through it, prepared queries aside. */
export function meterInserts(db: Db, onBytes: (bytes: number) => void): Db {
  const plugin: KyselyPlugin = {
    transformQuery({ node }) {
      if (InsertQueryNode.is(node) && node.values && ValuesNode.is(node.values)) {
        for (const row of node.values.values) onBytes(bytesOf(row));
      }
      return node;
    },
    transformResult: async ({ result }) => result,
  };
  const metered = db.withPlugin(plugin);
  const runner = directRunners.get(db);
  if (runner) directRunners.set(metered, runner);
  return metered;
}
