import { MINUTE_MS } from '@gig/core/days';
import { plusMs } from '@gig/core/zone';
import type { Db } from '../../platform/db/schema.ts';
import { UNFINISHED, type Caller, type NextPart, type Writing } from '../../platform/http/context.ts';
import type { Modules } from '../../platform/module.ts';
import type { Services } from '../../platform/services.ts';
import { findCaller, listOwnerIds } from '../people/index.ts';
import type { Importer } from './importer.ts';
import { importers } from './kinds.ts';
import type { ImportRow } from './tables.ts';

/** After this long with no sign of life, an import's server has stopped. A check may have waited for a thread. */
const ABANDONED_MS = { accepted: 10_000, checking: 2 * MINUTE_MS };
const MAX_FAILURES = 10;

type Named = Pick<ImportRow, 'orgId' | 'id'>;

async function findActor(db: Db, { orgId, actorId }: ImportRow): Promise<Caller | undefined> {
  const actor = await findCaller(db, orgId, actorId);
  return actor ?? findCaller(db, orgId, (await listOwnerIds(db, orgId))[0] ?? actorId);
}

/** A part leaves the plan in the write that stores it, so two servers may work on one import. False once none is left. */
async function storeNextPart(
  writing: Writing,
  importer: Importer,
  modules: Modules,
): Promise<number | false> {
  const parts = writing.db.selectFrom('importParts').where('orgId', '=', writing.caller.organisation.id);
  const part = await parts.selectAll().orderBy('number').limit(1).executeTakeFirst();
  if (!part) return false;
  const steps = JSON.parse(part.steps) as unknown[];
  await importer.store(writing, steps, modules);
  await writing.db
    .deleteFrom('importParts')
    .where('orgId', '=', part.orgId)
    .where('number', '=', part.number)
    .execute();
  return steps.length;
}

/** Carries an import out if it was accepted, and otherwise drops it. */
export async function settleImport({ store, modules, now }: Services, { orgId, id }: Named): Promise<void> {
  let finish: NextPart<void> | undefined;
  for (let isOver = false; !isOver;) {
    isOver = await store.write({ orgId }, async (transaction) => {
      const { db } = transaction;
      const row = await db
        .selectFrom('imports')
        .selectAll()
        .where('orgId', '=', orgId)
        .where('id', '=', id)
        .executeTakeFirst();
      if (!row) return true;
      const importer = importers[row.kind];
      const caller = await findActor(db, row);
      if (caller && row.closing !== null && row.failures < MAX_FAILURES) {
        const writing = { ...transaction, caller, now: now(), madeAt: undefined };
        const stored = await storeNextPart(writing, importer, modules);
        if (stored === false) finish ??= importer.finish(JSON.parse(row.closing), modules);
        if (!finish || (await finish(writing)) === UNFINISHED) {
          const done = row.done + (stored || 0);
          await db
            .updateTable('imports')
            .set({ done, touchedAt: writing.now })
            .where('orgId', '=', orgId)
            .execute();
          return false;
        }
      }
      await db.deleteFrom('imports').where('orgId', '=', orgId).execute();
      return true;
    });
  }
}

/** Takes up what a restart cut short. One that keeps failing is given up, as it keeps other changes waiting. */
export async function settleAbandonedImports(services: Services): Promise<void> {
  const { store, now } = services;
  const rows = await store.db.selectFrom('imports').selectAll().execute();
  const errors: unknown[] = [];
  for (const row of rows) {
    const { orgId, id, touchedAt, closing, failures } = row;
    if (touchedAt > plusMs(now(), -ABANDONED_MS[closing === null ? 'checking' : 'accepted'])) continue;
    await settleImport(services, row).catch((error: unknown) => {
      errors.push(error);
      return store.write({ orgId }, ({ db }) =>
        db
          .updateTable('imports')
          .set({ failures: failures + 1 })
          .where('id', '=', id)
          .execute(),
      );
    });
  }
  if (errors.length > 0) throw errors[0];
}
