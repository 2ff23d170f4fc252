export default `
create table tasks (
  id text primary key,
  "orgId" text not null,
  "branchId" text,
  title text not null,
  description text not null,
  priority text not null,
  "dueAt" text,
  status text not null,
  "createdBy" text not null,
  "createdAt" text not null,
  "finishedAt" text,
  "updatedAt" text not null,
  version integer not null,
  unique ("orgId", id),
  foreign key ("orgId", "createdBy") references members ("orgId", id) on delete cascade,
  foreign key ("orgId", "branchId") references branches ("orgId", id) on delete cascade
);

create table "taskAssignees" (
  "orgId" text not null,
  "taskId" text not null,
  "memberId" text not null,
  primary key ("taskId", "memberId"),
  foreign key ("orgId", "taskId") references tasks ("orgId", id) on delete cascade,
  foreign key ("orgId", "memberId") references members ("orgId", id) on delete cascade
);
create index tasks_by_assignee on "taskAssignees" ("memberId", "taskId");
`;
