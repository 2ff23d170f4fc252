import type { LogLine } from '@gig/core/attendance/log';
import type { AttendanceRecord } from '@gig/core/attendance/schemas';
import { HOUR_MS } from '@gig/core/days';
import { msBetween, offsetMs, toInstant, type Instant } from '@gig/core/zone';

const SHORTEST_MS = 8 * HOUR_MS;

/** The whole hours that a branch's bars are drawn against. */
export interface Axis {
  from: Instant;
  to: Instant;
  timeZone: string;
  /** The line that the branch's heading stands over. */
  firstId: string;
}

/** A record with no check-out is drawn as the moment of its check-in. */
export function endOf({ inAt, outAt, status }: AttendanceRecord, now: Instant): Instant {
  return outAt ?? (status === 'open' && now > inAt ? now : inAt);
}

function axisOf(lines: readonly LogLine[], { id, timeZone }: LogLine, now: Instant): Axis {
  const times = lines
    .flatMap(({ shifts, record }) => [
      ...shifts.flatMap(({ start, end }) => [start, end]),
      ...(record ? [record.inAt, endOf(record, now)] : []),
    ])
    .sort();
  const [first, last] = [Date.parse(times[0] ?? now), Date.parse(times.at(-1) ?? now)];
  const from = first - ((first + offsetMs(first, timeZone)) % HOUR_MS);
  // An even number of hours, so that the middle is a whole one too.
  const lengthMs = Math.max(SHORTEST_MS, Math.ceil((last - from) / (2 * HOUR_MS)) * 2 * HOUR_MS);
  return { from: toInstant(from), to: toInstant(from + lengthMs), timeZone, firstId: id };
}

/** By branch id. */
export function axesOf(lines: readonly LogLine[], now: Instant): Map<string | null, Axis> {
  const axes = new Map<string | null, Axis>();
  for (const line of lines) {
    if (axes.has(line.branchId)) continue;
    axes.set(
      line.branchId,
      axisOf(
        lines.filter(({ branchId }) => branchId === line.branchId),
        line,
        now,
      ),
    );
  }
  return axes;
}

export function placeOn(
  axis: Axis,
  start: Instant,
  end: Instant,
): { left: `${number}%`; width: `${number}%` } {
  const share = (from: Instant, to: Instant): `${number}%` =>
    `${(100 * msBetween(from, to)) / msBetween(axis.from, axis.to)}%`;
  return { left: share(axis.from, start), width: share(start, end) };
}
