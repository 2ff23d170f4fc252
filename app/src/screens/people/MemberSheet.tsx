import { grantableRoles } from '@gig/core/people/invites';
import { memberChanges, type Member } from '@gig/core/people/schemas';
import { hasRole } from '@gig/core/permissions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/fields';
import { FormSheet } from '../../components/form/FormSheet';
import { useEdit } from '../../components/form/useEdit';
import { useForm } from '../../components/form/useForm';
import { Column } from '../../components/layout';
import { Sheet } from '../../components/Sheet';
import { showToast } from '../../components/Toast';
import { useManagedBranches } from '../../services/branches/branches';
import { useToday } from '../../services/clock';
import { changeMember } from '../../services/people/people';
import { useMembership } from '../../stores/session';
import { OwnershipSheet } from './OwnershipSheet';
import { PlacementFields, type MemberFields } from './PlacementFields';
import { RoleField } from './RoleField';
import { DeactivateSheet, ReactivateSheet } from './StatusSheets';
import { useBranchNames } from './useBranchNames';

const memberForm = memberChanges
  .pick({ role: true, branchIds: true, homeBranchId: true, payrollNumber: true, fromDate: true })
  .required();

const sheetOfStep = { deactivate: DeactivateSheet, reactivate: ReactivateSheet, handOver: OwnershipSheet };

export function MemberSheet({ member, onClose }: { member: Member; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const membership = useMembership();
  const branches = useManagedBranches();
  const nameBranches = useBranchNames();
  const today = useToday();
  const [step, setStep] = useState<keyof typeof sheetOfStep>();
  const { role, branchIds, homeBranchId, payrollNumber = null } = member;
  const edit = useEdit<Omit<MemberFields, 'fromDate'>>(
    { ...member, payrollNumber },
    {
      payrollNumber: { label: t('people.payrollNumber') },
      role: { label: t('people.role'), show: (each) => t(`common.roles.${each}`) },
      homeBranchId: { label: t('people.homeBranch'), show: (id) => nameBranches(id ? [id] : []) ?? '' },
    },
  );
  const form = useForm(
    memberForm,
    { role, branchIds, homeBranchId, payrollNumber, fromDate: today },
    async ({ fromDate, ...saved }) => {
      // With one branch there is no choice to send.
      const chosen = saved.branchIds.length > 1 ? saved : { ...saved, homeBranchId: undefined };
      await edit.save(chosen, (changes) => changeMember(member.id, { ...changes, fromDate }));
      onClose();
      showToast({ title: t('people.saved'), message: member.displayName });
    },
  );
  if (step) {
    const WeekStepSheet = sheetOfStep[step];
    return <WeekStepSheet member={member} onDone={onClose} onClose={() => setStep(undefined)} />;
  }

  const isOwner = hasRole(membership, 'owner');
  const isActive = member.status === 'active';
  const sheet = {
    title: member.displayName,
    subtitle: [t(`common.roles.${member.role}`), nameBranches(branchIds)].filter(Boolean).join(' · '),
    onClose,
  };
  const steps = (
    <Column gap="sm">
      {isOwner && isActive && member.role !== 'owner' && (
        <Button
          kind="secondary"
          icon="key-outline"
          label={t('people.handOver.action')}
          onPress={() => setStep('handOver')}
        />
      )}
      {isActive ? (
        <Button
          kind="softDanger"
          icon="person-remove-outline"
          label={t('people.deactivate.action')}
          onPress={() => setStep('deactivate')}
        />
      ) : (
        <Button
          kind="soft"
          icon="person-add-outline"
          label={t('people.reactivate.action')}
          onPress={() => setStep('reactivate')}
        />
      )}
    </Column>
  );
  const hasPay = membership.organisation.modules.time;
  if (!isOwner && branches.length === 0 && !hasPay) return <Sheet {...sheet}>{steps}</Sheet>;

  return (
    <FormSheet {...sheet} form={form} clash={edit.clash} submitLabel={t('common.save')}>
      {isOwner && <RoleField form={form} roles={grantableRoles(membership)} />}
      {branches.length > 0 && <PlacementFields form={form} member={member} />}
      {hasPay && (
        <TextField
          form={form}
          name="payrollNumber"
          label={t('people.payrollNumber')}
          help={t('people.payrollNumberHelp')}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      {steps}
    </FormSheet>
  );
}
