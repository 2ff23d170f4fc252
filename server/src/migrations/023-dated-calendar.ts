// A work week with no first day has always held, and somebody with no change of home has always been where they are.
export default `
create table "datedWeeks" (
  "orgId" text not null references organisations (id) on delete cascade,
  "memberId" text,
  "fromDate" text,
  weekdays text,
  foreign key ("orgId", "memberId") references members ("orgId", id) on delete cascade
);
insert into "datedWeeks" ("orgId", "memberId", weekdays) select "orgId", "memberId", weekdays from "workWeeks";
drop table "workWeeks";
alter table "datedWeeks" rename to "workWeeks";
create unique index one_work_week on "workWeeks" ("orgId", coalesce("memberId", ''), coalesce("fromDate", ''));

create table "homeChanges" (
  "orgId" text not null,
  "memberId" text not null,
  day text not null,
  "formerBranchId" text,
  primary key ("orgId", "memberId", day),
  foreign key ("orgId", "memberId") references members ("orgId", id) on delete cascade,
  foreign key ("orgId", "formerBranchId") references branches ("orgId", id) on delete cascade
);
create index former_people on "homeChanges" ("formerBranchId", "orgId", "memberId");

create table "plannedMoves" (
  "orgId" text not null,
  "memberId" text not null,
  "fromDate" text not null,
  "branchIds" text not null,
  "homeBranchId" text,
  primary key ("orgId", "memberId"),
  foreign key ("orgId", "memberId") references members ("orgId", id) on delete cascade,
  foreign key ("orgId", "homeBranchId") references branches ("orgId", id) on delete cascade
);
create index coming_people on "plannedMoves" ("homeBranchId", "orgId", "memberId");

create table "replacedShifts" (
  "orgId" text not null,
  "memberId" text not null,
  day text not null,
  primary key ("orgId", "memberId", day),
  foreign key ("orgId", "memberId") references members ("orgId", id) on delete cascade
);

create table "leaveRecounts" (
  id text primary key,
  "orgId" text not null,
  "actorId" text not null,
  "fromDate" text not null,
  "begunAt" text not null,
  foreign key ("orgId", "actorId") references members ("orgId", id) on delete cascade
);

alter table branches add column "deletedOn" text;
alter table "leaveRequests" add column "halfDayPart" text;
`;
