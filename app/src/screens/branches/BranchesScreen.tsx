import type { Branch } from '@gig/core/branches/schemas';
import { inNameOrder } from '@gig/core/names';
import type { Member } from '@gig/core/people/schemas';
import { oversees } from '@gig/core/permissions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderButton } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { GroupedList, ListRow } from '../../components/GroupedList';
import { Row } from '../../components/layout';
import { ListScreen } from '../../components/ListScreen';
import { EmptyState } from '../../components/states';
import { go, useScreenParams } from '../../navigation/go';
import { useBranches } from '../../services/branches/branches';
import { useMembers } from '../../services/people/people';
import { useMembership } from '../../stores/session';
import { space } from '../../theme/tokens';
import { BranchSheet } from './BranchSheet';

const NEW = 'new';

interface RowProps {
  branch: Branch;
  members: Member[] | undefined;
  onEdit: () => void;
}

function BranchRow({ branch, members, onEdit }: RowProps): ReactElement {
  const { t } = useTranslation();
  const isOwn = oversees(useMembership(), [branch.id]);
  const crew = members?.filter(
    ({ status, branchIds }) => status === 'active' && branchIds.includes(branch.id),
  );
  const managers = crew
    ?.filter(({ id }) => branch.managerIds.includes(id))
    .map(({ displayName }) => displayName);
  return (
    <GroupedList>
      <ListRow
        icon="business-outline"
        tone={isOwn ? 'blue' : 'neutral'}
        title={branch.name}
        subtitle={branch.address}
        onPress={isOwn ? onEdit : undefined}
      >
        <Row wrap gap="xs" style={{ marginTop: space.xs }}>
          <Chip icon="locate-outline" label={t('branches.radiusFact', { radius: branch.radiusM })} />
          {!!branch.shiftStart && (
            <Chip icon="time-outline" label={t('branches.shiftFact', { time: branch.shiftStart })} />
          )}
          {isOwn && crew && (
            <Chip icon="people-outline" label={t('branches.people', { count: crew.length })} />
          )}
          {isOwn && managers && (
            <Chip icon="person-outline" label={managers.join(', ') || t('branches.noManagers')} />
          )}
        </Row>
      </ListRow>
    </GroupedList>
  );
}

export function BranchesScreen(): ReactElement {
  const { t } = useTranslation();
  const membership = useMembership();
  const [{ edit }, setParams] = useScreenParams<'branches.main'>();
  const branches = useBranches();
  const { data: members } = useMembers();
  const sorted = branches.data && inNameOrder(branches.data, ({ name }) => name);
  const edited = sorted?.find(({ id }) => id === edit && oversees(membership, [id]));
  const add = { label: t('branches.add'), onPress: () => setParams({ edit: NEW }) };

  return (
    <>
      <ListScreen
        title={t('branches.title')}
        subtitle={t('branches.subtitle')}
        action={add}
        trailing={
          <HeaderButton
            icon="cloud-upload-outline"
            label={t('imports.action')}
            onPress={() => go('branches.import')}
          />
        }
        list={{ ...branches, data: sorted }}
        renderItem={(branch) => (
          <BranchRow branch={branch} members={members} onEdit={() => setParams({ edit: branch.id })} />
        )}
        empty={<EmptyState icon="business-outline" tone="blue" hint={t('branches.empty')} action={add} />}
      />
      {(edit === NEW || edited) && (
        <BranchSheet key={edit} branch={edited} onClose={() => setParams({ edit: undefined })} />
      )}
    </>
  );
}
