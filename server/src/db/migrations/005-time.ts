export default `
create table "timeEntries" (
  id text primary key,
  "groupId" text not null,
  "orgId" text not null,
  "memberId" text not null,
  "taskId" text,
  "branchId" text,
  day text not null,
  "timeZone" text not null,
  start text not null,
  "end" text,
  "breakMin" integer not null,
  minutes integer not null,
  held integer not null,
  note text not null,
  status text not null,
  "reviewedBy" text,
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
`;
