import { DAY_MS, HOUR_MS } from '@gig/core/days';
import { Refusal } from '@gig/core/errors';
import type { Route } from '@gig/core/route';
import { commonServerMessages } from '@gig/core/serverMessages';
import type { Instant } from '@gig/core/zone';
import { LRUCache } from 'lru-cache';
import { isSqlite } from '../db/planning.ts';
import { LONG_WRITE_MS, workedMs } from '../db/turns.ts';
import type { Writing } from '../http/context.ts';
import { RateLimited } from '../http/errors.ts';
import { meterInserts } from './insertMeter.ts';
import { findPassedLimit, type LimitName } from './limits.ts';

const REMEMBERED_COUNTS = 50_000;
/** A write's key, and whatever else of it the meter does not see. */
const MB_PER_WRITE = 0.001;
/** So that one person who uses up the organisation's day does not stop their colleagues' hours and tasks. */
const MB_FOR_EVERYBODY = 0.5;

/** What an account adds to all its free organisations is counted together, as anybody can found more. */
function authorOf({ caller: { organisation, member } }: Writing): string {
  return (organisation.plan === 'free' && member.userId) || member.id;
}

/** Sums that start again with each day or hour of UTC. */
class Tally {
  private readonly periodMs: number;
  private readonly sums = new LRUCache<string, { period: number; sum: number }>({ max: REMEMBERED_COUNTS });

  constructor(periodMs: number) {
    this.periodMs = periodMs;
  }

  read(key: string, now: Instant): number {
    const counted = this.sums.get(key);
    return counted?.period === this.periodOf(now) ? counted.sum : 0;
  }

  add(key: string, now: Instant, amount: number): void {
    this.sums.set(key, { period: this.periodOf(now), sum: this.read(key, now) + amount });
  }

  msLeft(now: Instant): number {
    return this.periodMs - (Date.parse(now) % this.periodMs);
  }

  private periodOf(now: Instant): number {
    return Math.floor(Date.parse(now) / this.periodMs);
  }
}

/** What each organisation has asked of this server lately. It is kept in memory, so that it costs a punch nothing. */
export class Usage {
  readonly punches = new Tally(DAY_MS);
  readonly megabytes = new Tally(DAY_MS);
  readonly seconds = new Tally(HOUR_MS);

  /** A write to the caller's own records. Only their own count can refuse it, whatever the organisation has done. */
  async ofMember<Result>(
    writing: Writing,
    route: Route,
    work: (writing: Writing) => Promise<Result>,
  ): Promise<Result> {
    // Reading notices does not use up punches.
    const key = `${writing.caller.member.id} ${route.module}`;
    await this.require(writing, 'punches', this.punches.read(key, writing.now) + 1);
    const result = await work(writing);
    this.punches.add(key, writing.now, 1);
    return result;
  }

  /** A phone's punches wait behind a queued write that gets a 429, so such a write passes or is refused outright. */
  async requireRoom(writing: Writing, route: Route): Promise<void> {
    const { db, caller, now } = writing;
    const { organisation } = caller;
    if (!route.queued) await this.require(writing, 'seconds', this.seconds.read(organisation.id, now));
    const own = this.megabytes.read(authorOf(writing), now);
    if (own <= MB_FOR_EVERYBODY || route.method === 'DELETE') return;
    const used = Math.max(own, this.megabytes.read(organisation.id, now));
    if (!route.queued) return this.require(writing, 'megabytes', used);
    const limit = await findPassedLimit(db, organisation, 'megabytes', used);
    if (limit) throw new Refusal('limit_reached', commonServerMessages.megabytesLimitToday({ count: limit }));
  }

  /** Counts any other write, or a part of one. */
  async ofOrganisation<Result>(
    writing: Writing,
    work: (metered: Writing) => Promise<Result>,
  ): Promise<Result> {
    const { db, caller, now } = writing;
    const { organisation } = caller;
    let megabytes = MB_PER_WRITE;
    const start = workedMs();
    try {
      const result = await work({
        ...writing,
        db: meterInserts(db, (bytes) => (megabytes += bytes / 1e6)),
        afterCommit: (next) =>
          writing.afterCommit((later) => this.ofOrganisation({ ...writing, ...later }, next)),
      });
      this.addMegabytes(writing, megabytes);
      return result;
    } finally {
      const heldMs = workedMs() - start;
      if (heldMs > LONG_WRITE_MS && isSqlite(db)) this.seconds.add(organisation.id, now, heldMs / 1000);
    }
  }

  addMegabytes(writing: Writing, amount: number): void {
    for (const key of [writing.caller.organisation.id, authorOf(writing)])
      this.megabytes.add(key, writing.now, amount);
  }

  private async require(
    { db, caller, now }: Writing,
    name: Exclude<LimitName, 'rounds' | 'photos'>,
    amount: number,
  ): Promise<void> {
    const limit = await findPassedLimit(db, caller.organisation, name, amount);
    if (limit)
      throw new RateLimited(commonServerMessages[`${name}Limit`]({ count: limit }), this[name].msLeft(now));
  }
}
