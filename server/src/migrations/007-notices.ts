export default `
create table notices (
  id text primary key,
  "orgId" text not null,
  "memberId" text not null,
  kind text not null,
  "subjectId" text not null,
  "actorId" text,
  "createdAt" text not null,
  "readAt" text,
  foreign key ("orgId", "memberId") references members ("orgId", id) on delete cascade,
  foreign key ("orgId", "actorId") references members ("orgId", id) on delete cascade
);
create index notices_by_member on notices ("memberId", "createdAt", id);
create index notices_unread on notices ("memberId", "createdAt") where "readAt" is null;
create index notices_by_age on notices ("createdAt");

create table "mutedNotices" (
  "orgId" text not null,
  "memberId" text not null,
  kind text not null,
  primary key ("memberId", kind),
  foreign key ("orgId", "memberId") references members ("orgId", id) on delete cascade
);
`;
