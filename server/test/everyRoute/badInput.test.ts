import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inspect } from 'node:util';
import { statusOfCode } from '@gig/core/errors';
import * as fc from 'fast-check';
import { badBodies, badHeaders, badValues } from '../support/routes/badValues.ts';
import { rehearseWrites } from '../support/routes/rehearsal.ts';
import { send, tableOf, withValue } from '../support/routes/table.ts';
import { foundWorld, furnish } from '../support/routes/world.ts';
import { serverForFile } from '../support/suite.ts';
import { NOW } from '../support/time.ts';

const seed = Number(process.env.BAD_INPUT_SEED ?? 1);
const numRuns = Number(process.env.BAD_INPUT_RUNS ?? 8);

const server = await serverForFile({ now: NOW });
const { victim: side } = await foundWorld(server);
await furnish(server, side);
const table = tableOf(server).filter(({ request }) => request);

function fitsSchemas({ query, body }, request) {
  const typed = Object.entries(request.query ?? {}).filter(([, value]) => value !== undefined);
  const asText = Object.fromEntries(typed.map(([name, value]) => [name, String(value)]));
  return (query?.safeParse(asText).success ?? true) && (body?.safeParse(request.body).success ?? true);
}

/** The changes to a route's sound request: those that `pass` its schemas and so reach its work, and all of them. */
function changesTo({ route, fields, requestOf }) {
  const all = fields.flatMap(({ path, isId, choices }) =>
    path.startsWith('params.')
      ? ['x', '%', '\0', 'x'.repeat(200), side.entry.id].map((value) => [path, value])
      : [...badValues, ...choices, ...(isId ? [side.worker.id, side.task.id] : [])].map((value) => [
          path,
          value,
        ]),
  );
  const fits = ([path, value]) =>
    !path.startsWith('params.') && fitsSchemas(route, withValue(requestOf(side), path, value));
  return { all, passing: all.filter(fits) };
}

const cases = table.map((row) => ({ ...row, ...changesTo(row) }));
const changed = ({ requestOf }, changes) =>
  changes.reduce((request, change) => withValue(request, ...change), requestOf(side));

/** Gives the status, which must be a success or a refusal in the API's own form. */
async function assertHandled({ name, route, by }, request) {
  const { status, text } = await send(server, side[by], route, request);
  const isHandled = status < 300 || (status < 500 && statusOfCode[JSON.parse(text).code] === status);
  assert.ok(
    isHandled,
    `${name} answered ${status} to ${inspect(request, { depth: 5, maxStringLength: 80 })}`,
  );
  return status;
}

const accepted = new Map(cases.map((row) => [row, []]));

test('no bad value that a schema lets through gives a 5xx, in any field of any route', async (t) => {
  t.after(rehearseWrites(server).end);
  for (const row of cases) {
    // Each of these hashes a password, so the property below tries a sample of them.
    if (row.fields.some(({ path }) => path === 'body.password')) continue;
    // Fewer at once than PostgreSQL's pool holds, or on a slow machine the last would time out waiting for it.
    const waiting = row.passing.values();
    await Promise.all(
      Array.from({ length: 8 }, async () => {
        for (const change of waiting) {
          if ((await assertHandled(row, changed(row, [change]))) < 300) accepted.get(row).push(change);
        }
      }),
    );
  }
  t.diagnostic(`${cases.flatMap(({ passing }) => passing).length} values in ${cases.length} routes`);
});

test('nor do several bad values at once, with bad headers and unreadable bodies', async (t) => {
  t.after(rehearseWrites(server).end);
  for (const [index, row] of cases.entries()) {
    const pools = [row.all, row.passing, row.passing, row.passing].filter((pool) => pool.length > 0);
    const change = pools.length > 0 ? fc.oneof(...pools.map((pool) => fc.constantFrom(...pool))) : undefined;
    const sometimes = (values) =>
      fc.oneof({ arbitrary: fc.constant(undefined), weight: 4 }, fc.constantFrom(...values));
    const property = fc.asyncProperty(
      change ? fc.array(change, { minLength: 1, maxLength: 4 }) : fc.constant([]),
      sometimes(badHeaders),
      sometimes(badBodies),
      async (changes, headers, raw) =>
        void (await assertHandled(row, { ...changed(row, changes), headers, raw })),
    );
    await fc.assert(property, { seed: seed + index, numRuns, unbiased: true });
  }
});

test('every queued write takes any Idempotency-Key or Made-At, or refuses it clearly', async (t) => {
  t.after(rehearseWrites(server).end);
  for (const row of cases.filter(({ route }) => route.queued)) {
    for (const headers of badHeaders) await assertHandled(row, { ...row.requestOf(side), headers });
    for (const raw of badBodies) await assertHandled(row, { ...row.requestOf(side), raw });
  }
});

test('once odd values are stored, everything can still be read and the timed jobs still run', async () => {
  const writes = cases.filter(({ route, name }) => route.module && /^(POST|PUT|PATCH)/.test(name));
  for (const row of writes) {
    const changes = row.passing.filter((change) => accepted.get(row).includes(change));
    if (changes.length === 0) continue;
    const store = async (change) => void (await assertHandled(row, changed(row, [change])));
    await fc.assert(fc.asyncProperty(fc.constantFrom(...changes), store), { seed, numRuns, unbiased: true });
  }
  await server.runJobs();
  const ranges = [
    ['2000-01-01', '2000-01-31'],
    ['2026-06-01', '2026-06-30'],
    ['2099-12-01', '2099-12-31'],
  ];
  for (const row of cases.filter(({ route }) => route.method === 'GET')) {
    for (const [from, to] of row.fields.some(({ path }) => path === 'query.from') ? ranges : [[]]) {
      const request = changed(row, [
        ['query.from', from],
        ['query.to', to],
      ]);
      await assertHandled({ ...row, by: 'owner' }, request);
      await assertHandled(row, request);
    }
  }
});
