import { Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Membership } from '@gig/core/accounts/schemas';
import type { Instant } from '@gig/core/zone';
import { personalDataOf } from '../../platform/module.ts';
import type { Pages } from '../../platform/personalData/personalData.ts';
import type { Services } from '../../platform/services.ts';
import { readAccount, readEmployments, readMemberInFull } from '../people/index.ts';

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
  { store: { db }, modules }: Services,
  { member: { id, orgId }, organisation }: Membership,
  indent: string,
): AsyncGenerator<string> {
  const member = await readMemberInFull(db, orgId, id);
  const employments = (await readEmployments(db, member.orgId, [member.id]))(member.id);
  yield leftOpen(
    { name: organisation.name, timeZone: organisation.timeZone, member, spells: employments },
    indent,
  );
  for (const data of personalDataOf(modules)) {
    for (const [name, pages] of Object.entries(data.export(db, member))) {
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
export async function exportAccount(
  services: Services,
  userId: string,
  exportedAt: Instant,
): Promise<Readable> {
  const { user, memberships } = await readAccount(services.store.db, userId);
  async function* write(): AsyncGenerator<string> {
    const indent = INDENT + INDENT;
    yield `${leftOpen({ exportedAt, user }, '')},\n${INDENT}"organisations": [`;
    for (const [index, membership] of memberships.entries()) {
      yield `${index > 0 ? ',' : ''}\n${indent}`;
      yield* writeOrganisation(services, membership, indent);
    }
    yield memberships.length > 0 ? `\n${INDENT}]\n}` : ']\n}';
  }
  return Readable.from(write(), { objectMode: false });
}
