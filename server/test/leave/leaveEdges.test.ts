import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { plusDays } from '../../../core/src/days.ts';
import {
  allow,
  ask,
  balanceOf,
  decide,
  foundCrew,
  FRIDAY,
  JUNE,
  MONDAY,
  NOW,
  record,
  reread,
  SATURDAY,
  SUNDAY,
  TUESDAY,
} from '../support/leave.ts';
import { listen } from '../support/stream.ts';
import { serverForFile } from '../support/suite.ts';

const server = await serverForFile({ now: NOW });

const fallSick = (manager, { id }, startDate, endDate) =>
  manager.post(`leave-requests/${id}/sickness`, { startDate, endDate });
const calendarOf = async (person, range = JUNE) => (await person.get(`leave-calendar?${range}`)).items;
const fileOf = async (person, range = JUNE) => (await person.send('GET', `leave-calendar.ics?${range}`)).body;
const spansOf = (items) => items.map(({ startDate, endDate }) => [startDate, endDate]);
const requestsOf = async (person) =>
  (await person.get('leave-requests')).items.map(({ type, status, days }) => [type, status, days]);

test('sickness anywhere in a holiday changes nothing that a colleague reads, hears or exports', async () => {
  const { worker, colleague, manager, owner } = await foundCrew(server);
  const cases = [
    ['2026-07-06', 2, 3],
    ['2026-08-03', 0, 4],
    ['2026-08-31', 7, 11],
    ['2026-09-28', 0, 11],
  ];
  for (const [start, firstSick, lastSick] of cases) {
    const holiday = await record(manager, worker, start, plusDays(start, 11));
    const sick = [firstSick, lastSick].map((days) => plusDays(start, days));
    const ranges = [`from=${start}&to=2026-12-31`, `from=${sick[0]}&to=${sick[0]}`];
    const look = () =>
      Promise.all(
        ranges.flatMap((range) => [
          calendarOf(colleague, range),
          fileOf(colleague, range),
          fileOf(owner, range),
        ]),
      );
    const before = await look();
    const stream = await listen(server, colleague);
    await fallSick(manager, holiday, ...sick);
    await owner.patch('', { name: 'Harbour Guards' });
    await stream.next('org.changed');
    stream.close();
    assert.ok(stream.events.every(({ type }) => type === 'org.changed'));
    const unnamed = (seen) => JSON.stringify(seen).replaceAll(/Leave at [\w ]+/g, '');
    assert.equal(unnamed(await look()), unnamed(before));
  }
  assert.equal((await calendarOf(worker, 'from=2026-07-01&to=2026-07-31')).length, 3);
});

test('pieces are joined across a weekend, a holiday and a half day, however far from the range they lie', async () => {
  const { worker, colleague, manager, owner } = await foundCrew(server);
  await owner.post('holidays', { date: MONDAY, name: 'Fair' });
  const oldest = await record(manager, worker, '2026-06-17', '2026-08-31');
  await record(manager, worker, '2026-09-01', '2026-12-31', { type: 'sick' });
  await record(manager, worker, '2026-06-08', FRIDAY);
  await record(manager, worker, TUESDAY, TUESDAY, { type: 'sick', halfDay: true });
  await record(manager, worker, '2026-06-04', '2026-06-04');
  for (const day of [SATURDAY, TUESDAY, '2026-12-31']) {
    const items = await calendarOf(colleague, `from=${day}&to=${day}`);
    assert.deepEqual(
      items.map(({ id, startDate, endDate, halfDay }) => [id, startDate, endDate, halfDay]),
      [[oldest.id, '2026-06-08', '2026-12-31', false]],
    );
  }
  assert.equal((await calendarOf(colleague)).length, 2);
});

test('a manager sees an Owner’s sickness as a colleague does, also in the events about it', async () => {
  const { manager, owner, branch } = await foundCrew(server);
  await owner.patch(`members/${owner.id}`, { branchIds: [branch.id] });
  const holiday = await decide(owner, await ask(owner, FRIDAY, TUESDAY), 'approved');
  const sick = await fallSick(owner, holiday, TUESDAY, TUESDAY);
  const stream = await listen(server, manager);
  await owner.put(`leave-requests/${sick.id}/dates`, { startDate: TUESDAY, endDate: '2026-06-17' });
  assert.deepEqual((await stream.next('leave.changed')).ids, [holiday.id]);
  stream.close();
  assert.deepEqual(
    (await calendarOf(manager)).map(({ id, endDate, type }) => [id, endDate, type]),
    [[holiday.id, '2026-06-17', undefined]],
  );
});

