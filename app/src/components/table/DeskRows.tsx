import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { space, TARGET } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { OnWash } from '../../theme/useWash';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { LongList } from '../LongList';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { sortItems, totalOf, type Sorting, type TableColumn, type TableProps } from './columns';
import { Tick } from './Tick';

/** With its hairline. */
const ROW_HEIGHT = TARGET + 1;
/** What the table leaves of the window, so that its header and totals show between a screen's filters and its footer. */
const HEIGHT_SPARED = 420;
const FEWEST_ROWS_IN_VIEW = 8;

function shapeOf<Item>({ figure, share }: TableColumn<Item>): ViewStyle {
  return { flex: share ?? (figure ? 1 : 2), justifyContent: figure ? 'flex-end' : 'flex-start' };
}

function TickCell({ children }: PropsWithChildren): ReactElement {
  return (
    <View role="cell" style={styles.tickCell}>
      {children}
    </View>
  );
}

interface HeaderProps<Item> {
  column: TableColumn<Item>;
  sorting: Sorting | undefined;
  onSort: (sorting: Sorting) => void;
}

function HeaderCell<Item>({ column, sorting, onSort }: HeaderProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { key, title, figure } = column;
  const isRising = sorting?.key === key ? sorting.isRising : undefined;
  const order = isRising === undefined ? undefined : isRising ? 'ascending' : 'descending';
  const { flex, justifyContent } = shapeOf(column);
  return (
    <View role="columnheader" {...{ 'aria-sort': order }} style={{ flex, minWidth: 0 }}>
      <Touchable
        label={title}
        hint={t('common.table.sort')}
        // Of figures, people look for the largest.
        onPress={() => onSort({ key, isRising: isRising === undefined ? !figure : !isRising })}
        style={[styles.cell, { justifyContent }]}
      >
        <Text
          variant="chip"
          ink={order ? 'accent' : 'secondary'}
          numberOfLines={2}
          style={figure && styles.figure}
        >
          {title}
        </Text>
        {order && <Icon name={isRising ? 'arrow-up' : 'arrow-down'} size={12} ink="accent" />}
      </Touchable>
    </View>
  );
}

function ItemRow<Item extends { id: string }>({
  item,
  place,
  columns: [first, ...others],
  nameOf = first.text,
  onOpen,
  openId,
  ticks,
}: TableProps<Item> & { item: Item; place: number }): ReactElement {
  const { colors } = useTheme();
  const isMarked = item.id === openId || !!ticks?.ids.has(item.id);
  const ground = {
    borderTopColor: colors.hairline,
    backgroundColor: isMarked ? colors.tones.accent.wash : undefined,
  };
  return (
    <View role="row" {...{ 'aria-rowindex': place + 2 }} style={[styles.row, styles.ruled, ground]}>
      <OnWash value={isMarked}>
        {ticks && (
          <TickCell>
            <Tick items={[item]} name={nameOf(item)} ticks={ticks} />
          </TickCell>
        )}
        <View role="rowheader" style={[styles.slot, shapeOf(first), styles.nameSlot]}>
          <Text variant="label" numberOfLines={1} style={styles.content}>
            {first.text(item)}
          </Text>
          {onOpen && (
            <Touchable label={nameOf(item)} onPress={() => onOpen(item)} style={StyleSheet.absoluteFill} />
          )}
        </View>
        {others.map((column) => (
          <View key={column.key} role="cell" style={[styles.slot, shapeOf(column)]}>
            <View style={styles.content}>
              {column.draw?.(item) ?? (
                <Text
                  ink={column.figure?.(item) === 0 ? 'secondary' : 'text'}
                  numberOfLines={1}
                  style={column.figure && styles.figure}
                >
                  {column.text(item)}
                </Text>
              )}
            </View>
          </View>
        ))}
      </OnWash>
    </View>
  );
}

/** The header and the totals stand still, and only the rows in view are drawn. */
export function DeskRows<Item extends { id: string }>(props: TableProps<Item>): ReactElement {
  const { label, columns, items, ticks, onEndReached } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { height: windowHeight } = useWindowDimensions();
  const [sorting, setSorting] = useState<Sorting>();
  // A scroll bar may take some of the rows' width, and the columns must still line up.
  const [width, setWidth] = useState<number>();
  const rows = sortItems(items, columns, sorting).map((item, place) => ({ item, place }));
  const mostHeight = Math.max(FEWEST_ROWS_IN_VIEW * ROW_HEIGHT, windowHeight - HEIGHT_SPARED);
  const hasTotals = columns.some(({ total }) => total);
  const rowCount = rows.length + (hasTotals ? 2 : 1);
  return (
    <Card style={styles.card}>
      <View role="table" aria-label={label} {...{ 'aria-rowcount': rowCount }}>
        <View style={{ backgroundColor: colors.inset }}>
          <View role="row" {...{ 'aria-rowindex': 1 }} style={[styles.row, { width }]}>
            {ticks && (
              <TickCell>
                <Tick items={items} ticks={ticks} />
              </TickCell>
            )}
            {columns.map((column) => (
              <HeaderCell key={column.key} column={column} sorting={sorting} onSort={setSorting} />
            ))}
          </View>
        </View>
        <View style={{ height: Math.min(rows.length * ROW_HEIGHT + 1, mostHeight) }}>
          <LongList
            // Sorted anew, it starts at the top.
            key={JSON.stringify(sorting)}
            items={rows}
            keyOf={({ item }) => item.id}
            drawItem={(row) => <ItemRow {...props} {...row} />}
            onContentSizeChange={(contentWidth) => setWidth(contentWidth || undefined)}
            onEndReached={onEndReached}
            nestedScrollEnabled
          />
        </View>
        {hasTotals && (
          <View style={{ backgroundColor: colors.inset }}>
            <View role="row" {...{ 'aria-rowindex': rowCount }} style={[styles.row, { width }]}>
              {ticks && <TickCell />}
              {columns.map((column, index) => (
                <View
                  key={column.key}
                  role={index ? 'cell' : 'rowheader'}
                  style={[styles.slot, shapeOf(column)]}
                >
                  <Text
                    variant="label"
                    numberOfLines={1}
                    style={[styles.content, column.figure && styles.figure]}
                  >
                    {index ? totalOf(column, items) : t('common.table.total')}
                  </Text>
                </View>
              ))}
            </View>
          </View>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center', minHeight: TARGET, paddingHorizontal: space.sm },
  ruled: { borderTopWidth: 1, minHeight: ROW_HEIGHT },
  cell: { flexDirection: 'row', alignItems: 'center', gap: 2, paddingHorizontal: space.sm },
  slot: { flexDirection: 'row', alignItems: 'center', minWidth: 0 },
  content: { flexShrink: 1, marginHorizontal: space.sm },
  figure: { textAlign: 'right', fontVariant: ['tabular-nums'] },
  // The row's button lies in its first cell, as a row may hold only cells, and stretches over the whole row.
  nameSlot: { position: 'static', zIndex: 1 },
  tickCell: { width: TARGET, zIndex: 2 },
});
