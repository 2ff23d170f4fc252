import { plusDays } from '../../../core/src/days.ts';

export const MONDAY = '2026-06-08';
/** The Friday of that week. */
export const NOW = '2026-06-12T18:00:00.000Z';

export const at = (time, day = MONDAY) => `${day}T${time}:00.000Z`;

/** Logs hours in UTC, on that Monday unless given a `day`, and gives the first piece. */
export async function log(person, start, end, { day, ...fields } = {}) {
  return (await person.post('time-entries', { start: at(start, day), end: at(end, day), ...fields }))
    .items[0];
}

/** The entries of a week that the viewer sees, of everybody or of one person. */
export async function weekOf(viewer, monday = MONDAY, person = undefined) {
  const filter = person ? `&memberId=${person.id}` : '';
  return (await viewer.get(`time-entries?from=${monday}&to=${plusDays(monday, 6)}${filter}`)).items;
}
