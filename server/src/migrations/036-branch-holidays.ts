import { rebuildTable } from '../platform/db/rebuildTable.ts';

// Two branches may keep different holidays on one date. A holiday that names no branch is everybody's, as all were.
export default [
  {
    sqlite: rebuildTable('holidays', { from: ',\n  unique ("orgId", date)', to: '' }),
    postgres: 'alter table holidays drop constraint "holidays_orgId_date_key"',
  },
  `
alter table holidays add column "branchIds" text not null default '[]';
create index holidays_by_date on holidays ("orgId", date);

create table "shiftCodes" (
  "orgId" text not null references organisations (id) on delete cascade,
  "branchId" text,
  code text not null,
  meaning text not null,
  foreign key ("orgId", "branchId") references branches ("orgId", id) on delete cascade
);
create unique index one_shift_code on "shiftCodes" ("orgId", coalesce("branchId", ''), code);
`,
];
