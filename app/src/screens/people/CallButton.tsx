import { dialled } from '@gig/core/people/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { IconButton } from '../../components/Button';
import { showToast } from '../../components/Toast';
import { useMembers } from '../../services/people/people';

/** Nothing unless the viewer oversees this person and has their number. */
export function CallButton({ memberId }: { memberId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { phone, displayName: name = '' } = useMembers().data?.find(({ id }) => id === memberId) ?? {};
  if (!phone) return null;
  return (
    <IconButton
      kind="soft"
      icon="call-outline"
      label={t('people.call', { name, phone })}
      // A tablet may have nothing to call with.
      onPress={() => void Linking.openURL(`tel:${dialled(phone)}`).catch(() => showToast({ title: phone }))}
    />
  );
}
