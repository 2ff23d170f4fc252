export default `
alter table tasks add column "windowMin" integer;
alter table tasks add column passed integer not null default 0;
alter table tasks add column "reportedBy" text;
create index problems_by_reporter on tasks ("reportedBy", "finishedAt", id) where "reportedBy" is not null;
create index problems_by_status on tasks ("orgId", status, "sortKey", id, "branchId", unassigned, "createdAt")
  where "reportedBy" is not null;

alter table "taskSeries" add column "windowMin" integer;
alter table "taskSeries" add column "everyWeeks" integer not null default 1;
alter table "taskSeries" add column "monthDay" integer;
alter table "taskSeries" add column "startsOn" text;
`;
