import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';

export function PeopleScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen title={t('people.title')} />;
}
