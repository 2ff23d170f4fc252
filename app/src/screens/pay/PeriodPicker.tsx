import type { DayRange } from '@gig/core/fields';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Capsule } from '../../components/Capsules';
import { PickerSheet } from '../../components/PickerSheet';
import { usePayPeriods } from '../../services/pay/payroll';
import { formatPeriod, formatState } from './describe';

interface Props {
  value: DayRange;
  onChange: (period: DayRange) => void;
  /** What it reads in place of the dates. */
  label?: string;
}

export function PeriodPicker({ value, onChange, label = formatPeriod(value) }: Props): ReactElement {
  const { t } = useTranslation();
  const periods = usePayPeriods();
  const [isOpen, setOpen] = useState(false);
  const items = periods.data?.items ?? [];

  function choose([from]: string[]): void {
    const period = items.find((each) => each.from === from);
    if (period) onChange({ from: period.from, to: period.to });
  }

  return (
    <>
      <Capsule
        role="button"
        icon="calendar-outline"
        opens={t('pay.period')}
        label={label}
        selected={false}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={t('pay.period')}
          source={periods}
          options={items.map((period) => ({
            value: period.from,
            label: formatPeriod(period),
            detail: formatState(period),
          }))}
          selected={items
            .filter(({ from, to }) => from === value.from && to === value.to)
            .map(({ from }) => from)}
          onChange={choose}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
