import { previewPunches, type LocalBreak, type LocalPunch } from '@gig/core/attendance/preview';
import { skewBetween } from '@gig/core/attendance/punchTime';
import { attendanceRoutes } from '@gig/core/attendance/routes';
import type { AttendanceRecord, PunchBranch } from '@gig/core/attendance/schemas';
import { isPresent } from '@gig/core/attendance/standing';
import { firstOfMonth, type Day } from '@gig/core/days';
import type { Home } from '@gig/core/home/routes';
import { dayIn, plusMs, type Instant } from '@gig/core/zone';
import { useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';
import { formatMoment } from '../../locales/format';
import { t } from '../../locales/i18n';
import { useMembership } from '../../stores/session';
import { useApiList, type Loadable, type LoadableList } from '../api';
import { now, useNow, useZone } from '../clock';
import { locator } from '../device/location';
import { FIX_TIME_LIMIT_MS, type LocationProblem, type LocationResult } from '../device/locationResult';
import { newId } from '../device/newId';
import { useHome } from '../home';
import { isWriteOf, type QueuedWrite } from '../queue/queuedWrite';
import { queueWrite } from '../queue/writes';

/** After a punch the button takes no press for this long, so that a double tap cannot undo it. */
const REST_MS = 2000;
const HISTORY_MONTHS = 48;

function toLocalPunches(write: QueuedWrite): (LocalPunch | LocalBreak)[] {
  if (isWriteOf(write, attendanceRoutes.break))
    return [{ recordId: write.params.id, press: write.body, answer: write.answer }];
  const { checkIn, checkOut } = attendanceRoutes;
  const direction = isWriteOf(write, checkIn) ? 'in' : 'out';
  const isPunch = isWriteOf(write, checkIn) || isWriteOf(write, checkOut);
  return isPunch && write.subject
    ? [{ direction, recordId: write.subject, punch: write.body, answer: write.answer }]
    : [];
}

/** Records are dated by the server's clock, so the phone judges them by that too, however far off its own is. */
interface ServerClock {
  now: Instant;
  skewMs: number;
}

function useServerClock({ data, answeredAt, retry }: Loadable<Home>): ServerClock {
  const serverAt = data?.attendance?.now;
  const skewMs = answeredAt && serverAt ? skewBetween(answeredAt, serverAt) : 0;
  const phoneNow = useNow();
  // Home is read every minute, so a longer gap may mean that the phone's clock was set.
  const isOutdated = !!answeredAt && skewMs !== 0 && skewBetween(answeredAt, phoneNow) !== 0;
  const measureAgain = useEffectEvent(retry);
  useEffect(() => void (isOutdated && measureAgain()), [isOutdated]);
  const shifted = plusMs(phoneNow, skewMs);
  return { now: serverAt && serverAt > shifted ? serverAt : shifted, skewMs };
}

function usePreview(
  records: AttendanceRecord[],
  unseen: readonly QueuedWrite[],
  clock: ServerClock,
  home: Home | undefined,
): AttendanceRecord[] {
  return previewPunches(records, unseen.flatMap(toLocalPunches), {
    ...clock,
    membership: useMembership(),
    branches: home?.attendance?.sites ?? [],
    rota: home?.attendance?.rota,
  });
}

export interface OwnAttendance extends ServerClock {
  /** False until the server has answered once, when the person may be checked in on another device. */
  isKnown: boolean;
  open: AttendanceRecord | undefined;
  /** The open record, or else the last one. */
  latest: AttendanceRecord | undefined;
  /** `latest`, unless that is a record of the past. */
  present: AttendanceRecord | undefined;
  ownBranches: PunchBranch[];
  /** The days of check-ins that Home's answer does not hold yet. */
  unsentDays: Day[];
}

/** Where the person stands, from Home's stored answer and the queue. It needs no network. */
export function useOwnAttendance(): OwnAttendance {
  const { member } = useMembership();
  const home = useHome();
  const { data, unseen } = home;
  const clock = useServerClock(home);
  const { recent = [], sites: branches = [] } = data?.attendance ?? {};
  const records = usePreview(recent, unseen, clock, data).filter(({ voided }) => !voided);
  const open = records.find(({ status }) => status === 'open');
  const ownBranches = branches.filter(({ id }) => member.branchIds.includes(id));
  const isCounted = (day: Day): boolean => recent.some((record) => record.day === day && !record.voided);
  const unsentDays = [...new Set(records.map(({ day }) => day))].filter((day) => !isCounted(day));
  const latest = open ?? records[0];
  const present = latest && isPresent(latest, clock.now) ? latest : undefined;
  return { ...clock, isKnown: !!data || records.length > 0, open, latest, present, ownBranches, unsentDays };
}

/** A list of the person's own records, with their queued punches. Home's few stand in until it has come. */
export function useWithQueuedPunches(list: Loadable<AttendanceRecord[]>): AttendanceRecord[] | undefined {
  const home = useHome();
  const clock = useServerClock(home);
  const known = list.data ?? home.data?.attendance?.recent;
  const records = usePreview(known ?? [], list.data ? list.unseen : home.unseen, clock, home.data);
  return known || records.length > 0 ? records : undefined;
}

/** Switched off, it gives what the device holds. */
export function useOwnHistory(enabled = true): LoadableList<AttendanceRecord> {
  const { member } = useMembership();
  const home = useHome();
  const clock = useServerClock(home);
  const today = dayIn(clock.now, useZone());
  const range = { from: firstOfMonth(today, -HISTORY_MONTHS), to: firstOfMonth(today, 1) };
  const list = useApiList(
    attendanceRoutes.list,
    { query: { ...range, memberId: member.id, voided: 'include' } },
    { offline: true, enabled },
  );
  return { ...list, data: useWithQueuedPunches(list) };
}

/** Shared by every punch button, so that two screens cannot each read a position. */
export const usePunchPhase = create<'ready' | 'locating' | 'resting'>(() => 'ready');

/** The wait for a fix is not held against the person. Time spent on the permission question is. */
export async function locatePress(): Promise<LocationResult & { at: Instant }> {
  const pressedAt = now();
  const result = await locator.read();
  const earliest = plusMs(now(), -FIX_TIME_LIMIT_MS);
  return { ...result, at: pressedAt > earliest ? pressedAt : earliest };
}

export type PunchOutcome = { recordId: string; isApproximate: boolean } | { problem: LocationProblem };

async function locateAndQueue({ open, skewMs }: OwnAttendance, zone: string): Promise<PunchOutcome> {
  const result = await locatePress();
  if ('problem' in result) return result;

  const { at } = result;
  const body = { ...result.fix, at, sentAt: at, earlierSkewMs: skewMs || undefined };
  const moment = formatMoment(plusMs(at, skewMs), zone);
  const id = open?.id ?? newId();
  if (open) {
    const details = { label: t('attendance.queued.out', { moment }), subject: id, dependsOn: [id] };
    await queueWrite(attendanceRoutes.checkOut, { params: { id }, body }, details);
  } else {
    await queueWrite(
      attendanceRoutes.checkIn,
      { body: { ...body, id } },
      { label: t('attendance.queued.in', { moment }), subject: id },
    );
  }
  return { recordId: id, isApproximate: result.isApproximate };
}

/** Checks out of the open record, or checks in if there is none. Gives null for a press that came too soon after another. */
export async function makePunch(own: OwnAttendance, zone: string): Promise<PunchOutcome | null> {
  if (usePunchPhase.getState() !== 'ready') return null;
  usePunchPhase.setState('locating', true);
  let outcome: PunchOutcome | undefined;
  try {
    outcome = await locateAndQueue(own, zone);
    return outcome;
  } finally {
    const isQueued = !!outcome && !('problem' in outcome);
    usePunchPhase.setState(isQueued ? 'resting' : 'ready', true);
    if (isQueued) setTimeout(() => usePunchPhase.setState('ready', true), REST_MS);
  }
}
