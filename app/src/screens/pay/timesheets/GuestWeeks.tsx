import type { PayrollRow } from '@gig/core/pay/schemas';
import type { Timesheet } from '@gig/core/time/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../components/layout';
import { DataTable } from '../../../components/table/DataTable';
import { useTimesheets } from '../../../services/time/timesheets';
import { opensWeek, weekColumns } from './weekColumns';

/** Hours that other branches' people submitted for these ones. Their whole weeks are somebody else's to match. */
export function GuestWeeks({ own, branchId }: { own: PayrollRow[]; branchId?: string }): ReactElement | null {
  const { t } = useTranslation();
  const ownIds = new Set(own.map(({ memberId }) => memberId));
  const weeks = useTimesheets({ status: 'submitted', branchId }).data?.filter(
    ({ memberId }) => !ownIds.has(memberId),
  );
  if (!weeks?.length) return null;
  const { person, week, hours } = weekColumns();
  return (
    <Section title={t('pay.weeks.guests')}>
      <DataTable<Timesheet>
        {...opensWeek}
        label={t('pay.weeks.guests')}
        columns={[person, week, hours]}
        items={weeks}
      />
    </Section>
  );
}
