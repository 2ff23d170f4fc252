import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal, statusOfCode } from '@gig/core/errors';
import type { AlreadyDone } from '@gig/core/repeats';
import { scopeOfKey } from '@gig/core/restores/lostWrites';
import type { Route, Received } from '@gig/core/route';
import type { Instant } from '@gig/core/zone';
import type { FastifyRequest } from 'fastify';
import type { JsonText } from '../db/columns.ts';
import { Lanes } from '../db/lanes.ts';
import type { Transaction } from '../db/store.ts';
import { Backlog, bodyBytesOf } from '../limits/backlog.ts';
import { Usage } from '../limits/usage.ts';
import type { Services } from '../services.ts';
import { requireRouteAccess } from './access.ts';
import { Callers, readClaim, type Claim } from './callers.ts';
import { UNFINISHED, type Writing, type NextPart } from './context.ts';
import { answerOnce, requireFollowed, holdsWrite } from './idempotency.ts';
import { parse, writeHeaders, readInput } from './input.ts';

/** A write with a longer body takes too long to share a commit with a dozen of its kind. */
const SHORT_BODY_BYTES = 4_096;

/** Whether a write changes the caller's own records alone, or may change anybody's. */
export type Changes = 'own' | 'any';

type Handler<R extends Route, Result = unknown> = (writing: Writing, input: Received<R>) => Promise<Result>;

/** Runs a handler in a transaction. Gives its answer, or nothing if it is `UNFINISHED`. */
type Commit<R extends Route> = (handler: Handler<R>) => Promise<JsonText | undefined>;

/** Takes a member's write from its request to its commit: the turn, the lock, access, limits and the key. */
export class Writes {
  private readonly services: Services;
  private readonly callers: Callers;
  private readonly usage: Usage;
  /** Apart, so that other writes keep out no punch. */
  private readonly backlogs = { own: new Backlog(), any: new Backlog() };
  private readonly longWrites = new Lanes(1);
  private readonly pacedWrites = new Lanes(1);

  constructor(services: Services, callers: Callers, usage: Usage) {
    this.services = services;
    this.callers = callers;
    this.usage = usage;
  }

  whole<R extends Route>(
    route: R,
    request: FastifyRequest,
    handler: Handler<R>,
    changes: Changes,
  ): Promise<JsonText | undefined> {
    return this.carryOut(route, request, changes, (commit) => commit(handler));
  }

  inParts<R extends Route>(
    route: R,
    request: FastifyRequest,
    begin: (input: Received<R>) => NextPart<unknown>,
  ): Promise<JsonText | undefined> {
    // One at a time in an organisation, so that a repeat waits for the first answer, and two edits do not mix.
    return this.carryOut(route, request, 'any', (commit, orgId) =>
      this.longWrites.run(orgId, async () => {
        let next: NextPart<unknown> | undefined;
        for (;;) {
          const answer = await commit((writing, input) => (next ??= begin(input))(writing));
          if (answer !== undefined) return answer;
        }
      }),
    );
  }

  paced<R extends Route, Result>(
    route: R,
    request: FastifyRequest,
    handler: Handler<R, Result>,
    restAfter: (result: Result) => number,
  ): Promise<JsonText | undefined> {
    let restMs = 0;
    const weighed: Handler<R> = async (writing, input) => {
      const result = await handler(writing, input);
      restMs = restAfter(result);
      return result;
    };
    const rest = (): Promise<void> | undefined =>
      restMs > 0 ? sleep(restMs, undefined, { ref: false }) : undefined;
    return this.carryOut(route, request, 'any', (commit, orgId) =>
      this.pacedWrites.run(orgId, () => commit(weighed), rest),
    );
  }

  private async carryOut<R extends Route>(
    route: R,
    request: FastifyRequest,
    changes: Changes,
    respond: (commit: Commit<R>, orgId: string) => Promise<JsonText | undefined>,
  ): Promise<JsonText | undefined> {
    const claim = readClaim(request);
    const { orgId } = claim;
    try {
      const memberId = await this.callers.findMemberId(claim);
      const isShared = changes === 'own' && bodyBytesOf(request) <= SHORT_BODY_BYTES;
      const lock = { orgId, memberId: isShared ? memberId : undefined };
      let isBegun = false;

      const commit: Commit<R> = (handler) =>
        this.services.store.write(lock, async (transaction) => {
          const { writing, input, key } = await this.admit(route, request, claim, transaction);
          const handle = async (metered: Writing): Promise<unknown> =>
            (await handler(metered, input)) ?? null;
          const work = async (): Promise<unknown> => {
            if (changes === 'own') return this.usage.ofMember(writing, route, handle);
            // No limit stops a write in parts half way.
            if (!isBegun) {
              await this.usage.requireRoom(writing, route);
              for (const { beforeWrite } of this.services.modules) await beforeWrite?.(writing, route);
            }
            isBegun = true;
            return this.usage.ofOrganisation(writing, handle);
          };
          const keeping = {
            db: writing.db,
            now: writing.now,
            author: writing.caller.member,
            isSecret: route.secret,
          };
          if (key) return answerOnce(keeping, scopeOfKey(route, claim.params), key, work);
          const result = await work();
          return result === UNFINISHED ? undefined : JSON.stringify(result);
        });
      return await this.backlogs[changes].admit(orgId, request, () => respond(commit, orgId));
    } catch (error) {
      // Somebody who has lost the right to a write is still told if it was done, or their phone would show it as failed.
      const hasNoRight = error instanceof Refusal && statusOfCode[error.code] === 403;
      if (!hasNoRight || !(await this.wasDone(route, request, claim))) throw error;
      return JSON.stringify({ alreadyDone: true } satisfies AlreadyDone);
    }
  }

  /** Under the lock, as the caller may have been removed or erased while the write waited for its turn. */
  private async admit<R extends Route>(
    route: R,
    request: FastifyRequest,
    claim: Claim,
    transaction: Transaction,
  ): Promise<{ writing: Writing; input: Received<R>; key: string | undefined }> {
    const caller = await this.callers.identify(transaction.db, claim);
    const { 'idempotency-key': key, 'made-at': madeAt, follows } = parse(writeHeaders, request.headers);
    await requireFollowed(transaction.db, caller.member, follows);
    requireRouteAccess(caller, route, madeAt);
    const input = readInput(route, request, claim.params);
    // The clock is read here, so that histories are stamped in the order of their commits.
    const now = this.services.clock.confirmedBy((input as { body?: { sentAt?: Instant } }).body?.sentAt);
    return { writing: { ...transaction, caller, now, madeAt }, input, key };
  }

  /** Whether a write with this request's key has been carried out. */
  async wasDone(route: Route, request: FastifyRequest, claim: Claim): Promise<boolean> {
    const key = request.headers['idempotency-key'];
    const author = key && (await this.callers.findAuthor(claim));
    return (
      !!author && holdsWrite(this.services.store.db, author, `${scopeOfKey(route, claim.params)} ${key}`)
    );
  }
}
