import { NO_BRANCH } from '@gig/core/branches/schemas';
import type { Timesheet } from '@gig/core/time/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../components/layout';
import { DataTable } from '../../../components/table/DataTable';
import { useMembers } from '../../../services/people/people';
import { useTimesheets } from '../../../services/time/timesheets';
import { opensWeek, weekColumns } from './weekColumns';

/** Hours that other branches' people submitted for these ones. Their whole weeks are somebody else's to match. */
export function GuestWeeks({ branchId }: { branchId?: string }): ReactElement | null {
  const { t } = useTranslation();
  const { data: members } = useMembers();
  const { data: submitted } = useTimesheets({ status: 'submitted', branchId });
  if (!members || !submitted) return null;
  const own = members.filter(({ homeBranchId }) => !branchId || (homeBranchId ?? NO_BRANCH) === branchId);
  const ownIds = new Set(own.map(({ id }) => id));
  const weeks = submitted.filter(({ memberId }) => !ownIds.has(memberId));
  if (weeks.length === 0) return null;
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
