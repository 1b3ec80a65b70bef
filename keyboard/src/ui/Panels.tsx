import { t } from "@jackdaw/common/translations/translate";
import { StyleSheet, View } from "react-native";
import { BAR_HEIGHT } from "../engine/layout/heights";
import { hasResultsRow } from "../state/board";
import { isSearching, showsKeys, trayOf } from "../state/view";
import { useModel, useView } from "./context";
import { EmojiBar, EmojiPanel } from "./emoji/EmojiPanel";
import { Keys } from "./keys/Keys";
import { Boundary } from "./parts/Boundary";
import { BrokenMessage } from "./parts/Message";
import { Pill } from "./parts/Pill";
import { SearchBar, SearchResults } from "./SearchBar";
import { Snackbar } from "./Snackbar";
import { Strip } from "./Strip";
import { GUTTER } from "./theme";
import { DoubleTapGuard } from "./touch/DoubleTapGuard";
import { TrayBar } from "./tray/TrayBar";
import { TrayPanel } from "./tray/TrayPanel";

const BARS = { keys: Strip, clips: TrayBar, emoji: EmojiBar };

const styles = StyleSheet.create({
  bar: {
    height: BAR_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: GUTTER,
  },
});

/** The keys, and the button that leads back to them, stand outside every error boundary. */
export const Panels = () => {
  const { panels } = useModel();
  const panel = useView((state) => state.panel);
  const board = useView((state) => (showsKeys(state) ? state.board : null));
  const isInSearch = useView(isSearching);
  const hasResults = useView(hasResultsRow);
  const tray = useView(trayOf);
  const isHome = panel === "keys";
  const Bar = isInSearch ? SearchBar : BARS[panel];
  const keysTop = (hasResults ? 2 : 1) * BAR_HEIGHT;

  return (
    <DoubleTapGuard keysTop={board ? keysTop : undefined}>
      <View style={styles.bar}>
        <Pill
          tone="primary"
          icon={isHome ? "clips" : "keys"}
          aria-label={t(isHome ? "keyboard.showClips" : "keyboard.showKeys")}
          onPress={() => panels.show(isHome ? "clips" : "keys")}
        />
        <Boundary key={panel}>
          <Bar />
        </Boundary>
      </View>
      {hasResults && (
        <View style={styles.bar}>
          <Boundary>
            <SearchResults />
          </Boundary>
        </View>
      )}
      {board && <Keys board={board} />}
      {!isHome && !isInSearch && (
        <Boundary key={panel} fallback={<BrokenMessage />}>
          {panel === "clips" ? <TrayPanel /> : <EmojiPanel />}
        </Boundary>
      )}
      <Boundary>{tray && <Snackbar toasts={tray.toasts} />}</Boundary>
    </DoubleTapGuard>
  );
};
