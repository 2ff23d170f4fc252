import { itemsOf, pageOf, pageQuery } from '../fields.ts';
import { route } from '../route.ts';
import { deletionRequest, memberDeletionRequest, newDeletionRequest, ownDeletionRequest } from './schemas.ts';

export const deletionRoutes = {
  request: route({
    id: 'requestDeletion',
    method: 'POST',
    path: '/deletion-requests',
    summary: 'Ask for the account, or as its Owner an organisation, to be erased in 7 days',
    events: ['org.changed'],
    body: newDeletionRequest,
    response: deletionRequest,
    status: 201,
  }),
  listOwn: route({
    id: 'listOwnDeletions',
    method: 'GET',
    path: '/deletion-requests',
    summary: 'List the open requests to erase the caller or an organisation that they belong to',
    response: itemsOf(ownDeletionRequest),
  }),
  withdraw: route({
    id: 'withdrawDeletion',
    method: 'DELETE',
    path: '/deletion-requests/:id',
    summary: 'Withdraw one’s own request, or as an Owner one for the organisation',
    events: ['org.changed'],
  }),
  listOfMembers: route({
    id: 'listMemberDeletions',
    method: 'GET',
    path: '/orgs/:org/deletion-requests',
    summary: 'List the members who have asked to be erased',
    role: 'owner',
    events: ['notice.created'],
    query: pageQuery,
    response: pageOf(memberDeletionRequest),
  }),
  eraseMember: route({
    id: 'eraseMember',
    method: 'DELETE',
    path: '/orgs/:org/members/:id',
    summary: 'Erase a deactivated person who has no e-mail account. Their dates and hours stay',
    role: 'owner',
    events: ['org.changed'],
  }),
  exportOwnData: route({
    id: 'exportOwnData',
    method: 'GET',
    path: '/me/export',
    summary: 'Download all that is held about the caller, in every organisation',
    produces: 'application/json; charset=utf-8',
  }),
};
