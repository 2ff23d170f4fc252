export default `
alter table organisations add column pay text not null default '{}';
alter table organisations add column "formerWeeks" text not null default '[]';
alter table organisations add column "formerDueWeeks" text not null default '[]';
alter table organisations add column "closedThrough" text;

create table "payClosings" (
  "orgId" text not null references organisations (id) on delete cascade,
  "from" text not null,
  "to" text not null,
  "closedAt" text not null,
  "paidElsewhere" integer not null,
  overtime text not null,
  stored integer not null,
  primary key ("orgId", "from")
);
create index closings_to_store on "payClosings" ("orgId") where stored = 0;

create table "payRows" (
  "orgId" text not null,
  "memberId" text not null,
  "from" text not null,
  "displayName" text not null,
  "payrollNumber" text,
  "homeBranchId" text,
  figures text not null,
  days text not null,
  primary key ("memberId", "from"),
  foreign key ("orgId", "memberId") references members ("orgId", id) on delete cascade
);
create index pay_rows_by_period on "payRows" ("orgId", "from");

create table "payAdjustments" (
  "orgId" text not null,
  "memberId" text not null,
  day text not null,
  "branchId" text,
  "paidFrom" text not null,
  "regularMinutes" integer not null,
  "overtimeMinutes" integer not null,
  "doubleMinutes" integer not null,
  id text primary key,
  foreign key ("orgId", "memberId") references members ("orgId", id) on delete cascade
);
create index pay_adjustments_by_member on "payAdjustments" ("memberId", day);
create index pay_adjustments_by_period on "payAdjustments" ("orgId", "paidFrom");

create table "payProgress" (
  "orgId" text not null,
  "memberId" text primary key,
  "storedThrough" text not null,
  "leavePaid" text not null,
  foreign key ("orgId", "memberId") references members ("orgId", id) on delete cascade
);

create table "payChecks" (
  "orgId" text not null,
  "memberId" text primary key,
  "lookFrom" text not null,
  foreign key ("orgId", "memberId") references members ("orgId", id) on delete cascade
);

create table "payCheckDays" (
  "orgId" text primary key references organisations (id) on delete cascade,
  day text not null
);

create table "payWaivers" (
  id text primary key,
  "orgId" text not null,
  "memberId" text not null,
  day text not null,
  foreign key ("orgId", "memberId") references members ("orgId", id) on delete cascade
);
create index pay_waivers_by_member on "payWaivers" ("memberId", day);

drop index time_by_member;
create index time_by_member on "timeEntries" ("memberId", start, "end", held, minutes);
create index approved_time_for_pay on "timeEntries" ("memberId", day, start, "groupId", "branchId", minutes)
  where status = 'approved';
`;
