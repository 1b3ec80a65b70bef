import { MIN_TARGET } from "@jackdaw/common/theme/metrics";
import { t } from "@jackdaw/common/translations/translate";
import { emojiCategories } from "@jackdaw/keyboard/src/engine/emoji/catalog";
import type { EmojiTab } from "@jackdaw/keyboard/src/state/emoji";
import { ScrollView, StyleSheet } from "react-native";
import { useStore } from "zustand";
import { useModel } from "../context";
import { BackspaceButton } from "../parts/BackspaceButton";
import { Grid } from "../parts/Grid";
import { BrokenMessage, Loading } from "../parts/Message";
import { Pill } from "../parts/Pill";
import { layout } from "../theme";
import { EmojiButton } from "./EmojiButton";

const CELL = { minWidth: MIN_TARGET + 1, height: MIN_TARGET };

const styles = StyleSheet.create({
  tabs: { flexGrow: 0, flexShrink: 0 },
  tabsContent: { flexGrow: 1, justifyContent: "space-evenly" },
});

export const EmojiBar = () => {
  const { panels } = useModel();
  return (
    <>
      <Pill icon="search" style={layout.fill} onPress={panels.beginSearch}>
        {t("keyboard.emoji.search")}
      </Pill>
      <BackspaceButton />
    </>
  );
};

export const EmojiPanel = () => {
  const { emoji } = useModel();
  const { status, catalog, recent, tab } = useStore(emoji);
  if (status === "loading") return <Loading />;
  if (status === "failed") return <BrokenMessage />;

  const tabs: readonly EmojiTab[] =
    recent.length > 0 ? ["recent", ...emojiCategories] : emojiCategories;
  const shown =
    tab === "recent"
      ? recent
      : catalog.filter(({ category }) => category === tab);

  return (
    <>
      <Grid
        key={tab}
        name={t(`keyboard.emoji.tab.${tab}`)}
        items={shown}
        keyOf={({ text }) => text}
        draw={(each) => <EmojiButton emoji={each} />}
        cell={CELL}
      />
      <ScrollView
        horizontal
        role="tablist"
        aria-label={t("keyboard.emoji.categories")}
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        style={styles.tabs}
        contentContainerStyle={styles.tabsContent}
      >
        {tabs.map((each) => (
          <Pill
            key={each}
            role="tab"
            icon={each}
            tone={each === tab ? "primary" : "bare"}
            aria-label={t(`keyboard.emoji.tab.${each}`)}
            aria-selected={each === tab}
            onPress={() => emoji.showTab(each)}
          />
        ))}
      </ScrollView>
    </>
  );
};
