import type { ReactElement } from 'react';
import { IconButton } from '../../../components/Button';
import { Row } from '../../../components/layout';
import { Text } from '../../../components/Text';

interface Props {
  /** Says the value in words. */
  title: string;
  lessLabel: string;
  moreLabel: string;
  value: number;
  range: [least: number, most: number];
  onChange: (value: number) => void;
}

export function Counter({
  title,
  lessLabel,
  moreLabel,
  value,
  range: [least, most],
  onChange,
}: Props): ReactElement {
  return (
    <Row>
      <Text variant="label" aria-live="polite" style={{ flex: 1 }}>
        {title}
      </Text>
      <IconButton
        icon="remove"
        label={lessLabel}
        disabled={value <= least}
        onPress={() => onChange(value - 1)}
      />
      <IconButton icon="add" label={moreLabel} disabled={value >= most} onPress={() => onChange(value + 1)} />
    </Row>
  );
}
