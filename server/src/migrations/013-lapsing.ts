// An assignment holds its task's sort key while that is unfinished, so that one person's work is found without their history.
const keyOf = (task: string): string => `case when ${task}."finishedAt" is null then ${task}."sortKey" end`;
const keyOfAssigned = `(select ${keyOf('tasks')} from tasks where id = new."taskId")`;
const rekey = `update "taskAssignees" set "unfinishedKey" = ${keyOf('new')} where "taskId" = new.id`;
const isMoved = `old."sortKey" != new."sortKey" or (old."finishedAt" is null) != (new."finishedAt" is null)`;

const columns = `
alter table tasks add column lapsed integer not null default 0;
drop index tasks_falling_due;
create index tasks_falling_due on tasks ("orgId", "overdueTold", "finishedAt", "dueAt") where "finishedAt" is null and "overdueTold" = 0;
create index open_rounds on tasks ("orgId", status, lapsed, "dueAt") where status = 'open' and "seriesId" is not null;

alter table "taskSeries" add column "lookedAt" text;

alter table "taskAssignees" add column "unfinishedKey" text;
update "taskAssignees" set "unfinishedKey" = tasks."sortKey" from tasks where tasks.id = "taskId" and tasks."finishedAt" is null;
create index unfinished_by_assignee on "taskAssignees" ("memberId", "unfinishedKey", "taskId") where "unfinishedKey" is not null;
`;

const triggers = {
  sqlite: `
create trigger key_assignment after insert on "taskAssignees" begin
  update "taskAssignees" set "unfinishedKey" = ${keyOfAssigned} where "taskId" = new."taskId" and "memberId" = new."memberId"; end;
create trigger rekey_assignments after update of "finishedAt", "dueAt", priority on tasks when ${isMoved} begin ${rekey}; end;
`,
  postgres: `
create or replace function key_assignment() returns trigger language plpgsql as
  $$ begin new."unfinishedKey" := ${keyOfAssigned}; return new; end $$;
create trigger key_assignment before insert on "taskAssignees" for each row execute function key_assignment();
create or replace function rekey_assignments() returns trigger language plpgsql as $$ begin ${rekey}; return null; end $$;
create trigger rekey_assignments after update on tasks for each row when (${isMoved}) execute function rekey_assignments();
`,
};

export default [columns, triggers];
