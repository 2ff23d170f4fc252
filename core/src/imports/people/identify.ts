import { inNameOrder, orderOfName } from '../../names.ts';
import type { Member } from '../../people/schemas.ts';
import { option, type Findings } from '../findings.ts';
import { groupsBy, nameKey } from '../matching.ts';
import { importsMessages as say } from '../messages.ts';
import { examplesOf, noteLeftOut } from '../table.ts';
import type { Listed } from './listed.ts';

const MAX_NAMESAKES = 30;
const NEW = 'new';

export interface Known {
  /** Those whom the caller sees. */
  members: readonly Member[];
  /** What sets somebody apart from a namesake. */
  describe(member: Member): string[];
  isUnchanged(listed: Listed, member: Member): boolean;
}

/** A spreadsheet that opens a CSV file drops the zeros of 00417. */
export function withoutZeros(number: string): string {
  return number.replace(/^0+(?=\d+$)/, '');
}

function shareAWord(one: string, other: string): boolean {
  const words = orderOfName(other).split(' ');
  return orderOfName(one)
    .split(' ')
    .some((word) => words.includes(word));
}

/** The same with or without a middle name, and in either order. */
function outerWords(name: string): string {
  const words = orderOfName(name).split(' ');
  return [...new Set([words[0], words.at(-1)])].sort().join(' ');
}

type Marks = Pick<Member, 'payrollNumber' | 'email'>;

function areToldApart(one: Marks, other: Marks): boolean {
  if (one.payrollNumber && other.payrollNumber)
    return withoutZeros(one.payrollNumber) !== withoutZeros(other.payrollNumber);
  return !!one.email && !!other.email && one.email !== other.email;
}

/** Says which member each row is: by payroll number, then by e-mail address, then by name. Any doubt is a question. */
export class Identities {
  readonly memberOf = new Map<Listed, Member>();
  /** Rows that turned out to repeat an earlier one's person. */
  readonly repeats = new Set<Listed>();
  private readonly taken = new Set<Member>();
  private readonly settled = new Set<Listed>();
  private readonly byName: Map<string, Member[]>;
  /** Those whose name is in no row, by what they may still be known by. */
  private readonly unlisted: Record<'byNumber' | 'byWords', Map<string, Member[]>>;
  private readonly known: Known;
  private readonly findings: Findings;

  constructor(people: readonly Listed[], known: Known, findings: Findings) {
    this.known = known;
    this.findings = findings;
    this.byName = groupsBy(known.members, ({ displayName }) => nameKey(displayName));
    this.byNumber(people);
    this.byAddress(people);
    const rowsByName = groupsBy(people, ({ displayName }) => nameKey(displayName));
    const others = known.members.filter(({ displayName }) => !rowsByName.has(nameKey(displayName)));
    this.unlisted = {
      byNumber: groupsBy(others, ({ payrollNumber }) => withoutZeros(payrollNumber ?? '')),
      byWords: groupsBy(others, ({ displayName }) => outerWords(displayName)),
    };
    for (const [key, namesakes] of rowsByName) this.amongNamesakes(namesakes, this.byName.get(key) ?? []);
  }

  private match(listed: Listed, member: Member | undefined): void {
    this.settled.add(listed);
    if (!member) return;
    this.memberOf.set(listed, member);
    this.taken.add(member);
  }

  private ask(listed: Listed, members: readonly Member[], mayBeNew = true): void {
    const { row, displayName: name } = listed;
    const unsorted = members.map((member) =>
      option(member.id, say.named({ name: member.displayName, facts: this.known.describe(member) })),
    );
    const options = inNameOrder(unsorted, ({ message }) => message);
    const answer = this.findings.ask({
      id: `person:${row.number}`,
      said: say.askWho({ row: row.number, name }),
      options: mayBeNew ? [...options, option(NEW, say.somebodyNew)] : options,
      examples: examplesOf([row.cells]),
      place: { row: row.number },
    });
    this.match(
      listed,
      members.find(({ id }) => id === answer),
    );
  }

