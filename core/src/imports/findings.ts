import type { Message } from '../wording.ts';
import { columnLetter } from './kinds.ts';
import type { ImportChoices, ImportOption, ImportQuestion } from './schemas.ts';

/** A row as a spreadsheet numbers it, and perhaps a column, from 0. */
export interface Place {
  row: number;
  column?: number;
  field?: string;
}

export interface Problem {
  /** Null for the whole file. */
  place: Place | null;
  said: Message;
}

export interface Question {
  /** The same for the same doubt, so that it is asked once. */
  id: string;
  said: Message;
  options: ImportOption[];
  typed?: ImportQuestion['typed'];
  examples?: string[][];
  /** Where the doubt first came up. */
  place?: Place;
  /** An earlier import's answer, which holds unless another is sent. */
  remembered?: string;
}

const MAX_ID_LENGTH = 300;

export function option(value: string, said: Message): ImportOption {
  return { ...said, value };
}

export function letterOf(place: Place | null | undefined): string | null {
  return place?.column === undefined ? null : columnLetter(place.column);
}

/** Collects what reading a file brings up, and holds what the person has chosen and answered. */
export class Findings {
  readonly choices: ImportChoices;
  readonly problems: Problem[] = [];
  readonly questions = new Map<string, Question & { answer: string | null }>();
  readonly notes: Message[] = [];
  /** How many more seats the file needs than there are. */
  seatsShort = 0;
  private readonly faultyCells = new Set<string>();
  private readonly unsettledRows = new Set<number>();

  constructor(choices: ImportChoices = {}) {
    this.choices = choices;
  }

  /** A cell's first problem is its cause, and any more follow from it. */
  problem(place: Place | null, said: Message): void {
    const cell = place?.column === undefined ? null : `${place.row} ${place.column}`;
    if (cell && this.faultyCells.has(cell)) return;
    if (cell) this.faultyCells.add(cell);
    this.problems.push({ place, said });
    if (place) this.unsettledRows.add(place.row);
  }

  /** Worth knowing, and no obstacle. */
  note(said: Message): void {
    this.notes.push(said);
  }

  /** Gives the answer, or null while there is none. An answer that the question does not offer counts as none. */
  ask(question: Question): string | null {
    const id = question.id.slice(0, MAX_ID_LENGTH);
    const { answers = {} } = this.choices;
    const given = (Object.hasOwn(answers, id) && answers[id]) || question.remembered;
    const isValid = !!given && (!!question.typed || question.options.some(({ value }) => value === given));
    const answer = isValid ? given : null;
    if (!this.questions.has(id)) this.questions.set(id, { ...question, id, answer });
    if (answer === null && question.place) this.unsettledRows.add(question.place.row);
    return answer;
  }

  /** The row has a problem, or waits for an answer. */
  isUnsettled(row: number): boolean {
    return this.unsettledRows.has(row);
  }

  get isReady(): boolean {
    return this.problems.length === 0 && [...this.questions.values()].every(({ answer }) => answer !== null);
  }
}
