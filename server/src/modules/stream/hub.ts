import type { Writable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { HEARTBEAT_MS, type EventData } from '@gig/core/events';
import { reaches, type Announcement } from '../../platform/events/announcements.ts';
import type { Caller } from '../../platform/http/context.ts';

/** A reader this far behind is cut off. It reconnects and reads everything again, so it misses nothing. */
const MAX_UNREAD_BYTES = 256 * 1024;

/** A large organisation's streams are served in slices of this long, and requests between them. */
const SLICE_MS = 1;
const LISTENERS_PER_LOOK = 25;
/** What is written to a stream leaves only at the pause, so the clock does not see that work. */
const MOST_LISTENERS_PER_SLICE = 100;

export interface Listener {
  output: Writable;
  caller: Caller;
  /** Looks the caller up again, and throws if they have lost access. */
  identify: () => Promise<Caller>;
}

export interface Hub {
  add(listener: Listener): void;
  countStreamsOf(caller: Caller): number;
  publish(announcement: Announcement): void;
  /** Their readers reconnect and read everything again. */
  endStreams(): void;
  close(): void;
}

interface Room {
  listeners: Set<Listener>;
  /** Keeps events behind any access check that is under way. */
  turn: Promise<void>;
  /** An `org.changed` has yet to begin its turn, and will stand for later ones too. */
  isChanging?: boolean;
}

function send({ output }: Listener, frame: string): void {
  if (output.writableLength > MAX_UNREAD_BYTES) output.destroy();
  else if (!output.writableEnded) output.write(frame);
}

async function recheck(listener: Listener): Promise<void> {
  try {
    listener.caller = await listener.identify();
  } catch {
    listener.output.end();
  }
}

/** The open event streams of this server, by organisation. */
export function createHub(): Hub {
  const rooms = new Map<string, Room>();

  function everyListener(): Listener[] {
    return [...rooms.values()].flatMap((room) => [...room.listeners]);
  }

  function endStreams(): void {
    for (const { output } of everyListener()) output.end();
  }

  let sliceEnd = 0;
  /** Only those who are `concerned` count towards a pause: a punch's event reaches few, and must not fall behind. */
  function inTurn(
    room: Room,
    concerned: (listener: Listener) => boolean,
    step: (listener: Listener) => Promise<void> | void,
  ): void {
    room.turn = room.turn.then(async () => {
      let served = 0;
      for (const listener of room.listeners) {
        if (!concerned(listener)) continue;
        const pending = step(listener);
        if (pending) await pending;
        if ((served += 1) % LISTENERS_PER_LOOK > 0) continue;
        if (served < MOST_LISTENERS_PER_SLICE && performance.now() < sliceEnd) continue;
        await nextTurn();
        served = 0;
        sliceEnd = performance.now() + SLICE_MS;
      }
    });
  }

  const heartbeat = setInterval(() => {
    for (const listener of everyListener()) send(listener, ': heartbeat\n\n');
  }, HEARTBEAT_MS).unref();

  return {
    add(listener) {
      const orgId = listener.caller.organisation.id;
      const room = rooms.get(orgId) ?? { listeners: new Set(), turn: Promise.resolve() };
      rooms.set(orgId, room);
      room.listeners.add(listener);
      listener.output.on('close', () => {
        room.listeners.delete(listener);
        if (room.listeners.size === 0) rooms.delete(orgId);
      });
      // Access may have changed between the request's own check and this moment.
      room.turn = room.turn.then(() => recheck(listener));
    },

    countStreamsOf({ member }) {
      const listeners = [...(rooms.get(member.orgId)?.listeners ?? [])];
      return listeners.filter(({ caller }) => caller.member.id === member.id).length;
    },

    publish(announcement) {
      if (announcement.type === 'sessions.ended') {
        for (const room of rooms.values()) {
          const isTheirs = ({ caller }: Listener): boolean => caller.member.userId === announcement.userId;
          if ([...room.listeners].some(isTheirs)) inTurn(room, isTheirs, recheck);
        }
        return;
      }
      const { type, orgId, ids, audience } = announcement;
      const room = rooms.get(orgId);
      if (!room) return;
      if (type === 'org.changed') {
        if (room.isChanging) return;
        room.isChanging = true;
        room.turn = room.turn.then(() => void (room.isChanging = false));
        inTurn(room, () => true, recheck);
      }
      const frame = `event: ${type}\ndata: ${JSON.stringify({ orgId, ids } satisfies EventData)}\n\n`;
      inTurn(
        room,
        ({ caller }) => reaches(audience, caller),
        (listener) => send(listener, frame),
      );
    },

    endStreams,

    close() {
      clearInterval(heartbeat);
      endStreams();
    },
  };
}
