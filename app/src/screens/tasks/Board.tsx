import {
  unfinishedStatuses,
  type NamedTask,
  type TaskCounts,
  type TaskFilter,
  type TaskStatus,
} from '@gig/core/tasks/schemas';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { Column, Row } from '../../components/layout';
import { NotLoaded } from '../../components/states';
import { Text } from '../../components/Text';
import type { LoadableList } from '../../services/api';
import { useTasks } from '../../services/tasks';
import { radius, space } from '../../theme/tokens';
import { toneOf } from '../../theme/tones';
import { useTheme } from '../../theme/useTheme';
import { iconOfStatus } from './wording';

const LEAST_COLUMN_WIDTH = 210;
const boardStatuses = [...unfinishedStatuses, 'done'] as const;

type DrawCard = (task: NamedTask) => ReactElement;

/** Fills its parent and draws only the cards that show. */
export function CardStack({
  list,
  drawCard,
  empty,
}: {
  list: LoadableList<NamedTask>;
  drawCard: DrawCard;
  empty: ReactElement;
}): ReactElement {
  return (
    <FlashList
      data={list.data}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <View style={{ paddingBottom: space.sm }}>{drawCard(item)}</View>}
      ListEmptyComponent={list.data ? empty : <NotLoaded error={list.error} retry={list.retry} />}
      // At the top, a task that arrives is shown. Further down, the cards in view stay where they are.
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: 1 }}
      onEndReached={list.loadMore}
      onEndReachedThreshold={1}
    />
  );
}

interface Props {
  filter: TaskFilter;
  counts: TaskCounts | undefined;
  drawCard: DrawCard;
}

function Lane({ status, filter, counts, drawCard }: Props & { status: TaskStatus }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const list = useTasks({ ...filter, status });
  const label = t(`tasks.status.${status}`);
  return (
    <Column
      role="group"
      aria-label={label}
      gap="sm"
      style={{
        flex: 1,
        minWidth: LEAST_COLUMN_WIDTH,
        padding: space.sm,
        borderRadius: radius.card,
        backgroundColor: colors.inset,
      }}
    >
      <Row style={{ justifyContent: 'space-between', padding: space.xs }}>
        <Chip label={label} icon={iconOfStatus[status]} tone={toneOf.task[status]} />
        <Text variant="label" ink="secondary">
          {counts?.[status]}
        </Text>
      </Row>
      <CardStack
        list={list}
        drawCard={drawCard}
        empty={
          <Text variant="secondary" center>
            {t('tasks.emptyColumn')}
          </Text>
        }
      />
    </Column>
  );
}

export function Board(props: Props): ReactElement {
  const minWidth = boardStatuses.length * (LEAST_COLUMN_WIDTH + space.sm);
  return (
    <ScrollView horizontal contentContainerStyle={{ width: '100%', minWidth, gap: space.sm }}>
      {boardStatuses.map((status) => (
        <Lane key={status} status={status} {...props} />
      ))}
    </ScrollView>
  );
}
