import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';

export function TimeScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen title={t('time.title')} />;
}
