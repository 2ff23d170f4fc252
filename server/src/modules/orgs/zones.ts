import { setImmediate } from 'node:timers/promises';
import { clockRulesOf, countryZones } from '@gig/core/clockRules/packaged';
import type { ClockRules } from '@gig/core/clockRules/schema';
import { MINUTE_MS } from '@gig/core/days';
import { inNameOrder } from '@gig/core/names';
import type { Organisation, ZoneChoice } from '@gig/core/orgs/schemas';
import { offsetMs, type Instant } from '@gig/core/zone';
import type { Db } from '../../platform/db/schema.ts';

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

type LocaleWithZones = Intl.Locale & { getTimeZones(): string[] | undefined };
type NamedZone = Omit<ZoneChoice, 'offsetMin'>;

/** Undefined for a zone that is newer than this Node. */
function clockOf(timeZone: string): Intl.DateTimeFormat | undefined {
  try {
    return new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longGeneric' });
  } catch {
    return undefined;
  }
}

function nameZone(zone: string, countryOfZone: Map<string, string | undefined>): NamedZone {
  const city = zone.slice(zone.lastIndexOf('/') + 1).replaceAll('_', ' ');
  const clock = clockOf(zone);
  // Intl knows some zones by names that their cities have given up.
  const intlName = clock?.resolvedOptions().timeZone ?? zone;
  const country = countryOfZone.get(intlName);
  return {
    zone,
    ...(intlName !== zone && { formerZone: intlName }),
    place: country && country !== city ? `${city}, ${country}` : city,
    clockName: clock?.formatToParts().find(({ type }) => type === 'timeZoneName')?.value ?? '',
  };
}

/** Slow, and done once. It pauses at each step so that no punch waits for it. */
async function nameZones(): Promise<NamedZone[]> {
  const countries = new Intl.DisplayNames('en', { type: 'region' });
  const countryOfZone = new Map<string, string | undefined>();
  for (const region of LETTERS.flatMap((first) => LETTERS.map((second) => first + second))) {
    const zones = (new Intl.Locale('und', { region }) as LocaleWithZones).getTimeZones() ?? [];
    for (const zone of zones) countryOfZone.set(zone, countries.of(region));
    await setImmediate();
  }
  const named: NamedZone[] = [];
  for (const zone of [...countryZones(), 'UTC']) {
    named.push(nameZone(zone, countryOfZone));
    clockRulesOf(zone);
    await setImmediate();
  }
  return inNameOrder(named, ({ place }) => place);
}

let naming: Promise<NamedZone[]> | undefined;

/** A phone's JavaScript engine cannot list zones or name their countries, so the server does. */
export async function listZones(now: Instant): Promise<ZoneChoice[]> {
  const nowMs = Date.parse(now);
  return (await (naming ??= nameZones())).map((named) => ({
    ...named,
    offsetMin: offsetMs(nowMs, named.zone) / MINUTE_MS,
  }));
}

/** For a branch's zone, and the organisation's former one. Records keep theirs for ever, so the app needs its rules. */
export async function rememberZone(db: Db, orgId: string, timeZone: string): Promise<void> {
  await db
    .insertInto('formerZones')
    .values({ orgId, timeZone })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** The rules of every zone that these organisations' records can be in. */
export async function readClockRules(
  db: Db,
  organisations: readonly Organisation[],
): Promise<Record<string, ClockRules>> {
  if (organisations.length === 0) return {};
  const orgIds = organisations.map(({ id }) => id);
  const former = await db.selectFrom('formerZones').select('timeZone').where('orgId', 'in', orgIds).execute();
  const entries = [...organisations, ...former].map(({ timeZone }) => [timeZone, clockRulesOf(timeZone)]);
  return Object.fromEntries(entries.filter(([, rules]) => rules));
}
