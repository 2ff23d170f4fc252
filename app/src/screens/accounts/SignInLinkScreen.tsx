import { accountRoutes } from '@gig/core/accounts/routes';
import { LINK_PATH, passwordChange, profile, type SignedInByLink } from '@gig/core/accounts/schemas';
import { useRoute } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { PasswordField } from '../../components/form/fields';
import { Submit } from '../../components/form/FormSheet';
import { useForm } from '../../components/form/useForm';
import { goToLanding } from '../../navigation/landing';
import { beginSession } from '../../services/session/session';
import { perform } from '../../services/api';
import { useAttempt } from '../../services/api/useAttempt';
import { verifyLink } from '../../services/accounts/queries';
import { useSession } from '../../stores/session';
import { openInApp, readToken } from './linkToken';
import { NameField } from './NameField';
import { WelcomeCard } from './WelcomeCard';

type Step = 'tap' | 'name' | 'passwordEnded' | 'passwordForgotten' | 'done';

/** Opening the link uses nothing up, since mail scanners open links too. */
function Tap({ onSignedIn }: { onSignedIn: (next: Step) => void }): ReactElement {
  const { t } = useTranslation();
  const { from, then } = (useRoute().params ?? {}) as { from?: string; then?: string };
  const present = useSession(({ account }) => account?.user.email ?? account?.user.displayName);
  const { attempt, busy, error } = useAttempt();
  // The link is spent once it is verified, so a retry goes on from there.
  const verified = useRef<SignedInByLink>(null);
  const offersApp = Platform.OS === 'web' && from === 'app';

  async function signIn(): Promise<void> {
    const answer = verified.current ?? (await verifyLink(readToken()));
    verified.current = answer;
    await beginSession(answer);
    if (answer.isNew) onSignedIn('name');
    else if (answer.passwordEnded) onSignedIn('passwordEnded');
    else onSignedIn(then === 'password' ? 'passwordForgotten' : 'done');
  }

  const openApp = (): void => openInApp(then === 'password' ? `${LINK_PATH}?then=password` : LINK_PATH);

  return (
    <WelcomeCard title={t('accounts.link.title')} subtitle={t('accounts.link.subtitle')}>
      {!!present && !busy && !error && (
        <Callout tone="info" message={t('accounts.link.replaces', { email: present })} />
      )}
      {!!error && <Callout tone="danger" message={error} />}
      {offersApp && (
        <Button icon="phone-portrait-outline" label={t('accounts.link.openApp')} onPress={openApp} />
      )}
      <Button
        kind={offersApp ? 'secondary' : 'primary'}
        label={t(offersApp ? 'accounts.link.inBrowser' : 'accounts.signIn.title')}
        onPress={() => void attempt(signIn)}
        busy={busy}
      />
      <Button kind="plain" label={t('common.cancel')} onPress={goToLanding} />
    </WelcomeCard>
  );
}

function AskName({ onDone }: { onDone: () => void }): ReactElement {
  const { t } = useTranslation();
  const form = useForm(profile, { displayName: '' }, (body) =>
    perform(accountRoutes.changeProfile, { body }).then(onDone),
  );
  return (
    <WelcomeCard title={t('accounts.link.nameTitle')} subtitle={t('accounts.link.nameSubtitle')}>
      <NameField form={form} />
      <Submit form={form} submitLabel={t('accounts.link.continue')} />
    </WelcomeCard>
  );
}

function OfferPassword({ reason, onDone }: { reason: string; onDone: () => void }): ReactElement {
  const { t } = useTranslation();
  const form = useForm(passwordChange.pick({ password: true }), { password: '' }, (body) =>
    perform(accountRoutes.changePassword, { body }).then(onDone),
  );
  return (
    <WelcomeCard title={t('accounts.link.passwordTitle')} subtitle={reason}>
      <PasswordField
        form={form}
        name="password"
        isNew
        label={t('accounts.newPassword')}
        help={t('accounts.passwordHelp')}
      />
      <Submit form={form} submitLabel={t('accounts.savePassword')} />
      <Button kind="plain" label={t('accounts.link.notNow')} onPress={onDone} />
    </WelcomeCard>
  );
}

export function SignInLinkScreen(): ReactElement | null {
  const { t } = useTranslation();
  const [step, setStep] = useState<Step>('tap');
  // After drawing, when the signed-in screens exist.
  useEffect(() => {
    if (step === 'done') goToLanding();
  }, [step]);

  const finish = (): void => setStep('done');
  if (step === 'done') return null;
  if (step === 'tap') return <Tap onSignedIn={setStep} />;
  if (step === 'name') return <AskName onDone={finish} />;
  return <OfferPassword reason={t(`accounts.link.${step}`)} onDone={finish} />;
}
