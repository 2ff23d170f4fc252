import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { alreadyDone, isAlreadyDone } from '@gig/core/repeats';
import pg from 'pg';
import { buildApi } from '../../src/app.ts';
import { migrations } from '../../src/migrations/index.ts';
import { openStore } from '../../src/platform/db/store.ts';
import { completeErasures } from '../../src/modules/deletion/job.ts';
import { runJobs } from '../../src/platform/jobs.ts';
import { readSettings } from '../../src/platform/settings.ts';
import { servicesOf } from '../../src/services.ts';
import { addAccount } from './accounts.ts';

const scratchRoot = existsSync('/dev/shm') ? '/dev/shm' : tmpdir();

async function administerPostgres(statement) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A throw-away data folder, for SQLite. */
export function createScratchFolder() {
  const dataDir = mkdtempSync(path.join(scratchRoot, 'gig-test-'));
  const remove = async () => rmSync(dataDir, { recursive: true, force: true });
  return { dataDir, databaseUrl: undefined, remove };
}

/** The same, with a PostgreSQL database of its own when TEST_DATABASE_URL is set. */
export async function createScratchData() {
  const folder = createScratchFolder();
  if (!process.env.TEST_DATABASE_URL) return folder;

  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administerPostgres(`create database ${name}`);
  const url = new URL(process.env.TEST_DATABASE_URL);
  url.pathname = name;
  const remove = () => administerPostgres(`drop database ${name} with (force)`).finally(folder.remove);
  return { ...folder, databaseUrl: url.href, remove };
}

/** Fails any answer that has a field more or less than its route declares. */
function checkAnswer(request, reply, payload) {
  const schema = request.routeOptions.config?.route?.response;
  if (!schema || reply.statusCode >= 300) return;
  const answer = JSON.parse(payload);
  assert.deepEqual(
    answer,
    JSON.parse(JSON.stringify((isAlreadyDone(answer) ? alreadyDone : schema).parse(answer))),
  );
}

/**
 * The real server on throw-away data, with a clock to set and faults to inject.
 * Given `now`, the clock stands still there; otherwise it runs. Given `scratch`, it starts on that data.
 */
export async function startStandIn({ now, scratch, listenOn = 0, moreModules = [], ...settings } = {}) {
  const { remove, ...data } = scratch ?? (await createScratchData());
  const store = await openStore(data, migrations);
  let fixedMs = now === undefined ? undefined : Date.parse(now);
  let aheadMs = 0;
  const services = servicesOf({ ...readSettings({}), ...data, ...settings }, store, () =>
    new Date((fixedMs ?? Date.now()) + aheadMs).toISOString(),
  );
  const api = await buildApi(services);
  for (const module of moreModules) module.routes(api);

  let faults = [];
  const streams = new Set();
  function takeFault(request, kind) {
    const fault = faults.find(
      (each) => each.kind === kind && each.times > 0 && each.match.test(`${request.method} ${request.url}`),
    );
    if (fault) fault.times -= 1;
    return fault;
  }
  const addFault = (kind, { match = /./, times = Infinity, ...details } = {}) =>
    void faults.push({ kind, match, times, ...details });

  api.app.addHook('onRequest', async (request, reply) => {
    if (request.url.startsWith('/events'))
      streams.add(reply.raw.on('close', () => streams.delete(reply.raw)));
    const delay = takeFault(request, 'delay');
    if (delay) await sleep(delay.ms);
    // The server may have been closed meanwhile, and its database with it.
    if (delay && !api.app.server.listening) return void reply.hijack();
    const failure = takeFault(request, 'fail');
    if (!failure) return undefined;
    if (failure.html) return reply.type('text/html').send(failure.html);
    return reply.code(failure.status ?? 503).send({ code: 'server_error', message: 'Injected failure' });
  });
  api.app.addHook('onSend', async (request, reply, payload) => {
    if (!String(reply.getHeader('content-type')).includes('html')) checkAnswer(request, reply, payload);
    if (takeFault(request, 'loseAnswer')) request.raw.socket.destroy();
    return payload;
  });

  return {
    url: await api.app.listen({ host: '127.0.0.1', port: listenOn }),
    api,
    services,
    db: store.db,
    now: services.now,
    setClock(instant) {
      [fixedMs, aheadMs] = [Date.parse(instant), 0];
    },
    advanceClock(ms) {
      aheadMs += ms;
    },
    /** Each fault takes `match`, tested against "METHOD /path", and `times`. */
    delay: (ms, options) => addFault('delay', { ...options, ms }),
    /** Answers with `status`, or with `html` as a Wi-Fi login page would, before doing any work. */
    fail: (options) => addFault('fail', options),
    /** Does the work, then cuts the connection. */
    loseAnswer: (options) => addFault('loseAnswer', options),
    heal: () => void (faults = []),
    dropStreams: () => streams.forEach((stream) => stream.destroy()),
    /** The open streams stay connected and say nothing more, as when a signal is lost. */
    silenceStreams: () => streams.forEach((stream) => (stream.write = () => true)),
    async runJobs() {
      await runJobs(services, (error) => {
        throw error;
      });
      await completeErasures(services);
    },
    addAccount: (fields) => addAccount(services, fields),
    setSeats: (orgId, seatLimit) =>
      store.write({ orgId }, ({ db }) =>
        db.updateTable('organisations').set({ seatLimit }).where('id', '=', orgId).execute(),
      ),
    async close() {
      const closing = api.app.close();
      api.app.server.closeAllConnections();
      await closing;
      await store.close();
      await remove();
    },
  };
}
