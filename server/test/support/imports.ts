const lines = (...rows) => rows.join('\n') + '\n';

/** A title above the header, the name in two columns, and the branch called a department. */
export const STAFF = lines(
  'Our people in spring,,,,,',
  ',,,,,',
  'First Name,Last Name,Employee No.,Department,Mobile,Email Address',
  'Ines,Duarte,00052,Dockside,07700 900201,ines@example.com',
  'Tom,Reyes,00053,dockside ,+44 7700 900202,',
  'Zoë,O’Hara,00060,Old Mill,07700900203,ZOE@Example.com',
  'Max,Groß,00071,"Dockside, Old Mill",,max@example.com',
);

/** Semicolons, decimal commas, the longitude first, stray spaces and one radius missing. */
export const SITES = lines(
  'Site;Address;Longitude;Latitude;Radius (m)',
  'Osthalle ;Feldweg 2, 3011 Bern;7,4474;46,9480;250',
  'Flusslager;Aarequai 9, 3013 Bern ;7,4601;46,9533;',
);

/** Sends a file, or text as UTF-8. Any other options are the choices. */
export function upload(person, kind, file, { dryRun, preview, headers, ...choices } = {}) {
  const query = new URLSearchParams({
    fileName: 'list.csv',
    ...(dryRun && { dryRun }),
    ...(preview && { preview }),
    ...(Object.keys(choices).length > 0 && { choices: JSON.stringify(choices) }),
  });
  return person.post(`imports/${kind}?${query}`, Buffer.from(file), headers);
}

export async function previewOf(person, kind, file, choices) {
  return (await upload(person, kind, file, { ...choices, preview: true })).preview;
}

export const counts = (created, updated = 0, unchanged = 0) => ({ created, updated, unchanged });

/** Each as its row, column and code. */
export const problemsIn = ({ problems }) =>
  problems.map(({ row, column, reason }) => [row, column, reason.code]);

export function manyPeople(count, phone = '07700 900') {
  return lines(
    'Name,Payroll number,Phone',
    ...Array.from({ length: count }, (_, n) => `Person ${n},P${n},${phone}${n}`),
  );
}
