import { typedMinutes } from '@gig/core/fields';
import { orgRoutes } from '@gig/core/orgs/routes';
import { lateGraceMin, newOrganisation } from '@gig/core/orgs/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/form/fields';
import { FormSheet } from '../../components/form/FormSheet';
import { useEdit } from '../../components/form/useEdit';
import { useForm } from '../../components/form/useForm';
import { perform } from '../../services/api';
import { useMembership } from '../../stores/session';
import { ZoneField } from '../accounts';

const organisationForm = newOrganisation
  .omit({ id: true })
  .extend({ lateGraceMin: typedMinutes(lateGraceMin) });

export function OrganisationSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { organisation } = useMembership();
  const { name, timeZone } = organisation;
  const edit = useEdit(organisation, {
    name: { label: t('accounts.create.name') },
    timeZone: { label: t('accounts.create.timeZone') },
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
      <TextField form={form} name="name" label={t('accounts.create.name')} autoCapitalize="words" />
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
