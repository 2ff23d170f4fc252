import { Refusal } from '@gig/core/errors';
import type { Member } from '@gig/core/people/schemas';
import { scopeOfKey } from '@gig/core/restores/lostWrites';
import type { Answer, Received, Route } from '@gig/core/route';
import type { Instant } from '@gig/core/zone';
import type { FastifyRequest } from 'fastify';
import type * as z from 'zod';
import type { Db } from '../db/schema.ts';
import { Backlog } from '../limits/backlog.ts';
import { requireModule } from './access.ts';
import type { Api } from './api.ts';
import type { Caller, Writing } from './context.ts';
import { RateLimited } from './errors.ts';
import { answerOnce, requireFollowed, type Author } from './idempotency.ts';
import { parse, readInput, writeHeaders } from './input.ts';
import { ReadTurns } from './readTurns.ts';
import { hashBearerToken } from './tokens.ts';

/** A kiosk is no member. Its token is no sign-in, so every route that is not bound here refuses it. */
interface Kiosk extends Omit<Caller, 'member'> {
  orgId: string;
  branchId: string;
}

export interface KioskWriting<Known extends Kiosk> {
  db: Db;
  now: Instant;
  kiosk: Known;
  /** Runs work as that person's own write, within their limits. */
  actFor: <Result>(person: Member, work: (writing: Writing) => Promise<Result>) => Promise<Result>;
}

type ForPerson = Route & { body: z.ZodType<{ memberId: string; sentAt: Instant }> };

/** A branch's kiosks share their keys, so a tablet that is set up anew takes over the queue that it had. */
export function authorOfKeys({ orgId, branchId }: Kiosk): Author {
  return { orgId, id: branchId };
}

/** One queue holds everybody's punches, so it must not wait out one person's limit. */
function refuseOutright(error: unknown): never {
  throw error instanceof RateLimited ? Refusal.from({ ...error.toBody(), code: 'limit_reached' }) : error;
}

/** Binds the routes whose caller is a kiosk. `identify` refuses any other token. */
export class KioskApi<Known extends Kiosk> {
  private readonly api: Api;
  private readonly identify: (db: Db, tokenHash: string) => Promise<Known>;
  private readonly backlog = new Backlog();
  /** Apart from members' reads, so that no PIN waits behind a report. */
  private readonly turns: ReadTurns;

  constructor(api: Api, identify: (db: Db, tokenHash: string) => Promise<Known>) {
    this.api = api;
    this.identify = identify;
    this.turns = new ReadTurns(!api.services.settings.databaseUrl);
  }

  /** Anything but a punch. An organisation's kiosks take turns at these. */
  ask<R extends Route>(
    route: R,
    handler: (asking: { kiosk: Known; now: Instant }, input: Received<R>) => Promise<Answer<R>>,
  ): void {
    this.api.bind(route, 'kiosk', ({ request, now }) =>
      this.admit(request, (kiosk) => {
        if (route.module) requireModule(kiosk, route.module);
        const input = readInput(route, request);
        return this.turns.take(kiosk.orgId, () => handler({ kiosk, now }, input));
      }),
    );
  }

  /** A queued write to the records of the person whom its body names, under that person's lock. */
  write<R extends ForPerson>(
    route: R,
    handler: (writing: KioskWriting<Known>, input: Received<R>) => Promise<Answer<R>>,
  ): void {
    const { store, clock } = this.api.services;
    this.api.bind(route, 'kiosk', ({ request, reply }) =>
      this.admit(request, async ({ orgId }) => {
        const { 'idempotency-key': key, 'made-at': madeAt, follows } = parse(writeHeaders, request.headers);
        const input = readInput(route, request);
        const { memberId, sentAt } = (input as Received<ForPerson>).body;
        const answer = await store.write({ orgId, memberId }, async (transaction) => {
          const { db } = transaction;
          // Again, as it may have been revoked while the write waited.
          const kiosk = await this.identify(db, hashBearerToken(request));
          const { organisation, modulesOffSince } = kiosk;
          const now = clock.confirmedBy(sentAt);
          const actFor: KioskWriting<Known>['actFor'] = (member, work) => {
            const writing = {
              ...transaction,
              caller: { member, organisation, modulesOffSince },
              now,
              madeAt,
            };
            return this.api.usage.ofMember(writing, route, work).catch(refuseOutright);
          };
          const work = (): Promise<Answer<R>> => {
            if (route.module) requireModule(kiosk, route.module, madeAt);
            return handler({ db, now, kiosk, actFor }, input);
          };
          const author = authorOfKeys(kiosk);
          await requireFollowed(db, author, follows);
          if (!key) return JSON.stringify(await work());
          return answerOnce({ db, now, author }, scopeOfKey(route, {}), key, work);
        });
        reply.type('application/json; charset=utf-8');
        return answer;
      }),
    );
  }

  private async admit<Result>(
    request: FastifyRequest,
    respond: (kiosk: Known) => Promise<Result>,
  ): Promise<Result> {
    const kiosk = await this.identify(this.api.services.store.db, hashBearerToken(request));
    return this.backlog.admit(kiosk.orgId, request, () => respond(kiosk));
  }
}
