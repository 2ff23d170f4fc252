import type { Day } from '@gig/core/days';
import { openPieces } from '@gig/core/time/changes';
import { joinPieces, sumMinutes } from '@gig/core/time/entries';
import type { TimeEntry } from '@gig/core/time/schemas';
import { statusOfWeek } from '@gig/core/time/weeks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/layout';
import { SyncMark } from '../../../components/SyncMark';
import { Text } from '../../../components/Text';
import { TouchableBlock } from '../../../components/Touchable';
import { formatDay, formatHours, joinFacts } from '../../../locales/format';
import { useUnsentWrites } from '../../../services/queue/writes';
import { useMembership } from '../../../stores/session';
import { space, TARGET } from '../../../theme/tokens';
import { toneOf } from '../../../theme/tones';
import { formatBreak, formatTimes } from '../describe';
import { useTaskTitle } from '../taskChoices';
import { usePlaceName } from './usePlaceName';

interface Props {
  /** The day that it is listed under. */
  day: Day;
  /** The entry's pieces in the week that is shown. */
  inWeek: [TimeEntry, ...TimeEntry[]];
  /** All its pieces. */
  pieces: TimeEntry[];
  /** Where the week's one chip does not say it. */
  showsStatus: boolean;
  onEdit: (whole: TimeEntry) => void;
}

/** One entry, a night too. Its hours are those that count in this week. */
export function EntryRow({ day, inWeek, pieces, showsStatus, onEdit }: Props): ReactElement {
  const { t } = useTranslation();
  const { member } = useMembership();
  const [first] = inWeek;
  const whole = joinPieces(pieces) ?? first;
  const taskTitle = useTaskTitle(first);
  const place = usePlaceName()(first);
  // A draft waits with its check-out.
  const isUnsent = useUnsentWrites().some(({ subject }) => subject === first.groupId);
  const isOwn = first.memberId === member.id;
  const open = openPieces(inWeek, isOwn).length > 0 ? joinPieces(openPieces(pieces, isOwn)) : undefined;
  const status = statusOfWeek(inWeek) ?? first.status;
  const state = first.end === null ? 'running' : first.held ? 'held' : undefined;
  const hours = state ? '' : formatHours(sumMinutes(inWeek));
  const elsewhere = whole.minutes - sumMinutes(inWeek);
  const times = joinFacts(whole.day !== day && formatDay(whole.day), formatTimes(whole));
  const aside = joinFacts(
    first.travel && t('time.entry.travel'),
    place,
    formatBreak(whole.breakMin),
    elsewhere > 0 &&
      t(whole.start < first.start ? 'time.entry.weekBefore' : 'time.entry.weekAfter', {
        hours: formatHours(elsewhere),
      }),
  );

  const content = (
    <>
      <Column grow gap="none" style={styles.lines}>
        <Text variant="label">{times}</Text>
        {!!aside && <Text variant="secondary">{aside}</Text>}
        {!!taskTitle && <Text>{taskTitle}</Text>}
        {!!first.note && <Text variant="secondary">{first.note}</Text>}
        <Row wrap gap="xs">
          {state && <Chip label={t(`time.entry.${state}`)} tone={state === 'held' ? 'warning' : 'accent'} />}
          {!state && showsStatus && <Chip label={t(`time.status.${status}`)} tone={toneOf.time[status]} />}
          <SyncMark subject={(!isUnsent && first.recordId) || first.groupId} />
        </Row>
      </Column>
      <Text variant="label" style={[styles.hours, status === 'rejected' && styles.uncounted]}>
        {hours}
      </Text>
      <Icon name={open ? 'chevron-forward' : 'lock-closed-outline'} size={16} ink="secondary" />
    </>
  );

  if (!open) {
    return (
      <View style={styles.row} testID="time-entry">
        {content}
      </View>
    );
  }
  const facts = [times, hours, taskTitle, t(state ? `time.entry.${state}` : `time.status.${status}`)];
  return (
    <TouchableBlock
      label={t('time.entry.edit', { day: formatDay(day), facts: facts.filter(Boolean).join(', ') })}
      onPress={() => onEdit(open)}
      style={styles.row}
      testID="time-entry"
    >
      {content}
    </TouchableBlock>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TARGET,
    paddingVertical: space.sm,
  },
  lines: { gap: 2 },
  hours: { textAlign: 'right', flexShrink: 0, fontVariant: ['tabular-nums'] },
  uncounted: { textDecorationLine: 'line-through' },
});
