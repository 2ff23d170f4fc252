import { timeIn } from '@gig/core/zone';
import { foundCompany } from './company.ts';
import { previewOf } from './imports.ts';
import { MARCH, shiftsOf } from './schedule.ts';

export const sheet = (...rows) => rows.join('\n');

/** People by days, with a night, and the ways in which a day off is written. */
export const ROTA = sheet(
  'Employee,2027-03-01,2027-03-02,2027-03-03,2027-03-04',
  'Ines Duarte,06:00-18:00,06:00-18:00,OFF,',
  'Tom Reyes,18-6,18-6,18-6,rest day',
  'Zoë O’Hara,-,8am-4:30pm,8am - 4:30pm,0800-1630',
);

export const ROTA_SHIFTS = [
  'Ines 1 06:00-18:00',
  'Ines 2 06:00-18:00',
  'Tom 1 18:00-06:00',
  'Tom 2 18:00-06:00',
  'Tom 3 18:00-06:00',
  'Zoë 2 08:00-16:30',
  'Zoë 3 08:00-16:30',
  'Zoë 4 08:00-16:30',
];

/** Codes with no key, under a row of weekdays and over a row of totals. */
export const CODED_ROTA = sheet(
  ',Mon,Tue,Wed',
  'Name,22.03.2027,23.03.2027,24.03.2027',
  'Ines Duarte,E,E,L',
  'Tom Reyes,L,X,X',
  'Total,2,1,1',
);

/** Three workers and a manager at Dockside, and the Old Mill, which has nobody. */
export async function foundRotaFirm(server, { mill: millFields, ...options } = {}) {
  const company = await foundCompany(server, { seats: 20, ...options });
  const branch = await company.addBranch();
  const hire = (name) => company.hire('worker', { branch, name });
  return {
    ...company,
    branch,
    mill: await company.addBranch({ name: 'Old Mill', ...millFields }),
    manager: await company.hire('manager', { branch }),
    ines: await hire('Ines Duarte'),
    tom: await hire('Tom Reyes'),
    zoe: await hire("Zoë O'Hara"),
  };
}

/** Each as a first name, the date of the month and the times at its branch. */
export async function plannedFor(viewer, query = MARCH) {
  const shifts = await shiftsOf(viewer, query);
  const { items: people } = await viewer.get('members');
  const nameOf = (memberId) => people.find(({ id }) => id === memberId)?.displayName.split(' ')[0] ?? 'Open';
  return shifts
    .map(({ memberId, day, start, end, timeZone }) =>
      [nameOf(memberId), Number(day.slice(8)), `${timeIn(start, timeZone)}-${timeIn(end, timeZone)}`].join(
        ' ',
      ),
    )
    .sort();
}

/** The same of a file that is ready, without importing it. Of any other, what stands in its way. */
export async function understood(person, file, choices) {
  const { isReady, rows, problems, questions } = await previewOf(person, 'shifts', file, choices);
  if (isReady)
    return rows
      .map(({ values }) => `${values.name.split(' ')[0]} ${Number(values.date.slice(8))} ${values.times}`)
      .sort();
  return [
    ...problems.map(({ row, column, reason }) => `${column ?? ''}${row ?? ''} ${reason.code}`),
    ...questions.filter(({ answer }) => answer === null).map(({ id }) => `? ${id}`),
  ];
}
