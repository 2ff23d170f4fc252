import { weekSetFor, workWeekOn, type WorkCalendar } from '@gig/core/calendar/workingDays';
import { workWeekChange, type DatedWeek } from '@gig/core/calendar/workSchedule';
import { plusDays, type Day, type Weekday } from '@gig/core/days';
import { isSame } from '@gig/core/edits';
import { day } from '@gig/core/fields';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ClockField } from '../../components/form/fields';
import { FormSheet } from '../../components/form/FormSheet';
import { useEdit } from '../../components/form/useEdit';
import { useForm } from '../../components/form/useForm';
import { WeekdaysField } from '../../components/form/WeekdaysField';
import { GroupedList, ListRow } from '../../components/GroupedList';
import { IconButton } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Section } from '../../components/layout';
import { formatDay } from '../../locales/format';
import { clearWorkWeek, setWorkWeek } from '../../services/calendar/workCalendar';
import { useToday } from '../../services/clock';
import { describeWeek } from './describe';
import { RemoveButton, useRecountNote } from './RemoveButton';

export interface WeekOwner {
  /** Null for everybody. */
  memberId: string | null;
  title: string;
}

const datedChange = workWeekChange.extend({ fromDate: day });

/** The weeks that were set, latest first. One is removed by giving its date the week that came before it. */
function Changes({
  calendar,
  memberId,
  onRemoved,
}: {
  calendar: WorkCalendar;
  memberId: string | null;
  onRemoved: () => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const note = useRecountNote();
  const [removing, setRemoving] = useState<Day>();
  const weeks = [...(calendar.weeks.get(memberId) ?? [])].reverse();
  if (!weeks.some(({ fromDate }) => fromDate)) return null;

  const titleOf = ({ fromDate }: DatedWeek): string =>
    fromDate
      ? t('calendar.weeks.from', { day: formatDay(fromDate, 'withYear') })
      : t('calendar.weeks.always');

  function remove(fromDate: Day): Promise<void> {
    const before = weekSetFor(calendar, memberId, plusDays(fromDate, -1));
    return memberId && !before
      ? clearWorkWeek(memberId, fromDate)
      : setWorkWeek({ memberId, fromDate, weekdays: before ?? [] });
  }

  return (
    <Section title={t('calendar.weeks.changes')}>
      <GroupedList>
        {weeks.map((week) => (
          <ListRow
            key={week.fromDate ?? ''}
            title={titleOf(week)}
            subtitle={describeWeek(week.weekdays)}
            trailing={
              !!week.fromDate &&
              !isSame(week.weekdays, weekSetFor(calendar, memberId, plusDays(week.fromDate, -1))) && (
                <IconButton
                  kind="plain"
                  icon="trash-outline"
                  label={`${t('calendar.weeks.removeChange')}: ${titleOf(week)}`}
                  onPress={() => setRemoving(week.fromDate ?? undefined)}
                />
              )
            }
          />
        ))}
      </GroupedList>
      {removing && (
        <ConfirmSheet
          danger
          title={t('calendar.weeks.removeChange')}
          message={[t('calendar.weeks.removeChangeQuestion', { day: formatDay(removing, 'withYear') }), note]
            .filter(Boolean)
            .join(' ')}
          confirmLabel={t('calendar.remove')}
          onConfirm={() => remove(removing).then(onRemoved)}
          onClose={() => setRemoving(undefined)}
        />
      )}
    </Section>
  );
}

export function WeekSheet({
  owner: { memberId, title },
  calendar,
  onClose,
}: {
  owner: WeekOwner;
  calendar: WorkCalendar;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [opened] = useState(calendar);
  const edit = useEdit<{ weekdays: Weekday[] | null }>(
    { weekdays: null },
    { weekdays: { label: t('calendar.weeks.workingDays'), show: describeWeek } },
  );
  const initial = { memberId, fromDate: today, weekdays: [...workWeekOn(calendar, memberId, today)] };
  const form = useForm(datedChange, initial, async ({ weekdays, fromDate }) => {
    // What was seen depends on the date that is chosen. With no week of their own, somebody gets one even if it is everybody's.
    const seenThen = { weekdays: weekSetFor(opened, memberId, fromDate) };
    await edit.save(
      { weekdays },
      ({ seen }) => setWorkWeek({ memberId, fromDate, weekdays, seen }),
      seenThen,
    );
    onClose();
  });
  const fromDate = day.safeParse(useWatch({ control: form.control, name: 'fromDate' })).data ?? today;
  return (
    <FormSheet
      form={form}
      title={title}
      subtitle={useRecountNote()}
      submitLabel={t('common.save')}
      clash={edit.clash}
      footer={
        !!memberId &&
        !!weekSetFor(opened, memberId, fromDate) && (
          <RemoveButton
            label={t('calendar.weeks.useShared')}
            question={t('calendar.weeks.useSharedQuestion', {
              name: title,
              day: formatDay(fromDate, 'withYear'),
            })}
            onRemove={() => clearWorkWeek(memberId, fromDate).then(onClose)}
          />
        )
      }
      onClose={onClose}
    >
      <WeekdaysField
        form={form}
        name="weekdays"
        label={t('calendar.weeks.workingDays')}
        help={t('calendar.weeks.noDaysHelp')}
      />
      <ClockField
        form={form}
        name="fromDate"
        mode="date"
        label={t('calendar.weeks.firstDay')}
        help={t('calendar.weeks.firstDayHelp')}
      />
      <Changes calendar={calendar} memberId={memberId} onRemoved={onClose} />
    </FormSheet>
  );
}
