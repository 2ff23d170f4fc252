import * as z from 'zod';
import { id } from '../fields.ts';
import { route } from '../route.ts';

export const streamRoutes = {
  listen: route({
    id: 'followEvents',
    method: 'GET',
    path: '/events',
    summary: 'Follow an organisation’s changes as server-sent events',
    query: z.object({ orgId: id }),
    produces: 'text/event-stream',
  }),
};

/** Room for every device and tab of one person, and for connections that a lost signal left half open. */
export const MAX_STREAMS_PER_PERSON = 20;
