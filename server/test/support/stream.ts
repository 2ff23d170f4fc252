import { EventEmitter, once } from 'node:events';
import { createParser } from 'eventsource-parser';

/** Opens a person's event stream. `events` grows as they arrive. */
export async function listen(server, person) {
  const leaving = new AbortController();
  const response = await fetch(`${server.url}/events?orgId=${person.orgId}`, {
    headers: { authorization: `Bearer ${person.token}` },
    signal: leaving.signal,
  });
  const events = [];
  const arrivals = new EventEmitter();
  const parser = createParser({
    onEvent({ event, data }) {
      events.push({ type: event, ...JSON.parse(data) });
      arrivals.emit('event');
    },
  });
  const ended = response.body
    .pipeThrough(new TextDecoderStream())
    .pipeTo(new WritableStream({ write: (chunk) => parser.feed(chunk) }))
    .catch(() => undefined);

  const taken = new Set();
  return {
    response,
    events,
    ended,
    close: () => leaving.abort(),
    /**
     * The next event of a type that has not been taken yet. Events arrive in order, so to show that one never came,
     * cause an `org.changed`, wait for it here, and look at `events`.
     */
    async next(type) {
      const signal = AbortSignal.timeout(10_000);
      for (;;) {
        const found = events.find((event) => event.type === type && !taken.has(event));
        if (found && taken.add(found)) return found;
        await once(arrivals, 'event', { signal });
      }
    },
  };
}
