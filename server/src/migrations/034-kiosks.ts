export default `
create table kiosks (
  id text primary key,
  "orgId" text not null,
  "branchId" text not null,
  name text not null,
  "tokenHash" text not null unique,
  "passKey" text not null,
  "createdBy" text not null,
  "createdAt" text not null,
  "heardAt" text not null,
  "revokedAt" text,
  "isLost" integer not null,
  foreign key ("orgId", "branchId") references branches ("orgId", id) on delete cascade,
  foreign key ("orgId", "createdBy") references members ("orgId", id) on delete cascade
);
create index kiosks_by_branch on kiosks ("orgId", "branchId");

create table "kioskPins" (
  "memberId" text primary key,
  "orgId" text not null,
  "pinHash" text not null,
  "setBy" text not null,
  "setAt" text not null,
  foreign key ("orgId", "memberId") references members ("orgId", id) on delete cascade,
  foreign key ("orgId", "setBy") references members ("orgId", id) on delete cascade
);
create index pins_by_setter on "kioskPins" ("orgId", "setBy");

alter table attendance add column "inKioskId" text;
alter table attendance add column "outKioskId" text;
`;
