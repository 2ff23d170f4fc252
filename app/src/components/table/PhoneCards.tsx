import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';
import { Button } from '../Button';
import { Card } from '../Card';
import { Column, Row } from '../layout';
import { Text } from '../Text';
import { TouchableBlock } from '../Touchable';
import { totalOf, type TableProps } from './columns';
import { Tick } from './Tick';

const CARDS_PER_STEP = 40;

function Figures({ figures }: { figures: { title: string; shown: string }[] }): ReactElement | null {
  if (figures.length === 0) return null;
  return (
    <Row wrap gap="xl" align="flex-start" style={{ rowGap: space.xs }}>
      {figures.map(({ title, shown }) => (
        <View key={title}>
          <Text variant="secondary">{title}</Text>
          <Text variant="rowTitle" style={styles.figure}>
            {shown}
          </Text>
        </View>
      ))}
    </Row>
  );
}

function ItemCard<Item extends { id: string }>({
  item,
  columns: [first, ...others],
  nameOf = first.text,
  onOpen,
  ticks,
}: TableProps<Item> & { item: Item }): ReactElement {
  const facts = others.filter(({ figure, text }) => !figure && text(item));
  const figures = others.filter(({ figure }) => figure?.(item));
  const content = (
    <>
      <Text variant="rowTitle">{first.text(item)}</Text>
      {facts.length > 0 && (
        <Row wrap>
          {facts.map(({ key, draw, text }) => (
            <View key={key} style={styles.fact}>
              {draw?.(item) ?? <Text variant="secondary">{text(item)}</Text>}
            </View>
          ))}
        </Row>
      )}
      <Figures figures={figures.map(({ title, text }) => ({ title, shown: text(item) }))} />
    </>
  );
  return (
    <Card shape="listCard" tone={ticks?.ids.has(item.id) ? 'accent' : undefined} style={styles.card}>
      {onOpen ? (
        <TouchableBlock label={nameOf(item)} onPress={() => onOpen(item)} style={styles.body}>
          {content}
        </TouchableBlock>
      ) : (
        <View style={styles.body}>{content}</View>
      )}
      {ticks && <Tick items={[item]} name={nameOf(item)} ticks={ticks} />}
    </Card>
  );
}

/** The totals come first, as the end of a long list is far away. */
export function PhoneCards<Item extends { id: string }>(props: TableProps<Item>): ReactElement {
  const { label, columns, items, ticks, onEndReached } = props;
  const { t } = useTranslation();
  const [shown, setShown] = useState(CARDS_PER_STEP);
  const totals = columns
    .filter(({ figure, total }) => total && items.some((item) => figure?.(item)))
    .map((column) => ({ title: column.title, shown: totalOf(column, items) ?? '' }));

  function showMore(): void {
    setShown(shown + CARDS_PER_STEP);
    if (shown + CARDS_PER_STEP >= items.length) onEndReached?.();
  }

  return (
    <Column gap="sm" role="group" aria-label={label}>
      {items.length > 1 && (totals.length > 0 || ticks) && (
        <Card shape="listCard" tone="neutral" style={styles.card}>
          <View style={styles.body}>
            <Text variant="rowTitle">
              {t(totals.length > 0 ? 'common.table.total' : 'common.table.tickAll')}
            </Text>
            <Figures figures={totals} />
          </View>
          {ticks && <Tick items={items} ticks={ticks} />}
        </Card>
      )}
      {items.slice(0, shown).map((item) => (
        <ItemCard key={item.id} {...props} item={item} />
      ))}
      {(items.length > shown || onEndReached) && (
        <Button kind="soft" label={t('common.table.showMore')} onPress={showMore} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', padding: 0, gap: 0 },
  body: { flex: 1, gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.md },
  fact: { maxWidth: '100%' },
  figure: { fontVariant: ['tabular-nums'] },
});
