import type { PersonalData } from '../deletion/personalData.ts';
import { toTaskEvent } from './history.ts';
import { selectTasks, toTask } from './queries.ts';
import { assignedTo } from './visibility.ts';

/** A task's title, description and steps are the employer's instructions, and stay. Notes and reasons are the person's. */
export const tasksPersonalData: PersonalData = {
  async export(db, member) {
    const tasks = await selectTasks(db).where(assignedTo(member.id)).orderBy('createdAt').execute();
    const events = await db
      .selectFrom('taskEvents')
      .selectAll()
      .where('memberId', '=', member.id)
      .orderBy('at')
      .execute();
    return { tasks: tasks.map(toTask), taskEvents: events.map(toTaskEvent) };
  },

  async erase(db, member) {
    await db
      .updateTable('taskEvents')
      .set({ text: '' })
      .where('memberId', '=', member.id)
      .where('kind', 'in', ['note', 'status'])
      .execute();
  },
};
