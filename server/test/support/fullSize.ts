import { randomUUID } from 'node:crypto';

export const HOURLY = Array.from({ length: 24 }, (_, hour) => `${String(hour).padStart(2, '0')}:00`);

/** A task or a series with every text at its limit. */
export function fullSize() {
  return {
    title: 'T'.repeat(120),
    description: 'D'.repeat(4000),
    checklist: Array.from({ length: 50 }, () => ({ text: 'S'.repeat(200) })),
  };
}

/** Makes one task through the API, and copies its row. */
export async function addTasks(server, owner, count, fields = { title: 'Round' }) {
  const { id } = await owner.post('tasks', fields);
  const { sortKey, ...row } = await server.db
    .selectFrom('tasks')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  const copies = Array.from({ length: count - 1 }, () => ({ ...row, id: randomUUID() }));
  await server.services.store.write({ orgId: owner.orgId }, ({ db }) =>
    db.insertInto('tasks').values(copies).execute(),
  );
}
