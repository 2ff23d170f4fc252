import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen title={t('settings.title')} />;
}
