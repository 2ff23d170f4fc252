import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen title={t('reports.title')} />;
}
