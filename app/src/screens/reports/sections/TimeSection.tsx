import { type AttendanceReport, type ReportQuery, TimeReport } from '@gig/core/reports/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyFigure } from '../../../components/KeyFigure';
import { formatHours } from '../../../locales/format';
import { go } from '../../../navigation/go';
import { useLayout } from '../../../theme/useLayout';
import { Bars } from '../charts';
import { ReportSection } from '../ReportSection';
import { Table } from '../Table';

const PEOPLE_IN_CHART = 6;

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
  const byBranch = {
    label: t('reports.time.byBranch'),
    headers: [t('common.branch'), ...headers.slice(1)],
    rows: time.byBranch.map(({ branchId, name, minutes, approvedMinutes }) => () => ({
      id: branchId ?? '',
      name: name ?? t('people.noBranch'),
      cells: [formatHours(minutes), formatHours(approvedMinutes)],
    })),
  };
  return (
    <ReportSection
      title={t('time.title')}
      method={t('reports.time.method')}
      chartTitle={t('reports.time.chart')}
      chart={<Bars bars={bars} />}
      table={{ headers, rows }}
      below={!query.branchId && time.byBranch.some(({ branchId }) => branchId) && <Table {...byBranch} />}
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
