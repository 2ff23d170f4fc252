import assert from 'node:assert/strict';
import { randomUUIDv7 } from 'node:crypto';
import { test } from 'node:test';
import { mondayOf } from '@gig/core/days';
import { hasRole, mayDecideFor, maySee } from '@gig/core/permissions';
import { overlaps } from '@gig/core/time/spans';
import { isSubmittable } from '@gig/core/time/weeks';
import { dayIn, plusMs } from '@gig/core/zone';
import * as fc from 'fast-check';
import { readTimeHome } from '../../src/modules/time/home.ts';
import { listEntries, readNeighbours, toRow } from '../../src/modules/time/queries.ts';
import { listTimesheets } from '../../src/modules/time/timesheets.ts';
import { serverForFile } from '../support/suite.ts';
import { ALL, assertSameIds, forRandomFirms, NOW, place, upTo, ZONE } from '../support/twins.ts';

const server = await serverForFile();
const HOUR_MS = 3_600_000;

const plans = upTo(
  24,
  fc.record({
    person: place,
    branch: place,
    weeksAgo: fc.constantFrom(1, 2),
    hour: fc.nat(3),
    hours: fc.constantFrom(1, 2),
    state: fc.constantFrom('running', 'held', 'draft', 'submitted', 'submitted', 'approved', 'rejected'),
  }),
);

async function store(db, { orgId, personAt, branchAt }, drawn) {
  const entries = [];
  for (const { person, branch, weeksAgo, hour, hours, state } of drawn) {
    const [id, memberId] = [randomUUIDv7(), personAt(person).id];
    if (state === 'running' && entries.some((other) => other.memberId === memberId && !other.end)) continue;
    const start = plusMs(NOW, (hour - 12 - weeksAgo * 7 * 24) * HOUR_MS);
    const isTimer = state === 'running' || state === 'held';
    entries.push({
      id,
      groupId: id,
      orgId,
      memberId,
      branchId: branchAt(branch),
      day: dayIn(start, ZONE),
      timeZone: ZONE,
      start,
      end: state === 'running' ? null : plusMs(start, hours * HOUR_MS),
      breakMin: 0,
      minutes: isTimer ? 0 : hours * 60,
      held: state === 'held',
      note: '',
      status: isTimer ? 'draft' : state,
    });
    await db
      .insertInto('timeEntries')
      .values(toRow(entries.at(-1), {}))
      .execute();
  }
  return entries;
}

test('the lists and Home hold the entries and weeks that core lets the caller see and decide', () =>
  forRandomFirms(server, {
    plans,
    store,
    async check(reading, { personOf }, entries) {
      const { caller } = reading;
      const allowed = (rule) =>
        entries.filter((entry) => rule(caller, personOf(entry.memberId), entry.branchId));
      const { items } = await listEntries(reading, { from: '2026-05-01', to: '2026-06-30', ...ALL });
      assertSameIds(items, allowed(maySee));

      const submitted = allowed(mayDecideFor).filter(({ status }) => status === 'submitted');
      const weeks = new Set(submitted.map(({ memberId, day }) => `${memberId}/${mondayOf(day)}`));
      assert.equal((await readTimeHome(reading)).weeksToApprove, weeks.size);
      if (!hasRole(caller, 'manager')) return;
      const timesheets = await listTimesheets(reading, { status: 'submitted', ...ALL });
      assert.deepEqual(new Set(timesheets.items.map(({ id }) => id)), weeks);
    },
  }));

test('the database finds a neighbour, and a week to submit, exactly where core does', () =>
  forRandomFirms(server, {
    plans,
    store,
    async check(reading, _firm, entries) {
      const own = entries.filter(({ memberId }) => memberId === reading.caller.member.id);
      for (const entry of own.filter(({ end }) => end)) {
        const isOverlapped = own.some((other) => other !== entry && overlaps(entry, other));
        assert.equal((await readNeighbours(reading, entry)).length > 0, isOverlapped);
      }

      const weeksOf = (some) => new Set(some.map(({ day }) => mondayOf(day)));
      const faulty = weeksOf(own.filter(({ held, status }) => held || status === 'rejected'));
      const { toSubmit } = (await readTimeHome(reading)).countedWeeks;
      assert.deepEqual(new Set(toSubmit), weeksOf(own.filter(isSubmittable)).difference(faulty));
    },
  }));
