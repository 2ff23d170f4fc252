import { grantableRoles } from '@gig/core/people/invites';
import { newMember } from '@gig/core/people/schemas';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout';
import { PickerField } from '../../components/form/fields';
import { FormSheet } from '../../components/form/FormSheet';
import { useForm } from '../../components/form/useForm';
import { showToast } from '../../components/Toast';
import { useManagedBranches } from '../../services/branches/branches';
import { useToday } from '../../services/clock';
import { addMember } from '../../services/people/people';
import { useMembership } from '../../stores/session';
import { DetailFields, TheirNameField } from './DetailFields';
import { RoleField } from './RoleField';
import { useSeatAdvice } from './SeatCounter';

const addForm = newMember.required({ role: true });
const BLANK = { displayName: '', email: '', phone: '', payrollNumber: '' };

interface Props {
  /** The branch that the list is narrowed to. */
  branchId: string | undefined;
  onClose: () => void;
}

export function AddPersonSheet({ branchId, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const roles = grantableRoles(useMembership());
  const branches = useManagedBranches();
  const seatAdvice = useSeatAdvice();
  const firstDay = useToday();
  const form = useForm(addForm, { ...BLANK, role: 'worker', branchIds: [], firstDay }, async (person) => {
    await addMember(person);
    onClose();
    showToast({ title: t('people.add.done', { name: person.displayName }) });
  });

  // The branches may arrive after the sheet has opened.
  const likelyBranchId = branches.find(({ id }) => id === branchId || branches.length === 1)?.id;
  const { setValue } = form;
  useEffect(() => {
    if (likelyBranchId) setValue('branchIds', [likelyBranchId]);
  }, [likelyBranchId, setValue]);

  return (
    <FormSheet
      form={form}
      title={t('people.add.action')}
      subtitle={t('people.add.subtitle')}
      submitLabel={t('people.add.submit')}
      onClose={onClose}
    >
      {seatAdvice && <Callout tone="info" message={seatAdvice} />}
      <TheirNameField form={form} />
      {roles.length > 1 && <RoleField form={form} roles={roles} />}
      {branches.length > 0 && (
        <PickerField
          multiple
          form={form}
          name="branchIds"
          label={t('people.branches')}
          noneLabel={t('people.noBranch')}
          options={branches.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      <DetailFields form={form} />
    </FormSheet>
  );
}
