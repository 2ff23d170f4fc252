import { DAY_MS, MINUTE_MS } from '@gig/core/days';
import { msBetween, plusMs, type Instant } from '@gig/core/zone';
import type { JsonText } from '../db/columns.ts';
import type { Store } from '../db/store.ts';
import { pullBackFutureStamps, type Stamp } from './futureStamps.ts';
import { afterStep, isJump, totalMs, type Jump } from './jumps.ts';

declare module '../db/schema.ts' {
  interface Tables {
    /** One row, shared by all servers. */
    serverClock: { id: number; readAt: Instant; jumps: JsonText };
  }
}

const AGREEMENT_MS = 2 * MINUTE_MS;

/**
 * For a day after the machine's clock jumps there are two times: the new one, and what it would be without the jump.
 * At other times, and until `check` is first called, they are the same.
 */
export class Clock {
  private readonly now: () => Instant;
  private readonly stamps: readonly Stamp[];
  private last: { readAt: Instant; jumps: readonly Jump[] } | undefined;

  constructor(now: () => Instant, stamps: readonly Stamp[]) {
    this.now = now;
    this.stamps = stamps;
  }

  /** For judging that something has ended or is due, where that cannot be undone. */
  earliest(): Instant {
    const [now, former] = this.both();
    return former < now ? former : now;
  }

  /** For starting a period that must not be cut short. */
  latest(): Instant {
    const [now, former] = this.both();
    return former > now ? former : now;
  }

  /** The time before the jump if a phone's clock bears it out, and otherwise the machine's. */
  confirmedBy(phoneNow: Instant | undefined): Instant {
    const [now, former] = this.both();
    if (!phoneNow) return now;
    const aheadMs = msBetween(former, phoneNow);
    if (Math.abs(aheadMs) <= AGREEMENT_MS) return former;
    // A wrong clock often comes with a restart, and only the phone knows how long the server was off.
    const fitsOutage = aheadMs > 0 && aheadMs <= DAY_MS;
    return fitsOutage && Math.abs(msBetween(now, phoneNow)) > DAY_MS ? phoneNow : now;
  }

  /** Sets the clock against its last stored reading, and stores this one. */
  async check(store: Store, warn: (message: string) => void): Promise<void> {
    const isEarlierBelieved = await store.write({ name: 'clock' }, async ({ db }) => {
      const stored = await db.selectFrom('serverClock').selectAll().executeTakeFirst();
      const readAt = this.now();
      const stepMs = msBetween(stored?.readAt ?? readAt, readAt);
      const before = JSON.parse(stored?.jumps ?? '[]') as Jump[];
      const jumps = afterStep(before, stepMs);
      this.last = { readAt, jumps };
      if (isJump(stepMs)) {
        const outcome = totalMs(jumps) > 0 ? ' What cannot be undone waits until it has held for a day.' : '';
        warn(`The clock reads ${readAt}, and last read ${stored?.readAt}.${outcome}`);
      }
      const row = { readAt, jumps: JSON.stringify(jumps) };
      await db
        .insertInto('serverClock')
        .values({ id: 1, ...row })
        .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
        .execute();
      return isJump(stepMs) ? stepMs < 0 : totalMs(before) < totalMs(jumps);
    });
    if (isEarlierBelieved) await pullBackFutureStamps(store, this.stamps, this.latest());
  }

  private both(): [now: Instant, former: Instant] {
    const now = this.now();
    if (!this.last) return [now, now];
    // A jump counts from the moment that it happens, and not from the next check.
    const stepMs = msBetween(this.last.readAt, now);
    const jumpedMs = totalMs(isJump(stepMs) ? afterStep(this.last.jumps, stepMs) : this.last.jumps);
    return [now, jumpedMs === 0 ? now : plusMs(now, -jumpedMs)];
  }
}
