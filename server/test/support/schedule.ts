/** A Monday morning, a week before March 2027 begins. */
export const NOW = '2027-02-22T06:00:00.000Z';
export const MARCH = 'from=2027-03-01&to=2027-03-31';

export const DAY = { start: '07:00', end: '19:00' };
export const NIGHT = { start: '19:00', end: '07:00' };
export const FOUR_ON_FOUR_OFF = [DAY, DAY, DAY, DAY, null, null, null, null];

/** A published shift in UTC, for somebody or with null for nobody. */
export function plan(manager, person, day, start = '07:00', end = '19:00', fields = {}) {
  const times = { start: `${day}T${start}:00Z`, end: `${day}T${end}:00Z` };
  return manager.post('shifts', { memberId: person?.id, ...times, published: true, ...fields });
}

export function draft(manager, person, day, start, end, fields) {
  return plan(manager, person, day, start, end, { published: undefined, ...fields });
}

export function givePattern(manager, person, cycle = FOUR_ON_FOUR_OFF, fields = {}) {
  return manager.post('shift-patterns', { memberId: person.id, fromDate: '2027-03-01', cycle, ...fields });
}

export async function shiftsOf(viewer, query = MARCH) {
  return (await viewer.get(`shifts?${query}`)).items;
}

/** The dates of the month. */
export const datesOf = (shifts) => shifts.map(({ day }) => Number(day.slice(8)));

/** Oldest first. */
export async function scheduleNotices(person) {
  const { items } = await person.get('notices');
  return items.filter(({ schedule }) => schedule).reverse();
}

/** For `assert.rejects`: a refusal that names this field. */
export const atField =
  (field, code = 'invalid') =>
  (error) =>
    error.code === code && Object.keys(error.fields).join() === field;
