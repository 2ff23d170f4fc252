import type { PlannedShift } from '@gig/core/calendar/shifts';
import { hasRole } from '@gig/core/permissions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Chip } from '../../components/Chip';
import { GroupedList, ListRow } from '../../components/GroupedList';
import { Column } from '../../components/layout';
import { Text } from '../../components/Text';
import { joinFacts } from '../../locales/format';
import { go } from '../../navigation/go';
import { useAttempt } from '../../services/api/useAttempt';
import { useNow } from '../../services/clock';
import { useCandidates } from '../../services/cover/finding';
import {
  requestShift,
  useAvailableShifts,
  useOwnPendingRequests,
  useShiftRequests,
} from '../../services/cover/requests';
import { useHome } from '../../services/home';
import { useMembership } from '../../stores/session';
import { describeCause } from './describe';
import { FindCoverSheet } from './FindCoverSheet';
import { RequestCard } from './RequestCard';

// What cover draws in the schedule's screens.

interface InShiftProps {
  shift: PlannedShift;
  isOnLeave: boolean;
  onClose: () => void;
}

function Offer({ shift: { id, start, end } }: { shift: PlannedShift }): ReactElement {
  const { t } = useTranslation();
  const { attempt, busy, error } = useAttempt();
  return (
    <Column gap="sm">
      {!!error && <Callout tone="danger" message={error} />}
      <Button
        guarded
        kind="soft"
        icon="swap-horizontal-outline"
        label={t('cover.requests.offer')}
        busy={busy}
        onPress={() => void attempt(() => requestShift({ shiftId: id, kind: 'offer', seen: { start, end } }))}
      />
      <Text variant="secondary">{t('cover.requests.offerHelp')}</Text>
    </Column>
  );
}

function Need({ shift, onClose }: Omit<InShiftProps, 'isOnLeave'>): ReactElement {
  const { t } = useTranslation();
  const target = { shiftId: shift.id };
  const need = useCandidates(target).data?.need;
  const [isFinding, setFinding] = useState(false);
  return (
    <>
      {!!need && need.cause !== 'offered' && (
        <Callout
          tone="warning"
          message={describeCause(need)}
          action={{ label: t('cover.find'), onPress: () => setFinding(true) }}
        />
      )}
      {isFinding && <FindCoverSheet target={target} onClose={() => setFinding(false)} onGiven={onClose} />}
    </>
  );
}

function Published({ shift, isOnLeave, onClose }: InShiftProps): ReactElement {
  const membership = useMembership();
  const requests = useShiftRequests({ only: 'pending', shiftId: shift.id }).data ?? [];
  const isOffered = requests.some(({ kind }) => kind === 'offer');
  const mayOffer =
    shift.start > useNow() && shift.memberId === membership.member.id && !isOffered && !isOnLeave;
  return (
    <>
      {hasRole(membership, 'manager') && <Need shift={shift} onClose={onClose} />}
      {requests.map((request) => (
        <RequestCard key={request.id} request={request} />
      ))}
      {mayOffer && <Offer shift={shift} />}
    </>
  );
}

export function InShift(props: InShiftProps): ReactElement | null {
  return props.shift.end > useNow() && props.shift.published ? <Published {...props} /> : null;
}

export function OfferedMark({ shift }: { shift: PlannedShift }): ReactElement | null {
  const { t } = useTranslation();
  const isOffered = useOwnPendingRequests().some(({ shiftId }) => shiftId === shift.id);
  return isOffered ? <Chip tone="warning" label={t('cover.requests.offered')} /> : null;
}

function RequestsRow({ title, tab }: { title: string; tab: string }): ReactElement | null {
  if (!title) return null;
  return (
    <GroupedList>
      <ListRow
        icon="swap-horizontal-outline"
        tone="violet"
        title={title}
        onPress={() => go('home.shiftRequests', { tab })}
      />
    </GroupedList>
  );
}

export function OwnRequests(): ReactElement {
  const { t } = useTranslation();
  const free = useAvailableShifts().data?.items.length ?? 0;
  const waiting = useOwnPendingRequests().length;
  const title = joinFacts(
    free > 0 && t('cover.requests.free', { count: free }),
    waiting > 0 && t('cover.requests.waiting', { count: waiting }),
  );
  return <RequestsRow title={title} tab={free > 0 ? 'available' : 'pending'} />;
}

export function AboveShifts(): ReactElement {
  const { t } = useTranslation();
  const count = useHome().data?.cover?.toDecide ?? 0;
  if (!hasRole(useMembership(), 'manager')) return <OwnRequests />;
  return <RequestsRow title={count > 0 ? t('cover.requests.waiting', { count }) : ''} tab="pending" />;
}
