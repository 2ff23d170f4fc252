import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * A browser reports a layout a moment after measuring it, and FlashList throws if that row has left the list
 * meanwhile. So a late report goes to the row that the cell holds now, or nowhere.
 */
function Cell({ onLayout, index: _index, ...view }: ViewProps & { index: number }): ReactElement {
  const listener = useRef(onLayout);
  useLayoutEffect(() => {
    listener.current = onLayout;
    return () => (listener.current = undefined);
  }, [onLayout]);
  return <View {...view} onLayout={(event) => listener.current?.(event)} />;
}

/** FlashList holds the first row in view still when others arrive. With this blank one first, that is the top itself. */
const TOP = 'top';

interface Props<Item> extends Omit<FlashListProps<Item | typeof TOP>, 'data' | 'renderItem'> {
  items: readonly Item[] | undefined;
  keyOf: (item: Item) => string;
  drawItem: (item: Item) => ReactElement;
}

/** Draws only the rows that show. At the top, a row that arrives is shown. Further down, those in view stay put. */
export function LongList<Item extends object>({
  items,
  keyOf,
  drawItem,
  ...list
}: Props<Item>): ReactElement {
  return (
    <FlashList<Item | typeof TOP>
      {...list}
      data={items?.length ? [TOP, ...items] : []}
      keyExtractor={(item) => (item === TOP ? TOP : keyOf(item))}
      getItemType={(item) => (item === TOP ? TOP : 'row')}
      renderItem={({ item }) => (item === TOP ? <View style={{ height: 1 }} /> : drawItem(item))}
      CellRendererComponent={Cell}
    />
  );
}
