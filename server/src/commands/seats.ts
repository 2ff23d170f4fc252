import { inNameOrder } from '@gig/core/names';
import { FREE_SEATS } from '@gig/core/orgs/schemas';
import { InvalidArgumentError, type Command } from 'commander';
import type { OrganisationRow } from '../modules/orgs/index.ts';
import { countSeats } from '../modules/people/index.ts';
import type { Db } from '../platform/db/schema.ts';
import { orgChanged } from '../platform/events/announcements.ts';
import type { Services } from '../platform/services.ts';
import { OperatorError } from '../platform/settings.ts';
import { withExistingData } from './existingData.ts';

const MAX_LIMIT = 1_000_000;

export function parseLimit(text: string): number {
  const limit = Number(text);
  if (/^\d+$/.test(text.trim()) && limit >= 1 && limit <= MAX_LIMIT) return limit;
  throw new InvalidArgumentError(`Give a whole number from 1 to ${MAX_LIMIT}.`);
}

const comparable = (text: string): string => text.trim().normalize().toLowerCase();

export async function findOrganisations(db: Db, wanted: string | undefined): Promise<OrganisationRow[]> {
  const rows = await db.selectFrom('organisations').selectAll().orderBy('id').execute();
  const all = inNameOrder(rows, ({ name }) => name);
  if (wanted === undefined) return all;
  const ownedByAddress = await db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .select('orgId')
    .where('users.email', '=', comparable(wanted))
    .where('role', '=', 'owner')
    .where('status', '=', 'active')
    .execute();
  // An id comes first, since anybody can name their organisation after another's.
  const found = [
    all.filter(({ id }) => id === comparable(wanted)),
    all.filter(({ id }) => ownedByAddress.some(({ orgId }) => orgId === id)),
    all.filter(({ name }) => comparable(name) === comparable(wanted)),
  ].find((matches) => matches.length > 0);
  if (found) return found;
  throw new OperatorError(`No organisation matches "${wanted}". List them with: gig-workforce organisations`);
}

async function describe({ store, now }: Services, { id, name }: OrganisationRow): Promise<string> {
  const { used, limit } = await countSeats(store.db, id, now());
  return `${id}  ${used} of ${limit} seats  ${name.replace(/\p{Cc}/gu, ' ')}`;
}

function setLimit({ store, now }: Services, orgId: string, seatLimit: number): Promise<void> {
  return store.write({ orgId }, async ({ db, announce }) => {
    const { used } = await countSeats(db, orgId, now());
    if (seatLimit < used) {
      throw new OperatorError(`${used} seats are in use. Deactivate people or revoke invites first.`);
    }
    const plan = seatLimit > FREE_SEATS ? 'paid' : 'free';
    await db.updateTable('organisations').set({ seatLimit, plan }).where('id', '=', orgId).execute();
    announce(orgChanged(orgId));
  });
}

async function seats(services: Services, wanted?: string, limit?: number): Promise<void> {
  const found = await findOrganisations(services.store.db, wanted);
  const [first] = found;
  if (!first) return console.log('There is no organisation yet. Create one in the app.');
  if (limit !== undefined && found.length === 1) await setLimit(services, first.id, limit);
  for (const organisation of found) console.log(await describe(services, organisation));
  if (limit !== undefined && found.length > 1) {
    throw new OperatorError('Several organisations match, so nothing was changed. Give the id of one.');
  }
}

export function addSeats(program: Command): void {
  program
    .command('seats')
    .description("list organisations' seats, or set the limit of one")
    .argument('[organisation]', "its name, its id or its Owner's e-mail address")
    .argument('[limit]', 'the new number of seats', parseLimit)
    .action((wanted?: string, limit?: number) =>
      withExistingData((services) => seats(services, wanted, limit)),
    );
}
