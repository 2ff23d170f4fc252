import type { Kysely } from 'kysely';
import type { AccountTables } from '../../modules/accounts/tables.ts';
import type { AttendanceTables } from '../../modules/attendance/tables.ts';
import type { BranchTables } from '../../modules/branches/tables.ts';
import type { ClockTables } from '../clock/clock.ts';
import type { DeletionTables } from '../../modules/deletion/tables.ts';
import type { IdempotencyTables } from '../http/idempotency.ts';
import type { LeaveTables } from '../../modules/leave/tables.ts';
import type { LimitTables } from '../limits/tables.ts';
import type { NoticeTables } from '../../modules/notices/tables.ts';
import type { OrgTables } from '../../modules/orgs/tables.ts';
import type { PeopleTables } from '../../modules/people/tables.ts';
import type { TaskTables } from '../../modules/tasks/tables.ts';
import type { TimeTables } from '../../modules/time/tables.ts';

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
