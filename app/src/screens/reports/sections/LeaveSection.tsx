import { leaveTypes } from '@gig/core/leave/schemas';
import { type LeaveReport } from '@gig/core/reports/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyFigure } from '../../../components/KeyFigure';
import { Bars } from '../charts';
import { ReportSection } from '../ReportSection';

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
