import { accountsServerMessages } from '@gig/core/accounts/serverMessages';
import { forbidden } from '@gig/core/errors';
import type { Db } from '../../platform/db/schema.ts';
import type { Settings } from '../../platform/settings.ts';

// Who may come in with SIGN_UP=invited. An empty server lets its first Owner in all the same.

export async function needsInvite(db: Db, { signUp }: Settings): Promise<boolean> {
  return signUp === 'invited' && !!(await db.selectFrom('users').select('id').limit(1).executeTakeFirst());
}

/** Otherwise anybody who was ever invited could found an organisation, and invite the world to it. */
export async function mayFoundOrganisations(db: Db, { signUp }: Settings): Promise<boolean> {
  return (
    signUp === 'open' || !(await db.selectFrom('organisations').select('id').limit(1).executeTakeFirst())
  );
}

export async function requireOpenSignUp(db: Db, settings: Settings): Promise<void> {
  if (await needsInvite(db, settings)) throw forbidden(accountsServerMessages.invitedOnly);
}
