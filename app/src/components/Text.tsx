import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import type { Tone } from '../theme/palette';
import { typeScale } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { usePageTitle } from './accessibility';

export type Ink = Tone | 'text' | 'secondary' | 'onFill';

export function useInk(ink: Ink): string {
  const { colors } = useTheme();
  return ink === 'text' || ink === 'secondary' || ink === 'onFill' ? colors[ink] : colors.tones[ink].ink;
}

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  ink?: Ink;
  center?: boolean;
}

export function Text({ variant = 'body', ink, center, style, ...rest }: Props): ReactElement {
  const color = useInk(ink ?? (variant === 'secondary' || variant === 'section' ? 'secondary' : 'text'));
  return (
    <NativeText
      {...rest}
      style={[
        typeScale[variant],
        { color, flexShrink: 1, minWidth: 0 },
        center && { textAlign: 'center' },
        style,
      ]}
    />
  );
}

function PageHeading(props: Props): ReactElement {
  return <Text {...props} {...usePageTitle(String(props.children))} />;
}

/** Level 1 is the screen's title, and is plain text. */
export function Heading({ level, ...rest }: Props & { level: 1 | 2 | 3 }): ReactElement {
  const Kind = level === 1 ? PageHeading : Text;
  return <Kind role="heading" {...{ 'aria-level': level }} {...rest} />;
}
