import type { Day } from '@gig/core/days';
import { weekOf, weekStartOf } from '@gig/core/orgs/weeks';
import {
  exceptionKinds,
  MAX_ENTRIES_SHOWN,
  MAX_EXCEPTIONS_LISTED,
  type PayException,
} from '@gig/core/pay/schemas';
import { hasRole } from '@gig/core/permissions';
import { takesTime } from '@gig/core/time/entries';
import { isFinished, stretchOf } from '@gig/core/time/punched';
import { meet, uncoveredMinutes, type Stretch } from '@gig/core/time/spans';
import type { Reading } from '../../platform/http/context.ts';
import { byMemberId } from '../people/index.ts';
import { earliest } from './closings.ts';
import type { Finding } from './findings.ts';
import { idsOf, type Payee } from './people.ts';
import { findInPunches } from './punchExceptions.ts';
import { findInRequests } from './requestExceptions.ts';
import { findInHours, judgeWeeks, statusOfKind, type Obstacle } from './weekExceptions.ts';
import { readPieces, readRecords, widen, type PayEntry } from './windows.ts';

export function mayDecideOn({ caller }: Reading, { memberId }: { memberId: string }): boolean {
  return memberId !== caller.member.id || hasRole(caller, 'owner');
}

export async function withoutWaived({ db }: Reading, findings: Finding[]): Promise<Finding[]> {
  const from = earliest(findings.map(({ day }) => day));
  if (!from) return findings;
  const waivers = await db
    .selectFrom('payWaivers')
    .select('id')
    .where('memberId', 'in', [...new Set(idsOf(findings))])
    .where('day', '>=', from)
    .execute();
  const waived = new Set(waivers.map(({ id }) => id));
  return findings.filter(({ id }) => !waived.has(id));
}

/** Every exception of these people up to `to`, however old. Give it a batch. It does no access check. */
export async function findExceptions(
  reading: Reading,
  people: readonly Payee[],
  to: Day,
): Promise<Finding[]> {
  const punching = reading.caller.organisation.modules.attendance
    ? people.filter(({ lookFrom }) => lookFrom !== null)
    : [];
  const ofPunches = await findInPunches(reading, punching, to);
  const ofHours = await findInHours(reading, people, to);
  const ofRequests = await findInRequests(reading, people, to);
  const findings = [...(await withoutWaived(reading, ofPunches.findings)), ...ofHours, ...ofRequests];

  const punchers = new Set(idsOf(punching));
  const unpunched = ofHours
    .filter(({ memberId }) => !punchers.has(memberId))
    .map(({ memberId, day }): Obstacle => ({ memberId, day, why: 'no_punches' }));
  return judgeWeeks(reading, findings, [...ofPunches.obstacles, ...unpunched], to);
}

/** Those to list, by kind: what needs a look before what does not, and then the oldest first. */
export function toList(findings: readonly Finding[]): Finding[] {
  const byKind = Map.groupBy(findings, ({ kind }) => kind);
  const rank = ({ week }: Finding): number => (week === 'matches' ? 2 : week === 'unfinished' ? 1 : 0);
  const inOrder = (a: Finding, b: Finding): number =>
    rank(a) - rank(b) || ((a.day === b.day ? a.id < b.id : a.day < b.day) ? -1 : 1);
  return exceptionKinds.flatMap((kind) =>
    (byKind.get(kind) ?? []).sort(inOrder).slice(0, MAX_EXCEPTIONS_LISTED),
  );
}

function punchedMinutesOf(records: PayException['records'], less: readonly Stretch[] = []): number {
  return records
    .filter(isFinished)
    .reduce((sum, record) => sum + uncoveredMinutes(stretchOf(record), less), 0);
}

function asShown(entry: PayException['entries'][number]): PayException['entries'][number] {
  const { id, groupId, day, timeZone, start, end, breakMin, minutes, held, status } = entry;
  return { id, groupId, day, timeZone, start, end, breakMin, minutes, held, status };
}

/** Adds the names, and a week's entries and punches. */
export async function describeFindings(
  reading: Reading,
  findings: readonly Finding[],
  people: readonly Payee[],
  to: Day,
): Promise<PayException[]> {
  const { db, caller } = reading;
  const { organisation } = caller;
  const nameOf = new Map(people.map(({ memberId, displayName }) => [memberId, displayName]));
  const weeks = new Map(
    findings
      .filter(({ kind }) => statusOfKind[kind])
      .map(({ id, memberId, day }) => {
        const week = weekOf(organisation, day);
        return [id, { memberId, from: week.from, to: week.to < to ? week.to : to }];
      }),
  );
  const windows = widen([...weeks.values()], 2);
  const piecesOf = byMemberId(await readPieces(db, windows));
  const recordsOf = byMemberId(organisation.modules.attendance ? await readRecords(db, windows) : []);

  return findings.map(({ minutes = 0, records = [], entries = [], pieceCount, ...finding }) => {
    const { id, kind, memberId, day } = finding;
    const week = weeks.get(id);
    const inWeek = (row: { day: Day }): boolean => !!week && week.from <= row.day && row.day <= week.to;
    const isWaiting = (piece: PayEntry): boolean => inWeek(piece) && piece.status === statusOfKind[kind];
    const pieces = (piecesOf.get(memberId) ?? []).filter(takesTime);
    const waiting = pieces.filter(isWaiting);
    // So that it reads beside these hours, it leaves out what is decided already, and a night's part in another week.
    const ofWeek = (): number =>
      punchedMinutesOf(
        (recordsOf.get(memberId) ?? []).filter(
          (record) => inWeek(record) || waiting.some((piece) => meet(piece, stretchOf(record))),
        ),
        pieces.filter((piece) => !isWaiting(piece)),
      );
    return {
      ...finding,
      displayName: nameOf.get(memberId) ?? '',
      weekStart: weekStartOf(organisation, day),
      mayDecide: mayDecideOn(reading, finding),
      minutes,
      punchedMinutes: week ? ofWeek() : punchedMinutesOf(records),
      records: records.map(({ id, branchId, timeZone, inAt, outAt, voided }) => ({
        id,
        branchId,
        timeZone,
        inAt,
        outAt,
        voided,
      })),
      entries: (week ? waiting : entries)
        .toSorted((a, b) => (a.start < b.start ? -1 : 1))
        .slice(0, MAX_ENTRIES_SHOWN)
        .map(asShown),
    };
  });
}
