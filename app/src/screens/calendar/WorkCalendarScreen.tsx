import { yearOf } from '@gig/core/leave/counting';
import { weekSetFor, type WorkCalendar } from '@gig/core/calendar/workingDays';
import { toWorkCalendar, type DatedWeek, type Holiday } from '@gig/core/calendar/workSchedule';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { GroupedList, ListRow } from '../../components/GroupedList';
import { Section } from '../../components/layout';
import { PickerSheet } from '../../components/PickerSheet';
import { Screen } from '../../components/Screen';
import { EmptyState, Loaded } from '../../components/states';
import { Text } from '../../components/Text';
import { formatDay, joinFacts } from '../../locales/format';
import { go } from '../../navigation/go';
import { useToday } from '../../services/clock';
import { useWorkSchedule } from '../../services/calendar/workCalendar';
import { useActivePeople } from '../../services/people/useActivePeople';
import { useBranchNames } from './BranchesField';
import { CountrySheet } from './CountrySheet';
import { describeWeek } from './describe';
import { HolidaySheet, type EditedHoliday } from './HolidaySheet';
import { WeekSheet, type WeekOwner } from './WeekSheet';
import { YearStepper } from './YearStepper';

function Weeks({ calendar }: { calendar: WorkCalendar }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const people = useActivePeople();
  const [editing, setEditing] = useState<WeekOwner>();
  const [isChoosing, setChoosing] = useState(false);
  const laterOf = (memberId: string | null): DatedWeek[] =>
    calendar.weeks.get(memberId)?.filter(({ fromDate }) => fromDate && fromDate > today) ?? [];
  const owners = people.map(({ value, label }) => ({ memberId: value, title: label }));
  const shown: WeekOwner[] = [
    { memberId: null, title: t('calendar.everybody') },
    ...owners.filter(({ memberId }) => weekSetFor(calendar, memberId, today) || laterOf(memberId).length > 0),
  ];

  return (
    <Section title={t('calendar.weeks.title')}>
      <GroupedList>
        {shown.map((owner) => (
          <ListRow
            key={owner.memberId ?? ''}
            icon={owner.memberId ? undefined : 'people-outline'}
            leading={<Avatar name={owner.title} />}
            title={owner.title}
            subtitle={describeWeek(weekSetFor(calendar, owner.memberId, today))}
            onPress={() => setEditing(owner)}
          >
            {laterOf(owner.memberId).map(({ fromDate, weekdays }) => (
              <Text key={fromDate} variant="secondary" ink="info">
                {t('calendar.weeks.later', {
                  day: formatDay(fromDate ?? today, 'withYear'),
                  days: describeWeek(weekdays),
                })}
              </Text>
            ))}
          </ListRow>
        ))}
      </GroupedList>
      <Button
        kind="soft"
        icon="person-outline"
        label={t('calendar.weeks.giveOwn')}
        onPress={() => setChoosing(true)}
      />
      {isChoosing && (
        <PickerSheet
          title={t('calendar.person')}
          options={people}
          selected={[]}
          onChange={([chosen]) => setEditing(owners.find(({ memberId }) => memberId === chosen))}
          onClose={() => setChoosing(false)}
        />
      )}
      {editing && <WeekSheet owner={editing} calendar={calendar} onClose={() => setEditing(undefined)} />}
    </Section>
  );
}

function Holidays({ holidays }: { holidays: Holiday[] }): ReactElement {
  const { t } = useTranslation();
  const [year, setYear] = useState(yearOf(useToday()));
  const [editing, setEditing] = useState<EditedHoliday>();
  const [isChoosing, setChoosing] = useState(false);
  const describeBranches = useBranchNames();
  const inYear = holidays.filter(({ date }) => yearOf(date) === year);
  const add = {
    label: t('calendar.holidays.add'),
    onPress: () => setEditing({ date: '', name: '', branchIds: [] }),
  };
  return (
    <Section title={t('calendar.holidays.title')}>
      <YearStepper year={year} onChange={setYear} />
      {inYear.length === 0 ? (
        <EmptyState
          icon="flag-outline"
          tone="pink"
          hint={t('calendar.holidays.none', { year })}
          action={add}
        />
      ) : (
        <>
          <GroupedList>
            {inYear.map(({ branchIds = [], ...holiday }) => (
              <ListRow
                key={holiday.id}
                icon="flag-outline"
                tone="pink"
                title={holiday.name}
                subtitle={joinFacts(formatDay(holiday.date, 'long'), describeBranches(branchIds))}
                onPress={() => setEditing({ ...holiday, branchIds })}
              />
            ))}
          </GroupedList>
          <Button kind="soft" icon="add" {...add} />
        </>
      )}
      <Button
        kind="plain"
        icon="globe-outline"
        label={t('calendar.country.open')}
        onPress={() => setChoosing(true)}
      />
      {isChoosing && <CountrySheet year={year} onClose={() => setChoosing(false)} />}
      <Button
        kind="plain"
        icon="cloud-upload-outline"
        label={t('imports.title.holidays')}
        onPress={() => go('settings.importHolidays')}
      />
      {editing && <HolidaySheet holiday={editing} onClose={() => setEditing(undefined)} />}
    </Section>
  );
}

export function WorkCalendarScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen narrow title={t('calendar.heading')} subtitle={t('calendar.subtitle')}>
      <Loaded from={useWorkSchedule()}>
        {(schedule) => (
          <>
            <Weeks calendar={toWorkCalendar(schedule)} />
            <Holidays holidays={schedule.holidays} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
