import { actionLooks } from "@jackdaw/app/src/common/clips/appearance";
import { Mark } from "@jackdaw/app/src/common/components/Mark";
import {
  HeaderButton,
  ScreenHeader,
} from "@jackdaw/app/src/common/components/ScreenHeader";
import { ToastArea } from "@jackdaw/app/src/common/components/ToastArea";
import { useIsLow } from "@jackdaw/app/src/common/hooks/screenSize";
import { useAppNavigation } from "@jackdaw/app/src/common/routes";
import { FaultBanner } from "@jackdaw/app/src/features/Settings";
import { SyncBanner } from "@jackdaw/app/src/features/Sync";
import { space } from "@jackdaw/common/theme/metrics";
import { t } from "@jackdaw/common/translations/translate";
import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";
import { useFirstPins } from "../services/usePinOrder";
import { useSaving } from "../services/useSaving";
import { useStylesHistoryScreen } from "../styles/useStylesHistoryScreen";
import type { PaneProps } from "./Clips";
import { FilterChips } from "./FilterChips";
import { IndexingNote } from "./IndexingNote";
import { PasteButton } from "./PasteButton";
import { Results } from "./Results";
import { SearchField } from "./SearchField";
import { SelectionActions, SelectionHeader } from "./SelectionBars";

/** Shows once there is a second pin. */
const PinOrderButton = () => {
  const navigation = useAppNavigation();
  if (!useFirstPins(1).data?.next) return null;

  return (
    <HeaderButton
      icon="swap-vertical"
      label={t("pinOrder.title")}
      onPress={() => navigation.navigate("PinOrder")}
    />
  );
};

const Header = ({ search }: Pick<PaneProps, "search">) => {
  const styles = useStylesHistoryScreen();
  const { end: showNewest, select } = search.getState();
  const isSearching = useStore(search, ({ isOpen }) => isOpen);
  const { addFile } = useSaving(showNewest);
  return (
    <ScreenHeader
      title={t("app.tabs.History")}
      leading={<Mark size={space(8)} />}
      trailing={
        <View style={styles.headerButtons}>
          {isSearching ? (
            <HeaderButton
              {...actionLooks(false).select}
              onPress={() => select([])}
            />
          ) : (
            <PinOrderButton />
          )}
          <HeaderButton
            icon="paperclip"
            label={t("history.addFile")}
            onPress={addFile}
          />
        </View>
      }
    />
  );
};

/** In points, at the usual text size. Below it, Paste would leave a query only a few letters. */
const WIDTH_FOR_BOTH = 350;

const Toolbar = ({
  search,
  width,
}: Pick<PaneProps, "search"> & { width: number }) => {
  const styles = useStylesHistoryScreen();
  const isSearching = useStore(search, ({ isOpen }) => isOpen);
  const isCramped = width < WIDTH_FOR_BOTH * useWindowDimensions().fontScale;
  return (
    <>
      <View style={styles.toolbar}>
        <SearchField search={search} />
        {!(isSearching && isCramped) && (
          <PasteButton onSaved={search.getState().end} />
        )}
      </View>
      {isSearching ? (
        <FilterChips search={search} />
      ) : (
        <View style={styles.banner}>
          <FaultBanner />
          <SyncBanner />
        </View>
      )}
    </>
  );
};

export const HistoryPane = (props: PaneProps) => {
  const { search } = props;
  const styles = useStylesHistoryScreen();
  const [width, setWidth] = useState(0);
  const isSearching = useStore(search, ({ isOpen }) => isOpen);
  const isSelecting = useStore(search, ({ selected }) => selected !== null);
  // A low screen keeps only the bar that is in use.
  const isLow = useIsLow();
  const header =
    isLow && isSearching ? (
      <View style={styles.noHeader} />
    ) : (
      <Header search={search} />
    );

  return (
    <View
      style={styles.list}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <ToastArea>
        {isSelecting ? <SelectionHeader search={search} /> : header}
        {!(isLow && isSelecting) && <Toolbar search={search} width={width} />}
        <IndexingNote />
        <Results {...props} width={width} />
      </ToastArea>
      {isSelecting && <SelectionActions search={search} />}
    </View>
  );
};
