import { SafeFrame } from "@jackdaw/app/src/common/components/SafeFrame";
import { useIsWide } from "@jackdaw/app/src/common/hooks/useIsWide";
import {
  useAppNavigation,
  type TabRoutes,
} from "@jackdaw/app/src/common/routes";
import { ClipPane } from "@jackdaw/app/src/features/ClipDetail";
import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { useCallback, useEffect, useState } from "react";
import { View } from "react-native";
import { HistoryPane } from "../components/HistoryPane";
import { createSearchStore } from "../services/searchStore";
import { useStylesHistoryScreen } from "../styles/useStylesHistoryScreen";

export const HistoryScreen = ({
  route,
}: BottomTabScreenProps<TabRoutes, "History">) => {
  const styles = useStylesHistoryScreen();
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const openScreen = useCallback(
    (id: string) => navigation.navigate("ClipDetail", { id }),
    [navigation],
  );

  const [search] = useState(createSearchStore);
  const savedAt = route.params?.savedAt;
  useEffect(() => {
    if (savedAt !== undefined) search.getState().end();
  }, [search, savedAt]);

  return (
    <SafeFrame>
      <View style={styles.panes}>
        <View style={styles.list}>
          <HistoryPane
            search={search}
            selectedId={isWide ? selectedId : null}
            onOpen={isWide ? setSelectedId : openScreen}
          />
        </View>
        {isWide && (
          <View style={styles.detail}>
            <ClipPane id={selectedId} />
          </View>
        )}
      </View>
    </SafeFrame>
  );
};
