import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { rmSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR_MS } from '@gig/core/days';
import { stretchOf } from '@gig/core/time/punched';
import { findGaps } from '@gig/core/time/spans';
import { plusMs } from '@gig/core/zone';
import { countOf } from '../../../../server/src/platform/db/counting.ts';
import { foundCompany } from '../../../../server/test/support/company.ts';
import { openNetwork } from './network.ts';
import { createWorker } from './worker.ts';

const ACTIONS_PER_ROUND = 25;
const HOURS_BETWEEN_RESTARTS = 12;
/** In each round of this many hours, two backups are taken, and restored in a row: the newer, and then either. */
const ROUND = { hours: 40, backupsAt: [6, 10], restoresAt: [17, 18] };

function chanceFrom(seed) {
  let draws = 0;
  const next = () => hash('sha1', `${seed} ${(draws += 1)}`, 'buffer').readUInt32BE() / 2 ** 32;
  const below = (limit) => Math.floor(next() * limit);
  return { of: (odds) => next() < odds, below, pick: (choices) => choices[below(choices.length)] };
}

/** Each punched minute is in one entry, and no draft holds any other. */
function auditDrafts(records, entries) {
  for (const [memberId, theirs] of Map.groupBy(records, (record) => record.memberId)) {
    const punched = theirs.filter(({ outAt }) => outAt).map(stretchOf);
    const logged = entries.filter((entry) => entry.memberId === memberId);
    for (const stretch of punched) assert.deepEqual(findGaps(stretch, logged), [], 'Hours are missing.');
    for (const [index, entry] of logged.entries()) {
      assert.ok(!(logged[index - 1]?.end > entry.start), 'Hours overlap.');
      if (entry.recordId) assert.deepEqual(findGaps(entry, punched), [], 'Nobody worked these hours.');
    }
  }
}

/** The times that the server holds for an action: one item for each copy of it. */
async function readStoredTimes(db) {
  const [records, entries, history, photos, tasks] = await Promise.all([
    db.selectFrom('attendance').select(['id', 'memberId', 'inAt', 'outAt']).execute(),
    db
      .selectFrom('timeEntries')
      .select(['groupId', 'memberId', 'recordId', 'start', 'end'])
      .orderBy('start')
      .execute(),
    db.selectFrom('taskEvents').select(['taskId', 'kind', 'text', 'at']).orderBy('position').execute(),
    db.selectFrom('photos').select(['id', 'taskId', 'stepId', 'addedAt']).execute(),
    db.selectFrom('tasks').select(['id', 'reportedBy', 'createdAt', 'finishedAt']).execute(),
  ]);
  auditDrafts(records, entries);
  const pieces = entries.filter(({ recordId }) => !recordId);
  const recordsById = Map.groupBy(records, ({ id }) => id);
  const piecesById = Map.groupBy(pieces, ({ groupId }) => groupId);
  const photosById = Map.groupBy(photos, ({ id }) => id);
  const tasksById = Map.groupBy(tasks, ({ id }) => id);
  const lastChangeOf = new Map();
  const lastNoteOf = new Map();
  const events = [];
  for (const event of history) {
    if (event.text) events.push({ ...event, previousAt: lastChangeOf.get(event.taskId) });
    if (event.kind !== 'note') lastChangeOf.set(event.taskId, event.at);
    else {
      assert.ok(event.at >= (lastNoteOf.get(event.taskId) ?? ''), `The note ${event.text} was overtaken.`);
      lastNoteOf.set(event.taskId, event.at);
    }
  }
  const eventsByText = Map.groupBy(events, ({ text }) => text);
  // An edit that arrives after a newer one takes that one's time. A note keeps its own.
  function eventTimes(text, madeAt) {
    const copies = eventsByText.get(text) ?? [];
    return [copies.map(({ at }) => at), copies[0]?.previousAt > madeAt ? copies[0].previousAt : madeAt];
  }
  return {
    rows: [
      records,
      records.filter(({ outAt }) => outAt),
      pieces,
      events,
      photos,
      tasks.filter(({ reportedBy }) => reportedBy),
    ].flat().length,
    of: {
      checkIn: ({ body }) => [recordsById.get(body.id)?.map(({ inAt }) => inAt), body.at],
      checkOut: ({ params, body }) => [
        recordsById
          .get(params.id)
          ?.map(({ outAt }) => outAt)
          .filter((at) => at === body.at),
        body.at,
      ],
      timeEntry: ({ body }) => [
        piecesById.get(body.id)?.map(({ start, end }) => start + end),
        body.start + body.end,
      ],
      taskNote: ({ body, madeAt }) => [eventTimes(body.text, madeAt)[0], madeAt],
      taskMove: ({ body, madeAt }) => eventTimes(body.note, madeAt),
      roundDone: ({ params, body, madeAt }) => [
        eventsByText.get(body.note)?.map(() => tasksById.get(params.id)[0].finishedAt),
        madeAt,
      ],
      problem: ({ body, madeAt }) => [tasksById.get(body.id)?.map(({ createdAt }) => createdAt), madeAt],
      photo: ({ key, params, query, madeAt }) => [
        photosById.get(key)?.map(({ taskId, stepId, addedAt }) => [taskId, stepId, addedAt].join()),
        [params.id, query?.stepId, madeAt].join(),
      ],
    },
  };
}

