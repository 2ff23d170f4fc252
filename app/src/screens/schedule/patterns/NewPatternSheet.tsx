import type { ShiftPattern } from '@gig/core/calendar/shifts';
import { plusDays } from '@gig/core/days';
import { isSame } from '@gig/core/edits';
import type { Member } from '@gig/core/people/schemas';
import { mayPlanPerson } from '@gig/core/schedule/permissions';
import { MAX_TEAM } from '@gig/core/schedule/schemas';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldError } from '../../../components/form/Field';
import { ClockField, PickerField, ToggleField } from '../../../components/form/fields';
import { FormSheet } from '../../../components/form/FormSheet';
import { useForm, type Form } from '../../../components/form/useForm';
import { showToast } from '../../../components/Toast';
import { joinFacts } from '../../../locales/format';
import { nameOtherZone } from '../../../locales/zones';
import { useToday, useZone } from '../../../services/clock';
import { usePersonLabels } from '../../../services/people/personLabels';
import { readyCycles } from '../../../services/schedule/cycles';
import { addTeamPattern } from '../../../services/schedule/patterns';
import type { PlanBranch } from '../../../services/schedule/plan';
import { useMembership } from '../../../stores/session';
import { BranchField } from '../BranchField';
import { Counter } from './Counter';
import { CoverPreview } from './CoverPreview';
import { CycleFields } from './CycleFields';
import { patternForm, staggerOf, usualTimes, type TypedPattern } from './patternForm';

interface Props {
  branches: readonly PlanBranch[];
  members: readonly Member[];
  patterns: readonly ShiftPattern[];
  onClose: () => void;
}

/** Who is chosen to begin with: the branch's own workers who have no pattern yet. */
function teamAt({ branches, members, patterns }: Props, branchId: string | null): string[] {
  const busy = new Set(patterns.filter(({ toDate }) => !toDate).map(({ memberId }) => memberId));
  const isAtHome = ({ homeBranchId }: Member): boolean => branches.length === 1 || homeBranchId === branchId;
  return members
    .filter(
      (member) =>
        member.status === 'active' && member.role === 'worker' && isAtHome(member) && !busy.has(member.id),
    )
    .slice(0, MAX_TEAM)
    .map(({ id }) => id);
}

function PatternFields({ form, ...props }: Props & { form: Form<TypedPattern> }): ReactElement {
  const { t } = useTranslation();
  const { branches, members, patterns } = props;
  const membership = useMembership();
  const zone = useZone();
  const labelOf = usePersonLabels(members);
  const typed = useWatch({ control: form.control }) as TypedPattern;
  const { branchId, memberIds, cycle } = typed;
  const branch = branches.find(({ id }) => id === branchId);
  const team = patternForm(branches).safeParse(typed).data;
  const running = new Set(
    patterns.filter(({ toDate }) => !toDate || toDate >= typed.fromDate).map(({ memberId }) => memberId),
  );

  // Another branch has its own team and times, unless those were chosen by hand.
  const lastBranch = useRef(branch);
  const follow = useEffectEvent(() => {
    const filledFor = lastBranch.current;
    lastBranch.current = branch;
    if (filledFor?.id === branch?.id) return;
    const { length } = typed.shifts;
    if (isSame(memberIds, teamAt(props, filledFor?.id ?? null)))
      form.setValue('memberIds', teamAt(props, branchId));
    if (isSame(typed.shifts, usualTimes(cycle, filledFor, length)))
      form.setValue('shifts', usualTimes(cycle, branch, length));
  });
  useEffect(() => follow(), [branchId]);

  const people = members.filter((member) => member.status === 'active' && mayPlanPerson(membership, member));
  const isLocal = ({ branchIds }: Member): boolean => !branchId || branchIds.includes(branchId);
  const options = [...people.filter(isLocal), ...people.filter((member) => !isLocal(member))].map(
    (member) => ({
      value: member.id,
      label: labelOf(member),
      detail:
        joinFacts(
          branches.find(({ id }) => id && id === member.homeBranchId)?.name,
          running.has(member.id) && t('schedule.pattern.hasOne'),
        ) || undefined,
    }),
  );
  const stagger = staggerOf(typed);

  return (
    <>
      <BranchField
        form={form}
        name="branchId"
        branches={branches}
        help={branch && nameOtherZone(branch.zone, zone)}
      />
      <PickerField
        form={form}
        name="memberIds"
        label={t('schedule.pattern.team')}
        help={t('schedule.people', { count: memberIds.length })}
        options={options}
        multiple
      />
      <CycleFields form={form} branch={branch} />
      <ClockField form={form} name="fromDate" mode="date" label={t('schedule.pattern.from')} />
      {memberIds.length > 1 && (
        <Counter
          title={
            stagger > 0 ? t('schedule.pattern.stagger', { count: stagger }) : t('schedule.pattern.together')
          }
          lessLabel={t('schedule.pattern.lessStagger')}
          moreLabel={t('schedule.pattern.moreStagger')}
          value={stagger}
          range={[0, cycle.length - 1]}
          onChange={(days) => form.setValue('staggerDays', days, { shouldDirty: true })}
        />
      )}
      {memberIds.some((id) => running.has(id)) && (
        <ToggleField
          form={form}
          name="replace"
          label={t('schedule.pattern.replace')}
          help={t('schedule.pattern.replaceHelp')}
        />
      )}
      {team && branch && <CoverPreview team={team} branch={branch} />}
    </>
  );
}

/** It opens on the first branch whose workers lack a pattern, so that a firm's branches are done one after another. */
export function NewPatternSheet(props: Props): ReactElement {
  const { t } = useTranslation();
  const { branches, onClose } = props;
  const today = useToday();
  const branch = branches.find(({ id }) => teamAt(props, id).length > 0) ?? branches[0];
  const initial: TypedPattern = {
    branchId: branch?.id ?? null,
    memberIds: teamAt(props, branch?.id ?? null),
    cycle: readyCycles.week,
    shifts: usualTimes(readyCycles.week, branch),
    // Today's shift may have begun, and would count as missed.
    fromDate: plusDays(today, 1),
    staggerDays: null,
    replace: false,
  };
  const form = useForm(patternForm(branches), initial, async (team) => {
    await addTeamPattern(team);
    showToast({ title: t('schedule.pattern.added', { count: team.memberIds.length }) });
    onClose();
  });
  // The preview may have scrolled the field with the error out of view.
  const hasFieldError = Object.keys(useFormState({ control: form.control }).errors).some(
    (name) => name !== 'root',
  );
  return (
    <FormSheet
      form={form}
      title={t('schedule.pattern.add')}
      subtitle={t('schedule.pattern.runsOn')}
      submitLabel={t('schedule.pattern.start')}
      footer={hasFieldError && <FieldError message={t('schedule.pattern.notStarted')} />}
      onClose={onClose}
    >
      <PatternFields {...props} form={form} />
    </FormSheet>
  );
}
