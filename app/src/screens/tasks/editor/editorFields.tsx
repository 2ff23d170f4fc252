import { dueShortcuts, typedDue, type TypedTask } from '@gig/core/tasks/form';
import { MAX_CHECKLIST_ITEMS } from '@gig/core/tasks/schemas';
import type { StoredStep } from '@gig/core/tasks/steps';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../../components/Button';
import { Capsule, ScrollRow } from '../../../components/Capsules';
import { Field } from '../../../components/form/Field';
import { ClockField } from '../../../components/form/fields';
import { Input } from '../../../components/form/Input';
import { Picker } from '../../../components/form/Picker';
import type { Form } from '../../../components/form/useForm';
import { Column, Halves, Row } from '../../../components/layout';
import { joinFacts } from '../../../locales/format';
import { nameOtherZone } from '../../../locales/zones';
import { useNow, useZone } from '../../../services/clock';
import { newId } from '../../../services/device/newId';
import { windowLabel } from './describeDemands';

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

const USUAL_WINDOWS_MIN = [15, 30, 60, 120, 240, 480];

export function WindowField({ form }: Props): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'windowMin' });
  const lengths = [...new Set([...USUAL_WINDOWS_MIN, ...(field.value ? [field.value] : [])])];
  const label = t('tasks.fields.windowMin');
  return (
    <Field label={label} help={field.value ? t('tasks.window.help') : undefined}>
      <Picker
        label={label}
        noneLabel={windowLabel(null)}
        options={lengths.map((length) => ({ value: String(length), label: windowLabel(length) }))}
        selected={[String(field.value ?? '')]}
        onChange={([length]) => field.onChange(Number(length) || null)}
      />
    </Field>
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
        <Row key={index} align="flex-start">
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

const demands = [
  { name: 'required', icon: 'checkbox-outline' },
  { name: 'needsPhoto', icon: 'camera-outline' },
] as const;

export function ChecklistField({ form }: Props): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: 'checklist' });
  return (
    <Field label={t('tasks.fields.checklist')} error={fieldState.error?.message}>
      <Lines<StoredStep>
        lines={field.value}
        onChange={field.onChange}
        max={MAX_CHECKLIST_ITEMS}
        addLabel={t('tasks.form.addStep')}
        blank={() => ({ id: newId(), text: '' })}
        labelOf={(number) => t('tasks.form.step', { number })}
        draw={(step, label, change, add) => (
          <Column gap="xs">
            <Input
              label={label}
              autoFocus={!step.text}
              value={step.text}
              onChangeText={(text) => change({ ...step, text })}
              returnKeyType="next"
              onSubmitEditing={() => step.text && step === field.value.at(-1) && add?.()}
            />
            {!!step.text && (
              <Row wrap gap="xs" role="group" aria-label={t('tasks.form.demandsOf', { name: label })}>
                {demands.map(({ name, icon }) => (
                  <Capsule
                    key={name}
                    role="checkbox"
                    icon={icon}
                    label={t(`tasks.demands.${name}`)}
                    selected={!!step[name]}
                    onPress={() => change({ ...step, [name]: !step[name] })}
                  />
                ))}
              </Row>
            )}
          </Column>
        )}
      />
    </Field>
  );
}
