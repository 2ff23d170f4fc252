import type { Day } from '@gig/core/days';
import { sumMinutes } from '@gig/core/time/entries';
import { timeRoutes } from '@gig/core/time/routes';
import type {
  Decision,
  TimeEntry,
  TimeEvent,
  Timesheet,
  TimesheetPerson,
  TimesheetQuery,
} from '@gig/core/time/schemas';
import { shownForSubmission } from '@gig/core/time/weeks';
import { formatDayRange } from '../../locales/format';
import { t } from '../../locales/i18n';
import { perform, useApi, useApiList, type Loadable, type LoadableList } from '../api';
import { submitWrite } from '../queue/writes';
import type { Week } from './queries';
import { labelled, subjectsOf, type OnBehalf, type Outcome } from './writes';

export function weekSubject(memberId: string, weekStart: Day): string {
  return `${memberId}/${weekStart}`;
}

/** Goes through the queue behind the week's own writes, and fails with any of them, so it never locks half a week. */
export function submitWeek(
  { weekStart, weekEnd, entries, around }: Week,
  memberId: string,
  onBehalf?: OnBehalf,
): Outcome {
  const what = t('time.writes.submit', { week: formatDayRange(weekStart, weekEnd) });
  const seen = { ...shownForSubmission(entries), weekEnd };
  return submitWrite(
    timeRoutes.submit,
    { body: { weekStart, memberId, reason: onBehalf?.reason, seen } },
    {
      label: labelled(what, onBehalf),
      subject: weekSubject(memberId, weekStart),
      dependsOn: around.flatMap(subjectsOf),
    },
  );
}

/** Decides on exactly what was shown. The entries must share one status. */
export function decide(
  shown: readonly TimeEntry[],
  status: Decision['status'],
  comment: string,
): Promise<unknown> {
  const seen = shown[0] && { status: shown[0].status, minutes: sumMinutes(shown) };
  const withdraw = seen?.status === 'approved';
  return perform(timeRoutes.review, {
    body: { entryIds: shown.map(({ id }) => id), status, comment, seen, withdraw },
  });
}

export function useTimesheets(query: Partial<TimesheetQuery>): LoadableList<Timesheet> {
  return useApiList(timeRoutes.timesheets, { query });
}

export function useTimesheetPerson(id: string): Loadable<TimesheetPerson> {
  return useApi(timeRoutes.person, { params: { id } });
}

export function useTimeHistory(weekStart: Day, memberId: string): LoadableList<TimeEvent> {
  return useApiList(timeRoutes.history, { query: { weekStart, memberId } });
}
