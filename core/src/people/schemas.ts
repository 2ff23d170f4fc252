import * as z from 'zod';
import { seen } from '../edits.ts';
import { asItLooks, id, ids, instant, pageQuery, text } from '../fields.ts';

export const roles = ['owner', 'manager', 'worker'] as const;
const role = z.enum(roles, 'Choose a role.');
export type Role = z.output<typeof role>;

const status = z.enum(['active', 'deactivated']);

export const member = z.object({
  id,
  orgId: id,
  userId: id.nullable(),
  displayName: z.string(),
  role,
  branchIds: z.array(id),
  homeBranchId: id.nullable().describe('One of their branches. Whatever names no branch counts there.'),
  overseenByAll: z
    .boolean()
    .describe('Every manager oversees them: the organisation has no branch, and they never were in one.'),
  status,
  pushToken: z.null(),
});
export type Member = z.output<typeof member>;

export const memberQuery = pageQuery.extend({
  branchId: id.optional(),
  role: role.optional(),
  status: status.optional(),
});
export type MemberQuery = z.output<typeof memberQuery>;

export const memberChanges = z
  .object({ role, branchIds: ids, homeBranchId: id.nullable(), status, seen })
  .partial();
export type MemberChanges = z.output<typeof memberChanges>;

export const seats = z.object({ used: z.int(), limit: z.int() });
export type Seats = z.output<typeof seats>;

export const INVITE_DAYS = 7;
export const INVITE_CODE_LENGTH = 8;
/** No 0, O, 1, I or L, which look alike. */
export const INVITE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export const invite = z.object({
  id,
  code: z.string(),
  orgId: id,
  role,
  branchId: id.nullable(),
  name: z.string(),
  expiresAt: instant,
  createdBy: id.nullable(),
  usedBy: id.nullable(),
});
export type Invite = z.output<typeof invite>;

export const newInvite = z.object({
  id: id.optional(),
  role,
  branchId: id.nullish(),
  name: text(80).default(''),
});
export type NewInvite = z.output<typeof newInvite>;

/** The code alone, or within the join link that it was shared as. */
function readCode(typed: string): string {
  const plain = asItLooks(typed);
  return (/[?&]code=([\w-]+)/.exec(plain)?.[1] ?? plain).replace(/[\s‐-―−-]/g, '').toUpperCase();
}

export const redemption = z.object({
  code: text(500).overwrite(readCode).min(1, 'Enter the code from your manager.'),
});
