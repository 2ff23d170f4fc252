import * as z from 'zod';
import { DAY_MS } from '../days.ts';
import { asItLooks, id, instant } from '../fields.ts';
import { foldText } from '../search.ts';
import { saying } from '../wording.ts';
import { plusMs, type Instant } from '../zone.ts';
import { deletionMessages } from './messages.ts';

export const WITHDRAWAL_DAYS = 7;

const scope = z.enum(['me', 'organisation'], saying(deletionMessages.chooseScope));
export type DeletionScope = z.output<typeof scope>;

export const deletionRequest = z.object({
  id,
  userId: id.nullable(),
  orgId: id.nullable(),
  scope,
  requestedAt: instant,
  /** It can be withdrawn until it is carried out, which is soon after this. */
  dueAt: instant,
  status: z.enum(['received', 'done']),
});
export type DeletionRequest = z.output<typeof deletionRequest>;

export const ownDeletionRequest = deletionRequest.extend({
  /** Organisations whose last Owner this person has become. The erasure waits until each has another, or is gone. */
  waitsFor: z.array(z.string()),
});
export type OwnDeletionRequest = z.output<typeof ownDeletionRequest>;

export const memberDeletionRequest = deletionRequest.extend({ memberId: id, displayName: z.string() });
export type MemberDeletionRequest = z.output<typeof memberDeletionRequest>;

export const newDeletionRequest = z
  .object({ id: id.optional(), scope, orgId: id.nullish() })
  .refine((wanted) => wanted.scope === 'me' || !!wanted.orgId, {
    path: ['orgId'],
    ...saying(deletionMessages.nameOrganisation),
  });
export type NewDeletionRequest = z.output<typeof newDeletionRequest>;

export function deletionDueAt(requestedAt: Instant): Instant {
  return plusMs(requestedAt, WITHDRAWAL_DAYS * DAY_MS);
}

export function formerMemberName(number: number): string {
  return `Former member ${number}`;
}

/** What stands in a task for the words of somebody who has been erased. */
export const ERASED_WORDS = { title: 'Erased task', description: '', checklist: 'Erased step' };

function plainly(text: string): string {
  return foldText(asItLooks(text)).replace(/\s+/g, ' ');
}

/** A form that passes once `phrase` is typed, in any letter case, with or without accents, and with a phone's curly apostrophes. */
export function typedConfirmation(phrase: string): z.ZodType<{ typed: string }, { typed: string }> {
  return z.object({
    typed: z
      .string()
      .refine((typed) => plainly(typed) === plainly(phrase), saying(deletionMessages.phraseDiffers)),
  });
}
