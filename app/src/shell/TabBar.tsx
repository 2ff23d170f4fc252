import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CountDisc } from '../components/Chip';
import { GroupedList, ListRow } from '../components/GroupedList';
import { Icon } from '../components/Icon';
import { Sheet } from '../components/Sheet';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { formatCount } from '../locales/counts';
import { radius, space } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { currentMark, useDestinations, type Destination } from '../navigation/destinations';

const MAX_TABS = 5;

function splitTabs(all: Destination[]): { tabs: Destination[]; more: Destination[] } {
  // Settings, the last, is also behind the avatar on Home, so it alone does not earn a More tab.
  if (all.length <= MAX_TABS + 1) return { tabs: all.slice(0, MAX_TABS), more: [] };
  return { tabs: all.slice(0, MAX_TABS - 1), more: all.slice(MAX_TABS - 1) };
}

interface TabProps extends Pick<Destination, 'title' | 'label' | 'icon' | 'activeIcon' | 'count' | 'open'> {
  isActive: boolean;
  role: 'link' | 'button';
}

function Tab({ title, label, icon, activeIcon, count, open, isActive, role }: TabProps): ReactElement {
  const { colors } = useTheme();
  const ink = isActive ? 'accent' : 'secondary';
  return (
    <Touchable label={label} role={role} {...currentMark(isActive)} onPress={open} style={styles.tab}>
      <View style={[styles.capsule, isActive && { backgroundColor: colors.tones.accent.wash }]}>
        <Icon name={isActive ? activeIcon : icon} ink={ink} />
      </View>
      <Text variant="tiny" ink={ink} numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.title}>
        {title}
      </Text>
      <CountDisc count={count} style={styles.count} />
    </Touchable>
  );
}

export function TabBar({ activeName }: { activeName: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const [isMoreOpen, setMoreOpen] = useState(false);
  const { tabs, more } = splitTabs(useDestinations());
  const moreCount = more.reduce((sum, { count }) => sum + count, 0);
  const look = { backgroundColor: colors.card, borderColor: colors.hairline, boxShadow: colors.raisedShadow };

  function openFromMore({ open }: Destination): void {
    setMoreOpen(false);
    open();
  }

  return (
    <View
      role="navigation"
      aria-label={t('common.sections')}
      style={[styles.bar, look, { marginBottom: Math.max(bottom, 10) }]}
    >
      {tabs.map((tab) => (
        <Tab key={tab.name} {...tab} role="link" isActive={tab.name === activeName} />
      ))}
      {more.length > 0 && (
        <Tab
          role="button"
          title={t('common.more')}
          label={
            moreCount > 0
              ? t('common.withCount', { label: t('common.more'), figure: formatCount(moreCount) })
              : t('common.more')
          }
          icon="grid-outline"
          activeIcon="grid"
          count={moreCount}
          isActive={more.some(({ name }) => name === activeName)}
          open={() => setMoreOpen(true)}
        />
      )}
      {isMoreOpen && (
        <Sheet title={t('common.more')} onClose={() => setMoreOpen(false)}>
          <GroupedList>
            {more.map((row) => (
              <ListRow
                key={row.name}
                title={row.title}
                spokenLabel={row.label}
                icon={row.icon}
                tone={row.tone}
                trailing={<CountDisc count={row.count} />}
                onPress={() => openFromMore(row)}
              />
            ))}
          </GroupedList>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    marginHorizontal: 10,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  tab: { flex: 1, alignItems: 'center', gap: space.xs, borderRadius: radius.control },
  capsule: {
    width: 48,
    height: 30,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  count: { position: 'absolute', top: -4, left: '50%', marginLeft: 6 },
  title: { letterSpacing: -0.2 },
});
