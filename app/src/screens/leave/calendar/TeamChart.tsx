import { daysBetween, eachDay, lastOfMonth, type Day } from '@gig/core/days';
import { absencesByDay, countPeople } from '@gig/core/leave/cover';
import type { Absence } from '@gig/core/leave/schemas';
import { inNameOrder } from '@gig/core/names';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/layout';
import { LongList } from '../../../components/LongList';
import { EmptyState, Loaded } from '../../../components/states';
import { Text } from '../../../components/Text';
import { TouchableBlock } from '../../../components/Touchable';
import { formatDay } from '../../../locales/format';
import { go } from '../../../navigation/go';
import { useToday } from '../../../services/clock';
import { useMonthOfWork } from '../../../services/calendar/workCalendar';
import { useMembership } from '../../../stores/session';
import { radius, space, TARGET } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { describeAbsence, describeStatus } from './AbsenceRow';
import { lookOfType } from '../describe';
import { Legend, markStyle, MonthStepper, noteOfDayOff, toneOfMark } from './MonthGrid';
import type { TeamViewProps } from './TeamMonth';

/** A bar shorter than this has room for an icon only. */
const DAYS_FOR_A_WORD = 3;
const NAME_WIDTH = 170;

interface Person {
  memberId: string;
  displayName: string;
  absences: Absence[];
}

function byPerson(absences: readonly Absence[]): Person[] {
  const people = new Map<string, Person>();
  for (const absence of absences) {
    const { memberId, displayName } = absence;
    const person = people.get(memberId) ?? { memberId, displayName, absences: [] };
    person.absences.push(absence);
    people.set(memberId, person);
  }
  return inNameOrder([...people.values()], ({ displayName }) => displayName);
}

function Bar({
  absence,
  sharesDate,
  month,
  onOpen,
}: { absence: Absence; sharesDate: boolean } & Pick<TeamViewProps, 'month' | 'onOpen'>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { id, displayName, type, halfDay, halfDayPart } = absence;
  const mark = absence.status === 'pending' ? 'pending' : 'approved';
  const total = daysBetween(month, lastOfMonth(month)) + 1;
  const first = Math.max(0, daysBetween(month, absence.startDate));
  const length = Math.min(total, daysBetween(month, absence.endDate) + 1) - first;
  // Each of a date's two halves takes its own side.
  const half = sharesDate ? halfDayPart : null;
  const [left, width] = [half === 'second' ? first + 0.5 : first, half ? 0.5 : length];
  const place = { left: `${(100 * left) / total}%`, width: `${(100 * width) / total}%` } as const;
  const label = [displayName, describeAbsence(absence, useToday()), describeStatus(absence)].join(', ');
  const word = type && mark === 'approved' ? t(`leave.types.${type}`) : describeStatus(absence);
  const icon = mark === 'pending' ? 'hourglass-outline' : type ? lookOfType[type].icon : 'airplane-outline';
  const bar = (
    <View aria-hidden testID={`bar:${displayName}`} style={[styles.bar, markStyle(colors, mark)]}>
      {!halfDay && length < DAYS_FOR_A_WORD ? (
        <Icon name={icon} size={14} ink={toneOfMark[mark]} />
      ) : (
        <Text variant="tiny" ink={toneOfMark[mark]} numberOfLines={1}>
          {halfDay ? '½' : word}
        </Text>
      )}
    </View>
  );
  return type ? (
    <TouchableBlock label={label} tooltip={label} onPress={() => onOpen(id)} style={[styles.place, place]}>
      {bar}
    </TouchableBlock>
  ) : (
    <View accessible role="img" aria-label={label} style={[styles.place, place]}>
      {bar}
    </View>
  );
}

