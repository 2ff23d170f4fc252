import { randomUUIDv7 } from 'node:crypto';
import { photoRoutes } from '@gig/core/photos/routes';
import { orderOfUpload } from '../../src/services/photos/order.ts';
import { QUEUE_PREFIX } from '../../src/services/queue/storedWrites.ts';
import { OwnPictures } from '../../src/services/photos/ownPictures.ts';
import { WriteQueue } from '../../src/services/queue/writeQueue.ts';
import { exchange } from '../../src/services/api/transport.ts';

// A new one each time: a shared one would keep every killed run in memory.
const never = () => new Promise(() => {});

/**
 * One run of the app's real queue and transport, on a `disk` and `pictures` that outlive it. `atStep` is called before and after each
 * use of storage or the network, and can kill the run there; a killed run does nothing more.
 */
export function launchApp({
  memberId,
  author,
  disk,
  pictures = new Map(),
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

  const storage = {
    getAllKeys: mortal('read', () => [...disk.keys()]),
    multiGet: async (keys) => keys.map((key) => [key, disk.get(key) ?? null]),
    setItem: mortal('save', (key, value) => {
      if (isFull(value, key)) throw new Error('database or disk is full');
      disk.set(key, value);
    }),
    removeItem: mortal('remove', (key) => void disk.delete(key)),
  };
  const pictureStore = {
    ids: async () => [...pictures.keys()],
    read: mortal('read', (id) => pictures.get(id)),
    save: mortal('save', (id, bytes) => {
      if (isFull(bytes, id)) throw new Error('disk is full');
      pictures.set(id, bytes);
    }),
    remove: mortal('remove', (id) => void pictures.delete(id)),
  };
  const ownPictures = new OwnPictures(pictureStore, storage, now);

  const queue = new WriteQueue(memberId, {
    storage,
    readFile: (key) => ownPictures.read(key),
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
    ownPictures,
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

/** A version 7 id that was made at this time. */
function idAt(instant) {
  const time = Date.parse(instant).toString(16).padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8)}${randomUUIDv7().slice(13)}`;
}

export function photoWriteOf(person, to, madeAt) {
  const key = idAt(madeAt);
  const { add } = photoRoutes;
  const params = { id: to.id, photoId: key };
  const details = { ...orderOfUpload(key, to), key, madeAt, query: to.place, consumes: add.consumes };
  return writeOf(person, add, { params }, details);
}

export function storedWrites(disk) {
  return [...disk]
    .filter(([key]) => key.startsWith(QUEUE_PREFIX))
    .map(([, value]) => JSON.parse(value))
    .sort((a, b) => a.position - b.position);
}
