import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandMark } from '../../components/BrandMark';
import { Card } from '../../components/Card';
import { Column } from '../../components/layout';
import { FormScroll } from '../../components/platform';
import { Heading, Text } from '../../components/Text';
import { radius, space } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

/** The frame of every screen outside an organisation. */
export function WelcomeCard({
  title,
  subtitle,
  children,
}: PropsWithChildren<{ title: string; subtitle?: string }>): ReactElement {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <FormScroll
      role="main"
      style={{ backgroundColor: colors.welcomePage }}
      contentContainerStyle={[styles.page, { paddingTop: top + space.lg, paddingBottom: bottom + space.lg }]}
    >
      <Card style={styles.card}>
        <Column align="center" gap="sm">
          <BrandMark size={56} />
          <Heading level={1} variant="pageTitle" center>
            {title}
          </Heading>
          {!!subtitle && (
            <Text ink="secondary" center>
              {subtitle}
            </Text>
          )}
        </Column>
        {children}
      </Card>
    </FormScroll>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.lg },
  card: { width: '100%', maxWidth: 440, gap: space.lg, padding: 24, borderRadius: radius.sheet },
});
