import type { LimitName } from './limits.ts';

export interface LimitTables {
  /** The limits that the operator has raised. */
  orgLimits: { orgId: string; name: LimitName; value: number };
}
