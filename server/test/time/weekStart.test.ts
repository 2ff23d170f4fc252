import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eachDay } from '@gig/core/days';
import { foundCompany } from '../support/company.ts';
import { serverForFile } from '../support/suite.ts';
import { at, log, MONDAY, NOW } from '../support/time.ts';

const server = await serverForFile({ now: NOW });

const [MONDAY_BEFORE, SUNDAY] = ['2026-06-01', '2026-06-07'];

async function aTeam() {
  const { owner, hire } = await foundCompany(server);
  return { owner, worker: await hire('worker') };
}

const startWeeksOn = (owner, weekStartsOn) => owner.patch('', { pay: { weekStartsOn } });
const weeksOf = async (owner, status) =>
  (await owner.get(`timesheets?status=${status}`)).items.map(({ weekStart, minutes }) => [
    weekStart,
    minutes / 60,
  ]);

test('a 48-hour week from Sunday is one week, also for hours that were logged before the day was chosen', async () => {
  const { owner, worker } = await aTeam();
  for (const day of eachDay(SUNDAY, '2026-06-09')) await log(worker, '09:00', '17:00', { day });
  await log(owner, '09:00', '17:00', { day: '2026-06-10', memberId: worker.id, reason: 'Forgot' });
  await startWeeksOn(owner, 7);
  for (const day of ['2026-06-11', '2026-06-12']) await log(worker, '09:00', '17:00', { day });

  assert.partialDeepStrictEqual((await worker.get('home')).time, { weekStart: SUNDAY, minutes: 48 * 60 });
  assert.equal((await owner.get('reports?from=2026-06-01&to=2026-06-30')).time.unsubmittedWeeks, 1);
  await assert.rejects(worker.post('timesheets/submit', { weekStart: MONDAY }), {
    fields: { weekStart: 'This organisation’s weeks do not start on that day.' },
  });
  await worker.post('timesheets/submit', { weekStart: SUNDAY });
  assert.deepEqual(await weeksOf(owner, 'submitted'), [[SUNDAY, 48]]);
  const history = await worker.get(`timesheets/history?weekStart=${SUNDAY}`);
  assert.deepEqual(
    history.items.map(({ kind }) => kind),
    ['submitted', 'added'],
  );
});

test('a week that was submitted stays as it was cut, and a short one leads to the new first day', async () => {
  const { owner, worker } = await aTeam();
  for (const day of ['2026-05-25', '2026-05-31', MONDAY_BEFORE, SUNDAY, MONDAY])
    await log(worker, '09:00', '17:00', { day });
  await worker.post('timesheets/submit', { weekStart: '2026-05-25' });
  await startWeeksOn(owner, 7);

  assert.deepEqual(await weeksOf(owner, 'submitted'), [['2026-05-25', 16]]);
  assert.deepEqual(await weeksOf(owner, 'draft'), [
    [SUNDAY, 16],
    [MONDAY_BEFORE, 8],
  ]);
  assert.equal((await worker.post('timesheets/submit', { weekStart: MONDAY_BEFORE })).items.length, 1);
});

test('a week whose rejected hours were changed into drafts again stays as it was cut', async () => {
  const { owner, worker } = await aTeam();
  const entry = await log(worker, '09:00', '17:00', { day: SUNDAY });
  await worker.post('timesheets/submit', { weekStart: MONDAY_BEFORE });
  await owner.post('timesheets/review', { entryIds: [entry.id], status: 'rejected' });
  await worker.patch(`time-entries/${entry.id}`, { breakMin: 60 });
  await startWeeksOn(owner, 7);
  assert.deepEqual(await weeksOf(owner, 'draft'), [[MONDAY_BEFORE, 7]]);
});

test('a submission that waited on a phone while the first day changed submits the dates that it showed', async () => {
  for (const isNamed of [true, false]) {
    const { owner, worker } = await aTeam();
    const shown = [
      await log(worker, '09:00', '17:00', { day: MONDAY_BEFORE }),
      await log(worker, '09:00', '17:00', { day: SUNDAY }),
    ];
    await log(worker, '09:00', '17:00');
    await startWeeksOn(owner, 7);
    const seen = isNamed ? { groupIds: shown.map(({ id }) => id), minutes: 960 } : undefined;
    await worker.post(
      'timesheets/submit',
      { weekStart: MONDAY_BEFORE, seen },
      { 'made-at': at('18:00', SUNDAY) },
    );
    assert.deepEqual(await weeksOf(owner, 'submitted'), [
      ['2026-05-31', 8],
      [SUNDAY, 8],
    ]);
    assert.deepEqual(await weeksOf(owner, 'draft'), [[SUNDAY, 8]]);
  }
});

test('a night out of a short week is submitted only as far as that week goes', async () => {
  const { owner, worker } = await aTeam();
  await log(worker, '09:00', '17:00', { day: '2026-05-25' });
  await worker.post('timesheets/submit', { weekStart: '2026-05-25' });
  await startWeeksOn(owner, 7);
  const night = await log(worker, '22:00', '06:00', { day: '2026-06-06', end: at('06:00', SUNDAY) });
  const seen = { groupIds: [night.id], minutes: 120, weekEnd: '2026-06-06' };
  await worker.post('timesheets/submit', { weekStart: MONDAY_BEFORE, seen });
  assert.deepEqual(await weeksOf(owner, 'draft'), [[SUNDAY, 6]]);
});

test('a new first day changes nobody’s past working days, and cuts a schedule that is begun later', async () => {
  const { owner, worker } = await aTeam();
  const planOn = (planner, { id }, day) =>
    planner.post('shifts', { memberId: id, start: at('09:00', day), end: at('17:00', day), published: true });
  const marksOf = async (viewer, { id }, from, to) =>
    (await viewer.get(`working-days?memberId=${id}&from=${from}&to=${to}`)).items[0].marks;
  for (const day of ['2026-05-31', '2026-06-28']) await planOn(owner, worker, day);
  const past = await marksOf(owner, worker, '2026-05-25', SUNDAY);
  assert.equal(past, '00000011111100');
  for (const first of [7, 3, 7]) {
    await startWeeksOn(owner, first);
    assert.equal(await marksOf(owner, worker, '2026-05-25', SUNDAY), past);
  }
  const bySunday = await marksOf(owner, worker, '2026-06-22', '2026-07-05');
  assert.equal(bySunday, '11111010000000');

  const fresh = await aTeam();
  await startWeeksOn(fresh.owner, 7);
  await planOn(fresh.owner, fresh.worker, '2026-05-31');
  assert.equal(await marksOf(fresh.owner, fresh.worker, '2026-05-25', SUNDAY), bySunday);
});
