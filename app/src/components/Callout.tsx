import type { PropsWithChildren, ReactElement } from 'react';
import { radius, space } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { OnWash } from '../theme/useWash';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';

export const iconOfMood = {
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
} satisfies Record<string, IconName>;

export type Mood = keyof typeof iconOfMood;

interface Props extends PropsWithChildren {
  tone: Mood;
  title?: string;
  message: string;
  icon?: IconName;
  action?: Action;
}

/** A message that stays on the page. A warning or a danger is announced when it appears. */
export function Callout({ tone, title, message, icon, action, children }: Props): ReactElement {
  const { colors } = useTheme();
  const isUrgent = tone === 'danger' || tone === 'warning';
  return (
    <Row
      role={isUrgent ? 'alert' : 'status'}
      aria-live={isUrgent ? 'assertive' : 'polite'}
      gap="md"
      style={{ backgroundColor: colors.tones[tone].wash, borderRadius: radius.control, padding: space.md }}
    >
      <Icon name={icon ?? iconOfMood[tone]} ink={tone} />
      <Column grow gap="xs">
        {!!title && (
          <Text variant="rowTitle" ink={tone}>
            {title}
          </Text>
        )}
        <Text variant="secondary" ink={tone}>
          {message}
        </Text>
        <OnWash value>{children}</OnWash>
      </Column>
      {action && <Button {...action} kind="secondary" size="small" />}
    </Row>
  );
}
