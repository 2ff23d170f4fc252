import { mayDecideFor } from '@gig/core/permissions';
import { sumMinutes } from '@gig/core/time/entries';
import type { TimeEntry, Timesheet, TimesheetPerson } from '@gig/core/time/schemas';
import { isSubmittable } from '@gig/core/time/weeks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/Toast';
import { formatHours } from '../../../locales/format';
import { useScreenParams } from '../../../navigation/go';
import { useUnsentWrites } from '../../../services/queue/writes';
import { type Week } from '../../../services/time/queries';
import { decide, useTimesheets, weekSubject } from '../../../services/time/timesheets';
import { useMembership } from '../../../stores/session';
import { FooterButtons } from '../week/FooterButtons';
import { WeekStepSheet } from '../week/WeekStepSheet';
import { SubmitSheet } from '../week/SubmitSheet';
import { formatWeek } from '../weeks';

/** A step that was begun, with the week as it was shown at the press. */
export interface ReviewStep {
  kind: 'approve' | 'reject' | 'withdraw' | 'submit';
  week: Week;
}

function entriesFor({ kind, week }: ReviewStep): TimeEntry[] {
  if (kind === 'submit') return week.entries.filter(isSubmittable);
  return week.entries.filter(({ status }) => status === (kind === 'withdraw' ? 'approved' : 'submitted'));
}

interface Props {
  person: TimesheetPerson;
  week: Week;
  onBegin: (step: ReviewStep) => void;
}

function useNextToApprove(person: TimesheetPerson, week: Week): Timesheet | undefined {
  const { data: waiting } = useTimesheets({ status: 'submitted' });
  return waiting?.find(({ memberId, weekStart }) => memberId !== person.id || weekStart !== week.weekStart);
}

export function ReviewButtons({ person, week, onBegin }: Props): ReactElement {
  const { t } = useTranslation();
  const membership = useMembership();
  const next = useNextToApprove(person, week);
  const [, setParams] = useScreenParams<'time.person'>();
  const subjects = [weekSubject(person.id, week.weekStart), ...week.entries.map(({ groupId }) => groupId)];
  const isSyncing = useUnsentWrites().some(
    ({ state, subject = '' }) => state === 'pending' && subjects.includes(subject),
  );
  const mayDecide = week.entries.every(({ branchId }) => mayDecideFor(membership, person, branchId));
  const has = (kind: ReviewStep['kind']): boolean => entriesFor({ kind, week }).length > 0;
  const step = (
    kind: ReviewStep['kind'],
  ): { label: string; onPress: () => void; disabled: boolean; guarded: true } => ({
    guarded: true,
    label: t(kind === 'submit' ? 'time.submit.forOther' : `time.review.${kind}.action`),
    onPress: () => onBegin({ kind, week }),
    disabled: !mayDecide || week.isPartial || (isSyncing && kind !== 'submit'),
  });

  return (
    <>
      {(!mayDecide || isSyncing) && (
        <Text variant="secondary" center>
          {t(mayDecide ? 'time.review.awaitingSync' : 'time.review.ownWeek')}
        </Text>
      )}
      <FooterButtons>
        {has('approve') && <Button kind="softDanger" {...step('reject')} />}
        {has('approve') && <Button {...step('approve')} />}
        {!has('approve') && has('withdraw') && <Button kind="softDanger" {...step('withdraw')} />}
        {!has('approve') && has('submit') && <Button kind="soft" {...step('submit')} />}
        {!has('approve') && !(has('withdraw') && has('submit')) && next && (
          <Button
            label={t('time.review.next')}
            spokenLabel={t('time.review.nextOf', { name: next.displayName })}
            icon="arrow-forward"
            guarded
            onPress={() => setParams({ memberId: next.memberId, week: next.weekStart })}
          />
        )}
      </FooterButtons>
    </>
  );
}

export function hasReviewSteps(week: Week): boolean {
  return week.entries.some(({ end, held }) => end !== null && !held);
}

interface SheetProps {
  person: TimesheetPerson;
  step: ReviewStep;
  onClose: () => void;
}

export function ReviewSheet({ person, step, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { kind, week } = step;
  if (kind === 'submit') return <SubmitSheet person={person} week={week} onClose={onClose} />;
  const entries = entriesFor(step);
  return (
    <WeekStepSheet
      title={t(`time.review.${kind}.title`, { hours: formatHours(sumMinutes(entries)) })}
      subtitle={`${person.displayName} · ${formatWeek(week.weekStart)}`}
      message={t(`time.review.${kind}.message`)}
      confirmLabel={t(`time.review.${kind}.confirm`)}
      danger={kind !== 'approve'}
      asks={kind === 'withdraw' ? 'comment' : 'optionalComment'}
      onConfirm={async (comment) => {
        await decide(entries, kind === 'approve' ? 'approved' : 'rejected', comment);
        showToast({ title: t(`time.review.${kind}.done`) });
      }}
      onClose={onClose}
    />
  );
}
