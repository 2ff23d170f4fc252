import { dueShortcuts, typedDue, type TypedTask } from '@gig/core/tasks/form';
import { MAX_CHECKLIST_ITEMS } from '@gig/core/tasks/schemas';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../../components/Button';
import { Capsule, ScrollRow } from '../../../components/Capsules';
import { Field } from '../../../components/form/Field';
import { ClockField } from '../../../components/form/fields';
import { Input } from '../../../components/form/Input';
import type { Form } from '../../../components/form/useForm';
import { Column, Halves, Row } from '../../../components/layout';
import { joinFacts } from '../../../locales/format';
import { nameOtherZone } from '../../../locales/zones';
import { useNow, useZone } from '../../../services/clock';
import { newId } from '../../../services/device/newId';

interface Props {
  form: Form<TypedTask>;
}

export function DueFields({ form, zone }: Props & { zone: string }): ReactElement {
  const { t } = useTranslation();
  const otherZone = nameOtherZone(zone, useZone());
  const shortcuts = dueShortcuts(useNow(), zone);
  const [dueDay, dueTime] = useWatch({ control: form.control, name: ['dueDay', 'dueTime'] });
  return (
    <>
      <Field label={joinFacts(t('tasks.fields.dueAt'), otherZone)}>
        <ScrollRow>
          {(['none', 'inAnHour', 'today', 'tomorrow'] as const).map((name) => {
            const due = typedDue(shortcuts[name], zone);
            const choose = (): void => {
              form.setValue('dueDay', due.dueDay, { shouldDirty: true });
              form.setValue('dueTime', due.dueTime, { shouldDirty: true });
            };
            return (
              <Capsule
                key={name}
                role="button"
                label={t(`tasks.shortcuts.${name}`)}
                selected={due.dueDay === dueDay && due.dueTime === dueTime}
                onPress={choose}
              />
            );
          })}
        </ScrollRow>
      </Field>
      <Halves>
        <ClockField form={form} name="dueDay" mode="date" label={t('tasks.form.dueDay')} />
        <ClockField form={form} name="dueTime" mode="time" label={t('tasks.form.dueTime')} />
      </Halves>
    </>
  );
}

interface LinesProps<Line> {
  lines: Line[];
  onChange: (lines: Line[]) => void;
  max: number;
  addLabel: string;
  blank: () => Line;
  labelOf: (number: number) => string;
  draw: (line: Line, label: string, change: (line: Line) => void, add?: () => void) => ReactElement;
}

/** A short list of inputs that grows and shrinks. */
export function Lines<Line>({
  lines,
  onChange,
  max,
  addLabel,
  blank,
  labelOf,
  draw,
}: LinesProps<Line>): ReactElement {
  const { t } = useTranslation();
  const add = lines.length < max ? () => onChange([...lines, blank()]) : undefined;
  return (
    <>
      {lines.map((line, index) => (
        <Row key={index}>
          <Column grow>
            {draw(
              line,
              labelOf(index + 1),
              (changed) => onChange(lines.map((other, at) => (at === index ? changed : other))),
              add,
            )}
          </Column>
          <IconButton
            icon="trash-outline"
            label={t('tasks.form.remove', { name: labelOf(index + 1) })}
            onPress={() => onChange(lines.filter((_, at) => at !== index))}
          />
        </Row>
      ))}
      {add && <Button kind="soft" size="small" icon="add" label={addLabel} onPress={add} />}
    </>
  );
}

export function ChecklistField({ form }: Props): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: 'checklist' });
  return (
    <Field label={t('tasks.fields.checklist')} error={fieldState.error?.message}>
      <Lines
        lines={field.value}
        onChange={field.onChange}
        max={MAX_CHECKLIST_ITEMS}
        addLabel={t('tasks.form.addStep')}
        blank={() => ({ id: newId(), text: '' })}
        labelOf={(number) => t('tasks.form.step', { number })}
        draw={(step, label, change, add) => (
          <Input
            label={label}
            autoFocus={!step.text}
            value={step.text}
            onChangeText={(text) => change({ ...step, text })}
            returnKeyType="next"
            onSubmitEditing={() => step.text && step === field.value.at(-1) && add?.()}
          />
        )}
      />
    </Field>
  );
}
