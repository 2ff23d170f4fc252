export default `
create table "shiftRequests" (
  id text primary key,
  "orgId" text not null,
  kind text not null,
  "shiftId" text not null,
  "memberId" text not null,
  "holderId" text,
  "branchId" text,
  day text not null,
  "timeZone" text not null,
  start text not null,
  "end" text not null,
  "breakMin" integer not null,
  status text not null,
  lapse text,
  comment text,
  "createdAt" text not null,
  "endedAt" text,
  "endedBy" text,
  version integer not null,
  foreign key ("orgId", "memberId") references members ("orgId", id) on delete cascade,
  foreign key ("orgId", "holderId") references members ("orgId", id) on delete cascade,
  foreign key ("orgId", "endedBy") references members ("orgId", id) on delete cascade,
  foreign key ("orgId", "branchId") references branches ("orgId", id) on delete cascade
);
create unique index one_pending_shift_request on "shiftRequests" ("shiftId", "memberId") where status = 'pending';
create index shift_requests_waiting on "shiftRequests" (start) where status = 'pending';
create index shift_requests_by_status on "shiftRequests" ("orgId", status, start, id);
create index shift_requests_by_member on "shiftRequests" ("memberId", start, id);
create index shift_requests_by_holder on "shiftRequests" ("orgId", "holderId");
create index shift_requests_by_ender on "shiftRequests" ("orgId", "endedBy");

create table "missedStarts" (
  id text primary key,
  "orgId" text not null,
  "memberId" text not null,
  "branchId" text,
  "timeZone" text not null,
  start text not null,
  unique ("memberId", start),
  foreign key ("orgId", "memberId") references members ("orgId", id) on delete cascade,
  foreign key ("orgId", "branchId") references branches ("orgId", id) on delete cascade
);

create table "startWatches" (
  "orgId" text primary key references organisations (id) on delete cascade,
  "lookAt" text not null,
  wakings integer not null
);
create index start_watches_due on "startWatches" ("lookAt");
`;
