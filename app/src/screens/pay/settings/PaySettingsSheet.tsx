import { Refusal } from '@gig/core/errors';
import { mergePay, payOf, periodKinds, type PayChanges } from '@gig/core/orgs/paySettings';
import { orgRoutes } from '@gig/core/orgs/routes';
import { paySettingsForm, toTypedPaySettings } from '@gig/core/pay/settingsForm';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipsField, ClockField, TextField, ToggleField } from '../../../components/form/fields';
import { FormSheet } from '../../../components/form/FormSheet';
import { useEdit } from '../../../components/form/useEdit';
import { useForm } from '../../../components/form/useForm';
import { Column } from '../../../components/layout';
import { Heading, Text } from '../../../components/Text';
import { showToast } from '../../../components/Toast';
import { formatHours, formatWeekday, joinFacts } from '../../../locales/format';
import { t } from '../../../locales/i18n';
import { perform } from '../../../services/api';
import { useMembership } from '../../../stores/session';

type Length = 'weeklyMin' | 'dailyMin' | 'doubleMin' | 'afterMin' | 'breakMin' | 'travelMin';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

function Part({ title, help, children }: PropsWithChildren<{ title: string; help?: string }>): ReactElement {
  return (
    <Column>
      <Column gap="xs">
        <Heading level={3} variant="section">
          {title}
        </Heading>
        {!!help && <Text variant="secondary">{help}</Text>}
      </Column>
      {children}
    </Column>
  );
}

function describeSettings({
  weekStartsOn,
  period,
  overtime = {},
  autoBreak,
  travelMin,
  draftFromPunches,
}: PayChanges): string {
  const fact = (name: Length, minutes?: number | null): string | false =>
    !!minutes && `${t(`pay.settings.${name}`)}: ${formatHours(minutes)}`;
  return joinFacts(
    !!weekStartsOn && formatWeekday(weekStartsOn),
    period && t(`pay.settings.kinds.${period.kind}`),
    fact('weeklyMin', overtime.weeklyMin),
    fact('dailyMin', overtime.dailyMin),
    fact('doubleMin', overtime.doubleMin),
    fact('afterMin', autoBreak?.afterMin),
    fact('breakMin', autoBreak?.breakMin),
    fact('travelMin', travelMin),
    draftFromPunches && t('pay.settings.draft'),
  );
}

/** The server names a field by its whole path, such as `pay.overtime.doubleMin`, and the form by the last part. */
function atOwnField(error: unknown): never {
  if (!(error instanceof Refusal)) throw error;
  const byLastPart = <Value,>(byPath: Record<string, Value> = {}): Record<string, Value> =>
    Object.fromEntries(Object.entries(byPath).map(([path, value]) => [path.replace(/.*\./, ''), value]));
  throw Refusal.from({
    ...error.toBody(),
    fields: byLastPart(error.fields),
    fieldReasons: byLastPart(error.fieldReasons),
  });
}

export function PaySettingsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { organisation } = useMembership();
  const { attendance, branches } = organisation.modules;
  const [opened] = useState(() => toTypedPaySettings(payOf(organisation)));
  const edit = useEdit<{ pay: PayChanges }>(
    { pay: payOf(organisation) },
    { pay: { label: t('pay.settings.title'), show: describeSettings } },
    { pay: mergePay },
  );
  const form = useForm(paySettingsForm, opened, async (pay) => {
    await edit.save({ pay }, (body) => perform(orgRoutes.change, { body })).catch(atOwnField);
    onClose();
    showToast({ title: t('pay.settings.saved') });
  });
  const [kind, afterMin] = useWatch({ control: form.control, name: ['kind', 'afterMin'] });
  const { errors } = useFormState({ control: form.control });
  const { setValue } = form;
  // A first day belongs to the kind of period that it was chosen for.
  useEffect(
    () => setValue('firstDay', kind === opened.kind ? opened.firstDay : ''),
    [kind, opened, setValue],
  );

  const number = (name: Length, help?: string): ReactElement => {
    const isMinutes = name === 'breakMin' || name === 'travelMin';
    const label = t(isMinutes ? 'pay.settings.inMinutes' : 'pay.settings.inHours', {
      label: t(`pay.settings.${name}`),
    });
    return (
      <TextField
        form={form}
        name={name}
        label={label}
        help={help}
        inputMode={isMinutes ? 'numeric' : 'decimal'}
      />
    );
  };

  return (
    <FormSheet
      form={form}
      clash={edit.clash}
      title={t('pay.settings.title')}
      subtitle={t('pay.settings.subtitle')}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <ChipsField
        form={form}
        name="weekStartsOn"
        label={t('pay.settings.weekStartsOn')}
        choices={WEEKDAYS.map((weekday) => ({ value: String(weekday), label: formatWeekday(weekday) }))}
      />
      <ChipsField
        form={form}
        name="kind"
        label={t('pay.period')}
        choices={periodKinds.map((value) => ({ value, label: t(`pay.settings.kinds.${value}`) }))}
      />
      {(kind === 'two_weeks' || (kind === opened.kind && !!opened.firstDay)) && (
        <ClockField mode="date" form={form} name="firstDay" label={t('pay.settings.firstDay')} />
      )}
      <Part title={t('pay.grid.overtime')} help={t('pay.settings.overtimeHelp')}>
        {number('weeklyMin')}
        {number('dailyMin')}
        {number('doubleMin')}
      </Part>
      {attendance && (
        <Part title={t('pay.settings.fromPunches')}>
          <ToggleField
            form={form}
            name="draftFromPunches"
            label={t('pay.settings.draft')}
            help={t('pay.settings.draftHelp')}
          />
          {number('afterMin', t('pay.settings.afterHelp'))}
          {(!!afterMin.trim() || errors.breakMin) && number('breakMin')}
          {branches && number('travelMin', t('pay.settings.travelHelp'))}
        </Part>
      )}
    </FormSheet>
  );
}
