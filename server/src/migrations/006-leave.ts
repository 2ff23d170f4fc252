export default `
create table "leaveRequests" (
  id text primary key,
  "orgId" text not null,
  "memberId" text not null,
  type text not null,
  "startDate" text not null,
  "endDate" text not null,
  "halfDay" integer not null,
  days double precision not null,
  reason text not null,
  status text not null,
  "reviewerId" text,
  comment text,
  "createdAt" text not null,
  version integer not null default 1,
  unique ("orgId", id),
  foreign key ("orgId", "memberId") references members ("orgId", id) on delete cascade,
  foreign key ("orgId", "reviewerId") references members ("orgId", id) on delete cascade
);
create index leave_by_member on "leaveRequests" ("memberId", "orgId", status, "endDate", "startDate", id);
create index leave_by_status on "leaveRequests" ("orgId", status, "startDate", id, "endDate", "memberId");
create index leave_by_end on "leaveRequests" ("orgId", status, "endDate", "startDate", id, "memberId", type, "halfDay", days);
create index leave_by_reviewer on "leaveRequests" ("orgId", "reviewerId");

create table "leaveDays" (
  "orgId" text not null,
  "requestId" text not null,
  day text not null,
  days double precision not null,
  primary key ("requestId", day),
  foreign key ("orgId", "requestId") references "leaveRequests" ("orgId", id) on delete cascade
);

create table "leaveSteps" (
  "orgId" text not null,
  "requestId" text not null,
  version integer not null,
  kind text not null,
  "actorId" text not null,
  at text not null,
  comment text,
  "startDate" text not null,
  "endDate" text not null,
  days double precision not null,
  primary key ("orgId", "requestId", version),
  foreign key ("orgId", "requestId") references "leaveRequests" ("orgId", id) on delete cascade,
  foreign key ("orgId", "actorId") references members ("orgId", id) on delete cascade
);
create index leave_steps_by_actor on "leaveSteps" ("orgId", "actorId");

create table "leaveAllowances" (
  "orgId" text not null references organisations (id) on delete cascade,
  "memberId" text,
  type text not null,
  "fromYear" integer not null,
  days double precision,
  foreign key ("orgId", "memberId") references members ("orgId", id) on delete cascade
);
create unique index one_allowance on "leaveAllowances" ("orgId", coalesce("memberId", ''), type, "fromYear");

create table "leaveAdjustments" (
  id text primary key,
  "orgId" text not null,
  "memberId" text not null,
  type text not null,
  date text not null,
  days double precision not null,
  reason text not null,
  "createdBy" text not null,
  foreign key ("orgId", "memberId") references members ("orgId", id) on delete cascade,
  foreign key ("orgId", "createdBy") references members ("orgId", id) on delete cascade
);
create index adjustments_by_member on "leaveAdjustments" ("orgId", "memberId", date);

create table "workWeeks" (
  "orgId" text not null references organisations (id) on delete cascade,
  "memberId" text,
  weekdays text not null,
  foreign key ("orgId", "memberId") references members ("orgId", id) on delete cascade
);
create unique index one_work_week on "workWeeks" ("orgId", coalesce("memberId", ''));

create table holidays (
  id text primary key,
  "orgId" text not null references organisations (id) on delete cascade,
  date text not null,
  name text not null,
  unique ("orgId", date)
);
`;
