import { startTask, type Act } from './rules.ts';
import { MAX_TITLE_LENGTH, type NewProblem, type Task } from './schemas.ts';

/** The first line, cut at a word if it is too long. */
export function titleOfProblem(text: string): string {
  const [line = ''] = text.split('\n');
  if (line.length <= MAX_TITLE_LENGTH) return line.trim();
  // A cut must not leave half of an emoji.
  const start = line.slice(0, MAX_TITLE_LENGTH - 1).replace(/[\ud800-\udbff]$/, '');
  const lastSpace = start.lastIndexOf(' ');
  return `${lastSpace > MAX_TITLE_LENGTH / 2 ? start.slice(0, lastSpace) : start}…`;
}

/** The task that a reported problem becomes. What its title cannot hold goes in its description. */
export function startProblem(orgId: string, problem: NewProblem, act: Act): Task {
  const { id, text, priority, branchId = null } = problem;
  const title = titleOfProblem(text);
  const description = text.startsWith(title) ? text.slice(title.length).trim() : text;
  const blank = { assigneeIds: [], checklist: [], dueAt: null, windowMin: null };
  return {
    ...startTask(orgId, { ...blank, id, title, description, priority, branchId }, act),
    reportedBy: act.memberId,
  };
}
