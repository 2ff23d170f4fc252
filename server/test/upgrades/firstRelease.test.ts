import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { listCountedDates } from '../../../core/src/leave/counting.ts';
import expected from '../fixtures/firstRelease.json' with { type: 'json' };
import { checkIn } from '../support/attendance.ts';
import { installation } from '../support/command.ts';
import { clientFor } from '../support/company.ts';
import { contentsOf } from '../support/contents.ts';

/** The first release's columns that an upgrade or a restore rewrites or drops on purpose. Give each its reason. */
const REWRITTEN = {};

/** The rows of `leaveDays` became a request's `counted`, and must all be there. */
function listLeaveDays({ leaveRequests }) {
  return leaveRequests
    .map((row) => JSON.parse(row))
    .flatMap((request) =>
      listCountedDates(request).map((day) =>
        JSON.stringify({ orgId: request.orgId, requestId: request.id, day, days: request.halfDay ? 0.5 : 1 }),
      ),
    );
}

/** Later releases may add tables, columns and rows. */
function assertEveryRowSurvives(before, after) {
  for (const [table, rows] of Object.entries(before)) {
    assert.ok(rows.length > 0, `The fixture has no row in ${table}.`);
    const columns = Object.keys(JSON.parse(rows[0])).filter((name) => !REWRITTEN[table]?.includes(name));
    const asItWas = (row) => JSON.stringify(JSON.parse(row), columns);
    const left = (table === 'leaveDays' ? listLeaveDays(after) : (after[table] ?? [])).map(asItWas);
    for (const row of rows.map(asItWas)) {
      assert.ok(
        left.includes(row),
        `A row of ${table} was lost or changed: ${row}\nLeft: ${left.join('\n')}`,
      );
      left.splice(left.indexOf(row), 1);
    }
  }
}

test("the first release's database keeps every row, signs its Owner in, answers as it did, and takes a check-in", async (t) => {
  const site = await installation(t);
  const backup = path.join(site.folder, 'backup.sqlite');
  writeFileSync(
    backup,
    gunzipSync(readFileSync(new URL('../fixtures/firstRelease.sqlite.gz', import.meta.url))),
  );
  await site.succeed(['restore', backup]);
  // It migrates the database as a server does, and runs no timed job.
  await site.succeed(['seats']);
  // The fixture has a row in every table, so this also proves that a backup copies each.
  await site.succeed(['backup', 'again.sqlite']);
  assertEveryRowSurvives(contentsOf(backup), contentsOf(path.join(site.folder, 'again.sqlite')));

  const server = await site.serve();
  const { token } = await clientFor(server).post('/auth/login', expected.signIn);
  const owner = clientFor(server, { token, orgId: expected.orgId });
  for (const [address, answer] of Object.entries(expected.answers)) {
    // A later release may add fields.
    assert.partialDeepStrictEqual(await owner.get(address), answer);
  }
  assert.equal((await checkIn(server, owner)).status, 'open');
});
