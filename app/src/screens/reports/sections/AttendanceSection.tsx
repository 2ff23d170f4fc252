import { type AttendanceReport } from '@gig/core/reports/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyFigure } from '../../../components/KeyFigure';
import { AttendanceColumns } from '../charts';
import { ReportSection } from '../ReportSection';
import { formatPart, formatRate } from './format';
import { describeShifts, PlannedAndWorked } from './PlannedAndWorked';

export function AttendanceSection({ attendance }: { attendance: AttendanceReport }): ReactElement {
  const { t } = useTranslation();
  const { attended, expected, byBranch } = attendance;
  const hasSchedule = byBranch.length > 0;
  const across = hasSchedule ? undefined : 2;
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
      note: describeShifts(row),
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
      below={hasSchedule && <PlannedAndWorked branches={byBranch} />}
    >
      <KeyFigure
        across={across}
        icon="location-outline"
        tone="violet"
        name={t('reports.attendance.rate')}
        figure={formatRate(attendance.attendanceRate)}
        period={t('reports.attendance.rateParts', { attended, expected })}
      />
      <KeyFigure
        across={across}
        icon="alarm-outline"
        tone="orange"
        name={t('reports.attendance.late')}
        figure={String(attendance.lateArrivals)}
      />
      {hasSchedule && (
        <>
          <KeyFigure
            icon="person-remove-outline"
            tone="danger"
            name={t('reports.attendance.noShows')}
            figure={String(attendance.noShows)}
            period={t('reports.attendance.noShowsHelp')}
          />
          <KeyFigure
            icon="log-out-outline"
            tone="orange"
            name={t('reports.attendance.leftEarly')}
            figure={String(attendance.leftEarly)}
          />
        </>
      )}
    </ReportSection>
  );
}
