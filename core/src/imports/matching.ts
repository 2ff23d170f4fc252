import { inNameOrder, orderOfName } from '../names.ts';
import { option, type Findings, type Place } from './findings.ts';
import { importsMessages as say } from './messages.ts';
import { shortened } from './table.ts';
import type { TableRow } from './tableRow.ts';

const MAX_OPTIONS = 30;
const SUFFIX = /^(jr|sr|i{2,3}|iv|phd|md|rn|mbe|obe)\.?$/i;

/** The same for "O’Test", "o'test" and "OTest". */
export function nameKey(name: string): string {
  return orderOfName(name).replace(/ /g, '');
}

/** "Müller, Erika" is Erika Müller. "John Smith, Jr." stays. */
export function firstNameFirst(name: string): string {
  const [last, first, ...more] = name.split(/ ?, ?/);
  return last && first && more.length === 0 && !SUFFIX.test(first) ? `${first} ${last}` : name;
}

/** From one column or two. Beside a column for one half of the name, "Name" holds the other. */
export function nameIn(row: Pick<TableRow<'name' | 'firstName' | 'lastName'>, 'text'>): string {
  const [name, first, last] = [firstNameFirst(row.text('name')), row.text('firstName'), row.text('lastName')];
  if (first && last) return `${first} ${last}`;
  const half = first || last;
  const isWhole =
    !half || (name.includes(' ') && ` ${orderOfName(name)} `.includes(` ${orderOfName(half)} `));
  return isWhole ? name : [first || name, last || name].filter(Boolean).join(' ');
}

export function groupsBy<Item>(
  items: readonly Item[],
  keyOf: (item: Item) => string | null | undefined,
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (key && !groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return groups;
}

export interface KnownBranch {
  id: string;
  name: string;
  address: string;
}

const NO_BRANCH = 'none';

/** Finds the branches that cells name. One that is unknown, or shares its name, is asked about once. */
export class BranchFinder {
  private readonly byName: Map<string, KnownBranch[]>;
  private readonly inOrder: KnownBranch[];
  private readonly findings: Findings;

  constructor(branches: readonly KnownBranch[], findings: Findings) {
    this.byName = groupsBy(branches, ({ name }) => nameKey(name));
    this.inOrder = inNameOrder(branches, ({ name }) => name).slice(0, MAX_OPTIONS);
    this.findings = findings;
  }

  has(name: string): boolean {
    return this.byName.has(nameKey(name));
  }

  /** Takes "Dockside, Old Mill" too. Null while a question is open. */
  find(cell: string, place: Place): string[] | null {
    const found = this.split(cell).map((name) => this.findOne(name, place));
    const ids = found.flatMap((id) => (id && id !== NO_BRANCH ? id : []));
    return found.includes(null) ? null : [...new Set(ids)];
  }

  /** A branch's own name may hold a comma or an "and", so the longest run of parts that names one is kept whole. */
  private split(cell: string): string[] {
    const pieces = shortened(cell).split(/( ?[,;|/+&] ?| and )/);
    const names: string[] = [];
    for (let from = 0, to = 0; from < pieces.length; from = to + 2) {
      const nameUpTo = (end: number): string => pieces.slice(from, end + 1).join('');
      for (to = pieces.length - 1; to > from && !this.byName.has(nameKey(nameUpTo(to))); to -= 2);
      names.push(nameUpTo(to));
    }
    const isList = /[,;|]/.test(cell) || names.some((name) => this.byName.has(nameKey(name)));
    return (isList ? names : [shortened(cell)]).filter(Boolean);
  }

  private findOne(name: string, place: Place): string | null {
    const namesakes = this.byName.get(nameKey(name)) ?? [];
    const spelt = namesakes.filter((branch) => branch.name === name);
    const [only, another] = spelt.length > 0 ? spelt : namesakes;
    if (only && !another) return only.id;
    const none = option(NO_BRANCH, say.noBranch);
    if (this.inOrder.length === 0)
      return this.findings.ask({
        id: 'noBranches',
        said: say.askNoBranches({ name }),
        options: [none],
        place,
      });
    const offered = (only ? namesakes.slice(0, MAX_OPTIONS) : this.inOrder).map(({ id, ...branch }) =>
      option(id, say.named({ name: branch.name, facts: only && branch.address ? [branch.address] : [] })),
    );
    const said = only ? say.askWhichBranch({ name }) : say.askUnknownBranch({ name });
    return this.findings.ask({ id: `branch:${nameKey(name)}`, said, options: [...offered, none], place });
  }
}
