import { Children, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space, type Space } from '../theme/tokens';
import { Heading } from './Text';

interface FlowProps extends ViewProps {
  gap?: Space | 'none';
  align?: ViewStyle['alignItems'];
  /** Takes the room that its neighbours leave. */
  grow?: boolean;
}

export function Column({ gap = 'md', align, grow, style, ...rest }: FlowProps): ReactElement {
  const flow = { gap: gap === 'none' ? 0 : space[gap], alignItems: align };
  return <View {...rest} style={[flow, grow && { flex: 1, minWidth: 0 }, style]} />;
}

export function Row({
  wrap,
  gap = 'sm',
  align = 'center',
  style,
  ...rest
}: FlowProps & { wrap?: boolean }): ReactElement {
  return (
    <Column
      {...rest}
      gap={gap}
      align={align}
      style={[{ flexDirection: 'row' }, wrap && { flexWrap: 'wrap' }, style]}
    />
  );
}

/** Children side by side in equal widths. */
export function Halves({ children }: PropsWithChildren): ReactElement {
  return (
    <Row gap="md" align="flex-start">
      {Children.toArray(children).map((child, index) => (
        <Column key={index} grow>
          {child}
        </Column>
      ))}
    </Row>
  );
}

export function Section({
  title,
  trailing,
  children,
}: PropsWithChildren<{ title: string; trailing?: ReactNode }>): ReactElement {
  return (
    <View style={{ marginTop: space.md, gap: 10 }}>
      <Row style={{ justifyContent: 'space-between' }}>
        <Heading level={2} variant="section">
          {title}
        </Heading>
        {trailing}
      </Row>
      {children}
    </View>
  );
}
