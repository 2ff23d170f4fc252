import type { DaySummary } from '@gig/core/attendance/schemas';
import type { Day } from '@gig/core/days';
import { timeIn } from '@gig/core/zone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/Avatar';
import { IconButton } from '../../../components/Button';
import { GroupedList, ListRow } from '../../../components/GroupedList';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { formatDay, joinFacts } from '../../../locales/format';
import { nameOtherZone } from '../../../locales/zones';
import { useBranches } from '../../../services/branches/branches';
import { useZone } from '../../../services/clock';

interface Props {
  day: Day;
  summary: DaySummary;
  onAdd: (person: DaySummary['absent'][number]) => void;
  onClose: () => void;
}

export function AbsentSheet({ day, summary: { absent, absentCount }, onAdd, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const zone = useZone();
  const { data: branches = [] } = useBranches();
  const describe = ({ branchId, dueAt, timeZone }: DaySummary['absent'][number]): string =>
    joinFacts(
      dueAt && t('attendance.log.dueAt', { time: timeIn(dueAt, timeZone) }),
      dueAt && nameOtherZone(timeZone, zone),
      branches.find(({ id }) => id === branchId)?.name,
    );
  return (
    <Sheet title={t('attendance.log.absent')} subtitle={formatDay(day, 'long')} onClose={onClose}>
      <Text variant="secondary">{t('attendance.log.mayBeOffline')}</Text>
      <GroupedList>
        {absent.map((person) => (
          <ListRow
            key={person.id}
            title={person.displayName}
            subtitle={describe(person)}
            leading={<Avatar name={person.displayName} />}
            trailing={
              <IconButton
                kind="soft"
                icon="add"
                label={t('attendance.log.addFor', { name: person.displayName })}
                onPress={() => onAdd(person)}
              />
            }
          />
        ))}
      </GroupedList>
      {absentCount > absent.length && (
        <Text variant="secondary">
          {t('attendance.log.absentMore', { count: absentCount - absent.length })}
        </Text>
      )}
    </Sheet>
  );
}
