import { pageOf } from '../fields.ts';
import { route } from '../route.ts';
import { branch, branchChanges, branchQuery, mapSettings, newBranch } from './schemas.ts';

export const branchRoutes = {
  list: route({
    id: 'listBranches',
    method: 'GET',
    path: '/orgs/:org/branches',
    summary: 'List the branches. Anybody may cover at any of them, so every member sees them all',
    module: 'branches',
    query: branchQuery,
    response: pageOf(branch),
  }),
  mapSettings: route({
    id: 'readMapSettings',
    method: 'GET',
    path: '/orgs/:org/map-settings',
    summary: 'Read the operator’s Google Maps key for browsers, if there is one',
    module: 'branches',
    response: mapSettings,
  }),
  add: route({
    id: 'addBranch',
    method: 'POST',
    path: '/orgs/:org/branches',
    summary: 'Add a branch',
    module: 'branches',
    role: 'manager',
    events: ['org.changed'],
    body: newBranch,
    response: branch,
    status: 201,
  }),
  change: route({
    id: 'changeBranch',
    method: 'PATCH',
    path: '/orgs/:org/branches/:id',
    summary: 'Change a branch',
    module: 'branches',
    role: 'manager',
    events: ['org.changed'],
    body: branchChanges,
    response: branch,
  }),
  archive: route({
    id: 'removeBranch',
    method: 'DELETE',
    path: '/orgs/:org/branches/:id',
    summary: 'Delete a branch that has no people or open tasks. History keeps its name',
    module: 'branches',
    role: 'manager',
    events: ['org.changed'],
    response: branch,
  }),
};
