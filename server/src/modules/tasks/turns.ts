import type { Services } from '../../platform/services.ts';
import { readOrganisationRow, toOrganisation } from '../orgs/index.ts';
import type { Dispatch } from './notify.ts';

/** What is left waits for the next run, so that a backlog delays neither the other jobs nor a stop. */
const TURNS_PER_RUN = 1000;

/** One short write. It answers true to be called again. */
export type Chore = (dispatch: Dispatch) => Promise<boolean>;

/**
 * Does each organisation's chores in order, one write for each organisation in turn. A chore that throws is dropped
 * until the next run, and the first such error is thrown once the rest are done.
 */
export async function takeTurns({ store, now }: Services, choresByOrg: Map<string, Chore[]>): Promise<void> {
  const errors: unknown[] = [];
  for (let turn = 0; turn < TURNS_PER_RUN && choresByOrg.size > 0; turn += 1) {
    for (const [orgId, chores] of choresByOrg) {
      const hasMore = await store
        .write({ orgId }, async (transaction) => {
          const organisation = toOrganisation(await readOrganisationRow(transaction.db, orgId));
          return chores[0]?.({ ...transaction, organisation, actorId: null, now: now() });
        })
        .catch((error: unknown) => void errors.push(error));
      if (!hasMore) chores.shift();
      if (chores.length === 0) choresByOrg.delete(orgId);
    }
  }
  if (errors.length > 0) throw errors[0];
}
