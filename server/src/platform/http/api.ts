import { Readable } from 'node:stream';
import { Refusal, statusOfCode } from '@gig/core/errors';
import { scopeOfKey } from '@gig/core/restores/lostWrites';
import { DONE_HEADER, type Answer, type Received, type Route } from '@gig/core/route';
import type { Instant } from '@gig/core/zone';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import { identifyCaller, requireRouteAccess } from '../../modules/access/caller.ts';
import { findSession, hashBearerToken, type Session } from '../../modules/accounts/sessions.ts';
import { Lanes } from '../db/lanes.ts';
import type { Db } from '../db/schema.ts';
import { Backlog, bodyBytesOf } from '../limits/backlog.ts';
import { Usage } from '../limits/usage.ts';
import { LongReads } from '../longReads/threads.ts';
import type { Services } from '../services.ts';
import { UNFINISHED, type Asking, type Caller, type NextPart, type Writing } from './context.ts';
import { answerIfDone, answerOnce, requireFollowed } from './idempotency.ts';
import { parse, readInput, readParams, writeHeaders } from './input.ts';
import { describeRoute } from './openapi.ts';
import { ReadTurns } from './readTurns.ts';

export type Access = 'public' | 'signedIn' | 'member';

interface Exchange {
  request: FastifyRequest;
  reply: FastifyReply;
  now: Instant;
}

type Handled<R extends Route> = R extends { produces: string }
  ? string | Uint8Array | Readable | void
  : Answer<R>;
type Handler<Context, R extends Route> = (context: Context, input: Received<R>) => Promise<Handled<R>>;

/** Runs a handler in a transaction. Gives its answer as JSON, or nothing if it is `UNFINISHED`. */
type Commit<R extends Route> = (
  handler: (writing: Writing, input: Received<R>) => Promise<unknown>,
) => Promise<string | undefined>;

/** Who a request under `/orgs/:org` says that it comes from. */
interface Claim {
  tokenHash: string;
  orgId: string;
  params: Record<string, string>;
}

const REMEMBERED_SIGN_INS = 20_000;
/** A write with a longer body takes too long to share a commit with a dozen of its kind. */
const SHORT_BODY_BYTES = 4_096;
/** About what a file that is sent in pieces holds at any moment. */
const BYTES_OF_A_STREAM = 2 ** 20;

function bytesHeldBy(answer: unknown): number {
  if (answer instanceof Readable) return BYTES_OF_A_STREAM;
  return typeof answer === 'string' || answer instanceof Uint8Array ? answer.length : 0;
}

function readClaim(request: FastifyRequest): Claim {
  const tokenHash = hashBearerToken(request);
  const params = readParams(request);
  return { tokenHash, orgId: params.org ?? '', params };
}

/** Binds core's routes to handlers. Each way of binding does its access check before the input is read. */
export class Api {
  readonly app: FastifyInstance;
  readonly services: Services;
  readonly longReads: LongReads;
  readonly routes: { route: Route; access: Access }[] = [];
  readonly usage = new Usage();
  /** Apart, so that unsent answers keep out no write, and other writes no punch. */
  private readonly backlogs = { reads: new Backlog(), own: new Backlog(), any: new Backlog() };
  private readonly readTurns: ReadTurns;
  private readonly longWrites = new Lanes(1);
  private readonly memberIds = new LRUCache<string, string>({ max: REMEMBERED_SIGN_INS });

  constructor(app: FastifyInstance, services: Services) {
    this.app = app;
    this.services = services;
    this.longReads = new LongReads(services.settings, this.backlogs.reads);
    this.readTurns = new ReadTurns(!services.settings.databaseUrl);
    app.addHook('onClose', () => this.longReads.close());
  }

  public<R extends Route>(route: R, handler: Handler<Exchange, R>): void {
    this.bind(route, 'public', (exchange) => handler(exchange, readInput(route, exchange.request)));
  }

  signedIn<R extends Route>(route: R, handler: Handler<Exchange & { session: Session }, R>): void {
    this.bind(route, 'signedIn', async (exchange) => {
      const session = await findSession(
        this.services.store.db,
        hashBearerToken(exchange.request),
        this.services.clock.earliest(),
      );
      await this.readTurns.take(session.userId, async () => undefined);
      return handler({ ...exchange, session }, readInput(route, exchange.request));
    });
  }

  /** A read under `/orgs/:org`. */
  read<R extends Route>(route: R, handler: Handler<Asking, R>): void {
    this.bind(route, 'member', async ({ request, reply, now }) => {
      const claim = readClaim(request);
      const { db } = this.services.store;
      await this.findMemberId(claim);
      const answer = await this.backlogs.reads.admit(claim.orgId, request, () =>
        this.readTurns.take(claim.orgId, async (stepAside) => {
          // In its turn, or an organisation's waiting reads would take every connection for this.
          const caller = await this.identify(db, claim);
          requireRouteAccess(caller, route, undefined);
          return handler({ db, caller, now, reply, stepAside }, readInput(route, request, claim.params));
        }),
      );
      this.backlogs.reads.holdUntilSent(claim.orgId, reply, bytesHeldBy(answer));
      return answer;
    });
  }

