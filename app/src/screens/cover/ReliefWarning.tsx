import type { AttendanceRecord } from '@gig/core/attendance/schemas';
import { isHandoverTime } from '@gig/core/cover/relief';
import { MINUTE_MS } from '@gig/core/days';
import { msBetween, timeIn } from '@gig/core/zone';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout';
import { useOwnAttendance } from '../../services/attendance/punches';
import { useNow } from '../../services/clock';
import { useRelief } from '../../services/cover/board';
import { useConnection } from '../../stores/connection';

/** It is read every minute, so an older answer means that the phone was out of touch. */
const FRESH_MS = 1.5 * MINUTE_MS;
const AFTER_CHECK_OUT_MS = 15 * MINUTE_MS;
const NAMED = 3;

function Awaited({ shiftId, record }: { shiftId: string; record: AttendanceRecord }): ReactElement | null {
  const { t } = useTranslation();
  const { data, error, answeredAt, retry } = useRelief(shiftId);
  const isOffline = useConnection(({ trouble }) => !!trouble);
  const now = useNow();
  const askAgain = useEffectEvent(retry);
  useEffect(() => void (record.outAt && askAgain()), [record.outAt]);

  const isFresh = !!answeredAt && msBetween(answeredAt, now) < FRESH_MS && !error && !isOffline;
  if (!isFresh || !data?.awaited.length) return null;
  const lines = data.awaited.slice(0, NAMED).map(({ displayName: name, dueAt }) => {
    const time = timeIn(dueAt, record.timeZone);
    return name ? t('cover.relief.person', { name, time }) : t('cover.relief.nobody', { time });
  });
  const message = [...new Set(lines), t('cover.relief.advice')].join(' ');
  return <Callout tone="warning" title={t('cover.relief.title')} message={message} />;
}

/** Beside the button, before and just after a check-out. The button never waits for it. */
export function ReliefWarning({ record }: { record: AttendanceRecord | undefined }): ReactElement | null {
  const { present, now } = useOwnAttendance();
  if (!record?.shiftId || !record.dueUntil || record.id !== present?.id) return null;
  const isLeaving = !record.outAt || msBetween(record.outAt, now) < AFTER_CHECK_OUT_MS;
  return isLeaving && isHandoverTime(record.dueUntil, now) ? (
    <Awaited shiftId={record.shiftId} record={record} />
  ) : null;
}
