import type { Instant } from '@gig/core/zone';
import type { Bit } from '../../platform/db/columns.ts';

/** The row stays once it is revoked, as records name it and its last punches may still come. */
export interface KioskRow {
  id: string;
  orgId: string;
  branchId: string;
  name: string;
  tokenHash: string;
  /** Signs its passes. It never leaves the server. */
  passKey: string;
  createdBy: string;
  createdAt: Instant;
  heardAt: Instant;
  revokedAt: Instant | null;
  isLost: Bit;
}

export interface PinRow {
  orgId: string;
  memberId: string;
  pinHash: string;
  setBy: string;
  setAt: Instant;
}

declare module '../../platform/db/schema.ts' {
  interface Tables {
    kiosks: KioskRow;
    kioskPins: PinRow;
  }
}
