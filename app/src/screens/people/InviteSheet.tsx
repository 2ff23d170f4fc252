import { grantableRoles } from '@gig/core/people/invites';
import { newInvite, type Invite } from '@gig/core/people/schemas';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout';
import { PickerField, TextField } from '../../components/form/fields';
import { FormSheet } from '../../components/form/FormSheet';
import { useForm } from '../../components/form/useForm';
import { useManagedBranches } from '../../services/branches/branches';
import { createInvite } from '../../services/people/invites';
import { useMembership } from '../../stores/session';
import { RoleField } from './RoleField';
import { useSeatAdvice } from './SeatCounter';

const inviteForm = newInvite.required({ role: true });

interface Props {
  /** The branch that the list is narrowed to. */
  branchId: string | undefined;
  onCreated: (invite: Invite) => void;
  onClose: () => void;
}

export function InviteSheet({ branchId, onCreated, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const roles = grantableRoles(useMembership());
  const branches = useManagedBranches();
  const seatAdvice = useSeatAdvice();
  const form = useForm(inviteForm, { role: 'worker', branchId: null, name: '' }, async (wanted) => {
    const invite = await createInvite(wanted);
    onClose();
    onCreated(invite);
  });

  // The branches may arrive after the sheet has opened.
  const likelyBranchId = branches.find(({ id }) => id === branchId || branches.length === 1)?.id;
  const { setValue } = form;
  useEffect(() => {
    if (likelyBranchId) setValue('branchId', likelyBranchId);
  }, [likelyBranchId, setValue]);

  return (
    <FormSheet
      form={form}
      title={t('people.invite.title')}
      submitLabel={t('people.invite.create')}
      onClose={onClose}
    >
      {seatAdvice && <Callout tone="info" message={seatAdvice} />}
      <RoleField form={form} roles={roles} />
      {branches.length > 0 && (
        <PickerField
          form={form}
          name="branchId"
          label={t('common.branch')}
          options={branches.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      <TextField
        form={form}
        name="name"
        label={t('people.invite.name')}
        help={t('people.invite.nameHelp')}
        autoCapitalize="words"
      />
    </FormSheet>
  );
}
