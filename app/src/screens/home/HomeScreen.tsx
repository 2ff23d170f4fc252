import { hasRole } from '@gig/core/permissions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { CountDisc } from '../../components/Chip';
import { GroupedList, ListRow } from '../../components/GroupedList';
import { SmallFigures } from '../../components/KeyFigure';
import { Column, Row, Section } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { EmptyState, Loaded } from '../../components/states';
import { TouchableBlock } from '../../components/Touchable';
import { formatCount } from '../../locales/counts';
import { go } from '../../navigation/go';
import { isShownTo, useShownSections, type PendingAction } from '../../navigation/section';
import { useHome } from '../../services/home';
import { useMembership } from '../../stores/session';
import { TARGET } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';
import { ComingDeletion } from '../deletion';
import { Bell } from '../notices';
import { FirstSteps } from './FirstSteps';

function NeedsAction({ pendingActions }: { pendingActions: PendingAction[] }): ReactElement | null {
  const { t } = useTranslation();
  if (pendingActions.length === 0) return null;
  return (
    <Section title={t('home.needsAction')}>
      <GroupedList>
        {pendingActions.map(({ count, ...row }) => (
          <ListRow
            key={row.title}
            {...row}
            spokenLabel={t('common.withCount', { label: row.title, figure: formatCount(count) })}
            trailing={<CountDisc count={count} />}
          />
        ))}
      </GroupedList>
    </Section>
  );
}

/** A worker's leads with their own day, and a manager's with the sites. Counters come last. */
export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const membership = useMembership();
  const home = useHome();
  const parts = useShownSections()
    .flatMap(({ name, home }) => (home && isShownTo(membership, home) ? { ...home, name } : []))
    .sort((a, b) => a.order - b.order);
  const { member, organisation } = membership;
  const isManager = hasRole(membership, 'manager');
  const { isPhone, isDesktop } = useLayout();
  // Only here is there always a list to fill a second column: who is in.
  const hasColumns = isDesktop && isManager && organisation.modules.attendance;

  const pendingActions = parts.flatMap(
    ({ pendingActions }) => (home.data && pendingActions?.(home.data)) ?? [],
  );
  const needsAction = <NeedsAction pendingActions={pendingActions.filter(({ count }) => count > 0)} />;
  const lists = (
    <Loaded from={home}>{() => parts.map(({ name, List }) => List && <List key={name} />)}</Loaded>
  );
  const counters = parts.some(({ Figures }) => Figures) ? (
    <Section title={t('home.atAGlance')}>
      <SmallFigures across={isPhone || hasColumns ? 2 : 4}>
        {parts.map(({ name, Figures }) => Figures && <Figures key={name} />)}
      </SmallFigures>
    </Section>
  ) : (
    <EmptyState icon="grid-outline" hint={t('home.noModules')} />
  );
  const bellAndAvatar = (
    <>
      <Bell />
      <TouchableBlock label={t('home.openSettings')} onPress={() => go('settings.main')}>
        <Avatar name={member.displayName} size={TARGET} />
      </TouchableBlock>
    </>
  );

  return (
    <Screen lead={organisation.name} title={member.displayName} trailing={bellAndAvatar}>
      <ComingDeletion />
      <Row gap="xl" align="flex-start">
        <Column grow>
          {home.data?.firstSteps && <FirstSteps steps={home.data.firstSteps} />}
          {parts.map(({ name, Overview }) => Overview && <Overview key={name} />)}
          {isManager && !hasColumns && needsAction}
          {parts.map(({ name, Lead }) => Lead && <Lead key={name} />)}
          {!hasColumns && lists}
          {!isManager && needsAction}
          {home.data && counters}
        </Column>
        {hasColumns && (
          <Column grow>
            {needsAction}
            {lists}
          </Column>
        )}
      </Row>
    </Screen>
  );
}
