import { leaveTypes } from '@gig/core/leave/schemas';
import { rateOf, wholePercent } from '@gig/core/reports/rates';
import {
  countedTaskStatuses,
  type AttendanceReport,
  type LeaveReport,
  type TaskReport,
  type ReportQuery,
  TimeReport,
} from '@gig/core/reports/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyFigure } from '../../components/KeyFigure';
import { formatHours } from '../../locales/format';
import { t as translate } from '../../locales/i18n';
import { go } from '../../navigation/go';
import { toneOf } from '../../theme/tones';
import { useLayout } from '../../theme/useLayout';
import { AttendanceColumns, Bars } from './charts';
import { ReportSection } from './ReportSection';

const PEOPLE_IN_CHART = 6;

function formatRate(rate: number | null): string {
  return rate === null
    ? translate('reports.dash')
    : translate('reports.percent', { percent: wholePercent(rate) });
}

function formatPart(part: number, whole: number): string {
  return whole === 0 ? translate('reports.dash') : translate('reports.partOf', { part, whole });
}

export function TaskSection({ tasks }: { tasks: TaskReport }): ReactElement {
  const { t } = useTranslation();
  const { done, total, overdue, byBranch } = tasks;
  const hasBranches = byBranch.some(({ branchId }) => branchId);
  const groups = hasBranches
    ? byBranch
    : [{ branchId: null, name: t('reports.tasks.all'), done, total, overdue }];
  const bars = countedTaskStatuses.map((status) => ({
    id: status,
    label: t(`tasks.status.${status}`),
    value: tasks.byStatus[status],
    tone: toneOf.task[status],
  }));
  const table = {
    headers: [
      t(hasBranches ? 'common.branch' : 'tasks.title'),
      t('tasks.status.done'),
      t('reports.tasks.rateColumn'),
      t('reports.tasks.overdue'),
    ],
    rows: groups
      .filter((group) => group.total > 0)
      .map((group) => () => ({
        id: group.branchId ?? '',
        name: group.name ?? t('reports.tasks.noBranch'),
        cells: [
          formatPart(group.done, group.total),
          formatRate(rateOf(group.done, group.total)),
          group.overdue,
        ],
      })),
  };
  return (
    <ReportSection
      title={t('tasks.title')}
      method={t('reports.tasks.method')}
      chartTitle={t('reports.tasks.chart')}
      chart={<Bars bars={bars} />}
      table={table}
    >
      <KeyFigure
        across={2}
        icon="checkmark-done-outline"
        tone="green"
        name={t('reports.tasks.rate')}
        figure={formatRate(tasks.completionRate)}
        period={t('reports.tasks.rateParts', { done, total })}
      />
      <KeyFigure
        across={2}
        icon="alert-circle-outline"
        tone="pink"
        name={t('reports.tasks.overdue')}
        figure={String(overdue)}
        period={t('reports.tasks.overdueHelp')}
      />
    </ReportSection>
  );
}

export function AttendanceSection({ attendance }: { attendance: AttendanceReport }): ReactElement {
  const { t } = useTranslation();
  const { attended, expected } = attendance;
  const table = {
    headers: [
      t('reports.person'),
      t('reports.attendance.daysColumn'),
      t('reports.attendance.lateColumn'),
      t('reports.attendance.missingColumn'),
    ],
    rows: attendance.byMember.map((row) => () => ({
      id: row.memberId,
      name: row.displayName,
      cells: [formatPart(row.attended, row.expected), row.lateArrivals, row.missingCheckOuts],
    })),
  };
  return (
    <ReportSection
      title={t('attendance.title')}
      method={t('reports.attendance.method')}
      chartTitle={t('reports.attendance.chart')}
      chart={<AttendanceColumns periods={attendance.byPeriod} />}
      table={table}
    >
      <KeyFigure
        across={2}
        icon="location-outline"
        tone="violet"
        name={t('reports.attendance.rate')}
        figure={formatRate(attendance.attendanceRate)}
        period={t('reports.attendance.rateParts', { attended, expected })}
      />
      <KeyFigure
        across={2}
        icon="alarm-outline"
        tone="orange"
        name={t('reports.attendance.late')}
        figure={String(attendance.lateArrivals)}
      />
    </ReportSection>
  );
}

