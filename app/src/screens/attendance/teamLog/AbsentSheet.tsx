import type { DaySummary } from '@gig/core/attendance/schemas';
import type { Day } from '@gig/core/days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/Avatar';
import { IconButton } from '../../../components/Button';
import { GroupedList, ListRow } from '../../../components/GroupedList';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { formatDay } from '../../../locales/format';

interface Props {
  day: Day;
  summary: DaySummary;
  onAdd: (memberId: string) => void;
  onClose: () => void;
}

export function AbsentSheet({ day, summary: { absent, absentCount }, onAdd, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('attendance.log.absent')} subtitle={formatDay(day, 'long')} onClose={onClose}>
      <GroupedList>
        {absent.map(({ id, displayName }) => (
          <ListRow
            key={id}
            title={displayName}
            leading={<Avatar name={displayName} />}
            trailing={
              <IconButton
                kind="soft"
                icon="add"
                label={t('attendance.log.addFor', { name: displayName })}
                onPress={() => onAdd(id)}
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
