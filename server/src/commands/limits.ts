import { describeLimit } from '@gig/core/serverMessages';
import { Argument, type Command } from 'commander';
import type { OrganisationRow } from '../modules/orgs/index.ts';
import { limitNames, readLimit, usualLimit, type LimitName } from '../platform/limits/limits.ts';
import type { Services } from '../platform/services.ts';
import { OperatorError } from '../platform/settings.ts';
import { withExistingData } from './existingData.ts';
import { findOrganisations, parseLimit } from './seats.ts';

async function setLimit(
  { store }: Services,
  organisation: OrganisationRow,
  name: LimitName,
  value: number,
): Promise<void> {
  const usual = usualLimit(organisation, name);
  if (value < usual) throw new OperatorError(`The limit is never under ${describeLimit(name, usual)}.`);
  const orgId = organisation.id;
  await store.write({ orgId }, ({ db }) =>
    db
      .insertInto('orgLimits')
      .values({ orgId, name, value })
      .onConflict((conflict) => conflict.columns(['orgId', 'name']).doUpdateSet({ value }))
      .execute(),
  );
}

async function limits(services: Services, wanted: string, name?: LimitName, value?: number): Promise<void> {
  const [organisation, another] = await findOrganisations(services.store.db, wanted);
  if (!organisation || another) {
    throw new OperatorError(
      'Several organisations match. Give the id of one, from: gig-workforce organisations',
    );
  }
  if (name && value !== undefined) await setLimit(services, organisation, name, value);
  for (const each of name ? [name] : limitNames) {
    const limit = await readLimit(services.store.db, organisation, each);
    console.log(`${each.padEnd(10)} ${describeLimit(each, limit)}`);
  }
}

export function addLimits(program: Command): void {
  program
    .command('limits')
    .description("show an organisation's limits, or raise one")
    .argument('<organisation>', "its name, its id or its Owner's e-mail address")
    .addArgument(new Argument('[name]', 'which limit').choices(limitNames))
    .argument('[limit]', 'its new value', parseLimit)
    .action((wanted: string, name?: LimitName, value?: number) =>
      withExistingData((services) => limits(services, wanted, name, value)),
    );
}
