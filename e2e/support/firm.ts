import writeExcelFile from 'write-excel-file/node';

/** A made-up firm of 40 with its Owner, and its spreadsheets as an office keeps them. */
export const SITES = [
  'Dockside',
  'Old Mill',
  'Quay Offices',
  'St Anne’s Hospital',
  'Northgate Mall',
  'Depot 7',
].map((name, place) => ({ name, lat: 53.4012 + place / 100, lng: -2.9916 }));

const FIRST_NAMES = 'Ada Bartek Chidi Dee Émile Farah Gus Hana Imran Jo Kofi Lena Mo'.split(' ');
const LAST_NAMES = ['O’Neill', 'Nowak', 'Diaz-Reyes'];

export const STAFF = LAST_NAMES.flatMap((last) => FIRST_NAMES.map((first) => ({ first, last }))).map(
  (person, place) => ({
    ...person,
    name: `${person.first} ${person.last}`,
    number: String(101 + place).padStart(5, '0'),
    site: SITES[place % SITES.length],
    isManager: place < 2,
    email: place % 3 === 1 ? `staff${place}@example.com` : '',
    // Four days, four off, four nights, four off, each person starting elsewhere in that.
    codeOn: (day) => ['D', 'OFF', 'N', ''][Math.floor((day - 1 + place * 3) / 4) % 4],
  }),
);

const DAYS = Array.from({ length: 31 }, (_, place) => place + 1);
export const SHIFT_COUNT = STAFF.flatMap(({ codeOn }) => DAYS.map(codeOn)).filter((code) =>
  /^[DN]$/.test(code),
).length;

export const sitesFile = {
  name: 'Our sites.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(
    [
      '\uFEFFSite,Address,Latitude,Longitude,Client contact',
      ...SITES.map(
        ({ name, lat, lng }, place) =>
          `${name},"${place + 1} Canal St, Liverpool",${lat.toFixed(4)},${lng},Reception`,
      ),
    ].join('\r\n'),
  ),
};

/** As a spreadsheet puts cells on the clipboard. Two in three have no e-mail. */
export const staffCells = [
  ['Staff list, March 2027'],
  [],
  ['Payroll No', 'Surname', 'Forename', 'Site', 'Role', 'Mobile', 'Email'],
  ...STAFF.map(({ number, last, first, site, isManager, email }, place) => [
    number,
    last,
    first,
    site.name,
    isManager ? 'Manager' : '',
    `07700 900${100 + place}`,
    email,
  ]),
]
  .map((cells) => cells.join('\t'))
  .join('\n');

export async function rotaFile() {
  const dates = DAYS.map((day) => ({ value: new Date(Date.UTC(2027, 2, day)), format: 'ddd d' }));
  const bySite = SITES.flatMap((site) => STAFF.filter((person) => person.site === site));
  const rows = [
    ['Rota, March 2027'],
    ['Name', 'Site', ...dates],
    ...bySite.map(({ name, site, codeOn }) => [name, site.name, ...DAYS.map((day) => codeOn(day) || null)]),
  ];
  return {
    name: 'March rota.xlsx',
    mimeType: 'application/octet-stream',
    buffer: await writeExcelFile(rows).toBuffer(),
  };
}
