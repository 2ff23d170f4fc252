import type { EventData, EventType } from '@gig/core/events';
import {
  asColleague,
  oversees,
  scopeOfPerson,
  type Person,
  type Scope,
  type Viewer,
} from '@gig/core/permissions';

/** Those who may read a record, or just lost it: the named members, and whoever oversees these branches. */
export type Audience =
  | 'everyone'
  | {
      memberIds: readonly string[];
      overseersOf?: Scope;
      /** Also the workers of those branches. */
      withColleagues?: boolean;
    };

export interface OrgEvent extends EventData {
  type: EventType;
  audience: Audience;
}

/** Not sent to anybody: it makes a person's open streams prove their sign-in again. */
export interface SessionsEnded {
  type: 'sessions.ended';
  userId: string;
}

export type Announcement = OrgEvent | SessionsEnded;

export function reaches(audience: Audience, viewer: Viewer): boolean {
  if (audience === 'everyone' || audience.memberIds.includes(viewer.member.id)) return true;
  const { overseersOf, withColleagues } = audience;
  return overseersOf !== undefined && oversees(withColleagues ? asColleague(viewer) : viewer, overseersOf);
}

export function personAndOverseers(person: Person, recordBranchId: string | null = null): Audience {
  return { memberIds: [person.id], overseersOf: scopeOfPerson(person, recordBranchId) };
}

/** Modules, people or branches changed. It names only the organisation, as everybody hears it. */
export function orgChanged(orgId: string): OrgEvent {
  return { type: 'org.changed', orgId, ids: [orgId], audience: 'everyone' };
}
