import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Loadable } from '../services/api';
import { explain } from '../services/api/http';
import type { Tone } from '../theme/palette';
import { radius, space } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Button, type Action } from './Button';
import { Card } from './Card';
import { IconSquare, type IconName } from './Icon';
import { Column } from './layout';
import { Text } from './Text';

interface EmptyProps {
  icon: IconName;
  hint: string;
  action?: Action;
  tone?: Tone;
}

export function EmptyState({ icon, hint, action, tone = 'accent' }: EmptyProps): ReactElement {
  return (
    <Card style={{ alignItems: 'center', paddingVertical: space.xxl }}>
      <IconSquare name={icon} tone={tone} size={52} />
      <Text ink="secondary" center>
        {hint}
      </Text>
      {action && <Button {...action} kind="soft" />}
    </Card>
  );
}

export function Skeleton({ rows = 3 }: { rows?: number }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Column role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rows }, (_, index) => (
        <View
          key={index}
          style={{
            height: 72,
            borderRadius: radius.listCard,
            backgroundColor: colors.hairline,
            opacity: 0.7 - index * 0.15,
          }}
        />
      ))}
    </Column>
  );
}

/** What stands in for data that has not come: a skeleton, or the reason and Retry. */
export function NotLoaded({ error, retry }: Pick<Loadable<unknown>, 'error' | 'retry'>): ReactElement {
  const { t } = useTranslation();
  if (!error) return <Skeleton />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      hint={explain(error)}
      action={{ label: t('common.retry'), onPress: retry }}
    />
  );
}

interface LoadedProps<Data> {
  from: Pick<Loadable<Data>, 'data' | 'error' | 'retry'>;
  children: (data: Data) => ReactNode;
}

export function Loaded<Data>({ from, children }: LoadedProps<Data>): ReactNode {
  return from.data === undefined ? <NotLoaded error={from.error} retry={from.retry} /> : children(from.data);
}
