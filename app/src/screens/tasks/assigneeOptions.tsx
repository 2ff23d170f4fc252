import { day as dayRule } from '@gig/core/fields';
import type { HintQuery } from '@gig/core/tasks/schemas';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { Row } from '../../components/layout';
import type { Option } from '../../components/PickerSheet';
import { useMembers } from '../../services/people';
import { useAssigneeHints } from '../../services/tasks';

/** Those on site come first, then the branch's own people, and those on leave last. A leaver shows only if `keptIds` has them. */
export function useAssigneeOptions({ branchId, day }: HintQuery, keptIds: readonly string[] = []): Option[] {
  const { t } = useTranslation();
  const { data: members = [] } = useMembers();
  const hints = useAssigneeHints({ branchId, day: dayRule.safeParse(day).data });
  return members
    .filter(({ id, status }) => status === 'active' || keptIds.includes(id))
    .map(({ id, displayName, branchIds }) => {
      const [isHere, isAway] = [hints?.checkedInIds?.includes(id), hints?.onLeaveIds?.includes(id)];
      const detail = hints && (
        <Row wrap gap="xs">
          {isHere && (
            <Chip
              tone="success"
              icon="location-outline"
              label={t(branchId ? 'tasks.hints.here' : 'tasks.hints.checkedIn')}
            />
          )}
          {isAway && <Chip tone="warning" icon="airplane-outline" label={t('tasks.hints.onLeave')} />}
          <Chip label={t('tasks.hints.unfinished', { count: hints.unfinished[id] ?? 0 })} />
        </Row>
      );
      const rank = isAway ? 3 : isHere ? 0 : branchIds.includes(branchId ?? '') ? 1 : 2;
      return { value: id, label: displayName, detail, rank };
    })
    .sort((a, b) => a.rank - b.rank);
}
