import { eachDay, firstOfMonth, lastOfMonth, weekdayOf, type Day } from '@gig/core/days';
import { EVERY_DAY } from '@gig/core/tasks/series';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon, type IconName } from '../../../components/Icon';
import { Column, Row } from '../../../components/layout';
import { Stepper } from '../../../components/Stepper';
import { Text } from '../../../components/Text';
import { TouchableBlock } from '../../../components/Touchable';
import { formatDay, formatWeekday } from '../../../locales/format';
import { t as translate } from '../../../locales/i18n';
import type { MonthOfWork } from '../../../services/calendar/workCalendar';
import { useToday } from '../../../services/clock';
import type { Palette, Tone } from '../../../theme/palette';
import { radius } from '../../../theme/tokens';
import { toneOf } from '../../../theme/tones';
import { useTheme } from '../../../theme/useTheme';

export type Mark = 'approved' | 'pending' | 'holiday' | 'dayOff';

export const toneOfMark: Record<Mark, Tone> = { ...toneOf.leave, holiday: 'pink', dayOff: 'neutral' };

export interface DayNote {
  mark: Mark;
  /** A letter or a count under the date. */
  letter?: string;
  icon?: IconName;
  spoken: string;
}

/** Pending leave is dashed, so that it differs by more than colour. */
export function markStyle({ tones, hairline }: Palette, mark: Mark): ViewStyle {
  const { ink, wash } = tones[toneOfMark[mark]];
  return {
    backgroundColor: wash,
    borderWidth: 1,
    borderColor: mark === 'dayOff' ? hairline : ink,
    borderStyle: mark === 'pending' ? 'dashed' : 'solid',
  };
}

/** Somebody with a shift on a holiday works it. */
export function noteOfDayOff(work: MonthOfWork, memberId: string | null, day: Day): DayNote | undefined {
  if (!work.isDayOff(memberId, day)) return undefined;
  const holiday = work.holidays.get(day);
  return holiday
    ? { mark: 'holiday', letter: translate('leave.calendar.holidayLetter'), spoken: holiday }
    : { mark: 'dayOff', spoken: translate('leave.calendar.dayOff') };
}

export function MonthStepper({
  month,
  onChange,
  children,
}: PropsWithChildren<{
  month: Day;
  onChange: (month: Day) => void;
}>): ReactElement {
  const { t } = useTranslation();
  return (
    <Stepper
      title={formatDay(month, 'month')}
      previousLabel={t('leave.calendar.previous')}
      nextLabel={t('leave.calendar.next')}
      onStep={(direction) => onChange(firstOfMonth(month, direction))}
    >
      {children}
    </Stepper>
  );
}

export function Legend({ withPending }: { withPending: boolean }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const marks = ['approved', ...(withPending ? (['pending'] as const) : []), 'holiday', 'dayOff'] as const;
  return (
    <Row wrap gap="md" aria-hidden>
      {marks.map((mark) => (
        <Row key={mark} gap="xs">
          <View style={[styles.swatch, markStyle(colors, mark)]} />
          <Text variant="secondary">
            {t(mark === 'approved' || mark === 'pending' ? `leave.status.${mark}` : `leave.calendar.${mark}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

interface Props {
  /** Its first day. */
  month: Day;
  noteOf: (day: Day) => DayNote | undefined;
  isChosen: (day: Day) => boolean;
  onPress: (day: Day) => void;
}

export function MonthGrid({ month, noteOf, isChosen, onPress }: Props): ReactElement {
  const { colors } = useTheme();
  const today = useToday();
  const slots = [...Array<null>(weekdayOf(month) - 1).fill(null), ...eachDay(month, lastOfMonth(month))];
  const weeks = Array.from({ length: Math.ceil(slots.length / 7) }, (_, week) =>
    EVERY_DAY.map((weekday) => slots[week * 7 + weekday - 1]),
  );

  function drawDay(day: Day): ReactElement {
    const note = noteOf(day);
    const chosen = isChosen(day);
    const isFilled = chosen && note?.mark !== 'dayOff' && note?.mark !== 'holiday';
    const ink = isFilled ? 'onFill' : note ? toneOfMark[note.mark] : 'text';
    return (
      <TouchableBlock
        key={day}
        role="checkbox"
        aria-checked={chosen}
        label={[formatDay(day, 'long'), note?.spoken].filter(Boolean).join(', ')}
        onPress={() => onPress(day)}
        style={styles.slot}
      >
        <View
          aria-hidden
          style={[
            styles.day,
            note && markStyle(colors, note.mark),
            day === today && { borderWidth: 2, borderColor: colors.text },
            chosen && { borderWidth: 2, borderColor: colors.accent },
            isFilled && { backgroundColor: colors.accent },
          ]}
        >
          <Text variant="label" ink={ink} maxFontSizeMultiplier={1.4}>
            {Number(day.slice(8))}
          </Text>
          {!!note?.letter && (
            <Row gap="none">
              {note.icon && <Icon name={note.icon} size={10} ink={ink} />}
              <Text variant="tiny" ink={ink} numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {note.letter}
              </Text>
            </Row>
          )}
        </View>
      </TouchableBlock>
    );
  }

  return (
    <Column gap="none">
      <Row gap="none" aria-hidden style={styles.head}>
        {EVERY_DAY.map((weekday) => (
          <Text key={weekday} variant="tiny" ink="secondary" center style={styles.weekday}>
            {formatWeekday(weekday)}
          </Text>
        ))}
      </Row>
      {weeks.map((week, index) => (
        <Row key={index} gap="none" align="stretch">
          {week.map((day, place) => (day ? drawDay(day) : <View key={place} style={styles.slot} />))}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  head: { paddingBottom: 4 },
  weekday: { flex: 1 },
  slot: { flex: 1, minWidth: 0, padding: 2, borderRadius: radius.listCard },
  day: {
    flexGrow: 1,
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  swatch: { width: 14, height: 14, borderRadius: 4 },
});
