// What `#clockRules` is on Node. Node's own rules are as old as its release, so these come from a package.
import moment from 'moment-timezone';
import { MINUTE_MS } from '../days.ts';
import type { ClockRules } from './schema.ts';

/** A year either side of the dates that the API takes. */
const [FIRST_MS, LAST_MS] = [Date.UTC(1999, 0), Date.UTC(2101, 0)];

const unpacked = new Map<string, ClockRules>();

export function clockRulesOf(name: string): ClockRules | undefined {
  const zone = unpacked.has(name) ? null : moment.tz.zone(name);
  if (zone) {
    const rules = zone.untils.flatMap((untilMs, index): ClockRules => {
      const fromMs = Math.max(zone.untils[index - 1] ?? FIRST_MS, FIRST_MS);
      // The package counts minutes behind UTC.
      const offset = 0 - (zone.offsets[index] ?? 0);
      return untilMs > FIRST_MS && fromMs < LAST_MS ? [[fromMs / MINUTE_MS, offset]] : [];
    });
    unpacked.set(name, rules);
  }
  return unpacked.get(name);
}

/** The name in its usual letter case, or null if there is no such zone. */
export function zoneNamed(name: string): string | null {
  return moment.tz.zone(name)?.name ?? null;
}

/** Every zone that a country uses today, each under its present name. */
export function countryZones(): string[] {
  return [...new Set(moment.tz.countries().flatMap((country) => moment.tz.zonesForCountry(country)))];
}
