import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { plusDays } from '@gig/core/days';
import { notFound } from '@gig/core/errors';
import { checkIn, checkOut } from '../support/attendance.ts';
import { ask, balanceOf, foundCrew, record, reread } from '../support/leave.ts';
import { serverForFile } from '../support/suite.ts';

const server = await serverForFile();
beforeEach(() => server.setClock('2026-06-01T07:00:00Z'));

const FIVE_DAYS = [1, 2, 3, 4, 5];
const noticesOf = async (person) =>
  (await person.get('notices')).items.filter(({ kind }) => kind === 'leave.recounted');

async function marksOf(person, from, to) {
  const { items } = await person.get(`working-days?memberId=${person.id}&from=${from}&to=${to}`);
  return items[0].marks;
}

test('a Monday and Tuesday worker goes to five days from 1 July: June stays 2 of 2, and 3 to 7 August becomes 5 days', async () => {
  const { owner, manager, worker } = await foundCrew(server);
  await owner.put('work-weeks', { memberId: worker.id, weekdays: [1, 2] });
  for (const day of ['2026-06-01', '2026-06-02']) {
    server.setClock(`${day}T09:00:00Z`);
    const punch = await checkIn(server, worker);
    server.setClock(`${day}T17:00:00Z`);
    await checkOut(server, worker, punch);
  }
  const leave = await record(manager, worker, '2026-08-03', '2026-08-07');
  assert.equal(leave.days, 2);

  server.setClock('2026-06-20T09:00:00Z');
  await owner.put('work-weeks', { memberId: worker.id, weekdays: FIVE_DAYS, fromDate: '2026-07-01' });
  const { byMember } = (await owner.get('reports?from=2026-06-01&to=2026-06-07')).attendance;
  const { attended, expected } = byMember.find(({ memberId }) => memberId === worker.id);
  assert.deepEqual([attended, expected], [2, 2]);
  const { days, history } = await reread(worker, leave);
  assert.deepEqual([days, history.at(-1).kind, history.at(-1).days], [5, 'recounted', 5]);
  assert.deepEqual(
    (await noticesOf(worker)).map(({ subjectId }) => subjectId),
    [leave.id],
  );
});

test('a holiday added on 8 July makes 6 to 10 July 4 days, and one on a day that is past changes nothing', async () => {
  const { owner, manager, worker, colleague } = await foundCrew(server);
  const approved = await record(manager, worker, '2026-07-06', '2026-07-10');
  const pending = await ask(colleague, '2026-07-06', '2026-07-10');
  const days = async () => [(await reread(owner, approved)).days, (await reread(owner, pending)).days];
  const holiday = await owner.post('holidays', { date: '2026-07-08', name: 'Regatta' });
  assert.deepEqual(await days(), [4, 4]);
  assert.deepEqual([(await noticesOf(worker)).length, (await noticesOf(colleague)).length], [1, 0]);

  server.setClock('2026-07-09T09:00:00Z');
  await owner.delete(`holidays/${holiday.id}`);
  await owner.post('holidays', { date: '2026-07-06', name: 'Fair' });
  assert.deepEqual(await days(), [4, 4]);
  await owner.post('holidays', { date: '2026-07-09', name: 'Today' });
  assert.deepEqual((await reread(owner, approved)).countedDates, ['2026-07-06', '2026-07-07', '2026-07-10']);
  assert.equal((await balanceOf(worker)).taken, 3);
});

test('a week holds from its first day until the next, and changing it back removes it', async () => {
  const { owner, worker } = await foundCrew(server);
  const fortnight = () => marksOf(worker, '2026-06-01', '2026-06-14');
  await owner.put('work-weeks', { weekdays: [6], fromDate: '2026-06-10' });
  await owner.put('work-weeks', { weekdays: [], fromDate: '2026-06-03' });
  assert.equal(await fortnight(), '11000000000010');
  await owner.put('work-weeks', { memberId: worker.id, weekdays: [1, 4], fromDate: '2026-06-04' });
  await owner.delete(`work-weeks/${worker.id}?fromDate=2026-06-11`);
  assert.equal(await fortnight(), '11010001000010');

  for (let press = 0; press < 2; press += 1)
    await owner.delete(`work-weeks/${worker.id}?fromDate=2026-06-11`);
  await owner.put('work-weeks', { weekdays: FIVE_DAYS, fromDate: '2026-06-03' });
  const { weekdays, personalWeeks, weeks } = await worker.get('work-calendar');
  assert.deepEqual([weekdays, personalWeeks], [FIVE_DAYS, []]);
  assert.deepEqual(weeks.map(({ fromDate }) => fromDate).sort(), ['2026-06-04', '2026-06-10', '2026-06-11']);
  await assert.rejects(
    owner.put('work-weeks', { weekdays: [1], fromDate: '2026-06-12', seen: { weekdays: FIVE_DAYS } }),
    {
      code: 'version_conflict',
    },
  );
  await assert.rejects(owner.put('work-weeks', { weekdays: [1], fromDate: '2026-06-31' }), {
    code: 'invalid',
  });
});

test('working days are given only for people whom the caller may see', async () => {
  const { manager, worker, colleague } = await foundCrew(server);
  const week = 'working-days?from=2026-06-01&to=2026-06-07';
  assert.deepEqual((await worker.get(week)).items, [{ memberId: worker.id, marks: '1111100' }]);
  assert.equal((await manager.get(week)).items.length, 3);
  await assert.rejects(worker.get(`${week}&memberId=${colleague.id}`), { code: 'not_found' });
  await assert.rejects(manager.get('working-days?from=2026-01-01&to=2026-12-31'), { code: 'invalid' });
});

test('a recount that was cut short is finished by a timed job', async (t) => {
  const { owner, manager, worker } = await foundCrew(server);
  const mondays = Array.from({ length: 16 }, (_, index) => plusDays('2026-06-08', 7 * index));
  await Promise.all(mondays.map((monday) => record(manager, worker, monday)));
  const { store } = server.services;
  const write = store.write;
  const failing = t.mock.method(store, 'write', (...given) =>
    failing.mock.callCount() === 0 ? write(...given) : Promise.reject(notFound()),
  );
  await assert.rejects(owner.put('work-weeks', { weekdays: [2] }));
  failing.mock.restore();
  const left = async () => (await worker.get('leave-requests')).items.filter(({ days }) => days > 0).length;
  assert.equal(await left(), 1);

  server.setClock('2026-06-01T07:06:00Z');
  await server.runJobs();
  assert.equal(await left(), 0);
  assert.deepEqual(await server.db.selectFrom('leaveRecounts').selectAll().execute(), []);
});
