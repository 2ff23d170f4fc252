import { judgeLength } from '@gig/core/attendance/longShift';
import { placeAgain, type Rota } from '@gig/core/attendance/placing';
import type { StoredRecord } from '@gig/core/attendance/schemas';
import { raisesDoubt } from '@gig/core/attendance/standing';
import { plusDays } from '@gig/core/days';
import type { DayRange } from '@gig/core/fields';
import { aroundDays } from '../../platform/db/planning.ts';
import type { Writing } from '../../platform/http/context.ts';
import type { DueChange, MoreToDo } from '../../platform/module.ts';
import { readMembers } from '../people/index.ts';
import { countEvents } from './history.ts';
import { withLateness } from './neighbours.ts';
import { recordsOf } from './queries.ts';
import { datesAround, readRota } from './rota.ts';
import { announceRecord, decodeRow, updateRecord } from './rows.ts';

// A shift can be given, moved or taken away after the check-in, and leave approved after it. The record's times never
// change for that: only what they are set against.

/** They keep each write short, so that check-ins do not wait behind it. */
const PEOPLE_PER_PART = 10;
const RECORDS_PER_PERSON = 20;

/** A record that was to review for its length alone no longer is, once the schedule explains that. */
async function withLength({ db }: Writing, placed: StoredRecord): Promise<StoredRecord> {
  const record = judgeLength(placed);
  const isExplained = record.warnings.length < placed.warnings.length && !raisesDoubt(record);
  return isExplained && (await countEvents(db, record.id, 'check_out_kept')) === 0
    ? { ...record, needsReview: false }
    : record;
}

const PLACE = ['shiftId', 'day', 'dueAt', 'dueUntil', 'unscheduled', 'excused'] as const;

/** Gives the records that changed. They must come earliest first, as an earlier one decides whether a later is late. */
async function placeRecords(
  writing: Writing,
  records: readonly StoredRecord[],
  rota: Rota,
): Promise<StoredRecord[]> {
  const changed: StoredRecord[] = [];
  for (const stored of records) {
    let record = placeAgain(stored, rota, writing.now);
    const isInPlace = PLACE.every((name) => record[name] === stored[name]);
    if (isInPlace && changed.length === 0) continue;
    if (record.dueUntil !== stored.dueUntil) record = await withLength(writing, record);
    record = await withLateness(writing.db, record);
    if (isInPlace && record.flags.length === stored.flags.length) continue;
    await updateRecord(writing.db, stored, record);
    changed.push(record);
  }
  return changed;
}

interface Left {
  memberId: string;
  /** Their records up to this check-in are done. */
  after?: Pick<StoredRecord, 'inAt' | 'id'>;
}

async function placeNext(writing: Writing, days: DayRange, left: Left[]): Promise<MoreToDo | undefined> {
  const { db, caller } = writing;
  for (const { memberId, after } of left.splice(0, PEOPLE_PER_PART)) {
    let chosen = recordsOf(db, memberId).selectAll().where(aroundDays('inAt', days));
    if (after)
      chosen = chosen.where(({ eb, refTuple, tuple }) =>
        eb(refTuple('inAt', 'id'), '>', tuple(after.inAt, after.id)),
      );
    const records = (await chosen.orderBy('inAt').orderBy('id').limit(RECORDS_PER_PERSON).execute()).map(
      decodeRow,
    );
    const [first, last] = [records[0], records.at(-1)];
    if (!first || !last) continue;
    if (records.length === RECORDS_PER_PERSON) left.push({ memberId, after: last });

    const changed = await placeRecords(
      writing,
      records,
      await readRota(writing, memberId, datesAround(first.inAt, last.inAt)),
    );
    const [person] = changed.length > 0 ? await readMembers(db, caller.organisation.id, [memberId]) : [];
    if (person) for (const record of changed) announceRecord(writing, person, record);
  }
  return left.length > 0 ? (next) => placeNext(next, days, left) : undefined;
}

export async function placeRecordsAgain(
  writing: Writing,
  { memberIds, from, to }: DueChange,
): Promise<MoreToDo | undefined> {
  const { db, caller, now } = writing;
  if (memberIds?.length === 0) return undefined;
  // A record from the night before may run into the first of these dates.
  const days = { from: plusDays(from, -1), to: to ?? datesAround(now, now).to };
  let people = db
    .selectFrom('members')
    .select('id as memberId')
    .where('orgId', '=', caller.organisation.id)
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('attendance')
          .select('inAt')
          .whereRef('memberId', '=', 'members.id')
          .where(aroundDays('inAt', days)),
      ),
    );
  if (memberIds) people = people.where('id', 'in', memberIds);
  return placeNext(writing, days, await people.execute());
}
