import { maySee } from '@gig/core/permissions';
import type { TimesheetPerson } from '@gig/core/time/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/Screen';
import { Loaded, NotLoaded } from '../../../components/states';
import { useScreenParams } from '../../../navigation/go';
import { useWeek } from '../../../services/time/queries';
import { useTimesheetPerson } from '../../../services/time/timesheets';
import { useMembership } from '../../../stores/session';
import { EntrySheet, type EntryStart } from '../entry/EntrySheet';
import { hasReviewSteps, ReviewButtons, ReviewSheet, type ReviewStep } from './ReviewActions';
import { WeekDays } from '../week/WeekDays';
import { WeekHistory } from '../week/WeekHistory';
import { useLikelyDay, useWeekStart } from '../weeks';
import { WeekNotices, WeekSummary } from '../week/WeekSummary';

function PersonWeek({ person }: { person: TimesheetPerson }): ReactElement {
  const { t } = useTranslation();
  const membership = useMembership();
  const [params, setParams] = useScreenParams<'time.person'>();
  const weekStart = useWeekStart(params.week);
  const likelyDay = useLikelyDay(weekStart);
  const week = useWeek(weekStart, person.id);
  const [editing, setEditing] = useState<EntryStart | null>(null);
  const [step, setStep] = useState<ReviewStep | null>(null);

  // For somebody who only covered at their branch, a manager sees those hours and adds none.
  const mayAdd = maySee(membership, person);
  return (
    <Screen
      title={person.displayName}
      subtitle={person.status === 'deactivated' ? t('time.review.left') : undefined}
      action={mayAdd ? { label: t('time.add'), onPress: () => setEditing({ date: likelyDay }) } : undefined}
      footer={
        week.data &&
        hasReviewSteps(week.data) && <ReviewButtons person={person} week={week.data} onBegin={setStep} />
      }
    >
      <WeekSummary
        memberId={person.id}
        weekStart={weekStart}
        week={week.data}
        onChange={(next) => setParams({ week: next })}
      />
      <Loaded from={week}>
        {(data) => (
          <>
            <WeekNotices week={data} isOwn={person.id === membership.member.id} />
            <WeekDays memberId={person.id} week={data} mayAdd={mayAdd} onOpen={setEditing} />
          </>
        )}
      </Loaded>
      <WeekHistory memberId={person.id} weekStart={weekStart} />
      {editing && <EntrySheet {...editing} person={person} onClose={() => setEditing(null)} />}
      {step && <ReviewSheet person={person} step={step} onClose={() => setStep(null)} />}
    </Screen>
  );
}

export function PersonWeekScreen(): ReactElement {
  const { t } = useTranslation();
  const [{ memberId }] = useScreenParams<'time.person'>();
  const { data: person, error, retry } = useTimesheetPerson(memberId);
  if (person) return <PersonWeek key={person.id} person={person} />;
  return (
    <Screen title={t('time.review.title')}>
      <NotLoaded error={error} retry={retry} />
    </Screen>
  );
}
