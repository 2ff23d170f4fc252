import type { ZoneChoice } from '@gig/core/orgs/schemas';

/** Intl lists these zones under names that their cities have given up. */
const presentNames: Record<string, string> = {
  'Africa/Asmera': 'Africa/Asmara',
  'America/Godthab': 'America/Nuuk',
  'Asia/Calcutta': 'Asia/Kolkata',
  'Asia/Katmandu': 'Asia/Kathmandu',
  'Asia/Rangoon': 'Asia/Yangon',
  'Asia/Saigon': 'Asia/Ho_Chi_Minh',
  'Atlantic/Faeroe': 'Atlantic/Faroe',
  'Europe/Kiev': 'Europe/Kyiv',
};

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

type LocaleWithZones = Intl.Locale & { getTimeZones(): string[] | undefined };

function describeZone(listed: string, country: string | undefined): ZoneChoice {
  const zone = presentNames[listed] ?? listed;
  const city = zone.slice(zone.lastIndexOf('/') + 1).replaceAll('_', ' ');
  const parts = new Intl.DateTimeFormat('en', {
    timeZone: zone,
    timeZoneName: 'longGeneric',
  }).formatToParts();
  return {
    zone,
    ...(listed !== zone && { formerZone: listed }),
    place: country && country !== city ? `${city}, ${country}` : city,
    clockName: parts.find(({ type }) => type === 'timeZoneName')?.value ?? '',
  };
}

function describeZones(): ZoneChoice[] {
  const countries = new Intl.DisplayNames('en', { type: 'region' });
  const countryOfZone = new Map<string, string | undefined>();
  for (const region of LETTERS.flatMap((first) => LETTERS.map((second) => first + second))) {
    const zones = (new Intl.Locale('und', { region }) as LocaleWithZones).getTimeZones() ?? [];
    for (const zone of zones) countryOfZone.set(zone, countries.of(region));
  }
  return [...new Set([...Intl.supportedValuesOf('timeZone'), 'UTC'])]
    .map((zone) => describeZone(zone, countryOfZone.get(zone)))
    .sort((a, b) => a.place.localeCompare(b.place));
}

let described: ZoneChoice[] | undefined;

/** A phone's JavaScript engine cannot list zones or name their countries, so the server does. */
export function listZones(): ZoneChoice[] {
  return (described ??= describeZones());
}
