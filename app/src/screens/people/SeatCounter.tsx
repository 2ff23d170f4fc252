import { hasRole } from '@gig/core/permissions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Row } from '../../components/layout';
import { Meter } from '../../components/Meter';
import { Text } from '../../components/Text';
import { useSeats } from '../../services/people/invites';
import { useMembership } from '../../stores/session';
import { space } from '../../theme/tokens';

/** What to do about it, when every seat is taken. */
export function useSeatAdvice(): string | undefined {
  const { t } = useTranslation();
  const isOwner = hasRole(useMembership(), 'owner');
  const { data: seats } = useSeats();
  if (!seats || seats.used < seats.limit) return undefined;
  return t(isOwner ? 'people.seats.fullForOwner' : 'people.seats.full');
}

export function SeatCounter(): ReactElement | null {
  const { t } = useTranslation();
  const { data: seats } = useSeats();
  const advice = useSeatAdvice();
  if (!seats) return null;
  return (
    <Card style={{ gap: space.sm }}>
      <Row style={{ justifyContent: 'space-between' }}>
        <Text variant="rowTitle">{t('people.seats.title')}</Text>
        <Text variant="figure">{t('people.seats.count', seats)}</Text>
      </Row>
      <Meter share={seats.used / seats.limit} tone={advice ? 'warning' : 'accent'} />
      <Text variant="secondary">{advice ?? t('people.seats.help')}</Text>
    </Card>
  );
}
