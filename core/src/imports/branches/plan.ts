import { branchFields, DEFAULT_RADIUS_M, radiusM, type Branch } from '../../branches/schemas.ts';
import { MAX_IDS, parseTypedNumber } from '../../fields.ts';
import { hasRole, oversees, type Viewer } from '../../permissions.ts';
import { inPlainDigits } from '../../typedText.ts';
import { option, type Findings } from '../findings.ts';
import { importFields } from '../kinds.ts';
import { groupsBy, nameKey } from '../matching.ts';
import { importsMessages as say } from '../messages.ts';
import type { Understood } from '../outcome.ts';
import { readTable, shortened, type Cells, type Table } from '../table.ts';
import type { TableRow } from '../tableRow.ts';
import { branchesLayout, positionReader, withoutExponent, type BranchField } from './positions.ts';

export type BranchDetails = Pick<
  Branch,
  'name' | 'address' | 'lat' | 'lng' | 'radiusM' | 'shiftStart' | 'timeZone'
>;
export type StoredBranch = BranchDetails & Pick<Branch, 'id'>;

export interface BranchesPlan extends Understood {
  added: BranchDetails[];
  changed: { id: string; changes: Partial<BranchDetails> }[];
}

/** What one row says. What it leaves empty is undefined, and changes nothing. */
type Listed = Partial<BranchDetails> & { row: TableRow<BranchField>; name: string };

const DETAILS = ['name', 'address', 'lat', 'lng', 'radiusM', 'shiftStart', 'timeZone'] as const;
const UNITS: [RegExp, number][] = [
  [/^(m|met(er|re)s?)$/, 1],
  [/^(km|kilomet(er|re)s?)$/, 1000],
  [/^(ft|feet|foot)$/, 0.3048],
  [/^(yds?|yards?)$/, 0.9144],
  [/^(mi|miles?)$/, 1609.344],
];

const metresIn = (unit: string): number | undefined => UNITS.find(([name]) => name.test(unit))?.[1];

/** The unit is the cell's, or else the heading's, or else the metre. */
function readRadius(row: Listed['row'], heading: string): number | undefined {
  const text = shortened(row.text('radius'));
  if (!text) return undefined;
  const plain = withoutExponent(inPlainDigits(text)).toLowerCase();
  const [, digits = '', unit] = /^([\d.,]+) ?([a-z]+)?\.?$/.exec(plain) ?? [];
  const headed = heading
    .toLowerCase()
    .split(/[^a-z]+/)
    .map(metresIn)
    .find(Boolean);
  const metres = unit ? metresIn(unit) : (headed ?? 1);
  // No radius is a metre or two, so 1,000 is a thousand.
  const number = parseTypedNumber(
    metres && metres <= 1 ? digits.replace(/^(\d)[.,](\d{3})$/, '$1$2') : digits,
  );
  if (!metres || Number.isNaN(number)) return row.problem('radius', say.notARadius({ text }));
  return row.check('radius', radiusM, Math.round(number * metres));
}

function readListed(table: Table<BranchField>, findings: Findings): Listed[] {
  const readPosition = positionReader(table, findings);
  const { name, address, shiftStart, timeZone } = branchFields.shape;
  return table.rows.map((row) => ({
    row,
    name: row.check('name', name, row.text('name') || ' ') ?? '',
    address: row.check('address', address, row.text('address', ', ')),
    ...readPosition(row),
    radiusM: readRadius(row, table.headingOf('radius')),
    shiftStart: row.check('shiftStart', shiftStart),
    timeZone: row.check('timeZone', timeZone),
  }));
}

const placeKey = ({ lat, lng }: Partial<BranchDetails>): string => `${lat} ${lng}`;

