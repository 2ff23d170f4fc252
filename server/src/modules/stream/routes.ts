import { Refusal } from '@gig/core/errors';
import { HEARTBEAT_MS } from '@gig/core/events';
import { MAX_STREAMS_PER_PERSON, streamRoutes } from '@gig/core/stream/routes';
import { streamServerMessages } from '@gig/core/stream/serverMessages';
import type { Api } from '../../platform/http/api.ts';
import type { Caller } from '../../platform/http/context.ts';
import { identifyCaller } from '../people/index.ts';
import { createHub } from './hub.ts';

export function serveEvents(api: Api): void {
  const { store, clock } = api.services;
  const hub = createHub();
  store.onAnnouncement(hub.publish);
  store.onGap(hub.endStreams);
  api.app.addHook('preClose', async () => hub.close());

  api.signedIn(streamRoutes.listen, async ({ session, reply }, { query }) => {
    const identify = (): Promise<Caller> =>
      identifyCaller(store.db, session.tokenHash, query.orgId, clock.earliest());
    const caller = await identify();
    if (hub.countStreamsOf(caller) >= MAX_STREAMS_PER_PERSON) {
      reply.header('retry-after', HEARTBEAT_MS / 1000);
      throw new Refusal('rate_limited', streamServerMessages.tooMany({ count: MAX_STREAMS_PER_PERSON }));
    }
    const output = reply.hijack().raw;
    if (output.destroyed) return;
    output.writeHead(200, {
      'Content-Type': streamRoutes.listen.produces,
      'Cache-Control': 'no-store, no-transform',
      'X-Accel-Buffering': 'no',
      Connection: 'close',
    });
    hub.add({ output, caller, identify });
    output.write(': connected\n\n');
  });
}
