import { orgRoutes } from '@gig/core/orgs/routes';
import { newOrganisation } from '@gig/core/orgs/schemas';
import { knownZone } from '@gig/core/zone';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/fields';
import { Submit } from '../../components/form/FormSheet';
import { useForm } from '../../components/form/useForm';
import { enterOrganisation } from '../../services/session/session';
import { newId } from '../../services/device/newId';
import { call } from '../../services/api/http';
import { AccountFooter } from './AccountFooter';
import { WelcomeCard } from './WelcomeCard';
import { ZoneField } from './ZoneField';

function deviceZone(): string {
  return knownZone(new Intl.DateTimeFormat().resolvedOptions().timeZone ?? '') ?? 'UTC';
}

export function CreateOrganisationScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [id] = useState(newId);
  const form = useForm(newOrganisation, { name: '', timeZone: deviceZone() }, async (typed) => {
    await call(orgRoutes.create, { body: { ...typed, id } });
    await enterOrganisation(id);
  });
  return (
    <WelcomeCard title={t('accounts.create.title')} subtitle={t('accounts.create.subtitle')}>
      <TextField
        form={form}
        name="name"
        label={t('accounts.create.name')}
        icon="business-outline"
        autoCapitalize="words"
        autoComplete="organization"
      />
      <ZoneField form={form} help={t('accounts.create.timeZoneHelp')} />
      <Submit form={form} submitLabel={t('accounts.create.submit')} />
      <Button
        kind="plain"
        label={t('accounts.create.toJoin')}
        onPress={() => navigation.navigate('join', undefined, { pop: true })}
      />
      <AccountFooter />
    </WelcomeCard>
  );
}
