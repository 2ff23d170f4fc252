import { branchForm, type Point, type TypedBranch } from '@gig/core/branches/form';
import { DEFAULT_RADIUS_M, type Branch } from '@gig/core/branches/schemas';
import { hasRole } from '@gig/core/permissions';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ClockField, PickerField, TextField, ToggleField } from '../../components/form/fields';
import { FormSheet } from '../../components/form/FormSheet';
import { useEdit } from '../../components/form/useEdit';
import { useForm, type Form } from '../../components/form/useForm';
import { Column } from '../../components/layout';
import { showToast } from '../../components/Toast';
import { addBranch, changeBranch, deleteBranch, useBranches } from '../../services/branches/branches';
import { useOpenInvites } from '../../services/people/invites';
import { useMembers } from '../../services/people/people';
import { usePersonLabels } from '../../services/people/personLabels';
import { useMembership } from '../../stores/session';
import { ZoneField } from '../accounts';
import { FenceFields } from './FenceFields';

function toTyped(branch: Branch | undefined): TypedBranch {
  return {
    name: branch?.name ?? '',
    address: branch?.address ?? '',
    lat: String(branch?.lat ?? ''),
    lng: String(branch?.lng ?? ''),
    radiusM: String(branch?.radiusM ?? DEFAULT_RADIUS_M),
    shiftStart: branch?.shiftStart ?? '',
    timeZone: branch?.timeZone ?? null,
    managerIds: branch?.managerIds ?? [],
    placeEverybody: true,
  };
}

function ShiftStartField({ form }: { form: Form<TypedBranch> }): ReactElement {
  const { t } = useTranslation();
  const { lateGraceMin: grace } = useMembership().organisation;
  const isSet = !!useWatch({ control: form.control, name: 'shiftStart' });
  return (
    <Column gap="none">
      <ClockField
        form={form}
        name="shiftStart"
        mode="time"
        label={t('branches.shiftStart')}
        help={t('branches.shiftStartHelp', { grace })}
      />
      {isSet && (
        <Button
          kind="plain"
          size="small"
          label={t('branches.clearShiftStart')}
          onPress={() => form.setValue('shiftStart', '', { shouldDirty: true })}
        />
      )}
    </Column>
  );
}

function ManagersField({ form }: { form: Form<TypedBranch> }): ReactElement {
  const { t } = useTranslation();
  const { data: members = [] } = useMembers();
  const labelOf = usePersonLabels(members);
  const options = members
    .filter(({ role, status }) => role !== 'worker' && status === 'active')
    .map((member) => ({
      value: member.id,
      label: labelOf(member),
      detail: t(`common.roles.${member.role}`),
    }));
  return (
    <PickerField
      multiple
      form={form}
      name="managerIds"
      label={t('branches.managers')}
      help={t('branches.managersHelp')}
      noneLabel={t('branches.noManagers')}
      options={options}
    />
  );
}

/** Whether there is anybody but Owners, who go in a first branch unasked. */
function useHasCrew(): boolean {
  const [{ data: members = [] }, { data: invites = [] }] = [useMembers(), useOpenInvites()];
  return [...members, ...invites].some(({ role }) => role !== 'owner');
}

/** Edits `branch`, or with none adds one. */
export function BranchSheet({ branch, onClose }: { branch?: Branch; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const membership = useMembership();
  const [opened] = useState(branch);
  const [isDeleting, setDeleting] = useState(false);
  const branchCount = useBranches().data?.length;
  const hasCrew = useHasCrew();
  const isFirst = !opened && branchCount === 0;
  const stored = opened && { ...opened, pin: { lat: opened.lat, lng: opened.lng } };
  const edit = useEdit<Partial<Branch & { pin: Point }>>(stored ?? {}, {
    name: { label: t('branches.name') },
    address: { label: t('branches.address') },
    pin: { label: t('branches.pin'), show: (pin) => `${pin?.lat}, ${pin?.lng}` },
    radiusM: { label: t('branches.radius') },
    shiftStart: { label: t('branches.shiftStart') },
    timeZone: { label: t('accounts.create.timeZone') },
  });
  const form = useForm(branchForm, toTyped(opened), async ({ placeEverybody, lat, lng, ...fields }) => {
    await (opened
      ? edit.save({ ...fields, pin: { lat, lng } }, (changes) => changeBranch(opened.id, changes))
      : addBranch({ ...fields, lat, lng, placeEverybody: isFirst && placeEverybody }));
    onClose();
    showToast({ title: t('branches.saved'), message: fields.name });
  });

  async function remove({ id, name }: Branch): Promise<void> {
    await deleteBranch(id);
    onClose();
    showToast({ title: t('branches.deleted'), message: name });
  }

  if (opened && isDeleting) {
    return (
      <ConfirmSheet
        danger
        title={t('branches.deleteTitle', { name: opened.name })}
        message={t(branchCount === 1 ? 'branches.deleteLastMessage' : 'branches.deleteMessage')}
        confirmLabel={t('branches.deleteConfirm')}
        onConfirm={() => remove(opened)}
        onClose={() => setDeleting(false)}
      />
    );
  }
  return (
    <FormSheet
      form={form}
      clash={edit.clash}
      title={t(opened ? 'branches.edit' : 'branches.add')}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <TextField form={form} name="name" label={t('branches.name')} autoCapitalize="words" />
      <TextField form={form} name="address" label={t('branches.address')} help={t('branches.addressHelp')} />
      <FenceFields form={form} />
      {membership.organisation.modules.attendance && <ShiftStartField form={form} />}
      <ZoneField
        form={form}
        help={t('branches.zoneHelp')}
        inherited={{ zone: membership.organisation.timeZone, label: t('branches.sameZone') }}
      />
      {isFirst && hasCrew && (
        <ToggleField
          form={form}
          name="placeEverybody"
          label={t('branches.placeEverybody')}
          help={t('branches.placeEverybodyHelp')}
        />
      )}
      {hasRole(membership, 'owner') && <ManagersField form={form} />}
      {opened && (
        <Button
          kind="softDanger"
          icon="trash-outline"
          label={t('branches.delete')}
          onPress={() => setDeleting(true)}
        />
      )}
    </FormSheet>
  );
}
