import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { HOUR_MS } from '@gig/core/days';
import { editBetween } from '@gig/core/edits';
import { guardedSite, moveThrough, roundLines, roundsOf } from '../support/rounds.ts';
import { serverForFile } from '../support/suite.ts';

const FRIDAY_EVENING = '2026-06-12T18:00:00.000Z';
const server = await serverForFile({ now: FRIDAY_EVENING });
beforeEach(() => server.setClock(FRIDAY_EVENING));

const change = (person, series, changes) => person.patch(`task-series/${series.id}`, changes);

async function dueInAWeekOf(times) {
  server.setClock('2026-06-07T12:00:00Z');
  const { wes, repeat } = await guardedSite(server);
  await repeat({ weekdays: [1, 3, 5], times });
  for (let half = 0; half < 13; half += 1) {
    server.advanceClock(12 * HOUR_MS);
    await server.runJobs();
  }
  return (await roundLines(wes)).map((line) => line.slice(3, 11));
}

test('Monday, Wednesday and Friday at 22:00 and 02:00 the next morning are two rounds on each of those nights', async () => {
  assert.deepEqual(await dueInAWeekOf(['2:00+1', '22:00']), [
    ...['08 22:00', '09 02:00'],
    ...['10 22:00', '11 02:00'],
    ...['12 22:00', '13 02:00'],
  ]);
});

test('a time that is not marked stays on the weekday itself, as stored series have it', async () => {
  assert.deepEqual(await dueInAWeekOf(['22:00', '02:00']), [
    ...['08 02:00', '08 22:00'],
    ...['10 02:00', '10 22:00'],
    ...['12 02:00', '12 22:00'],
  ]);
});

test('24:00 ends the weekday, and one moment that is named twice is one round', async () => {
  const { wes, repeat } = await guardedSite(server);
  const { times } = await repeat({ times: ['24:00', '02:00+1', '02:00'] });
  assert.deepEqual(times, ['02:00', '00:00+1', '02:00+1']);
  assert.deepEqual(await roundLines(wes), ['06-13 00:00 open', '06-13 02:00 open']);
  for (const time of ['02:00+2', '23:30+1'])
    await assert.rejects(repeat({ times: [time] }), { code: 'invalid' });
});

test('moving 22:00 to 22:30 keeps that night’s stand-in and extra step', async () => {
  const { manager, ana, repeat } = await guardedSite(server);
  const series = await repeat({ times: ['22:00'], checklist: [{ text: 'Gate' }] });
  const [round] = await roundsOf(manager);
  await manager.patch(`tasks/${round.id}`, {
    version: round.version,
    assigneeIds: [ana.id],
    checklist: [...series.checklist, { text: 'Skip' }],
  });
  await change(manager, series, { times: ['22:30'], title: 'Walk the wall' });
  await server.runJobs();
  assert.deepEqual(await roundLines(manager), ['06-12 22:30 open']);
  assert.partialDeepStrictEqual(await roundsOf(ana), [
    { id: round.id, title: 'Walk the wall', checklist: [{ text: 'Gate' }, { text: 'Skip' }] },
  ]);
});

test('a new step of the series undoes no rewording or removal of a step in tonight’s round', async () => {
  const { manager, wes, repeat } = await guardedSite(server);
  const series = await repeat({
    times: ['22:00'],
    checklist: ['Gate', 'Shed', 'Lamp'].map((text) => ({ text })),
  });
  const [gate, shed, lamp] = series.checklist;
  const [{ id, version }] = await roundsOf(manager);
  await manager.patch(`tasks/${id}`, {
    version,
    checklist: [{ ...gate, text: 'Side gate' }, lamp, { text: 'Roof' }],
  });
  await wes.put(`tasks/${id}/checklist/${gate.id}`, { done: true });
  await change(manager, series, {
    checklist: [gate, shed, { ...lamp, text: 'Lamps' }, { text: 'Roof' }, { text: 'Yard' }],
  });
  const [{ checklist }] = await roundsOf(manager);
  assert.deepEqual(
    checklist.map(({ text }) => text),
    ['Side gate', 'Lamps', 'Roof', 'Yard'],
  );
  assert.equal(checklist[0].doneBy, wes.id);
});

test('moving a time doubles no round that was begun, done, called off or is overdue', async () => {
  const outcomes = [
    [['in_progress'], '06-12 22:30 in_progress'],
    [['in_progress', 'done'], '06-12 22:00 done'],
    [['cancelled'], '06-12 22:00 cancelled'],
    [[], '06-12 22:30 open'],
  ];
  for (const movedAt of ['21:50', '22:10'])
    for (const [statuses, tonight] of outcomes) {
      server.setClock(FRIDAY_EVENING);
      const { manager, repeat } = await guardedSite(server);
      const series = await repeat({ times: ['22:00'] });
      server.setClock(`2026-06-12T${movedAt}:00Z`);
      await server.runJobs();
      await moveThrough(manager, (await roundsOf(manager))[0], ...statuses);
      await change(manager, series, { times: ['22:30'] });
      server.setClock('2026-06-12T23:00:00Z');
      await server.runJobs();
      assert.deepEqual(await roundLines(manager), [tonight, '06-13 22:30 open']);
    }
});

