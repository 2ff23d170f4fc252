import { email as emailAddress, LINK_MINUTES } from '@gig/core/accounts/schemas';
import type { Command } from 'commander';
import { findUserByEmail, makeSignInLink } from '../modules/accounts/index.ts';
import type { Services } from '../platform/services.ts';
import { OperatorError } from '../platform/settings.ts';
import { withExistingData } from './existingData.ts';

async function printLink(services: Services, typed: string): Promise<void> {
  const email = emailAddress.safeParse(typed).data;
  // A link for a mistyped address would make a new, empty account.
  const user = email && (await findUserByEmail(services.store.db, email));
  if (!user) throw new OperatorError(`Nobody has signed up as ${typed.trim()}.`);
  console.error(`Give this to ${email} alone. It signs them in once, within ${LINK_MINUTES} minutes.`);
  console.log(await makeSignInLink(services, { email, forgotPassword: true }));
}

export function addSignInLink(program: Command): void {
  program
    .command('sign-in-link')
    .description('print a link for somebody who is locked out, where there is no mail')
    .argument('<email>', 'the address that they signed up with')
    .action((email: string) => withExistingData((services) => printLink(services, email)));
}
