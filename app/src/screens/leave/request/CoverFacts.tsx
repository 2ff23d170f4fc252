import type { Day } from '@gig/core/days';
import type { Cover, ThinnestDay } from '@gig/core/leave/schemas';
import { dayIn, timeIn } from '@gig/core/zone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/Callout';
import { Section } from '../../../components/layout';
import { Loaded } from '../../../components/states';
import { Text } from '../../../components/Text';
import { formatDay, joinFacts } from '../../../locales/format';
import { t as translate } from '../../../locales/i18n';
import { nameOtherZone } from '../../../locales/zones';
import { useZone } from '../../../services/clock';
import { useCover } from '../../../services/leave/requests';
import { AbsenceList } from '../calendar/AbsenceList';

/** "Tuesday night", for a shift that runs past midnight. */
function nameShift(day: Day, { end, timeZone }: NonNullable<ThinnestDay['shift']>): string {
  const weekday = formatDay(day, 'weekdayInFull');
  return dayIn(end, timeZone) > day ? translate('leave.cover.nightShift', { weekday }) : weekday;
}

function Thinnest({ thinnest, emptyCount }: { thinnest: ThinnestDay; emptyCount: number }): ReactElement {
  const { t } = useTranslation();
  const ownZone = useZone();
  const { day, shift, left, due: count, alsoAsked } = thinnest;
  const asked = alsoAsked > 0 && t('leave.cover.alsoAsked', { count: alsoAsked });
  let title: string = t('leave.cover.left', { left, count, day: formatDay(day) });
  let lines: (string | false)[] = [t('leave.cover.thinnest'), asked];
  if (shift) {
    const { start, end, timeZone } = shift;
    title = t(left === 0 ? 'leave.cover.empty' : 'leave.cover.leftOfShift', {
      left,
      count,
      shift: nameShift(day, shift),
    });
    const when = joinFacts(
      formatDay(day),
      `${timeIn(start, timeZone)}–${timeIn(end, timeZone)}`,
      nameOtherZone(timeZone, ownZone),
    );
    lines = [
      `${when}.`,
      emptyCount > 1
        ? t('leave.cover.moreEmpty', { count: emptyCount - 1 })
        : left > 0 && t('leave.cover.thinnestShift'),
      asked,
    ];
  }
  return (
    <Callout
      tone={left === 0 ? 'warning' : 'info'}
      icon="people-outline"
      title={title}
      message={lines.filter(Boolean).join(' ')}
    />
  );
}

function BranchCover({ branchName, thinnest, emptyCount, others, otherCount }: Cover): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={branchName ? t('leave.cover.at', { branch: branchName }) : t('leave.cover.team')}>
      {thinnest && <Thinnest thinnest={thinnest} emptyCount={emptyCount} />}
      {otherCount === 0 ? (
        <Text variant="secondary">{t('leave.cover.nobodyElse')}</Text>
      ) : (
        <AbsenceList absences={others} />
      )}
      {otherCount > others.length && (
        <Text variant="secondary">{t('leave.calendar.andMore', { count: otherCount - others.length })}</Text>
      )}
    </Section>
  );
}

export function CoverFacts({ requestId }: { requestId: string }): ReactElement {
  return (
    <Loaded from={useCover(requestId)}>
      {({ items }) => items.map((cover) => <BranchCover key={cover.branchId ?? ''} {...cover} />)}
    </Loaded>
  );
}
