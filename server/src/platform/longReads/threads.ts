import { Refusal } from '@gig/core/errors';
import { commonServerMessages } from '@gig/core/serverMessages';
import { Piscina } from 'piscina';
import { Lanes } from '../db/lanes.ts';
import type { DatabasePlace } from '../db/reader.ts';
import type { Asking } from '../http/context.ts';
import type { Backlog } from '../limits/backlog.ts';
import type { Services } from '../services.ts';
import { Costs } from './cost.ts';
import type { ReadJob, Outcome } from './inThread.ts';
import { longReadsOf, type FileRead, type LongRead } from './readers.ts';

const MAX_THREADS = 3;
const IDLE_MS = 10 * 60_000;

function startPool({ databaseUrl, dataDir }: DatabasePlace, filename: string): Piscina<ReadJob, Outcome> {
  return (
    new Piscina({
      filename,
      workerData: { databaseUrl, dataDir },
      minThreads: 0,
      maxThreads: MAX_THREADS,
      idleTimeout: IDLE_MS,
      // An idle thread must still tend its PostgreSQL connection.
      atomics: 'disabled',
      // V8 lets garbage pile up in proportion to these.
      resourceLimits: { maxYoungGenerationSizeMb: 8, maxOldGenerationSizeMb: 512 },
    })
      // A thread that fails also fails its job, which is where that is reported. Unheard, it would end the process.
      .on('error', () => undefined)
  );
}

/** Keeps long reads off the thread that takes check-ins. No thread runs until it is needed, or for long after. */
export class LongReads {
  readonly costs: Costs;
  private readonly services: Services;
  private readonly threadEntry: string;
  private readonly registered: FileRead<never>[];
  private readonly backlog: Backlog;
  /** One thread is always left for the other organisations, and one for lists while reports are read. */
  private readonly threadsOf = new Lanes(MAX_THREADS - 1);
  private readonly allReports = new Lanes(MAX_THREADS - 1);
  private readonly reportsOf = new Lanes(1);
  private pool?: Piscina<ReadJob, Outcome>;

  constructor(services: Services, backlog: Backlog, threadEntry: string) {
    this.costs = new Costs(services.modules.flatMap(({ mainTables = [] }) => mainTables));
    this.services = services;
    this.threadEntry = threadEntry;
    this.registered = longReadsOf(services.modules);
    this.backlog = backlog;
  }

  async close(): Promise<void> {
    await this.pool?.close();
  }

  /**
   * A list or a count: in a thread if the organisation's reads can take long. It answers with JSON as its reader
   * wrote it, since parsing a long answer here would hold up check-ins.
   */
  async byCost<Answer, Query>(read: LongRead<Query>, asking: Asking, query: NoInfer<Query>): Promise<Answer> {
    if (await this.costs.areHigh(asking)) {
      const bytes = await this.run(read, asking, query);
      // Frees them once they are sent. The collector would let some 100 MB of such answers pile up first.
      asking.reply.raw.once('finish', () => (bytes.buffer as ArrayBuffer).transfer(0));
      return asWritten(asking, bytes);
    }
    const json = await read(asking, query, this.services.modules);
    this.costs.noteAnswer(asking, json.length);
    return asWritten(asking, json);
  }

  /** A report or a file, whose parts are read side by side. An organisation's reports take turns. */
  inThreads<Query>(read: FileRead<Query>, asking: Asking, parts: NoInfer<Query>[]): Promise<Uint8Array[]> {
    asking.stepAside();
    return this.reportsOf.run(asking.caller.organisation.id, () =>
      this.allReports.run('', () => Promise.all(parts.map((query) => this.run(read, asking, query)))),
    );
  }

  async inThread<Query>(read: FileRead<Query>, asking: Asking, query: NoInfer<Query>): Promise<Uint8Array> {
    const [answer] = await this.inThreads(read, asking, [query]);
    return answer as Uint8Array;
  }

  private run(
    read: FileRead<never>,
    { caller, now, reply, stepAside }: Asking,
    query: unknown,
  ): Promise<Uint8Array> {
    const orgId = caller.organisation.id;
    stepAside();
    return this.threadsOf.run(orgId, async () => {
      await this.services.store.readyForLongRead?.();
      if (reply.raw.destroyed) throw new Refusal('server_error', commonServerMessages.clientGone);
      // Answers may have piled up unsent while this waited. A file that has begun is finished.
      if (!reply.raw.headersSent) this.backlog.requireRoom(orgId);
      this.pool ??= startPool(this.services.settings, this.threadEntry);
      const outcome = await this.pool.run({ place: this.registered.indexOf(read), caller, now, query });
      if (outcome instanceof Uint8Array) return outcome;
      throw Refusal.from(outcome);
    });
  }
}

/** Joins two threads' halves of one answer, unparsed. */
export function joinJsonObjects(first: Uint8Array, second: Uint8Array): Uint8Array {
  if (first.length === '{}'.length) return second;
  if (second.length === '{}'.length) return first;
  return Buffer.concat([first.subarray(0, -1), Buffer.from(','), second.subarray(1)]);
}

export async function asWritten<Answer>(
  { reply }: Asking,
  json: string | Uint8Array | Promise<Uint8Array>,
): Promise<Answer> {
  reply.type('application/json; charset=utf-8');
  return (await json) as Answer;
}
