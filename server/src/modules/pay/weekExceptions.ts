import type { Day } from '@gig/core/days';
import { weekStartOf } from '@gig/core/orgs/weeks';
import type { ExceptionKind, PayException } from '@gig/core/pay/schemas';
import type { TimeStatus } from '@gig/core/time/schemas';
import { sql, type SqlBool } from 'kysely';
import type { Reading } from '../../platform/http/context.ts';
import { rulesOf, todayOf } from './closings.ts';
import { toFinding, type Finding } from './findings.ts';
import { idsOf, type Payee } from './people.ts';

/** What keeps a week from being approved with all that match. If there are several, the first here is named. */
const REASONS = ['unfinished', 'other_exception', 'no_punches', 'flagged'] as const;

export interface Obstacle {
  memberId: string;
  day: Day;
  why: (typeof REASONS)[number];
}

export const statusOfKind: Partial<Record<ExceptionKind, TimeStatus>> = {
  unsubmitted: 'draft',
  unapproved: 'submitted',
  rejected: 'rejected',
};

function kindOf(status: TimeStatus): ExceptionKind {
  return status === 'draft' ? 'unsubmitted' : status === 'submitted' ? 'unapproved' : 'rejected';
}

/** Hours up to `to` that are not approved: one finding for each status in a week, and one for each timer. */
export async function findInHours({ db }: Reading, people: readonly Payee[], to: Day): Promise<Finding[]> {
  const concerned = people.filter(({ firstOpenDay }) => firstOpenDay && firstOpenDay <= to);
  if (concerned.length === 0) return [];
  const open = db
    .selectFrom('timeEntries')
    .where('memberId', 'in', idsOf(concerned))
    .where(sql<SqlBool>`status != 'approved'`)
    .where('day', '<=', to);
  const weeks = await open
    .select(['memberId', 'status'])
    .select(({ fn }) => [
      fn.min<Day>('day').as('day'),
      fn.sum<number>('minutes').as('minutes'),
      fn.countAll<number>().as('count'),
    ])
    .where('minutes', '>', 0)
    .groupBy(['memberId', 'weekStart', 'status'])
    .execute();
  const timers = await open
    .select([
      'id',
      'groupId',
      'memberId',
      'day',
      'timeZone',
      'start',
      'end',
      'breakMin',
      'minutes',
      'held',
      'status',
    ])
    .where('minutes', '=', 0)
    .execute();
  return [
    ...weeks.map(({ memberId, status, day, minutes, count }) =>
      toFinding({ kind: kindOf(status), memberId, day, minutes, pieceCount: count }, [day, minutes, count]),
    ),
    ...timers.map(({ memberId, ...timer }) =>
      toFinding(
        { kind: 'running_timer', memberId, day: timer.day, entries: [{ ...timer, held: timer.held === 1 }] },
        timer.id,
      ),
    ),
  ];
}

/** Names a person's week, which has a finding for each status in it. */
export function weekKeysOf(reading: Reading): (dated: { memberId: string; day: Day }) => string {
  const rulesOn = rulesOf(reading, []);
  return ({ memberId, day }) => memberId + rulesOn(day).weekStart;
}

/** Says of each week that waits whether it matches. The part of a week that ends a period is finished with the period. */
export function judgeWeeks(
  reading: Reading,
  findings: readonly Finding[],
  obstacles: readonly Obstacle[],
  to: Day,
): Finding[] {
  const today = todayOf(reading);
  const weekKeyOf = weekKeysOf(reading);
  const firstUnfinished = to < today ? null : weekStartOf(reading.caller.organisation, today);
  const waits = ({ kind }: Finding): boolean => kind === 'unsubmitted' || kind === 'unapproved';
  const others = findings
    .filter((finding) => !waits(finding))
    .map(({ memberId, day }): Obstacle => ({ memberId, day, why: 'other_exception' }));
  const inWeek = Map.groupBy([...obstacles, ...others], weekKeyOf);

  function judge({ memberId, day }: Finding): PayException['week'] {
    if (firstUnfinished && day >= firstUnfinished) return 'unfinished';
    const found = inWeek.get(weekKeyOf({ memberId, day }));
    return REASONS.find((reason) => found?.some(({ why }) => why === reason)) ?? 'matches';
  }
  return findings.map((finding) => (waits(finding) ? { ...finding, week: judge(finding) } : finding));
}
