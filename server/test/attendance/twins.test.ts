import assert from 'node:assert/strict';
import { randomUUIDv7 } from 'node:crypto';
import { test } from 'node:test';
import { blankRecord } from '@gig/core/attendance/punches';
import { flagNames, warningNames } from '@gig/core/attendance/schemas';
import { asOf, isFlagged, joinWarnings, openRange, withFlags } from '@gig/core/attendance/standing';
import { hasRole, mayDecideFor, maySee } from '@gig/core/permissions';
import { dayIn, plusMs } from '@gig/core/zone';
import * as fc from 'fast-check';
import { readAttendanceHome } from '../../src/modules/attendance/home.ts';
import { listRecords } from '../../src/modules/attendance/queries.ts';
import { attendanceReport } from '../../src/modules/attendance/report/section.ts';
import { insertRecord } from '../../src/modules/attendance/rows.ts';
import { summariseDay } from '../../src/modules/attendance/summary.ts';
import { serverForFile } from '../support/suite.ts';
import {
  ALL,
  assertSameIds,
  forRandomFirms,
  instantsAround,
  NOW,
  place,
  upTo,
  ZONE,
} from '../support/twins.ts';

const server = await serverForFile();
const TODAY = dayIn(NOW, ZONE);
const RANGE = openRange(TODAY, TODAY);

const few = (names) => fc.oneof(fc.constant([]), fc.subarray([...names], { maxLength: 2 }));
const plans = upTo(
  16,
  fc.record({
    person: place,
    branch: place,
    // A record goes stale after 16 hours, and the days began 23 and 47 hours ago.
    inAt: instantsAround(-1, -16, -16, -23, -47),
    end: fc.constantFrom('open', 'open', 'checkedOut', 'forgotten', 'voided'),
    flags: few(flagNames),
    warnings: fc.oneof(few(warningNames), fc.constant(['synced_late'])),
    needsReview: fc.boolean(),
  }),
);

/** Gives the records as core says that they stand now. */
async function store(db, { organisation, personAt, branchAt }, drawn) {
  const records = [];
  for (const { person, branch, inAt, end, flags, warnings, needsReview } of drawn) {
    const memberId = personAt(person).id;
    if (end === 'open' && records.some((other) => other.memberId === memberId && other.status === 'open'))
      continue;
    records.push({
      ...blankRecord(randomUUIDv7(), { member: personAt(person), organisation }, undefined, inAt),
      branchId: branchAt(branch),
      outAt: end === 'checkedOut' ? plusMs(inAt, 60_000) : null,
      status: end === 'open' ? 'open' : 'closed',
      flags: withFlags(flags, { no_checkout: end === 'forgotten' || end === 'voided' }),
      warnings: joinWarnings(warnings),
      voided: end === 'voided',
      needsReview: needsReview && end !== 'voided',
    });
    await insertRecord(db, records.at(-1));
  }
  return records.map((record) => asOf(record, NOW));
}

/** The records of each kind that core lets the caller see. */
function byKind(caller, { personOf }, records) {
  const may = (rule) => (record) => rule(caller, personOf(record.memberId), record.branchId);
  const all = records.filter(may(maySee));
  return {
    all,
    open: all.filter(({ status }) => status === 'open'),
    late: all.filter(({ flags }) => flags.includes('late')),
    flagged: all.filter((record) => !record.voided && isFlagged(record)),
    review: all.filter(({ needsReview }) => needsReview).filter(may(mayDecideFor)),
  };
}

const counts = ({ day, voided }) => day >= RANGE.from && !voided;

test('a list holds the records that core calls visible, open, late, flagged or to review', () =>
  forRandomFirms(server, {
    plans,
    store,
    async check(reading, firm, records) {
      for (const [kind, expected] of Object.entries(byKind(reading.caller, firm, records))) {
        const query = { ...RANGE, ...ALL, only: kind === 'all' ? undefined : kind, voided: 'include' };
        const inRange = expected.filter(({ day }) => day >= RANGE.from);
        assertSameIds((await listRecords(reading, query)).items, inRange, kind);
      }
    },
  }));

test('Home, the day’s summary and the report count the same records', () =>
  forRandomFirms(server, {
    plans,
    store,
    async check(reading, firm, records) {
      if (!hasRole(reading.caller, 'manager')) return;
      const { all, open, late, flagged, review } = byKind(reading.caller, firm, records);
      const { team } = await readAttendanceHome(reading);
      assert.deepEqual([team.checkedIn, team.toReview], [open.length, review.length]);

      const ofToday = (some) => some.filter(counts).filter(({ day }) => day === TODAY).length;
      assert.partialDeepStrictEqual(await summariseDay(reading, { day: TODAY }), {
        open: open.length,
        late: ofToday(late),
        flagged: ofToday(flagged),
      });

      const people = firm.members.map(({ id, ...member }) => ({ ...member, memberId: id }));
      assert.partialDeepStrictEqual(await attendanceReport.read({ ...reading, ...RANGE }, people), {
        lateArrivals: late.filter(counts).length,
        missingCheckOuts: all.filter(counts).filter(({ flags }) => flags.includes('no_checkout')).length,
      });
    },
  }));
