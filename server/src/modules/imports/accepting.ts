import type { ImportKind } from '@gig/core/imports/kinds';
import { importRoutes } from '@gig/core/imports/routes';
import type { ImportProgress, ImportResult } from '@gig/core/imports/schemas';
import { importsMessages } from '@gig/core/imports/messages';
import type { Route } from '@gig/core/route';
import type { Db } from '../../platform/db/schema.ts';
import { UNFINISHED, type NextPart, type Reading, type Writing } from '../../platform/http/context.ts';
import { RateLimited } from '../../platform/http/errors.ts';
import type { Checked } from './checking.ts';

const RETRY_MS = 3_000;
const BYTES_PER_WRITE = 100_000;

function findUnderWay(db: Db, orgId: string): Promise<NonNullable<ImportProgress['underWay']> | undefined> {
  return db
    .selectFrom('imports')
    .select(['kind', 'done', 'total'])
    .where('orgId', '=', orgId)
    .executeTakeFirst();
}

export async function readProgress({ db, caller }: Reading): Promise<ImportProgress> {
  const underWay = await findUnderWay(db, caller.organisation.id);
  return { underWay: underWay?.total ? underWay : null };
}

/** What an import was checked against must stay as it is until the last row is stored. Punches go on meanwhile. */
export async function refuseDuringImport({ db, caller }: Writing, route: Route): Promise<void> {
  const changes = (route.events ?? []).filter(
    (event) => event === 'org.changed' || event === 'schedule.changed',
  );
  if (changes.length === 0 || route.queued || Object.values<Route>(importRoutes).includes(route)) return;
  const underWay = await findUnderWay(db, caller.organisation.id);
  if (underWay && (underWay.kind === 'shifts' || changes.includes('org.changed')))
    throw new RateLimited(importsMessages.underWay, RETRY_MS);
}

/** Comes before the file is checked, so that the check sees what the rows will be stored into. */
export async function beginImport({ db, caller, now }: Reading, id: string, kind: ImportKind): Promise<void> {
  const { orgId, id: actorId } = caller.member;
  if (await findUnderWay(db, orgId)) throw new RateLimited(importsMessages.underWay, RETRY_MS);
  await db
    .insertInto('imports')
    .values({ orgId, id, kind, actorId, closing: null, done: 0, total: 0, touchedAt: now, failures: 0 })
    .execute();
}

/** Stores the plan a little at a time. The last write accepts it, and until then nothing has changed. */
export function acceptPlan(
  id: string,
  { result, stepCount, closing, parts }: Checked,
): NextPart<ImportResult> {
  let number = 0;
  return async ({ db, caller, now }) => {
    const orgId = caller.organisation.id;
    const rows = [];
    for (let bytes = 0; number < parts.length && bytes < BYTES_PER_WRITE; number += 1) {
      const steps = new TextDecoder().decode(parts[number]);
      rows.push({ orgId, number, steps });
      bytes += steps.length;
    }
    const isWhole = number === parts.length;
    const { numUpdatedRows } = await db
      .updateTable('imports')
      .set({ touchedAt: now, ...(isWhole && stepCount > 0 && { closing, total: stepCount }) })
      .where('orgId', '=', orgId)
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    if (!numUpdatedRows) throw new RateLimited(importsMessages.interrupted, RETRY_MS);
    if (rows.length > 0) await db.insertInto('importParts').values(rows).execute();
    return isWhole ? result : UNFINISHED;
  };
}
