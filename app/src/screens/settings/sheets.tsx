import { accountRoutes } from '@gig/core/accounts/routes';
import { passwordChange, profile } from '@gig/core/accounts/schemas';
import { typedMinutes } from '@gig/core/fields';
import { orgRoutes } from '@gig/core/orgs/routes';
import { lateGraceMin, newOrganisation } from '@gig/core/orgs/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PasswordField, TextField } from '../../components/form/fields';
import { FormSheet } from '../../components/form/FormSheet';
import { useEdit } from '../../components/form/useEdit';
import { useForm } from '../../components/form/useForm';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { perform } from '../../services/api';
import { useAccountApi } from '../../services/accounts/queries';
import { useMembership } from '../../stores/session';
import { NameField, ZoneField } from '../accounts';

interface Props {
  onClose: () => void;
}

const organisationForm = newOrganisation
  .omit({ id: true })
  .extend({ lateGraceMin: typedMinutes(lateGraceMin) });

export function ProfileSheet({ onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { displayName } = useMembership().member;
  const edit = useEdit({ displayName }, { displayName: { label: t('auth.name') } });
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
    <FormSheet form={form} title={t('auth.password')} submitLabel={t('auth.savePassword')} onClose={onClose}>
      {rule.data?.needsCurrent !== false && (
        <PasswordField form={form} name="currentPassword" label={t('settings.password.current')} />
      )}
      <PasswordField
        form={form}
        name="password"
        isNew
        label={t('auth.newPassword')}
        help={t('auth.passwordHelp')}
      />
      <Text variant="secondary">{t('settings.password.endsOthers')}</Text>
    </FormSheet>
  );
}

export function OrganisationSheet({ onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { organisation } = useMembership();
  const { name, timeZone } = organisation;
  const edit = useEdit(organisation, {
    name: { label: t('auth.create.name') },
    timeZone: { label: t('auth.create.timeZone') },
    lateGraceMin: { label: t('settings.organisation.grace') },
  });
  const form = useForm(
    organisationForm,
    { name, timeZone, lateGraceMin: String(organisation.lateGraceMin) },
    (values) => edit.save(values, (body) => perform(orgRoutes.change, { body })).then(onClose),
  );
  return (
    <FormSheet
      form={form}
      clash={edit.clash}
      title={t('settings.organisation.title')}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <TextField form={form} name="name" label={t('auth.create.name')} autoCapitalize="words" />
      <ZoneField form={form} help={t('settings.organisation.zoneHelp')} />
      {organisation.modules.attendance && (
        <TextField
          form={form}
          name="lateGraceMin"
          label={t('settings.organisation.grace')}
          help={t('settings.organisation.graceHelp')}
          inputMode="numeric"
        />
      )}
    </FormSheet>
  );
}
