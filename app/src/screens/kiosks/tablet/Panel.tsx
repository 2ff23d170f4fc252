import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Column, Row } from '../../../components/layout';
import { Heading, Text } from '../../../components/Text';
import { space } from '../../../theme/tokens';
import { useLayout } from '../../../theme/useLayout';

const WIDTH = 400;

interface Props extends PropsWithChildren {
  title: string;
  subtitle: string;
  /** What is said under them. */
  notes?: ReactNode;
}

/** One step of a visit: words, and what to press. On a tablet that lies on its side they stand side by side. */
export function Panel({ title, subtitle, notes, children }: Props): ReactElement {
  const { width, height } = useWindowDimensions();
  const { isPhone } = useLayout();
  const isWide = !isPhone && width > height;
  const Flow = isWide ? Row : Column;
  const half = { width: '100%', maxWidth: WIDTH, flexShrink: isWide ? 1 : 0 } as const;
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1, justifyContent: 'center', paddingBottom: space.lg }}>
      <Flow align="center" style={{ justifyContent: 'center', gap: isWide ? 2 * space.xxl : space.md }}>
        <Column gap="sm" style={half}>
          <Heading level={2} variant={isPhone ? 'pageTitle' : 'heroFigure'} center>
            {title}
          </Heading>
          <Text variant={isPhone ? 'rowTitle' : 'heroTitle'} ink="secondary" center>
            {subtitle}
          </Text>
          {notes}
        </Column>
        <Column style={half}>{children}</Column>
      </Flow>
    </ScrollView>
  );
}