test('tonight’s round stays as it is when its time is moved into the past, or it was given its own', async () => {
  const { manager, repeat } = await guardedSite(server);
  const series = await repeat({ weekdays: [5], times: ['19:00', '22:00'] });
  const [, late] = await roundsOf(manager);
  await manager.patch(`tasks/${late.id}`, { version: late.version, dueAt: '2026-06-12T23:15:00Z' });
  await change(manager, series, { times: ['17:30', '22:30'] });
  assert.deepEqual(await roundLines(manager), ['06-12 19:00 open', '06-12 23:15 open']);
});

test('a round follows its time over midnight, and a time that is only taken away cancels its round', async () => {
  const { manager, repeat } = await guardedSite(server);
  const series = await repeat({ weekdays: [5], times: ['19:00', '23:30'] });
  const [, late] = await roundsOf(manager);
  await change(manager, series, { times: ['00:30+1'] });
  assert.deepEqual(await roundLines(manager), ['06-12 19:00 cancelled', '06-13 00:30 open']);
  assert.equal((await roundsOf(manager))[1].id, late.id);
});

test('marking 02:00 as the next morning makes tonight’s round, though this morning’s was done', async () => {
  server.setClock('2026-06-12T01:00:00Z');
  const { manager, repeat } = await guardedSite(server);
  const series = await repeat({ weekdays: [5], times: ['02:00', '22:00'] });
  await moveThrough(manager, (await roundsOf(manager))[0], 'in_progress', 'done');
  server.setClock(FRIDAY_EVENING);
  await change(manager, series, { times: ['22:30', '02:00+1'] });
  assert.deepEqual(await roundLines(manager), ['06-12 02:00 done', '06-12 22:30 open', '06-13 02:00 open']);
});

test('two managers’ different times clash, and nothing of the second edit is stored', async () => {
  const { owner, manager, repeat } = await guardedSite(server);
  const series = await repeat({ times: ['22:00'] });
  await change(owner, series, { times: ['22:30'], seen: { times: series.times } });
  await assert.rejects(
    change(manager, series, {
      times: ['23:00'],
      title: 'Mine',
      seen: { times: series.times, title: series.title },
    }),
    { code: 'version_conflict', theirs: { times: ['22:30'] } },
  );
  assert.partialDeepStrictEqual(await roundsOf(manager), [
    { title: series.title, dueAt: '2026-06-12T22:30:00.000Z' },
  ]);
});

test('two managers edit one series, and both keep their step, their person and their time', async () => {
  const { owner, manager, wes, ana, repeat } = await guardedSite(server);
  const series = await repeat({ times: ['22:00'], checklist: [{ text: 'Gate' }] });
  const adding = (text, person, more) =>
    editBetween(series, {
      checklist: [...series.checklist, { text }],
      assigneeIds: [wes.id, person.id],
      ...more,
    });
  await change(owner, series, adding('Shed', ana, { times: ['22:30'] }));
  const merged = await change(manager, series, adding('Roof', manager, { times: ['22:00'] }));
  assert.deepEqual(merged.times, ['22:30']);
  for (const { checklist, assigneeIds } of [merged, ...(await roundsOf(manager))]) {
    assert.deepEqual(
      checklist.map(({ text }) => text),
      ['Gate', 'Shed', 'Roof'],
    );
    assert.deepEqual([...assigneeIds].sort(), [wes.id, ana.id, manager.id].sort());
  }
});

async function runDays(count) {
  for (let day = 0; day < count; day += 1) {
    server.advanceClock(24 * HOUR_MS);
    await server.runJobs();
  }
}
const daysOf = async (person) => (await roundLines(person)).map((line) => line.slice(0, 5));

test('a series for every second week keeps its weeks through an edit', async () => {
  const { manager, wes, repeat } = await guardedSite(server);
  const series = await repeat({ weekdays: [1], everyWeeks: 2, times: ['09:00'] });
  assert.equal(series.startsOn, '2026-06-15');
  await runDays(5);
  await change(manager, series, { times: ['10:00'] });
  await runDays(12);
  assert.deepEqual(await daysOf(wes), ['06-15', '06-29']);
});

test('a series for the 31st has its June round on the 30th, and loses it when its day changes', async () => {
  server.setClock('2026-06-27T12:00:00Z');
  const { manager, wes, repeat } = await guardedSite(server);
  const series = await repeat({ monthDay: 31, times: ['09:00'] });
  await runDays(2);
  assert.deepEqual(await roundLines(wes), ['06-30 09:00 open']);
  await change(manager, series, { monthDay: 1 });
  await runDays(1);
  assert.deepEqual(await roundLines(wes), ['06-30 09:00 cancelled', '07-01 09:00 open']);
  await assert.rejects(change(manager, series, { monthDay: 32 }), { code: 'invalid' });
});
