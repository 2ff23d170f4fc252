import { inNameOrder, orderOfName } from '../../names.ts';
import { option, type Findings } from '../findings.ts';
import { firstNameFirst, groupsBy, nameKey } from '../matching.ts';
import { importsMessages } from '../messages.ts';
import { shortened } from '../table.ts';
import type { Line } from './entries.ts';
import { rotaMessages as say } from './messages.ts';

export interface KnownPerson {
  id: string;
  displayName: string;
  payrollNumber?: string | null;
  /** What tells namesakes apart. */
  facts: string[];
}

export const [OPEN, LEFT_OUT] = ['open', 'leaveOut'] as const;
const [BY_ROW, ABOVE] = ['byRow', 'above'];
const NOBODY = /^(OPEN( SHIFTS?)?|VACANT|VACANCY|UNASSIGNED|UNFILLED|TB[ACD]|OFFEN)( \d+)?$/;
const MAX_OPTIONS = 20;

const wordsOf = (name: string): string[] => orderOfName(name.replace(/\./g, ' ')).split(' ').filter(Boolean);
const inAnyOrder = (name: string): string => wordsOf(name).sort().join(' ');
/** A spreadsheet drops a number's leading zeros. */
const numberKey = (number?: string | null): string => (number ?? '').toUpperCase().replace(/^0+(?=.)/, '');

/** Finds the people whom a rota names. One who is unknown, or shares their name, is asked about. */
export class PersonFinder {
  private readonly byName: Map<string, KnownPerson[]>;
  private readonly byWords: Map<string, KnownPerson[]>;
  private readonly byNumber: Map<string, KnownPerson[]>;
  private readonly byWord = new Map<string, KnownPerson[]>();
  private readonly matches = new Map<string, KnownPerson[]>();
  private readonly noted = new Set<string>();
  private readonly few: KnownPerson[];
  private readonly findings: Findings;
  private above: KnownPerson | typeof OPEN | typeof LEFT_OUT | undefined;

  constructor(people: readonly KnownPerson[], findings: Findings) {
    this.byName = groupsBy(people, ({ displayName }) => nameKey(displayName));
    this.byWords = groupsBy(people, ({ displayName }) => inAnyOrder(displayName));
    this.byNumber = groupsBy(people, ({ payrollNumber }) => numberKey(payrollNumber));
    for (const person of people)
      for (const word of new Set(wordsOf(person.displayName)))
        if (!this.byWord.get(word)?.push(person)) this.byWord.set(word, [person]);
    this.few = people.length <= MAX_OPTIONS ? inNameOrder(people, ({ displayName }) => displayName) : [];
    this.findings = findings;
  }

  readonly isPerson = (text: string): boolean => this.named(firstNameFirst(text)).length > 0;

  /** Undefined for a problem, or while a question is open. It is given a file's lines in order. */
  find(line: Line, isGrid: boolean): PersonFinder['above'] {
    if (line.name || line.payrollNumber) return (this.above = this.findNamed(line, isGrid));
    const answer = this.findings.ask({
      id: 'nameless',
      said: say.askNameless,
      options: [option(OPEN, say.openShifts), option(ABOVE, say.personAbove), option(LEFT_OUT, say.leaveOut)],
      place: line.namePlace,
    });
    if (answer === ABOVE) return this.above ?? void this.findings.problem(line.namePlace, say.askNameless);
    return answer === OPEN || answer === LEFT_OUT ? answer : undefined;
  }

  /** By the whole name, in either order, or else by a short form such as "Ada" or "A. Example". */
  private named(name: string): KnownPerson[] {
    if (!name || name.length > 200) return [];
    const found =
      this.matches.get(name) ??
      this.byName.get(nameKey(name)) ??
      this.byWords.get(inAnyOrder(name)) ??
      this.shortFor(name);
    this.matches.set(name, found);
    return found;
  }

  private shortFor(name: string): KnownPerson[] {
    const words = wordsOf(name);
    return (this.byWord.get(words.find((word) => word.length > 1) ?? '') ?? []).filter(({ displayName }) => {
      const own = wordsOf(displayName).filter((word) => !words.includes(word));
      const others = words.filter((word) => !wordsOf(displayName).includes(word));
      return others.every((initial) => initial.length === 1 && own.some((word) => word.startsWith(initial)));
    });
  }

  private findNamed({ name, payrollNumber, namePlace: place }: Line, isGrid: boolean): PersonFinder['above'] {
    const named = this.named(name);
    const alike = this.byNumber.get(numberKey(payrollNumber)) ?? [];
    const numbered =
      alike.length > 1 ? alike.filter((person) => person.payrollNumber === payrollNumber) : alike;
    const both = name ? named.filter((person) => numbered.includes(person)) : numbered;
    const [person, namesake] = both.length > 0 ? both : named;
    // The same name with another number may well be somebody else.
    if (
      person &&
      both.length === 0 &&
      payrollNumber &&
      (numbered.length > 0 || named.every((each) => each.payrollNumber))
    )
      return void this.findings.problem(place, say.otherNumber({ name, number: shortened(payrollNumber) }));
    if (person && !namesake) {
      const isShort =
        both.length === 0 &&
        inAnyOrder(name) !== inAnyOrder(person.displayName) &&
        nameKey(name) !== nameKey(person.displayName);
      if (isShort && !this.noted.has(name))
        this.findings.note(say.readAs({ text: name, name: person.displayName }));
      this.noted.add(name);
      return person;
    }
    if (!person && NOBODY.test(orderOfName(name).replace(/ \d+$/, ''))) return OPEN;

    const text = shortened(name || payrollNumber);
    const similar = wordsOf(name).flatMap((word) => this.byWord.get(word)?.slice(0, MAX_OPTIONS) ?? []);
    const offered = [...new Set(person ? named : [...numbered, ...similar, ...this.few])].slice(
      0,
      MAX_OPTIONS,
    );
    const options = offered.map(({ id, displayName, facts }) =>
      option(id, importsMessages.named({ name: displayName, facts })),
    );
    const ask = (id: string, ...more: typeof options): string | null => {
      const said = person ? say.askNamesake({ name: text, row: place.row }) : say.askPerson({ name: text });
      return this.findings.ask({
        id,
        said,
        options: [...options, ...more, option(LEFT_OUT, say.leaveOut)],
        place,
      });
    };
    const id = `person:${nameKey(text)}`;
    const forAll = !person
      ? ask(id, option(OPEN, say.openShifts))
      : isGrid
        ? BY_ROW
        : ask(id, option(BY_ROW, say.byRow));
    const answer = forAll === BY_ROW ? ask(`${id}:${place.row}:${place.column}`) : forAll;
    return answer === OPEN || answer === LEFT_OUT ? answer : offered.find((each) => each.id === answer);
  }
}
