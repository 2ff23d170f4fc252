import type { CoverTarget } from '@gig/core/cover/schemas';
import type { LeaveRequest } from '@gig/core/leave/schemas';
import { useState, type ReactElement } from 'react';
import { useCoverNeeds } from '../../services/cover/finding';
import { FindCoverSheet } from './FindCoverSheet';
import { NeedList } from './NeedList';

function Needs({ request: { memberId, startDate, endDate } }: { request: LeaveRequest }): ReactElement {
  const needs = useCoverNeeds({ memberId, from: startDate, to: endDate });
  const [target, setTarget] = useState<CoverTarget>();
  return (
    <>
      <NeedList needs={needs} onFind={setTarget} />
      {target && <FindCoverSheet target={target} onClose={() => setTarget(undefined)} />}
    </>
  );
}

/** The shifts that approved leave has left uncovered. */
export function LeaveNeeds({ request }: { request: LeaveRequest }): ReactElement | null {
  return request.status === 'approved' ? <Needs request={request} /> : null;
}
