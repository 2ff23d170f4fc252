import {
  unfinishedStatuses,
  type NamedTask,
  type TaskCounts,
  type TaskFilter,
  type TaskStatus,
} from '@gig/core/tasks/schemas';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/layout';
import { LongList } from '../../../components/LongList';
import { NotLoaded } from '../../../components/states';
import { Heading, Text } from '../../../components/Text';
import { TouchableBlock } from '../../../components/Touchable';
import { formatCount } from '../../../locales/counts';
import type { LoadableList } from '../../../services/api';
import { useTasks } from '../../../services/tasks/queries';
import { radius, space } from '../../../theme/tokens';
import { toneOf } from '../../../theme/tones';
import { useTheme } from '../../../theme/useTheme';
import { iconOfStatus } from '../describe';

const LEAST_LANE_WIDTH = 170;
const FOLDED_WIDTH = 56;
/** Four lanes are drawn at once. With FlashList's own distance, most of their cards would be out of view. */
const LANE_DRAW_DISTANCE = 150;
const boardStatuses = [...unfinishedStatuses, 'done'] as const;

type DrawCard = (task: NamedTask) => ReactElement;

/** Fills its parent and draws only the cards that show. */
export function CardStack({
  list,
  drawCard,
  empty,
  drawDistance,
}: {
  list: LoadableList<NamedTask>;
  drawCard: DrawCard;
  empty: ReactElement;
  drawDistance?: number;
}): ReactElement {
  return (
    <LongList
      items={list.data}
      drawDistance={drawDistance}
      keyOf={({ id }) => id}
      drawItem={(item) => <View style={{ paddingBottom: space.sm }}>{drawCard(item)}</View>}
      ListEmptyComponent={list.data ? empty : <NotLoaded error={list.error} retry={list.retry} />}
      onEndReached={list.loadMore}
      onEndReachedThreshold={1}
    />
  );
}

interface Props {
  filter: TaskFilter;
  counts: TaskCounts | undefined;
  /** The task whose detail is open. Its lane is kept in view. */
  openId: string | undefined;
  drawCard: DrawCard;
}

interface LaneProps extends Props {
  status: TaskStatus;
  isFolded: boolean;
  onReveal: () => void;
}

function Lane({ status, filter, counts, openId, drawCard, isFolded, onReveal }: LaneProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const list = useTasks({ ...filter, status });
  const label = t(`tasks.status.${status}`);
  const count = counts?.[status];
  const icon = <Icon name={iconOfStatus[status]} size={18} ink={toneOf.task[status]} />;
  const ground = { backgroundColor: colors.inset };

  const heldId = list.data?.find(({ id }) => id === openId)?.id;
  const reveal = useEffectEvent(onReveal);
  useEffect(() => {
    if (heldId) reveal();
  }, [heldId]);

  if (isFolded)
    return (
      <TouchableBlock
        label={t('tasks.showLane', { status: label })}
        tooltip={label}
        onPress={onReveal}
        style={[styles.folded, ground]}
      >
        {icon}
        <Text variant="tiny" center>
          {label}
        </Text>
        <Text variant="label" ink="secondary">
          {count !== undefined && formatCount(count)}
        </Text>
      </TouchableBlock>
    );
  return (
    <Column role="group" aria-label={label} gap="xs" grow style={[styles.lane, ground]}>
      <Row style={{ padding: space.sm }}>
        {icon}
        <Heading level={2} variant="label">
          {label}
        </Heading>
        <Text variant="label" ink="secondary">
          {count !== undefined && formatCount(count)}
        </Text>
      </Row>
      <CardStack
        list={list}
        drawCard={drawCard}
        drawDistance={LANE_DRAW_DISTANCE}
        empty={
          <Text variant="secondary" center style={{ padding: space.lg }}>
            {t('tasks.emptyColumn')}
          </Text>
        }
      />
    </Column>
  );
}

/** Lanes that find no room beside the detail fold to a strip, so the board never scrolls sideways. */
export function Board(props: Props): ReactElement {
  const [width, setWidth] = useState(Infinity);
  const [revealed, setRevealed] = useState({ index: 0, first: 0 });
  const total = boardStatuses.length;
  const spare = width - total * FOLDED_WIDTH - (total - 1) * space.sm;
  const shown = Math.max(1, Math.min(total, Math.floor(spare / (LEAST_LANE_WIDTH - FOLDED_WIDTH))));
  // The run of open lanes moves no further than it must to take in the revealed one.
  const first = Math.max(revealed.index - shown + 1, Math.min(revealed.first, revealed.index, total - shown));
  return (
    <Row grow align="stretch" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {boardStatuses.map((status, index) => (
        <Lane
          key={status}
          {...props}
          status={status}
          isFolded={index < first || index >= first + shown}
          onReveal={() => setRevealed({ index, first })}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  lane: { padding: 6, paddingBottom: 0, borderRadius: radius.card },
  folded: {
    width: FOLDED_WIDTH,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: 14,
    borderRadius: radius.card,
  },
});
