import { useEffect, useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space } from '../theme/tokens';
import { useLayout } from '../theme/useLayout';
import { useTheme } from '../theme/useTheme';
import { OnWash } from '../theme/useWash';
import { outOfTabOrder, useSheetFocus } from './accessibility';
import { Button, IconButton } from './Button';
import { Column, Halves, Row } from './layout';
import { useBackInSheet } from './leavingPage';
import { AboveKeyboard, SheetScroll } from './platform';
import { SheetWindow } from './SheetWindow';
import { useTapGuard } from './tapGuard';
import { Heading, Text } from './Text';

export interface SheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  onClose: () => void;
  footer?: ReactNode;
  /** Something was typed, so closing asks first. */
  dirty?: boolean;
}

function DiscardQuestion({ onKeep, onDiscard }: { onKeep: () => void; onDiscard: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Text role="alert" variant="rowTitle" center>
        {t('common.discardQuestion')}
      </Text>
      <Halves>
        <Button kind="secondary" label={t('common.keepEditing')} onPress={onKeep} />
        <Button kind="danger" label={t('common.discard')} onPress={onDiscard} />
      </Halves>
    </>
  );
}

/** Slides up on a phone, and is a centred dialog elsewhere. It shows for as long as it is mounted. */
export function Sheet({ title, subtitle, onClose, footer, dirty, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isPhone } = useLayout();
  const insets = useSafeAreaInsets();
  const [isAsking, setAsking] = useState(false);
  const [rise] = useState(() => new Animated.Value(isPhone ? 120 : space.md));
  useEffect(() => {
    Animated.timing(rise, { toValue: 0, duration: 160, useNativeDriver: Platform.OS !== 'web' }).start();
  }, [rise]);
  useSheetFocus();
  const guard = useTapGuard();

  const requestClose = (): void => (dirty ? setAsking(true) : onClose());
  useBackInSheet(!!dirty, requestClose);
  const pinned = isAsking ? <DiscardQuestion onKeep={() => setAsking(false)} onDiscard={onClose} /> : footer;
  const look = {
    backgroundColor: colors.card,
    boxShadow: colors.raisedShadow,
    transform: [{ translateY: rise }],
  };

  return (
    <SheetWindow label={title} onRequestClose={requestClose}>
      <AboveKeyboard>
        <View
          style={[
            isPhone ? styles.bottom : styles.centre,
            { backgroundColor: colors.backdrop, paddingTop: insets.top + space.xxl },
            guard,
          ]}
        >
          <Animated.View
            style={[
              styles.panel,
              isPhone ? [styles.sheet, { paddingBottom: insets.bottom }] : styles.dialog,
              look,
            ]}
          >
            <Row gap="md" style={styles.header}>
              <Column grow gap="none">
                <Heading level={2} variant="heroTitle" numberOfLines={2}>
                  {title}
                </Heading>
                {!!subtitle && <Text variant="secondary">{subtitle}</Text>}
              </Column>
              <IconButton icon="close" label={t('common.close')} onPress={requestClose} />
            </Row>
            <SheetScroll tabIndex={0} contentContainerStyle={styles.body} keyboardShouldPersistTaps="handled">
              <OnWash value={false}>{children}</OnWash>
            </SheetScroll>
            {!!pinned && (
              <Column gap="sm" style={[styles.footer, { borderTopColor: colors.hairline }]}>
                <OnWash value={false}>{pinned}</OnWash>
              </Column>
            )}
          </Animated.View>
          <Pressable aria-hidden {...outOfTabOrder} onPress={requestClose} style={StyleSheet.absoluteFill} />
        </View>
      </AboveKeyboard>
    </SheetWindow>
  );
}

const styles = StyleSheet.create({
  bottom: { flex: 1, justifyContent: 'flex-end' },
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.xxl },
  panel: { flexShrink: 1, width: '100%', zIndex: 1 },
  sheet: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  dialog: { maxWidth: 560, borderRadius: radius.sheet },
  header: { padding: space.xl, paddingBottom: space.md },
  body: { gap: space.lg, padding: space.xl, paddingTop: space.xs },
  footer: { borderTopWidth: 1, paddingHorizontal: space.xl, paddingVertical: space.lg },
});
