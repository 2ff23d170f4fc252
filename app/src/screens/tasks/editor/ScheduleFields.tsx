import { cadences, readSchedule, type TypedTask } from '@gig/core/tasks/form';
import {
  continuesNight,
  isMorning,
  joinTime,
  MAX_TIMES_A_DAY,
  nextOccurrences,
  splitTime,
  withFirstDay,
} from '@gig/core/tasks/schedule';
import { EVERY_DAY } from '@gig/core/tasks/series';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Capsule } from '../../../components/Capsules';
import { Chip } from '../../../components/Chip';
import { ClockInput } from '../../../components/form/ClockInput';
import { Field } from '../../../components/form/Field';
import { ChipsField, ClockField, TextField } from '../../../components/form/fields';
import type { Form } from '../../../components/form/useForm';
import { WeekdaysField } from '../../../components/form/WeekdaysField';
import { Column, Halves, Row } from '../../../components/layout';
import { formatMoment, joinFacts } from '../../../locales/format';
import { nameOtherZone } from '../../../locales/zones';
import { useNow, useZone } from '../../../services/clock';
import { Lines } from './editorFields';

const ROUNDS_IN_PREVIEW = 4;

interface Props {
  form: Form<TypedTask>;
  zone: string;
}

interface TimeLine {
  time: string;
  /** Until somebody says, it follows from the time above. */
  isNextMorning?: boolean;
}

function lineOf(written: string): TimeLine {
  const stored = splitTime(written);
  return isMorning(stored.time) ? stored : { time: stored.time };
}

function timesOf(lines: TimeLine[]): string[] {
  const times: string[] = [];
  for (const { time, isNextMorning = continuesNight(times.at(-1), time) } of lines)
    times.push(time && joinTime({ time, isNextMorning: isNextMorning && isMorning(time) }));
  return times;
}

function NextRounds({ form, zone }: Props): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  const typed = useWatch({ control: form.control, compute: (values) => readSchedule(values).data });
  const label = t('tasks.form.nextRounds');
  if (!typed) return null;
  return (
    <Field label={label}>
      <Row wrap role="group" aria-label={label}>
        {nextOccurrences(withFirstDay(typed, zone, now), zone, now, ROUNDS_IN_PREVIEW).map(({ dueAt }) => (
          <Chip key={dueAt} label={formatMoment(dueAt, zone)} />
        ))}
      </Row>
    </Field>
  );
}

function DayFields({ form }: Pick<Props, 'form'>): ReactElement {
  const { t } = useTranslation();
  const cadence = useWatch({ control: form.control, name: 'cadence' });
  const isMonthly = cadence === 'monthly';
  const number = isMonthly ? 'monthDay' : 'everyWeeks';
  return (
    <>
      <ChipsField
        form={form}
        name="cadence"
        label={t('tasks.form.cadence')}
        choices={cadences.map((value) => ({ value, label: t(`tasks.form.cadences.${value}`) }))}
      />
      {(cadence !== 'weekly' || !!form.getValues('startsOn')) && (
        <Halves>
          {cadence !== 'weekly' && (
            <TextField
              key={number}
              form={form}
              name={number}
              label={t(`tasks.form.${number}`)}
              help={isMonthly ? t('tasks.form.monthDayHelp') : undefined}
              inputMode="numeric"
              maxLength={2}
            />
          )}
          <ClockField form={form} name="startsOn" mode="date" label={t('tasks.form.startsOn')} />
        </Halves>
      )}
      {!isMonthly && <WeekdaysField form={form} name="weekdays" label={t('tasks.form.weekdays')} />}
    </>
  );
}

export function ScheduleFields({ form, zone }: Props): ReactElement {
  const { t } = useTranslation();
  const otherZone = nameOtherZone(zone, useZone());
  const { field, fieldState } = useController({ control: form.control, name: 'times' });
  const [cadence, weekdays] = useWatch({ control: form.control, name: ['cadence', 'weekdays'] });
  const isDaily = cadence === 'weekly' && weekdays.length === EVERY_DAY.length;
  const [lines, setLines] = useState(() => field.value.map(lineOf));

  function drawLine(line: TimeLine, label: string, change: (line: TimeLine) => void): ReactElement {
    const { isNextMorning } = splitTime(timesOf(lines)[lines.indexOf(line)] ?? '');
    return (
      <Row>
        <Column grow>
          <ClockInput
            mode="time"
            label={label}
            value={line.time}
            onChange={(time) => change({ ...line, time })}
          />
        </Column>
        {(isNextMorning || (isMorning(line.time) && !isDaily)) && (
          <Capsule
            role="checkbox"
            icon="moon-outline"
            label={t('tasks.form.nextMorning')}
            selected={isNextMorning}
            onPress={() => change({ ...line, isNextMorning: !isNextMorning })}
          />
        )}
      </Row>
    );
  }

  return (
    <>
      <DayFields form={form} />
      <Field label={joinFacts(t('tasks.form.times'), otherZone)} error={fieldState.error?.message}>
        <Lines
          lines={lines}
          onChange={(changed) => {
            setLines(changed);
            field.onChange(timesOf(changed));
          }}
          max={MAX_TIMES_A_DAY}
          addLabel={t('tasks.form.addTime')}
          blank={() => ({ time: '' })}
          labelOf={(number) => t('tasks.form.time', { number })}
          draw={drawLine}
        />
      </Field>
      <NextRounds form={form} zone={zone} />
    </>
  );
}
