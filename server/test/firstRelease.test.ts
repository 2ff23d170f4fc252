import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import expected from './fixtures/firstRelease.json' with { type: 'json' };
import { checkIn } from './support/attendance.ts';
import { installation } from './support/command.ts';
import { clientFor } from './support/company.ts';
import { contentsOf } from './support/contents.ts';

test("the first release's database opens, signs its Owner in, answers as it did, and takes a check-in", async (t) => {
  const site = await installation(t);
  const backup = path.join(site.folder, 'backup.sqlite');
  writeFileSync(
    backup,
    gunzipSync(readFileSync(new URL('fixtures/firstRelease.sqlite.gz', import.meta.url))),
  );
  await site.succeed(['restore', backup]);
  // It has a row in every table, so it also proves that a backup copies each.
  await site.succeed(['backup', 'again.sqlite']);
  assert.deepEqual(contentsOf(path.join(site.folder, 'again.sqlite')), contentsOf(backup));

  const server = await site.serve();
  const { token } = await clientFor(server).post('/auth/login', expected.signIn);
  const owner = clientFor(server, { token, orgId: expected.orgId });
  for (const [address, answer] of Object.entries(expected.answers)) {
    // A later release may add fields.
    assert.partialDeepStrictEqual(await owner.get(address), answer);
  }
  assert.equal((await checkIn(server, owner)).status, 'open');
});
