import { findLeftOut, rates, type ColumnKey } from '@gig/core/pay/fileColumns';
import type { PayFileSettings } from '@gig/core/pay/fileSchemas';
import type { Payroll } from '@gig/core/pay/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/Callout';

/** Says so if the chosen file has no place for something that somebody is owed. */
export function FileWarnings({
  payroll,
  settings,
}: {
  payroll: Payroll;
  settings: PayFileSettings;
}): ReactElement | null {
  const { t } = useTranslation();
  const { format, columns } = settings;
  const keys: readonly ColumnKey[] =
    format === 'gusto' || format === 'adp' ? rates : columns.map(({ key }) => key);
  const leftOut = findLeftOut(keys, payroll.rows);
  if (leftOut.length === 0) return null;
  return (
    <Callout
      tone="warning"
      title={t('pay.file.leftOut', {
        columns: leftOut.map((key) => t(`pay.file.columnNames.${key}`)).join(', '),
      })}
      message={t('pay.file.leftOutHelp')}
    />
  );
}
