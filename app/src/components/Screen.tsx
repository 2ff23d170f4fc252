import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { ComponentRef, PropsWithChildren, ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { space, TARGET, typeScale } from '../theme/tokens';
import { useLayout } from '../theme/useLayout';
import { useTheme } from '../theme/useTheme';
import { HeaderButton, IconButton, type Action } from './Button';
import { Column, Row } from './layout';
import { AboveKeyboard } from './platform';
import { Heading, Text } from './Text';

/** A title's letters are about this wide, as a share of their size. */
const LETTER_WIDTH = 0.6;

export interface FrameProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** A line over the title. */
  lead?: string;
  /** The main action: a square on a phone, with a plus unless it has an icon, and a labelled button elsewhere. */
  action?: Action;
  trailing?: ReactNode;
  /** Pinned below what scrolls. */
  footer?: ReactNode;
  /** A reading width, for a form or one record. */
  narrow?: boolean;
}

export function useColumn(narrow: boolean | undefined): ViewStyle {
  const { pagePadding } = useLayout();
  return {
    width: '100%',
    maxWidth: narrow ? 760 : 1200,
    alignSelf: 'center',
    paddingHorizontal: pagePadding,
  };
}

export function Header({ title, subtitle, lead, action, trailing }: FrameProps): ReactElement {
  const { t } = useTranslation();
  const { isPhone, pagePadding } = useLayout();
  const navigation = useNavigation();
  const { key } = useRoute();
  const isStacked = useNavigationState((state) => state.routes[0]?.key !== key);
  const { fontScale } = useWindowDimensions();
  const variant = isPhone && isStacked ? 'figure' : 'pageTitle';
  // Where the title's longest word would break, the buttons drop to a line of their own.
  const letters = Math.max(...title.split(' ').map((word) => word.length));
  const wordWidth = letters * LETTER_WIDTH * typeScale[variant].fontSize * fontScale;
  const leastWidth = wordWidth + (isStacked ? TARGET + space.md : 0);
  return (
    <Row wrap gap="md" style={{ paddingTop: pagePadding, paddingBottom: space.xs }}>
      <Row gap="md" style={{ flexGrow: 1, flexShrink: 1, flexBasis: leastWidth }}>
        {isStacked && (
          <IconButton icon="chevron-back" label={t('common.back')} onPress={() => navigation.goBack()} />
        )}
        <Column grow gap="none">
          {!!lead && <Text variant="secondary">{lead}</Text>}
          <Heading level={1} variant={variant} numberOfLines={2}>
            {title}
          </Heading>
          {!!subtitle && <Text variant="secondary">{subtitle}</Text>}
        </Column>
      </Row>
      {!!(trailing || action) && (
        <Row style={{ marginLeft: 'auto' }}>
          {trailing}
          {action && <HeaderButton icon="add" {...action} kind="primary" />}
        </Row>
      )}
    </Row>
  );
}

export function Frame({
  footer,
  narrow,
  children,
}: Pick<FrameProps, 'footer' | 'narrow' | 'children'>): ReactElement {
  const { colors } = useTheme();
  const column = useColumn(narrow);
  return (
    <AboveKeyboard>
      <View role="main" style={{ flex: 1, backgroundColor: colors.page }}>
        {children}
        {!!footer && (
          <View style={{ borderTopWidth: 1, borderTopColor: colors.hairline, paddingVertical: space.md }}>
            <Column gap="sm" style={column}>
              {footer}
            </Column>
          </View>
        )}
      </View>
    </AboveKeyboard>
  );
}

interface ScreenProps extends FrameProps {
  /** It does not scroll, and its children share the height. */
  fill?: boolean;
  scrollRef?: Ref<ComponentRef<typeof ScrollView>>;
}

/** The frame of every screen. */
export function Screen({ children, fill, scrollRef, ...frame }: ScreenProps): ReactElement {
  const column = useColumn(frame.narrow);
  const content = (
    <Column grow={fill} style={[column, { paddingBottom: fill ? space.lg : space.xxl }]}>
      <Header {...frame} />
      {children}
    </Column>
  );
  return (
    <Frame {...frame}>
      {fill ? (
        content
      ) : (
        <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
          {content}
        </ScrollView>
      )}
    </Frame>
  );
}
