import type { Transaction } from '../../platform/db/store.ts';
import { UNFINISHED, type NextPart, type Writing } from '../../platform/http/context.ts';
import type { Services } from '../../platform/services.ts';
import { findCaller, listOwnerIds } from '../people/index.ts';

/** A long write as one function. Each `yield` commits what came before it, and gives the next transaction. */
export type Steps<Answer> = AsyncGenerator<void, Answer, Writing>;

export function inSteps<Answer>(begin: (writing: Writing) => Steps<Answer>): NextPart<Answer> {
  let steps: Steps<Answer> | undefined;
  return async (writing) => {
    const step = await (steps ??= begin(writing)).next(writing);
    return step.done ? step.value : UNFINISHED;
  };
}

/** For a job, which takes them as one of the organisation's Owners. With none, it is being erased. */
export async function takeSteps(
  { store, now }: Services,
  orgId: string,
  begin: (writing: Writing) => Steps<unknown>,
): Promise<void> {
  const next = inSteps(begin);
  const takeStep = async (transaction: Transaction): Promise<boolean> => {
    const [ownerId = ''] = await listOwnerIds(transaction.db, orgId);
    const caller = await findCaller(transaction.db, orgId, ownerId);
    return !!caller && (await next({ ...transaction, caller, now: now(), madeAt: undefined })) === UNFINISHED;
  };
  while (await store.write({ orgId }, takeStep));
}
