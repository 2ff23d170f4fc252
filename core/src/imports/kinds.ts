export const importKinds = ['people', 'branches', 'holidays', 'shifts'] as const;
export type ImportKind = (typeof importKinds)[number];

/** What a column can hold, for each kind of file. */
export const importFields = {
  people: ['name', 'firstName', 'lastName', 'payrollNumber', 'role', 'branch', 'email', 'phone', 'firstDay'],
  branches: ['name', 'address', 'lat', 'lng', 'position', 'radius', 'shiftStart', 'timeZone'],
  holidays: ['date', 'endDate', 'name', 'branch'],
  shifts: [
    'name',
    'firstName',
    'lastName',
    'payrollNumber',
    'branch',
    'date',
    'endDate',
    'start',
    'end',
    'times',
    'break',
  ],
} as const satisfies Record<ImportKind, readonly string[]>;

export type ImportField<Kind extends ImportKind = ImportKind> = (typeof importFields)[Kind][number];

export const MAX_FILE_MB = 5;
export const MAX_UNPACKED_MB = 10;
export const MAX_ROWS = 20_000;
export const MAX_COLUMNS = 400;
export const MAX_CELLS = 500_000;

/** How many of each a preview lists. */
export const PREVIEW_ROWS = 200;
export const PREVIEW_PROBLEMS = 200;
export const PREVIEW_QUESTIONS = 20;

/** As a spreadsheet names the column: 0 is A, and 26 is AA. */
export function columnLetter(index: number): string {
  const last = String.fromCharCode(65 + (index % 26));
  return index < 26 ? last : columnLetter(Math.floor(index / 26) - 1) + last;
}
