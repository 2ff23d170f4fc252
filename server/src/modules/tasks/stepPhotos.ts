import type { Db } from '../../platform/db/schema.ts';

/** The ids of a task's steps that have a photo on this server. */
export async function listStepsWithPhoto(db: Db, taskId: string): Promise<string[]> {
  const photos = await db.selectFrom('photos').select('stepId').where('taskId', '=', taskId).execute();
  return [...new Set(photos.flatMap(({ stepId }) => stepId ?? []))];
}