  private byNumber(people: readonly Listed[]): void {
    const holders = groupsBy(this.known.members, ({ payrollNumber }) => payrollNumber);
    for (const [text, [listed, ...again]] of groupsBy(people, ({ payrollNumber }) => payrollNumber)) {
      if (!listed) continue;
      for (const repeat of again) {
        repeat.row.problem('payrollNumber', say.repeats({ text, row: listed.row.number }));
        this.match(repeat, undefined);
      }
      const [holder] = holders.get(text) ?? [];
      if (!holder) continue;
      const key = nameKey(listed.displayName);
      const isAlike = shareAWord(listed.displayName, holder.displayName);
      const isAnother =
        key !== nameKey(holder.displayName) && (this.byName.has(key) || holder.status !== 'active');
      if (isAnother && !(isAlike && holder.status !== 'active')) {
        listed.row.problem('payrollNumber', say.numberOfAnother({ name: holder.displayName }));
        this.match(listed, undefined);
      } else if (isAlike || !key) this.match(listed, holder);
      else this.ask(listed, [holder], false);
    }
  }

  /** A couple may share an address, and so may a whole crew. */
  private byAddress(people: readonly Listed[]): void {
    const holders = groupsBy(this.known.members, ({ email }) => email);
    for (const [address, [listed, another]] of groupsBy(people, ({ email }) => email)) {
      const [holder, second] = holders.get(address) ?? [];
      if (!listed || !holder || another || second || this.settled.has(listed) || this.taken.has(holder))
        continue;
      if (nameKey(listed.displayName) === nameKey(holder.displayName)) this.match(listed, holder);
      else if (!this.byName.has(nameKey(listed.displayName)) && !areToldApart(listed, holder))
        this.ask(listed, [holder]);
    }
  }

  private amongNamesakes(namesakes: readonly Listed[], members: readonly Member[]): void {
    const open = namesakes.filter((listed) => !this.settled.has(listed));
    const free = members.filter((member) => !this.taken.has(member)).slice(0, MAX_NAMESAKES);
    for (const listed of open) {
      const left = free.filter((member) => !this.taken.has(member));
      const alike = left.filter((member) => !areToldApart(listed, member));
      const isOnly = open.length === 1 && left.length === 1 && left[0]?.status === 'active';
      // With a row for each of them, one that changes nothing can be nobody else's.
      const unchanged =
        open.length >= free.length && alike.find((member) => this.known.isUnchanged(listed, member));
      const sure = isOnly ? alike[0] : unchanged;
      if (sure) this.match(listed, sure);
      else if (left.length > 0) this.ask(listed, left);
      else if (!this.askIfLookalike(listed)) this.askIfRepeat(listed, namesakes);
    }
  }

  /** "Duarte Ines", or a new name beside a number that has lost its zeros, would else be in the firm twice. */
  private askIfLookalike(listed: Listed): boolean {
    const { displayName, payrollNumber = '' } = listed;
    const { byNumber, byWords } = this.unlisted;
    const [firstName = ''] = orderOfName(displayName).split(' ');
    const found = [
      byNumber.get(withoutZeros(payrollNumber)),
      byWords.get(outerWords(displayName)),
      byWords.get(firstName),
    ].flatMap((members = []) => members.slice(0, MAX_NAMESAKES));
    const alike = [...new Set(found)].filter(
      (member) => !this.taken.has(member) && !areToldApart(listed, member),
    );
    if (alike.length > 0) this.ask(listed, alike);
    return alike.length > 0;
  }

  private askIfRepeat(listed: Listed, namesakes: readonly Listed[]): void {
    const earlier = namesakes
      .slice(0, MAX_NAMESAKES)
      .find((other) => this.settled.has(other) && !this.repeats.has(other) && !areToldApart(listed, other));
    this.settled.add(listed);
    if (!earlier) return;
    const { row, displayName: name } = listed;
    const answer = this.findings.ask({
      id: `twoPeople:${row.number}`,
      said: say.askTwoPeople({ name, row: row.number, earlier: earlier.row.number }),
      options: [option('two', say.twoPeople), option('one', say.onePerson)],
      examples: examplesOf([earlier.row.cells, row.cells]),
      place: { row: row.number },
    });
    if (answer !== 'one') return;
    this.repeats.add(listed);
    noteLeftOut(this.findings, row.number, row.cells);
    earlier.branchIds = [...new Set([...earlier.branchIds, ...listed.branchIds])];
    earlier.payrollNumber ??= listed.payrollNumber;
    earlier.email ??= listed.email;
    earlier.phone ??= listed.phone;
  }
}
