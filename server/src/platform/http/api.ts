import { Readable } from 'node:stream';
import { notFound } from '@gig/core/errors';
import { DONE_HEADER, type Answer, type FileBody, type Received, type Route } from '@gig/core/route';
import type { Instant } from '@gig/core/zone';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteOptions } from 'fastify';
import type { JsonText } from '../db/columns.ts';
import { Backlog } from '../limits/backlog.ts';
import { Usage } from '../limits/usage.ts';
import { LongReads } from '../longReads/threads.ts';
import type { Services } from '../services.ts';
import { requireRouteAccess } from './access.ts';
import { Callers, readClaim, type Identity } from './callers.ts';
import type { Asking, NextPart, Session, Uploading, Writing } from './context.ts';
import { parse, readInput, writeHeaders } from './input.ts';
import { describeRoute } from './openapi.ts';
import { ReadTurns } from './readTurns.ts';
import { leaveBodiesUnread, requireSize, Uploads, withTidying } from './uploads.ts';
import { Writes, type Changes } from './writes.ts';

export type Access = 'public' | 'signedIn' | 'member' | 'kiosk';

interface Exchange {
  request: FastifyRequest;
  reply: FastifyReply;
  now: Instant;
}

type Handled<R extends Route> = R extends { produces: string }
  ? string | Uint8Array | Readable | void
  : Answer<R>;
type Handler<Context, R extends Route> = (context: Context, input: Received<R>) => Promise<Handled<R>>;

/** About what a file that is sent in pieces holds at any moment. */
const BYTES_OF_A_STREAM = 2 ** 20;

function bytesHeldBy(answer: unknown): number {
  if (answer instanceof Readable) return BYTES_OF_A_STREAM;
  return typeof answer === 'string' || answer instanceof Uint8Array ? answer.length : 0;
}

/** Binds core's routes to handlers. Each way of binding does its access check before the input is read. */
export class Api {
  readonly app: FastifyInstance;
  readonly services: Services;
  readonly longReads: LongReads;
  readonly routes: { route: Route; access: Access }[] = [];
  readonly usage = new Usage();
  readonly unsentAnswers = new Backlog();
  private readonly uploads = new Uploads();
  private readonly readTurns: ReadTurns;
  private readonly callers: Callers;
  private readonly writes: Writes;

  /** `threadEntry` is the file that a reading thread starts from. */
  constructor(app: FastifyInstance, services: Services, identity: Identity, threadEntry: string) {
    this.app = app;
    this.services = services;
    this.longReads = new LongReads(services, this.unsentAnswers, threadEntry);
    this.readTurns = new ReadTurns(!services.settings.databaseUrl);
    this.callers = new Callers(services, identity);
    this.writes = new Writes(services, this.callers, this.usage);
    app.addHook('onClose', () => this.longReads.close());
  }

  public<R extends Route>(route: R, handler: Handler<Exchange, R>): void {
    this.bind(route, 'public', (exchange) => handler(exchange, readInput(route, exchange.request)));
  }

  signedIn<R extends Route>(route: R, handler: Handler<Exchange & { session: Session }, R>): void {
    this.bind(route, 'signedIn', async (exchange) => {
      const session = await this.callers.findSession(exchange.request);
      await this.readTurns.take(session.userId, async () => undefined);
      return handler({ ...exchange, session }, readInput(route, exchange.request));
    });
  }

  /** A read under `/orgs/:org`. */
  read<R extends Route>(route: R, handler: Handler<Asking, R>): void {
    this.bind(route, 'member', async ({ request, reply, now }) => {
      const claim = readClaim(request);
      const { db } = this.services.store;
      await this.callers.findMemberId(claim);
      const answer = await this.unsentAnswers.admit(claim.orgId, request, () =>
        this.readTurns.take(claim.orgId, async (stepAside) => {
          // In its turn, or an organisation's waiting reads would take every connection for this.
          const caller = await this.callers.identify(db, claim);
          requireRouteAccess(caller, route, undefined);
          return handler({ db, caller, now, reply, stepAside }, readInput(route, request, claim.params));
        }),
      );
      this.unsentAnswers.holdUntilSent(claim.orgId, reply, bytesHeldBy(answer));
      return answer;
    });
  }

