import { NO_BRANCH } from '@gig/core/branches/schemas';
import { roles, type Invite } from '@gig/core/people/schemas';
import { mayEditPerson } from '@gig/core/permissions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { HeaderButton } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Chip } from '../../components/Chip';
import { Filter } from '../../components/Filter';
import { SearchInput } from '../../components/form/Input';
import { GroupedList, ListRow } from '../../components/GroupedList';
import { IconSquare } from '../../components/Icon';
import { Row } from '../../components/layout';
import { ListScreen } from '../../components/ListScreen';
import { EmptyState } from '../../components/states';
import { go, useScreenParams } from '../../navigation/go';
import { useManagedBranches } from '../../services/branches/branches';
import { useMembership } from '../../stores/session';
import { toneOf } from '../../theme/tones';
import { useLayout } from '../../theme/useLayout';
import { AddPersonSheet } from './AddPersonSheet';
import { InviteCodeSheet } from './InviteCodeSheet';
import { InviteSheet } from './InviteSheet';
import { MemberSheet } from './MemberSheet';
import { awaitedBy, filterRoster, needsBranch, useRoster, type RosterEntry } from './roster';
import { SeatCounter } from './SeatCounter';
import { StatusChip } from './StatusChip';
import { useBranchNames } from './useBranchNames';

interface RowProps {
  entry: RosterEntry;
  branches: string | undefined;
  onOpen: () => void;
}

function RosterRow({ entry: { id, name, role, status, member }, branches, onOpen }: RowProps): ReactElement {
  const { t } = useTranslation();
  const membership = useMembership();
  const title = id === membership.member.id ? t('people.you', { name }) : name;
  const roleName = t(`common.roles.${role}`);
  const statusName = status === 'active' ? undefined : t(`people.${status}`);
  const { isPhone } = useLayout();
  const chips = (
    <Row wrap gap="xs">
      <Chip label={roleName} tone={toneOf.role[role]} />
      <StatusChip status={status} />
    </Row>
  );
  const mayOpen = !member || (member.account !== 'erased' && mayEditPerson(membership, member));
  return (
    <GroupedList>
      <ListRow
        leading={
          member ? <Avatar name={member.displayName} /> : <IconSquare name="mail-outline" tone="info" round />
        }
        title={title}
        subtitle={branches}
        spokenLabel={[title, roleName, branches, statusName].filter(Boolean).join(', ')}
        onPress={mayOpen ? onOpen : undefined}
        trailing={!isPhone && chips}
      >
        {isPhone && (role !== 'worker' || !!statusName) && chips}
      </ListRow>
    </GroupedList>
  );
}

export function PeopleScreen(): ReactElement {
  const { t } = useTranslation();
  const membership = useMembership();
  const { modules } = membership.organisation;
  const [params, setParams] = useScreenParams<'people.main'>();
  const [search, setSearch] = useState('');
  const [shownInvite, showInvite] = useState<Invite>();
  const [openMemberId, openMember] = useState<string>();
  const { data: roster, ...loading } = useRoster();
  const nameBranches = useBranchNames();

  const filters = { branch: modules.branches ? params.branch : undefined, role: params.role, search };
  const branchOptions = useManagedBranches().map(({ id, name }) => ({ value: id, label: name }));
  if (filters.branch === NO_BRANCH || (branchOptions.length > 0 && roster?.some(needsBranch)))
    branchOptions.unshift({ value: NO_BRANCH, label: t('people.noBranch') });
  const member = roster?.find(({ id }) => id === openMemberId)?.member;
  const awaited = awaitedBy(membership, roster ?? []).length;
  const add = { label: t('people.add.action'), onPress: () => setParams({ open: 'add' }) };

  function clearFilters(): void {
    setSearch('');
    setParams({ branch: undefined, role: undefined });
  }

  return (
    <>
      <ListScreen
        title={t('people.title')}
        subtitle={t('people.subtitle')}
        action={add}
        trailing={
          <>
            <HeaderButton
              icon="cloud-upload-outline"
              label={t('imports.action')}
              onPress={() => go('people.import')}
            />
            <HeaderButton
              icon="ticket-outline"
              label={t('people.invite.action')}
              onPress={() => setParams({ invite: 'new' })}
            />
          </>
        }
        list={{ ...loading, data: roster && filterRoster(roster, filters) }}
        renderItem={(entry) => (
          <RosterRow
            entry={entry}
            branches={
              entry.role === 'owner' && entry.branchIds.length === 0
                ? undefined
                : nameBranches(entry.branchIds)
            }
            onOpen={() => (entry.invite ? showInvite(entry.invite) : openMember(entry.id))}
          />
        )}
        empty={
          <EmptyState
            icon="search-outline"
            hint={t('people.noMatches')}
            action={{ label: t('people.clearFilters'), onPress: clearFilters }}
          />
        }
      >
        <SeatCounter />
        {awaited > 0 && (
          <Callout
            tone="info"
            icon="qr-code-outline"
            message={t('people.welcome.count', { count: awaited })}
            action={{ label: t('people.welcome.action'), onPress: () => go('people.welcome') }}
          />
        )}
        {roster?.length === 1 ? (
          <EmptyState icon="people-outline" tone="yellow" hint={t('people.alone')} action={add} />
        ) : (
          <>
            <SearchInput label={t('people.search')} value={search} onChange={setSearch} />
            <Row wrap>
              {branchOptions.length > 0 && (
                <Filter
                  title={t('common.branch')}
                  anyLabel={t('common.allBranches')}
                  icon="business-outline"
                  options={branchOptions}
                  value={filters.branch}
                  onChange={(branch) => setParams({ branch })}
                />
              )}
              <Filter
                title={t('people.role')}
                anyLabel={t('people.allRoles')}
                icon="person-outline"
                options={roles.map((role) => ({ value: role, label: t(`common.roles.${role}`) }))}
                value={filters.role}
                onChange={(role) => setParams({ role })}
              />
            </Row>
          </>
        )}
      </ListScreen>
      {params.open === 'add' && (
        <AddPersonSheet branchId={filters.branch} onClose={() => setParams({ open: undefined })} />
      )}
      {params.invite && (
        <InviteSheet
          branchId={filters.branch}
          onCreated={showInvite}
          onClose={() => setParams({ invite: undefined })}
        />
      )}
      {shownInvite && <InviteCodeSheet invite={shownInvite} onClose={() => showInvite(undefined)} />}
      {member && <MemberSheet member={member} onClose={() => openMember(undefined)} />}
    </>
  );
}
