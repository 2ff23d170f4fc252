import * as z from 'zod';
import { requiredText } from '../fields.ts';
import { route } from '../route.ts';
import { accountsMessages } from './messages.ts';
import {
  account,
  credentials,
  linkRequest,
  passwordChange,
  profileChanges,
  sessionEnd,
  signedIn,
  signedInByLink,
  signUp,
  user,
} from './schemas.ts';

export const accountRoutes = {
  signUp: route({
    method: 'POST',
    path: '/auth/signup',
    summary: 'Create an account',
    body: signUp,
    response: signedIn,
    status: 201,
  }),
  signIn: route({
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in with a password',
    body: credentials,
    response: signedIn,
  }),
  signInOptions: route({
    method: 'GET',
    path: '/auth/options',
    summary: 'Say whether this server can send sign-in links by e-mail, and who may sign up',
    response: z.object({
      sendsMail: z.boolean(),
      needsInvite: z.boolean().describe('A new account needs an invite’s code.'),
      mayFound: z.boolean().describe('People can create organisations themselves.'),
    }),
  }),
  requestLink: route({
    method: 'POST',
    path: '/auth/magic-link',
    summary: 'Mail a sign-in link. The answer is the same for any address',
    body: linkRequest,
    response: z.object({}),
    status: 202,
  }),
  verifyLink: route({
    method: 'POST',
    path: '/auth/magic-link/verify',
    summary: 'Sign in with a link’s token, creating the account if the address is new',
    body: z.object({ token: requiredText(200, accountsMessages.incompleteLink) }),
    response: signedInByLink,
  }),
  signOut: route({ method: 'POST', path: '/auth/logout', summary: 'End this sign-in' }),
  endSession: route({
    method: 'POST',
    path: '/auth/end-session',
    summary: 'End a sign-in whose token the device has already forgotten',
    body: sessionEnd,
  }),
  me: route({
    method: 'GET',
    path: '/me',
    summary: 'Read the account and its memberships',
    response: account,
  }),
  changeProfile: route({
    method: 'PATCH',
    path: '/me',
    summary: 'Change the person’s name, in every organisation',
    events: ['org.changed'],
    body: profileChanges,
    response: user,
  }),
  passwordRule: route({
    method: 'GET',
    path: '/me/password',
    summary: 'Say whether setting a password needs the current one',
    response: z.object({ needsCurrent: z.boolean() }),
  }),
  changePassword: route({
    method: 'PUT',
    path: '/me/password',
    summary: 'Set a new password and end every other sign-in',
    body: passwordChange,
  }),
};
