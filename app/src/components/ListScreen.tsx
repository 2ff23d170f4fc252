import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { LoadableList } from '../services/api';
import { space } from '../theme/tokens';
import { Column } from './layout';
import { LongList } from './LongList';
import { Frame, Header, useColumn, type FrameProps } from './Screen';
import { NotLoaded } from './states';

interface ListProps<Item> extends FrameProps {
  list: Pick<LoadableList<Item>, 'data' | 'error' | 'retry'> & { loadMore?: () => void };
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement;
  /** Its rows are lines of a table, with next to no gap. */
  dense?: boolean;
}

/** A screen that ends in a long list, drawn only where it shows. Its children scroll above the list. */
export function ListScreen<Item extends { id: string }>({
  list,
  renderItem,
  empty,
  dense,
  children,
  ...frame
}: ListProps<Item>): ReactElement {
  const column = useColumn(frame.narrow);
  return (
    <Frame {...frame}>
      <LongList
        items={list.data}
        keyOf={({ id }) => id}
        drawItem={(item) => (
          <View style={[column, { paddingBottom: dense ? 2 : space.sm }]}>{renderItem(item)}</View>
        )}
        ListHeaderComponent={
          <Column style={[column, { paddingBottom: space.md }]}>
            <Header {...frame} />
            {children}
          </Column>
        }
        ListEmptyComponent={
          <View style={column}>
            {list.data ? empty : <NotLoaded error={list.error} retry={list.retry} />}
          </View>
        }
        contentContainerStyle={{ paddingBottom: space.xl }}
        onEndReached={list.loadMore}
        onEndReachedThreshold={1}
        keyboardShouldPersistTaps="handled"
      />
    </Frame>
  );
}
