import { isLink, readDegrees, splitPoint, type Axis } from '../../branches/position.ts';
import { latitude, longitude } from '../../branches/schemas.ts';
import { option, type Findings } from '../findings.ts';
import { placeHeadings } from '../headings.ts';
import type { ImportField } from '../kinds.ts';
import { importsMessages as say } from '../messages.ts';
import { examplesOf, shortened, type Layout, type Sample, type Table } from '../table.ts';
import type { TableRow } from '../tableRow.ts';

export type BranchField = ImportField<'branches'>;
export type Point = Partial<Record<Axis, number>>;

/** A spreadsheet writes a small number as 5.12E-05. */
export function withoutExponent(text: string): string {
  const plain = text.replace(',', '.');
  return /^-?\d(\.\d+)?E[+-]?\d{1,2}$/i.test(plain)
    ? Number(plain)
        .toFixed(10)
        .replace(/\.?0+$/, '')
    : text;
}

const SOUTH_OR_WEST = /[([]\W*(deg\w* )?(S|W|south|west)[)\]]/i;

const degreesIn = (text: string, axis: Axis): number => readDegrees(withoutExponent(text), axis);
const couldBe = (axis: Axis, text: string): boolean =>
  Math.abs(degreesIn(text, axis)) <= (axis === 'lat' ? 90 : 180);
/** A whole number is likelier to be a radius or a house number. */
const isDegrees = (text: string): boolean =>
  /[.,°]/.test(text) && (couldBe('lat', text) || couldBe('lng', text));
const isPoint = (text: string): boolean => !isDegrees(text) && /[.°]|,.*,/.test(text) && !!splitPoint(text);
const mostly = (cells: readonly string[], test: (cell: string) => boolean): boolean =>
  cells.filter(test).length * 2 >= Math.max(1, cells.length);

/** Where only one order makes real places, it is that one. Null while the question is open. */
function isLatitudeFirst(
  pairs: [string, string][],
  examples: string[][],
  findings: Findings,
): boolean | null {
  const fits = pairs.filter((pair) => pair.every(Boolean));
  const isOnly = (lat: string, lng: string): boolean =>
    couldBe('lat', lat) && couldBe('lng', lng) && !(couldBe('lat', lng) && couldBe('lng', lat));
  const [ahead, behind] = [
    fits.some(([one, other]) => isOnly(one, other)),
    fits.some(([one, other]) => isOnly(other, one)),
  ];
  if (ahead !== behind) return ahead;
  const [first = '', second = ''] = fits[0] ?? [];
  const answer = findings.ask({
    id: 'latitude',
    said: say.askLatitude({ first, second }),
    options: [
      option('first', say.point({ lat: first, lng: second })),
      option('second', say.point({ lat: second, lng: first })),
    ],
    examples,
  });
  return answer === null ? null : answer === 'first';
}

function guessColumns(
  { rows, open: columns, fields: known, hasHeadings }: Sample<BranchField>,
  findings: Findings,
): (BranchField | null)[] {
  const fields = [...known];
  const free = (test: (cell: string) => boolean): number[] =>
    columns.flatMap((cells, index) => (!fields[index] && mostly(cells, test) ? index : []));
  const give = (field: BranchField, index: number | undefined): void => {
    if (index !== undefined && !fields.includes(field)) fields[index] = field;
  };
  if (!known.some((field) => field === 'lat' || field === 'lng' || field === 'position')) {
    const [one, other] = free(isDegrees);
    if (one === undefined || other === undefined) give('position', free(isPoint)[0]);
    else {
      const pairs = rows.map((row): [string, string] => [row[one] ?? '', row[other] ?? '']);
      const isFirst = isLatitudeFirst(pairs, examplesOf(rows), findings) ?? true;
      give('lat', isFirst ? one : other);
      give('lng', isFirst ? other : one);
    }
  }
  if (hasHeadings) return fields;
  give(
    'radius',
    free((cell) => /^\d{2,4}( ?m)?$/.test(cell) && parseInt(cell) >= 50 && parseInt(cell) <= 1000).filter(
      (index) => index > 0,
    )[0],
  );
  // Of two columns of words, the address is the one with the house numbers.
  const [first, second] = free((cell) => !/^[\d\s.,:-]+$/.test(cell));
  const hasNumbers = (index = -1): boolean => mostly(columns[index] ?? [], (cell) => /\d/.test(cell));
  const isAddressFirst = second !== undefined && hasNumbers(first) && !hasNumbers(second);
  const words = isAddressFirst ? [second, first] : [first, second];
  for (const field of ['name', 'address'] as const) if (!fields.includes(field)) give(field, words.shift());
  return fields;
}

export const branchesLayout: Layout<BranchField> = {
  headings: placeHeadings,
  guess: guessColumns,
  isData: (cells) => cells.some((cell) => isDegrees(cell) || isPoint(cell)),
};

/** Gives each row's position, from two columns or from one. A part that is empty or unreadable is undefined. */
export function positionReader(
  table: Table<BranchField>,
  findings: Findings,
): (row: TableRow<BranchField>) => Point {
  if (table.has('lat') && table.has('lng')) {
    return (row) => {
      const read = (axis: Axis): number | undefined => {
        const text = shortened(row.text(axis));
        // Under "Longitude (W)", 74.0 is -74.0.
        const isTurned = /^[\d.,]+$/.test(text) && SOUTH_OR_WEST.test(table.headingOf(axis));
        const degrees = degreesIn(text, axis) * (isTurned ? -1 : 1);
        if (Number.isNaN(degrees)) return text ? row.problem(axis, say.notDegrees({ text })) : undefined;
        return row.check(axis, axis === 'lat' ? latitude : longitude, degrees);
      };
      return { lat: read('lat'), lng: read('lng') };
    };
  }
  // A link, or a letter for the side of the globe, says which number is which.
  const isBare = (text: string): boolean => !isLink(text) && !/[NSEW]/i.test(text);
  const bare = table.rows.flatMap((row): [string, string][] => {
    const point = isBare(row.text('position')) && splitPoint(row.text('position'));
    return point ? [[point.lat, point.lng]] : [];
  });
  const named = /^\W*l(at|on|ng)/i.exec(table.headingOf('position').replace(/^.*\(/, ''))?.[1];
  const examples = examplesOf(table.rows.slice(0, 3).map(({ cells }) => cells));
  const isFirst = named
    ? named.toLowerCase() === 'at'
    : bare.length === 0 || isLatitudeFirst(bare, examples, findings);
  return (row) => {
    const text = row.text('position');
    const point = splitPoint(text);
    if (!point)
      return (text ? row.problem('position', say.notAPosition({ text: shortened(text) })) : undefined) ?? {};
    const [lat, lng] = isFirst === false && isBare(text) ? [point.lng, point.lat] : [point.lat, point.lng];
    return {
      lat: row.check('position', latitude, Number(lat)),
      lng: row.check('position', longitude, Number(lng)),
    };
  };
}
