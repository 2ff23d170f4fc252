import { inNameOrder } from '@gig/core/names';
import type { StatementSummary } from '@gig/core/statements/schemas';
import { statementWords as words } from '@gig/core/statements/serverMessages';
import type { Outcome } from '@gig/core/tasks/proof';
import type { Task } from '@gig/core/tasks/schemas';
import type { Message } from '@gig/core/wording';
import { dayIn } from '@gig/core/zone';
import { listProblems, listRounds, type Round } from '../tasks/index.ts';
import { dayAndTime, timeOn, type Cell, type Fact, type Table } from './layout.ts';
import { requireFew, type StatementScope } from './scope.ts';

type DueRound = Round & { outcome: Exclude<Outcome, 'to_come'> };

const DONE: Outcome[] = ['done', 'early', 'late'];

/** Done takes in early and late, so that its column adds up to the total above it. */
const tallies: { title: Message; outcomes: Outcome[]; isAlwaysShown?: true }[] = [
  { title: words.done, outcomes: DONE, isAlwaysShown: true },
  { title: words.ofThoseEarly, outcomes: ['early'] },
  { title: words.ofThoseLate, outcomes: ['late'] },
  { title: words.missed, outcomes: ['missed'], isAlwaysShown: true },
  { title: words.overdue, outcomes: ['overdue'] },
];

export interface TasksPart {
  rounds: DueRound[];
  problems: Task[];
}

export async function readTasksPart(scope: StatementScope): Promise<TasksPart> {
  const rounds = (await listRounds(scope)).filter((round): round is DueRound => round.outcome !== 'to_come');
  requireFew(rounds.length);
  const problems = await listProblems(scope);
  requireFew(problems.length);
  return { rounds, problems };
}

function countOf(rounds: readonly Round[], ...wanted: Outcome[]): number {
  return rounds.filter(({ outcome }) => wanted.includes(outcome)).length;
}

export function totalTasks({ rounds, problems }: TasksPart): NonNullable<StatementSummary['tasks']> {
  return {
    roundsDone: countOf(rounds, ...DONE),
    roundsMissed: countOf(rounds, 'missed'),
    roundsOverdue: countOf(rounds, 'overdue'),
    problems: problems.length,
  };
}

export function tasksFacts(part: TasksPart): Fact[] {
  const { roundsDone, roundsMissed, roundsOverdue, problems } = totalTasks(part);
  const facts: (Fact | false)[] = [
    part.rounds.length > 0 && [words.roundsDone, { count: roundsDone }],
    part.rounds.length > 0 && [words.roundsMissed, { count: roundsMissed }],
    roundsOverdue > 0 && [words.roundsOverdue, { count: roundsOverdue }],
    [words.problems, { count: problems }],
  ];
  return facts.filter((fact) => fact !== false);
}

function roundRow({ title, dueAt, finishedAt, outcome, passed }: DueRound, zone: string): Cell[] {
  const doneAt = outcome !== 'missed' && finishedAt ? timeOn(dayIn(dueAt, zone), finishedAt, zone) : null;
  return [...dayAndTime(dueAt, zone), title, words[outcome], doneAt, passed ? words.passed : null];
}

function problemRow({ createdAt, title, priority, status, finishedAt }: Task, zone: string): Cell[] {
  const ending = status === 'done' ? words.solved : words.dropped;
  return [
    ...dayAndTime(createdAt, zone),
    title,
    words[priority],
    finishedAt ? ending : words.unsolved,
    finishedAt && timeOn(dayIn(createdAt, zone), finishedAt, zone),
  ];
}

/** A month of hourly rounds would fill fifteen sheets, so the page lists only those that did not go as planned. */
export function tasksTables({ zone }: StatementScope, { rounds, problems }: TasksPart): Table[] {
  const byTitle = inNameOrder([...Map.groupBy(rounds, ({ title }) => title)], ([title]) => title);
  const shown = tallies.filter(
    ({ outcomes, isAlwaysShown }) => isAlwaysShown || countOf(rounds, ...outcomes) > 0,
  );
  const columns = [words.date, words.due, words.round, words.outcome, words.finishedAt, words.remark];
  const odd = rounds.filter(({ outcome, passed }) => outcome !== 'done' || passed);
  return [
    {
      title: words.rounds,
      columns: [words.round, ...shown.map(({ title }) => title)],
      rows: byTitle.map(([title, own]) => [
        title,
        ...shown.map(({ outcomes }) => ({ count: countOf(own, ...outcomes) })),
      ]),
    },
    { title: words.oddRounds, onlyIn: 'page', columns, rows: odd.map((round) => roundRow(round, zone)) },
    {
      title: words.eachRound,
      onlyIn: 'spreadsheet',
      columns,
      rows: rounds.map((round) => roundRow(round, zone)),
    },
    {
      title: words.problems,
      columns: [words.date, words.reportedAt, words.problem, words.urgency, words.outcome, words.finishedAt],
      rows: problems.map((problem) => problemRow(problem, zone)),
    },
  ];
}
