import { timeIn } from '@gig/core/zone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { CountDisc } from '../../components/Chip';
import { GroupedList, ListRow } from '../../components/GroupedList';
import { IconSquare } from '../../components/Icon';
import { Grid, GridCell } from '../../components/KeyFigure';
import { Column, Row, Section } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/states';
import { Text } from '../../components/Text';
import { TouchableBlock } from '../../components/Touchable';
import { formatCount } from '../../locales/counts';
import { useDestinations } from '../../navigation/destinations';
import { go } from '../../navigation/go';
import { isShownTo, useShownSections, type PendingAction } from '../../navigation/section';
import { useNow, useZone } from '../../services/clock';
import { useHome } from '../../services/home';
import { useMembership } from '../../stores/session';
import { space, TARGET } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';
import { ComingDeletion } from '../deletion';
import { Bell } from '../notices';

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

function Tiles({ isNarrow }: { isNarrow: boolean }): ReactElement {
  const { t } = useTranslation();

  const tiles = useDestinations().filter(({ name }) => name !== 'home');
  const across = tiles.length <= (isNarrow ? 2 : 5) ? tiles.length : isNarrow ? 3 : 4;
  return (
    <Section title={t('home.goTo')}>
      <Grid>
        {tiles.map(({ name, title, icon, tone, open }) => (
          <GridCell key={name} across={across}>
            <Card
              press={{ label: title, onPress: open }}
              style={{ alignItems: 'center', gap: space.sm, paddingHorizontal: space.xs }}
            >
              <IconSquare name={icon} tone={tone} size={TARGET} />
              <Text variant="label" center>
                {title}
              </Text>
            </Card>
          </GridCell>
        ))}
      </Grid>
    </Section>
  );
}

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const membership = useMembership();
  const home = useHome();
  const time = timeIn(useNow(), useZone());
  const parts = useShownSections()
    .flatMap(({ name, home }) => (home && isShownTo(membership, home) ? { ...home, name } : []))
    .sort((a, b) => a.order - b.order);
  const { displayName } = membership.member;

  const { isPhone, isDesktop } = useLayout();
  // Only here is there always a list to fill a second column: who is in.
  const hasColumns = isDesktop && !!home.data?.attendance?.team;
  const pendingActions = parts.flatMap(
    ({ pendingActions }) => (home.data && pendingActions?.(home.data)) ?? [],
  );
  const needsAction = <NeedsAction pendingActions={pendingActions.filter(({ count }) => count > 0)} />;
  const lists = parts.map(({ name, List }) => List && <List key={name} />);
  const bellAndAvatar = (
    <>
      <Bell />
      <TouchableBlock label={t('home.openSettings')} onPress={() => go('settings.main')}>
        <Avatar name={displayName} size={TARGET} />
      </TouchableBlock>
    </>
  );

  return (
    <Screen
      lead={t(time < '12:00' ? 'home.morning' : time < '18:00' ? 'home.afternoon' : 'home.evening')}
      title={displayName}
      trailing={bellAndAvatar}
    >
      <ComingDeletion />
      {parts.map(({ name, Lead }) => Lead && <Lead key={name} />)}
      <Loaded from={home}>
        {() => (
          <>
            {!hasColumns && needsAction}
            {parts.some(({ Figures }) => Figures) && (
              <Section title={t('home.atAGlance')}>
                <Grid>{parts.map(({ name, Figures }) => Figures && <Figures key={name} />)}</Grid>
              </Section>
            )}
          </>
        )}
      </Loaded>
      <Row gap="xl" align="flex-start">
        {hasColumns && (
          <Column grow>
            {needsAction}
            <Tiles isNarrow />
          </Column>
        )}
        <Column grow>
          {home.data && lists}
          {!hasColumns && <Tiles isNarrow={isPhone} />}
        </Column>
      </Row>
    </Screen>
  );
}
