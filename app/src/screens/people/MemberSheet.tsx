import { grantableRoles } from '@gig/core/people/invites';
import { memberChanges, type Member } from '@gig/core/people/schemas';
import { hasRole } from '@gig/core/permissions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { changedFields } from '../../components/form/changedFields';
import { PickerField } from '../../components/form/fields';
import { FormSheet } from '../../components/form/FormSheet';
import { useForm } from '../../components/form/useForm';
import { Column } from '../../components/layout';
import { Sheet } from '../../components/Sheet';
import { showToast } from '../../components/Toast';
import { useManagedBranches } from '../../services/branches';
import { changeMember, handOverOwnership } from '../../services/people';
import { useMembership } from '../../stores/session';
import { HandOverOffer } from '../tasks/HandOverOffer';
import { RoleField } from './RoleField';
import { useSeatAdvice } from './SeatCounter';
import { useBranchNames } from './useBranchNames';

const placement = memberChanges.pick({ role: true, branchIds: true }).required();

type Step = 'deactivate' | 'reactivate' | 'handOver';

interface Props {
  member: Member;
  onClose: () => void;
}

function StepSheet({
  step,
  member,
  onDone,
  onClose,
}: Props & { step: Step; onDone: () => void }): ReactElement {
  const { t } = useTranslation();
  const { member: self } = useMembership();
  const seatAdvice = useSeatAdvice();
  const name = member.displayName;

  async function confirm(): Promise<void> {
    if (step === 'handOver') await handOverOwnership(self, member);
    else await changeMember(member.id, { status: step === 'deactivate' ? 'deactivated' : 'active' });
    onDone();
    showToast({ title: t(`people.${step}.done`, { name }) });
  }

  return (
    <ConfirmSheet
      danger={step !== 'reactivate'}
      title={t(`people.${step}.title`, { name })}
      message={t(`people.${step}.message`)}
      confirmLabel={t(`people.${step}.action`)}
      onConfirm={confirm}
      onClose={onClose}
    >
      {step === 'deactivate' && <HandOverOffer member={member} />}
      {step === 'reactivate' && seatAdvice && <Callout tone="info" message={seatAdvice} />}
    </ConfirmSheet>
  );
}

export function MemberSheet({ member, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const membership = useMembership();
  const branches = useManagedBranches();
  const branchNames = useBranchNames()(member.branchIds);
  const [step, setStep] = useState<Step>();
  const [opened] = useState({ role: member.role, branchIds: member.branchIds });
  const form = useForm(placement, opened, async (saved) => {
    await changeMember(member.id, changedFields(opened, saved));
    onClose();
    showToast({ title: t('people.saved'), message: member.displayName });
  });
  if (step)
    return <StepSheet step={step} member={member} onDone={onClose} onClose={() => setStep(undefined)} />;

  const isOwner = hasRole(membership, 'owner');
  const isActive = member.status === 'active';
  const sheet = {
    title: member.displayName,
    subtitle: [t(`common.roles.${member.role}`), branchNames].filter(Boolean).join(' · '),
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
  if (!isOwner && branches.length === 0) return <Sheet {...sheet}>{steps}</Sheet>;

  return (
    <FormSheet {...sheet} form={form} submitLabel={t('common.save')}>
      {isOwner && <RoleField form={form} roles={grantableRoles(membership)} />}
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
      {steps}
    </FormSheet>
  );
}
