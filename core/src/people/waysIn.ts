import * as z from 'zod';
import { id, instant, itemsOf, pageOf, pageQuery, text } from '../fields.ts';
import { signedIn } from '../accounts/schemas.ts';
import { commonMessages } from '../messages.ts';
import { mayEditPerson, type Viewer } from '../permissions.ts';
import { route } from '../route.ts';
import { saying } from '../wording.ts';
import { invite, type Member } from './schemas.ts';

// How somebody who was added with no account gets in: by an invite that names them, or by a printed card.

export const CARD_DAYS = 7;
/** The page that a card's QR code opens. The token follows in the fragment, which reaches no server or log. */
export const CARD_PATH = 'card';
/** In one request, which is one short write. The app sends more in turn. */
export const MAX_AT_ONCE = 50;

/** Either way in makes its holder that person, so it is for those who may edit them. */
export function mayInvite(viewer: Viewer, person: Member): boolean {
  const hasNoEmailAccount = person.account === 'none' || person.account === 'card';
  return hasNoEmailAccount && person.status === 'active' && mayEditPerson(viewer, person);
}

/** Nobody could give the last Owner another card. */
export function mayIssueCard(viewer: Viewer, person: Member): boolean {
  return mayInvite(viewer, person) && person.role !== 'owner';
}

export const chosenPeople = z.object({
  memberIds: z
    .array(id)
    .min(1, saying(commonMessages.required))
    .max(MAX_AT_ONCE, saying(commonMessages.tooManyChosen({ count: MAX_AT_ONCE })))
    .overwrite((list) => [...new Set(list)]),
});

export const signInCard = z.object({
  memberId: id,
  displayName: z.string(),
  token: z.string().describe('Given this once. Its page is /card#token=…'),
  expiresAt: instant,
});
export type SignInCard = z.output<typeof signInCard>;

export const cardToken = z.object({ token: text(200) });

export const mailedInvites = z.object({
  items: z.array(invite),
  isDelivered: z.boolean().describe('False on a server that sends no mail. Share the codes instead.'),
});

export const cardIssue = z.object({
  id,
  issuedBy: id,
  issuerName: z.string(),
  issuedAt: instant,
  usedAt: instant.nullable(),
  state: z.enum(['open', 'used', 'expired', 'revoked']),
});
export type CardIssue = z.output<typeof cardIssue>;

export const wayInRoutes = {
  mailInvites: route({
    id: 'mailInvites',
    method: 'POST',
    path: '/orgs/:org/invites/mail',
    summary: 'E-mail each of these people an invite that names them',
    role: 'manager',
    events: ['org.changed'],
    body: chosenPeople,
    response: mailedInvites,
    status: 202,
  }),
  issueCards: route({
    id: 'issueSignInCards',
    method: 'POST',
    path: '/orgs/:org/sign-in-cards',
    summary: 'Issue a card to each of these people, which ends their earlier card and its sign-in',
    role: 'manager',
    events: ['org.changed'],
    body: chosenPeople,
    response: itemsOf(signInCard),
    secret: true,
    status: 201,
  }),
  listCards: route({
    id: 'listSignInCards',
    method: 'GET',
    path: '/orgs/:org/members/:id/sign-in-cards',
    summary: 'List the cards that were issued to a person, newest first',
    query: pageQuery,
    response: pageOf(cardIssue),
  }),
  signInByCard: route({
    id: 'signInByCard',
    method: 'POST',
    path: '/auth/card',
    summary: 'Sign in with a card’s token, which uses it up',
    body: cardToken,
    response: signedIn,
  }),
};
