import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { signOut } from '../../services/session/session';
import { useIsByCard, useUnsentCount } from '../../services/accounts/queries';

/** Asks first if anything is still unsent, or if only a manager could let them back in. */
export function SignOutButton({ small }: { small?: boolean }): ReactElement {
  const { t } = useTranslation();
  const count = useUnsentCount();
  const isByCard = useIsByCard();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button
        {...(small ? { kind: 'plain', size: 'small' } : { kind: 'softDanger', icon: 'log-out-outline' })}
        label={t('accounts.signOut')}
        onPress={() => (count > 0 || isByCard ? setAsking(true) : void signOut())}
      />
      {isAsking && (
        <ConfirmSheet
          danger
          title={t('settings.signOut.question')}
          message={count > 0 ? t('settings.signOut.unsent', { count }) : t('settings.signOut.allSent')}
          confirmLabel={t('accounts.signOut')}
          onConfirm={signOut}
          onClose={() => setAsking(false)}
        >
          {isByCard && <Callout tone="warning" message={t('accounts.needsNewCard')} />}
        </ConfirmSheet>
      )}
    </>
  );
}