  /**
   * A write under `/orgs/:org`, in one transaction with its idempotency key. It has the organisation to itself,
   * unless it says that it changes only the caller's own records.
   */
  write<R extends Route>(route: R, handler: Handler<Writing, R>, changes: Changes = 'any'): void {
    this.bindWrite(route, (request) => this.writes.whole(route, request, handler, changes));
  }

  /**
   * A write to many records that each stand alone, in several short transactions, between which punches get their
   * turn. The key is stored with the last part, so each record must itself refuse to be changed twice.
   */
  writeInParts<R extends Route>(route: R, begin: (input: Received<R>) => NextPart<Answer<R>>): void {
    this.bindWrite(route, (request) => this.writes.inParts(route, request, begin));
  }

  /**
   * A write that can be long, and must be stored whole. `restAfter` gives the milliseconds for which the organisation's
   * next one of these waits, so that they delay few of the other organisations' punches.
   */
  writePaced<R extends Route>(
    route: R,
    handler: Handler<Writing, R>,
    restAfter: (answer: Handled<R>) => number,
  ): void {
    this.bindWrite(route, (request) => this.writes.paced(route, request, handler, restAfter));
  }

  /**
   * A write whose body is a file. `prepare` runs outside any transaction, once the caller's role has been checked. It
   * refuses what it can before it calls `receive`, and then gives the write to make, or the answer if there is none.
   */
  upload<R extends Route & { consumes: FileBody }>(
    route: R,
    prepare: (uploading: Uploading, input: Received<R>) => Promise<NextPart<Answer<R>> | Answer<R>>,
  ): void {
    this.bindWrite(route, async (request, reply) => {
      const claim = readClaim(request);
      const { db } = this.services.store;
      // The key answers, so the file is not needed.
      if (await this.writes.wasDone(route, request, claim))
        return this.writes.inParts(route, request, () => () => Promise.reject(notFound()));

      await this.callers.findMemberId(claim);
      const caller = await this.readTurns.take(claim.orgId, () => this.callers.identify(db, claim));
      const { 'made-at': madeAt } = parse(writeHeaders, request.headers);
      requireRouteAccess(caller, route, madeAt);
      const input = readInput(route, request, claim.params);
      requireSize(Number(request.headers['content-length']), route.consumes);
      const receive: Uploading['receive'] = (use) =>
        this.uploads.receive(claim.orgId, request.raw, route.consumes, use);
      const now = this.services.now();
      const write: Uploading['write'] = async (next) =>
        JSON.parse((await this.writes.inParts(route, request, () => next)) ?? 'null');
      return withTidying(async (afterwards) => {
        const uploading = { db, caller, now, madeAt, reply, stepAside() {}, receive, write, afterwards };
        const outcome = await prepare(uploading, input);
        if (typeof outcome !== 'function') return JSON.stringify(outcome);
        return this.writes.inParts(route, request, () => outcome as NextPart<Answer<R>>);
      });
    });
  }

  private bindWrite(
    route: Route,
    write: (request: FastifyRequest, reply: FastifyReply) => Promise<JsonText | undefined>,
  ): void {
    this.bind(route, 'member', async ({ request, reply }) => {
      const answer = await write(request, reply);
      if (!route.response) return undefined;
      reply.type('application/json; charset=utf-8');
      return answer;
    });
  }

  /** It checks no access. For the ways of binding above, and `KioskApi`. */
  bind(route: Route, access: Access, respond: (exchange: Exchange) => Promise<unknown>): void {
    this.routes.push({ route, access });
    const status = route.status ?? (route.response || route.produces ? 200 : 204);
    const options: RouteOptions & { config: { route: Route } } = {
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
    };
    if (!route.consumes) return void this.app.route(options);
    void this.app.register(async (scope) => {
      leaveBodiesUnread(scope);
      scope.route(options);
    });
  }
}
