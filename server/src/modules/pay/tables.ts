import type { Day } from '@gig/core/days';
import type { PayMinutes, PayrollRow } from '@gig/core/pay/schemas';
import type { Instant } from '@gig/core/zone';
import type { Bit, JsonText } from '../../platform/db/columns.ts';

interface OfMember {
  orgId: string;
  memberId: string;
}

/** An organisation's closings follow one another with no gap, up to its `closedThrough`. */
export interface ClosingRow {
  orgId: string;
  from: Day;
  to: Day;
  closedAt: Instant;
  /** It covers what came before a period that was closed or started with, and has no `payRows`. */
  paidElsewhere: Bit;
  /** The thresholds by which its dates are judged for good. */
  overtime: JsonText;
  /** 0 until everybody's row and progress are stored, which takes several writes. */
  stored: Bit;
}

/** One person's closed period. Only an erasure changes it, and then only the name and number. */
export interface PayRow extends OfMember, Pick<PayrollRow, 'displayName' | 'payrollNumber' | 'homeBranchId'> {
  from: Day;
  /** The rest of the `PayrollRow`. */
  figures: JsonText;
  days: JsonText;
}

/** What one decision changed in the figures of a closed date. */
export interface AdjustmentRow extends OfMember, PayMinutes {
  id: string;
  day: Day;
  branchId: string | null;
  /** The first day of the period that pays it. */
  paidFrom: Day;
}

/** Where somebody stood at the last closing. */
export interface ProgressRow extends OfMember {
  storedThrough: Day;
  /** Their days of leave by type, in all closed periods together. */
  leavePaid: JsonText;
}

declare module '../../platform/db/schema.ts' {
  interface Tables {
    payClosings: ClosingRow;
    payRows: PayRow;
    payAdjustments: AdjustmentRow;
    payProgress: ProgressRow;
    /** Before `lookFrom`, their hours agree with their punches. See `checking.ts`. */
    payChecks: OfMember & { lookFrom: Day };
    /** The UTC date on which the organisation was last checked. */
    payCheckDays: { orgId: string; day: Day };
    /** By the exception's id, so it lapses when the times change. Who waived it and why is in the week's history. */
    payWaivers: OfMember & { id: string; day: Day };
  }
}
