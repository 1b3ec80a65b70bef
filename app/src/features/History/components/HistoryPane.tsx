import { Mark } from "@jackdaw/app/src/common/components/Mark";
import {
  HeaderButton,
  ScreenHeader,
} from "@jackdaw/app/src/common/components/ScreenHeader";
import { ToastArea } from "@jackdaw/app/src/common/components/ToastArea";
import { FaultBanner } from "@jackdaw/app/src/features/Settings";
import { SyncBanner } from "@jackdaw/app/src/features/Sync";
import { space } from "@jackdaw/common/theme/metrics";
import { t } from "@jackdaw/common/translations/translate";
import { View } from "react-native";
import { useStore } from "zustand";
import { useSaving } from "../services/useSaving";
import { useStylesHistoryScreen } from "../styles/useStylesHistoryScreen";
import { FilterChips } from "./FilterChips";
import { PasteButton } from "./PasteButton";
import { PinOrderButton } from "./PinOrderButton";
import { Results, type ResultsProps } from "./Results";
import { SearchField } from "./SearchField";

export const HistoryPane = ({ search, ...selection }: ResultsProps) => {
  const styles = useStylesHistoryScreen();
  const isSearching = useStore(search, ({ isOpen }) => isOpen);
  const showNewest = search.getState().end;
  const { addFile } = useSaving(showNewest);

  return (
    <ToastArea>
      <ScreenHeader
        title={t("app.tabs.History")}
        leading={<Mark size={space(8)} />}
        trailing={
          <>
            <PinOrderButton />
            <HeaderButton
              icon="paperclip"
              label={t("history.addFile")}
              onPress={addFile}
            />
          </>
        }
      />
      <View style={styles.toolbar}>
        <SearchField search={search} />
        <PasteButton onSaved={showNewest} />
      </View>
      {isSearching ? (
        <FilterChips search={search} />
      ) : (
        <View style={styles.banner}>
          <FaultBanner />
          <SyncBanner />
        </View>
      )}
      <Results search={search} {...selection} />
    </ToastArea>
  );
};
