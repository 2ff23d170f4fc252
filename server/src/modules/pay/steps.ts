import { UNFINISHED, type NextPart, type Writing } from '../../platform/http/context.ts';

/** A long write as one function. Each `yield` commits what came before it, and gives the next transaction. */
export type Steps<Answer> = AsyncGenerator<void, Answer, Writing>;

export function inSteps<Answer>(begin: (writing: Writing) => Steps<Answer>): NextPart<Answer> {
  let steps: Steps<Answer> | undefined;
  return async (writing) => {
    const step = await (steps ??= begin(writing)).next(writing);
    return step.done ? step.value : UNFINISHED;
  };
}
