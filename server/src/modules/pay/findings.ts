import { hash } from 'node:crypto';
import type { PayException } from '@gig/core/pay/schemas';

/** An exception as it is found. Only those that are listed get the rest, from `describeFindings`. */
export type Finding = Pick<PayException, 'id' | 'kind' | 'memberId' | 'day'> &
  Partial<Pick<PayException, 'minutes' | 'records' | 'entries' | 'week' | 'requestId'>> & {
    /** Of a week. */
    pieceCount?: number;
  };

/** `facts` are what a decision on it rests on. When they change it is another exception, which nobody has decided on. */
export function toFinding(found: Omit<Finding, 'id'>, facts: unknown): Finding {
  return { ...found, id: hash('sha256', JSON.stringify([found.kind, found.memberId, facts]), 'base64url') };
}
