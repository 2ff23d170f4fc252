import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Avatar } from '../components/Avatar';
import { BrandMark } from '../components/BrandMark';
import { CountDisc } from '../components/Chip';
import { Icon } from '../components/Icon';
import { Column, Row } from '../components/layout';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useMembership } from '../stores/session';
import { radius, space } from '../theme/tokens';
import { useLayout } from '../theme/useLayout';
import { useTheme } from '../theme/useTheme';
import { currentMark, useDestinations } from '../navigation/destinations';

function Caption({ title, subtitle }: { title: string; subtitle: string }): ReactElement {
  return (
    <Column grow gap="none">
      <Text variant="rowTitle" numberOfLines={1}>
        {title}
      </Text>
      <Text variant="secondary" numberOfLines={1}>
        {subtitle}
      </Text>
    </Column>
  );
}

/** A sidebar on a desktop, and a rail of icons on anything narrower. */
export function Sidebar({ activeName }: { activeName: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isDesktop } = useLayout();
  const { bottom } = useSafeAreaInsets();
  const { member, organisation } = useMembership();
  const destinations = useDestinations();
  const look = {
    width: isDesktop ? 260 : 72,
    paddingBottom: bottom,
    backgroundColor: colors.card,
    borderColor: colors.hairline,
  };

  return (
    <View role="navigation" aria-label={t('common.sections')} style={[styles.bar, look]}>
      <Row gap="md" style={styles.end}>
        <BrandMark />
        {isDesktop && <Caption title={organisation.name} subtitle={t('common.appName')} />}
      </Row>
      <ScrollView contentContainerStyle={[styles.rows, !isDesktop && styles.rail]}>
        {destinations.map(({ name, title, label, icon, activeIcon, count, open }) => {
          const isActive = name === activeName;
          const ink = isActive ? 'accent' : 'secondary';
          return (
            <Touchable
              key={name}
              label={label}
              role="link"
              {...currentMark(isActive)}
              onPress={open}
              style={[
                isDesktop ? styles.row : styles.railRow,
                isActive && { backgroundColor: colors.tones.accent.wash },
              ]}
            >
              <Icon name={isActive ? activeIcon : icon} ink={ink} />
              {isDesktop ? (
                <Text
                  variant={isActive ? 'rowTitle' : 'body'}
                  ink={isActive ? ink : 'text'}
                  style={styles.title}
                >
                  {title}
                </Text>
              ) : (
                <Text
                  variant="tiny"
                  ink={ink}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1}
                  style={styles.railTitle}
                >
                  {title}
                </Text>
              )}
              <CountDisc count={count} style={!isDesktop && styles.railCount} />
            </Touchable>
          );
        })}
      </ScrollView>
      <Row gap="md" style={[styles.end, { borderTopWidth: 1, borderColor: colors.hairline }]}>
        <Avatar name={member.displayName} />
        {isDesktop && <Caption title={member.displayName} subtitle={t(`common.roles.${member.role}`)} />}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderRightWidth: 1 },
  end: { padding: space.lg },
  rows: { padding: space.md, gap: space.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: 14,
    borderRadius: radius.row,
  },
  title: { flex: 1, fontSize: 14 },
  rail: { paddingHorizontal: 2 },
  railRow: { alignItems: 'center', gap: space.xs, paddingVertical: space.sm, borderRadius: radius.control },
  railTitle: { letterSpacing: -0.3 },
  railCount: { position: 'absolute', top: 2, right: space.sm },
});
