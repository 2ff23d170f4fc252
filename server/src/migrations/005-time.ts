export default `
create table "timeEntries" (
  id text primary key,
  "groupId" text not null,
  "orgId" text not null,
  "memberId" text not null,
  "taskId" text,
  "branchId" text,
  day text not null,
  "weekStart" text not null,
  "timeZone" text not null,
  start text not null,
  "end" text,
  "breakMin" integer not null,
  minutes integer not null,
  held integer not null,
  note text not null,
  status text not null,
  "reviewedBy" text,
  comment text not null default '',
  foreign key ("orgId", "memberId") references members ("orgId", id) on delete cascade,
  foreign key ("orgId", "reviewedBy") references members ("orgId", id) on delete cascade,
  foreign key ("orgId", "taskId") references tasks ("orgId", id) on delete cascade,
  foreign key ("orgId", "branchId") references branches ("orgId", id) on delete cascade
);
create unique index one_running_timer on "timeEntries" ("memberId") where "end" is null;
create index time_by_member on "timeEntries" ("memberId", start);
create index time_by_group on "timeEntries" ("groupId");
create index time_by_task on "timeEntries" ("taskId") where "taskId" is not null;
create index time_by_day on "timeEntries" ("orgId", day, "memberId", "branchId", status, minutes);
create index time_by_status on "timeEntries" ("orgId", status, "weekStart", "memberId", "branchId", day, minutes);
create index time_by_week on "timeEntries" ("memberId", "weekStart");
create index time_unsubmitted on "timeEntries" ("memberId", "weekStart", status, held)
  where status in ('draft', 'rejected');
create index time_to_approve_by_member on "timeEntries" ("memberId", "weekStart") where status = 'submitted';
create index time_to_approve_by_branch on "timeEntries" ("branchId", "weekStart", "memberId") where status = 'submitted';
create index time_by_reviewer on "timeEntries" ("reviewedBy", "orgId") where "reviewedBy" is not null;

create table "timeEvents" (
  id text primary key,
  "orgId" text not null,
  "memberId" text not null,
  "branchId" text,
  "weekStart" text not null,
  position text not null,
  kind text not null,
  "actorId" text not null,
  at text not null,
  reason text not null,
  minutes integer not null,
  before text,
  after text,
  foreign key ("orgId", "memberId") references members ("orgId", id) on delete cascade,
  foreign key ("orgId", "actorId") references members ("orgId", id) on delete cascade,
  foreign key ("orgId", "branchId") references branches ("orgId", id) on delete cascade
);
create index time_events_by_week on "timeEvents" ("memberId", "weekStart", position);
create index time_events_by_actor on "timeEvents" ("orgId", "actorId");
`;
