import { t } from './i18n';

export function cityOf(zone: string): string {
  return zone.slice(zone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

/** "Chicago time", for times that are not on the clock of the rest of the screen. */
export function nameOtherZone(zone: string, ownZone: string): string | undefined {
  return zone === ownZone ? undefined : t('common.zoneTime', { city: cityOf(zone) });
}
