import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { GroupedList } from '../../components/GroupedList';
import { Column, Row, Section } from '../../components/layout';
import { Text } from '../../components/Text';
import { useSession } from '../../stores/session';
import { DeletionSheet, OpenDeletions } from '../deletion';
import { SignOutButton } from './SignOutButton';
import { OrganisationRow } from './OrganisationRow';

/** What Settings offers, for the screens outside an organisation. */
export function AccountFooter({ exceptOrgId }: { exceptOrgId?: string }): ReactElement | null {
  const { t } = useTranslation();
  const account = useSession((session) => session.account);
  const [isAsking, setAsking] = useState(false);
  if (!account) return null;
  const memberships = account.memberships.filter(({ organisation }) => organisation.id !== exceptOrgId);
  return (
    <>
      {memberships.length > 0 && (
        <Section title={t('accounts.yourOrganisations')}>
          <GroupedList>
            {memberships.map((membership) => (
              <OrganisationRow key={membership.member.id} {...membership} />
            ))}
          </GroupedList>
        </Section>
      )}
      <OpenDeletions />
      <Column gap="none">
        <Text variant="secondary" center>
          {t('accounts.signedInAs', { email: account.user.email ?? account.user.displayName })}
        </Text>
        <Row wrap gap="none" style={{ justifyContent: 'center' }}>
          <SignOutButton small />
          <Button kind="plain" size="small" label={t('deletion.request')} onPress={() => setAsking(true)} />
        </Row>
      </Column>
      {isAsking && <DeletionSheet onClose={() => setAsking(false)} />}
    </>
  );
}
