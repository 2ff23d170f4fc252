import { accountRoutes } from '@gig/core/accounts/routes';
import { signUp } from '@gig/core/accounts/schemas';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { PasswordField } from '../../components/form/fields';
import { Submit } from '../../components/form/FormSheet';
import { useForm } from '../../components/form/useForm';
import { useAccountApi } from '../../services/api/useAccountApi';
import { beginSession } from '../../services/session/session';
import { call } from '../../services/api/http';
import { dropInvite } from '../../services/session/pendingInvite';
import { usePendingInvite } from '../../stores/pendingInvite';
import { EmailField } from './EmailField';
import { InviteCodeField } from './InviteCodeField';
import { NameField } from './NameField';
import { WelcomeCard } from './WelcomeCard';

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const needsInvite = !!useAccountApi(accountRoutes.signInOptions).data?.needsInvite;
  const linked = usePendingInvite((invite) => invite.code);
  const form = useForm(signUp, { displayName: '', email: '', password: '' }, async (body) => {
    const signedIn = await call(accountRoutes.signUp, { body });
    // They have joined with it, so Join has nothing left to do.
    if (body.code) dropInvite();
    await beginSession(signedIn);
  });
  const { setValue } = form;
  useEffect(() => {
    setValue('code', needsInvite ? (linked ?? '') : undefined);
  }, [needsInvite, linked, setValue]);

  return (
    <WelcomeCard
      title={t('accounts.signUp.title')}
      subtitle={t(needsInvite ? 'accounts.signUp.invitedOnly' : 'accounts.signUp.subtitle')}
    >
      {needsInvite && <InviteCodeField form={form} />}
      <NameField form={form} />
      <EmailField form={form} />
      <PasswordField
        form={form}
        name="password"
        isNew
        label={t('accounts.password')}
        help={t('accounts.passwordHelp')}
      />
      <Submit form={form} submitLabel={t('accounts.signUp.submit')} />
      <Button
        kind="plain"
        label={t('accounts.signUp.toSignIn')}
        onPress={() => navigation.navigate('signIn', undefined, { pop: true })}
      />
    </WelcomeCard>
  );
}
