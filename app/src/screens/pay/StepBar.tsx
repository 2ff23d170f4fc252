import type { PropsWithChildren, ReactElement } from 'react';
import { Column, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { useLayout } from '../../theme/useLayout';

/** A screen's footer: how things stand, and the buttons that move them on. */
export function StepBar({ hint, children }: PropsWithChildren<{ hint?: string }>): ReactElement {
  const { isPhone } = useLayout();
  const words = !!hint && (
    <Text variant="secondary" center={isPhone} aria-live="polite" style={!isPhone && { flex: 1 }}>
      {hint}
    </Text>
  );
  const Flow = isPhone ? Column : Row;
  return (
    <Flow gap={isPhone ? 'sm' : 'md'} style={{ justifyContent: 'flex-end' }}>
      {words}
      {children}
    </Flow>
  );
}
