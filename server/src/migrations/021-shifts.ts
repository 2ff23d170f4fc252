export default `
create table "shiftTemplates" (
  id text primary key,
  "orgId" text not null references organisations (id) on delete cascade,
  "branchId" text,
  name text not null,
  start text not null,
  "end" text not null,
  "breakMin" integer not null,
  weekdays text not null,
  needed integer not null,
  unique ("orgId", id),
  foreign key ("orgId", "branchId") references branches ("orgId", id) on delete cascade
);

create table "shiftPatterns" (
  id text primary key,
  "orgId" text not null,
  "memberId" text not null,
  "branchId" text,
  "timeZone" text not null,
  "fromDate" text not null,
  "toDate" text,
  cycle text not null,
  unique ("orgId", id),
  foreign key ("orgId", "memberId") references members ("orgId", id) on delete cascade,
  foreign key ("orgId", "branchId") references branches ("orgId", id) on delete cascade
);
create index patterns_by_member on "shiftPatterns" ("memberId", "fromDate");

create table "patternGaps" (
  "orgId" text not null,
  "patternId" text not null,
  day text not null,
  primary key ("patternId", day),
  foreign key ("orgId", "patternId") references "shiftPatterns" ("orgId", id) on delete cascade
);
create index gaps_by_day on "patternGaps" ("orgId", day, "patternId");

create table shifts (
  id text primary key,
  "orgId" text not null references organisations (id) on delete cascade,
  "memberId" text,
  "branchId" text,
  day text not null,
  "timeZone" text not null,
  start text not null,
  "end" text not null,
  "breakMin" integer not null,
  published integer not null,
  "templateId" text,
  "patternId" text,
  "coversId" text,
  "givenLate" integer not null default 0,
  foreign key ("orgId", "memberId") references members ("orgId", id) on delete cascade,
  foreign key ("orgId", "branchId") references branches ("orgId", id) on delete cascade
);
create index shifts_by_member on shifts ("memberId", day);
create index shifts_by_day on shifts ("orgId", day, "memberId", "branchId", published);
`;
