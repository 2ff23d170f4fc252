import { weekOf } from '@gig/core/orgs/weeks';
import type { Proposed } from '@gig/core/schedule/warnings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip';
import { Row } from '../../../components/layout';
import type { Option } from '../../../components/PickerSheet';
import { Text } from '../../../components/Text';
import { formatHours } from '../../../locales/format';
import type { Plan } from '../../../services/schedule/plan';
import { useMembership } from '../../../stores/session';
import { describeWarning } from '../describe';

function Standing({
  plan,
  shift,
  memberId,
}: {
  plan: Plan;
  shift: Proposed;
  memberId: string;
}): ReactElement {
  const { t } = useTranslation();
  const { minutes } = plan.hoursOf(memberId, weekOf(useMembership().organisation, shift.day));
  return (
    <Row wrap gap="xs">
      <Text variant="secondary">
        {minutes > 0
          ? t('schedule.form.thatWeek', { length: formatHours(minutes) })
          : t('schedule.form.freeWeek')}
      </Text>
      {plan.warningsOf({ ...shift, memberId }).map((warning) => (
        <Chip
          key={warning.kind}
          label={describeWarning(warning)}
          tone={warning.kind === 'overlap' ? 'danger' : 'warning'}
        />
      ))}
    </Row>
  );
}

/** Who can be given a shift, the branch's own people first. Each shows their hours, and what speaks against it. */
export function personOptions(
  plan: Plan,
  branchId: string | null,
  shift?: Proposed,
  holderId?: string | null,
): Option[] {
  const people = plan.people.filter(({ id, mayPlan }) => mayPlan || id === holderId);
  const isLocal = ({ branchIds }: { branchIds: string[] }): boolean =>
    !branchId || branchIds.includes(branchId);
  return [...people.filter(isLocal), ...people.filter((person) => !isLocal(person))].map(
    ({ id, displayName }) => ({
      value: id,
      label: displayName,
      detail: shift && <Standing plan={plan} shift={shift} memberId={id} />,
    }),
  );
}
