import { yearOf } from '@gig/core/leave/counting';
import type { Holiday, WorkSchedule } from '@gig/core/leave/workSchedule';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { GroupedList, ListRow } from '../../../components/GroupedList';
import { Section } from '../../../components/layout';
import { PickerSheet } from '../../../components/PickerSheet';
import { Screen } from '../../../components/Screen';
import { EmptyState, Loaded } from '../../../components/states';
import { formatDay, formatWeekday } from '../../../locales/format';
import { useToday } from '../../../services/clock';
import { useWorkSchedule } from '../../../services/leave/settings';
import { YearStepper } from '../allowances/Balances';
import { useActivePeople } from '../useActivePeople';
import { HolidaySheet, WeekSheet, type EditedHoliday, type EditedWeek } from './WorkCalendarSheets';

function Weeks({ weekdays, personalWeeks }: WorkSchedule): ReactElement {
  const { t } = useTranslation();
  const people = useActivePeople();
  const [editing, setEditing] = useState<EditedWeek>();
  const [isChoosing, setChoosing] = useState(false);
  const ownWeeks = new Map(personalWeeks.map((week) => [week.memberId, week.weekdays]));
  const weeks = people.map(({ value, label }) => ({
    memberId: value,
    title: label,
    weekdays: ownWeeks.get(value) ?? weekdays,
    isSaved: ownWeeks.has(value),
  }));
  const shown: EditedWeek[] = [
    { memberId: null, title: t('leave.everybody'), weekdays },
    ...weeks.filter(({ isSaved }) => isSaved),
  ];

  return (
    <Section title={t('leave.work.weeks')}>
      <GroupedList>
        {shown.map((week) => (
          <ListRow
            key={week.memberId ?? ''}
            icon={week.memberId ? undefined : 'people-outline'}
            leading={<Avatar name={week.title} />}
            title={week.title}
            subtitle={week.weekdays.map(formatWeekday).join(', ')}
            onPress={() => setEditing(week)}
          />
        ))}
      </GroupedList>
      <Button
        kind="soft"
        icon="person-outline"
        label={t('leave.work.ownWeek')}
        onPress={() => setChoosing(true)}
      />
      {isChoosing && (
        <PickerSheet
          title={t('leave.person')}
          options={people}
          selected={[]}
          onChange={([chosen]) => setEditing(weeks.find(({ memberId }) => memberId === chosen))}
          onClose={() => setChoosing(false)}
        />
      )}
      {editing && <WeekSheet week={editing} onClose={() => setEditing(undefined)} />}
    </Section>
  );
}

function Holidays({ holidays }: { holidays: Holiday[] }): ReactElement {
  const { t } = useTranslation();
  const [year, setYear] = useState(yearOf(useToday()));
  const [editing, setEditing] = useState<EditedHoliday>();
  const inYear = holidays.filter(({ date }) => yearOf(date) === year);
  const add = { label: t('leave.work.addHoliday'), onPress: () => setEditing({ date: '', name: '' }) };
  return (
    <Section title={t('leave.work.holidays')}>
      <YearStepper year={year} onChange={setYear} />
      {inYear.length === 0 ? (
        <EmptyState
          icon="flag-outline"
          tone="pink"
          hint={t('leave.work.noHolidays', { year })}
          action={add}
        />
      ) : (
        <>
          <GroupedList>
            {inYear.map((holiday) => (
              <ListRow
                key={holiday.id}
                icon="flag-outline"
                tone="pink"
                title={holiday.name}
                subtitle={formatDay(holiday.date, 'long')}
                onPress={() => setEditing(holiday)}
              />
            ))}
          </GroupedList>
          <Button kind="soft" icon="add" {...add} />
        </>
      )}
      {editing && <HolidaySheet holiday={editing} onClose={() => setEditing(undefined)} />}
    </Section>
  );
}

export function WorkCalendarScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen narrow title={t('leave.work.title')} subtitle={t('leave.work.subtitle')}>
      <Loaded from={useWorkSchedule()}>
        {(schedule) => (
          <>
            <Weeks {...schedule} />
            <Holidays holidays={schedule.holidays} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