async function audit(db, ledger) {
  const stored = await readStoredTimes(db);
  const tally = { stored: 0, visiblyFailed: 0, notSaved: 0, photos: 0, roundsDone: 0 };
  for (const { kind, write, isSaved, mayFail, hasFailed } of ledger) {
    const [times = [], original] = stored.of[kind](write);
    const outcome = !isSaved ? 'notSaved' : hasFailed() ? 'visiblyFailed' : 'stored';
    const story = `${kind} ${outcome}: ${JSON.stringify(write)}`;
    assert.deepEqual(times, outcome === 'stored' ? [original] : [], story);
    assert.ok(outcome !== 'visiblyFailed' || mayFail, `Nothing was wrong with this ${story}`);
    tally[outcome] += 1;
    if (outcome === 'stored' && kind === 'photo') tally.photos += 1;
    if (outcome === 'stored' && kind === 'roundDone') tally.roundsDone += 1;
  }
  assert.equal(stored.rows, tally.stored, 'The server holds something that nobody did.');
  return tally;
}

/**
 * Lets workers act hour after hour through the app's real queue, and throws unless each action ends up stored once with
 * its own time, or failed in plain sight. The seed fixes each worker's luck; how their requests interleave is real.
 */
export async function simulate({ seed, actions, workers: headcount, onProgress = () => {} }) {
  const network = await openNetwork('2026-06-01T06:00:00.000Z');
  const chance = chanceFrom(seed);
  const ledger = [];
  const met = {};
  const count = (what, times = 1) => void (met[what] = (met[what] ?? 0) + times);
  const countKeys = () => countOf(network.db.selectFrom('idempotencyKeys'));
  const backups = [];
  try {
    const company = await foundCompany(network, { seats: headcount + 1 });
    const branch = await company.addBranch();
    const workers = [];
    for (let index = 0; index < headcount; index += 1) {
      const person = await company.hire('worker', { branch });
      const task = await company.owner.post('tasks', { title: 'Rounds', assigneeIds: [person.id] });
      const rounds = [];
      while (rounds.length < actions / headcount / ACTIONS_PER_ROUND) {
        const checklist = [{ text: 'Lock the gate', needsPhoto: true }];
        const { id } = await company.owner.post('tasks', {
          title: 'Patrol',
          assigneeIds: [person.id],
          checklist,
        });
        rounds.push(await person.patch(`tasks/${id}`, { version: 1, status: 'in_progress' }));
      }
      workers.push(
        createWorker({
          network,
          person,
          task,
          rounds,
          chance: chanceFrom(`${seed}/${index}`),
          count,
          ledger,
        }),
      );
    }

    for (let hour = 1; ledger.length < actions; hour += 1) {
      network.setClock(plusMs(network.now(), HOUR_MS));
      await network.runJobs();
      if (ROUND.backupsAt.includes(hour % ROUND.hours))
        backups.push({ keys: await countKeys(), file: await network.backUp() });
      await Promise.all(workers.map((worker) => worker.prepareHour(backups.length > 0)));
      const { id, version } = await company.owner.get(`tasks/${chance.pick(workers).task.id}`);
      await company.owner.patch(`tasks/${id}`, { version, title: `Rounds ${hour}` });

      const work = Promise.all(workers.map((worker) => worker.workHour()));
      const restores = ROUND.restoresAt.indexOf(hour % ROUND.hours) + 1;
      if (restores > 0) {
        const backup = restores === 1 ? backups.at(-1) : chance.pick(backups);
        await sleep(chance.below(headcount * 2));
        count('restore');
        count('writesTakenByRestores', (await countKeys()) - backup.keys);
        await network.restart(backup.file);
        if (restores === ROUND.restoresAt.length) for (const { file } of backups.splice(0)) rmSync(file);
      } else if (hour % HOURS_BETWEEN_RESTARTS === 0) {
        count('serverRestart');
        await sleep(chance.below(headcount * 2));
        await network.restart();
      }
      await work;
      await network.drain();
      onProgress(ledger.length);
    }

    for (const isDone of await Promise.all(workers.map((worker) => worker.sendTheRest())))
      assert.ok(isDone, 'A queue is stuck although the network is sound.');
    return { actions: ledger.length, ...(await audit(network.db, ledger)), met };
  } finally {
    await network.close();
  }
}
