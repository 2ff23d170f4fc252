export default `
create table "noticeBatches" (
  id text primary key,
  "orgId" text not null references organisations (id) on delete cascade,
  kind text not null,
  "subjectId" text not null,
  "actorId" text,
  "memberIds" text not null,
  "createdAt" text not null
);
create index notice_batches_by_age on "noticeBatches" ("createdAt");
`;
