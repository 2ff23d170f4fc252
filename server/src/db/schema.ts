import type { Kysely } from 'kysely';
import type { AccountTables } from '../accounts/tables.ts';
import type { AttendanceTables } from '../attendance/tables.ts';
import type { BranchTables } from '../branches/tables.ts';
import type { ClockTables } from '../clock/clock.ts';
import type { DeletionTables } from '../deletion/tables.ts';
import type { IdempotencyTables } from '../http/idempotency.ts';
import type { LeaveTables } from '../leave/tables.ts';
import type { LimitTables } from '../limits/tables.ts';
import type { NoticeTables } from '../notices/tables.ts';
import type { OrgTables } from '../orgs/tables.ts';
import type { PeopleTables } from '../people/tables.ts';
import type { TaskTables } from '../tasks/tables.ts';
import type { TimeTables } from '../time/tables.ts';

export interface Tables
  extends
    AccountTables,
    ClockTables,
    OrgTables,
    PeopleTables,
    BranchTables,
    IdempotencyTables,
    NoticeTables,
    AttendanceTables,
    TaskTables,
    TimeTables,
    LeaveTables,
    LimitTables,
    DeletionTables {
  migrations: { name: string };
}

export type Db = Kysely<Tables>;
