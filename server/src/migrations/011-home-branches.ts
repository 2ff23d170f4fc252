import { sql } from 'kysely';
import type { Db } from '../platform/db/schema.ts';

// Somebody in several branches is at home in the one where they have checked in most.
const homeBranches = `
alter table members add column "homeBranchId" text;
update members set "homeBranchId" = (select min("branchId") from "memberBranches" where "memberId" = members.id);
update members set "homeBranchId" = (
  select placed."branchId" from "memberBranches" as placed where placed."memberId" = members.id
  order by (
    select count(*) from attendance
    where attendance."memberId" = placed."memberId" and attendance."branchId" || '' = placed."branchId"
  ) desc, placed."branchId"
  limit 1
) where (select count(*) from "memberBranches" where "memberId" = members.id) > 1;
create index members_by_home on members ("homeBranchId", id);
create index members_owners on members ("orgId", role, id) where role = 'owner';
`;

/** The rule of core's `accounts/address.ts`, as it was released with this migration. */
function plainAddress(stored: string): string {
  if (stored.length > 254) return stored;
  const straight = stored.replace(/[‘’‛ʼ′`]| \u0301/g, "'");
  const closing = /[\s'"“”„«»>).,;]+$/.exec(straight)?.[0] ?? '';
  const opening = closing.includes("'") ? /^[\s'‚"“”„«»<(]+/ : /^[\s"“”„«»<(]+/;
  return straight
    .slice(0, straight.length - closing.length)
    .replace(opening, '')
    .replace(/^mailto:/, '');
}

/** No mail ever reached the plain spelling, so it is not proven. Where that is taken, the account keeps its own. */
async function makeAddressesPlain(db: Db): Promise<void> {
  const { rows: users } = await sql<Record<'id' | 'email', string>>`
    select id, email from users order by "createdAt"`.execute(db);
  const taken = new Set(users.map(({ email }) => email));
  for (const user of users) {
    const email = plainAddress(user.email);
    if (taken.has(email) || !/^[^@]+@[^@]+\.[^@]+$/.test(email)) continue;
    taken.add(email);
    await sql`update users set email = ${email}, "emailProvenAt" = null where id = ${user.id}`.execute(db);
  }
}

export default [homeBranches, makeAddressesPlain];
