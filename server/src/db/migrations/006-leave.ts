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
  unique ("orgId", id),
  foreign key ("orgId", "memberId") references members ("orgId", id) on delete cascade,
  foreign key ("orgId", "reviewerId") references members ("orgId", id) on delete cascade
);
create index leave_by_member on "leaveRequests" ("memberId", "startDate");
create index leave_by_status on "leaveRequests" ("orgId", status, "startDate", id);

create table "leaveDays" (
  "orgId" text not null,
  "requestId" text not null,
  day text not null,
  days double precision not null,
  primary key ("requestId", day),
  foreign key ("orgId", "requestId") references "leaveRequests" ("orgId", id) on delete cascade
);
create index leave_by_day on "leaveDays" ("orgId", day, "requestId", days);
`;
