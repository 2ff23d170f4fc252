import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Skeleton } from '../../components/states';
import { refreshAccount, signOut } from '../../services/session/session';
import { useAttempt } from '../../services/api/useAttempt';
import { useAccountWatch } from '../../services/accounts/queries';
import { useConnection } from '../../stores/connection';
import { WelcomeCard } from './WelcomeCard';

/** The device has a sign-in, but has yet to learn whose it is. */
export function OpeningScreen(): ReactElement {
  const { t } = useTranslation();
  const trouble = useConnection((connection) => connection.trouble);
  const { attempt, busy } = useAttempt();
  useAccountWatch();
  return (
    <WelcomeCard title={t('accounts.opening.title')}>
      {trouble ? (
        <>
          <Callout tone="warning" icon="cloud-offline-outline" message={t(`common.errors.${trouble.kind}`)} />
          <Button label={t('common.retry')} onPress={() => void attempt(refreshAccount)} busy={busy} />
          <Button kind="plain" label={t('accounts.signOut')} onPress={() => void signOut()} />
        </>
      ) : (
        <Skeleton rows={2} />
      )}
    </WelcomeCard>
  );
}
