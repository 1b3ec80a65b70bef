import { keysHeight } from "@jackdaw/keyboard/src/engine/layout/heights";
import type { ReactElement } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { useView } from "../context";
import { GUTTER } from "../theme";

const styles = StyleSheet.create({ content: { paddingHorizontal: GUTTER } });

interface Props<Item> {
  name: string;
  items: readonly Item[];
  draw: (item: Item) => ReactElement;
  /** In points. As many columns as fit. */
  cell: { minWidth: number; height: number };
  footer?: ReactElement;
}

/** A virtualised list in columns, which at first draws only what fits in a panel. */
export const Grid = <Item,>({
  name,
  items,
  draw,
  cell: { minWidth, height },
  footer,
}: Props<Item>) => {
  const columns = useView(({ width }) =>
    Math.max(2, Math.floor(width / minWidth)),
  );
  const visibleRows = useView(({ session }) =>
    session ? Math.ceil(keysHeight(session) / height) : 0,
  );

  return (
    <FlatList
      // A list cannot change its number of columns.
      key={columns}
      role="list"
      aria-label={name}
      data={items}
      numColumns={columns}
      // By place, or a new item would rebuild every row and end a press that is under way.
      keyExtractor={(_, index) => String(index)}
      renderItem={({ item }) => (
        <View role="listitem" style={{ width: `${100 / columns}%`, height }}>
          {draw(item)}
        </View>
      )}
      getItemLayout={(_, row) => ({
        index: row,
        length: height,
        offset: row * height,
      })}
      ListFooterComponent={footer && <View role="listitem">{footer}</View>}
      initialNumToRender={visibleRows}
      maxToRenderPerBatch={visibleRows}
      windowSize={11}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.content}
    />
  );
};
