import type { Timesheet, TimesheetQuery, TimeStatus } from '@gig/core/time/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, type FrameProps } from '../../../components/Screen';
import { EmptyState, Loaded } from '../../../components/states';
import type { TableColumn } from '../../../components/table/columns';
import { DataTable } from '../../../components/table/DataTable';
import { useTimesheets } from '../../../services/time/timesheets';
import { opensWeek, weekColumns } from './weekColumns';

interface Props extends FrameProps {
  status: TimeStatus;
  query: Pick<TimesheetQuery, 'branchId' | 'from' | 'to'>;
}

export function WeeksByStatus({ status, query, children, ...frame }: Props): ReactElement {
  const { t } = useTranslation();
  // With a report's range it lists what that report counted, where rejected hours are not submitted either.
  const list = useTimesheets({ ...query, status: query.from && status === 'draft' ? 'unsubmitted' : status });
  const { person, week, hours } = weekColumns();
  const days: TableColumn<Timesheet> = {
    key: 'days',
    title: t('pay.weeks.days'),
    figure: (sheet) => sheet.days,
    text: (sheet) => String(sheet.days),
  };
  return (
    <Screen {...frame}>
      {children}
      <Loaded from={list}>
        {(weeks) =>
          weeks.length === 0 ? (
            <EmptyState
              icon="checkmark-done-outline"
              tone="orange"
              hint={t(`time.review.empty.${status}`)}
              action={frame.action}
            />
          ) : (
            <DataTable<Timesheet>
              {...opensWeek}
              label={t(`time.review.tabs.${status}`)}
              // A total of some pages would pass for the total of all.
              columns={[person, week, days, list.hasMore ? { ...hours, total: undefined } : hours]}
              items={weeks}
              onEndReached={list.hasMore ? list.loadMore : undefined}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
