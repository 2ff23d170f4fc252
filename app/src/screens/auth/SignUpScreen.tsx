import { accountRoutes } from '@gig/core/accounts/routes';
import { signUp } from '@gig/core/accounts/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { PasswordField } from '../../components/form/fields';
import { Submit } from '../../components/form/FormSheet';
import { useForm } from '../../components/form/useForm';
import { beginSession } from '../../services/account';
import { call } from '../../services/http';
import { EmailField } from './EmailField';
import { NameField } from './NameField';
import { WelcomeCard } from './WelcomeCard';

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm(signUp, { displayName: '', email: '', password: '' }, (body) =>
    call(accountRoutes.signUp, { body }).then(beginSession),
  );
  return (
    <WelcomeCard title={t('auth.signUp.title')} subtitle={t('auth.signUp.subtitle')}>
      <NameField form={form} />
      <EmailField form={form} />
      <PasswordField
        form={form}
        name="password"
        isNew
        label={t('auth.password')}
        help={t('auth.passwordHelp')}
      />
      <Submit form={form} submitLabel={t('auth.signUp.submit')} />
      <Button
        kind="plain"
        label={t('auth.signUp.toSignIn')}
        onPress={() => navigation.navigate('signIn', undefined, { pop: true })}
      />
    </WelcomeCard>
  );
}