test('sickness over a whole holiday makes it approved sick leave, and the history names what it was', async () => {
  const { worker, manager } = await foundCrew(server);
  const holiday = await record(manager, worker, FRIDAY, TUESDAY);
  await fallSick(manager, holiday, FRIDAY, TUESDAY);
  assert.deepEqual(await requestsOf(worker), [['sick', 'approved', 3]]);
  const { kind, formerType } = (await reread(worker, holiday)).history.at(-1);
  assert.deepEqual([kind, formerType, (await balanceOf(worker)).taken], ['turned_sick', 'annual', 0]);
});

test('sickness up to a Friday leaves no request of 0 days, and a sick weekend alone is refused', async () => {
  const { worker, manager } = await foundCrew(server);
  const holiday = await record(manager, worker, '2026-06-08', SUNDAY);
  await assert.rejects(fallSick(manager, holiday, SATURDAY, SUNDAY), { code: 'invalid' });
  await fallSick(manager, holiday, '2026-06-11', FRIDAY);
  assert.deepEqual(await requestsOf(worker), [
    ['annual', 'approved', 3],
    ['sick', 'approved', 2],
  ]);
});

test('a rejection with no version never undoes an approval, and a withdrawal never rejects a pending request', async () => {
  const { worker, manager, owner } = await foundCrew(server);
  const request = await ask(worker);
  const comment = 'Short of people';
  await assert.rejects(decide(owner, request, 'rejected', { comment, withdraw: true }), {
    code: 'bad_transition',
  });
  const { version } = await decide(manager, request, 'approved');
  await assert.rejects(decide(owner, request, 'rejected', { comment }), {
    code: 'bad_transition',
    message: 'Mina Patel has already approved Wes Amari’s request.',
  });
  assert.equal((await decide(owner, request, 'rejected', { comment, version })).status, 'rejected');
});

test('a leaver’s leave ends on their last day, on the calendar and in the file, and none is approved', async () => {
  const { worker, colleague, manager } = await foundCrew(server);
  await record(manager, worker, '2026-06-04', FRIDAY);
  await record(manager, worker, '2026-06-22');
  const pending = await ask(worker, '2026-06-29');
  await manager.patch(`members/${worker.id}`, { status: 'deactivated' });
  for (const person of [manager, colleague])
    assert.deepEqual(spansOf(await calendarOf(person)), [['2026-06-04', '2026-06-08']]);
  assert.deepEqual((await fileOf(manager)).match(/DTEND.*/g), ['DTEND;VALUE=DATE:20260609']);
  await assert.rejects(decide(manager, pending, 'approved'), { code: 'bad_transition' });
  // The first release left such requests pending.
  await server.services.store.write({ orgId: pending.orgId }, ({ db }) =>
    db.updateTable('leaveRequests').set({ status: 'pending' }).where('id', '=', pending.id).execute(),
  );
  await assert.rejects(decide(manager, pending, 'approved'), { message: /has left/ });
});

test('an approval that runs past the day on which somebody left names that day, until they are back', async () => {
  const { worker, manager, owner } = await foundCrew(server);
  await record(manager, worker, '2026-06-01');
  await record(manager, worker, '2026-06-08', FRIDAY);
  await record(manager, worker, '2026-06-22');
  await ask(worker, '2026-06-29');
  async function leftOnAfter(status) {
    await owner.patch(`members/${worker.id}`, { status });
    return (await manager.get('leave-requests')).items.map(({ leftOn }) => leftOn);
  }
  assert.deepEqual(await leftOnAfter('deactivated'), [null, '2026-06-08', '2026-06-08', null]);
  assert.deepEqual(await leftOnAfter('active'), [null, null, null, null]);
});

