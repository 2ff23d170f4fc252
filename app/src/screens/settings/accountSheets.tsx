import { accountRoutes } from '@gig/core/accounts/routes';
import { passwordChange, profile } from '@gig/core/accounts/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PasswordField } from '../../components/form/fields';
import { FormSheet } from '../../components/form/FormSheet';
import { useEdit } from '../../components/form/useEdit';
import { useForm } from '../../components/form/useForm';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { perform } from '../../services/api';
import { useAccountApi } from '../../services/api/useAccountApi';
import { useMembership, useSession } from '../../stores/session';
import { NameField } from '../accounts';

interface Props {
  onClose: () => void;
}

export function ProfileSheet({ onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { member, organisation } = useMembership();
  const displayName = useSession(({ account }) => account?.user.displayName ?? '');
  const edit = useEdit({ displayName }, { displayName: { label: t('accounts.name') } });
  const form = useForm(profile, { displayName }, (values) =>
    edit
      .save(values, (changes) => perform(accountRoutes.changeProfile, { body: { ...values, ...changes } }))
      .then(onClose),
  );
  return (
    <FormSheet
      form={form}
      clash={edit.clash}
      title={t('settings.profile')}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <NameField form={form} />
      {member.displayName !== displayName && member.role !== 'owner' && (
        <Text variant="secondary">
          {t('accounts.employersName', { organisation: organisation.name, name: member.displayName })}
        </Text>
      )}
    </FormSheet>
  );
}

export function PasswordSheet({ onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const rule = useAccountApi(accountRoutes.passwordRule);
  const form = useForm(passwordChange, { currentPassword: '', password: '' }, async (body) => {
    // The current password may have become needed since the sheet opened.
    await perform(accountRoutes.changePassword, { body }).finally(rule.retry);
    onClose();
    showToast({ title: t('settings.password.changed'), message: t('settings.password.othersEnded') });
  });
  return (
    <FormSheet
      form={form}
      title={t('accounts.password')}
      submitLabel={t('accounts.savePassword')}
      onClose={onClose}
    >
      {rule.data?.needsCurrent !== false && (
        <PasswordField form={form} name="currentPassword" label={t('settings.password.current')} />
      )}
      <PasswordField
        form={form}
        name="password"
        isNew
        label={t('accounts.newPassword')}
        help={t('accounts.passwordHelp')}
      />
      <Text variant="secondary">{t('settings.password.endsOthers')}</Text>
    </FormSheet>
  );
}
