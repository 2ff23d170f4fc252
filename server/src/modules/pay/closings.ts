import { plusDays, type Day } from '@gig/core/days';
import type { DayRange } from '@gig/core/fields';
import type { OvertimeRules } from '@gig/core/orgs/paySettings';
import { rulesFrom, type RulesOn } from '@gig/core/pay/overtime';
import { nextPeriodOf, periodOf, type Closed } from '@gig/core/pay/periods';
import type { PayPeriod, PayPeriods } from '@gig/core/pay/schemas';
import { dayIn } from '@gig/core/zone';
import type { Reading } from '../../platform/http/context.ts';
import { approvedLeave } from '../leave/index.ts';

export const EARLIEST_DAY: Day = '2000-01-01';
/** Five years of weeks. An older period is read by its dates. */
const MAX_PERIODS_LISTED = 262;

export interface StoredClosing extends Closed {
  overtime: OvertimeRules;
  stored: boolean;
}

export function todayOf({ caller, now }: Reading): Day {
  return dayIn(now, caller.organisation.timeZone);
}

export function earliest(days: readonly (Day | null | undefined)[]): Day | undefined {
  return days.reduce<Day | undefined>(
    (first, day) => (day && !(first && first < day) ? day : first),
    undefined,
  );
}

/** Oldest first. */
export async function listClosings({ db, caller }: Reading): Promise<StoredClosing[]> {
  const rows = await db
    .selectFrom('payClosings')
    .selectAll()
    .where('orgId', '=', caller.organisation.id)
    .orderBy('from')
    .execute();
  return rows.map(({ from, to, closedAt, paidElsewhere, overtime, stored }) => ({
    from,
    to,
    closedAt,
    paidElsewhere: paidElsewhere === 1,
    overtime: JSON.parse(overtime) as OvertimeRules,
    stored: stored === 1,
  }));
}

/** The caller was read before a thread's snapshot began, so a period may have been closed since. */
export function asOfClosings<Read extends Reading>(reading: Read, closings: readonly StoredClosing[]): Read {
  const organisation = { ...reading.caller.organisation, closedThrough: closings.at(-1)?.to ?? null };
  return { ...reading, caller: { ...reading.caller, organisation } };
}

export function rulesOf({ caller: { organisation } }: Reading, closings: readonly StoredClosing[]): RulesOn {
  return rulesFrom(
    organisation,
    (day) => (closings.find(({ to }) => day <= to) ?? organisation.pay).overtime,
  );
}

/** The first date in the range with hours, a record, approved leave or an adjustment to pay. */
async function findFirstUse(reading: Reading, range: DayRange): Promise<Day | undefined> {
  const { db, caller } = reading;
  const days: (Day | null)[] = [];
  for (const [table, column] of [
    ['timeEntries', 'day'],
    ['attendance', 'day'],
    ['payAdjustments', 'paidFrom'],
  ] as const) {
    const { day } = await db
      .selectFrom(table)
      .select(({ fn }) => fn.min<Day | null>(column).as('day'))
      .where('orgId', '=', caller.organisation.id)
      .where((eb) => eb.between(column, range.from, range.to))
      .executeTakeFirstOrThrow();
    days.push(day);
  }
  if (caller.organisation.modules.leave) {
    const { day } = await approvedLeave(reading, range)
      .select(({ fn }) => fn.min<Day | null>('startDate').as('day'))
      .executeTakeFirstOrThrow();
    days.push(day && day < range.from ? range.from : day);
  }
  return earliest(days);
}

/** The oldest open period that ends before this date and has anything in it. */
export async function findOpenBefore(reading: Reading, day: Day): Promise<DayRange | null> {
  const { organisation } = reading.caller;
  const from = organisation.closedThrough ? plusDays(organisation.closedThrough, 1) : EARLIEST_DAY;
  const used = from < day && (await findFirstUse(reading, { from, to: plusDays(day, -1) }));
  const period = used && periodOf(organisation, used);
  return period && period.to < day ? { from: period.from, to: period.to } : null;
}

export async function listPeriods(asked: Reading): Promise<PayPeriods> {
  const closings = await listClosings(asked);
  const reading = asOfClosings(asked, closings);
  const { organisation } = reading.caller;
  const today = todayOf(reading);
  const founded = dayIn(organisation.createdAt, organisation.timeZone);
  const first =
    earliest([
      today,
      founded,
      await findFirstUse(reading, { from: EARLIEST_DAY, to: founded }),
      closings.find(({ paidElsewhere }) => !paidElsewhere)?.from,
    ]) ?? today;
  // A firm's first period is the one to run, though it has not ended.
  const due = nextPeriodOf(organisation, today);
  const next = due.to < first && !organisation.closedThrough ? periodOf(organisation, today) : due;

  const items: PayPeriod[] = [];
  let day = next.from > today ? next.from : today;
  while ((day >= first || day >= next.from) && items.length < MAX_PERIODS_LISTED) {
    const period = periodOf(organisation, day, closings);
    items.push(period);
    day = plusDays(period.from, -1);
  }
  return { items, next };
}
