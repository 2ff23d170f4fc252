import * as z from 'zod';
import { optionalEmail } from '../accounts/email.ts';
import { seen } from '../edits.ts';
import { asItLooks, day, id, ids, instant, pageQuery, requiredText, text } from '../fields.ts';
import { saying } from '../wording.ts';
import { peopleMessages } from './messages.ts';
import { dialled } from './phone.ts';

export const roles = ['owner', 'manager', 'worker'] as const;
const role = z.enum(roles, saying(peopleMessages.chooseRole));
export type Role = z.output<typeof role>;

const status = z.enum(['active', 'deactivated']);

export const plannedMove = z.object({ fromDate: day, branchIds: z.array(id), homeBranchId: id.nullable() });
export type PlannedMove = z.output<typeof plannedMove>;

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
  payrollNumber: z
    .string()
    .nullish()
    .describe('What the payroll provider calls them. It is text: 007 stays 007.'),
  pushToken: z.null(),
  plannedMove: plannedMove
    .optional()
    .describe('In the list of people, while a move to other branches is ahead.'),
  email: z.string().nullish().describe('This and the next four are only in the answers of /members.'),
  phone: z.string().nullish(),
  firstDay: day.optional(),
  account: z
    .enum(['none', 'card', 'email', 'erased'])
    .optional()
    .describe('What they sign in with: none until they join.'),
  cardUntil: instant.nullish().describe('When their unused sign-in card expires.'),
});
export type Member = z.output<typeof member>;

export const memberQuery = pageQuery.extend({
  branchId: id.optional(),
  role: role.optional(),
  status: status.optional(),
});
export type MemberQuery = z.output<typeof memberQuery>;

const payrollNumber = text(40)
  .nullable()
  .overwrite((typed) => typed || null);

const LEAST_PHONE_DIGITS = 3;

const phone = text(40)
  .refine((typed) => !typed || dialled(typed).length >= LEAST_PHONE_DIGITS, saying(peopleMessages.notAPhone))
  .nullable()
  .overwrite((typed) => typed || null);

/** What an employer notes of a person. */
export const personalDetails = z.object({
  displayName: requiredText(80, peopleMessages.enterTheirName),
  email: optionalEmail,
  phone,
  payrollNumber,
  firstDay: day.describe('Today, if left out. They are not expected before it, nor before they were added.'),
});
export type PersonalDetails = z.output<typeof personalDetails>;

export const newMember = personalDetails.partial().extend({
  id: id.optional(),
  displayName: personalDetails.shape.displayName,
  role: role.default('worker'),
  branchIds: ids.default([]),
});
export type NewMember = z.output<typeof newMember>;

export const memberChanges = personalDetails
  .extend({
    role,
    branchIds: ids,
    homeBranchId: id.nullable(),
    fromDate: day.describe(
      'The first day in these branches: today, if left out. A later day plans the move.',
    ),
    plannedMove: z.null().describe('Calls a planned move off.'),
    status,
    seen,
  })
  .partial();
export type MemberChanges = z.output<typeof memberChanges>;

/** What somebody has open, in the modules that are on. Their tasks are in the task list. */
export const openThings = z.object({
  checkedInAt: z.iso.datetime().nullable(),
  timerStart: instant.nullable(),
  unapprovedWeeks: z.int(),
  pendingLeave: z.array(z.object({ startDate: day, endDate: day })),
  leaveAhead: z.int().describe('Approved requests that end after today.'),
  invites: z.int().describe('Open invites that they made.'),
});
export type OpenThings = z.output<typeof openThings>;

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
  memberId: id.nullish().describe('The person whom it names. They have their seat already.'),
});
export type Invite = z.output<typeof invite>;

export const newInvite = z.object({
  id: id.optional(),
  memberId: id
    .optional()
    .describe('Somebody who was added already. They keep their name, role and branches.'),
  role: role.optional().describe('Needed without memberId.'),
  branchId: id.nullish(),
  name: text(80).default(''),
});
export type NewInvite = z.output<typeof newInvite>;

const HALF_CODE = `([${INVITE_ALPHABET}]{${INVITE_CODE_LENGTH / 2}})`;
const CODE_AMONG_WORDS = new RegExp(`\\b${HALF_CODE}[ -]*${HALF_CODE}\\b`);

/** The code alone, or within the link or the sentence that it came in. No code has an O, so none holds "code". */
function readCode(typed: string): string {
  const plain = asItLooks(typed)
    .toUpperCase()
    .replace(/[‐-―−]/g, '-');
  const linked = /[?&]CODE=([\w-]+)/.exec(plain)?.[1];
  const rest = linked ?? plain.replace(/^[^]*?CODE/, '');
  const bare = rest.replace(/[^A-Z\d]/g, '');
  const found =
    bare.length !== INVITE_CODE_LENGTH && (CODE_AMONG_WORDS.exec(rest) ?? CODE_AMONG_WORDS.exec(plain));
  return found ? found.slice(1).join('') : bare || plain;
}

export const redemption = z.object({
  code: text(500).overwrite(readCode).min(1, saying(peopleMessages.enterCode)),
});

/** What a code would make of whoever uses it. */
export const inviteOffer = z.object({
  organisationName: z.string(),
  role,
  branchName: z.string().nullable(),
  name: z.string().optional().describe('What the employer calls them, if the invite says.'),
});
export type InviteOffer = z.output<typeof inviteOffer>;
