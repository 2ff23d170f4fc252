import type { Names } from '@gig/core/tasks/schemas';
import type { Db } from '../../platform/db/schema.ts';

/** Adds the names of the people and branches that each record mentions, which a worker could not look up. */
export async function withNames<Item>(
  db: Db,
  items: Item[],
  idsIn: (item: Item) => (string | null)[],
): Promise<(Item & { names: Names })[]> {
  const ids = [...new Set(items.flatMap(idsIn))].filter((id) => id !== null);
  if (ids.length === 0) return [];
  // A client may give a branch any id, a person's too, so people come last and win.
  const rows = await db
    .selectFrom('branches')
    .select(['id', 'name'])
    .where('id', 'in', ids)
    .unionAll(db.selectFrom('members').select(['id', 'displayName as name']).where('id', 'in', ids))
    .execute();
  const nameOf = new Map(rows.map(({ id, name }) => [id, name]));
  return items.map((item) => ({
    ...item,
    names: Object.fromEntries(idsIn(item).flatMap((id) => (id ? [[id, nameOf.get(id) ?? '']] : []))),
  }));
}
