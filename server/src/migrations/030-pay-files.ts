export default `
alter table members add column "payrollNumber" text;
create unique index one_person_per_payroll_number on members ("orgId", "payrollNumber")
  where "payrollNumber" is not null;

create table "payFileSettings" (
  "orgId" text primary key references organisations (id) on delete cascade,
  settings text not null
);
`;
