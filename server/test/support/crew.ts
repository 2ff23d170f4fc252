import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { clientFor, foundCompany, SITE } from './company.ts';

const PREFETCH_REFRESH_MS = 60_000;

export async function until(condition) {
  const deadline = Date.now() + PREFETCH_REFRESH_MS;
  while (!(await condition())) {
    assert.ok(Date.now() < deadline, `Gave up waiting for ${condition}`);
    await sleep(5);
  }
}

export async function readAllRecords(server, owner) {
  const day = (offset) => new Date(Date.now() + offset * 86_400_000).toISOString().slice(0, 10);
  const records = [];
  for (let cursor = ''; cursor !== null;) {
    const query = `from=${day(-1)}&to=${day(1)}&limit=1000&cursor=${cursor}`;
    const page = await clientFor(server, owner).get(`attendance?${query}`);
    records.push(...page.items);
    cursor = page.nextCursor;
  }
  return records;
}

/**
 * Workers who check in and out without pause, and send a punch again until it is acknowledged, as the app's queue
 * does. They take turns among `crew.servers`, which a test may change. `crew.ledger` holds what was acknowledged.
 */
export async function busyCrew(t, server, size = 4) {
  const company = await foundCompany(server, { seats: size > 4 ? size + 1 : undefined });
  const workers = await Promise.all(Array.from({ length: size }, () => company.hire('worker')));
  let resting = false;
  let turn = 0;
  t.after(() => (resting = true));

  async function deliver(worker, path) {
    const headers = { 'idempotency-key': randomUUID() };
    const at = new Date().toISOString();
    while (!t.signal.aborted) {
      const body = { at, sentAt: new Date().toISOString(), ...SITE, accuracyM: 10 };
      const client = clientFor(crew.servers[turn++ % crew.servers.length], worker);
      const answer = await client.send('POST', path, body, headers).catch(() => undefined);
      if (answer && answer.status < 500) {
        assert.ok(answer.status < 300, JSON.stringify(answer.body));
        crew.ledger.set(answer.body.id, answer.body);
        crew.acknowledged += 1;
        // Two punches of one person never share a millisecond.
        await sleep(2);
        return answer.body;
      }
      if (answer) crew.serverErrors += 1;
      crew.retries += 1;
      await sleep(50);
    }
    return {};
  }

  async function work(worker) {
    while (!resting) {
      const { id } = await deliver(worker, 'attendance/check-in');
      await deliver(worker, `attendance/${id}/check-out`);
    }
  }

  const crew = {
    company,
    workers,
    servers: [server],
    ledger: new Map(),
    acknowledged: 0,
    retries: 0,
    serverErrors: 0,
    /** Waits until this many more punches have been acknowledged. */
    punches(count) {
      const goal = crew.acknowledged + count;
      return Promise.race([working, until(() => crew.acknowledged >= goal)]);
    },
    /** Lets every shift end, and then requires exactly the acknowledged records, each as it was acknowledged. */
    async finishAndCompare() {
      resting = true;
      await working;
      const stored = await readAllRecords(crew.servers[0], company.owner);
      assert.equal(stored.length, crew.ledger.size);
      for (const record of stored) assert.deepEqual(record, crew.ledger.get(record.id));
    },
  };
  const working = Promise.all(workers.map(work));
  return crew;
}
