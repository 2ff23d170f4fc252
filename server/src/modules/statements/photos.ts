import { plusDays } from '@gig/core/days';
import { invalidField } from '@gig/core/errors';
import { PHOTOS_TO_CHOOSE_FROM, type StatementPhoto } from '@gig/core/statements/schemas';
import { statementsServerMessages } from '@gig/core/statements/serverMessages';
import { startOfDay } from '@gig/core/zone';
import type { SelectQueryBuilder } from 'kysely';
import type { Tables } from '../../platform/db/schema.ts';
import { requireModule } from '../../platform/http/access.ts';
import type { Settings } from '../../platform/settings.ts';
import type { Picture } from '../../platform/xlsx.ts';
import { readPhotoFile } from '../photos/index.ts';
import type { StatementScope } from './scope.ts';

export type ChosenPhoto = StatementPhoto & Picture;

/** Those of the branch's work in the period. A manager's instructions prove nothing. */
function selectPhotos({
  db,
  caller,
  branchId,
  from,
  to,
  zone,
}: StatementScope): SelectQueryBuilder<Tables, 'photos' | 'tasks', StatementPhoto> {
  return db
    .selectFrom('photos')
    .innerJoin('tasks', 'tasks.id', 'photos.taskId')
    .select(['photos.id', 'tasks.id as taskId', 'title', 'addedAt'])
    .where('photos.orgId', '=', caller.organisation.id)
    .where('branchId', '=', branchId)
    .where('kind', '!=', 'instructions')
    .where('addedAt', '>=', startOfDay(from, zone))
    .where('addedAt', '<', startOfDay(plusDays(to, 1), zone));
}

/** Those of problems come first, as they are few and matter most. */
export function listChoices(scope: StatementScope): Promise<StatementPhoto[]> {
  return selectPhotos(scope)
    .orderBy((eb) => eb('reportedBy', 'is', null))
    .orderBy('addedAt', 'desc')
    .limit(PHOTOS_TO_CHOOSE_FROM)
    .execute();
}

export async function readChosen(
  settings: Settings,
  scope: StatementScope,
  ids: string[],
): Promise<ChosenPhoto[]> {
  if (ids.length === 0) return [];
  requireModule(scope.caller, 'tasks');
  const rows = await selectPhotos(scope)
    .select(['width', 'height', 'file'])
    .where('photos.id', 'in', ids)
    .orderBy('addedAt')
    .execute();
  const photos: ChosenPhoto[] = [];
  for (const row of rows) {
    const jpeg = await readPhotoFile(settings, row, 'full');
    if (jpeg) photos.push({ ...row, jpeg });
  }
  if (photos.length < ids.length) throw invalidField('photoIds', statementsServerMessages.photoGone);
  return photos;
}
