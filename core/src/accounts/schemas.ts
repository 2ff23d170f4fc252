import * as z from 'zod';
import { clockRules } from '../clockRules/schema.ts';
import { id, requiredText, text } from '../fields.ts';
import { seen } from '../edits.ts';
import { commonMessages } from '../messages.ts';
import { organisation } from '../orgs/schemas.ts';
import { member, redemption } from '../people/schemas.ts';
import { saying } from '../wording.ts';
import { email, typedEmail } from './email.ts';
import { accountsMessages } from './messages.ts';

export { email };

export const displayName = requiredText(80, accountsMessages.enterName);

const anyPassword = z.string().max(200, saying(commonMessages.tooLong({ count: 200 })));
const newPassword = anyPassword.min(8, saying(commonMessages.tooShort({ count: 8 })));

export const user = z.object({
  id,
  email: z.string().nullable().describe('Null for an account that a card opens.'),
  displayName: z.string(),
});
export type User = z.output<typeof user>;

export const signUp = z.object({
  displayName,
  email,
  password: newPassword,
  code: redemption.shape.code
    .optional()
    .describe('An invite to join with at once. Needed where sign-up is closed.'),
});
export type SignUp = z.output<typeof signUp>;

/** The address stays as typed: two older accounts may differ by its spelling alone. */
export const credentials = z.object({
  email: typedEmail,
  password: anyPassword.min(1, saying(accountsMessages.enterPassword)),
});
export type Credentials = z.output<typeof credentials>;

export const signedIn = z.object({ token: z.string(), user });
export type SignedIn = z.output<typeof signedIn>;

export const profile = z.object({ displayName });
export const profileChanges = profile.extend({ seen });
export type ProfileChanges = z.output<typeof profileChanges>;

export const passwordChange = z.object({ currentPassword: anyPassword.default(''), password: newPassword });
export type PasswordChange = z.output<typeof passwordChange>;

export const LINK_MINUTES = 15;
/** The page that a mailed link opens. The token follows in the fragment, which reaches no server or log. */
export const LINK_PATH = 'sign-in-link';

export const linkRequest = z.object({
  email,
  /** The link's page then offers to open the phone app. */
  fromApp: z.boolean().default(false),
  /** The link's page then offers a new password. */
  forgotPassword: z.boolean().default(false),
});
export type LinkRequest = z.output<typeof linkRequest>;

export const linkToken = z.object({ token: requiredText(200, accountsMessages.incompleteLink) });

export const signedInByLink = signedIn.extend({
  isNew: z.boolean(),
  /** The link was the first proof of the address, so the password that it was signed up with no longer works. */
  passwordEnded: z.boolean(),
});
export type SignedInByLink = z.output<typeof signedInByLink>;

const membership = z.object({ member, organisation });
export type Membership = z.output<typeof membership>;

const sessionId = text(100).describe('It can end this sign-in, and do nothing else.');

export const sessionEnd = z.object({ sessionId });

export const account = z.object({
  user,
  sessionId,
  memberships: z.array(membership),
  clockRules: z.record(z.string(), clockRules).describe('For each zone that their records can be in'),
});
export type Account = z.output<typeof account>;
