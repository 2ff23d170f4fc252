import { titleOfProblem } from '@gig/core/tasks/problems';
import { taskRoutes } from '@gig/core/tasks/routes';
import type { NewProblem, Task } from '@gig/core/tasks/schemas';
import { t } from '../../locales/i18n';
import { newId } from '../device/newId';
import { submitWrite } from '../queue/writes';

export async function reportProblem(problem: NewProblem): Promise<Pick<Task, 'id' | 'title'>> {
  const [id, title] = [newId(), titleOfProblem(problem.text)];
  const details = { label: t('tasks.report.write', { title }), subject: id };
  await submitWrite(taskRoutes.reportProblem, { body: { ...problem, id } }, details);
  return { id, title };
}
