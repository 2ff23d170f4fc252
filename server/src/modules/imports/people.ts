import { planPeople, type PeoplePlan, type PersonChanges } from '@gig/core/imports/people/plan';
import { peopleLayout } from '@gig/core/imports/people/listed';
import { dueChangeInParts } from '../../platform/dueChanges.ts';
import { orgChanged } from '../../platform/events/announcements.ts';
import { UNFINISHED } from '../../platform/http/context.ts';
import type { DueChange } from '../../platform/module.ts';
import {
  countSeats,
  insertMembers,
  listOpenBranchRows,
  readEmployments,
  readMembersInFull,
  updateMembers,
} from '../people/index.ts';
import type { Importer } from './importer.ts';

type Step = { add: PeoplePlan['added'][number] } | { id: string; changes: PersonChanges };

/** Past this many, naming the people costs more than looking at everybody. */
const MAX_NAMED = 200;

/** A new first day changes who was due between it and the old one. */
function dueChangesOf(changed: PeoplePlan['changed']): DueChange[] {
  const moved = changed.filter(({ changes }) => changes.firstDay);
  const days = moved
    .flatMap(({ before, changes }) => [before.firstDay ?? [], changes.firstDay ?? []].flat())
    .sort();
  const memberIds = moved.length > MAX_NAMED ? undefined : moved.map(({ before }) => before.id);
  return days[0] ? [{ memberIds, from: days[0], to: days.at(-1) }] : [];
}

export const peopleImporter: Importer<Step, DueChange[]> = {
  async plan({ db, caller, now }, source, findings) {
    const orgId = caller.organisation.id;
    const cells = await source.readCells(peopleLayout.headings);
    const employmentsOf = await readEmployments(db, orgId);
    const workforce = {
      viewer: caller,
      members: await readMembersInFull(db, orgId),
      branches: await listOpenBranchRows(db, orgId),
      seats: await countSeats(db, orgId, now),
      firstLeftOn: (memberId: string) => employmentsOf(memberId)[0]?.toDay ?? null,
    };
    const { added, changed, ...understood } = planPeople(cells, workforce, findings);
    const steps = [
      ...changed.map(({ before, changes }) => ({ id: before.id, changes })),
      ...added.map((add) => ({ add })),
    ];
    return { ...understood, steps, closing: dueChangesOf(changed) };
  },

  stepsPerPart: 50,

  async store(writing, steps) {
    const changesOf = new Map(
      steps.flatMap((step) => ('id' in step ? [[step.id, step.changes] as const] : [])),
    );
    const members = await readMembersInFull(writing.db, writing.caller.organisation.id, [
      ...changesOf.keys(),
    ]);
    // An account's erasure waits for no import, and must not be undone by one.
    const present = members.filter(({ status }) => status === 'active');
    await updateMembers(
      writing,
      present.map((before) => ({ before, changes: changesOf.get(before.id) ?? {} })),
    );
    await insertMembers(
      writing,
      steps.flatMap((step) => ('add' in step ? step.add : [])),
    );
  },

  finish(changes, modules) {
    const follow = dueChangeInParts(modules, ...changes);
    return async (writing) =>
      (await follow(writing)) === UNFINISHED
        ? UNFINISHED
        : writing.announce(orgChanged(writing.caller.organisation.id));
  },
};
