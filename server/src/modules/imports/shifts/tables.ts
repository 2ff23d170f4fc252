import type { ShiftCode } from '@gig/core/imports/shifts/cells';

declare module '../../../platform/db/schema.ts' {
  interface Tables {
    shiftCodes: ShiftCode & { orgId: string };
  }
}
