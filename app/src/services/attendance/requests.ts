import { correctionRoutes } from '@gig/core/corrections/routes';
import type {
  AttendanceRequest,
  AttendanceRequestDecision,
  AttendanceRequestDetail,
  NewAttendanceRequest,
} from '@gig/core/corrections/schemas';
import { hasRole } from '@gig/core/permissions';
import { dayIn, type Instant } from '@gig/core/zone';
import { formatDay } from '../../locales/format';
import { t } from '../../locales/i18n';
import { useMembership } from '../../stores/session';
import { perform, useApi, useApiList, type Loadable, type LoadableList } from '../api';
import { useZoneOfBranch } from '../branches/branches';
import { newId } from '../device/newId';
import { isWriteOf } from '../queue/queuedWrite';
import { submitWrite } from '../queue/writes';
import { useOwnHistory } from './punches';

/** What a list shows of a request, which is all that is known of one that has not been sent. */
export type ListedRequest = Pick<AttendanceRequest, 'id' | 'displayName' | 'status' | 'reason' | 'timeZone'> &
  Pick<NewAttendanceRequest, 'recordId' | 'inAt' | 'outAt'> & { day: string };

/** The person's own, with those that are still in the queue. */
export function useOwnRequests(): Loadable<ListedRequest[]> {
  const { member } = useMembership();
  const zoneOfBranch = useZoneOfBranch();
  const records = useOwnHistory().data;
  const list = useApiList(correctionRoutes.list, { query: { memberId: member.id } }, { offline: true });
  const { data: stored = [] } = list;
  const queued = list.unseen.flatMap((write): ListedRequest | [] => {
    if (!isWriteOf(write, correctionRoutes.ask) || stored.some(({ id }) => id === write.subject)) return [];
    const { id = write.key, recordId, branchId, inAt, outAt } = write.body;
    const record = records?.find((each) => each.id === recordId);
    const timeZone = record?.timeZone ?? zoneOfBranch(branchId);
    const day = record?.day ?? dayIn(inAt ?? outAt ?? write.madeAt, timeZone);
    return (
      write.answer ?? { ...write.body, id, day, timeZone, displayName: member.displayName, status: 'pending' }
    );
  });
  return { ...list, data: [...queued.reverse(), ...stored] };
}

export function useRequestsToDecide(): LoadableList<AttendanceRequest> {
  const enabled = hasRole(useMembership(), 'manager');
  return useApiList(correctionRoutes.list, { query: { status: 'pending', only: 'decidable' } }, { enabled });
}

export function useRequestDetail(id: string): Loadable<AttendanceRequestDetail> {
  return useApi(correctionRoutes.read, { params: { id } });
}

export function askForCorrection(
  body: NewAttendanceRequest,
  { inAt, zone }: { inAt: Instant; zone: string },
): Promise<'delivered' | 'pending'> {
  const id = newId();
  return submitWrite(
    correctionRoutes.ask,
    { body: { ...body, id } },
    {
      label: t('attendance.requests.queued', { day: formatDay(dayIn(inAt, zone)) }),
      subject: id,
      dependsOn: body.recordId ? [body.recordId] : [],
    },
  );
}

/** Approving covers the record as it was shown. */
export function decideRequest(
  { id, record }: AttendanceRequestDetail,
  decision: Omit<AttendanceRequestDecision, 'seen'>,
): Promise<AttendanceRequest> {
  const seen = record
    ? {
        inAt: record.inAt,
        outAt: record.outAt,
        voided: record.voided,
        flags: record.flags,
        warnings: record.warnings,
      }
    : undefined;
  return perform(correctionRoutes.decide, { params: { id }, body: { ...decision, seen } });
}
