import type { PlannedShift } from '@gig/core/calendar/shifts';
import { plusDays } from '@gig/core/days';
import { notFound } from '@gig/core/errors';
import type { ShiftFields as Fields } from '@gig/core/schedule/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { FormSheet } from '../../../components/form/FormSheet';
import { useEdit } from '../../../components/form/useEdit';
import { useForm } from '../../../components/form/useForm';
import { Halves } from '../../../components/layout';
import { Sheet } from '../../../components/Sheet';
import { Slot } from '../../../components/Slot';
import { Text } from '../../../components/Text';
import { formatDay, formatHours, formatMoment } from '../../../locales/format';
import { useBranches } from '../../../services/branches/branches';
import { useNow } from '../../../services/clock';
import type { Plan, PlanBranch } from '../../../services/schedule/plan';
import { addShift, changeShift, removeShift } from '../../../services/schedule/shifts';
import { formatTimes, nameOfHolder, timesOf } from '../describe';
import { ShiftFacts } from './ShiftFacts';
import { ShiftFields } from './ShiftFields';
import { shiftForm, toShiftFields, toTypedShift, type TypedShift } from './shiftForm';

interface Props {
  plan: Plan;
  branches: readonly PlanBranch[];
  onClose: () => void;
}

function branchWith(branches: readonly PlanBranch[], branchId: string | null): PlanBranch {
  const branch = branches.find(({ id }) => id === branchId);
  if (!branch) throw notFound();
  return branch;
}

interface NewProps extends Props {
  initial: TypedShift;
  /** Makes it the sheet of a copy. */
  onCopied?: () => void;
}

export function NewShiftSheet({ initial, onClose, onCopied, ...known }: NewProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm(shiftForm, initial, (values) =>
    addShift(toShiftFields(values, branchWith(known.branches, values.branchId))).then(onCopied ?? onClose),
  );
  return (
    <FormSheet
      form={form}
      title={t(onCopied ? 'schedule.form.copyShift' : 'schedule.addShift')}
      submitLabel={t(onCopied ? 'schedule.form.addCopy' : 'common.save')}
      onClose={onClose}
    >
      <ShiftFields form={form} {...known} />
    </FormSheet>
  );
}

export function DeleteShiftSheet({
  plan,
  shift,
  onDeleted,
  onClose,
}: Omit<Props, 'branches'> & { shift: PlannedShift; onDeleted?: () => void }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const notes = [
    `${nameOfHolder(plan, shift.memberId)}, ${formatDay(shift.day)}, ${formatTimes(timesOf(shift))}.`,
    shift.published && shift.memberId && t(`schedule.form.${shift.start <= now ? 'hasBegun' : 'isTold'}`),
    shift.patternId && t('schedule.form.ofPattern'),
  ];
  return (
    <ConfirmSheet
      danger
      title={t('schedule.form.deleteShift')}
      message={notes.filter(Boolean).join(' ')}
      confirmLabel={t('schedule.delete')}
      onConfirm={() => removeShift(shift).then(onDeleted)}
      onClose={onClose}
    />
  );
}

function EditShiftSheet({ shift, onClose, ...known }: Props & { shift: PlannedShift }): ReactElement {
  const { t } = useTranslation();
  const { plan, branches } = known;
  const now = useNow();
  const [before] = useState({ shift, placeId: plan.placeOf(shift) });
  const [copy, setCopy] = useState<TypedShift>();
  const [isDeleting, setDeleting] = useState(false);
  const moment = (at: string): string => formatMoment(at, shift.timeZone);
  const edit = useEdit<Fields>(shift, {
    start: { label: t('schedule.form.start'), show: moment },
    end: { label: t('schedule.form.end'), show: moment },
    breakMin: { label: t('schedule.form.unpaidBreak'), show: formatHours },
    memberId: { label: t('schedule.form.person'), show: (id) => nameOfHolder(plan, id) },
    branchId: {
      label: t('common.branch'),
      show: (id) => branches.find((each) => each.id === id)?.name ?? '',
    },
    templateId: {
      label: t('schedule.named.one'),
      show: (id) => branches.flatMap(({ templates }) => templates).find((each) => each.id === id)?.name ?? '',
    },
  });
  const form = useForm(shiftForm, toTypedShift(shift, before.placeId), async (values) => {
    const fields = toShiftFields(values, branchWith(branches, values.branchId), before);
    await edit.save(fields, (changes) => changeShift(shift.id, changes));
    onClose();
  });

  function startCopy(): void {
    const typed = form.getValues();
    const isForNextDay = typed.memberId && typed.memberId === shift.memberId && typed.day === shift.day;
    setCopy({ ...typed, day: isForNextDay ? plusDays(shift.day, 1) : typed.day, published: false });
  }

  const isHeld = shift.published && !!shift.memberId;
  const subtitle = [
    isHeld && shift.start > now && t('schedule.form.isTold'),
    shift.patternId && t('schedule.form.ofPattern'),
  ];
  return (
    <FormSheet
      form={form}
      title={t(shift.published ? 'schedule.form.shift' : 'schedule.form.draftShift')}
      subtitle={subtitle.filter(Boolean).join(' ')}
      submitLabel={t('common.save')}
      clash={edit.clash}
      footer={
        <Halves>
          <Button kind="secondary" icon="copy-outline" label={t('schedule.form.copy')} onPress={startCopy} />
          <Button
            kind="softDanger"
            icon="trash-outline"
            label={t('schedule.delete')}
            onPress={() => setDeleting(true)}
          />
        </Halves>
      }
      onClose={onClose}
    >
      {isHeld && shift.start <= now && <Callout tone="info" message={t('schedule.form.hasBegun')} />}
      <Slot name="schedule.inShift" props={{ shift, isOnLeave: plan.isOnLeave(shift), onClose }} />
      <ShiftFields form={form} {...known} shiftId={shift.id} isPublished={before.shift.published} />
      {copy && (
        <NewShiftSheet {...known} initial={copy} onCopied={onClose} onClose={() => setCopy(undefined)} />
      )}
      {isDeleting && (
        <DeleteShiftSheet plan={plan} shift={shift} onDeleted={onClose} onClose={() => setDeleting(false)} />
      )}
    </FormSheet>
  );
}

/** A shift at a branch that the person does not plan is only shown. */
export function ShiftSheet(props: Props & { shift: PlannedShift }): ReactElement {
  const { t } = useTranslation();
  const { plan, branches, shift, onClose } = props;
  const branchName = useBranches().data?.find(({ id }) => id === shift.branchId)?.name;
  if (branches.some(({ id }) => id === plan.placeOf(shift))) return <EditShiftSheet {...props} />;
  return (
    <Sheet title={nameOfHolder(plan, shift.memberId)} onClose={onClose}>
      <ShiftFacts shift={shift} branchName={branchName} />
      <Text variant="secondary">{t('schedule.form.notYours')}</Text>
    </Sheet>
  );
}
