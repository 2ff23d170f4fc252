import type { Member, OpenThings } from '@gig/core/people/schemas';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { GroupedList, ListRow } from '../../components/GroupedList';
import type { IconName } from '../../components/Icon';
import { Slot } from '../../components/Slot';
import { Loaded } from '../../components/states';
import { showToast } from '../../components/Toast';
import { formatDayRange, formatMoment } from '../../locales/format';
import { useZone } from '../../services/clock';
import { eraseMember } from '../../services/deletion/eraseMember';
import { changeMember, useOpenThings } from '../../services/people/people';
import { useSeatAdvice } from './SeatCounter';

export interface StepProps {
  member: Member;
  onDone: () => void;
  onClose: () => void;
}

function OpenList({ open }: { open: OpenThings }): ReactElement | null {
  const { t } = useTranslation();
  const zone = useZone();
  const { checkedInAt, timerStart, unapprovedWeeks, pendingLeave, leaveAhead, invites } = open;
  const dates = pendingLeave.map(({ startDate, endDate }) => formatDayRange(startDate, endDate)).join(', ');
  const row = (kind: keyof OpenThings, icon: IconName, title: string): ReactElement => (
    <ListRow
      key={kind}
      icon={icon}
      tone="neutral"
      title={title}
      subtitle={t(`people.open.outcome.${kind}`)}
    />
  );
  const rows = [
    checkedInAt &&
      row(
        'checkedInAt',
        'location-outline',
        t('people.open.checkedIn', { when: formatMoment(checkedInAt, zone) }),
      ),
    timerStart &&
      row('timerStart', 'timer-outline', t('people.open.timer', { when: formatMoment(timerStart, zone) })),
    unapprovedWeeks > 0 &&
      row('unapprovedWeeks', 'time-outline', t('people.open.weeks', { count: unapprovedWeeks })),
    dates && row('pendingLeave', 'airplane-outline', t('people.open.pendingLeave', { dates })),
    leaveAhead > 0 &&
      row('leaveAhead', 'calendar-outline', t('people.open.leaveAhead', { count: leaveAhead })),
    invites > 0 && row('invites', 'mail-outline', t('people.open.invites', { count: invites })),
  ].filter(Boolean);
  return rows.length > 0 ? <GroupedList>{rows}</GroupedList> : null;
}

function StatusSheet({
  member,
  onDone,
  onClose,
  step,
  children,
}: StepProps & PropsWithChildren<{ step: 'deactivate' | 'reactivate' }>): ReactElement {
  const { t } = useTranslation();
  const name = member.displayName;

  async function confirm(): Promise<void> {
    await changeMember(member.id, { status: step === 'deactivate' ? 'deactivated' : 'active' });
    onDone();
    showToast({ title: t(`people.${step}.done`, { name }) });
  }

  return (
    <ConfirmSheet
      danger={step === 'deactivate'}
      title={t(`people.${step}.title`, { name })}
      message={t(`people.${step}.message`)}
      confirmLabel={t(`people.${step}.action`)}
      onConfirm={confirm}
      onClose={onClose}
    >
      {children}
    </ConfirmSheet>
  );
}

export function DeactivateSheet(props: StepProps): ReactElement {
  const things = useOpenThings(props.member.id);
  return (
    <StatusSheet {...props} step="deactivate">
      <Loaded from={things}>{(open) => <OpenList open={open} />}</Loaded>
      <Slot name="people.deactivation" props={{ member: props.member }} />
    </StatusSheet>
  );
}

export function ReactivateSheet(props: StepProps): ReactElement {
  const seatAdvice = useSeatAdvice();
  return (
    <StatusSheet {...props} step="reactivate">
      {seatAdvice && <Callout tone="info" message={seatAdvice} />}
    </StatusSheet>
  );
}

export function EraseSheet({ member, onDone, onClose }: StepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      danger
      title={t('people.erase.title', { name: member.displayName })}
      message={t('people.erase.message')}
      confirmLabel={t('people.erase.action')}
      onConfirm={() => eraseMember(member.id).then(onDone)}
      onClose={onClose}
    />
  );
}
