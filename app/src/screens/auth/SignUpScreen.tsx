import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WelcomeCard } from './WelcomeCard';

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation();
  return <WelcomeCard title={t('auth.signUp.title')} />;
}
