import { rebuildTable } from '../platform/db/rebuildTable.ts';

const cards = `
create table "signInCards" (
  id text primary key,
  "orgId" text not null,
  "memberId" text not null,
  "tokenHash" text unique,
  "issuedBy" text not null,
  "issuedAt" text not null,
  "expiresAt" text not null,
  "usedAt" text,
  foreign key ("orgId", "memberId") references members ("orgId", id) on delete cascade,
  foreign key ("orgId", "issuedBy") references members ("orgId", id) on delete cascade
);
create index cards_by_member on "signInCards" ("orgId", "memberId", "issuedAt");
create index open_cards on "signInCards" ("orgId", "memberId", "expiresAt") where "tokenHash" is not null;
`;

// The account that a card opens has no address.
export default {
  sqlite: [rebuildTable('users', { from: 'email text not null unique', to: 'email text unique' }), cards],
  postgres: ['alter table users alter column email drop not null;', cards],
};
