import { foldText } from '../search.ts';

/** The headings that each field goes by, the likeliest first. Case, accents, spaces and punctuation do not count. */
export type Headings<Field extends string> = Partial<Record<Field, readonly string[]>>;

export interface HeadingMatch<Field extends string> {
  field: Field;
  /** Of two columns that may hold a field, the one with the lower rank does. */
  rank: number;
}

const MAX_HEADING_LENGTH = 80;

function keyOf(heading: string): string {
  return foldText(heading).replace(/[^A-Z\d]/g, '');
}

/** "Radius (m)" is a radius, though a plain "Radius" beside it would come first. */
export function headingMatcher<Field extends string>(
  headings: Headings<Field>,
): (cell: string) => HeadingMatch<Field> | undefined {
  const known = new Map<string, HeadingMatch<Field>>();
  for (const [field, names] of Object.entries(headings) as [Field, string[]][])
    names.forEach((name, rank) => known.set(keyOf(name), { field, rank }));
  return (cell) => {
    if (!cell || cell.length > MAX_HEADING_LENGTH) return undefined;
    const exact = known.get(keyOf(cell));
    const plain = exact ?? known.get(keyOf(foldText(cell).replace(/[([].*?[)\]]/g, '')));
    return exact ?? (plain && { field: plain.field, rank: plain.rank + 0.5 });
  };
}

export const words = (list: string): string[] => list.split(', ');

/** For any file that names people. */
export const personHeadings = {
  name: words(
    'full name, employee name, staff name, worker name, legal name, name, names, display name, employee, staff member, ' +
      'staff, worker, person, team member, guard, officer, last name first name, surname first name, ' +
      'mitarbeiter, nombre completo, nombre y apellidos, apellidos y nombre, empleado, trabajador, nom complet, naam',
  ),
  firstName: words(
    'first name, first names, forename, forenames, given name, given names, first, fname, legal first name, ' +
      'employee first name, vorname, nombre, prénom, voornaam',
  ),
  lastName: words(
    'last name, surname, family name, last, lname, legal last name, employee last name, nachname, ' +
      'familienname, apellidos, apellido, nom de famille, nom, achternaam',
  ),
  payrollNumber: words(
    'payroll number, payroll no, payroll id, payroll ref, payroll, employee number, employee no, employee id, ' +
      'employee code, emp no, emp id, staff number, staff no, staff id, personnel number, personnel no, ' +
      'works number, clock number, clock no, worker id, file number, personalnummer, personalnr, pers nr, ' +
      'número de empleado, matricule, personeelsnummer, id',
  ),
} as const;

/** For a column that names one of the organisation's branches. */
export const branchHeadings = words(
  'branch, branches, branch name, home branch, site, sites, site name, home site, work site, location, ' +
    'locations, work location, workplace, place of work, store, depot, office, base, standort, filiale, ' +
    'einsatzort, sede, centro, sucursal, department, departments, home department, dept, abteilung, departamento',
);

export const peopleHeadings = {
  ...personHeadings,
  branch: branchHeadings,
  role: words('role, user role, access level, access, permission, permissions, user type, rolle, rol'),
  email: words(
    'email, email address, work email, work email address, mail, personal email, contact email, ' +
      'e-mail-adresse, correo, correo electrónico, courriel',
  ),
  phone: words(
    'mobile, mobile number, mobile no, mobile phone, mobile phone number, mob, cell, cell phone, cell number, ' +
      'handy, mobil, móvil, portable, phone, phone number, phone no, telephone, telephone number, tel, tel no, ' +
      'contact number, contact no, work phone, home phone, telefon, telefonnummer, teléfono, telefoon',
  ),
  firstDay: words(
    'first day, start date, starting date, date started, started, hire date, date hired, date of hire, ' +
      'joining date, join date, date of joining, date joined, joined, employment start date, start, eintritt, ' +
      'eintrittsdatum, fecha de alta, fecha de inicio',
  ),
} as const;

export const placeHeadings = {
  name: words(
    'branch name, site name, location name, store name, name, branch, site, workplace, store, depot, ' +
      'location, place, office, standort, filiale, objekt, bezeichnung, nombre, sede, centro, nom',
  ),
  address: words(
    'full address, address, site address, street address, address line 1, address 1, street, adresse, ' +
      'anschrift, straße, dirección, adres',
  ),
  lat: words('latitude, lat, gps latitude, gps lat, breitengrad, breite, latitud'),
  lng: words('longitude, lng, lon, long, gps longitude, gps long, gps lng, längengrad, länge, longitud'),
  position: words(
    'lat lng, lat long, lat lon, latitude longitude, lng lat, long lat, lon lat, longitude latitude, ' +
      'coordinates, gps coordinates, coords, gps, position, map link, google maps, map, pin, koordinaten, coordenadas',
  ),
  radius: words(
    'radius, radius m, radius in m, radius metres, radius meters, radius km, radius ft, geofence radius, ' +
      'geofence, fence, umkreis, radio, rayon',
  ),
  shiftStart: words('shift start, start time, starts at, start, opening time, opens, beginn'),
  timeZone: words('time zone, tz, zeitzone, zona horaria'),
} as const;
