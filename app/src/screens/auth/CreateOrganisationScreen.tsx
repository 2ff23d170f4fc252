import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WelcomeCard } from './WelcomeCard';

export function CreateOrganisationScreen(): ReactElement {
  const { t } = useTranslation();
  return <WelcomeCard title={t('auth.create.title')} />;
}
