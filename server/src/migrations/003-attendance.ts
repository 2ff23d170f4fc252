export default `
create table attendance (
  id text primary key,
  "orgId" text not null,
  "memberId" text not null,
  "branchId" text,
  day text not null,
  "timeZone" text not null,
  "inAt" text not null,
  "inLat" double precision,
  "inLng" double precision,
  "inAccuracyM" double precision,
  "inDistanceM" double precision,
  "outAt" text,
  "outLat" double precision,
  "outLng" double precision,
  "outAccuracyM" double precision,
  "outDistanceM" double precision,
  flags text not null,
  warnings text not null,
  late integer not null,
  voided integer not null,
  "editReason" text,
  status text not null,
  "shiftStart" text,
  "lateGraceMin" integer not null default 0,
  "inPhoneAt" text,
  "outPhoneAt" text,
  "needsReview" integer not null default 0,
  foreign key ("orgId", "memberId") references members ("orgId", id) on delete cascade,
  foreign key ("orgId", "branchId") references branches ("orgId", id) on delete cascade
);
create unique index one_open_record on attendance ("memberId") where status = 'open';
create index open_records on attendance ("orgId", "inAt", "memberId", "branchId", day, "needsReview", voided)
  where status = 'open';
create index attendance_by_member on attendance ("memberId", "inAt");
create index attendance_by_day on attendance ("orgId", day, "inAt", id, "memberId", "branchId", late, voided);
create index attendance_to_review on attendance ("orgId", day, "memberId", "branchId") where "needsReview" = 1;

create table "attendanceEvents" (
  id text primary key,
  "orgId" text not null,
  "recordId" text not null references attendance (id) on delete cascade,
  position integer not null,
  kind text not null,
  "memberId" text not null,
  at text not null,
  reason text not null,
  "before" text,
  "after" text not null,
  reading text,
  unique ("recordId", position),
  foreign key ("orgId", "memberId") references members ("orgId", id) on delete cascade
);
create index attendance_events_by_member on "attendanceEvents" ("orgId", "memberId");
`;
