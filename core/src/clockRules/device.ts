import { MINUTE_MS } from '../days.ts';

const clocks = new Map<string, Intl.DateTimeFormat>();

function openClock(timeZone: string): Intl.DateTimeFormat {
  const n = 'numeric';
  const fields = { year: n, month: n, day: n, hour: n, minute: n, hourCycle: 'h23' } as const;
  try {
    return new Intl.DateTimeFormat('en-US', { ...fields, timeZone });
  } catch {
    // An older phone lacks newer names, such as Europe/Kyiv. It is most likely in that very zone.
    return new Intl.DateTimeFormat('en-US', fields);
  }
}

/** The device's own word, for a zone whose rules the server has not sent yet. */
export function deviceOffsetMs(epochMs: number, zone: string): number {
  const clock = clocks.get(zone) ?? openClock(zone);
  clocks.set(zone, clock);
  const parts = clock.formatToParts(new Date(epochMs));
  const part = (name: string): number => Number(parts.find(({ type }) => type === name)?.value);
  // Some engines write midnight as hour 24.
  const wall = Date.UTC(part('year'), part('month') - 1, part('day'), part('hour') % 24, part('minute'));
  return wall - Math.floor(epochMs / MINUTE_MS) * MINUTE_MS;
}
