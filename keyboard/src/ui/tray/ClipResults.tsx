import type { SharedClip } from "@jackdaw/common/handoff/snapshot";
import { highlight } from "@jackdaw/common/search/excerpt";
import { t } from "@jackdaw/common/translations/translate";
import type { Tray } from "@jackdaw/keyboard/src/engine/clips/tray";
import { useEffect, useRef } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useView } from "../context";
import { Label } from "../parts/Label";
import { Loading } from "../parts/Message";
import { Remark } from "../parts/Remark";
import { layout } from "../theme";
import { ClipChip } from "./ClipChip";

// In characters.
/** A chip shows so few that at most this many may come before its match. */
const LEAD = 10;
/** An excerpt's first match, and a chip's worth after it, lie within this many. */
const REACH = 80;

/** The part of an excerpt that fits a chip, in runs that match and runs that do not. */
const glimpseOfMatch = (excerpt: string, words: readonly string[]) => {
  const parts = highlight(Array.from(excerpt).slice(0, REACH).join(""), words);
  const [first, ...rest] = parts;
  if (!first || first.isMatch || rest.length === 0) return parts;
  if (first.text.length <= LEAD) return parts;

  const lead = Array.from(first.text).slice(-LEAD).join("");
  return [{ ...first, text: `…${lead.replace(/^\S*\s/, "")}` }, ...rest];
};

const CHIP_WIDTH = 208;

const styles = StyleSheet.create({
  content: { alignItems: "center" },
  chip: { width: CHIP_WIDTH },
});

const Match = ({ line, words }: { line: string; words: readonly string[] }) =>
  glimpseOfMatch(line, words).map(({ text, isMatch }, index) =>
    isMatch ? (
      <Label key={index} variant="strong" color="onTint">
        {text}
      </Label>
    ) : (
      text
    ),
  );

/** Every clip until something is typed, and then those that match. */
export const ClipResults = ({ tray }: { tray: Tray }) => {
  const { clips, found, hasOlder } = useStore(tray);
  const query = useView((state) => state.query);
  const list = useRef<FlatList<SharedClip>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  const shown = found?.clips ?? clips;
  const older = hasOlder ? <Remark>{t("tray.older.search")}</Remark> : null;
  if (shown.length === 0)
    return found?.isComplete === false ? (
      <Loading />
    ) : (
      <View aria-live="polite" style={[layout.fill, layout.centered]}>
        <Remark>{t("clip.noMatch")}</Remark>
        {older}
      </View>
    );

  return (
    <FlatList
      ref={list}
      horizontal
      role="group"
      aria-label={t("tray.results")}
      data={shown}
      // By place, so that each key rewrites the chips and does not rebuild them.
      keyExtractor={(_, index) => String(index)}
      renderItem={({ item: clip }) => (
        <ClipChip clip={clip} style={styles.chip}>
          {found && <Match line={tray.excerpt(clip)} words={found.words} />}
        </ClipChip>
      )}
      getItemLayout={(_, index) => ({
        index,
        length: CHIP_WIDTH,
        offset: index * CHIP_WIDTH,
      })}
      ListFooterComponent={older}
      initialNumToRender={2}
      windowSize={3}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={layout.fill}
      contentContainerStyle={styles.content}
    />
  );
};
