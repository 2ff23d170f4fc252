import { joinFacts } from '../../../locales/format';
import { nameOtherZone } from '../../../locales/zones';
import { useBranches } from '../../../services/branches/branches';
import { useZone } from '../../../services/clock';
import { useMembership } from '../../../stores/session';

interface Placed {
  branchId: string | null;
  /** A record keeps the name of a branch that has been deleted. */
  branchName?: string | null;
  timeZone: string;
}

/** The branch of an entry, a record or a shift, with its zone if that is not the viewer's. */
export function usePlaceName(): (placed: Placed) => string {
  const { modules } = useMembership().organisation;
  const { data: branches = [] } = useBranches();
  const zone = useZone();
  return ({ branchId, branchName, timeZone }) =>
    joinFacts(
      modules.branches && (branchName ?? branches.find(({ id }) => id === branchId)?.name),
      nameOtherZone(timeZone, zone),
    );
}
