import { moduleNames } from '@gig/core/orgs/schemas';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { ChoiceChips } from '../../components/Capsules';
import { Card } from '../../components/Card';
import { Chip, CountDisc } from '../../components/Chip';
import { GroupedList, ListRow } from '../../components/GroupedList';
import { Column, Section } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { showFailure } from '../../components/Toast';
import { cityOf } from '../../locales/zones';
import { go } from '../../navigation/go';
import { useAttempt } from '../../services/api/useAttempt';
import { useIsByCard, useMayCreateOrganisation } from '../../services/accounts/queries';
import { exportOwnData } from '../../services/deletion/exportOwnData';
import { useUnsentWrites } from '../../services/queue/writes';
import { useAppearance } from '../../stores/appearance';
import { useMembership, useSession } from '../../stores/session';
import { space } from '../../theme/tokens';
import { OrganisationRow, SignOutButton } from '../accounts';
import { OpenDeletions } from '../deletion';
import { KioskRows } from '../kiosks';
import { PaySettingsSheet } from '../pay';
import { KeepingSheet } from '../photos';
import { OrganisationSheet } from './OrganisationSheet';
import { PasswordSheet, ProfileSheet } from './accountSheets';

const sheets = {
  profile: ProfileSheet,
  password: PasswordSheet,
  organisation: OrganisationSheet,
  pay: PaySettingsSheet,
  photos: KeepingSheet,
};
const appearances = ['system', 'light', 'dark'] as const;

function OwnerRows({ onEdit }: { onEdit: (sheet: 'organisation' | 'pay' | 'photos') => void }): ReactElement {
  const { t } = useTranslation();
  const { name, timeZone, modules, lateGraceMin } = useMembership().organisation;
  const facts = [
    cityOf(timeZone),
    modules.attendance && t('settings.organisation.graceFact', { minutes: lateGraceMin }),
  ];
  const on = moduleNames.filter((module) => modules[module]).length;
  return (
    <Section title={t('settings.organisation.title')}>
      <GroupedList>
        <ListRow
          icon="business-outline"
          tone="blue"
          title={name}
          subtitle={facts.filter(Boolean).join(' · ')}
          onPress={() => onEdit('organisation')}
        />
        <ListRow
          icon="grid-outline"
          tone="violet"
          title={t('settings.modules.title')}
          subtitle={t('settings.modules.count', { on, all: moduleNames.length })}
          onPress={() => go('settings.modules')}
        />
        {(modules.leave || modules.attendance) && (
          <ListRow
            icon="calendar-outline"
            tone="green"
            title={t('settings.organisation.workCalendar')}
            onPress={() => go('settings.workCalendar')}
          />
        )}
        {modules.time && (
          <ListRow
            icon="wallet-outline"
            tone="orange"
            title={t('pay.settings.title')}
            onPress={() => onEdit('pay')}
          />
        )}
        {modules.tasks && (
          <ListRow
            icon="images-outline"
            tone="pink"
            title={t('photos.keeping.label')}
            onPress={() => onEdit('photos')}
          />
        )}
      </GroupedList>
    </Section>
  );
}

function Appearance(): ReactElement {
  const { t } = useTranslation();
  const chosen = useAppearance((state) => state.appearance);
  return (
    <Section title={t('settings.appearance.title')}>
      <Card>
        <ChoiceChips
          label={t('settings.appearance.title')}
          choices={appearances.map((value) => ({ value, label: t(`settings.appearance.${value}`) }))}
          value={chosen}
          onChange={(appearance) => void useAppearance.setState({ appearance })}
        />
      </Card>
    </Section>
  );
}

function Organisations(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member, organisation } = useMembership();
  const memberships = useSession((session) => session.account?.memberships);
  const mayFound = useMayCreateOrganisation();
  return (
    <Section title={t('accounts.yourOrganisations')}>
      <GroupedList>
        <ListRow
          icon="business-outline"
          title={organisation.name}
          subtitle={t(`common.roles.${member.role}`)}
          trailing={<Chip tone="success" icon="checkmark" label={t('settings.current')} />}
        />
        {memberships
          ?.filter((other) => other.member.id !== member.id)
          .map((other) => (
            <OrganisationRow key={other.member.id} {...other} />
          ))}
        <ListRow
          icon="ticket-outline"
          tone="neutral"
          title={t('accounts.joinAnother')}
          onPress={() => navigation.navigate('join')}
        />
        {mayFound && (
          <ListRow
            icon="add"
            tone="neutral"
            title={t('accounts.create.title')}
            onPress={() => navigation.navigate('createOrganisation')}
          />
        )}
      </GroupedList>
    </Section>
  );
}

function OwnData(): ReactElement {
  const { t } = useTranslation();
  const { attempt, busy } = useAttempt(showFailure);
  return (
    <Section title={t('settings.yourData')}>
      <GroupedList>
        <ListRow
          icon="download-outline"
          tone="green"
          title={t('deletion.exportOwn')}
          subtitle={t('deletion.exportOwnHelp')}
          trailing={busy && <ActivityIndicator aria-label={t('common.loading')} />}
          onPress={() => void attempt(exportOwnData)}
        />
        <ListRow
          icon="trash-outline"
          tone="danger"
          title={t('deletion.request')}
          onPress={() => go('settings.deletions')}
        />
      </GroupedList>
    </Section>
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { member } = useMembership();
  const email = useSession((session) => session.account?.user.email);
  const isByCard = useIsByCard();
  const unsent = useUnsentWrites().length;
  const [openSheet, setOpenSheet] = useState<keyof typeof sheets | null>(null);
  const OpenSheet = openSheet && sheets[openSheet];

  return (
    <Screen narrow title={t('settings.title')}>
      <OpenDeletions />
      <GroupedList>
        <ListRow
          leading={<Avatar name={member.displayName} />}
          title={member.displayName}
          subtitle={email ?? t('settings.byCard')}
          spokenLabel={`${t('settings.profile')}, ${member.displayName}`}
          onPress={isByCard ? undefined : () => setOpenSheet('profile')}
        />
        {!isByCard && (
          <ListRow
            icon="lock-closed-outline"
            tone="yellow"
            title={t('accounts.password')}
            onPress={() => setOpenSheet('password')}
          />
        )}
        <ListRow
          icon="notifications-outline"
          tone="pink"
          title={t('settings.notifications')}
          onPress={() => go('home.noticePreferences')}
        />
        <ListRow
          icon="cloud-upload-outline"
          tone="orange"
          title={t('settings.unsent')}
          subtitle={unsent > 0 ? t('settings.unsentCount', { count: unsent }) : t('settings.allSent')}
          trailing={<CountDisc count={unsent} />}
          onPress={() => go('home.unsent')}
        />
      </GroupedList>
      <KioskRows />
      {member.role === 'owner' && <OwnerRows onEdit={setOpenSheet} />}
      <Appearance />
      {!isByCard && <Organisations />}
      <OwnData />
      <Column style={{ marginTop: space.md }}>
        <SignOutButton />
      </Column>
      {OpenSheet && <OpenSheet onClose={() => setOpenSheet(null)} />}
    </Screen>
  );
}
