import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { eventTypes } from '@gig/core/events';
import { readEveryRow, rehearseWrites } from '../support/routes/rehearsal.ts';
import { OK } from '../support/routes/rights.ts';
import { rows, send, tableOf, valueAt, withValue } from '../support/routes/table.ts';
import { foundWorld, furnish } from '../support/routes/world.ts';
import { listen } from '../support/stream.ts';
import { serverForFile } from '../support/suite.ts';
import { NOW } from '../support/time.ts';

const server = await serverForFile({ now: NOW });
const table = tableOf(server).filter(({ request }) => request);
const tables = (await server.db.introspection.getTables()).map(({ name }) => name);
const { victim, neighbour, south, foreign, deactivated } = await foundWorld(server);
const callers = {
  signedOut: {},
  stranger: foreign.owner,
  otherManager: south.manager,
  colleague: neighbour.worker,
  deactivated,
  kiosk: south.kiosk,
};
const sides = { stranger: foreign, otherManager: south, colleague: neighbour };

/** All that the three who have records of their own can read, with their own filters and with none. */
async function readEverything() {
  const answers = {};
  for (const { name, route, requestOf, sharedWith } of table.filter(({ route }) => route.method === 'GET')) {
    for (const [who, side] of Object.entries(sides).filter(([who]) => who !== sharedWith)) {
      const request = requestOf(side);
      const unfiltered = Object.entries(request.query ?? {}).filter(([field]) => !field.endsWith('Id'));
      answers[`${name} as ${who}`] = [
        await send(server, callers[who], route, request),
        await send(server, callers[who], route, { ...request, query: Object.fromEntries(unfiltered) }),
      ];
    }
  }
  return answers;
}

for (const side of Object.values(sides)) await furnish(server, side);
const readBefore = await readEverything();
const listeners = [victim.worker, ...Object.keys(sides).map((who) => callers[who])];
const streams = await Promise.all(listeners.map((person) => listen(server, person)));
await furnish(server, victim);
const stored = await readEveryRow(server.db, tables);

const found = (secrets, text) => secrets.filter((secret) => text.includes(secret));

/** Gives the answer, with the rows that the request `changed`. Nothing stays changed. */
async function attempt(caller, route, request) {
  const changed = [];
  const rehearsal = rehearseWrites(server, async (db) => {
    changed.push(...(await readEveryRow(db, tables)).symmetricDifference(stored));
  });
  const answer = await send(server, caller, route, request).finally(rehearsal.end);
  // A wrong guess is counted, which is the one thing that a refusal may change.
  return { ...answer, changed: changed.filter((row) => !row.startsWith('attempts ')) };
}

function assertHarmless({ status, text, changed }, request, story, secrets = victim.secrets) {
  assert.ok(status < 500, `${story} failed`);
  if (status >= 400) assert.deepEqual(changed, [], `${story} was refused, but changed something`);
  const unsent = secrets.filter((secret) => !JSON.stringify(request).includes(secret));
  assert.deepEqual(found(unsent, text), [], `${story} gave something away: ${text}`);
  assert.deepEqual(found(secrets, changed.join()), [], `${story} changed ${changed.join('\n')}`);
}

test('every route has a row, and the row tries every id that the route takes', () => {
  assert.deepEqual(
    tableOf(server)
      .map(({ name }) => name)
      .sort(),
    Object.keys(rows).sort(),
  );
  for (const { name, fields, requestOf, makes } of table) {
    // A step's id means something only inside its own task.
    for (const { path } of fields.filter(({ isId, path }) => isId && !/checklist|stepId/.test(path)))
      assert.ok(path === 'body.id' ? makes : valueAt(requestOf(victim), path), `${name} has no ${path}`);
  }
});

test('each row’s request is sound: it succeeds for the person whom it is meant for', async () => {
  for (const { name, route, requestOf, by } of table) {
    const { status, text } = await attempt(victim[by], route, requestOf(victim));
    assert.ok(status < 300, `${name}: ${text}`);
  }
});

