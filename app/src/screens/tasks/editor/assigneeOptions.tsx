import { day as dayRule } from '@gig/core/fields';
import type { HintQuery } from '@gig/core/tasks/schemas';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/layout';
import type { Option } from '../../../components/PickerSheet';
import { joinFacts } from '../../../locales/format';
import { useMembers } from '../../../services/people/people';
import { usePersonLabels } from '../../../services/people/personLabels';
import { useAssigneeHints } from '../../../services/tasks/queries';
import { FactChips, type TaskFact } from '../TaskFacts';

/** Those on shift come first, then those on site, then the branch's own people, and those on leave last. A leaver shows only if `keptIds` has them. */
export function useAssigneeOptions(
  { branchId, day, at }: HintQuery,
  keptIds: readonly string[] = [],
): Option[] {
  const { t } = useTranslation();
  const { data: members = [] } = useMembers();
  const labelOf = usePersonLabels(members);
  const hints = useAssigneeHints({ branchId, at, day: dayRule.safeParse(day).data });
  return members
    .filter(({ id, status }) => status === 'active' || keptIds.includes(id))
    .map((member) => {
      const { id, branchIds } = member;
      const [isHere, isAway] = [hints?.checkedInIds?.includes(id), hints?.onLeaveIds?.includes(id)];
      const isOnShift = hints?.onShiftIds?.includes(id);
      const facts: (TaskFact | undefined)[] = [
        isOnShift ? { tone: 'info', icon: 'calendar-outline', label: t('tasks.hints.onShift') } : undefined,
        isHere
          ? {
              tone: 'success',
              icon: 'location-outline',
              label: t(branchId ? 'tasks.hints.here' : 'tasks.hints.checkedIn'),
            }
          : undefined,
        isAway ? { tone: 'warning', icon: 'airplane-outline', label: t('tasks.hints.onLeave') } : undefined,
        hints && {
          icon: 'checkbox-outline',
          label: t('tasks.hints.unfinished', { count: hints.unfinished[id] ?? 0 }),
        },
      ];
      const detail = hints && (
        <Row wrap gap="xs">
          <FactChips facts={facts} />
        </Row>
      );
      const hint = joinFacts(...facts.map((fact) => fact?.label));
      const rank = isOnShift ? 0 : isAway ? 4 : isHere ? 1 : branchIds.includes(branchId ?? '') ? 2 : 3;
      return { value: id, label: labelOf(member), detail, hint, rank };
    })
    .sort((a, b) => a.rank - b.rank);
}
