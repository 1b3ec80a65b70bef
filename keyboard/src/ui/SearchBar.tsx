import { MIN_TARGET, radius, space } from "@jackdaw/common/theme/metrics";
import { t } from "@jackdaw/common/translations/translate";
import { Pressable, View } from "react-native";
import { hasResultsRow } from "../state/board";
import { isSearching, trayOf, type ViewState } from "../state/view";
import { useModel, useView } from "./context";
import { EmojiResults } from "./emoji/EmojiResults";
import { Icon } from "./parts/Icon";
import { Label } from "./parts/Label";
import { Pill } from "./parts/Pill";
import { GUTTER, layout, themed } from "./theme";
import { ClipResults } from "./tray/ClipResults";

const useStyles = themed((colors) => ({
  target: { padding: GUTTER, borderRadius: radius.pill },
  field: {
    height: MIN_TARGET - 2 * GUTTER,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: space(3),
    gap: space(2),
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.key,
    backgroundColor: colors.key,
  },
  focused: { borderColor: colors.primary },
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

const hasResultsBeside = (state: ViewState) =>
  isSearching(state) && !hasResultsRow(state);

/** Only drawn like a text field: a real one would take the focus from the app's. */
const Query = () => {
  const { beginSearch } = useModel().panels;
  const styles = useStyles();
  const query = useView((state) => state.query ?? "");
  const isFocused = useView(isSearching);
  const isNarrow = useView(hasResultsBeside);
  const isEmoji = useView(({ panel }) => panel === "emoji");
  const name = t(isEmoji ? "keyboard.emoji.search" : "clip.search");
  const target = [styles.target, isNarrow ? styles.besideResults : layout.fill];

  const field = (
    <View style={[styles.field, isFocused && styles.focused]}>
      <Icon name="search" color="mutedText" size={18} />
      <View style={layout.row}>
        <Label numberOfLines={1} ellipsizeMode="head" style={styles.query}>
          {query.replace(/ /g, "\u00a0")}
        </Label>
        {isFocused && <View style={styles.caret} />}
        {query === "" && <Label color="mutedText">{name}</Label>}
      </View>
    </View>
  );
  return isFocused ? (
    <View role="status" aria-label={name} style={target}>
      {field}
    </View>
  ) : (
    <Pressable
      role="button"
      aria-label={t("tray.editSearch", { query })}
      style={({ pressed }) => [target, pressed && layout.pressed]}
      onPress={beginSearch}
    >
      {field}
    </Pressable>
  );
};

export const SearchBar = () => {
  const { endSearch } = useModel().panels;
  const hasResults = useView(hasResultsBeside);

  return (
    <>
      <Query />
      {hasResults && <SearchResults />}
      <Pill
        icon="close"
        aria-label={t("keyboard.endSearch")}
        onPress={endSearch}
      />
    </>
  );
};
