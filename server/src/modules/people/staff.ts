import { randomUUIDv7 } from 'node:crypto';
import { homeAmong } from '@gig/core/people/homeBranch';
import type { Member, PersonalDetails } from '@gig/core/people/schemas';
import { dayIn } from '@gig/core/zone';
import { sql } from 'kysely';
import type { Writing } from '../../platform/http/context.ts';
import type { DueChange } from '../../platform/module.ts';
import { expectedFrom, startEmploymentOn } from './employment.ts';
import { afterMove, keepingFormerHomes } from './homeChanges.ts';
import { placeInBranches } from './placement.ts';
import { changeRole } from './roleChanges.ts';
import { revokeInvitesFor } from './waysIn.ts';

// The one way to store what an employer says of its people, for one or for many. Whoever calls these has checked rights,
// seats, branches and payroll numbers, and announces that the organisation changed.

type Position = Pick<Member, 'role' | 'branchIds' | 'homeBranchId'>;

export type NewPerson = Pick<PersonalDetails, 'displayName'> &
  Partial<PersonalDetails & Position & { id: string }>;

export interface PersonChange {
  /** From `readMembersInFull`. */
  before: Member;
  /** What is left out stays. */
  changes: Partial<PersonalDetails & Position>;
}

/** They are active at once, with no account. Gives their ids, in order. */
export async function insertMembers(
  { db, caller, now }: Writing,
  people: readonly NewPerson[],
): Promise<string[]> {
  if (people.length === 0) return [];
  const { id: orgId, timeZone } = caller.organisation;
  const today = dayIn(now, timeZone);
  // Ids give the order of joining, and those of one millisecond are in no order.
  const ids = people.map(() => randomUUIDv7()).sort();
  const added = people.map(({ id, branchIds = [], ...rest }, place) => ({
    ...rest,
    id: id ?? (ids[place] as string),
    branchIds,
  }));
  await db
    .insertInto('members')
    .values(
      added.map((person) => ({
        id: person.id,
        orgId,
        userId: null,
        displayName: person.displayName,
        namedByEmployer: 1,
        role: person.role ?? 'worker',
        status: 'active',
        email: person.email ?? null,
        phone: person.phone ?? null,
        firstDay: person.firstDay ?? null,
        addedOn: today,
        payrollNumber: person.payrollNumber ?? null,
        homeBranchId: homeAmong(person.branchIds, person.homeBranchId ?? null),
        unplaced: person.branchIds.length > 0 ? 0 : 1,
      })),
    )
    .execute();
  await db
    .insertInto('memberSpells')
    .values(
      added.map(({ id, firstDay = today }) => ({
        orgId,
        memberId: id,
        fromDay: expectedFrom(today, firstDay),
        toDay: null,
      })),
    )
    .execute();
  const places = added.flatMap(({ id, branchIds }) =>
    branchIds.map((branchId) => ({ orgId, memberId: id, branchId })),
  );
  if (places.length > 0) await db.insertInto('memberBranches').values(places).execute();
  return added.map(({ id }) => id);
}

const STORED_DETAILS = ['displayName', 'email', 'phone', 'payrollNumber', 'firstDay'] as const;

async function storeDetails({ db }: Writing, people: readonly PersonChange[]): Promise<void> {
  for (const name of STORED_DETAILS) {
    const values = people.flatMap(({ before, changes }) =>
      changes[name] === undefined ? [] : { id: before.id, value: changes[name] },
    );
    if (values.length === 0) continue;
    const ids = values.map(({ id }) => id);
    const theirs = db.updateTable('members').where('id', 'in', ids);
    // Two people may swap numbers, and the index is checked row by row.
    if (name === 'payrollNumber') await theirs.set({ payrollNumber: null }).execute();
    const cases = values.map(({ id, value }) => sql`when ${id} then ${value}`);
    await theirs
      .set({
        [name]: sql`case id ${sql.join(cases, sql` `)} end`,
        ...(name === 'displayName' && { namedByEmployer: 1 }),
      })
      .execute();
  }
}

/** A change of branches holds from today. Gives what that and new first days did to who is due, for `dueChangeInParts`. */
export async function updateMembers(writing: Writing, people: readonly PersonChange[]): Promise<DueChange[]> {
  const { db, caller, now } = writing;
  const { id: orgId, timeZone } = caller.organisation;
  // A code that was mailed to a wrong address must not outlive its correction.
  const readdressed = people.filter(
    ({ before, changes }) => changes.email !== undefined && before.email && changes.email !== before.email,
  );
  await revokeInvitesFor(
    db,
    orgId,
    readdressed.map(({ before }) => before.id),
  );
  await storeDetails(writing, people);
  const dueChanges: DueChange[] = [];
  for (const { before, changes } of people) {
    if (changes.role) await changeRole(writing, before, changes.role);
    if (changes.firstDay) dueChanges.push(...(await startEmploymentOn(db, before, changes.firstDay)));
  }
  const moved = people.flatMap(({ before, changes: { branchIds, homeBranchId = before.homeBranchId } }) =>
    branchIds ? { orgId, id: before.id, branchIds, homeBranchId } : [],
  );
  const move = { orgId, fromDate: dayIn(now, timeZone), memberIds: moved.map(({ id }) => id) };
  await keepingFormerHomes(db, move, () => placeInBranches(db, ...moved));
  return moved.length > 0 ? [...dueChanges, afterMove(writing, move.memberIds)] : dueChanges;
}
