import { wholeWeeks } from '@gig/core/calendar/dueDays';
import { UNFINISHED, type NextPart, type Writing } from './http/context.ts';
import type { DueChange, Modules, MoreToDo } from './module.ts';

// Whoever changes who is due tells the modules through one of these, once the change is stored. Modules that are off
// hear too, as their records return with them.

/** For a write in parts. Each part goes on until a module says that it has more to do. */
export function dueChangeInParts(modules: Modules, ...changes: DueChange[]): NextPart<void> {
  const steps = changes.flatMap((change) =>
    modules.flatMap(({ afterDueChange }): MoreToDo[] => {
      if (!afterDueChange) return [];
      return [
        (writing) => {
          const { from, to } = wholeWeeks(writing.caller.organisation, {
            from: change.from,
            to: change.to ?? change.from,
          });
          return afterDueChange(writing, { ...change, from, to: change.to && to });
        },
      ];
    }),
  );
  return async (writing) => {
    for (let step = steps.shift(); step; step = steps.shift()) {
      const more = await step(writing);
      if (!more) continue;
      steps.unshift(more);
      return UNFINISHED;
    }
    return undefined;
  };
}

/** For many changes: each begins in a part of its own. */
export function dueChangesInTurn(modules: Modules, changes: readonly DueChange[]): NextPart<void> {
  const left = changes.map((change) => dueChangeInParts(modules, change));
  return async (writing) => {
    if ((await left[0]?.(writing)) !== UNFINISHED) left.shift();
    return left.length > 0 ? UNFINISHED : undefined;
  };
}

/** All in this transaction, so for a change to few people. */
export async function followDueChange(writing: Writing, modules: Modules, change: DueChange): Promise<void> {
  const next = dueChangeInParts(modules, change);
  while ((await next(writing)) === UNFINISHED);
}

export interface Changed<Answer> {
  answer: Answer;
  change?: DueChange | DueChange[];
}

/** Makes the change in the first part of a write, and follows it in as many more as that takes. */
export function withDueChange<Answer>(
  modules: Modules,
  write: (writing: Writing) => Promise<Changed<Answer>>,
): NextPart<Answer> {
  let begun: { answer: Answer; next: NextPart<void> } | undefined;
  return async (writing) => {
    if (!begun) {
      const { answer, change = [] } = await write(writing);
      begun = { answer, next: dueChangeInParts(modules, ...[change].flat()) };
    }
    return (await begun.next(writing)) === UNFINISHED ? UNFINISHED : begun.answer;
  };
}
