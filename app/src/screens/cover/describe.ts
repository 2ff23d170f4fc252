import type { ComingDuty } from '@gig/core/cover/home';
import type { CoverNeed, CoverTarget } from '@gig/core/cover/schemas';
import { daysBetween, type Day } from '@gig/core/days';
import { dayIn, timeIn, type Instant } from '@gig/core/zone';
import { formatDay, joinFacts } from '../../locales/format';
import { t } from '../../locales/i18n';
import { nameOtherZone } from '../../locales/zones';
import { useNow, useZone } from '../../services/clock';

export function nameDay(day: Day, now: Instant, zone: string): string {
  const ahead = daysBetween(dayIn(now, zone), day);
  return ahead === 0 ? t('cover.today') : ahead === 1 ? t('cover.tomorrow') : formatDay(day);
}

type Times = Pick<ComingDuty, 'day' | 'start' | 'end' | 'timeZone'>;

/** "Tomorrow, 19:00 – 07:00", on the clock of the shift's branch. */
export function useDescribeTimes(): (times: Times) => string {
  const [now, ownZone] = [useNow(), useZone()];
  return ({ start, end, timeZone }) => {
    const when = { day: nameDay(dayIn(start, timeZone), now, timeZone), from: timeIn(start, timeZone) };
    return joinFacts(
      end ? t('cover.span', { ...when, to: timeIn(end, timeZone) }) : t('cover.from', when),
      nameOtherZone(timeZone, ownZone),
    );
  };
}

export function describeCause({ cause, name, people }: CoverNeed): string {
  return t(`cover.cause.${cause}`, { name: name ?? '', people });
}

export function targetOf({ shiftId, templateId, day }: CoverNeed): CoverTarget {
  return shiftId ? { shiftId } : { templateId: templateId ?? undefined, day };
}
