import { runningBreak } from '@gig/core/attendance/breaks';
import { attendanceRoutes } from '@gig/core/attendance/routes';
import type { AttendanceRecord } from '@gig/core/attendance/schemas';
import { plusMs } from '@gig/core/zone';
import { formatMoment } from '../../locales/format';
import { t } from '../../locales/i18n';
import { now } from '../clock';
import { queueWrite } from '../queue/writes';

/** Not the record's own id, or a break that is refused would fail the check-out with it. */
export function breakSubject(recordId: string): string {
  return `${recordId}/break`;
}

/** Starts a break, or ends the one that is running. It reads no position. */
export function toggleBreak(open: AttendanceRecord, skewMs: number): Promise<void> {
  const { id, timeZone } = open;
  const action = runningBreak(open) ? 'end' : 'start';
  const at = now();
  const label = t(`attendance.queued.break.${action}`, {
    moment: formatMoment(plusMs(at, skewMs), timeZone),
  });
  return queueWrite(
    attendanceRoutes.break,
    { params: { id }, body: { action, at, earlierSkewMs: skewMs } },
    { label, subject: breakSubject(id), dependsOn: [id] },
  );
}
