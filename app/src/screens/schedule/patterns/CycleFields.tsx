import { isSame } from '@gig/core/edits';
import { MAX_CYCLE_DAYS } from '@gig/core/schedule/times';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChoiceChips } from '../../../components/Capsules';
import { Field } from '../../../components/form/Field';
import type { Form } from '../../../components/form/useForm';
import { Column, Row } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { TouchableBlock } from '../../../components/Touchable';
import { formatWeekday } from '../../../locales/format';
import { readyCycles, WEEK_DAYS, type Turns } from '../../../services/schedule/cycles';
import type { PlanBranch } from '../../../services/schedule/plan';
import { TARGET } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { formatTimes, letterOf, templateOf, toneOfTimes } from '../describe';
import { TimesFields, type TypedTimes } from '../shift/TimesFields';
import { shiftLook } from '../shiftLook';
import { Counter } from './Counter';
import { usualTimes, type TypedPattern } from './patternForm';

const MAX_SHIFTS = 4;
const READY = ['week', 'fourOnFourOff', 'daysAndNights'] as const;

interface Props {
  form: Form<TypedPattern>;
  branch: PlanBranch | undefined;
}

interface SquareProps {
  day: string;
  times: TypedTimes | undefined;
  branch: PlanBranch | undefined;
  onPress: () => void;
}

function DaySquare({ day, times, branch, onPress }: SquareProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const templates = branch?.templates ?? [];
  const tone = times ? toneOfTimes(times) : 'neutral';
  const name = times && templateOf(times, templates)?.name;
  const what = times ? (name ?? formatTimes(times)) : t('schedule.pattern.off');
  return (
    <TouchableBlock
      label={`${day}: ${what}`}
      onPress={onPress}
      style={[styles.square, shiftLook(colors, tone)]}
    >
      <Text variant="tiny" ink={tone}>
        {day}
      </Text>
      <Text variant={times && !name ? 'tiny' : 'rowTitle'} ink={tone}>
        {times ? (name ? letterOf(times, templates) : times.start) : '–'}
      </Text>
    </TouchableBlock>
  );
}

/** The server and the schema name the day of the cycle that is wrong, which has no field of its own. */
function firstMessage(error: unknown): string | undefined {
  if (typeof error !== 'object' || !error) return undefined;
  if ('message' in error && typeof error.message === 'string') return error.message;
  return Object.values(error).map(firstMessage).find(Boolean);
}

export function CycleFields({ form, branch }: Props): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: 'cycle' });
  const shifts = useWatch({ control: form.control, name: 'shifts' });
  const [isOwn, setOwn] = useState(false);
  const turns: Turns = field.value;
  const ready = isOwn
    ? undefined
    : READY.find((name) => isSame(readyCycles[name], turns) && readyCycles[name].length === turns.length);
  const isWeek = turns.length === WEEK_DAYS;
  const kind = ready ?? (isWeek && !isOwn ? 'week' : 'own');

  function choose(chosen: typeof kind): void {
    setOwn(chosen === 'own');
    if (chosen === 'own') return;
    field.onChange(readyCycles[chosen]);
    form.setValue('staggerDays', null);
    // Times that were typed stay.
    const isUsual = isSame(shifts, usualTimes(turns, branch, shifts.length));
    form.setValue(
      'shifts',
      usualTimes(readyCycles[chosen], branch).map((usual, index) => (!isUsual && shifts[index]) || usual),
    );
  }

  function turnOver(index: number): void {
    const next = (turns[index] ?? -1) + 1;
    field.onChange(turns.map((turn, day) => (day !== index ? turn : next < shifts.length ? next : null)));
  }

  function setShiftCount(count: number): void {
    form.setValue(
      'shifts',
      usualTimes(turns, branch, count).map((usual, index) => shifts[index] ?? usual),
    );
    field.onChange(turns.map((turn) => (turn !== null && turn < count ? turn : null)));
  }

  return (
    <>
      <Field
        label={t('schedule.pattern.cycle')}
        help={t('schedule.pattern.cycleHelp')}
        error={firstMessage(fieldState.error)}
      >
        <ChoiceChips
          label={t('schedule.pattern.cycle')}
          choices={[...READY, 'own' as const].map((value) => ({
            value,
            label: t(`schedule.pattern.cycles.${value}`),
          }))}
          value={kind}
          onChange={choose}
        />
        <Row wrap gap="none" style={styles.squares}>
          {turns.map((turn, index) => (
            <DaySquare
              key={index}
              day={isWeek ? formatWeekday(index + 1) : String(index + 1)}
              times={turn === null ? undefined : shifts[turn]}
              branch={branch}
              onPress={() => turnOver(index)}
            />
          ))}
        </Row>
      </Field>
      {kind === 'own' && (
        <>
          <Counter
            title={t('schedule.pattern.length', { count: turns.length })}
            lessLabel={t('schedule.pattern.shorter')}
            moreLabel={t('schedule.pattern.longer')}
            value={turns.length}
            range={[1, MAX_CYCLE_DAYS]}
            onChange={(length) => {
              setOwn(true);
              field.onChange(Array.from({ length }, (_, day) => turns[day] ?? null));
            }}
          />
          <Counter
            title={t('schedule.pattern.kinds', { count: shifts.length })}
            lessLabel={t('schedule.pattern.fewerKinds')}
            moreLabel={t('schedule.pattern.moreKinds')}
            value={shifts.length}
            range={[1, MAX_SHIFTS]}
            onChange={setShiftCount}
          />
        </>
      )}
      {shifts.map((times, index) => (
        <CycleShift
          key={index}
          form={form}
          branch={branch}
          index={index}
          times={times}
          isOnly={shifts.length === 1}
        />
      ))}
    </>
  );
}

/** A named shift needs only its name. Its times unfold for whoever wants others. */
function CycleShift({
  form,
  branch,
  index,
  times,
  isOnly,
}: Props & { index: number; times: TypedTimes; isOnly: boolean }): ReactElement {
  const { t } = useTranslation();
  const named = branch?.templates ?? [];
  const [isUnfolded, setUnfolded] = useState(!templateOf(times, named));
  const isFolded = !isUnfolded && !!templateOf(times, named);
  const label = isOnly ? t('schedule.form.shift') : t('schedule.pattern.nthShift', { place: index + 1 });
  return (
    <Column gap="sm" role="group" aria-label={label}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <TimesFields
        form={form}
        prefix={`shifts.${index}.`}
        named={named}
        onUnfold={isFolded ? () => setUnfolded(true) : undefined}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  squares: { gap: 2, marginTop: 2 },
  square: { width: TARGET, alignItems: 'center', justifyContent: 'center' },
});
