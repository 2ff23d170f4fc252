export default `
alter table attendance add column breaks text not null default '[]';
alter table attendance add column "breakMin" integer not null default 0;

alter table "timeEntries" add column "recordId" text;
alter table "timeEntries" add column travel integer not null default 0;
alter table "timeEntries" add column edited integer not null default 0;

create table "draftedRecords" (
  "recordId" text primary key references attendance (id) on delete cascade,
  "orgId" text not null,
  skips text not null
);
`;
