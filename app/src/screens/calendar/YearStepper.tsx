import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Stepper } from '../../components/Stepper';

export function YearStepper({
  year,
  onChange,
}: {
  year: number;
  onChange: (year: number) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Stepper
      title={String(year)}
      previousLabel={t('calendar.previousYear')}
      nextLabel={t('calendar.nextYear')}
      onStep={(direction) => onChange(year + direction)}
    />
  );
}
