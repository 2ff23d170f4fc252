import { firstOfMonth, lastOfMonth, type Day } from '@gig/core/days';
import { absencesByDay, countPeople } from '@gig/core/leave/cover';
import type { Absence } from '@gig/core/leave/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Column, Section } from '../../../components/layout';
import { Loaded } from '../../../components/states';
import { Text } from '../../../components/Text';
import { formatDay, joinFacts } from '../../../locales/format';
import type { Loadable } from '../../../services/api';
import { useToday } from '../../../services/clock';
import { useMonthOfWork } from '../../../services/calendar/workCalendar';
import { useMembership } from '../../../stores/session';
import { space } from '../../../theme/tokens';
import { AbsenceList } from './AbsenceList';
import { Legend, MonthGrid, MonthStepper, noteOfDayOff, type DayNote } from './MonthGrid';

export interface TeamViewProps {
  month: Day;
  onMonth: (month: Day) => void;
  absences: Loadable<{ items: Absence[] }>;
  withPending: boolean;
  onOpen: (id: string) => void;
}

/** The month with a count on each day, and the chosen day's people beneath. */
export function TeamMonth({ month, onMonth, absences, withPending, onOpen }: TeamViewProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const ownId = useMembership().member.id;
  const work = useMonthOfWork(month, ownId);
  const [tapped, setTapped] = useState<Day>();
  const byDay = absencesByDay(absences.data?.items ?? [], month, lastOfMonth(month));
  const peopleOn = (day: Day): Absence[] => byDay.get(day) ?? [];
  const candidates = [tapped, today].filter((day) => day && firstOfMonth(day) === month);
  const chosen = candidates[0] ?? [...byDay.keys()].find((day) => peopleOn(day).length > 0) ?? month;
  const later = (absences.data?.items ?? [])
    .filter(({ startDate }) => startDate > chosen)
    .sort((one, other) => one.startDate.localeCompare(other.startDate));
  const hasMixedDay = [...byDay.values()].some((people) =>
    people.some(({ status }) => status !== people[0]?.status),
  );

  function noteOf(day: Day): DayNote | undefined {
    const dayOff = noteOfDayOff(work, ownId, day);
    const away = countPeople(peopleOn(day), 'approved');
    const asked = countPeople(peopleOn(day), 'pending');
    if (away + asked === 0) return dayOff;
    return {
      mark: dayOff?.mark ?? (away > 0 ? 'approved' : 'pending'),
      letter: [away, asked].filter(Boolean).join('+'),
      icon: 'person',
      spoken: [
        dayOff?.spoken,
        away && t('leave.calendar.away', { count: away }),
        asked && t('leave.calendar.asked', { count: asked }),
      ]
        .filter(Boolean)
        .join(', '),
    };
  }

  return (
    <>
      <Card style={{ padding: space.sm, paddingBottom: space.md }}>
        <MonthStepper month={month} onChange={onMonth} />
        <MonthGrid month={month} noteOf={noteOf} isChosen={(day) => day === chosen} onPress={setTapped} />
        <Column gap="xs" style={{ paddingHorizontal: space.sm }}>
          <Legend withPending={withPending} />
          {hasMixedDay && <Text variant="secondary">{t('leave.calendar.countsHint')}</Text>}
        </Column>
      </Card>
      <Section title={joinFacts(formatDay(chosen, 'long'), work.holidays.get(chosen))}>
        <Loaded from={absences}>
          {() =>
            peopleOn(chosen).length > 0 ? (
              <AbsenceList key={chosen} absences={peopleOn(chosen)} onOpen={onOpen} />
            ) : (
              <Text variant="secondary">{t('leave.calendar.nobodyThatDay')}</Text>
            )
          }
        </Loaded>
      </Section>
      {later.length > 0 && (
        <Section title={t('leave.calendar.later')}>
          <AbsenceList key={chosen} absences={later} onOpen={onOpen} />
        </Section>
      )}
    </>
  );
}
