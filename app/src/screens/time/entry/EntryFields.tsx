import { Refusal } from '@gig/core/errors';
import { sumMinutes } from '@gig/core/time/entries';
import { toSpan, typedTimes, type EntryForm } from '@gig/core/time/form';
import type { TimeEntry } from '@gig/core/time/schemas';
import { findFault, splitByDay, type DayPiece, type WorkSpan } from '@gig/core/time/spans';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/Callout';
import { ClockField, PickerField, TextField, ToggleField } from '../../../components/form/fields';
import type { Form } from '../../../components/form/useForm';
import { Halves } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { formatDay, formatHours } from '../../../locales/format';
import { nameOtherZone } from '../../../locales/zones';
import { useBranches } from '../../../services/branches/branches';
import { useZone } from '../../../services/clock';
import { useMembership } from '../../../stores/session';
import { EntryWarnings } from './EntryWarnings';
import type { ZoneOfForm } from './useEntryZone';
import { useTaskChoices } from '../taskChoices';

interface Props {
  form: Form<EntryForm>;
  zoneOf: ZoneOfForm;
  original: WorkSpan | undefined;
  entry: TimeEntry | undefined;
  /** The branches of the person whose hours these are. */
  branchIds: readonly string[];
  isOwn: boolean;
  around: readonly TimeEntry[];
}

function readPieces(typed: unknown, zone: string, original: WorkSpan | undefined): DayPiece[] {
  const times = typedTimes.safeParse(typed).data;
  try {
    const span = times && toSpan(times, zone, original);
    return span && !findFault(span, []) ? splitByDay(span, zone) : [];
  } catch (error) {
    if (error instanceof Refusal) return [];
    throw error;
  }
}

/** What the typed times come to. Saving says what is wrong with times that come to nothing. */
function Sum({ form, zone, original, entry, around }: Props & { zone: string }): ReactElement | null {
  const { t } = useTranslation();
  const pieces = readPieces(useWatch({ control: form.control }), zone, original);
  if (pieces.length === 0) return null;
  const total = t('time.form.comesTo', { hours: formatHours(sumMinutes(pieces)) });
  const shares = pieces.map(({ day, minutes }) =>
    t('time.form.share', { hours: formatHours(minutes), day: formatDay(day) }),
  );
  return (
    <>
      <Callout
        tone="info"
        icon="time-outline"
        message={pieces.length > 1 ? `${total}: ${shares.join(', ')}` : total}
      />
      <EntryWarnings pieces={pieces} entry={entry} around={around} />
    </>
  );
}

export function EntryFields(props: Props): ReactElement {
  const { form, entry, branchIds, isOwn } = props;
  const { t } = useTranslation();
  const { modules } = useMembership().organisation;
  const tasks = useTaskChoices(entry).filter(({ value }) => isOwn || value === entry?.taskId);
  const [date, taskId, branchId] = useWatch({ control: form.control, name: ['date', 'taskId', 'branchId'] });
  const zone = props.zoneOf({ date, taskId, branchId });
  const otherZone = nameOtherZone(zone, useZone());
  // People cover at other branches, so all are offered, their own first.
  const branches = [...(useBranches().data ?? [])]
    .sort((a, b) => Number(branchIds.includes(b.id)) - Number(branchIds.includes(a.id)))
    .map(({ id, name }) => ({ value: id, label: name }));
  return (
    <>
      <ClockField form={form} name="date" mode="date" label={t('time.form.date')} />
      <Halves>
        <ClockField form={form} name="start" mode="time" label={t('time.form.start')} />
        <ClockField form={form} name="end" mode="time" label={t('time.form.end')} />
      </Halves>
      {otherZone && <Text variant="secondary">{otherZone}</Text>}
      <ToggleField form={form} name="endsNextDay" label={t('time.form.endsNextDay')} />
      <TextField
        form={form}
        name="breakMin"
        label={t('time.form.break')}
        inputMode="numeric"
        placeholder="0"
      />
      <Sum {...props} zone={zone} />
      {!isOwn && (
        <TextField form={form} name="reason" label={t('time.form.reason')} help={t('time.form.reasonHelp')} />
      )}
      {tasks.length > 0 && (
        <PickerField
          form={form}
          name="taskId"
          label={t('time.form.task')}
          options={tasks}
          noneLabel={t('time.form.noTask')}
        />
      )}
      {modules.branches && branches.length > 1 && (
        <PickerField form={form} name="branchId" label={t('common.branch')} options={branches} />
      )}
      <TextField form={form} name="note" label={t('time.form.note')} multiline />
    </>
  );
}
