import type { ShiftTemplate } from '../../schedule/schemas.ts';
import { foldText } from '../../search.ts';
import { readMinutes } from '../../typedClock.ts';
import { parseDate, type WrittenDate } from '../dates.ts';
import { option, type Findings, type Place, type Question } from '../findings.ts';
import { groupsBy, nameKey, type KnownBranch } from '../matching.ts';
import { importsMessages } from '../messages.ts';
import { shortened } from '../table.ts';
import { rotaMessages as say } from './messages.ts';
import { readTimes, writeTimes, type Times, type WrittenTimes } from './times.ts';

/** What a word in a rota was said to mean at a branch: times, or `off`. */
export interface ShiftCode {
  branchId: string | null;
  code: string;
  meaning: string;
}

interface Lore {
  branches: readonly KnownBranch[];
  templates: readonly ShiftTemplate[];
  codes: readonly ShiftCode[];
}

export const MAX_CODES = 100;
const MAX_CODE_LENGTH = 60;
const OFF = 'off';
// Single letters are left out, as F is a free day in one firm and the early shift in the next.
const DAY_OFF =
  /^([-./*]+|X|0|OFF|OFF DUTY|DAY OFF|REST|REST DAY|RDO?|FREE|NONE|N\/?A|FREI|LIBRE|DESCANSO|REPOS)$/;
const LEAVE =
  /^(A\/L|AL|PTO|(ANNUAL |SICK |ON )?LEAVE|HOLS?|HOLIDAYS?|VACATION|SICK|URLAUB|KRANK|VACACIONES|CONGES?)$/;
const BREAK = /^(?:(?:BREAK|PAUSE):? ?(\d.*)|(\d.*?) ?(?:UNPAID )?(?:BREAK|PAUSE))$/;

export function codeOf(text: string): string {
  return foldText(text).replace(/\s+/g, ' ').replace(/ ?- ?/g, '-');
}

export function isDayOff(text: string): boolean {
  return DAY_OFF.test(codeOf(text)) || LEAVE.test(codeOf(text));
}

/** An answer in the form 07:00-07:00 means just that. */
function readMeaning(text: string): Times[] | undefined {
  if (isDayOff(text)) return [];
  const { readings = [] } = readTimes(text) ?? {};
  return readings.length === 1
    ? readings[0]
    : readings.find((times) => writeTimes(times) === text.replace(/ ?[-–] ?/g, '-'));
}

export interface Cell {
  text: string;
  written: WrittenTimes | null;
  /** What is left once a branch and a break are taken out. Empty for plain times. */
  word: string;
  branchId?: string;
  breakMin?: number;
}

/** Gives the shifts that a rota's cells stand for. A word that it does not know is asked about once. */
export class CellReader {
  /** The answers that are to be remembered. */
  readonly learnt: ShiftCode[] = [];
  private readonly cells = new Map<string, Cell>();
  private readonly meanings = new Map<string, Times[] | undefined>();
  private readonly asked = new Set<string>();
  private readonly branchesByName: Map<string, KnownBranch[]>;
  private readonly codesByCode: Map<string, ShiftCode[]>;
  private readonly lore: Lore;
  private readonly key: ReadonlyMap<string, string>;
  private readonly findings: Findings;
  /** In a rota with nothing but crosses, they mark the days that are worked. */
  private readonly isTicked: boolean;

  constructor(
    lore: Lore,
    texts: readonly string[] | null,
    key: ReadonlyMap<string, string>,
    findings: Findings,
  ) {
    [this.lore, this.key, this.findings] = [lore, key, findings];
    this.branchesByName = groupsBy(lore.branches, ({ name }) => nameKey(name));
    this.codesByCode = groupsBy(lore.codes, ({ code }) => code);
    this.isTicked = !!texts && [...new Set(texts)].every((text) => !text || isDayOff(text));
  }

  /** Takes a cell apart: "07:00-19:00 Dockside" names a branch, and "9-17 (30 min break)" a break. */
  split(text: string): Cell {
    const known = this.cells.get(text);
    if (known) return known;
    const written = text.length > 3 * MAX_CODE_LENGTH ? null : readTimes(text);
    const rest = written?.rest ?? codeOf(text);
    const [branch, namesake] = this.branchesByName.get(nameKey(rest.replace(/^(@|AT )/, ''))) ?? [];
    const [, after, before] = (written && BREAK.exec(rest)) ?? [];
    const breakMin = readMinutes(after ?? before ?? '') ?? undefined;
    const branchId = namesake ? undefined : branch?.id;
    const word = written && (branchId || breakMin !== undefined) ? '' : rest;
    const cell = { text, written, word, branchId, breakMin };
    this.cells.set(text, cell);
    return cell;
  }

  /** None for a day off. Undefined for a problem, or while a question is open. */
  shiftsIn(cell: Cell, branchId: string | null, place: Place): Times[] | undefined {
    const { text, written, word } = cell;
    const [only, another] = written?.readings ?? [];
    if (!text) return [];
    if (only && !another && !word) return only;
    const id = `${branchId} ${text}`;
    if (this.meanings.has(id)) return this.meanings.get(id);
    const isBroken =
      !written && (/^\d[^A-Z]*-[^A-Z]*$|^\d[^-]*[AP]M-|^#/.test(word) || word.length > MAX_CODE_LENGTH);
    const date = !written && parseDate(text);
    if (date && date.month) return this.askAboutDate(text, date, place);
    if (isBroken) return void this.findings.problem(place, say.notTimes({ text: shortened(text) }));
    const shifts = this.settle(cell, branchId, place);
    this.meanings.set(id, shifts);
    return shifts;
  }

  /** A spreadsheet makes one date of both "7-19" and "19-7", so the answer is not remembered. */
  private askAboutDate(
    text: string,
    { day, month, year = 0 }: WrittenDate,
    place: Place,
  ): Times[] | undefined {
    const typed = [`${day}-${month}`, `${month}-${day}`, ...(day === 1 ? [`${month}-${year % 100}`] : [])];
    const offered = new Set(typed.flatMap((each) => readTimes(each)?.readings.map(writeTimes) ?? []));
    const options = [...offered].map((name) => option(name, importsMessages.named({ name, facts: [] })));
    return this.ask({ id: `code:${codeOf(text)}`, said: say.askDate({ text }), options }, place);
  }

  private ask(question: Question, place: Place): Times[] | undefined {
    const answer = this.findings.ask({ ...question, typed: 'times', place });
    const shifts = answer === null ? undefined : readMeaning(answer);
    if (answer !== null && !shifts) this.findings.problem(place, say.notTimes({ text: answer }));
    return shifts;
  }

  private settle(cell: Cell, branchId: string | null, place: Place): Times[] | undefined {
    const { text, written, word } = cell;
    const code = codeOf(text);
    const keyed = readMeaning(this.key.get(code) ?? '');
    const named = this.lore.templates.filter(
      (each) => each.branchId === branchId && nameKey(each.name) === nameKey(text),
    );
    if (!keyed && named.length === 1) return named;
    if (!keyed && LEAVE.test(code) && !this.asked.has(code)) this.findings.note(say.booksNoLeave({ text }));
    const isOff = !keyed && isDayOff(text) && !(code === 'X' && this.isTicked);
    if (this.asked.add(code).size > MAX_CODES) {
      if (this.findings.problems.length === 0)
        this.findings.problem(null, say.tooManyCodes({ count: MAX_CODES }));
      return undefined;
    }
    if (isOff) return [];

    const remembered = this.codesByCode.get(code) ?? [];
    const own = remembered.find((each) => each.branchId === branchId)?.meaning;
    const differs = !keyed && new Set(remembered.map(({ meaning }) => meaning)).size > 1;
    const name = differs && this.lore.branches.find(({ id }) => id === branchId)?.name;
    const question = {
      id: differs ? `code:${code}:${branchId}` : `code:${code}`,
      said: name ? say.askCodeAt({ text, name }) : (written && !word ? say.askTimes : say.askCode)({ text }),
      options: this.optionsFor(cell, branchId),
      remembered: keyed ? writeTimes(keyed) || OFF : differs ? own : remembered[0]?.meaning,
    };
    const shifts = this.ask(question, place);
    const meaning = shifts && (writeTimes(shifts) || OFF);
    const isNew =
      meaning !== own && !this.learnt.some((each) => each.code === code && each.branchId === branchId);
    if (meaning && isNew) this.learnt.push({ branchId, code, meaning });
    return shifts;
  }

  /** The cell's own times, or else the branch's named shifts, with those that begin like the code first. */
  private optionsFor({ text, written, word }: Cell, branchId: string | null): ReturnType<typeof option>[] {
    const isLike = ({ name }: ShiftTemplate): number => Number(nameKey(name).startsWith(nameKey(text)));
    const offered = written
      ? written.readings.map((times) => ({ value: writeTimes(times), name: writeTimes(times), facts: [] }))
      : this.lore.templates
          .filter((template) => template.branchId === branchId)
          .sort((one, other) => isLike(other) - isLike(one))
          .map((template) => ({
            value: writeTimes([template]),
            name: template.name,
            facts: [writeTimes([template])],
          }));
    const options = [...groupsBy(offered, ({ value }) => value).values()]
      .flatMap((alike) => alike.slice(0, 1))
      .map(({ value, ...named }) => option(value, importsMessages.named(named)));
    return word ? [...options, option(OFF, say.dayOff)] : options;
  }
}
