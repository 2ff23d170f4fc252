import { randomUUIDv7 } from 'node:crypto';
import { attendanceRoutes } from '@gig/core/attendance/routes';
import { HOUR_MS, MINUTE_MS } from '@gig/core/days';
import { taskRoutes } from '@gig/core/tasks/routes';
import { timeRoutes } from '@gig/core/time/routes';
import { msBetween, plusMs } from '@gig/core/zone';
import { proofOf } from '../../../src/services/photos/order.ts';
import { NotSaved } from '../../../src/services/queue/queuedWrite.ts';
import { SITE } from '../../../../server/test/support/company.ts';
import { canvas } from '../../../../server/test/support/photos.ts';
import { launchApp, photoWriteOf, storedWrites, writeOf } from '../phone.ts';
import { faultNames } from './network.ts';

const SHIFT_MS = 8 * HOUR_MS;
const PICTURE = await canvas().jpeg().toBuffer();

/** A worker with a phone. Each of `rounds` needs a photo. `ledger` gets each action that the phone took in or turned down. */
export function createWorker({ network, person, task, rounds, chance, count, ledger }) {
  const disk = new Map();
  const pictures = new Map();
  const discarded = new Set();
  const state = { isCalm: false, hoursOffline: 0, isSignedOut: false, isFull: false };
  /** From a backup until the phone has caught up with its restore, the phone may hold a write's only copy. */
  let mayHoldOnlyCopy = false;
  let shift;
  let lastEntry;
  let knownTask = task;

  function send(request) {
    const isOffline = state.hoursOffline > 0;
    const fault = !state.isCalm && chance.of(0.25) ? chance.pick(faultNames) : undefined;
    if (fault && !isOffline) count(fault);
    return network.send(state.isSignedOut ? 'expired' : person.token, request, isOffline ? 'drop' : fault);
  }

  function launch() {
    const run = launchApp({
      memberId: person.id,
      author: person.id,
      disk,
      pictures,
      now: network.now,
      send,
      isFull: () => state.isFull,
      atStep() {
        if (state.isCalm || !chance.of(0.004)) return;
        count('appKilled');
        run.kill();
      },
    });
    return run;
  }
  const tabs = [launch(), launch()];
  const tab = (index) => (tabs[index] = tabs[index].isDead() ? launch() : tabs[index]);

  /** Says whether the phone holds the action afterwards, which is all that its owner can see. */
  async function save(kind, write) {
    const run = tab(0);
    let isSaved = false;
    async function store() {
      if (write.consumes) await run.ownPictures.save(write.key, PICTURE);
      await run.queue.add(write);
      isSaved = true;
      if (write.consumes) await run.ownPictures.trim();
    }
    await run.outlast(store()).catch((error) => {
      if (!(error instanceof NotSaved)) throw error;
      count('storageFull');
    });
    isSaved ||= [...disk.keys()].some((key) => key.endsWith(write.key));
    ledger.push({ kind, write, isSaved, mayFail: write.mayFail, hasFailed: () => hasFailed(write.key) });
    return isSaved;
  }

  const act = (kind, route, input, details = {}) =>
    save(kind, writeOf(person, route, input, { ...details, madeAt: network.now() }));
  const addPhoto = (to) => save('photo', photoWriteOf(person, to, network.now()));

  let failedKeys;
  function hasFailed(key) {
    failedKeys ??= new Set(
      storedWrites(disk)
        .filter((write) => write.failure?.message)
        .map((write) => write.key),
    );
    return discarded.has(key) || failedKeys.has(key);
  }

  async function punch() {
    const now = network.now();
    const body = { ...SITE, accuracyM: 10, at: plusMs(now, -chance.below(MINUTE_MS)), sentAt: now };
    if (shift) {
      const details = { subject: shift.id, dependsOn: [shift.id] };
      if (await act('checkOut', attendanceRoutes.checkOut, { params: { id: shift.id }, body }, details))
        shift = undefined;
    } else {
      const id = randomUUIDv7();
      if (await act('checkIn', attendanceRoutes.checkIn, { body: { ...body, id } }, { subject: id }))
        shift = { id, since: now };
    }
  }

  async function logTime() {
    const id = randomUUIDv7();
    const isMistake = !!lastEntry && chance.of(0.05);
    const span = isMistake ? lastEntry : { start: plusMs(network.now(), -HOUR_MS), end: network.now() };
    if (
      await act('timeEntry', timeRoutes.add, { body: { id, ...span } }, { subject: id, mayFail: isMistake })
    )
      lastEntry = span;
  }

  async function editTask() {
    const params = { id: task.id };
    const words = randomUUIDv7();
    if (chance.of(0.4)) return act('taskNote', taskRoutes.addNote, { params, body: { text: words } });
    const next = {
      status: knownTask.status === 'in_progress' ? 'blocked' : 'in_progress',
      version: knownTask.version + 1,
    };
    const body = { status: next.status, version: knownTask.version, note: words };
    const details = { subject: task.id, dependsOn: [task.id], mayFail: true };
    if (await act('taskMove', taskRoutes.change, { params, body }, details)) knownTask = next;
  }

  /** Nobody else touches a round, so its Done fails only if it overtakes its photo. */
  async function finishRound() {
    const [{ id, version, checklist }] = rounds;
    if (!(await addPhoto({ id, place: { stepId: checklist[0].id }, isProof: true }))) return;
    const body = { status: 'done', version, note: randomUUIDv7() };
    const details = { subject: id, dependsOn: [id], after: [proofOf(id)] };
    if (await act('roundDone', taskRoutes.change, { params: { id }, body }, details)) rounds.shift();
  }

  async function reportProblem() {
    const id = randomUUIDv7();
    if (await act('problem', taskRoutes.reportProblem, { body: { id, text: 'A leak' } }, { subject: id }))
      await addPhoto({ id, isNew: true });
  }

  /** Reads the reasons, discards what failed, and looks at the task afresh. Says whether the task can be edited. */
  async function reviewFailures() {
    if (!holds('failed')) return true;
    // What a restore left failed is offered again unseen, and the answer to that may have been lost.
    const isOffered = storedWrites(disk).some(({ failure, deliveredAt }) => failure && deliveredAt);
    if (isOffered && state.hoursOffline === 0) await calmly(() => trySending(0));
    if (holds('pending') || (isOffered && state.hoursOffline > 0)) return false;
    const failed = storedWrites(disk).filter((write) => write.state === 'failed');
    knownTask = await person.get(`tasks/${task.id}`);
    for (const { key, failure } of failed) {
      if (failure.message) discarded.add(key);
      const run = tab(0);
      await run.outlast(run.queue.discard(key));
    }
    return true;
  }

  async function trySending(index, way = 'send') {
    const run = tab(index);
    await run.outlast(run.queue[way]());
  }

  async function calmly(work) {
    Object.assign(state, { isCalm: true, isSignedOut: false, isFull: false });
    await work();
    state.isCalm = false;
  }

  async function signOut() {
    count('signInExpired');
    for (const run of tabs) {
      await run.outlast(run.queue.close());
      run.kill();
    }
  }

  const holds = (state) => disk.values().some((value) => value.includes(`"state":"${state}"`));
  let mayEditTask = true;

  return {
    task,

    async prepareHour(isRestoreAhead) {
      if (isRestoreAhead) mayHoldOnlyCopy = true;
      else if (mayHoldOnlyCopy && state.hoursOffline === 0 && chance.of(0.1)) {
        await calmly(() => trySending(0, 'catchUp'));
        mayHoldOnlyCopy = false;
      }
      mayEditTask = await reviewFailures();
      state.hoursOffline =
        state.hoursOffline > 0 ? state.hoursOffline - 1 : chance.of(0.03) ? chance.below(30) : 0;
      state.isSignedOut = chance.of(0.02);
      // A full phone lets go of delivered writes, which are then no longer promised.
      state.isFull = !mayHoldOnlyCopy && chance.of(0.02);
      if (state.isSignedOut) await signOut();
    },

    async workHour() {
      if (rounds.length > 0 && chance.of(0.06)) await finishRound();
      if (chance.of(0.06)) await reportProblem();
      const isShiftOver = shift && msBetween(shift.since, network.now()) >= SHIFT_MS;
      if (isShiftOver || chance.of(0.4)) await punch();
      if (chance.of(0.4)) await logTime();
      if (mayEditTask && chance.of(0.4)) await editTask();
      const hasSecondTab = chance.of(0.05);
      if (hasSecondTab) count('secondTab');
      await Promise.all([trySending(0, chance.of(0.2) ? 'catchUp' : 'send'), hasSecondTab && trySending(1)]);
      if (holds('pending') && chance.of(0.7)) await trySending(0);
    },

    async sendTheRest() {
      state.hoursOffline = 0;
      await calmly(() => trySending(0, 'catchUp'));
      return !holds('pending');
    },
  };
}
