import { highlight } from "@jackdaw/common/search/excerpt";
import { t } from "@jackdaw/common/translations/translate";
import type { Shelf } from "@jackdaw/keyboard/src/engine/clips/shelf";
import { leadWithMatch } from "@jackdaw/keyboard/src/engine/text/passages";
import { FlatList, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { Label } from "../parts/Label";
import { Loading } from "../parts/Message";
import { Remark } from "../parts/Remark";
import { layout } from "../theme";
import { ClipChip } from "./ClipChip";
import { nameOf } from "./useClipPress";

const CHIP_WIDTH = 220;

const styles = StyleSheet.create({ content: { alignItems: "center" } });

const Match = ({ line, words }: { line: string; words: readonly string[] }) =>
  leadWithMatch(highlight(line, words)).map(({ text, isMatch }, index) =>
    isMatch ? (
      <Label key={index} variant="strong" color="onTint">
        {text}
      </Label>
    ) : (
      text
    ),
  );

/** Every clip until something is typed, and then those that match. */
export const ClipResults = ({ shelf }: { shelf: Shelf }) => {
  const { clips, found, hasOlder } = useStore(shelf);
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
      horizontal
      role="group"
      aria-label={t("tray.results")}
      data={shown}
      keyExtractor={({ hash }) => hash}
      renderItem={({ item: clip }) => (
        <ClipChip clip={clip} maxWidth={CHIP_WIDTH}>
          {found ? (
            <Match line={shelf.excerpt(clip)} words={found.words} />
          ) : (
            nameOf(clip)
          )}
        </ClipChip>
      )}
      ListFooterComponent={older}
      initialNumToRender={3}
      windowSize={3}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={layout.fill}
      contentContainerStyle={styles.content}
    />
  );
};
