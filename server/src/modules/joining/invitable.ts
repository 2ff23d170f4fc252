import { forbidden, invalidField, notFound } from '@gig/core/errors';
import type { Member } from '@gig/core/people/schemas';
import { peopleServerMessages } from '@gig/core/people/serverMessages';
import { mayInvite } from '@gig/core/people/waysIn';
import { mayEditPerson, maySee } from '@gig/core/permissions';
import type { Reading } from '../../platform/http/context.ts';
import { readMembersInFull } from '../people/index.ts';

/** These people, if the caller may give every one of them a way in. */
export async function readInvitable(
  { db, caller }: Reading,
  memberIds: readonly string[],
  field: string,
): Promise<Member[]> {
  const people = await readMembersInFull(db, caller.organisation.id, memberIds);
  if (people.length < memberIds.length || !people.every((person) => maySee(caller, person))) throw notFound();
  const other = people.find((person) => !mayInvite(caller, person));
  if (!other) return people;
  if (!mayEditPerson(caller, other)) throw forbidden(peopleServerMessages.inviteWorkersOnly);
  const reason = other.status === 'active' ? 'hasAccount' : 'reactivateFirst';
  throw invalidField(field, peopleServerMessages[reason]({ name: other.displayName }));
}
