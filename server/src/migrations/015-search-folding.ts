import { searchTextOf } from '@gig/core/tasks/selection';
import { sql } from 'kysely';
import type { Db } from '../platform/db/schema.ts';

const TASKS_AT_ONCE = 500;

/** More letters are folded now. Text that is all ASCII stays as it is. */
export default async function foldTasksAgain(db: Db): Promise<void> {
  const tasks = db
    .selectFrom('tasks')
    .select(['id', 'title', 'description'])
    .where(sql<boolean>`length("searchText") != octet_length("searchText")`)
    .orderBy('id')
    .limit(TASKS_AT_ONCE);
  for (let after: string | undefined = ''; after !== undefined;) {
    const rows: { id: string; title: string; description: string }[] = await tasks
      .where('id', '>', after)
      .execute();
    for (const task of rows)
      await db
        .updateTable('tasks')
        .set({ searchText: searchTextOf(task) })
        .where('id', '=', task.id)
        .execute();
    after = rows.at(-1)?.id;
  }
}
