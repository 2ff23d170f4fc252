import type { Day } from '@gig/core/days';
import { isSame } from '@gig/core/edits';
import { homeAmong } from '@gig/core/people/homeBranch';
import type { Member, PersonalDetails } from '@gig/core/people/schemas';
import { oversees } from '@gig/core/permissions';
import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout';
import { ClockField, PickerField } from '../../components/form/fields';
import type { Form } from '../../components/form/useForm';
import { useBranches, useManagedBranches } from '../../services/branches/branches';
import { useMembership } from '../../stores/session';
import { PlannedMove } from './PlannedMove';

export type MemberFields = Pick<Member, 'role' | 'branchIds' | 'homeBranchId'> &
  PersonalDetails & { fromDate: Day };

/** A person's branches, which of several is their home, and from when a change holds. */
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

  const isMoving = !isSame([...branchIds].sort(), member.branchIds) || home !== member.homeBranchId;
  const toOption = ({ id, name }: { id: string; name: string }): { value: string; label: string } => ({
    value: id,
    label: name,
  });
  return (
    <>
      <PlannedMove member={member} />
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
      {isMoving && (
        <ClockField
          form={form}
          name="fromDate"
          mode="date"
          label={t('people.firstDay')}
          help={t('people.firstDayHelp')}
        />
      )}
      {branchIds.length === 0 && role !== 'owner' && (
        <Callout tone="info" message={t(`people.withNoBranch.${role}`)} />
      )}
    </>
  );
}
