// Foreign keys include "orgId", so that no row can point into another organisation.
export default `
create table organisations (
  id text primary key,
  name text not null,
  "timeZone" text not null,
  plan text not null,
  "seatLimit" integer not null,
  "modulesOffSince" text not null,
  "lateGraceMin" integer not null,
  "createdAt" text not null
);

create table members (
  id text primary key,
  "orgId" text not null references organisations (id) on delete cascade,
  "userId" text references users (id) on delete set null,
  "displayName" text not null,
  role text not null,
  status text not null,
  unplaced integer not null default 1,
  unique ("orgId", id),
  unique ("userId", "orgId")
);
create index members_by_name on members ("orgId", "displayName", id, role);
create index members_unplaced on members ("orgId", unplaced, id) where unplaced = 1;

create table "memberSpells" (
  "orgId" text not null,
  "memberId" text not null,
  "fromDay" text not null,
  "toDay" text,
  foreign key ("orgId", "memberId") references members ("orgId", id) on delete cascade
);
create index spells_by_member on "memberSpells" ("orgId", "memberId", "toDay", "fromDay");

create table "roleChanges" (
  "orgId" text not null,
  "memberId" text not null,
  day text not null,
  "formerRole" text not null,
  primary key ("orgId", "memberId", day),
  foreign key ("orgId", "memberId") references members ("orgId", id) on delete cascade
);

create table branches (
  id text primary key,
  "orgId" text not null references organisations (id) on delete cascade,
  name text not null,
  address text not null,
  lat double precision not null,
  lng double precision not null,
  "radiusM" integer not null,
  "shiftStart" text,
  archived integer not null,
  unique ("orgId", id)
);

create table "memberBranches" (
  "orgId" text not null,
  "memberId" text not null,
  "branchId" text not null,
  primary key ("memberId", "branchId"),
  foreign key ("orgId", "memberId") references members ("orgId", id) on delete cascade,
  foreign key ("orgId", "branchId") references branches ("orgId", id) on delete cascade
);
create index members_by_branch on "memberBranches" ("branchId", "memberId");

create table invites (
  id text primary key,
  code text not null unique,
  "orgId" text not null references organisations (id) on delete cascade,
  role text not null,
  "branchId" text,
  name text not null,
  "expiresAt" text not null,
  "createdBy" text,
  "usedBy" text,
  foreign key ("orgId", "branchId") references branches ("orgId", id) on delete cascade,
  foreign key ("orgId", "createdBy") references members ("orgId", id) on delete cascade,
  foreign key ("orgId", "usedBy") references members ("orgId", id) on delete cascade
);
create index invites_by_expiry on invites ("orgId", "expiresAt");

create table "idempotencyKeys" (
  "orgId" text not null references organisations (id) on delete cascade,
  "storedKey" text not null,
  "memberId" text not null,
  answer text not null,
  primary key ("orgId", "storedKey")
);
`;
