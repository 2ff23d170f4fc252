export default `
create table "scheduleChanges" (
  id text primary key,
  "orgId" text not null,
  "memberId" text not null,
  "branchId" text,
  "fromDate" text not null,
  "toDate" text,
  start text,
  "end" text,
  "timeZone" text,
  "createdAt" text not null,
  foreign key ("orgId", "memberId") references members ("orgId", id) on delete cascade,
  foreign key ("orgId", "branchId") references branches ("orgId", id) on delete cascade
);
create index schedule_changes_by_member on "scheduleChanges" ("memberId", "createdAt");

alter table "taskSeries" add column "toOnShift" integer not null default 0;
alter table tasks add column "onShiftIds" text;
`;