test('a request that is sent again under its id replaces itself, until somebody else has acted on it', async () => {
  const { worker, colleague, manager } = await foundCrew(server);
  const same = { id: randomUUID(), replace: true };
  const first = await ask(worker, FRIDAY, MONDAY, same);
  assert.deepEqual(await ask(worker, FRIDAY, MONDAY, same), first);
  await ask(worker, FRIDAY, TUESDAY, { ...same, type: 'unpaid' });
  assert.deepEqual(await requestsOf(worker), [['unpaid', 'pending', 3]]);
  await assert.rejects(decide(manager, first, 'approved', { version: first.version }), {
    code: 'version_conflict',
  });
  await assert.rejects(ask(colleague, FRIDAY, FRIDAY, same), { status: 400 });
  await decide(manager, first, 'approved');
  await assert.rejects(ask(worker, FRIDAY, '2026-06-19', same), { code: 'bad_transition' });

  const recorded = { id: randomUUID(), replace: true };
  await record(manager, colleague, FRIDAY, FRIDAY, recorded);
  assert.equal((await record(manager, colleague, FRIDAY, MONDAY, recorded)).days, 2);
  await assert.rejects(record(manager, worker, '2026-06-22', '2026-06-22', recorded), { code: 'invalid' });
});

test('dates, allowances, work weeks and holidays refuse an edit over somebody else’s, and give their value', async () => {
  const { worker, manager, owner } = await foundCrew(server);
  const clashes = (saving, theirs) => assert.rejects(saving, { code: 'version_conflict', theirs });
  const { id } = await record(manager, worker, FRIDAY, TUESDAY);
  const until = (endDate) => ({ startDate: FRIDAY, endDate, halfDay: false, halfDayPart: null });
  const move = (endDate, seenEnd) =>
    manager.put(`leave-requests/${id}/dates`, { ...until(endDate), seen: { dates: until(seenEnd) } });
  await move(MONDAY, TUESDAY);
  await clashes(move('2026-06-17', TUESDAY), { dates: until(MONDAY) });
  assert.equal((await move('2026-06-17', MONDAY)).days, 4);

  await allow(owner, 20, { seen: { days: null } });
  await clashes(allow(owner, 25, { seen: { days: null } }), { days: 20 });
  const setWeek = (weekdays) =>
    owner.put('work-weeks', { memberId: worker.id, weekdays, seen: { weekdays: null } });
  await setWeek([6, 7]);
  await clashes(setWeek([1]), { weekdays: [6, 7] });

  const holiday = await owner.post('holidays', { date: MONDAY, name: 'Fair' });
  const change = (body) => owner.put(`holidays/${holiday.id}`, body);
  await change({ date: TUESDAY, seen: { date: MONDAY } });
  await clashes(change({ date: FRIDAY, seen: { date: MONDAY } }), { date: TUESDAY });
  assert.deepEqual(await change({ name: 'Regatta', seen: { name: 'Fair' } }), {
    id: holiday.id,
    date: TUESDAY,
    name: 'Regatta',
    branchIds: [],
  });
});

test('the calendar file ends its last line, escapes its name, and holds a component when nobody is away', async () => {
  const { worker, manager, owner } = await foundCrew(server);
  await owner.patch('', { name: 'Lee, Jo; A\\B' });
  const empty = await fileOf(manager);
  assert.ok(empty.includes('\r\nX-WR-CALNAME:Leave at Lee\\, Jo\\; A\\\\B\r\nBEGIN:VTIMEZONE\r\n'));
  assert.ok(empty.endsWith('\r\nEND:VTIMEZONE\r\nEND:VCALENDAR\r\n'));
  await record(manager, worker, FRIDAY);
  assert.ok((await fileOf(manager)).endsWith('\r\nEND:VEVENT\r\nEND:VCALENDAR\r\n'));
});

test('a person has at most 100 pending requests, and a change of the work week recounts them all', async () => {
  const { worker, owner } = await foundCrew(server);
  const weeks = Array.from({ length: 100 }, (_, index) => plusDays(MONDAY, 7 * index));
  const [first] = await Promise.all(weeks.map((monday) => ask(worker, monday, plusDays(monday, 6))));
  await assert.rejects(ask(worker), { message: /100 pending requests/ });
  await owner.put('work-weeks', { weekdays: [6, 7] });
  const { items } = await worker.get('leave-requests?limit=100');
  assert.deepEqual(new Set(items.map(({ days, version }) => `${days} ${version}`)), new Set(['2 2']));
  const { countedDates, history } = await reread(worker, first);
  assert.deepEqual(countedDates, ['2026-06-20', '2026-06-21']);
  assert.deepEqual([history[1].kind, history[1].days, history[1].actorId], ['recounted', 2, owner.id]);
});
