import { space } from "@jackdaw/common/theme/metrics";
import {
  BAR_HEIGHT,
  keysHeight,
} from "@jackdaw/keyboard/src/engine/layout/heights";
import {
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  type ReactElement,
} from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { useView } from "../context";
import { GUTTER, layout } from "../theme";
import { Label } from "./Label";

const HEADING_HEIGHT = space(6);

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER },
  row: { flexDirection: "row" },
  heading: {
    height: HEADING_HEIGHT,
    justifyContent: "center",
    paddingHorizontal: space(2),
  },
});

const rowsOf = <Item,>(items: readonly Item[], columns: number) =>
  Array.from({ length: Math.ceil(items.length / columns) }, (_, row) =>
    items.slice(row * columns, (row + 1) * columns),
  );

interface Props<Item> {
  name: string;
  items: readonly Item[];
  draw: (item: Item, width: number) => ReactElement;
  /** In points. As many columns as fit. */
  cell: { minWidth: number; height: number };
  /** Starts a new row above the item at this index, if there is one. */
  heading?: { before: number; text: string } | null;
  /** Each new one is scrolled into view, clear of the panel's keys and a notice above them. */
  revealed?: Item | null;
  footer?: ReactElement;
  onEndReached?: () => void;
}

/** A virtualised list in columns, which at first draws only what fits in a panel. */
export const Grid = <Item,>({
  name,
  items,
  draw,
  cell: { minWidth, height },
  heading,
  revealed,
  footer,
  onEndReached,
}: Props<Item>) => {
  const list = useRef<FlatList<Item[]>>(null);
  const width = useView((state) => state.width);
  const columns = Math.max(2, Math.floor(width / minWidth));
  const room = useView(({ session }) => (session ? keysHeight(session) : 0));
  const split = heading?.before ?? items.length;
  const headedRow = Math.ceil(split / columns);
  const rows = useMemo(
    () =>
      [items.slice(0, split), items.slice(split)].flatMap((section) =>
        rowsOf(section, columns),
      ),
    [items, split, columns],
  );

  const reveal = useEffectEvent((item: Item) => {
    const clearRows = Math.floor((room - 2 * BAR_HEIGHT) / height);
    const row = rows.findIndex((each) => each.includes(item));
    const offset = Math.max(0, row + 1 - clearRows) * height;
    list.current?.scrollToOffset({ offset, animated: false });
  });
  useEffect(() => {
    if (revealed) reveal(revealed);
  }, [revealed]);

  return (
    <FlatList
      ref={list}
      role="list"
      aria-label={name}
      data={rows}
      // By place, or a new item would rebuild every row and end a press that is under way.
      keyExtractor={(_, index) => String(index)}
      renderItem={({ item: row, index }) => (
        <>
          {index === headedRow && (
            <View role="listitem" style={styles.heading}>
              <Label variant="caption" color="mutedText">
                {heading?.text}
              </Label>
            </View>
          )}
          <View style={styles.row}>
            {row.map((item, column) => (
              <View
                key={column}
                role="listitem"
                style={{ width: `${100 / columns}%`, height }}
              >
                {draw(item, width / columns)}
              </View>
            ))}
          </View>
        </>
      )}
      getItemLayout={(_, row) => ({
        index: row,
        length: height + (row === headedRow ? HEADING_HEIGHT : 0),
        offset: row * height + (row > headedRow ? HEADING_HEIGHT : 0),
      })}
      ListFooterComponent={footer && <View role="listitem">{footer}</View>}
      onEndReached={onEndReached}
      initialNumToRender={Math.round((room - BAR_HEIGHT) / height)}
      maxToRenderPerBatch={Math.ceil(room / height)}
      windowSize={11}
      keyboardShouldPersistTaps="always"
      style={layout.fill}
      contentContainerStyle={styles.content}
    />
  );
};
