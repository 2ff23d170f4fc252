import { rateOf } from '@gig/core/reports/rates';
import { countedTaskStatuses, type TaskReport } from '@gig/core/reports/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyFigure } from '../../../components/KeyFigure';
import { toneOf } from '../../../theme/tones';
import { Bars } from '../charts';
import { ReportSection } from '../ReportSection';
import { formatPart, formatRate } from './format';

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
