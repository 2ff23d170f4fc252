import type { KioskPerson, KioskStanding } from '@gig/core/kiosks/schemas';
import { timeIn } from '@gig/core/zone';
import { joinFacts } from '../../../locales/format';
import { t } from '../../../locales/i18n';

export function nameOf({ displayName, note }: KioskPerson): string {
  return joinFacts(displayName, note);
}

export function describeStanding({ inAt, isOnBreak }: KioskStanding, zone: string): string {
  if (!inAt) return t('attendance.state.none');
  return isOnBreak ? t('kiosks.tablet.onBreak') : t('attendance.times.open', { from: timeIn(inAt, zone) });
}
