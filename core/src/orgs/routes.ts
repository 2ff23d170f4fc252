import { itemsOf } from '../fields.ts';
import { route } from '../route.ts';
import { newOrganisation, organisation, organisationChanges, running, zoneChoice } from './schemas.ts';

export const orgRoutes = {
  create: route({
    id: 'addOrganisation',
    method: 'POST',
    path: '/orgs',
    summary: 'Create an organisation and become its Owner',
    events: ['org.changed'],
    body: newOrganisation,
    response: organisation,
    status: 201,
  }),
  zones: route({
    id: 'listTimeZones',
    method: 'GET',
    path: '/time-zones',
    summary: 'List the time zones to choose from',
    response: itemsOf(zoneChoice),
  }),
  read: route({
    id: 'readOrganisation',
    method: 'GET',
    path: '/orgs/:org',
    summary: 'Read the organisation',
    response: organisation,
  }),
  running: route({
    id: 'countRunning',
    method: 'GET',
    path: '/orgs/:org/running',
    summary: 'Count the open records and running timers, which end if their module is switched off',
    role: 'owner',
    events: ['attendance.changed', 'time.changed'],
    response: running,
  }),
  change: route({
    id: 'changeOrganisation',
    method: 'PATCH',
    path: '/orgs/:org',
    summary: 'Change the organisation’s settings or modules',
    role: 'owner',
    events: ['org.changed'],
    body: organisationChanges,
    response: organisation,
  }),
};
