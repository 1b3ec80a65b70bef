import { MIN_TARGET, radius, space } from "@jackdaw/common/theme/metrics";
import { t } from "@jackdaw/common/translations/translate";
import { View } from "react-native";
import { hasResultsRow } from "../state/board";
import { trayOf } from "../state/view";
import { useModel, useView } from "./context";
import { EmojiResults } from "./emoji/EmojiResults";
import { Icon } from "./parts/Icon";
import { Label } from "./parts/Label";
import { Pill } from "./parts/Pill";
import { GUTTER, layout, themed } from "./theme";
import { ClipResults } from "./tray/ClipResults";

const useStyles = themed((colors) => ({
  field: {
    height: MIN_TARGET - 2 * GUTTER,
    flexDirection: "row",
    alignItems: "center",
    margin: GUTTER,
    paddingHorizontal: space(3),
    gap: space(2),
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.primary,
    backgroundColor: colors.key,
  },
  besideResults: { width: 200 },
  query: { flexShrink: 1 },
  caret: { width: 2, height: 20, backgroundColor: colors.primary },
}));

export const SearchResults = () => {
  const panel = useView((state) => state.panel);
  const tray = useView(trayOf);
  if (panel === "emoji") return <EmojiResults />;
  return tray && <ClipResults tray={tray} />;
};

/** Only drawn like a text field: a real one would take the focus from the app's. */
const Query = () => {
  const styles = useStyles();
  const query = useView((state) => state.query ?? "");
  const isAlone = useView(hasResultsRow);
  const isEmoji = useView(({ panel }) => panel === "emoji");
  const name = t(isEmoji ? "keyboard.emoji.search" : "clip.search");

  return (
    <View
      role="status"
      aria-label={name}
      style={[styles.field, isAlone ? layout.fill : styles.besideResults]}
    >
      <Icon name="search" color="mutedText" size={18} />
      <View style={layout.row}>
        <Label numberOfLines={1} ellipsizeMode="head" style={styles.query}>
          {query.replace(/ /g, "\u00a0")}
        </Label>
        <View style={styles.caret} />
        {query === "" && <Label color="mutedText">{name}</Label>}
      </View>
    </View>
  );
};

export const SearchBar = () => {
  const { panels } = useModel();
  const hasOwnRow = useView(hasResultsRow);

  return (
    <>
      <Query />
      {!hasOwnRow && <SearchResults />}
      <Pill
        icon="close"
        aria-label={t("keyboard.endSearch")}
        onPress={() => panels.setQuery(null)}
      />
    </>
  );
};
