import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@gig/core/days';
import { plusMs } from '@gig/core/zone';
import { photosModule } from '../../src/modules/photos/index.ts';
import { pullBackFutureStamps } from '../../src/platform/clock/futureStamps.ts';
import { foundCompany } from '../support/company.ts';
import { addPhoto, filesUnder } from '../support/photos.ts';
import { startStandIn } from '../support/standIn.ts';

const NOW = '2026-06-08T18:00:00.000Z';

/** A finished task with a photo, on a server of its own. */
async function keeping(t, keepDays, now = NOW) {
  const server = await startStandIn({ now });
  t.after(() => server.close());
  const { owner } = await foundCompany(server);
  const task = await owner.post('tasks', { title: 'Patrol' });
  const cancel = ({ id, version }) =>
    owner.patch(`tasks/${id}`, { status: 'cancelled', version, note: 'Rain' });
  await cancel(task);
  await addPhoto(owner, task);
  await owner.patch('photo-settings', { keepDays });
  return {
    server,
    owner,
    task,
    cancel,
    /** By their files, two to a photo. */
    count: () => filesUnder(server.services.settings.dataDir, 'files').length / 2,
    async runFor(days) {
      for (let day = 0; day < days; day += 1) {
        server.advanceClock(DAY_MS);
        await server.runJobs();
      }
    },
  };
}

test('photos are kept until the Owner sets a time, and then for a day more', async (t) => {
  const { server, owner, count, runFor } = await keeping(t, null);
  await runFor(12);
  server.advanceClock(DAY_MS - MINUTE_MS);
  await owner.patch('photo-settings', { keepDays: 7, seen: { keepDays: null } });
  server.advanceClock(DAY_MS - MINUTE_MS);
  await server.runJobs();
  assert.equal(count(), 1);
  await runFor(1);
  assert.deepEqual([count(), (await owner.get('photo-settings')).usedMb], [0, 0]);

  const stale = { keepDays: 30, seen: { keepDays: null } };
  await assert.rejects(owner.patch('photo-settings', stale), { code: 'version_conflict' });
  await assert.rejects(owner.patch('photo-settings', { keepDays: 0 }), { code: 'invalid' });
});

test('a photo goes within two days after its time, unless its task or series is still in use', async (t) => {
  const { server, owner, task, cancel, count, runFor } = await keeping(t, 7);
  const open = await owner.post('tasks', { title: 'Mend the gate' });
  const series = await owner.post('task-series', { title: 'Sweep', times: ['09:00'], weekdays: [1] });
  for (const holder of [open, series]) await addPhoto(owner, holder);
  await runFor(5);
  const younger = await addPhoto(owner, task);
  await runFor(3);
  assert.equal(count(), 4);
  await runFor(1);
  assert.deepEqual([count(), (await owner.get(`tasks/${task.id}/photos`)).items], [3, [younger]]);

  await cancel(open);
  await owner.delete(`task-series/${series.id}`);
  await server.runJobs();
  await runFor(1);
  assert.equal(count(), 1);
});

test('a clock that is years ahead deletes no photo, even once it is believed, and stops none from going later', async (t) => {
  const { server, count, runFor } = await keeping(t, 7);
  server.setClock('2036-01-01T00:00:00.000Z');
  await server.runJobs();
  await runFor(3);
  assert.equal(count(), 1);

  server.setClock(plusMs(NOW, 3 * DAY_MS));
  // As the server does once it believes an earlier time.
  await pullBackFutureStamps(server.services.store, photosModule.stamps, server.now());
  await runFor(5);
  assert.equal(count(), 1);
  await runFor(1);
  assert.equal(count(), 0);
});

test('a photo that was stored while the clock was years behind is not taken for an old one', async (t) => {
  const { server, count, runFor } = await keeping(t, 7, '2001-01-01T00:00:00.000Z');
  server.setClock(NOW);
  await server.runJobs();
  await runFor(8);
  assert.equal(count(), 1);
});
