import type { SharedClip } from "@jackdaw/common/handoff/snapshot";
import { space } from "@jackdaw/common/theme/metrics";
import { t } from "@jackdaw/common/translations/translate";
import type { Tray } from "@jackdaw/keyboard/src/engine/clips/tray";
import { useEffect, useRef } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useView } from "../context";
import { Label } from "../parts/Label";
import { layout } from "../theme";
import { ClipChip } from "./ClipChip";
import { NoMatch, OlderClips } from "./ListEnd";
import { Marked, useLine } from "./Match";

// In points.
const CHIP_WIDTH = 208;
const TEXT_WIDTH = CHIP_WIDTH - space(10);
const HEADING_WIDTH = space(15);

const styles = StyleSheet.create({
  content: { alignItems: "center" },
  item: { flexDirection: "row", alignItems: "center" },
  chip: { width: CHIP_WIDTH },
  heading: { width: HEADING_WIDTH, textAlign: "center" },
});

const Result = ({ tray, clip }: { tray: Tray; clip: SharedClip }) => {
  const { name } = clip;
  const { line, query } = useLine(tray, clip, TEXT_WIDTH / (name ? 2 : 1));
  return (
    <ClipChip clip={clip} style={styles.chip}>
      <Marked
        line={name ? t("tray.named", { heading: name, title: line }) : line}
        query={query}
      />
    </ClipChip>
  );
};

/** Every clip until something is typed, and then those that match. */
export const ClipResults = ({ tray }: { tray: Tray }) => {
  const { clips, found } = useStore(tray);
  const query = useView((state) => state.query);
  const list = useRef<FlatList<SharedClip>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  const shown = found?.clips ?? clips;
  const firstClose = found?.exactCount ?? Infinity;
  if (shown.length === 0) return <NoMatch tray={tray} />;

  return (
    <FlatList
      ref={list}
      horizontal
      role="group"
      aria-label={t("tray.results")}
      data={shown}
      // By place, so that each key rewrites the chips and does not rebuild them.
      keyExtractor={(_, index) => String(index)}
      renderItem={({ item, index }) => (
        <View style={styles.item}>
          {index === firstClose && (
            <Label variant="caption" color="mutedText" style={styles.heading}>
              {t("clip.closeMatches")}
            </Label>
          )}
          <Result tray={tray} clip={item} />
        </View>
      )}
      getItemLayout={(_, index) => ({
        index,
        length: CHIP_WIDTH + (index === firstClose ? HEADING_WIDTH : 0),
        offset: index * CHIP_WIDTH + (index > firstClose ? HEADING_WIDTH : 0),
      })}
      ListFooterComponent={found && <OlderClips tray={tray} />}
      onEndReached={tray.findMore}
      initialNumToRender={2}
      windowSize={3}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={layout.fill}
      contentContainerStyle={styles.content}
    />
  );
};