for (const [who, caller] of Object.entries(callers)) {
  test(`the caller “${who}” gets what the table says on every route, and learns and changes nothing`, async () => {
    for (const { name, route, requestOf, rights, sharedWith } of table) {
      const request = requestOf(victim);
      const outcome = await attempt(caller, route, request);
      assert.equal(outcome.status < 300 ? OK : outcome.status, rights[who], `${name}: ${outcome.text}`);
      if (who === 'deactivated' && outcome.status === 403) assert.match(outcome.text, /Access removed/, name);
      const shared = who === sharedWith ? [victim.mark, victim.worker.id, victim.approved.id] : [];
      assertHarmless(
        outcome,
        request,
        name,
        victim.secrets.filter((secret) => !shared.includes(secret)),
      );
    }
  });
}

test('the kiosk of the worker’s own branch is refused as a visitor is, on every route but its own', async () => {
  for (const { name, route, requestOf, rights } of table.filter(({ by }) => by !== 'kiosk')) {
    const outcome = await attempt(victim.kiosk, route, requestOf(victim));
    assert.equal(outcome.status < 300 ? OK : outcome.status, rights.signedOut, name);
  }
});

test('somebody else’s records make no difference to any list, count, report or file', async () => {
  for (const [name, answers] of Object.entries(await readEverything())) {
    assert.deepEqual(answers, readBefore[name], name);
    assert.deepEqual(found(victim.secrets, JSON.stringify(answers)), [], name);
  }
});

test('somebody else’s id in one’s own request is refused, or counts as an id that does not exist', async () => {
  const intruders = [
    [foreign, 'owner'],
    [foreign, 'worker'],
    [south, 'manager'],
    [south, 'worker'],
    [neighbour, 'worker'],
    [foreign, 'kiosk'],
    [south, 'kiosk'],
  ];
  for (const { name, route, requestOf, fields, atAnyBranch } of table) {
    for (const [side, role] of intruders) {
      for (const { path } of fields.filter(({ isId }) => isId)) {
        const [own, theirs] = [side, victim].map((each) => valueAt(requestOf(each), path));
        if (own === theirs || (atAnyBranch && side === south && path === 'body.branchId')) continue;
        const story = `${name} with ${path}, by ${side.mark}’s ${role},`;
        const request = withValue(requestOf(side), path, theirs);
        const outcome = await attempt(side[role], route, request);
        assertHarmless(outcome, request, story, [...victim.secrets, theirs]);
        if (route.method !== 'GET' || outcome.status >= 400) continue;
        const unknown = await attempt(side[role], route, withValue(request, path, randomUUID()));
        assert.deepEqual(outcome, unknown, story);
      }
    }
  }
});

test('a new record cannot take the id of an existing one, in the same organisation or in another', async () => {
  for (const { name, route, requestOf, by, makes } of table.filter(({ makes }) => makes)) {
    const { id } = makes === 'organisation' ? victim : victim[makes];
    for (const side of makes === 'organisation' ? [victim] : [victim, south, foreign]) {
      const { status, text, changed } = await attempt(
        side[by],
        route,
        withValue(requestOf(side), 'body.id', id),
      );
      assert.deepEqual([status, changed], [400, []], `${name}, by ${side.mark}’s ${by}: ${text}`);
    }
  }
});

test('none of these requests has left a trace', async () => {
  assert.deepEqual(await readEveryRow(server.db, tables), stored);
});

test('the worker’s stream tells of each kind of change, a colleague’s of approved leave and free shifts, and others’ of none', async () => {
  for (const { route, requestOf, by } of table.filter(({ route }) => route.method !== 'GET' && route.module))
    await send(server, victim[by], route, requestOf(victim));
  await Promise.all(listeners.map((person) => person.post('/auth/logout')));
  await Promise.all(streams.map(({ ended }) => ended));

  const [own, stranger, otherManager, colleague] = streams.map(({ events }) => events);
  const beyondSettings = (events) => events.filter(({ type }) => type !== 'org.changed');
  assert.deepEqual(new Set(own.map(({ type }) => type)), new Set(eventTypes));
  assert.deepEqual(stranger, []);
  assert.deepEqual(beyondSettings(otherManager), []);
  assert.deepEqual(
    new Set(beyondSettings(colleague).map(({ type }) => type)),
    new Set(['leave.changed', 'schedule.changed']),
  );
  assert.deepEqual(found(victim.secrets, JSON.stringify([otherManager, colleague])), [
    victim.pending.id,
    victim.approved.id,
  ]);
});
