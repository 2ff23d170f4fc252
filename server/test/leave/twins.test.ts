import assert from 'node:assert/strict';
import { randomUUIDv7 } from 'node:crypto';
import { test } from 'node:test';
import { plusDays } from '@gig/core/days';
import { sharedSpan } from '@gig/core/dateSpans';
import { daysOf, daysWithin, totalDays } from '@gig/core/leave/counting';
import { employedParts } from '@gig/core/people/employment';
import { mayDecideFor, maySee } from '@gig/core/permissions';
import * as fc from 'fast-check';
import { readDaysUsed } from '../../src/modules/leave/daysUsed.ts';
import { listRequests } from '../../src/modules/leave/queries.ts';
import { serverForFile } from '../support/suite.ts';
import { ALL, assertSameIds, forRandomFirms, NOW, place, upTo } from '../support/twins.ts';

const server = await serverForFile();

// Few days, so that ends often meet.
const days = fc.nat(9).map((count) => plusDays('2026-06-01', count));
const plans = fc.record({
  requests: upTo(
    14,
    fc.record({
      person: place,
      startDate: days,
      marks: fc.array(fc.constantFrom('1', '1', '0'), { minLength: 1, maxLength: 5 }),
      halfDay: fc.boolean(),
      status: fc.constantFrom('pending', 'approved', 'approved'),
    }),
  ),
  /** For each person, the days on which they joined, left, came back and so on. */
  turns: fc.array(upTo(5, days), { minLength: 6, maxLength: 6 }),
  split: days,
});

function toEmployments(turns) {
  const inOrder = turns.toSorted();
  return inOrder.flatMap((fromDay, at) => (at % 2 === 0 ? { fromDay, toDay: inOrder[at + 1] ?? null } : []));
}

async function store(db, { orgId, members, personAt }, { requests, turns, split }) {
  const employmentsOf = new Map(members.map(({ id }, at) => [id, toEmployments(turns[at])]));
  for (const [memberId, employments] of employmentsOf)
    for (const employment of employments)
      await db
        .insertInto('memberSpells')
        .values({ ...employment, orgId, memberId })
        .execute();

  const leave = requests.map(({ person, marks, halfDay, ...request }) => ({
    ...request,
    id: randomUUIDv7(),
    memberId: personAt(person).id,
    endDate: plusDays(request.startDate, marks.length - 1),
    halfDay: halfDay && marks.length === 1,
    counted: marks.join(''),
  }));
  const fixed = { orgId, type: 'annual', reason: '', createdAt: NOW };
  for (const request of leave)
    await db
      .insertInto('leaveRequests')
      .values({ ...request, ...fixed, halfDay: Number(request.halfDay), days: daysOf(request) })
      .execute();
  return { leave, split, partsOf: (request) => employedParts(request, employmentsOf.get(request.memberId)) };
}

test('a list holds the requests that core lets the caller see or decide, and that touch its days', () =>
  forRandomFirms(server, {
    plans,
    store,
    async check(reading, { personOf }, { leave, split }) {
      const allowed = (rule) => leave.filter(({ memberId }) => rule(reading.caller, personOf(memberId)));
      const list = async (filter) => (await listRequests(reading, { ...filter, ...ALL })).items;
      assertSameIds(await list({}), allowed(maySee));
      assertSameIds(await list({ only: 'decidable' }), allowed(mayDecideFor));
      const span = { startDate: split, endDate: plusDays(split, 1) };
      assertSameIds(
        await list({ from: span.startDate, to: span.endDate }),
        allowed(maySee).filter((request) => sharedSpan(request, span)),
      );
    },
  }));

test('the days that the database sums, and the day on which somebody left, follow core’s cut at leaving', () =>
  forRandomFirms(server, {
    numRuns: 40,
    plans,
    store,
    async check(reading, { orgId }, { leave, split, partsOf }) {
      const { db, caller } = reading;
      const memberId = caller.member.id;
      const own = leave.filter((request) => request.memberId === memberId);
      const periods = [
        { startDate: '2026-06-02', endDate: plusDays(split, 1) },
        { startDate: plusDays(split, 2), endDate: '2026-06-12' },
      ];
      const requests = db.selectFrom('leaveRequests').where('memberId', '=', memberId);
      const used = await readDaysUsed(db, orgId, requests, periods);
      for (const [index, period] of periods.entries()) {
        const costs = own.flatMap((request) =>
          partsOf(request)
            .flatMap((part) => sharedSpan(part, period) ?? [])
            .map((part) => ({ days: daysWithin(request, part) })),
        );
        assert.equal(totalDays(used.filter((sum) => sum.period === index)), totalDays(costs));
      }

      for (const request of (await listRequests(reading, { memberId, ...ALL })).items) {
        const lastDay = partsOf(request).at(-1)?.endDate;
        if (request.status !== 'approved' || lastDay === request.endDate) assert.equal(request.leftOn, null);
        else assert.ok(lastDay ? request.leftOn === lastDay : request.leftOn < request.startDate);
      }
    },
  }));
