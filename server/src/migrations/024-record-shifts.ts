// No foreign key: most shifts are a pattern's, and have no row.
export default `
alter table attendance add column "shiftId" text;
alter table attendance add column "dueAt" text;
alter table attendance add column "dueUntil" text;
alter table attendance add column unscheduled integer not null default 0;
alter table attendance add column excused integer not null default 0;
`;
