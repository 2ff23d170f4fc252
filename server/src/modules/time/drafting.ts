import { MINUTE_MS } from '@gig/core/days';
import { isSame } from '@gig/core/edits';
import { payOf } from '@gig/core/orgs/paySettings';
import type { Member } from '@gig/core/people/schemas';
import { TOLERANCE_MINUTES } from '@gig/core/time/comparison';
import { isDrafting, type Ledger } from '@gig/core/time/drafts';
import { takesTime } from '@gig/core/time/entries';
import { draftAfresh, followEntry, followRecord, stretchesOfChange } from '@gig/core/time/following';
import { isFinished, stretchOf } from '@gig/core/time/punched';
import type { TimeEntry } from '@gig/core/time/schemas';
import type { Stretch } from '@gig/core/time/spans';
import { plusMs } from '@gig/core/zone';
import { prepared } from '../../platform/db/prepared.ts';
import type { Writing } from '../../platform/http/context.ts';
import type { ChangedRecord } from '../../platform/module.ts';
import { fromRow, recordsOf } from '../attendance/index.ts';
import { announceEntries } from './history.ts';
import { followsOtherBranch, readLedger } from './ledger.ts';
import { LONGER_THAN_A_PIECE_MS, toRow, untouched } from './queries.ts';
import type { DraftedRecordRow, TimeEntryRow } from './tables.ts';

/** An id that is taken, as only a client's own choice of ids can cause, must not fail a check-out. */
const insertDraft = prepared((db, row: TimeEntryRow) =>
  db
    .insertInto('timeEntries')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doNothing()),
);

const deleteDraft = prepared((db, { id }: { id: string }) =>
  db.deleteFrom('timeEntries').where('id', '=', id),
);

const storeSkips = prepared((db, row: DraftedRecordRow) =>
  db
    .insertInto('draftedRecords')
    .values(row)
    .onConflict((conflict) => conflict.column('recordId').doUpdateSet({ skips: row.skips })),
);

function missingFrom(others: readonly TimeEntry[], entries: readonly TimeEntry[]): TimeEntry[] {
  const byId = new Map(others.map((other) => [other.id, other]));
  return entries.filter((entry) => entry !== byId.get(entry.id) && !isSame(entry, byId.get(entry.id)));
}

/** Applies a rule to the ledger around these stretches, and stores the difference. False if it is too large to read. */
async function changeLedger(
  writing: Writing,
  person: Member,
  changed: readonly Stretch[],
  rule: (ledger: Ledger) => Ledger,
): Promise<boolean> {
  const { db, caller } = writing;
  const before = await readLedger(db, person.id, changed, payOf(caller.organisation));
  if (!before) return false;
  const after = rule(before);

  for (const [index, { id, orgId, skips }] of after.records.entries()) {
    if (!isSame(skips, before.records[index]?.skips))
      await storeSkips(db, { recordId: id, orgId, skips: JSON.stringify(skips) });
  }
  const [gone, made] = [
    missingFrom(after.entries, before.entries),
    missingFrom(before.entries, after.entries),
  ];
  for (const { id } of gone) await deleteDraft(db, { id });
  for (const draft of made) await insertDraft(db, toRow(draft, caller.organisation));
  announceEntries(writing, person, [...gone, ...made]);
  return true;
}

/**
 * Typed hours name no record. When the one under them is moved or voided they are tied to it, as an edited draft is, and
 * so are still held against it. Otherwise a shift that is moved to another day would be paid on both.
 */
async function tieTypedHours({ db }: Writing, { person, before, after }: ChangedRecord): Promise<void> {
  if (!before || before.voided) return;
  const isMoved = before.inAt !== after.inAt || (!!before.outAt && before.outAt !== after.outAt);
  if (!isMoved && !after.voided) return;
  const was = stretchOf({
    ...before,
    outAt: before.outAt ?? plusMs(before.inAt, TOLERANCE_MINUTES * MINUTE_MS),
  });
  const typed = db
    .selectFrom('timeEntries')
    .select('groupId')
    .where('memberId', '=', person.id)
    .where('start', '>=', plusMs(was.start, -LONGER_THAN_A_PIECE_MS))
    .where('start', '<', was.end)
    .where('end', '>', was.start)
    .where('recordId', 'is', null);
  await db
    .updateTable('timeEntries')
    .set({ recordId: after.id, edited: 1 })
    .where('memberId', '=', person.id)
    .where('groupId', 'in', typed)
    .execute();
}

export async function followChangedRecord(writing: Writing, change: ChangedRecord): Promise<void> {
  const {
    db,
    caller: { organisation },
  } = writing;
  const { person, before, after } = change;
  await tieTypedHours(writing, change);
  const drafts = isDrafting(organisation);
  // Only a record that had a check-out before can have drafts from when drafting was on.
  if (!drafts && !before?.outAt) return;
  const stretches = stretchesOfChange(change);
  // A check-out in its check-in's minute can add only travel. So tapping in and out does not read the day each time.
  const isEmpty = before?.status === 'open' && stretches.some(({ start, end }) => start === end);
  if (isEmpty && !(await followsOtherBranch(db, after))) {
    await storeSkips(db, { recordId: after.id, orgId: after.orgId, skips: '[]' });
    return;
  }
  await changeLedger(writing, person, stretches, (ledger) =>
    followRecord(ledger, change, drafts, payOf(organisation)),
  );
}

/** Call it once the entry's pieces have been replaced. */
export async function followChangedEntry(
  writing: Writing,
  person: Member,
  before: readonly TimeEntry[],
  after: readonly TimeEntry[],
): Promise<void> {
  const { db, caller } = writing;
  const rule = (ledger: Ledger): Ledger => followEntry(ledger, before, after, payOf(caller.organisation));
  if (await changeLedger(writing, person, [...before, ...after].filter(takesTime), rule)) return;
  // No minute may count twice. What else these drafts held shows as a difference from the punches.
  for (const { start, end } of after.filter(takesTime)) {
    const drafts = db.deleteFrom('timeEntries').where('memberId', '=', person.id).where(untouched);
    await drafts.where('start', '<', end).where('end', '>', start).execute();
  }
}

/** Drafts whatever of these records no entry covers, also for those of the past. It does no access check. */
export async function draftRecords(
  writing: Writing,
  person: Member,
  recordIds: readonly string[],
): Promise<void> {
  const { db, caller, now } = writing;
  if (recordIds.length === 0) return;
  const rows = await recordsOf(db, person.id).selectAll().where('id', 'in', recordIds).execute();
  for (const record of rows.map((row) => fromRow(row, now)).filter(isFinished)) {
    await changeLedger(writing, person, [stretchOf(record)], (ledger) =>
      draftAfresh(ledger, record, payOf(caller.organisation)),
    );
  }
}

/** Whether the record has never drafted, and has no other hours where it was or where it is. */
export async function hasNeverHadHours({ db }: Writing, change: ChangedRecord): Promise<boolean> {
  const { person, after } = change;
  const drafted = db.selectFrom('draftedRecords').select('recordId').where('recordId', '=', after.id);
  if (await drafted.executeTakeFirst()) return false;
  const entry = await db
    .selectFrom('timeEntries')
    .select('id')
    .where('memberId', '=', person.id)
    .where((eb) =>
      eb.or([
        eb('recordId', '=', after.id),
        ...stretchesOfChange(change).map(({ start, end }) =>
          eb.and([
            eb('start', '<', end),
            eb('end', '>', start),
            eb.or([eb('recordId', 'is', null), eb.not(untouched)]),
          ]),
        ),
      ]),
    )
    .limit(1)
    .executeTakeFirst();
  return !entry;
}
