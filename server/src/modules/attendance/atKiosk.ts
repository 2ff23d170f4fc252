import { randomUUIDv7 } from 'node:crypto';
import { MAX_RECORD_MS } from '@gig/core/attendance/corrections';
import { SAME_RECORD_MS } from '@gig/core/attendance/joining';
import { judgeLateness } from '@gig/core/attendance/late';
import { isLongShift } from '@gig/core/attendance/longShift';
import { CLOCK_TOLERANCE_MS, timeOfPunch } from '@gig/core/attendance/punchTime';
import type {
  AttendanceRecord,
  BreakPress,
  Punch,
  StoredRecord,
  Warning,
} from '@gig/core/attendance/schemas';
import { attendanceServerMessages } from '@gig/core/attendance/serverMessages';
import { joinWarnings } from '@gig/core/attendance/standing';
import { invalidField, Refusal } from '@gig/core/errors';
import { commonServerMessages } from '@gig/core/serverMessages';
import { msBetween, plusMs, type Instant } from '@gig/core/zone';
import type { Writing } from '../../platform/http/context.ts';
import type { Modules } from '../../platform/module.ts';
import { storeBreak } from './breaks.ts';
import { openRecord } from './openWork.ts';
import { checkIn, checkOut } from './punches.ts';
import { recordsOf } from './queries.ts';
import { decodeRow, updateRecord } from './rows.ts';

// A kiosk names no record, as the person may have punched on a phone or another kiosk meanwhile. A press is for
// whichever record was running when it was made, and from there on it takes the phone's path.

type Source = NonNullable<Punch['kiosk']> & { isChecked: boolean };
type Times = Pick<Punch, 'at' | 'sentAt' | 'earlierSkewMs' | 'resent'>;
type Press = (Punch & { id?: string; action: 'in' | 'out' }) | (Times & Pick<BreakPress, 'action'>);

/** The last that the person began by `at`, unless it was long over. */
async function findRecordAt({ db, caller }: Writing, at: Instant): Promise<StoredRecord | undefined> {
  const row = await recordsOf(db, caller.member.id)
    .selectAll()
    .where('voided', '=', 0)
    // Two devices' clocks differ a little.
    .where('inAt', '<=', plusMs(at, CLOCK_TOLERANCE_MS))
    .where('inAt', '>=', plusMs(at, -MAX_RECORD_MS))
    .orderBy((eb) => eb('inAt', '<=', at), 'desc')
    .orderBy('inAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row && !(row.outAt && msBetween(row.outAt, at) > SAME_RECORD_MS) ? decodeRow(row) : undefined;
}

async function warn({ db }: Writing, record: StoredRecord, warning: Warning): Promise<StoredRecord> {
  const warnings = joinWarnings(record.warnings, [warning]);
  const marked = { ...record, warnings, needsReview: true };
  // When they came is not known, so neither is whether that was late.
  const warned = warning === 'no_checkin' ? judgeLateness(marked, []) : marked;
  await updateRecord(db, record, warned);
  return warned;
}

/** Checking in twice makes no second record, so the id has to be checked here. */
async function checkInOnce(writing: Writing, punch: Punch, id?: string): Promise<AttendanceRecord> {
  if (id && (await writing.db.selectFrom('attendance').select('id').where('id', '=', id).executeTakeFirst()))
    throw invalidField('id', commonServerMessages.idTaken);
  return checkIn(writing, { ...punch, id });
}

/** A record that has run too long had its check-out forgotten. It goes to review, and must not swallow the new shift. */
async function beginShift(
  writing: Writing,
  punch: Punch,
  id: string,
  modules: Modules,
): Promise<StoredRecord> {
  const { caller, now } = writing;
  const { at } = timeOfPunch(punch, now);
  const running = await findRecordAt(writing, at);
  if (running?.status === 'open' && isLongShift(running, at))
    await openRecord.close(writing, caller.member, { at: now }, modules);
  return checkInOnce(writing, punch, id);
}

/** With no record to end, it makes one of no length, so that a manager learns when the person left. */
async function endRecord(
  writing: Writing,
  punch: Punch,
  id: string,
  modules: Modules,
): Promise<StoredRecord> {
  const running = await findRecordAt(writing, timeOfPunch(punch, writing.now).at);
  if (running) return checkOut(writing, running.id, punch, modules);
  const begun = await checkInOnce(writing, punch, id);
  return warn(writing, await checkOut(writing, begun.id, punch, modules), 'no_checkin');
}

async function pressBreak(
  writing: Writing,
  press: Times & Pick<BreakPress, 'action'>,
  modules: Modules,
): Promise<StoredRecord> {
  const { at } = timeOfPunch(press, writing.now);
  const running = await findRecordAt(writing, at);
  if (!running) throw new Refusal('bad_transition', attendanceServerMessages.notCheckedIn);
  return storeBreak(writing, running.id, { action: press.action, at, earlierSkewMs: 0 }, modules);
}

function carryOut(writing: Writing, kiosk: Source, press: Press, modules: Modules): Promise<StoredRecord> {
  if (!('lat' in press)) return pressBreak(writing, press, modules);
  const { id = randomUUIDv7(), action, ...fields } = press;
  // Said outright, or a check-out would be shifted by the error of whichever device checked in.
  const punch = { ...fields, earlierSkewMs: fields.earlierSkewMs ?? 0, kiosk };
  return (action === 'in' ? beginShift : endRecord)(writing, punch, id, modules);
}

/** The caller is the person whom the kiosk acts for. They may have left since the press. */
export async function pressAtKiosk(
  writing: Writing,
  kiosk: Source,
  press: Press,
  modules: Modules,
): Promise<void> {
  const { caller, now } = writing;
  const record = await carryOut(writing, kiosk, press, modules);
  if (!kiosk.isChecked) await warn(writing, record, 'unchecked');
  if (caller.member.status !== 'active') await openRecord.close(writing, caller.member, { at: now }, modules);
}
