import { openPieces } from '@gig/core/time/changes';
import { findLock, joinPieces } from '@gig/core/time/entries';
import type { TimeEntry } from '@gig/core/time/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/layout';
import { SyncMark } from '../../../components/SyncMark';
import { Text } from '../../../components/Text';
import { TouchableBlock } from '../../../components/Touchable';
import { formatDay, formatHours } from '../../../locales/format';
import { useMembership } from '../../../stores/session';
import { space, TARGET } from '../../../theme/tokens';
import { toneOf } from '../../../theme/tones';
import { useLayout } from '../../../theme/useLayout';
import { formatBreak, formatTimes } from '../describe';
import { useTaskTitle } from '../taskChoices';

export const entryColumns = StyleSheet.create({
  time: { flex: 1.2, minWidth: 0 },
  work: { flex: 1, minWidth: 0 },
  hours: { minWidth: 64, textAlign: 'right', flexShrink: 0 },
  mark: { width: 16 },
});

interface Props {
  piece: TimeEntry;
  /** All the pieces of its entry. */
  pieces: TimeEntry[];
  /** Where the week's one chip does not say it. */
  showsStatus: boolean;
  onEdit: (whole: TimeEntry) => void;
}

export function EntryRow({ piece, pieces, showsStatus, onEdit }: Props): ReactElement {
  const { t } = useTranslation();
  const { isDesktop } = useLayout();
  const { member } = useMembership();
  const taskTitle = useTaskTitle(piece);
  const whole = joinPieces(pieces) ?? piece;
  const isOwn = piece.memberId === member.id;
  const isLocked = !!findLock([piece], isOwn);
  const state = piece.end === null ? 'running' : piece.held ? 'held' : undefined;
  const hours = state ? '' : formatHours(piece.minutes);
  const aside = [
    whole.start < piece.start && t('time.entry.continued'),
    whole.end !== piece.end && t('time.entry.continues'),
    formatBreak(piece.breakMin),
  ].filter(Boolean);

  const times = (
    <>
      <Text variant="label">{formatTimes(piece)}</Text>
      {aside.length > 0 && <Text variant="secondary">{aside.join(' · ')}</Text>}
    </>
  );
  const work = (
    <>
      {!!taskTitle && <Text>{taskTitle}</Text>}
      {!!piece.note && <Text variant="secondary">{piece.note}</Text>}
    </>
  );
  const chips = (
    <Row wrap gap="xs">
      {state && <Chip label={t(`time.entry.${state}`)} tone={state === 'held' ? 'warning' : 'accent'} />}
      {!state && showsStatus && (
        <Chip label={t(`time.status.${piece.status}`)} tone={toneOf.time[piece.status]} />
      )}
      <SyncMark subject={piece.groupId} />
    </Row>
  );
  const content = (
    <>
      {isDesktop && <View style={entryColumns.time}>{times}</View>}
      <Column gap="none" style={[entryColumns.work, styles.lines]}>
        {!isDesktop && times}
        {work}
        {!isDesktop && chips}
      </Column>
      {isDesktop && chips}
      <Text variant="label" style={[entryColumns.hours, piece.status === 'rejected' && styles.uncounted]}>
        {hours}
      </Text>
      <Icon name={isLocked ? 'lock-closed-outline' : 'chevron-forward'} size={16} ink="secondary" />
    </>
  );

  if (isLocked) {
    return (
      <View style={styles.row} testID="time-entry">
        {content}
      </View>
    );
  }
  const facts = [
    formatTimes(piece),
    hours,
    taskTitle,
    t(state ? `time.entry.${state}` : `time.status.${piece.status}`),
  ];
  return (
    <TouchableBlock
      label={t('time.entry.edit', { day: formatDay(piece.day), facts: facts.filter(Boolean).join(', ') })}
      onPress={() => onEdit(joinPieces(openPieces(pieces, isOwn)) ?? piece)}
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
  lines: { gap: space.xs },
  uncounted: { textDecorationLine: 'line-through' },
});
