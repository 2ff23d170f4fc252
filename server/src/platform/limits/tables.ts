import type { LimitName } from './limits.ts';

declare module '../db/schema.ts' {
  interface Tables {
    /** The limits that the operator has raised. */
    orgLimits: { orgId: string; name: LimitName; value: number };
  }
}
