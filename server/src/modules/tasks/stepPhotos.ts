import { needsPhotos } from '@gig/core/tasks/proof';
import type { Task } from '@gig/core/tasks/schemas';
import type { Db } from '../../platform/db/schema.ts';

/** For each of the tasks that need photos, the steps that have one on this server. */
export async function readPhotoStepIds(db: Db, tasks: readonly Task[]): Promise<Map<string, string[]>> {
  const stepIds = new Map(tasks.filter(needsPhotos).map(({ id }): [string, string[]] => [id, []]));
  if (stepIds.size === 0) return stepIds;
  const photos = await db
    .selectFrom('photos')
    .select(['taskId', 'stepId'])
    .distinct()
    .where('taskId', 'in', [...stepIds.keys()])
    .execute();
  for (const { taskId, stepId } of photos) if (taskId && stepId) stepIds.get(taskId)?.push(stepId);
  return stepIds;
}
