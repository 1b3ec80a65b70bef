import { Mark } from "@jackdaw/app/src/common/components/Mark";
import {
  HeaderButton,
  ScreenHeader,
} from "@jackdaw/app/src/common/components/ScreenHeader";
import { ToastArea } from "@jackdaw/app/src/common/components/ToastArea";
import { SyncBanner } from "@jackdaw/app/src/features/Sync";
import type { ClipQuery } from "@jackdaw/common/history/query";
import { space } from "@jackdaw/common/theme/metrics";
import { t } from "@jackdaw/common/translations/translate";
import { useRef, useState } from "react";
import { Keyboard, View } from "react-native";
import { useSaving } from "../services/useSaving";
import { useStylesHistoryScreen } from "../styles/useStylesHistoryScreen";
import type { ListHandle } from "./ClipLists";
import { FilterChips } from "./FilterChips";
import { PasteButton } from "./PasteButton";
import { Results, type Selection } from "./Results";
import { SearchField } from "./SearchField";

export const HistoryPane = (selection: Selection) => {
  const styles = useStylesHistoryScreen();
  /** Null until the user starts a search. */
  const [query, setQuery] = useState<ClipQuery | null>(null);
  const list = useRef<ListHandle>(null);

  const endSearch = () => {
    Keyboard.dismiss();
    setQuery(null);
  };
  const showNewest = () => {
    endSearch();
    list.current?.scrollToTop();
  };
  const { addFile } = useSaving(showNewest);

  return (
    <ToastArea>
      <ScreenHeader
        title={t("app.tabs.History")}
        leading={<Mark size={space(8)} />}
        trailing={
          <HeaderButton
            icon="paperclip"
            label={t("history.addFile")}
            onPress={addFile}
          />
        }
      />
      <View style={styles.toolbar}>
        <SearchField
          value={query?.search ?? ""}
          onChange={(search) => setQuery({ ...query, search })}
          onFocus={() => setQuery(query ?? {})}
          onClear={query ? endSearch : undefined}
        />
        <PasteButton onSaved={showNewest} />
      </View>
      {query ? (
        <FilterChips query={query} onChange={setQuery} />
      ) : (
        <View style={styles.banner}>
          <SyncBanner />
        </View>
      )}
      <Results list={list} query={query ?? {}} {...selection} />
    </ToastArea>
  );
};
