import * as z from 'zod';
import { id } from '../fields.ts';
import { route } from '../route.ts';

export const streamRoutes = {
  listen: route({
    method: 'GET',
    path: '/events',
    summary: 'Follow an organisation’s changes as server-sent events',
    query: z.object({ orgId: id }),
    produces: 'text/event-stream',
  }),
};
