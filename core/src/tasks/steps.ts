import * as z from 'zod';
import type { Winner } from '../edits.ts';
import { MAX_CHECKLIST_ITEMS } from './schemas.ts';

/** A step as an edit words it. Its tick follows its id. */
export interface Step {
  id?: string;
  text: string;
}

const seenSteps = z.array(z.object({ id: z.string(), text: z.string() }));

export function withoutTicks(steps: readonly { id: string; text: string }[]): Required<Step>[] {
  return steps.map(({ id, text }) => ({ id, text }));
}

function textOf(steps: readonly Step[], id: string | undefined): string | undefined {
  return id && steps.find((step) => step.id === id)?.text;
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
    steps.flatMap(({ id }) => (textOf(others, id) === undefined ? [] : [id])).join();
  return shared(before, after) !== shared(after, before);
}

/**
 * Joins two people's changes to a checklist, step by step. They clash only where both changed the same step, one by
 * rewording it and the other by rewording or removing it. There the `winner` has their way.
 */
export function mergeSteps(seen: unknown, mine: Step[], theirs: Step[], winner?: Winner): Step[] | undefined {
  const before = seenSteps.safeParse(seen).data;
  if (!before) return undefined;
  const merged: Step[] = [];
  for (const step of isReordered(before, mine) ? weave(mine, theirs) : weave(theirs, mine)) {
    const [was, my, their] = [before, mine, theirs].map((steps) => textOf(steps, step.id));
    const isClash = my !== was && their !== was && my !== their;
    if (isClash && !winner) return undefined;
    const agreed = my === was || (isClash && winner === 'theirs') ? their : my;
    const text = step.id ? agreed : step.text;
    if (text !== undefined) merged.push({ ...step, text });
  }
  return merged.length > MAX_CHECKLIST_ITEMS ? undefined : merged;
}