function AwayCounts({ days, byDay }: { days: Day[]; byDay: Map<Day, Absence[]> }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row gap="none" aria-hidden style={{ borderTopWidth: 1, borderTopColor: colors.hairline }}>
      <Text variant="secondary" style={{ width: NAME_WIDTH }}>
        {t('leave.calendar.peopleAway')}
      </Text>
      <Row grow gap="none">
        {days.map((day) => (
          <Text key={day} variant="tiny" ink="success" center numberOfLines={1} style={styles.day}>
            {countPeople(byDay.get(day) ?? [], 'approved') || ' '}
          </Text>
        ))}
      </Row>
    </Row>
  );
}

/** People by days. It has a row only for those with leave in the month, and draws only the rows in view. */
export function TeamChart({ month, onMonth, absences, withPending, onOpen }: TeamViewProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const today = useToday();
  const ownId = useMembership().member.id;
  const work = useMonthOfWork(month, 'everybody');
  const days = eachDay(month, lastOfMonth(month));

  function shadeOf(memberId: string, day: Day): { backgroundColor: string } | undefined {
    const note = noteOfDayOff(work, memberId, day);
    return note && { backgroundColor: colors.tones[toneOfMark[note.mark]].wash };
  }

  const drawPerson = ({ memberId, displayName, absences: own }: Person): ReactElement => (
    <Row gap="none" align="stretch" style={{ borderTopWidth: 1, borderTopColor: colors.hairline }}>
      <Row style={styles.name}>
        <Avatar name={displayName} size={28} />
        <Text variant="label" numberOfLines={1}>
          {displayName}
        </Text>
      </Row>
      <Row grow gap="none" align="stretch">
        {days.map((day) => (
          // A colleague’s work week is as private as their type of leave, so only holidays are shaded for them.
          <View
            key={day}
            style={[styles.day, (own[0]?.type || work.holidays.has(day)) && shadeOf(memberId, day)]}
          />
        ))}
        {own.map((absence) => (
          <Bar
            key={absence.id + absence.startDate}
            absence={absence}
            sharesDate={own.some((other) => other !== absence && other.startDate === absence.startDate)}
            month={month}
            onOpen={onOpen}
          />
        ))}
      </Row>
    </Row>
  );

  return (
    <Card style={styles.card}>
      <Row style={styles.top}>
        <View style={styles.stepper}>
          <MonthStepper month={month} onChange={onMonth} />
        </View>
        <Legend withPending={withPending} />
      </Row>
      <Column grow gap="none">
        <Row gap="none" aria-hidden>
          <View style={styles.name} />
          <Row grow gap="none">
            {days.map((day) => (
              <Column
                key={day}
                gap="none"
                align="center"
                style={[
                  styles.day,
                  shadeOf(ownId, day),
                  day === today && { backgroundColor: colors.accent, borderRadius: radius.row },
                ]}
              >
                <Text variant="tiny" ink={day === today ? 'onFill' : 'secondary'}>
                  {formatDay(day, 'weekday').charAt(0)}
                </Text>
                <Text variant="tiny" ink={day === today ? 'onFill' : 'text'}>
                  {Number(day.slice(8))}
                </Text>
              </Column>
            ))}
          </Row>
        </Row>
        <AwayCounts
          days={days}
          byDay={absencesByDay(absences.data?.items ?? [], month, lastOfMonth(month))}
        />
        <Loaded from={absences}>
          {({ items }) => (
            <LongList
              items={byPerson(items)}
              keyOf={({ memberId }) => memberId}
              drawItem={drawPerson}
              showsVerticalScrollIndicator={false}
              ListEmptyComponent={
                <EmptyState
                  icon="calendar-outline"
                  tone="blue"
                  hint={t('leave.calendar.nobodyThatMonth')}
                  action={{ label: t('leave.calendar.openOwn'), onPress: () => go('leave.mine') }}
                />
              }
            />
          )}
        </Loaded>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  top: { justifyContent: 'space-between' },
  stepper: { width: 260 },
  name: { width: NAME_WIDTH, minHeight: TARGET, paddingRight: space.sm },
  day: { flex: 1, paddingVertical: space.sm },
  place: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    minWidth: 0,
    paddingHorizontal: 1,
    paddingVertical: space.sm,
  },
  bar: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.row },
});
