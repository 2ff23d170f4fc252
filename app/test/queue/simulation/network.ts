import { globSync, rmSync } from 'node:fs';
import { exchange, Unreachable } from '../../../src/services/api/transport.ts';
import { backUpData, restoreData } from '../../../../server/test/support/restoring.ts';
import { createScratchData, startStandIn } from '../../../../server/test/support/standIn.ts';

const serverFaults = {
  portal: (server, match) => server.fail({ match, html: '<h1>Accept the terms to use this Wi-Fi</h1>' }),
  status500: (server, match) => server.fail({ match, status: 500 }),
  status503: (server, match) => server.fail({ match, status: 503 }),
  status408: (server, match) => server.fail({ match, status: 408 }),
  status429: (server, match) => server.fail({ match, status: 429 }),
  lostAnswer: (server, match) => server.loseAnswer({ match }),
  delay: (server, match) => server.delay(25, { match }),
};

export const faultNames = [...Object.keys(serverFaults), 'drop', 'repeat', 'straggler'];

/** The real server behind a network that fails on request. It can be restarted on the same data, or on a backup. */
export async function openNetwork(startsAt) {
  const { remove, ...data } = await createScratchData();
  const stragglers = new Set();
  let clock = startsAt;
  let running;

  async function start() {
    const server = await startStandIn({ now: clock, scratch: { ...data, remove: async () => {} } });
    for (const [name, inject] of Object.entries(serverFaults)) inject(server, new RegExp(`fault=${name}$`));
    running = server;
  }

  function carry(token, request, fault) {
    if (!running) return Promise.reject(new Unreachable('offline'));
    return exchange(running.url, token, { ...request, query: { ...request.query, fault } });
  }

  function abandon(attempt) {
    const settled = attempt.catch(() => {}).finally(() => stragglers.delete(settled));
    stragglers.add(settled);
  }

  await start();
  return {
    get url() {
      return running.url;
    },
    get db() {
      return running.db;
    },
    now: () => clock,
    setSeats: (orgId, seats) => running.setSeats(orgId, seats),
    runJobs: () => running.runJobs(),
    setClock: (instant) => running.setClock((clock = instant)),

    async send(token, request, fault) {
      if (fault === 'repeat') abandon(carry(token, request));
      // The phone gives up, and its request arrives after those that it sends next.
      if (fault === 'straggler') abandon(carry(token, request, 'delay'));
      if (fault === 'drop' || fault === 'straggler') throw new Unreachable('offline');
      const attempt = carry(token, request, fault);
      // A phone that is killed leaves its request under way.
      abandon(attempt);
      return attempt;
    },

    drain: () => Promise.all(stragglers),

    backUp: () => backUpData(data),

    /** Cuts every connection, with requests under way. */
    async restart(backup) {
      const stopping = running;
      running = undefined;
      await stopping.close();
      if (backup) await restoreData(data, backup, () => clock);
      for (const aside of globSync(`${data.dataDir}/replaced-*`)) rmSync(aside, { recursive: true });
      await start();
    },

    close: () => running.close().then(remove),
  };
}
