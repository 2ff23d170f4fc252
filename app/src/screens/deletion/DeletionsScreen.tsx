import { deletionRoutes } from '@gig/core/deletion/routes';
import type { DeletionScope, MemberDeletionRequest } from '@gig/core/deletion/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, Row, Section } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { EmptyState, Loaded } from '../../components/states';
import { Text } from '../../components/Text';
import { formatMoment } from '../../locales/format';
import { useApiList } from '../../services/api';
import { useAccountApi } from '../../services/api/useAccountApi';
import { useZone } from '../../services/clock';
import { useMembership } from '../../stores/session';
import { DeletionSheet } from './DeletionSheet';
import { OpenDeletions } from './OpenDeletions';
import { RecordExports } from './RecordExports';

function MemberRequest({ memberId, displayName, dueAt }: MemberDeletionRequest): ReactElement {
  const { t } = useTranslation();
  const zone = useZone();
  return (
    <Card>
      <Row gap="md">
        <Avatar name={displayName} />
        <Column grow gap="none">
          <Text variant="rowTitle">{displayName}</Text>
          <Text variant="secondary">{t('deletion.members.due', { when: formatMoment(dueAt, zone) })}</Text>
        </Column>
      </Row>
      <RecordExports person={{ memberId, displayName }} />
    </Card>
  );
}

function MemberRequests(): ReactElement {
  const { t } = useTranslation();
  const { member } = useMembership();
  const requests = useApiList(deletionRoutes.listOfMembers, { query: {} }, { all: true });
  return (
    <Section title={t('deletion.members.title')}>
      <Loaded from={requests}>
        {(all) => {
          const others = all.filter(({ memberId }) => memberId !== member.id);
          if (others.length === 0)
            return <EmptyState icon="people-outline" hint={t('deletion.members.none')} />;
          return others.map((request) => <MemberRequest key={request.id} {...request} />);
        }}
      </Loaded>
    </Section>
  );
}

export function DeletionsScreen(): ReactElement {
  const { t } = useTranslation();
  const { member, organisation } = useMembership();
  const [asking, setAsking] = useState<DeletionScope | null>(null);
  const open = useAccountApi(deletionRoutes.listOwn).data?.items ?? [];
  const isOwner = member.role === 'owner';
  const offered: DeletionScope[] = [];
  if (!open.some(({ scope }) => scope === 'me')) offered.push('me');
  if (isOwner && !open.some(({ orgId }) => orgId === organisation.id)) offered.push('organisation');

  return (
    <Screen narrow title={t('deletion.title')}>
      <OpenDeletions />
      {isOwner && <MemberRequests />}
      {offered.map((scope) => (
        <Section key={scope} title={t(`deletion.${scope}.heading`)}>
          <Card>
            <Text ink="secondary">{t(`deletion.${scope}.effect`, { name: organisation.name })}</Text>
            <Button
              kind="softDanger"
              icon="trash-outline"
              label={t(`deletion.${scope}.title`)}
              onPress={() => setAsking(scope)}
            />
          </Card>
        </Section>
      ))}
      {asking === 'me' && <DeletionSheet onClose={() => setAsking(null)} />}
      {asking === 'organisation' && (
        <DeletionSheet organisation={organisation} onClose={() => setAsking(null)}>
          <RecordExports />
        </DeletionSheet>
      )}
    </Screen>
  );
}
