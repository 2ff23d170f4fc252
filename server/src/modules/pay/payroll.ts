import type { DayRange } from '@gig/core/fields';
import { notFound } from '@gig/core/errors';
import { firstDayBearingOn, judgeMinutes, sumPayMinutes } from '@gig/core/pay/overtime';
import { periodOf } from '@gig/core/pay/periods';
import type { Payroll, PayrollQuery, PersonalPay, PersonalPayQuery } from '@gig/core/pay/schemas';
import { hasRole } from '@gig/core/permissions';
import type { Reading } from '../../platform/http/context.ts';
import {
  asOfClosings,
  findOpenBefore,
  listClosings,
  rulesOf,
  todayOf,
  type StoredClosing,
} from './closings.ts';
import { describeFindings, findExceptions, mayDecideOn, toList } from './exceptions.ts';
import { readFigures, workOutFigures } from './figures.ts';
import type { Finding } from './findings.ts';
import { readHours } from './hours.ts';
import { DAYS_PER_BATCH, inBatches, listPayees } from './people.ts';
import { weekKeysOf } from './weekExceptions.ts';

type Standing = Omit<Payroll, 'rows'>;

/** All there is to say of closed dates, but for their rows. */
export function standingOf(
  { caller }: Reading,
  closings: readonly StoredClosing[],
  { from, to }: DayRange,
): Standing {
  const last = periodOf(caller.organisation, to, closings);
  const isPeriod = last.from === from && last.to === to;
  const matching = { weeks: 0, minutes: 0 };
  return { ...last, from, to, isPeriod, exceptions: [], exceptionCounts: {}, matching, openBefore: null };
}

async function readStanding(asked: Reading, query: PayrollQuery): Promise<Standing> {
  const closings = await listClosings(asked);
  const reading = asOfClosings(asked, closings);
  const standing = standingOf(reading, closings, query);
  if (standing.closed) return standing;

  const { exceptionCounts, matching } = standing;
  const people = await listPayees(reading, query);
  const weekKeyOf = weekKeysOf(reading);
  let listed: Finding[] = [];
  for (const batch of inBatches(people, { to: query.to }, DAYS_PER_BATCH.read)) {
    const findings = await findExceptions(reading, batch, query.to);
    for (const { kind } of findings) exceptionCounts[kind] = (exceptionCounts[kind] ?? 0) + 1;
    const matches = findings.filter((finding) => finding.week === 'matches' && mayDecideOn(reading, finding));
    matching.weeks += new Set(matches.map(weekKeyOf)).size;
    for (const { minutes = 0 } of matches) matching.minutes += minutes;
    listed = toList([...listed, ...findings]);
  }
  return {
    ...standing,
    exceptions: await describeFindings(reading, listed, people, query.to),
    openBefore: hasRole(reading.caller, 'owner') ? await findOpenBefore(reading, query.from) : null,
  };
}

/** With `half`, only that much of the answer, so that two threads can share the work. */
export async function readPayroll(
  reading: Reading,
  { half, ...query }: PayrollQuery & { half?: 'rows' | 'rest' },
): Promise<Partial<Payroll>> {
  const figures = half === 'rest' ? undefined : await readFigures(reading, query, { withDays: false });
  return {
    ...(half !== 'rows' && (await readStanding(reading, query))),
    rows: figures?.map(({ row }) => row),
  };
}

export async function readPersonalPay(asked: Reading, query: PersonalPayQuery): Promise<PersonalPay> {
  const closings = await listClosings(asked);
  const reading = asOfClosings(asked, closings);
  const { db, caller } = reading;
  const { day = todayOf(reading), memberId = caller.member.id } = query;
  const period = periodOf(caller.organisation, day, closings);
  const { from, to, closed } = period;
  const people = await listPayees(reading, { memberIds: [memberId] });
  const [stored] = closed ? await readFigures(reading, { from, to, memberIds: [memberId] }) : [];
  const [figures] = stored
    ? [stored]
    : await workOutFigures(reading, closings, people, period, { withDays: true });
  if (!figures) throw notFound();

  const windows = [{ memberId, from: firstDayBearingOn(caller.organisation, from), to }];
  const counted = [
    ...(await readHours(db, 'approved', windows)),
    ...(await readHours(db, 'waiting', windows)),
  ];
  const judged = judgeMinutes(counted, rulesOf(reading, closings)).filter(({ piece }) => piece.day >= from);
  const findings = closed ? [] : toList(await findExceptions(reading, people, to));
  return {
    ...period,
    ...figures,
    expected: sumPayMinutes(judged),
    exceptions: await describeFindings(reading, findings, people, to),
  };
}
