import * as z from 'zod';
import { isSame, type Winner } from '../edits.ts';
import { MAX_CHECKLIST_ITEMS, stepDemands } from './schemas.ts';

/** A step as an edit words it. Its tick follows its id. */
export interface Step extends z.output<typeof stepDemands> {
  id?: string;
  text: string;
}

export type StoredStep = Step & { id: string };

const seenSteps = z.array(stepDemands.extend({ id: z.string(), text: z.string() }));

/** What a step asks for, in one spelling, so that two can be compared. */
export function wordingOf({ text, required, needsPhoto }: Step): Step {
  return { text, ...(required && { required }), ...(needsPhoto && { needsPhoto }) };
}

export function withoutTicks(steps: readonly StoredStep[]): StoredStep[] {
  return steps.map((step) => ({ id: step.id, ...wordingOf(step) }));
}

function findWording(steps: readonly Step[], id: string | undefined): Step | undefined {
  const found = id ? steps.find((step) => step.id === id) : undefined;
  return found && wordingOf(found);
}

/** Every step of both lists in the order of `first`. One that only `second` has goes before the step that follows it. */
function weave(first: readonly Step[], second: readonly Step[]): Step[] {
  const woven = [...first];
  let place = woven.length;
  for (const step of [...second].reverse()) {
    const found = step.id ? woven.findIndex(({ id }) => id === step.id) : -1;
    if (found < 0) woven.splice(place, 0, step);
    else place = found;
  }
  return woven;
}

function isReordered(before: readonly Step[], after: readonly Step[]): boolean {
  const shared = (steps: readonly Step[], others: readonly Step[]): string =>
    steps.flatMap(({ id }) => (findWording(others, id) ? [id] : [])).join();
  return shared(before, after) !== shared(after, before);
}

/**
 * Joins two people's changes to a checklist, step by step. They clash only where both changed the same step, one by
 * changing it and the other by changing or removing it. There the `winner` has their way.
 */
export function mergeSteps(seen: unknown, mine: Step[], theirs: Step[], winner?: Winner): Step[] | undefined {
  const before = seenSteps.safeParse(seen).data;
  if (!before) return undefined;
  const merged: Step[] = [];
  for (const step of isReordered(before, mine) ? weave(mine, theirs) : weave(theirs, mine)) {
    const [was, my, their] = [before, mine, theirs].map((steps) => findWording(steps, step.id));
    const isClash = !isSame(my, was) && !isSame(their, was) && !isSame(my, their);
    if (isClash && !winner) return undefined;
    const agreed = isSame(my, was) || (isClash && winner === 'theirs') ? their : my;
    if (!step.id) merged.push(step);
    else if (agreed) merged.push({ id: step.id, ...agreed });
  }
  return merged.length > MAX_CHECKLIST_ITEMS ? undefined : merged;
}
