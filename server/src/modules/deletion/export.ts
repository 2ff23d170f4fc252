import { Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Membership } from '@gig/core/accounts/schemas';
import type { Instant } from '@gig/core/zone';
import { readAccount } from '../accounts/service.ts';
import type { Db } from '../../platform/db/schema.ts';
import { holdings } from './holdings.ts';
import type { Pages } from './personalData.ts';

const INDENT = '  ';
const REST_MS = 2;

let lastTurn: Promise<unknown> = Promise.resolve();

/** However many exports are under way, their pages take turns, with a rest between for other requests. */
function nextTurn(): Promise<unknown> {
  return (lastTurn = lastTurn.then(() => sleep(REST_MS)));
}

function toJson(value: unknown, indent: string): string {
  return JSON.stringify(value, null, INDENT).replaceAll('\n', `\n${indent}`);
}

async function* writeList(pages: Pages, indent: string): AsyncGenerator<string> {
  const inner = indent + INDENT;
  let before = '[';
  for await (const items of pages) {
    if (items.length > 0) {
      yield before + items.map((item) => `\n${inner}${toJson(item, inner)}`).join();
      before = ',';
    }
    await nextTurn();
  }
  yield before === '[' ? '[]' : `\n${indent}]`;
}

async function* writeOrganisation(
  db: Db,
  { member, organisation }: Membership,
  indent: string,
): AsyncGenerator<string> {
  const employments = await db
    .selectFrom('memberSpells')
    .select(['fromDay', 'toDay'])
    .where('orgId', '=', member.orgId)
    .where('memberId', '=', member.id)
    .orderBy('fromDay')
    .execute();
  yield leftOpen(
    { name: organisation.name, timeZone: organisation.timeZone, member, spells: employments },
    indent,
  );
  for (const holding of holdings) {
    for (const [name, pages] of Object.entries(holding.export(db, member))) {
      yield `,\n${indent}${INDENT}"${name}": `;
      yield* writeList(pages, indent + INDENT);
    }
  }
  yield `\n${indent}}`;
}

/** An object without its closing brace, so that more fields can follow. */
function leftOpen(fields: object, indent: string): string {
  return toJson(fields, indent).slice(0, -`\n${indent}}`.length);
}

/** One JSON text, read from the database only as fast as the client takes it, and with no transaction held open. */
export async function exportAccount(db: Db, userId: string, exportedAt: Instant): Promise<Readable> {
  const { user, memberships } = await readAccount(db, userId);
  async function* write(): AsyncGenerator<string> {
    const indent = INDENT + INDENT;
    yield `${leftOpen({ exportedAt, user }, '')},\n${INDENT}"organisations": [`;
    for (const [index, membership] of memberships.entries()) {
      yield `${index > 0 ? ',' : ''}\n${indent}`;
      yield* writeOrganisation(db, membership, indent);
    }
    yield memberships.length > 0 ? `\n${INDENT}]\n}` : ']\n}';
  }
  return Readable.from(write(), { objectMode: false });
}
