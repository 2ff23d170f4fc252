export default `
create table "mailedKinds" (
  "orgId" text not null,
  "memberId" text not null,
  kind text not null,
  primary key ("memberId", kind),
  foreign key ("orgId", "memberId") references members ("orgId", id) on delete cascade
);

alter table notices add column "mailAt" text;
create index notices_to_mail on notices ("mailAt", "orgId", "memberId") where "mailAt" is not null;
`;
