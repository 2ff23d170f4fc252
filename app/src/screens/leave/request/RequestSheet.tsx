import { standingStatuses } from '@gig/core/leave/rules';
import type { LeaveDetail } from '@gig/core/leave/schemas';
import { hasRole, mayDecideFor } from '@gig/core/permissions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/Callout';
import { Chip } from '../../../components/Chip';
import { Column, Row } from '../../../components/layout';
import { Sheet } from '../../../components/Sheet';
import { Slot } from '../../../components/Slot';
import { Loaded } from '../../../components/states';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/Toast';
import { useAttempt } from '../../../services/api/useAttempt';
import { joinFacts } from '../../../locales/format';
import { useToday } from '../../../services/clock';
import { changeStatus, useRequest } from '../../../services/leave/requests';
import { useMembership } from '../../../stores/session';
import { RequestBalances } from '../allowances/Balances';
import { CoverFacts } from './CoverFacts';
import { describeDays, describeHalf, describeSpan, lookOfType } from '../describe';
import { History } from './History';
import { ApprovalActions, CancelAction, CommentInput, VerdictButtons, type Verdict } from './RequestActions';
import { describeDecision, describeLeaving, StatusChip } from './RequestCard';

function RequestFacts({ request, isDecider }: { request: LeaveDetail; isDecider: boolean }): ReactElement {
  const { t } = useTranslation();
  const stands = standingStatuses.includes(request.status);
  const decision = describeDecision(request);
  const leaving = describeLeaving(request);
  const needsCover = stands && isDecider && !leaving;
  return (
    <Column gap="sm">
      <Text variant="rowTitle">
        {joinFacts(describeSpan(request, useToday()), request.halfDayPart && describeHalf(request))}
      </Text>
      <Row wrap>
        <StatusChip status={request.status} />
        <Chip label={t(`leave.typeNames.${request.type}`)} icon={lookOfType[request.type].icon} />
        <Chip label={describeDays(request.days)} icon="time-outline" />
      </Row>
      {!!leaving && <Callout tone="info" message={leaving} />}
      {!!request.reason && <Text>{request.reason}</Text>}
      {!!decision && (
        <Column gap="none">
          <Text variant="label">{decision}</Text>
          {!!request.comment && <Text selectable>{request.comment}</Text>}
        </Column>
      )}
      {stands && <RequestBalances request={request} />}
      {needsCover && <CoverFacts requestId={request.id} />}
      {needsCover && <Slot name="leave.cover" props={{ request }} />}
      <History steps={request.history} />
    </Column>
  );
}

/** One request, live, with what its reader may do about it. */
export function RequestSheet({ id, onClose }: { id: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const membership = useMembership();
  const read = useRequest(id);
  const { attempt, busy, error } = useAttempt();
  const [comment, setComment] = useState('');
  const request = read.data;
  const isOwn = request?.memberId === membership.member.id;
  // Whoever can read somebody else's request oversees them.
  const isDecider = isOwn ? mayDecideFor(membership, membership.member) : hasRole(membership, 'manager');
  const isPending = request?.status === 'pending';

  function settle(seen: LeaveDetail, status: Verdict | 'cancelled'): void {
    void attempt(async () => {
      await changeStatus(seen, status, comment);
      onClose();
      showToast({ title: t(`leave.sheet.done.${status}`) });
    });
  }

  const canAct = isPending || (isDecider && request?.status === 'approved');
  const footer = request && (canAct || !!error) && (
    <>
      {!!error && <Callout tone="danger" message={error} />}
      {isPending && isDecider && (
        <>
          <CommentInput value={comment} onChange={setComment} />
          <VerdictButtons disabled={busy} onPress={(verdict) => settle(request, verdict)} />
        </>
      )}
      {isPending && isOwn && (
        <CancelAction request={request} busy={busy} onCancel={() => settle(request, 'cancelled')} />
      )}
      {isDecider && request.status === 'approved' && <ApprovalActions request={request} />}
    </>
  );

  return (
    <Sheet
      title={request && !isOwn ? request.displayName : t('leave.sheet.title')}
      dirty={isPending && comment !== ''}
      footer={footer}
      onClose={onClose}
    >
      <Loaded from={read}>{(loaded) => <RequestFacts request={loaded} isDecider={isDecider} />}</Loaded>
    </Sheet>
  );
}
