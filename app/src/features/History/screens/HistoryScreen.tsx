import { SafeFrame } from "@jackdaw/app/src/common/components/SafeFrame";
import { useIsWide } from "@jackdaw/app/src/common/hooks/screenSize";
import {
  useAppNavigation,
  type StackRoutes,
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
  const [opened, setOpened] = useState<StackRoutes["ClipDetail"]>();
  const openScreen = useCallback(
    (clip: StackRoutes["ClipDetail"]) =>
      navigation.navigate("ClipDetail", clip),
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
        <HistoryPane
          search={search}
          openId={isWide ? opened?.id : undefined}
          onOpen={isWide ? setOpened : openScreen}
        />
        {isWide && (
          <View style={styles.detail}>
            <ClipPane clip={opened} />
          </View>
        )}
      </View>
    </SafeFrame>
  );
};
