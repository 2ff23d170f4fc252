import { timeIn } from '@gig/core/zone';
import { t } from '../../../locales/i18n';
import type { ListedRequest } from '../../../services/attendance/requests';
import { formatSpan } from '../describe';

export function formatAsked({ inAt, outAt, timeZone }: ListedRequest): string {
  if (inAt && outAt) return formatSpan({ inAt, outAt }, timeZone);
  if (inAt) return t('attendance.requests.askedIn', { time: timeIn(inAt, timeZone) });
  return outAt ? t('attendance.requests.askedOut', { time: timeIn(outAt, timeZone) }) : '';
}
