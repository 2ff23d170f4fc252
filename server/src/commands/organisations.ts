import { randomUUIDv7 } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { newOrganisation } from '@gig/core/orgs/schemas';
import { formatInviteCode } from '@gig/core/people/invites';
import { INVITE_DAYS } from '@gig/core/people/schemas';
import type { Command } from 'commander';
import { beginErasingOrganisation, completeErasures, selectActiveOwners } from '../modules/deletion/index.ts';
import { insertOrganisation, inviteFirstOwner } from '../modules/joining/index.ts';
import type { OrganisationRow } from '../modules/orgs/index.ts';
import { countSeats } from '../modules/people/index.ts';
import { claimDataFolder } from '../platform/db/dataFolder.ts';
import type { Services } from '../platform/services.ts';
import { OperatorError } from '../platform/settings.ts';
import { withExistingData } from './existingData.ts';
import { findOrganisations } from './seats.ts';

const POLL_MS = 500;

async function describe(
  { store: { db }, now }: Services,
  { id, name, createdAt }: OrganisationRow,
): Promise<string> {
  const { used, limit } = await countSeats(db, id, now());
  const owners = await selectActiveOwners(db)
    .innerJoin('users', 'users.id', 'members.userId')
    .select('users.email')
    .where('orgId', '=', id)
    .orderBy('users.email')
    .execute();
  const erasure = db
    .selectFrom('erasures')
    .select('id')
    .where('orgId', '=', id)
    .where('memberId', 'is', null);
  const owned = (await erasure.executeTakeFirst())
    ? 'being removed'
    : owners.map(({ email }) => email).join(', ');
  const facts = [
    id,
    `since ${createdAt.slice(0, 10)}`,
    `${used} of ${limit} seats`,
    name,
    `(${owned || 'no Owner yet'})`,
  ];
  return facts.join('  ').replace(/\p{Cc}/gu, ' ');
}

async function list(services: Services, wanted?: string): Promise<void> {
  const found = await findOrganisations(services.store.db, wanted);
  if (found.length === 0) console.log('There is no organisation yet.');
  for (const organisation of found) console.log(await describe(services, organisation));
}

async function add({ store, now }: Services, name: string, timeZone: string): Promise<void> {
  const { data, error } = newOrganisation.safeParse({ name, timeZone });
  if (!data) throw new OperatorError(error.issues.map(({ message }) => message).join(' '));
  const id = randomUUIDv7();
  const { code } = await store.write({ orgId: id }, async ({ db }) => {
    await insertOrganisation(db, { ...data, id }, now());
    return inviteFirstOwner(db, id, now());
  });
  console.error(`Added ${id}. Whoever joins with this code within ${INVITE_DAYS} days becomes its Owner.`);
  console.log(formatInviteCode(code));
}

/** Nothing while a server has the embedded database: a second writer would keep its requests waiting. */
function claimUnlessServed({ settings }: Services): Disposable | undefined {
  if (settings.databaseUrl) return { [Symbol.dispose]: () => undefined };
  try {
    return claimDataFolder(settings.dataDir);
  } catch (error) {
    if (error instanceof OperatorError) return undefined;
    throw error;
  }
}

/** False if the files have not been scrubbed yet. */
async function seeErasureThrough(services: Services, orgId: string): Promise<boolean> {
  const { db } = services.store;
  for (; ; await sleep(POLL_MS)) {
    using claim = claimUnlessServed(services);
    if (claim) return await completeErasures(services);
    if (!(await db.selectFrom('organisations').select('id').where('id', '=', orgId).executeTakeFirst()))
      return false;
  }
}

async function remove(services: Services, wanted: string, isSure: boolean): Promise<void> {
  const found = await findOrganisations(services.store.db, wanted);
  for (const each of found) console.log(await describe(services, each));
  const [organisation, another] = found;
  if (!organisation || another)
    throw new OperatorError('Several organisations match, so nothing was removed. Give the id of one.');
  if (!isSure)
    throw new OperatorError('Nothing was removed. Add --yes to erase all of its records for good.');

  await beginErasingOrganisation(services, organisation.id);
  console.error(
    'Nobody can get in any more. Erasing its records; if this is stopped, the server goes on with it …',
  );
  const isScrubbed = await seeErasureThrough(services, organisation.id);
  console.log(isScrubbed ? 'Removed.' : 'Removed. The server clears what is left in the files.');
}

export function addOrganisations(program: Command): void {
  const which = "its name, its id or its Owner's e-mail address";
  program
    .command('organisations')
    .description('list organisations, with their seats and Owners')
    .argument('[organisation]', which)
    .action((wanted?: string) => withExistingData((services) => list(services, wanted)));
  program
    .command('add-organisation')
    .description('add an organisation, and print an invite code for its Owner')
    .argument('<name>', 'its name')
    .argument('<zone>', 'its time zone, such as Europe/London')
    .action((name: string, zone: string) => withExistingData((services) => add(services, name, zone)));
  program
    .command('remove-organisation')
    .description('erase an organisation and all of its records; its people keep their accounts')
    .argument('<organisation>', which)
    .option('--yes', 'do it; without this, only show which one is meant')
    .action((wanted: string, { yes = false }: { yes?: boolean }) =>
      withExistingData((services) => remove(services, wanted, yes)),
    );
}
