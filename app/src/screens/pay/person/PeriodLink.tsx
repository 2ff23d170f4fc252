import type { Day } from '@gig/core/days';
import { allMinutesToPay } from '@gig/core/pay/fileColumns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupedList, ListRow } from '../../../components/GroupedList';
import { formatHours, joinFacts } from '../../../locales/format';
import { go } from '../../../navigation/go';
import { usePersonalPay } from '../../../services/pay/payroll';
import { useMembership } from '../../../stores/session';
import { formatPeriod } from '../describe';

/** Leads from a person's own week to the pay period that holds `day`. */
export function PeriodLink({ day }: { day: Day }): ReactElement {
  const { t } = useTranslation();
  const { data: pay } = usePersonalPay(useMembership().member.id, day);
  const hours = pay ? formatHours(allMinutesToPay(pay.row)) : '';
  return (
    <GroupedList>
      <ListRow
        icon="wallet-outline"
        tone="green"
        title={t('pay.person.title')}
        subtitle={
          pay &&
          joinFacts(formatPeriod(pay), t(pay.closed ? 'pay.person.paid' : 'pay.person.approved', { hours }))
        }
        onPress={() => go('time.period', { day })}
      />
    </GroupedList>
  );
}
