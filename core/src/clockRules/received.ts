// What `#clockRules` is in the app. A device's own rules may be years old, so these come from the server.
import type { ClockRules } from './schema.ts';

const received = new Map<string, ClockRules>();

export function receiveClockRules(rulesOfZone: Record<string, ClockRules>): void {
  for (const [zone, rules] of Object.entries(rulesOfZone)) received.set(zone, rules);
}

export function clockRulesOf(name: string): ClockRules | undefined {
  return received.get(name);
}

/** Only the server knows every zone, so the name is left for it to judge. */
export function zoneNamed(name: string): string | null {
  return name;
}
