import { MIN_TARGET } from "@jackdaw/common/theme/metrics";
import { t } from "@jackdaw/common/translations/translate";
import { emojiCategories } from "@jackdaw/keyboard/src/engine/emoji/catalog";
import type { EmojiTab } from "@jackdaw/keyboard/src/state/emoji";
import { ScrollView, StyleSheet } from "react-native";
import { useStore } from "zustand";
import { useModel, useView } from "../context";
import { BackspaceButton } from "../parts/BackspaceButton";
import { Grid } from "../parts/Grid";
import { BrokenMessage, Loading } from "../parts/Message";
import { Pill } from "../parts/Pill";
import { layout } from "../theme";
import { EmojiButton } from "./EmojiButton";
import { SkinTones } from "./SkinTones";

const CELL = { minWidth: MIN_TARGET + 1, height: MIN_TARGET };

const styles = StyleSheet.create({
  tabs: { flexGrow: 0, flexShrink: 0 },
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

const Tabs = () => {
  const { emoji } = useModel();
  const { recent, tab } = useStore(emoji);
  const width = useView((state) => state.width);
  const tabs: readonly EmojiTab[] =
    recent.length > 0 ? ["recent", ...emojiCategories] : emojiCategories;
  // Where they do not all fit, half of one shows that the row scrolls.
  const fitting = Math.floor(width / MIN_TARGET);
  const inSight = fitting < tabs.length ? fitting - 0.5 : tabs.length;

  return (
    <ScrollView
      horizontal
      role="tablist"
      aria-label={t("keyboard.emoji.categories")}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.tabs}
    >
      {tabs.map((each) => (
        <Pill
          key={each}
          role="tab"
          icon={each}
          tone={each === tab ? "primary" : "bare"}
          aria-label={t(`keyboard.emoji.tab.${each}`)}
          aria-selected={each === tab}
          style={{ width: width / inSight }}
          onPress={() => emoji.showTab(each)}
        />
      ))}
    </ScrollView>
  );
};

export const EmojiPanel = () => {
  const { status, catalog, recent, tab } = useStore(useModel().emoji);
  if (status === "loading") return <Loading />;
  if (status === "failed") return <BrokenMessage />;

  return (
    <>
      <Grid
        key={tab}
        name={t(`keyboard.emoji.tab.${tab}`)}
        items={
          tab === "recent"
            ? recent
            : catalog.filter(({ category }) => category === tab)
        }
        draw={(emoji) => <EmojiButton emoji={emoji} />}
        cell={CELL}
      />
      <Tabs />
      <SkinTones />
    </>
  );
};
