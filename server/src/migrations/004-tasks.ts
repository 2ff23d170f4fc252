// "finishedAt" is in the indexes of unfinished tasks, though always null there, as SQLite would otherwise prefer tasks_in_order.
// The start of "searchText" is in four indexes so that a search seldom opens a row. PostgreSQL cannot index all of it.
const searchable = `substr("searchText", 1, 200), (length("searchText") > 200)`;

export default `
create table "taskSeries" (
  id text primary key,
  "orgId" text not null,
  "branchId" text,
  title text not null,
  description text not null,
  priority text not null,
  "assigneeIds" text not null,
  checklist text not null,
  weekdays text not null,
  times text not null,
  "createdBy" text not null,
  since text not null,
  "nextDueAt" text not null,
  "stoppedAt" text,
  unique ("orgId", id),
  foreign key ("orgId", "createdBy") references members ("orgId", id) on delete cascade,
  foreign key ("orgId", "branchId") references branches ("orgId", id) on delete cascade
);
create index series_by_next on "taskSeries" ("nextDueAt") where "stoppedAt" is null;

create table tasks (
  id text primary key,
  "orgId" text not null,
  "branchId" text,
  title text not null,
  "searchText" text not null default '',
  priority text not null,
  "dueAt" text,
  status text not null,
  "createdBy" text not null,
  "createdAt" text not null,
  "finishedAt" text,
  "updatedAt" text not null,
  version integer not null,
  "seriesId" text,
  slot text,
  "overdueTold" integer not null default 0,
  unassigned integer not null default 0,
  "sortKey" text generated always as (
    coalesce("finishedAt", "dueAt", '9') || case priority when 'high' then '1' when 'normal' then '2' else '3' end
  ) stored,
  description text not null,
  checklist text not null default '[]',
  unique ("orgId", id),
  foreign key ("orgId", "createdBy") references members ("orgId", id) on delete cascade,
  foreign key ("orgId", "seriesId") references "taskSeries" ("orgId", id) on delete cascade,
  foreign key ("orgId", "branchId") references branches ("orgId", id) on delete cascade
);
create unique index one_task_per_slot on tasks ("seriesId", slot) where "seriesId" is not null;
create index tasks_in_order on tasks ("orgId", "sortKey", id);
create index tasks_by_status on tasks ("orgId", status, "sortKey", id, "branchId", "dueAt", ${searchable});
create index tasks_by_branch on tasks ("orgId", coalesce("branchId", ''), status, "sortKey", id, "branchId", "dueAt", "createdAt",
  ${searchable});
create index tasks_by_due on tasks ("orgId", status, "dueAt");
create index tasks_by_branch_and_due on tasks ("orgId", coalesce("branchId", ''), status, "dueAt", "branchId");
create index unassigned_tasks on tasks ("orgId", unassigned, status, "sortKey", id, "branchId") where unassigned = 1;
create index unfinished_tasks on tasks ("orgId", "finishedAt", "sortKey", id, "branchId", "dueAt", unassigned, ${searchable})
  where "finishedAt" is null;
create index unfinished_by_branch on tasks ("orgId", coalesce("branchId", ''), "finishedAt", "sortKey", id, "branchId", "dueAt",
  unassigned, ${searchable}) where "finishedAt" is null;
create index tasks_falling_due on tasks ("dueAt") where "finishedAt" is null and "overdueTold" = 0;

create table "taskAssignees" (
  "orgId" text not null,
  "taskId" text not null,
  "memberId" text not null,
  primary key ("taskId", "memberId"),
  foreign key ("orgId", "taskId") references tasks ("orgId", id) on delete cascade,
  foreign key ("orgId", "memberId") references members ("orgId", id) on delete cascade
);
create index tasks_by_assignee on "taskAssignees" ("memberId", "taskId");

create table "taskEvents" (
  id text primary key,
  "orgId" text not null,
  "taskId" text not null,
  position text not null,
  "memberId" text not null,
  kind text not null,
  text text not null,
  changes text not null,
  version integer not null,
  at text not null,
  unique ("taskId", position),
  foreign key ("orgId", "taskId") references tasks ("orgId", id) on delete cascade,
  foreign key ("orgId", "memberId") references members ("orgId", id) on delete cascade
);
create index task_events_by_member on "taskEvents" ("memberId");
`;