export function TimeSection({
  time,
  attendance,
  query,
}: {
  query: ReportQuery;
  time: TimeReport;
  attendance?: AttendanceReport;
}): ReactElement {
  const { t } = useTranslation();
  const across = useLayout().isPhone || attendance ? undefined : 3;
  const missingOf = new Map(attendance?.byMember.map((row) => [row.memberId, row.missingCheckOuts]));
  const bars = [...time.byMember]
    .sort((a, b) => b.minutes - a.minutes)
    .slice(0, PEOPLE_IN_CHART)
    .map(({ memberId, displayName, minutes }) => ({
      id: memberId,
      label: displayName,
      value: minutes,
      shown: formatHours(minutes),
    }));
  const rows = time.byMember.map((row) => () => {
    const looseEnds = [
      ['unsubmitted', row.unsubmittedWeeks],
      ['unapproved', row.unapprovedWeeks],
      ['missing', missingOf.get(row.memberId) ?? 0],
    ] as const;
    return {
      id: row.memberId,
      name: row.displayName,
      note: looseEnds
        .flatMap(([kind, count]) => (count > 0 ? t(`reports.time.${kind}Note`, { count }) : []))
        .join(', '),
      cells: [formatHours(row.minutes), formatHours(row.approvedMinutes)],
    };
  });
  const headers = [t('reports.person'), t('reports.time.hoursColumn'), t('reports.time.approvedColumn')];
  return (
    <ReportSection
      title={t('time.title')}
      method={t('reports.time.method')}
      chartTitle={t('reports.time.chart')}
      chart={<Bars bars={bars} />}
      table={{ headers, rows }}
    >
      <KeyFigure
        icon="time-outline"
        across={across}
        tone="blue"
        name={t('reports.time.hours')}
        figure={formatHours(time.totalMinutes)}
        period={t('reports.time.approved', { hours: formatHours(time.approvedMinutes) })}
      />
      <KeyFigure
        icon="create-outline"
        across={across}
        tone="yellow"
        name={t('reports.time.unsubmitted')}
        figure={String(time.unsubmittedWeeks)}
        onPress={() => go('time.review', { status: 'draft', ...query })}
        period={t('reports.time.perPerson')}
      />
      <KeyFigure
        icon="hourglass-outline"
        across={across}
        tone="violet"
        name={t('reports.time.unapproved')}
        figure={String(time.unapprovedWeeks)}
        onPress={() => go('time.review', { status: 'submitted', ...query })}
        period={t('reports.time.perPerson')}
      />
      {attendance && (
        <KeyFigure
          icon="log-out-outline"
          tone="pink"
          name={t('reports.attendance.missing')}
          figure={String(attendance.missingCheckOuts)}
          period={t('reports.time.missingHelp')}
        />
      )}
    </ReportSection>
  );
}

export function LeaveSection({ leave }: { leave: LeaveReport }): ReactElement {
  const { t } = useTranslation();
  const bars = leaveTypes.map((type) => ({
    id: type,
    label: t(`reports.leave.types.${type}`),
    value: leave.byType[type],
  }));
  const rows = leave.byMember.map(({ memberId, displayName, days, byType }) => () => ({
    id: memberId,
    name: displayName,
    note: bars
      .flatMap(({ id, label }) =>
        byType[id] > 0 ? t('reports.leave.typeNote', { type: label, days: byType[id] }) : [],
      )
      .join(', '),
    cells: [days],
  }));
  return (
    <ReportSection
      title={t('leave.title')}
      method={t('reports.leave.method')}
      chartTitle={t('reports.leave.chart')}
      chart={<Bars bars={bars} />}
      table={{ headers: [t('reports.person'), t('reports.leave.daysColumn')], rows }}
    >
      <KeyFigure
        across={2}
        icon="calendar-outline"
        tone="green"
        name={t('reports.leave.days')}
        figure={String(leave.totalDays)}
      />
      <KeyFigure
        across={2}
        icon="people-outline"
        tone="yellow"
        name={t('reports.leave.people')}
        figure={String(leave.byMember.length)}
      />
    </ReportSection>
  );
}
