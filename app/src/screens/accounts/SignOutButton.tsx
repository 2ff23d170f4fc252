import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { signOut } from '../../services/session/session';
import { useUnsentCount } from '../../services/accounts/queries';

/** Asks first if anything is still unsent. */
export function SignOutButton({ small }: { small?: boolean }): ReactElement {
  const { t } = useTranslation();
  const count = useUnsentCount();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button
        {...(small ? { kind: 'plain', size: 'small' } : { kind: 'softDanger', icon: 'log-out-outline' })}
        label={t('accounts.signOut')}
        onPress={() => (count > 0 ? setAsking(true) : void signOut())}
      />
      {isAsking && (
        <ConfirmSheet
          danger
          title={t('settings.signOut.question')}
          message={count > 0 ? t('settings.signOut.unsent', { count }) : t('settings.signOut.allSent')}
          confirmLabel={t('accounts.signOut')}
          onConfirm={signOut}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
