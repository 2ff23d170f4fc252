import type { ReactElement, ReactNode } from 'react';
import { IconButton } from './Button';
import { Column, Row } from './layout';
import { Text } from './Text';

interface Props {
  title: string;
  /** Goes under the title. */
  children?: ReactNode;
  previousLabel: string;
  nextLabel: string;
  onStep: (direction: -1 | 1) => void;
  isLast?: boolean;
}

/** Moves through days, weeks or months. */
export function Stepper({ title, children, previousLabel, nextLabel, onStep, isLast }: Props): ReactElement {
  return (
    <Row>
      <IconButton icon="chevron-back" label={previousLabel} onPress={() => onStep(-1)} />
      <Column grow gap="none" align="center">
        <Text variant="rowTitle" center aria-live="polite">
          {title}
        </Text>
        {children}
      </Column>
      <IconButton icon="chevron-forward" label={nextLabel} onPress={() => onStep(1)} disabled={isLast} />
    </Row>
  );
}
