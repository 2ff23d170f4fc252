import { timeIn } from '@gig/core/zone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { CountDisc } from '../../components/Chip';
import { GroupedList, ListRow } from '../../components/GroupedList';
import { IconSquare } from '../../components/Icon';
import { Grid, GridCell } from '../../components/KeyFigure';
import { Section } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/states';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useDestinations } from '../../navigation/destinations';
import { go } from '../../navigation/go';
import { isShownTo } from '../../navigation/screens';
import { useNow, useZone } from '../../services/clock';
import { useHome } from '../../services/home';
import { useMembership } from '../../stores/session';
import { space, TARGET } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';
import { attendanceHomeParts } from '../attendance/homeParts';
import { leaveHomeParts } from '../leave/homeParts';
import { Bell } from '../notices/Bell';
import { setupHomeParts } from '../people/homeParts';
import { tasksHomeParts } from '../tasks/homeParts';
import { timeHomeParts } from '../time/homeParts';
import type { Chore } from './parts';

const allParts = [setupHomeParts, attendanceHomeParts, tasksHomeParts, timeHomeParts, leaveHomeParts];

function NeedsAction({ chores }: { chores: Chore[] }): ReactElement | null {
  const { t } = useTranslation();
  if (chores.length === 0) return null;
  return (
    <Section title={t('home.needsAction')}>
      <GroupedList>
        {chores.map(({ count, ...row }) => (
          <ListRow
            key={row.title}
            {...row}
            spokenLabel={t('common.withCount', { label: row.title, count })}
            trailing={<CountDisc count={count} />}
          />
        ))}
      </GroupedList>
    </Section>
  );
}

function Tiles(): ReactElement {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const tiles = useDestinations().filter(({ name }) => name !== 'home');
  return (
    <Section title={t('home.goTo')}>
      <Grid>
        {tiles.map(({ name, title, icon, tone, open }) => (
          <GridCell key={name} across={isPhone ? 3 : 4}>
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
  const parts = allParts.filter((part) => isShownTo(membership, part));
  const { displayName } = membership.member;

  const bellAndAvatar = (
    <>
      <Bell />
      <Touchable label={t('home.openSettings')} onPress={() => go('settings.main')}>
        <Avatar name={displayName} size={TARGET} />
      </Touchable>
    </>
  );

  return (
    <Screen
      lead={t(time < '12:00' ? 'home.morning' : time < '18:00' ? 'home.afternoon' : 'home.evening')}
      title={displayName}
      trailing={bellAndAvatar}
    >
      {parts.map(({ module, Lead }) => Lead && <Lead key={module ?? 'setup'} />)}
      <Loaded from={home}>
        {(data) => (
          <>
            <NeedsAction
              chores={parts.flatMap(({ chores }) => chores?.(data) ?? []).filter(({ count }) => count > 0)}
            />
            {parts.some(({ Figures }) => Figures) && (
              <Section title={t('home.atAGlance')}>
                <Grid>{parts.map(({ module, Figures }) => Figures && <Figures key={module} />)}</Grid>
              </Section>
            )}
            {parts.map(({ module, List }) => List && <List key={module} />)}
          </>
        )}
      </Loaded>
      <Tiles />
    </Screen>
  );
}
