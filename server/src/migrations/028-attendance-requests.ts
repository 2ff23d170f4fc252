export default `
create table "attendanceRequests" (
  id text primary key,
  "orgId" text not null,
  "memberId" text not null,
  "recordId" text references attendance (id) on delete cascade,
  "branchId" text,
  day text not null,
  "timeZone" text not null,
  "inAt" text,
  "outAt" text,
  reason text not null,
  status text not null,
  "createdAt" text not null,
  "reviewerId" text,
  comment text not null,
  "decidedAt" text,
  foreign key ("orgId", "memberId") references members ("orgId", id) on delete cascade,
  foreign key ("orgId", "reviewerId") references members ("orgId", id) on delete cascade,
  foreign key ("orgId", "branchId") references branches ("orgId", id) on delete cascade
);
create index requests_by_status on "attendanceRequests" ("orgId", status, "createdAt", id);
create index requests_by_member on "attendanceRequests" ("memberId", "createdAt", id);
create index requests_by_record on "attendanceRequests" ("recordId");
`;
