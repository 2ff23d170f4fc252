import { route } from '../route.ts';
import { account, credentials, signedIn, signUp } from './schemas.ts';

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
  signOut: route({ method: 'POST', path: '/auth/logout', summary: 'End this sign-in' }),
  me: route({
    method: 'GET',
    path: '/me',
    summary: 'Read the account and its memberships',
    response: account,
  }),
};
