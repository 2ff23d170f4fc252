import { rebuildTable } from '../platform/db/rebuildTable.ts';

// Until now, only an erasure left a member with no account.
const members = `
alter table members add column email text;
alter table members add column phone text;
alter table members add column "firstDay" text;
alter table members add column "addedOn" text;
alter table members add column "namedByEmployer" integer not null default 0;
alter table members add column erased integer not null default 0;
update members set erased = 1 where "userId" is null;

alter table invites add column "memberId" text;
alter table invites add column "mailAt" text;
create index invites_by_member on invites ("orgId", "memberId");
create index invites_to_mail on invites ("mailAt") where "mailAt" is not null;
`;

const toMember = 'foreign key ("orgId", "memberId") references members ("orgId", id) on delete cascade';
const nextKey = 'foreign key ("orgId", "createdBy")';

export default {
  sqlite: [members, rebuildTable('invites', { from: nextKey, to: `${toMember},\n  ${nextKey}` })],
  postgres: [members, `alter table invites add ${toMember};`],
};
