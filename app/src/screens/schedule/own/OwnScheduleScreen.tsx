import { plannedMinutes } from '@gig/core/calendar/shifts';
import { plusDays } from '@gig/core/days';
import { weekOf } from '@gig/core/orgs/weeks';
import { OWN_DAYS_AHEAD, type Shift } from '@gig/core/schedule/own';
import { totalMinutes } from '@gig/core/schedule/warnings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderButton } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { GroupedList, ListRow } from '../../../components/GroupedList';
import { Column, Row, Section } from '../../../components/layout';
import { Screen } from '../../../components/Screen';
import { Sheet } from '../../../components/Sheet';
import { Slot } from '../../../components/Slot';
import { EmptyState, Loaded } from '../../../components/states';
import { Text } from '../../../components/Text';
import { showFailure } from '../../../components/Toast';
import { formatDay, formatDayRange, formatHours, joinFacts } from '../../../locales/format';
import { nameOtherZone } from '../../../locales/zones';
import { useScreenParams } from '../../../navigation/go';
import { useAttempt } from '../../../services/api/useAttempt';
import { useNow, useToday, useZone } from '../../../services/clock';
import { useOwnShifts } from '../../../services/schedule/own';
import { groupBy } from '../../../services/schedule/plan';
import { exportOwnShifts } from '../../../services/schedule/shifts';
import { useMembership } from '../../../stores/session';
import { radius, space, TARGET } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { formatTimes, timesOf, toneOfTimes } from '../describe';
import { ShiftFacts } from '../shift/ShiftFacts';

function DateSquare({ shift }: { shift: Shift }): ReactElement {
  const { colors } = useTheme();
  const isToday = shift.day === useToday();
  const tone = shift.state === 'on_leave' ? 'neutral' : toneOfTimes(timesOf(shift));
  const ink = isToday ? 'onFill' : tone;
  const backgroundColor = isToday ? colors.accent : colors.tones[tone].wash;
  return (
    <Column
      gap="none"
      align="center"
      style={{ minWidth: TARGET, padding: space.xs, borderRadius: radius.control, backgroundColor }}
    >
      <Text variant="tiny" ink={ink}>
        {formatDay(shift.day, 'weekday')}
      </Text>
      <Text variant="rowTitle" ink={ink}>
        {Number(shift.day.slice(8))}
      </Text>
    </Column>
  );
}

function OwnShiftRow({ shift, onPress }: { shift: Shift; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const times = formatTimes(timesOf(shift));
  const facts = joinFacts(
    shift.branchName,
    nameOtherZone(shift.timeZone, useZone()),
    formatHours(plannedMinutes(shift)),
  );
  const leave = shift.state === 'on_leave' && t('schedule.leave.approved');
  return (
    <ListRow
      leading={<DateSquare shift={shift} />}
      title={times}
      subtitle={facts}
      spokenLabel={[formatDay(shift.day), times, facts, leave].filter(Boolean).join(', ')}
      onPress={onPress}
    >
      <Row wrap gap="xs">
        {leave && <Chip label={leave} icon="airplane-outline" />}
        <Slot name="schedule.onShift" props={{ shift }} />
      </Row>
    </ListRow>
  );
}

export function OwnScheduleScreen(): ReactElement {
  const { t } = useTranslation();
  const { organisation } = useMembership();
  const [now, today] = [useNow(), useToday()];
  const [params, setParams] = useScreenParams<'attendance.schedule'>();
  const { attempt, busy } = useAttempt(showFailure);
  const read = useOwnShifts();
  const shifts = (read.data ?? []).filter(({ day, end }) => day >= today || end > now);
  // The answer may end within a week, which would then show too few shifts and hours.
  const lastDay = plusDays(today, OWN_DAYS_AHEAD);
  const weeks = [...groupBy(shifts, ({ day }) => weekOf(organisation, day).from)].filter(
    ([from]) => weekOf(organisation, from).to <= lastDay,
  );
  const opened = read.data?.find(({ id }) => id === params.shift);
  const close = (): void => setParams({ shift: undefined });

  const download = shifts.length > 0 && (
    <HeaderButton
      icon="download-outline"
      label={t('schedule.own.export')}
      disabled={busy}
      onPress={() => void attempt(exportOwnShifts)}
    />
  );

  function drawWeek([from, ofWeek]: [string, Shift[]]): ReactElement {
    const isThisWeek = from <= today;
    const length = formatHours(totalMinutes(ofWeek.filter(({ state }) => state !== 'on_leave')));
    return (
      <Section
        key={from}
        title={isThisWeek ? t('schedule.own.thisWeek') : formatDayRange(from, weekOf(organisation, from).to)}
        trailing={!isThisWeek && <Text variant="secondary">{length}</Text>}
      >
        <GroupedList>
          {ofWeek.map((shift) => (
            <OwnShiftRow key={shift.id} shift={shift} onPress={() => setParams({ shift: shift.id })} />
          ))}
        </GroupedList>
      </Section>
    );
  }

  return (
    <Screen narrow title={t('schedule.own.heading')} trailing={download}>
      <Slot name="schedule.aboveShifts" props={{}} />
      <Loaded from={read}>
        {() =>
          weeks.length > 0 ? (
            weeks.map(drawWeek)
          ) : (
            <EmptyState icon="calendar-outline" tone="green" hint={t('schedule.own.empty')} />
          )
        }
      </Loaded>
      {opened && (
        <Sheet title={formatDay(opened.day, 'long')} onClose={close}>
          <ShiftFacts shift={opened} branchName={opened.branchName} />
          <Slot
            name="schedule.inShift"
            props={{ shift: opened, isOnLeave: opened.state === 'on_leave', onClose: close }}
          />
        </Sheet>
      )}
    </Screen>
  );
}
