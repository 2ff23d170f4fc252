import { Refusal } from '@gig/core/errors';
import { sumMinutes } from '@gig/core/time/entries';
import type { TimesheetPerson } from '@gig/core/time/schemas';
import { isSubmittable } from '@gig/core/time/weeks';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/Callout';
import { showToast } from '../../../components/Toast';
import { formatHours } from '../../../locales/format';
import { useUnsentWrites } from '../../../services/queue/writes';
import { useWeek, type Week } from '../../../services/time/queries';
import { submitWeek } from '../../../services/time/timesheets';
import { useMembership } from '../../../stores/session';
import { countWithNoHours } from './dayLines';
import { onBehalfOf, WeekStepSheet } from './WeekStepSheet';
import { formatWeek } from '../weeks';

interface Props {
  person: TimesheetPerson;
  /** As it was shown at the press. */
  week: Week;
  onClose: () => void;
}

export function SubmitSheet({ person, week: atPress, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  // The figure holds still under the finger, and follows the week only once the person is told that it changed.
  const [wasRefused, setRefused] = useState(false);
  const live = useWeek(atPress.weekStart, person.id).data;
  const week = (wasRefused && live) || atPress;
  const isOwn = useMembership().member.id === person.id;
  const hasRefused = useUnsentWrites().some(
    ({ state, events }) => state === 'failed' && events.includes('time.changed'),
  );
  const unlogged = countWithNoHours(week);
  const hours = formatHours(sumMinutes(week.entries.filter(isSubmittable)));

  async function submit(reason: string): Promise<void> {
    const outcome = await submitWeek(week, person.id, onBehalfOf(person, isOwn, reason)).catch(
      (error: unknown) => {
        if (error instanceof Refusal) setRefused(true);
        throw error;
      },
    );
    showToast({
      title: t('time.submit.done'),
      message: outcome === 'pending' ? t('time.form.savedHere') : undefined,
    });
  }

  return (
    <WeekStepSheet
      title={t('time.submit.title')}
      subtitle={formatWeek(week.weekStart)}
      message={
        isOwn
          ? t('time.submit.message', { hours })
          : t('time.submit.messageForOther', { hours, name: person.displayName })
      }
      confirmLabel={t('time.submit.confirm')}
      asks={isOwn ? undefined : 'reason'}
      onConfirm={submit}
      onClose={onClose}
    >
      {week.entries.some(({ end, held }) => end === null || held) && (
        <Callout tone="warning" message={t('time.submit.leftOut')} />
      )}
      {unlogged > 0 && <Callout tone="warning" message={t('time.submit.unlogged', { count: unlogged })} />}
      {hasRefused && <Callout tone="warning" message={t('time.submit.refused')} />}
    </WeekStepSheet>
  );
}
