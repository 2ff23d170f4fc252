import { accountRoutes } from '@gig/core/accounts/routes';
import { LINK_MINUTES, linkRequest } from '@gig/core/accounts/schemas';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Submit } from '../../components/form/FormSheet';
import { useForm } from '../../components/form/useForm';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { call } from '../../services/api/http';
import { holdInviteFor } from '../../services/session/pendingInvite';
import { EmailField } from './EmailField';

interface Props {
  email: string;
  forgotPassword: boolean;
  onClose: () => void;
}

export function LinkRequestSheet({ email, forgotPassword, onClose }: Props): ReactElement | null {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [sentTo, setSentTo] = useState<string | null>(null);
  const form = useForm(linkRequest.pick({ email: true }), { email }, async (typed) => {
    await call(accountRoutes.requestLink, {
      body: { ...typed, forgotPassword, fromApp: Platform.OS !== 'web' },
    });
    await holdInviteFor(typed.email);
    setSentTo(typed.email);
  });

  // On a phone the link's own screen opens over Sign in, and a sheet would cover it.
  if (!isFocused) return null;
  const footer = sentTo ? (
    <Button kind="secondary" label={t('accounts.request.again')} onPress={() => setSentTo(null)} />
  ) : (
    <Submit form={form} submitLabel={t('accounts.request.submit')} />
  );
  return (
    <Sheet
      title={t(forgotPassword ? 'accounts.signIn.forgot' : 'accounts.request.title')}
      onClose={onClose}
      footer={footer}
    >
      {sentTo ? (
        <Callout
          tone="success"
          icon="mail-open-outline"
          title={t('accounts.request.sentTitle')}
          message={t('accounts.request.sent', { email: sentTo, minutes: LINK_MINUTES })}
        />
      ) : (
        <>
          <Text ink="secondary">
            {t(forgotPassword ? 'accounts.request.forgotHelp' : 'accounts.request.help')}
          </Text>
          <EmailField form={form} />
        </>
      )}
    </Sheet>
  );
}
