import { accountRoutes } from '@gig/core/accounts/routes';
import { credentials } from '@gig/core/accounts/schemas';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { PasswordField } from '../../components/form/fields';
import { Submit } from '../../components/form/FormSheet';
import { useForm } from '../../components/form/useForm';
import { Column } from '../../components/layout';
import { Text } from '../../components/Text';
import { useAccountApi } from '../../services/api/useAccountApi';
import { beginSession } from '../../services/session/session';
import { call } from '../../services/api/http';
import { EmailField } from './EmailField';
import { LinkRequestSheet } from './LinkRequestSheet';
import { WelcomeCard } from './WelcomeCard';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: options } = useAccountApi(accountRoutes.signInOptions);
  const [linkWanted, setLinkWanted] = useState<{ email: string; forgotPassword: boolean } | null>(null);
  const form = useForm(credentials, { email: '', password: '' }, (body) =>
    call(accountRoutes.signIn, { body }).then(beginSession),
  );
  const askForLink = (forgotPassword: boolean): void =>
    setLinkWanted({ email: form.getValues('email'), forgotPassword });
  const lacksMail = options?.sendsMail === false;

  return (
    <WelcomeCard title={t('accounts.signIn.title')} subtitle={t('accounts.signIn.subtitle')}>
      <EmailField form={form} />
      <PasswordField form={form} name="password" label={t('accounts.password')} />
      <Submit form={form} submitLabel={t('accounts.signIn.title')} />
      {!lacksMail && (
        <Button
          kind="secondary"
          icon="mail-outline"
          label={t('accounts.signIn.byLink')}
          onPress={() => askForLink(false)}
        />
      )}
      <Column gap="none">
        {!lacksMail && (
          <Button kind="plain" label={t('accounts.signIn.forgot')} onPress={() => askForLink(true)} />
        )}
        <Button
          kind="plain"
          label={t('accounts.signIn.toSignUp')}
          onPress={() => navigation.navigate('signUp')}
        />
      </Column>
      {lacksMail && (
        <Text variant="secondary" center>
          {t('accounts.signIn.noLinks')}
        </Text>
      )}
      {linkWanted && <LinkRequestSheet {...linkWanted} onClose={() => setLinkWanted(null)} />}
    </WelcomeCard>
  );
}
