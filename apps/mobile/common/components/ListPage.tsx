import { useIsFocused } from "expo-router";
import { useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { LongList } from "../platform/LongList";
import type { ServerList } from "../services/queries";
import { column, lift, radius, space, themedStyles } from "../theme";
import type { Action } from "./Buttons";
import { Icon } from "./Icon";
import { Col } from "./Layout";
import { Frame, usePullToRefresh, type FrameProps } from "./Page";
import { SearchBox, type SearchProps } from "./SearchBox";
import { Empty, NotLoaded, type EmptyProps } from "./States";
import { Touchable } from "./Touchable";
import { Txt } from "./Txt";

interface Props<Item> extends Omit<FrameProps, "children"> {
  list: Omit<ServerList<Item>, "first" | "hasMore">;
  renderItem(item: Item): ReactNode;
  empty: EmptyProps;
  search?: SearchProps;
  filters?: ReactNode;
  /** Scrolls with the rows. */
  header?: ReactElement;
  /** A heading stands wherever this changes from one row to the next. */
  groupOf?(item: Item): string;
  add?: Action;
}

export function ListPage<Item extends { id: string }>({
  list,
  renderItem,
  empty,
  search,
  filters,
  header,
  groupOf,
  add,
  ...frame
}: Props<Item>): ReactElement {
  const styles = useStyles();
  const { items } = list;
  const isFocused = useIsFocused();
  // A browser gives a hidden list no height, and FlashList would then draw every row.
  const [height, setHeight] = useState<number>();
  const headingAt = (item: Item, index: number): string | undefined => {
    const before = items[index - 1];
    return before && groupOf?.(before) === groupOf?.(item) ? undefined : groupOf?.(item);
  };
  return (
    <Frame {...frame}>
      <Col gap="xs" style={styles.tools}>
        {search && <SearchBox {...search} />}
        {filters}
      </Col>
      <View
        testID="rows"
        style={[column, isFocused ? { flex: 1 } : { height }]}
        onLayout={({ nativeEvent }) => setHeight((known) => nativeEvent.layout.height || known)}
      >
        <LongList
          data={items}
          keyExtractor={(item) => item.id}
          renderItem={({ item, index }) => (
            <Col testID="row" gap="xs" style={styles.row}>
              {headingAt(item, index) ? (
                <Txt type="capitals" color="softInk" role="heading">
                  {headingAt(item, index)}
                </Txt>
              ) : null}
              {renderItem(item)}
            </Col>
          )}
          ListHeaderComponent={header && <Col style={styles.row}>{header}</Col>}
          ListEmptyComponent={
            <View style={styles.row}>
              {list.isPending || list.error ? <NotLoaded {...list} /> : <Empty {...empty} />}
            </View>
          }
          // Otherwise a row that arrives at the top, such as an order to plan, lands out of sight.
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={list.loadMore}
          refreshControl={usePullToRefresh()}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.rows}
        />
        {add && (
          <Touchable {...add} style={styles.add}>
            <Icon name="add" color="onTone" size={28} />
          </Touchable>
        )}
      </View>
    </Frame>
  );
}

const useStyles = themedStyles((colors) => ({
  tools: { ...column, paddingHorizontal: space.page },
  rows: { paddingTop: space.xs, paddingBottom: space.listEnd },
  row: { paddingHorizontal: space.page, paddingVertical: space.xs },
  add: {
    ...lift,
    position: "absolute",
    right: space.page,
    bottom: space.lg,
    width: 56,
    height: 56,
    borderRadius: radius.round,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.brand,
  },
}));
