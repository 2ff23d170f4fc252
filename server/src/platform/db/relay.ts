import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import pg from 'pg';
import type { Announcement } from '../events/announcements.ts';
import { OperatorError } from '../settings.ts';
import type { Relay, RelayListener } from './engine.ts';
import type { Db } from './schema.ts';

/** Every running server shares this advisory lock, so that a restore can tell that one is there. */
export const IN_USE_LOCK = "hashtextextended('in use', 0)";

const CHANNEL = 'announcements';
/** PostgreSQL refuses a payload of 8,000 bytes. */
const PIECES = /.{1,7800}/g;
const PING_MS = 5_000;
const RETRY_MS = 500;

/** Each piece is "sender piecesLeft base64". One transaction's pieces arrive together and in order. */
function toPayloads(sender: string, announcements: Announcement[]): string[] {
  const pieces = Buffer.from(JSON.stringify(announcements)).toString('base64').match(PIECES) ?? [];
  return pieces.map((piece, index) => `${sender} ${pieces.length - 1 - index} ${piece}`);
}

function payloadReader(self: string, listener: RelayListener): (notification: pg.Notification) => void {
  let pieces: string[] = [];
  return ({ payload = '' }) => {
    const [sender, piecesLeft, piece = ''] = payload.split(' ');
    if (sender === self) return;
    pieces.push(piece);
    if (piecesLeft !== '0') return;
    const text = Buffer.from(pieces.join(''), 'base64').toString();
    pieces = [];
    listener.onAnnouncements(JSON.parse(text) as Announcement[]);
  };
}

/** A pooler in transaction mode takes LISTEN without complaint, and then passes nothing on. */
async function requireHearing(connection: pg.ClientConfig, db: Db): Promise<void> {
  const channel = `probe_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(connection).on('error', () => undefined);
  try {
    await client.connect();
    await client.query(`listen ${channel}`);
    await Promise.all([
      once(client, 'notification', { signal: AbortSignal.timeout(PING_MS) }),
      sql`select pg_notify(${channel}, '')`.execute(db),
    ]);
  } catch (error) {
    const { name, message, code } = error as NodeJS.ErrnoException;
    const reason = name === 'AbortError' ? 'none arrives' : message || code;
    throw new OperatorError(
      `Cannot listen for the database's events: ${reason}. With a pooler in transaction mode, set DATABASE_LISTEN_URL to the same database, reached directly or in session mode.`,
    );
  } finally {
    await client.end();
  }
}

/** Carries announcements between the servers of one database, with LISTEN and NOTIFY. */
export async function openRelay(
  connection: pg.ClientConfig,
  sender: Db,
  listener: RelayListener,
): Promise<Relay> {
  await requireHearing(connection, sender);
  const self = randomUUID();
  const closing = new AbortController();
  const { signal } = closing;

  async function connect(): Promise<pg.Client> {
    const client = new pg.Client({ ...connection, query_timeout: PING_MS });
    client.on('error', () => undefined).on('notification', payloadReader(self, listener));
    try {
      await client.connect();
      await client.query(`select pg_advisory_lock_shared(${IN_USE_LOCK}); listen ${CHANNEL}`);
      return client;
    } catch (error) {
      await client.end();
      throw error;
    }
  }

  async function untilLost(client: pg.Client): Promise<void> {
    // A connection that the network has dropped shows it only when it is used.
    const ping = setInterval(() => void client.query('select 1').catch(() => client.end()), PING_MS);
    await once(client, 'end', { signal }).catch(() => undefined);
    clearInterval(ping);
    await client.end();
  }

  async function keepListening(client: pg.Client | undefined): Promise<void> {
    for (;;) {
      if (client) await untilLost(client);
      if (signal.aborted) return;
      if (client) listener.onGap();
      else await sleep(RETRY_MS);
      client = await connect().catch(() => undefined);
      // Streams that were opened meanwhile have a gap of their own.
      if (client) listener.onGap();
    }
  }

  const listening = keepListening(await connect());
  return {
    async send(db, announcements) {
      const payloads = toPayloads(self, announcements);
      await sql`select pg_notify(${CHANNEL}, payload) from unnest(${payloads}::text[]) payload`.execute(db);
    },
    close() {
      closing.abort();
      return listening;
    },
  };
}
