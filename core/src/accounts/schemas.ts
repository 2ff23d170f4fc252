import * as z from 'zod';
import { id, requiredText } from '../fields.ts';
import { organisation } from '../orgs/schemas.ts';
import { member } from '../people/schemas.ts';

export const email = requiredText(254, 'Enter your e-mail address.')
  .toLowerCase()
  .regex(
    /^[^\s@<>,;"]+@[^\s@<>,;".]+(\.[^\s@<>,;".]+)+$/,
    'Enter an e-mail address, such as name@example.com.',
  );

export const displayName = requiredText(80, 'Enter your name.');

const anyPassword = z.string().max(200, 'Use at most 200 characters.');
export const newPassword = anyPassword.min(8, 'Use at least 8 characters.');

export const user = z.object({ id, email: z.string(), displayName: z.string() });
export type User = z.output<typeof user>;

export const signUp = z.object({ displayName, email, password: newPassword });
export type SignUp = z.output<typeof signUp>;

export const credentials = z.object({ email, password: anyPassword.min(1, 'Enter your password.') });
export type Credentials = z.output<typeof credentials>;

export const signedIn = z.object({ token: z.string(), user });
export type SignedIn = z.output<typeof signedIn>;

const membership = z.object({ member, organisation });
export type Membership = z.output<typeof membership>;

export const account = z.object({ user, memberships: z.array(membership) });
export type Account = z.output<typeof account>;
