import type { OpenThings } from '@gig/core/people/schemas';
import { countOf } from '../../platform/db/counting.ts';
import type { Reading } from '../../platform/http/context.ts';
import { switchedOn, joinParts, type Modules } from '../../platform/module.ts';
import { readVisibleMember } from './queries.ts';

const nothingOpen = {
  checkedInAt: null,
  timerStart: null,
  unapprovedWeeks: 0,
  pendingLeave: [],
  leaveAhead: 0,
};

/** What deactivating somebody would settle or leave behind, in the modules that are on. */
export async function readOpenThings(
  reading: Reading,
  personId: string,
  modules: Modules,
): Promise<OpenThings> {
  const { db, caller, now } = reading;
  const { id: memberId, orgId } = await readVisibleMember(reading, personId);
  const invites = db
    .selectFrom('invites')
    .where('orgId', '=', orgId)
    .where('createdBy', '=', memberId)
    .where('usedBy', 'is', null)
    .where('expiresAt', '>', now);
  const parts = switchedOn(modules, caller.organisation).map(({ openWork }) =>
    openWork?.describe(reading, memberId),
  );
  return { ...nothingOpen, ...(await joinParts(parts)), invites: await countOf(invites) };
}
