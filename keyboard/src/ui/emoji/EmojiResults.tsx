import { t } from "@jackdaw/common/translations/translate";
import { searchEmoji } from "@jackdaw/keyboard/src/engine/emoji/search";
import { View } from "react-native";
import { useStore } from "zustand";
import { useModel, useView } from "../context";
import { Carousel } from "../parts/Carousel";
import { Loading } from "../parts/Message";
import { Remark } from "../parts/Remark";
import { layout } from "../theme";
import { EmojiButton } from "./EmojiButton";
import { SkinTones } from "./SkinTones";

export const EmojiResults = () => {
  const { status, catalog } = useStore(useModel().emoji);
  const query = useView((state) => state.query ?? "");
  if (status === "loading") return <Loading />;

  const found = searchEmoji(catalog, query);
  return found.length === 0 ? (
    <View aria-live="polite" style={[layout.fill, layout.centered]}>
      <Remark>{t("keyboard.emoji.noMatch")}</Remark>
    </View>
  ) : (
    <>
      <Carousel key={query} name={t("keyboard.emoji.results")}>
        {found.map((emoji) => (
          <EmojiButton key={emoji.text} emoji={emoji} />
        ))}
      </Carousel>
      <SkinTones />
    </>
  );
};
