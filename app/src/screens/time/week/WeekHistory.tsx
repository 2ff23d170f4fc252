import type { Day } from '@gig/core/days';
import type { TimeEvent } from '@gig/core/time/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import type { IconName } from '../../../components/Icon';
import { Section } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { TimelineStep } from '../../../components/TimelineStep';
import { formatHours, formatMoment, joinFacts } from '../../../locales/format';
import { useZone } from '../../../services/clock';
import { useTimeHistory } from '../../../services/time/timesheets';
import type { Tone } from '../../../theme/palette';
import { toneOf } from '../../../theme/tones';
import { formatEntry } from '../describe';

const lookOf: Record<TimeEvent['kind'], { icon: IconName; tone: Tone }> = {
  added: { icon: 'add', tone: 'neutral' },
  amended: { icon: 'create-outline', tone: 'neutral' },
  deleted: { icon: 'trash-outline', tone: 'neutral' },
  stopped: { icon: 'stop', tone: 'neutral' },
  submitted: { icon: 'paper-plane-outline', tone: toneOf.time.submitted },
  approved: { icon: 'checkmark', tone: toneOf.time.approved },
  matched: { icon: 'checkmark', tone: toneOf.time.approved },
  waived: { icon: 'close', tone: 'neutral' },
  accepted: { icon: 'checkmark', tone: 'neutral' },
  rejected: { icon: 'close', tone: toneOf.time.rejected },
  withdrawn: { icon: 'arrow-undo-outline', tone: toneOf.time.rejected },
};

function EventRow({ event }: { event: TimeEvent }): ReactElement {
  const { t } = useTranslation();
  const { kind, before, after, reason } = event;
  const isOwnDecision =
    event.actorId === event.memberId &&
    ['approved', 'matched', 'rejected', 'withdrawn', 'waived', 'accepted'].includes(kind);
  const isExcuse = kind === 'waived' || kind === 'accepted';
  const when = formatMoment(event.at, useZone());
  return (
    <TimelineStep
      {...lookOf[kind]}
      title={t(`time.history.${kind}`, { name: event.actorName, hours: formatHours(event.minutes) })}
      when={joinFacts(when, isOwnDecision && t('time.history.ownDecision'))}
    >
      {before && <Text variant="secondary">{t('time.history.was', { times: formatEntry(before) })}</Text>}
      {after && (
        <Text variant="secondary">
          {isExcuse ? formatEntry(after) : t('time.history.now', { times: formatEntry(after) })}
        </Text>
      )}
      {!!reason && <Text>{reason}</Text>}
    </TimelineStep>
  );
}

export function WeekHistory({
  memberId,
  weekStart,
}: {
  memberId: string;
  weekStart: Day;
}): ReactElement | null {
  const { t } = useTranslation();
  const { data: events = [], hasMore, loadMore } = useTimeHistory(weekStart, memberId);
  if (events.length === 0) return null;
  return (
    <Section title={t('time.history.title')}>
      <Card>
        {events.map((event) => (
          <EventRow key={event.id} event={event} />
        ))}
      </Card>
      {hasMore && <Button kind="plain" label={t('time.history.earlier')} onPress={loadMore} />}
    </Section>
  );
}
