import { isDrafting } from '@gig/core/time/drafts';
import { isFinished } from '@gig/core/time/punched';
import type { Writing } from '../../platform/http/context.ts';
import type { ChangedRecord } from '../../platform/module.ts';
import { draftRecords, hasNeverHadHours } from '../time/index.ts';
import { listClosings } from './closings.ts';

/** A record that finished with no drafts gets them when its times are corrected, unless its pay was settled otherwise. */
export async function draftCorrectedRecord(writing: Writing, change: ChangedRecord): Promise<void> {
  const { person, before, after, isCorrection } = change;
  if (!isCorrection || !before || !isFinished(before) || !isFinished(after)) return;
  if (before.inAt === after.inAt && before.outAt === after.outAt) return;
  if (!isDrafting(writing.caller.organisation) || !(await hasNeverHadHours(writing, change))) return;

  const days = [before.day, after.day];
  const elsewhere = (await listClosings(writing)).filter(({ paidElsewhere }) => paidElsewhere);
  if (elsewhere.some(({ from, to }) => days.some((day) => from <= day && day <= to))) return;
  // By the date, as a waiver's id holds the times, which an earlier correction may have changed.
  const waiver = await writing.db
    .selectFrom('payWaivers')
    .select('id')
    .where('memberId', '=', person.id)
    .where('day', 'in', days)
    .executeTakeFirst();
  if (!waiver) await draftRecords(writing, person, [after.id]);
}