/** By name. Branches of one name, and a new name at a known place, get a question. */
function identify(
  listed: readonly Listed[],
  stored: readonly StoredBranch[],
  findings: Findings,
): Map<Listed, StoredBranch> {
  const rowsByName = groupsBy(listed, ({ name }) => nameKey(name));
  const byName = groupsBy(stored, ({ name }) => nameKey(name));
  const unlisted = groupsBy(stored, (branch) =>
    rowsByName.has(nameKey(branch.name)) ? null : placeKey(branch),
  );
  const found = new Map<Listed, StoredBranch>();
  for (const [key, [first, ...again]] of rowsByName) {
    if (!first) continue;
    const { row, name } = first;
    for (const repeat of again)
      repeat.row.problem('name', say.repeats({ text: repeat.name, row: row.number }));
    const namesakes = byName.get(key) ?? [];
    const [former] = unlisted.get(placeKey(first)) ?? [];
    const question = { id: `branch:${row.number}`, place: row.place('name') };
    let branch = namesakes[0];
    if (namesakes.length > 1) {
      const options = namesakes.map(({ id, address, lat, lng }) =>
        option(id, say.named({ name, facts: [address || `${lat}, ${lng}`] })),
      );
      const answer = findings.ask({ ...question, said: say.askWhichBranch({ name }), options });
      branch = namesakes.find(({ id }) => id === answer);
    } else if (!branch && former) {
      const options = [option('renamed', say.renamed), option('new', say.anotherBranch)];
      const answer = findings.ask({
        ...question,
        said: say.askRenamed({ name, former: former.name }),
        options,
      });
      if (answer === 'renamed') branch = unlisted.get(placeKey(first))?.shift();
    }
    if (branch) found.set(first, branch);
  }
  return found;
}

/** A file adds and changes branches. It never deletes one, and an empty cell never empties a field. */
export function planBranches(
  cells: Cells,
  { viewer, branches }: { viewer: Viewer; branches: readonly StoredBranch[] },
  findings: Findings,
): BranchesPlan {
  const table = readTable(cells, branchesLayout, findings);
  const plan: BranchesPlan = { table, fields: [], rows: [], added: [], changed: [] };
  if (!table.has('name')) {
    if (table.rows.length > 0) findings.problem(null, say.noNameColumn);
    return plan;
  }
  const hasPairs = table.has('lat') && table.has('lng');
  const listed = readListed(table, findings);
  const branchOf = identify(listed, branches, findings);
  if (!hasPairs && !table.has('position') && branchOf.size < listed.length)
    findings.problem(null, say.noPositionColumn);

  for (const each of listed) {
    const { row, name, lat, lng } = each;
    const before = branchOf.get(each);
    const changed = DETAILS.filter((key) => each[key] !== undefined && each[key] !== before?.[key]);
    const changes: Partial<BranchDetails> = Object.fromEntries(changed.map((key) => [key, each[key]]));
    const after = {
      address: '',
      radiusM: DEFAULT_RADIUS_M,
      shiftStart: null,
      timeZone: null,
      ...before,
      ...changes,
    };
    // An export writes 0, 0 for a position that it does not have.
    const isLacking = (lat === undefined) !== (lng === undefined) || (lat === 0 && lng === 0);
    if (
      !findings.isUnsettled(row.number) &&
      (hasPairs || table.has('position')) &&
      (isLacking || (!before && lat === undefined))
    )
      row.problem(!hasPairs ? 'position' : lat === undefined ? 'lat' : 'lng', say.noPosition);
    if (!before && lat !== undefined && lng !== undefined) plan.added.push({ ...after, name, lat, lng });
    if (before && changed.length > 0) {
      if (!oversees(viewer, [before.id])) row.problem('name', say.notYourBranch);
      plan.changed.push({ id: before.id, changes });
    }
    const isUnsettled = findings.isUnsettled(row.number);
    const shown = (field: BranchField, value: string | number | null | undefined): string =>
      String(value ?? (isUnsettled ? row.text(field) : ''));
    plan.rows.push({
      row: row.number,
      outcome: isUnsettled ? 'problem' : !before ? 'created' : changed.length > 0 ? 'updated' : 'unchanged',
      values: {
        name: name || row.text('name'),
        address: after.address,
        lat: shown('lat', after.lat),
        lng: shown('lng', after.lng),
        position: after.lat === undefined ? row.text('position') : '',
        radius: each.radiusM === undefined && row.text('radius') ? row.text('radius') : String(after.radiusM),
        shiftStart: shown('shiftStart', after.shiftStart),
        timeZone: shown('timeZone', after.timeZone),
      },
      changed: before ? changed.map((key) => (key === 'radiusM' ? 'radius' : key)) : [],
    });
  }
  // A manager manages what they add, and their list of branches is part of every query that they make.
  if (!hasRole(viewer, 'owner') && plan.added.length + viewer.member.branchIds.length > MAX_IDS)
    findings.problem(null, say.tooManyBranches({ count: MAX_IDS }));
  plan.fields = importFields.branches.filter((field) => plan.rows.some(({ values }) => values[field]));
  return plan;
}
