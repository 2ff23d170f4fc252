import { homeAmong } from '@gig/core/people/homeBranch';
import type { Member } from '@gig/core/people/schemas';
import { oversees } from '@gig/core/permissions';
import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout';
import { PickerField } from '../../components/form/fields';
import type { Form } from '../../components/form/useForm';
import { useBranches, useManagedBranches } from '../../services/branches/branches';
import { useMembership } from '../../stores/session';

export type MemberFields = Required<Pick<Member, 'role' | 'branchIds' | 'homeBranchId' | 'payrollNumber'>>;

/** A person's branches, and which of several is their home. */
export function PlacementFields({
  form,
  member,
}: {
  form: Form<MemberFields>;
  member: Member;
}): ReactElement {
  const { t } = useTranslation();
  const membership = useMembership();
  const { data: all = [] } = useBranches();
  const managed = useManagedBranches();
  const [role, branchIds, homeBranchId] = useWatch({
    control: form.control,
    name: ['role', 'branchIds', 'homeBranchId'],
  });
  const home = homeAmong(branchIds, homeBranchId);
  const { setValue } = form;
  useEffect(() => {
    if (home && home !== homeBranchId) setValue('homeBranchId', home);
  }, [home, homeBranchId, setValue]);

  const toOption = ({ id, name }: { id: string; name: string }): { value: string; label: string } => ({
    value: id,
    label: name,
  });
  return (
    <>
      <PickerField
        multiple
        form={form}
        name="branchIds"
        label={t('people.branches')}
        noneLabel={t('people.noBranch')}
        options={managed.map(toOption)}
      />
      {branchIds.length > 1 && oversees(membership, [member.homeBranchId]) && (
        <PickerField
          form={form}
          name="homeBranchId"
          label={t('people.homeBranch')}
          help={t('people.homeBranchHelp')}
          options={all.filter(({ id }) => branchIds.includes(id)).map(toOption)}
        />
      )}
      {branchIds.length === 0 && role !== 'owner' && (
        <Callout tone="info" message={t(`people.withNoBranch.${role}`)} />
      )}
    </>
  );
}
