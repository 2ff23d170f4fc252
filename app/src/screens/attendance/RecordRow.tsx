import type { AttendanceRecord } from '@gig/core/attendance/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Icon, IconSquare } from '../../components/Icon';
import { Column } from '../../components/layout';
import { guardPress, useTapGuard } from '../../components/tapGuard';
import { Text } from '../../components/Text';
import { formatDay, joinFacts } from '../../locales/format';
import { nameOtherZone } from '../../locales/zones';
import { go } from '../../navigation/go';
import { useToday, useZone } from '../../services/clock';
import { useUnsentWrites } from '../../services/queue/writes';
import { space } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';
import { chipsOf, formatTimes, tintOf } from './describe';
import { RecordChips } from './RecordChips';
import { useBranchName } from './useBranchName';

interface Props {
  record: AttendanceRecord;
  /** What tells the rows of this list apart. */
  by: 'day' | 'personAndDay';
}

export function RecordRow({ record, by }: Props): ReactElement {
  const { isPhone } = useLayout();
  const isThisYear = useToday().slice(0, 4) === record.day.slice(0, 4);
  const day = formatDay(record.day, isThisYear ? 'short' : 'withYear');
  const title = by === 'day' ? day : record.displayName;
  const times = formatTimes(record);
  const place = joinFacts(
    by === 'personAndDay' && day,
    useBranchName(record),
    nameOtherZone(record.timeZone, useZone()),
  );
  const facts = joinFacts(times, place);
  const tint = tintOf(record);
  const label = [title, facts, ...chipsOf(record).map((chip) => chip.label)].join(', ');
  // The server has no page to show for a record that is still on its way.
  const isOnServer = !useUnsentWrites().some(
    ({ subject, state }) => subject === record.id && state === 'pending',
  );
  // A second tap would land on the record's own buttons.
  const open = (): void => guardPress(() => go('attendance.record', { id: record.id }));
  const guard = useTapGuard();

  return (
    <Card
      shape="listCard"
      tone={tint}
      testID="attendance-row"
      press={isOnServer ? { label, onPress: open } : undefined}
      style={{ flexDirection: 'row', alignItems: 'center', paddingVertical: space.md, ...guard }}
    >
      {by === 'day' ? (
        <IconSquare
          name={record.status === 'open' ? 'log-in-outline' : 'calendar-outline'}
          tone={tint ?? 'violet'}
        />
      ) : (
        <Avatar name={record.displayName} />
      )}
      <Column grow gap="xs">
        <View>
          <Text variant="rowTitle" ink={record.voided ? 'secondary' : 'text'} numberOfLines={1}>
            {title}
          </Text>
          <Text variant="secondary" style={record.voided && { textDecorationLine: 'line-through' }}>
            {isPhone ? times : facts}
          </Text>
          {isPhone && !!place && (
            <Text variant="secondary" numberOfLines={1}>
              {place}
            </Text>
          )}
        </View>
        {isPhone && <RecordChips record={record} />}
      </Column>
      {!isPhone && (
        <View style={{ maxWidth: '50%' }}>
          <RecordChips record={record} />
        </View>
      )}
      {isOnServer && <Icon name="chevron-forward" size={18} ink="secondary" />}
    </Card>
  );
}
