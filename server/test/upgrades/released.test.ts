import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { migrations } from '../../src/migrations/index.ts';
import { migrationsUpTo, schemaOf, scratchEngine } from '../support/upgrades/databases.ts';

/** The schema that each migration left when it was released. Add a line with each migration, and never change one. */
const DIGESTS = {
  '001-accounts': { sqlite: '024ce0764d7f5ad5', postgres: '3ddb5d3f85d5ea42' },
  '002-organisations': { sqlite: '25f8effd637e3a2e', postgres: '26e26766cc58f9d8' },
  '003-attendance': { sqlite: '624ee93b9f4216cd', postgres: 'b721707fa6db487f' },
  '004-tasks': { sqlite: '307d789cc2c4a889', postgres: '28244532e0a1619e' },
  '005-time': { sqlite: '57de597ca5521725', postgres: 'a6627cf75e4945f7' },
  '006-leave': { sqlite: 'ad23d4b9d7285307', postgres: 'd7ef6f8be261a35e' },
  '007-notices': { sqlite: 'a1f70812b9a59325', postgres: 'ca1d02a936596202' },
  '008-deletion': { sqlite: '9ed01763716905b5', postgres: 'ec7d7f5de34b182f' },
  '009-reports': { sqlite: '78a2e8f511c4a431', postgres: '26792b2bb083cdf9' },
  '010-task-search': { sqlite: '41923b810ac6f99b', postgres: '26792b2bb083cdf9' },
  '011-home-branches': { sqlite: 'd911d96399885c50', postgres: '2ad1e64b29bb22d7' },
  '012-back-to-review': { sqlite: 'd911d96399885c50', postgres: '2ad1e64b29bb22d7' },
  '013-lapsing': { sqlite: 'bd00fc9972c0c287', postgres: '6b575ee204861d94' },
  '014-counted-days': { sqlite: 'c87f4314aa19ca5c', postgres: '330dfe4a6324f4e0' },
  '015-search-folding': { sqlite: 'c87f4314aa19ca5c', postgres: '330dfe4a6324f4e0' },
  '016-erasure': { sqlite: 'f47debaa793843a9', postgres: '786a9a5bed58c059' },
  '017-limits': { sqlite: 'b7a470784da95b58', postgres: 'ae41153c3ed096dd' },
  '018-clocks': { sqlite: '21528b489223e798', postgres: '0e6e10206a8ee01f' },
  '019-short-scans': { sqlite: 'a543e7e5dcb16321', postgres: '02aa28df03d24a9a' },
  '020-indexes': { sqlite: 'd3ae519ad499761c', postgres: '76298aef3af6fadf' },
  '021-shifts': { sqlite: '59a31615ffe77952', postgres: 'b2d38fef0b254e31' },
  '022-branch-zones': { sqlite: '23685006e12854f0', postgres: '4c5df465398f8192' },
  '023-dated-calendar': { sqlite: 'b347a7ced535a0e3', postgres: '72c68c9af9aa0b00' },
  '024-record-shifts': { sqlite: '69479b7d7c76e2fb', postgres: '02a5de5a031d1a3f' },
  '025-schedule': { sqlite: '8bf3ecc2f13ff4e5', postgres: '99026134650ed882' },
  '026-cover': { sqlite: '7f4de04dcfc58375', postgres: '0b825011a74b88b5' },
  '027-drafts': { sqlite: '764cff0fbe061b1a', postgres: '5d7a813050a1a7a2' },
  '028-attendance-requests': { sqlite: 'd3748326e0146f2d', postgres: 'cb14596a5b9ac19d' },
  '029-pay': { sqlite: '4c9560f65b367b7f', postgres: '1b412154d82a8c06' },
  '030-pay-files': { sqlite: '1a474ffbce2a0157', postgres: 'd9f0b2ebe875aba6' },
  '031-notice-mail': { sqlite: 'df5395eb1edeef00', postgres: '716db1185d2e06a1' },
  '032-people': { sqlite: 'b23964d1c4210a0c', postgres: 'b73144ecb78d3a00' },
  '033-sign-in-cards': { sqlite: '74d4d4de004064fe', postgres: '64019496adfdd932' },
  '034-kiosks': { sqlite: '8eeaabe0f4a15a6b', postgres: '5ca6966fd40ed219' },
  '035-imports': { sqlite: '3d85232c2c75b94f', postgres: '794b07d6c22026d8' },
  '036-branch-holidays': { sqlite: '9a1f39e9cb14ad31', postgres: '737ac9f907ff24c7' },
  '037-photos': { sqlite: '5e613911cce272d9', postgres: 'af5b6d8b46cd5d1f' },
  '038-proof-of-work': { sqlite: '0788c2a768289a72', postgres: '8cccf8f631db01a2' },
  '039-notice-batches': { sqlite: 'fdbaa6338e171132', postgres: '5c7ac4e6718c8205' },
};

test('each released migration gives the schema that it gave then', async (t) => {
  const { engine, dialect } = await scratchEngine(t);
  for (const [index, [name, digests]] of Object.entries(DIGESTS).entries()) {
    assert.equal(Object.keys(migrations)[index], name);
    await engine.migrate(migrationsUpTo(index + 1));
    const schema = (await schemaOf(engine.reader)).join('\n');
    assert.equal(createHash('sha256').update(schema).digest('hex').slice(0, 16), digests[dialect], name);
  }
});

test('every migration is listed, and imports no code that may change', () => {
  const folder = new URL('../../src/migrations/', import.meta.url);
  const files = readdirSync(folder).filter((file) => file !== 'index.ts');
  assert.deepEqual(
    files.sort(),
    Object.keys(migrations).map((name) => `${name}.ts`),
  );
  for (const file of files) {
    const source = readFileSync(new URL(file, folder), 'utf8');
    for (const [, imported] of source.matchAll(/^import (?!type )[^']*'(.*)';$/gm))
      assert.match(imported, /^kysely$|\/rebuildTable\.ts$/, file);
  }
});
