import type { Membership } from '@gig/core/accounts/schemas';
import { Refusal } from '@gig/core/errors';
import type { Instant } from '@gig/core/zone';
import { formatMoment } from '../../locales/format';
import { t } from '../../locales/i18n';
import { explain } from '../../services/api/http';
import type { QueuedWrite } from '../../services/queue/queuedWrite';

/** The fields of queued bodies that are worth reading out. */
interface DescribedFields {
  lat?: number;
  lng?: number;
  accuracyM?: number | null;
  start?: Instant;
  end?: Instant | null;
  breakMin?: number;
  inAt?: Instant | null;
  outAt?: Instant | null;
  reason?: string;
  title?: string;
  description?: string;
  note?: string;
  text?: string;
}

function positionOf({ lat, lng, accuracyM }: DescribedFields): string | false {
  if (lat === undefined || lng === undefined) return false;
  // Not `lng`, which i18next takes for a language.
  const point = { latitude: lat.toFixed(5), longitude: lng.toFixed(5) };
  return typeof accuracyM === 'number'
    ? t('sync.facts.positionWithin', { ...point, metres: Math.round(accuracyM) })
    : t('sync.facts.position', point);
}

/** What a manager would need to enter it by hand. */
export function factsOf({ body, madeAt }: QueuedWrite, zone: string): string[] {
  const fields = (body ?? {}) as DescribedFields;
  const { inAt, outAt, start = inAt, end = outAt, breakMin, title, description, note, text, reason } = fields;
  return [
    t('sync.made', { when: formatMoment(madeAt, zone) }),
    positionOf(fields),
    start && t('sync.facts.start', { when: formatMoment(start, zone) }),
    end && t('sync.facts.end', { when: formatMoment(end, zone) }),
    breakMin && t('sync.facts.break', { minutes: breakMin }),
    ...[title, description, note, text, reason].map(
      (typed) => typed && t('sync.facts.typed', { text: typed }),
    ),
  ].filter((fact): fact is string => !!fact);
}

export function reasonOf({ failure, failedWith }: QueuedWrite): string | undefined {
  if (!failure) return undefined;
  const reason = explain(Refusal.from(failure));
  return failedWith ? t('sync.becauseOfEarlier', { reason }) : reason;
}

export function reportOf(writes: readonly QueuedWrite[], { member, organisation }: Membership): string {
  const zone = organisation.timeZone;
  const heading = t('sync.shareHeading', { name: member.displayName, organisation: organisation.name, zone });
  const items = writes.map((write) =>
    [write.label, ...factsOf(write, zone), reasonOf(write) ?? t('sync.state.pending')].join('\n'),
  );
  return [heading, ...items].join('\n\n');
}
