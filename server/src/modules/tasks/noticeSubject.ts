import { sql, type SqlBool } from 'kysely';
import type { NoticeSubject } from '../../platform/module.ts';
import { isSubject } from '../notices/index.ts';
import { readFormerTitles } from './lostSight.ts';
import { visibleTask } from './visibility.ts';

export const taskSubject: NoticeSubject = {
  topic: 'task',

  selectVisible: ({ db, caller }) =>
    db
      .selectFrom('tasks')
      .select('tasks.id')
      .where(isSubject('task', 'tasks.id'))
      .where(sql<SqlBool>`(notices.kind = 'task.unassigned' or ${visibleTask(caller)})`),

  async describe(reading, notices) {
    const ids = notices.map(({ subjectId }) => subjectId);
    const tasks = await reading.db
      .selectFrom('tasks')
      .select(['id', 'title'])
      .where('id', 'in', ids)
      .execute();
    const titles = new Map(tasks.map(({ id, title }) => [id, title]));
    const lostIds = notices
      .filter(({ kind }) => kind === 'task.unassigned')
      .map(({ subjectId }) => subjectId);
    const formerTitles = await readFormerTitles(reading, lostIds);
    return notices.map(({ kind, subjectId }) => {
      const title = (kind === 'task.unassigned' && formerTitles.get(subjectId)) || titles.get(subjectId);
      return { task: title === undefined ? null : { title } };
    });
  },
};
