import { checkTimes } from '../attendance/corrections.ts';
import type { RecordTimes } from '../attendance/schemas.ts';
import { invalidField } from '../errors.ts';
import type { Instant } from '../zone.ts';
import { correctionsMessages } from './messages.ts';
import type { AttendanceRequest, NewAttendanceRequest } from './schemas.ts';

type Asked = Pick<NewAttendanceRequest, 'inAt' | 'outAt'>;

/** The times that approving would leave. With no record, they must both be given. */
export function timesOnApproval({ inAt, outAt }: Asked, record: RecordTimes | null): RecordTimes {
  if (record) return { inAt: inAt ?? record.inAt, outAt: outAt ?? record.outAt };
  if (!inAt) throw invalidField('inAt', correctionsMessages.giveCheckIn);
  if (!outAt) throw invalidField('outAt', correctionsMessages.giveCheckOut);
  return { inAt, outAt };
}

/** Keeps only the times that differ, so that approving leaves a punch that syncs meanwhile alone. */
export function checkAsked(
  asked: Asked,
  record: RecordTimes | null,
  now: Instant,
): Pick<AttendanceRequest, 'inAt' | 'outAt'> {
  const times = timesOnApproval(asked, record);
  const inAt = times.inAt === record?.inAt ? null : times.inAt;
  const outAt = times.outAt === record?.outAt ? null : times.outAt;
  if (!inAt && !outAt) throw invalidField('inAt', correctionsMessages.unchanged);
  checkTimes(times, { inAt: inAt ?? undefined, outAt: outAt ?? undefined }, now);
  return { inAt, outAt };
}
