import { logKinds, type LogLine } from '@gig/core/attendance/log';
import { plusDays, type Day } from '@gig/core/days';
import { day as dayField, id as idField } from '@gig/core/fields';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import type { Action } from '../../../components/Button';
import { Capsule } from '../../../components/Capsules';
import { ClockField } from '../../../components/form/fields';
import { FormSheet } from '../../../components/form/FormSheet';
import { useForm } from '../../../components/form/useForm';
import { Row } from '../../../components/layout';
import { ListScreen } from '../../../components/ListScreen';
import { Slot } from '../../../components/Slot';
import { EmptyState } from '../../../components/states';
import { Stepper } from '../../../components/Stepper';
import { Text } from '../../../components/Text';
import { formatDay } from '../../../locales/format';
import { go, useScreenParams } from '../../../navigation/go';
import { useDayLog, useDaySummary } from '../../../services/attendance/records';
import { useNow, useToday } from '../../../services/clock';
import { useHome } from '../../../services/home';
import { useMembership } from '../../../stores/session';
import { useLayout } from '../../../theme/useLayout';
import { BranchFilter } from '../../branches';
import { MissedRecordSheet } from '../record/MissedRecordSheet';
import { AbsentSheet } from './AbsentSheet';
import { axesOf } from './axis';
import { BranchHeading } from './BranchHeading';
import { DayCounts } from './DayCounts';
import { LogRow } from './LogRow';

const dayForm = z.object({ day: dayField });

function DaySheet({
  day,
  onChoose,
  onClose,
}: {
  day: Day;
  onChoose: (day: Day) => void;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const form = useForm(dayForm, { day }, async (chosen) => {
    onChoose(chosen.day);
    onClose();
  });
  return (
    <FormSheet
      form={form}
      title={t('attendance.log.chooseDay')}
      submitLabel={t('common.done')}
      onClose={onClose}
    >
      <ClockField form={form} name="day" mode="date" label={t('attendance.log.day')} />
    </FormSheet>
  );
}

type OpenSheet = { name: 'day' | 'absent' } | { name: 'add'; memberId?: string; branchId?: string | null };

/** The manager's log. Its children go at the top. */
export function TeamLog({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { isDesktop } = useLayout();
  const { modules } = useMembership().organisation;
  const [params, setParams] = useScreenParams<'attendance.main'>();
  const day = dayField.safeParse(params.day).data ?? today;
  const branchId = modules.branches ? idField.safeParse(params.branchId).data : undefined;
  const only = logKinds.find((kind) => kind === params.only);

  const list = useDayLog({ day, branchId, only });
  const now = useNow();
  const axes = axesOf(list.data ?? [], now);
  const { data: summary } = useDaySummary({ day, branchId });
  const toReview = useHome().data?.attendance?.team?.toReview;
  const [sheet, setSheet] = useState<OpenSheet | null>(null);

  const close = (): void => setSheet(null);
  // Today is left out of the address, so that a screen left open moves on at midnight.
  const showDay = (chosen: Day): void => setParams({ day: chosen === today ? undefined : chosen });
  const add = { label: t('attendance.form.add'), onPress: () => setSheet({ name: 'add' }) };
  const showAll = { label: t('attendance.log.showAll'), onPress: () => setParams({ only: undefined }) };

  function explainEmpty(): { hint: string; action: Action } {
    if (only) return { hint: t('attendance.log.emptyFilter'), action: showAll };
    if (day !== today) return { hint: t('attendance.log.empty'), action: add };
    if (!summary?.open) return { hint: t('attendance.log.emptyToday'), action: add };
    // A night's record is listed on the day that it began.
    return {
      hint: t('attendance.log.stillIn', { count: summary.open }),
      action: { label: t('attendance.log.showWhoIsIn'), onPress: () => setParams({ only: 'open' }) },
    };
  }

  function drawLine(line: LogLine): ReactElement {
    const axis = axes.get(line.branchId);
    const onAdd = (): void => setSheet({ name: 'add', memberId: line.memberId, branchId: line.branchId });
    return (
      <>
        {axis?.firstId === line.id && <BranchHeading line={line} axis={axis} />}
        {axis && <LogRow line={line} day={day} axis={axis} now={now} onAdd={onAdd} />}
      </>
    );
  }

  return (
    <>
      <ListScreen
        title={t('attendance.title')}
        action={add}
        list={list}
        renderItem={drawLine}
        dense={isDesktop}
        empty={<EmptyState icon="location-outline" tone="violet" {...explainEmpty()} />}
      >
        {children}
        <Stepper
          title={formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? 'long' : 'withYear')}
          previousLabel={t('attendance.log.previousDay')}
          nextLabel={t('attendance.log.nextDay')}
          onStep={(direction) => showDay(plusDays(day, direction))}
          // A branch further east may be in tomorrow already, and a check-in tonight may count for it.
          isLast={day > today}
        >
          {day === today && <Text variant="secondary">{t('common.today')}</Text>}
        </Stepper>
        <DayCounts summary={summary} only={only} onChange={(kind) => setParams({ only: kind })} />
        <Row wrap>
          {modules.branches && (
            <BranchFilter value={branchId} onChange={(chosen) => setParams({ branchId: chosen })} />
          )}
          <Capsule
            role="button"
            selected={false}
            icon="calendar-outline"
            label={t('attendance.log.chooseDay')}
            onPress={() => setSheet({ name: 'day' })}
          />
          {day !== today && (
            <Capsule
              role="button"
              selected={false}
              label={t('common.today')}
              onPress={() => showDay(today)}
            />
          )}
          {!!summary?.absentCount && (
            <Capsule
              role="button"
              selected={false}
              icon="person-remove-outline"
              label={t('attendance.log.absent')}
              count={summary.absentCount}
              onPress={() => setSheet({ name: 'absent' })}
            />
          )}
          {!!toReview && (
            <Capsule
              role="button"
              selected={false}
              icon="flag-outline"
              label={t('attendance.toReview')}
              count={toReview}
              onPress={() => go('attendance.review')}
            />
          )}
        </Row>
        <Slot name="attendance.teamDay" props={{ day, branchId }} />
      </ListScreen>
      {sheet?.name === 'day' && <DaySheet day={day} onChoose={showDay} onClose={close} />}
      {sheet?.name === 'absent' && summary && (
        <AbsentSheet
          day={day}
          summary={summary}
          onAdd={(person) => setSheet({ name: 'add', memberId: person.id, branchId: person.branchId })}
          onClose={close}
        />
      )}
      {sheet?.name === 'add' && (
        <MissedRecordSheet
          day={day}
          branchId={sheet.branchId ?? branchId}
          memberId={sheet.memberId}
          onAdded={(record) => showDay(record.day)}
          onClose={close}
        />
      )}
    </>
  );
}
