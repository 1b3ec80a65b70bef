import { t } from "@jackdaw/common/translations/translate";
import { View } from "react-native";
import { BAR_HEIGHT } from "../engine/layout/heights";
import { hasResultsRow } from "../state/board";
import { isSearching, showsKeys, trayOf } from "../state/view";
import { useModel, useView } from "./context";
import { EmojiBar, EmojiPanel } from "./emoji/EmojiPanel";
import { Keys } from "./keys/Keys";
import { Notices } from "./Notices";
import { Boundary } from "./parts/Boundary";
import { BrokenMessage } from "./parts/Message";
import { Pill } from "./parts/Pill";
import { SearchBar, SearchResults } from "./SearchBar";
import { Strip } from "./strip/Strip";
import { layout } from "./theme";
import { DoubleTapGuard } from "./touch/DoubleTapGuard";
import { TrayBar } from "./tray/TrayBar";
import { TrayPanel } from "./tray/TrayPanel";

const BARS = { keys: Strip, clips: TrayBar, emoji: EmojiBar };

/** The keys, and the button that leads back to them, stand outside every error boundary. */
export const Panels = () => {
  const { panels } = useModel();
  const panel = useView((state) => state.panel);
  const board = useView((state) => (showsKeys(state) ? state.board : null));
  const hasKeys = useView(showsKeys);
  const hasQueryBar = useView(isSearching);
  const hasResults = useView(hasResultsRow);
  const tray = useView(trayOf);
  const isHome = panel === "keys";
  const Bar = hasQueryBar ? SearchBar : BARS[panel];
  const keysTop = (hasResults ? 2 : 1) * BAR_HEIGHT;
  const notices = tray && (
    <Boundary>
      <Notices toasts={tray.toasts} place={hasKeys ? "bar" : "panel"} />
    </Boundary>
  );

  return (
    <DoubleTapGuard keysTop={board ? keysTop : undefined}>
      <View style={layout.bar}>
        <Pill
          tone="primary"
          icon={isHome ? "clips" : "keys"}
          aria-label={t(isHome ? "keyboard.showClips" : "keyboard.showKeys")}
          onPress={() => panels.show(isHome ? "clips" : "keys")}
        />
        <Boundary key={panel}>
          <Bar />
        </Boundary>
        {hasKeys && notices}
      </View>
      {hasResults && (
        <View style={layout.bar}>
          <Boundary>
            <SearchResults />
          </Boundary>
        </View>
      )}
      {board && <Keys board={board} />}
      {!hasKeys && (
        <Boundary key={panel} fallback={<BrokenMessage />}>
          {panel === "clips" ? <TrayPanel /> : <EmojiPanel />}
        </Boundary>
      )}
      {!hasKeys && notices}
    </DoubleTapGuard>
  );
};
