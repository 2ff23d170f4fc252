import type { SignedIn } from '@gig/core/accounts/schemas';
import { CARD_PATH, wayInRoutes } from '@gig/core/people/waysIn';
import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { goToLanding } from '../../navigation/landing';
import { exchange } from '../../services/api/transport';
import { useAttempt } from '../../services/api/useAttempt';
import { serverUrl } from '../../services/device/serverUrl';
import { beginSession } from '../../services/session/session';
import { useSession } from '../../stores/session';
import { openInApp, readToken } from './linkToken';
import { WelcomeCard } from './WelcomeCard';

/** Sent with no sign-in, so that a dead card does not end the one that the device has. */
function redeemCard(token: string): Promise<SignedIn> {
  return exchange(serverUrl, null, { route: wayInRoutes.signInByCard, body: { token } }) as Promise<SignedIn>;
}

/** The scan alone signs in. It asks first only if somebody is signed in here, or the card is meant for the phone app. */
export function SignInCardScreen(): ReactElement {
  const { t } = useTranslation();
  const { from } = (useRoute().params ?? {}) as { from?: string };
  const [present] = useState(() => useSession.getState().account?.user);
  const [isDone, setDone] = useState(false);
  const { attempt, busy, error } = useAttempt();
  // The card is spent once it is redeemed, so a retry goes on from there.
  const redeemed = useRef<SignedIn>(null);
  const offersApp = Platform.OS === 'web' && from === 'app';

  function signIn(): void {
    void attempt(async () => {
      redeemed.current ??= await redeemCard(readToken());
      await beginSession(redeemed.current);
      setDone(true);
    });
  }

  const onOpened = useEffectEvent(() => !present && !offersApp && signIn());
  useEffect(() => void onOpened(), []);
  // After drawing, when the signed-in screens exist.
  useEffect(() => {
    if (isDone) goToLanding();
  }, [isDone]);

  return (
    <WelcomeCard title={t('accounts.card.title')} subtitle={t('accounts.card.subtitle')}>
      {!!error && <Callout tone="danger" message={error} />}
      {offersApp && (
        <Button
          icon="phone-portrait-outline"
          label={t('accounts.link.openApp')}
          onPress={() => openInApp(CARD_PATH)}
        />
      )}
      {present && (
        <Button
          kind={offersApp ? 'secondary' : 'primary'}
          label={t('accounts.card.stay', { name: present.displayName })}
          onPress={goToLanding}
        />
      )}
      <Button
        kind={offersApp || present ? 'secondary' : 'primary'}
        label={t(offersApp ? 'accounts.link.inBrowser' : 'accounts.card.use')}
        onPress={signIn}
        busy={busy}
      />
      {!present && <Button kind="plain" label={t('common.cancel')} onPress={goToLanding} />}
    </WelcomeCard>
  );
}
