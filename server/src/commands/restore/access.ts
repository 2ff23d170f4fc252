import type { Day } from '@gig/core/days';
import type { Role } from '@gig/core/people/schemas';
import Database from 'better-sqlite3';
import type { DeletionRequestRow } from '../../modules/deletion/index.ts';
import { withFile } from '../../platform/db/backups/files.ts';
import type { Bit } from '../../platform/db/columns.ts';

// Who may get in, as a database file has it. A file of any release will do.

interface Credentials {
  id: string;
  passwordHash: string | null;
  emailProvenAt: string | null;
}

export interface MemberStanding {
  id: string;
  orgId: string;
  userId: string | null;
  hasEmailAccount: Bit;
  erased: Bit;
  role: Role;
  status: string;
  /** Of their last employment. */
  fromDay: Day | null;
  toDay: Day | null;
}

export type Request = Pick<
  DeletionRequestRow,
  'id' | 'userId' | 'orgId' | 'scope' | 'requestedAt' | 'status'
>;

export interface Access {
  users: Map<string, Credentials>;
  organisations: Map<string, unknown>;
  members: Map<string, MemberStanding>;
  requests: Map<string, Request>;
  sessions: Map<string, unknown>;
  links: Map<string, unknown>;
  openInvites: Map<string, unknown>;
  openCards: Map<string, unknown>;
  /** The users that have no address. */
  cardAccounts: Map<string, unknown>;
}

const ofLastEmployment = (day: string): string =>
  `(select max("${day}") from "memberSpells" where "orgId" = members."orgId" and "memberId" = members.id) as "${day}"`;

function readTables(connection: Database.Database): Access {
  const byId = <Row>(query: string): Map<string, Row> =>
    new Map(
      connection
        .prepare<[], Row & { id: string }>(query)
        .all()
        .map((row) => [row.id, row]),
    );
  const hasErasures = connection.prepare("select 1 from sqlite_schema where name = 'erasures'").get();
  const hasCards = connection.prepare("select 1 from sqlite_schema where name = 'signInCards'").get();
  // Before there were cards, only an erasure left a member with no account.
  const erased = hasCards ? 'erased' : '"userId" is null as erased';
  const hasEmailAccount =
    'exists (select 1 from users where id = "userId" and email is not null) as "hasEmailAccount"';
  const beingErased = hasErasures ? 'select "orgId" from erasures where "memberId" is null' : '';
  return {
    users: byId('select id, "passwordHash", "emailProvenAt" from users'),
    organisations: byId(`select id from organisations where id not in (${beingErased})`),
    members: byId(
      `select id, "orgId", "userId", role, status, ${erased}, ${hasEmailAccount}, ${ofLastEmployment('fromDay')}, ${ofLastEmployment('toDay')} from members`,
    ),
    requests: byId('select id, "userId", "orgId", scope, "requestedAt", status from "deletionRequests"'),
    sessions: byId('select "tokenHash" as id from sessions'),
    links: byId('select "tokenHash" as id from "signInLinks"'),
    openInvites: byId('select id from invites where "usedBy" is null'),
    openCards: hasCards ? byId('select id from "signInCards" where "tokenHash" is not null') : new Map(),
    cardAccounts: byId('select id from users where email is null'),
  };
}

export function readAccess(file: string): Promise<Access> {
  return withFile(file, { readonly: true }, readTables);
}

/** Keys are kept for as long as their member's account, so a later state of the same database has them all. */
export async function lacksKeyedWrites(file: string, backup: string): Promise<boolean> {
  try {
    return await withFile(file, { readonly: true }, (connection) => {
      connection.prepare('attach ? as backup').run(backup);
      const lacking = connection.prepare(
        `select 1 from backup."idempotencyKeys" as earlier
          where not exists (select 1 from main."idempotencyKeys"
            where "orgId" = earlier."orgId" and "storedKey" = earlier."storedKey")
          and exists (select 1 from main.members where id = earlier."memberId" and "userId" is not null)`,
      );
      return lacking.get() !== undefined;
    });
  } catch (error) {
    // Damage to this one table is no reason to doubt the others.
    if (error instanceof Database.SqliteError) return false;
    throw error;
  }
}
