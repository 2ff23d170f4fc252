import { grantableRoles } from '@gig/core/people/invites';
import { memberChanges, type Member } from '@gig/core/people/schemas';
import { mayInvite } from '@gig/core/people/waysIn';
import { hasRole } from '@gig/core/permissions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormSheet } from '../../components/form/FormSheet';
import { useEdit } from '../../components/form/useEdit';
import { useForm } from '../../components/form/useForm';
import { GroupedList, ListRow } from '../../components/GroupedList';
import { Column } from '../../components/layout';
import { showToast } from '../../components/Toast';
import { formatDay } from '../../locales/format';
import { useManagedBranches } from '../../services/branches/branches';
import { useToday } from '../../services/clock';
import { changeMember } from '../../services/people/people';
import { useMembership } from '../../stores/session';
import { CardHistory } from './CardHistory';
import { DetailFields, TheirNameField } from './DetailFields';
import { OwnershipSheet } from './OwnershipSheet';
import { PlacementFields, type MemberFields } from './PlacementFields';
import { RoleField } from './RoleField';
import { DeactivateSheet, EraseSheet, ReactivateSheet } from './StatusSheets';
import { useBranchNames } from './useBranchNames';
import { WayInSheet } from './WayInSheet';

const memberForm = memberChanges.omit({ status: true, plannedMove: true, seen: true }).required();

const sheetOfStep = {
  deactivate: DeactivateSheet,
  reactivate: ReactivateSheet,
  erase: EraseSheet,
  handOver: OwnershipSheet,
  wayIn: WayInSheet,
};

export function MemberSheet({ member, onClose }: { member: Member; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const membership = useMembership();
  const branches = useManagedBranches();
  const nameBranches = useBranchNames();
  const today = useToday();
  const [step, setStep] = useState<keyof typeof sheetOfStep>();
  // An answer that the last release cached has none of the details.
  const { displayName, role, branchIds, homeBranchId, firstDay = today } = member;
  const { email = null, phone = null, payrollNumber = null } = member;
  const opened = { displayName, role, branchIds, homeBranchId, email, phone, payrollNumber, firstDay };
  const edit = useEdit<Omit<MemberFields, 'fromDate'>>(
    { ...member, ...opened },
    {
      displayName: { label: t('people.name') },
      email: { label: t('people.email') },
      phone: { label: t('people.phone') },
      firstDay: { label: t('people.started'), show: (day) => formatDay(day) },
      payrollNumber: { label: t('people.payrollNumber') },
      role: { label: t('people.role'), show: (each) => t(`common.roles.${each}`) },
      homeBranchId: { label: t('people.homeBranch'), show: (id) => nameBranches(id ? [id] : []) ?? '' },
    },
  );
  const form = useForm(memberForm, { ...opened, fromDate: today }, async ({ fromDate, ...saved }) => {
    // With one branch there is no choice to send.
    const chosen = saved.branchIds.length > 1 ? saved : { ...saved, homeBranchId: undefined };
    await edit.save(chosen, (changes) => changeMember(member.id, { ...changes, fromDate }));
    onClose();
    showToast({ title: t('people.saved'), message: saved.displayName });
  });
  // They may have joined while their ways in were shown.
  if (step && (step !== 'wayIn' || mayInvite(membership, member))) {
    const StepSheet = sheetOfStep[step];
    return <StepSheet member={member} onDone={onClose} onClose={() => setStep(undefined)} />;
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
      {isOwner && isActive && member.role !== 'owner' && member.account === 'email' && (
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
      {isOwner && !isActive && (member.account === 'none' || member.account === 'card') && (
        <Button
          kind="softDanger"
          icon="trash-outline"
          label={t('people.erase.action')}
          onPress={() => setStep('erase')}
        />
      )}
    </Column>
  );

  return (
    <FormSheet {...sheet} form={form} clash={edit.clash} submitLabel={t('common.save')}>
      {mayInvite(membership, member) && (
        <GroupedList>
          <ListRow
            icon="qr-code-outline"
            title={t('people.wayIn.title')}
            subtitle={t(member.account === 'card' ? 'people.wayIn.byCard' : 'people.wayIn.none')}
            onPress={() => setStep('wayIn')}
          />
        </GroupedList>
      )}
      <TheirNameField form={form} />
      {isOwner && <RoleField form={form} roles={grantableRoles(membership)} />}
      {branches.length > 0 && <PlacementFields form={form} member={member} />}
      <DetailFields form={form} memberId={member.id} />
      {steps}
      {member.account === 'email' && <CardHistory memberId={member.id} />}
    </FormSheet>
  );
}
