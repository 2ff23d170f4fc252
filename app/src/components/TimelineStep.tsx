import type { PropsWithChildren, ReactElement } from 'react';
import type { Tone } from '../theme/palette';
import { IconSquare, type IconName } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  icon: IconName;
  tone: Tone;
  title: string;
  when: string;
}

/** One step of a history: who did what, its details, and when. */
export function TimelineStep({ icon, tone, title, when, children }: Props): ReactElement {
  return (
    <Row gap="md" align="flex-start">
      <IconSquare name={icon} tone={tone} size={30} round />
      <Column grow gap="none">
        <Text variant="label">{title}</Text>
        {children}
        <Text variant="secondary">{when}</Text>
      </Column>
    </Row>
  );
}