  /**
   * A write under `/orgs/:org`, in one transaction with its idempotency key. It has the organisation to itself,
   * unless it says that it changes only the caller's own records.
   */
  write<R extends Route>(route: R, handler: Handler<Writing, R>, changes: 'own' | 'any' = 'any'): void {
    this.bindWrite(route, changes, (commit) => commit(handler));
  }

  /**
   * A write to many records that each stand alone, in several short transactions, between which punches get their
   * turn. The key is stored with the last part, so each record must itself refuse to be changed twice.
   */
  writeInParts<R extends Route>(route: R, begin: (input: Received<R>) => NextPart<Answer<R>>): void {
    // One at a time in an organisation, so that a repeat waits for the first answer, and two edits do not mix.
    this.bindWrite(route, 'any', (commit, orgId) =>
      this.longWrites.run(orgId, async () => {
        let next: NextPart<Answer<R>> | undefined;
        for (;;) {
          const answer = await commit((writing, input) => (next ??= begin(input))(writing));
          if (answer !== undefined) return answer;
        }
      }),
    );
  }

  private bindWrite<R extends Route>(
    route: R,
    changes: 'own' | 'any',
    respond: (commit: Commit<R>, orgId: string) => Promise<string | undefined>,
  ): void {
    const carryOut = async (request: FastifyRequest, claim: Claim): Promise<string | undefined> => {
      const { orgId, params } = claim;
      const memberId = await this.findMemberId(claim);
      const isShared = changes === 'own' && bodyBytesOf(request) <= SHORT_BODY_BYTES;
      let isBegun = false;

      const commit: Commit<R> = (handler) =>
        this.services.store.write(
          { orgId, memberId: isShared ? memberId : undefined },
          async (transaction) => {
            // Under the lock, as the caller may have been removed or erased while this waited for its turn.
            const caller = await this.identify(transaction.db, claim);
            const {
              'idempotency-key': key,
              'made-at': madeAt,
              follows,
            } = parse(writeHeaders, request.headers);
            await requireFollowed(transaction.db, caller.member, follows);
            requireRouteAccess(caller, route, madeAt);
            const input = readInput(route, request, params);
            // The clock is read under the lock, so that histories are stamped in the order of their commits.
            const now = this.services.clock.confirmedBy(
              (input as { body?: { sentAt?: Instant } }).body?.sentAt,
            );
            const writing = { ...transaction, caller, now, madeAt };
            const handle = async (metered: Writing): Promise<unknown> =>
              (await handler(metered, input)) ?? null;
            const work = async (): Promise<unknown> => {
              if (changes === 'own') return this.usage.ofMember(writing, route, handle);
              // No limit stops a write in parts half way.
              if (!isBegun) await this.usage.requireRoom(writing, route);
              isBegun = true;
              return this.usage.ofOrganisation(writing, handle);
            };
            if (key) return answerOnce(writing, scopeOfKey(route, params), key, work);
            const result = await work();
            return result === UNFINISHED ? undefined : JSON.stringify(result);
          },
        );
      return this.backlogs[changes].admit(orgId, request, () => respond(commit, orgId));
    };

    this.bind(route, 'member', async ({ request, reply }) => {
      const claim = readClaim(request);
      const answer = await carryOut(request, claim).catch(async (error: unknown) => {
        const key = request.headers['idempotency-key'];
        const hasNoRight = error instanceof Refusal && statusOfCode[error.code] === 403;
        const name = `${scopeOfKey(route, claim.params)} ${key}`;
        const done = key && hasNoRight && (await answerIfDone(this.services.store.db, claim, name));
        if (!done) throw error;
        return done;
      });
      if (!route.response) return undefined;
      reply.type('application/json; charset=utf-8');
      return answer;
    });
  }

  /** A phone that is told that its sign-in has ended forgets it, so a clock that has just jumped ends none. */
  private identify(db: Db, { tokenHash, orgId }: Claim): Promise<Caller> {
    return identifyCaller(db, tokenHash, orgId, this.services.clock.earliest()).catch((error: unknown) => {
      // Somebody who has been removed takes no more of the organisation's turns.
      this.memberIds.delete(tokenHash + orgId);
      throw error;
    });
  }

  /** Only to choose a lock, and to keep strangers out of an organisation's turns. A sign-in's member never changes. */
  private async findMemberId(claim: Claim): Promise<string> {
    const key = claim.tokenHash + claim.orgId;
    let memberId = this.memberIds.get(key);
    if (!memberId) {
      memberId = (await this.identify(this.services.store.db, claim)).member.id;
      this.memberIds.set(key, memberId);
    }
    return memberId;
  }

  private bind(route: Route, access: Access, respond: (exchange: Exchange) => Promise<unknown>): void {
    this.routes.push({ route, access });
    const status = route.status ?? (route.response || route.produces ? 200 : 204);
    this.app.route({
      method: route.method,
      url: route.path,
      schema: describeRoute(route, access, status),
      config: { route },
      handler: async (request, reply) => {
        reply.header('cache-control', 'no-store');
        const answer = await respond({ request, reply, now: this.services.now() });
        if (reply.sent) return reply;
        if (route.produces) reply.type(route.produces);
        if (status === 204) reply.header(DONE_HEADER, 'true');
        return reply.code(status).send(answer);
      },
    });
  }
}
