import { accountRoutes } from '@gig/core/accounts/routes';
import { credentials } from '@gig/core/accounts/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { PasswordField, TextField } from '../../components/form/fields';
import { Submit } from '../../components/form/FormSheet';
import { useForm } from '../../components/form/useForm';
import { beginSession } from '../../services/account';
import { call } from '../../services/http';
import { WelcomeCard } from './WelcomeCard';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm(credentials, { email: '', password: '' }, (body) =>
    call(accountRoutes.signIn, { body }).then(beginSession),
  );
  return (
    <WelcomeCard title={t('auth.signIn.title')} subtitle={t('auth.signIn.subtitle')}>
      <TextField
        form={form}
        name="email"
        label={t('auth.email')}
        icon="mail-outline"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
      />
      <PasswordField form={form} name="password" label={t('auth.password')} />
      <Submit form={form} submitLabel={t('auth.signIn.title')} />
      <Button kind="plain" label={t('auth.signIn.toSignUp')} onPress={() => navigation.navigate('signUp')} />
    </WelcomeCard>
  );
}
