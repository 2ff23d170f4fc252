import type { Writable } from 'node:stream';
import { HEARTBEAT_MS, type EventData } from '@gig/core/events';
import type { Caller } from '../http/context.ts';
import { reaches, type Announcement } from './announcements.ts';

/** A reader this far behind is cut off. It reconnects and reads everything again, so it misses nothing. */
const MAX_UNREAD_BYTES = 256 * 1024;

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
}

function send({ output }: Listener, frame: string): void {
  if (output.writableLength > MAX_UNREAD_BYTES) output.destroy();
  else if (!output.writableEnded) output.write(frame);
}

async function recheck(listeners: Iterable<Listener>): Promise<void> {
  for (const listener of listeners) {
    try {
      listener.caller = await listener.identify();
    } catch {
      listener.output.end();
    }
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

  function inTurn(room: Room, step: () => void | Promise<void>): void {
    room.turn = room.turn.then(step);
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
      inTurn(room, () => recheck([listener]));
    },

    countStreamsOf({ member }) {
      const listeners = [...(rooms.get(member.orgId)?.listeners ?? [])];
      return listeners.filter(({ caller }) => caller.member.id === member.id).length;
    },

    publish(announcement) {
      if (announcement.type === 'sessions.ended') {
        for (const room of rooms.values()) {
          const theirs = [...room.listeners].filter(
            ({ caller }) => caller.member.userId === announcement.userId,
          );
          if (theirs.length > 0) inTurn(room, () => recheck(theirs));
        }
        return;
      }
      const { type, orgId, ids, audience } = announcement;
      const room = rooms.get(orgId);
      if (!room) return;
      if (type === 'org.changed') inTurn(room, () => recheck(room.listeners));
      const frame = `event: ${type}\ndata: ${JSON.stringify({ orgId, ids } satisfies EventData)}\n\n`;
      inTurn(room, () => {
        for (const listener of room.listeners) if (reaches(audience, listener.caller)) send(listener, frame);
      });
    },

    endStreams,

    close() {
      clearInterval(heartbeat);
      endStreams();
    },
  };
}
