import { pageOf, pageQuery } from '../fields.ts';
import { route } from '../route.ts';
import { invite, member, memberChanges, memberQuery, newInvite, redemption, seats } from './schemas.ts';

export const peopleRoutes = {
  list: route({
    method: 'GET',
    path: '/orgs/:org/members',
    summary: 'List the people that the caller may see',
    query: memberQuery,
    response: pageOf(member),
  }),
  change: route({
    method: 'PATCH',
    path: '/orgs/:org/members/:id',
    summary: 'Change a person’s role, branches or status',
    role: 'manager',
    events: ['org.changed'],
    body: memberChanges,
    response: member,
  }),
  seats: route({
    method: 'GET',
    path: '/orgs/:org/seats',
    summary: 'Count the seats in use',
    role: 'manager',
    response: seats,
  }),
  listInvites: route({
    method: 'GET',
    path: '/orgs/:org/invites',
    summary: 'List open invites',
    role: 'manager',
    query: pageQuery,
    response: pageOf(invite),
  }),
  invite: route({
    method: 'POST',
    path: '/orgs/:org/invites',
    summary: 'Make an invite code',
    role: 'manager',
    events: ['org.changed'],
    body: newInvite,
    response: invite,
    status: 201,
  }),
  revokeInvite: route({
    method: 'DELETE',
    path: '/orgs/:org/invites/:id',
    summary: 'Revoke an open invite and free its seat',
    role: 'manager',
    events: ['org.changed'],
  }),
  redeem: route({
    method: 'POST',
    path: '/invites/redeem',
    summary: 'Join an organisation with an invite code',
    events: ['org.changed'],
    body: redemption,
    response: member,
    status: 201,
  }),
};
