import type { Task } from '@gig/core/tasks/schemas';

// Work on many tasks is stored in parts, each short enough for a punch to wait for.

/** In plain tasks. One of the largest is a part by itself. */
export const WEIGHT_PER_PART = 6;

type Weighed = Pick<Task, 'description' | 'assigneeIds'> & { checklist: unknown[] };

export function weightOf(
  { description, checklist, assigneeIds }: Weighed,
  added: readonly string[] = [],
): number {
  return 1 + description.length / 4000 + (checklist.length + assigneeIds.length + added.length) / 20;
}

/** Takes a part's worth of items off the front of `left`. `change` gives the weight of each. */
export async function takePart<Item>(left: Item[], change: (item: Item) => Promise<number>): Promise<void> {
  for (let weight = 0; weight < WEIGHT_PER_PART && left.length > 0;)
    weight += await change(left.shift() as Item);
}
