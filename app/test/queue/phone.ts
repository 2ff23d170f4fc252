import { randomUUIDv7 } from 'node:crypto';
import { QUEUE_PREFIX } from '../../src/services/queue/storedWrites.ts';
import { WriteQueue } from '../../src/services/queue/writeQueue.ts';
import { exchange } from '../../src/services/api/transport.ts';

// A new one each time: a shared one would keep every killed run in memory.
const never = () => new Promise(() => {});

/**
 * One run of the app's real queue and transport, on a `disk` that outlives it. `atStep` is called before and after each
 * use of storage or the network, and can kill the run there; a killed run does nothing more.
 */
export function launchApp({
  memberId,
  author,
  disk,
  now,
  send,
  atStep = () => {},
  isFull = () => false,
  makeRoom = () => {},
}) {
  const { promise: died, resolve: die } = Promise.withResolvers();
  let isDead = false;
  const waits = [];

  const mortal =
    (name, work) =>
    async (...input) => {
      if (!isDead) atStep(`before ${name}`);
      if (isDead) return never();
      try {
        return await work(...input);
      } finally {
        if (!isDead) atStep(`after ${name}`);
        if (isDead) await never();
      }
    };

  const queue = new WriteQueue(memberId, {
    storage: {
      getAllKeys: mortal('read', () => [...disk.keys()]),
      multiGet: async (keys) => keys.map((key) => [key, disk.get(key) ?? null]),
      setItem: mortal('save', (key, value) => {
        if (isFull(value, key)) throw new Error('database or disk is full');
        disk.set(key, value);
      }),
      removeItem: mortal('remove', (key) => void disk.delete(key)),
    },
    makeRoom: async () => makeRoom(),
    send: mortal('send', send),
    now,
    author: () => author,
    // The caller plays the timer, by calling `send` again.
    schedule: (_work, ms) => (waits.push(ms), () => {}),
    onChange() {},
    onSettled() {},
  });

  return {
    queue,
    waits,
    kill: () => ((isDead = true), die()),
    isDead: () => isDead,
    /** Waits for the work, or for the run to be killed. */
    outlast: (work) => Promise.race([work, died]),
  };
}

export function sendAs(server, person) {
  return (request) => exchange(server.url, person.token, request);
}

export function writeOf(person, { method, path, events }, { params, body }, details) {
  return {
    key: randomUUIDv7(),
    label: path,
    method,
    path,
    params: { ...params, org: person.orgId },
    body,
    events,
    ...details,
  };
}

export function storedWrites(disk) {
  return [...disk]
    .filter(([key]) => key.startsWith(QUEUE_PREFIX))
    .map(([, value]) => JSON.parse(value))
    .sort((a, b) => a.position - b.position);
}
