import { PillButton } from "@jackdaw/app/src/common/components/PillButton";
import {
  HeaderBar,
  HeaderButton,
} from "@jackdaw/app/src/common/components/ScreenHeader";
import {
  makeStyles,
  usePalette,
} from "@jackdaw/app/src/common/theme/makeStyles";
import { space } from "@jackdaw/common/theme/metrics";
import { t } from "@jackdaw/common/translations/translate";
import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { BackHandler, Platform, View } from "react-native";
import { Text } from "react-native-paper";
import { useStore } from "zustand";
import type { SearchStore } from "../services/searchStore";
import { useSelection } from "../services/useSelection";

const useCount = (search: SearchStore) =>
  useStore(search, ({ selected }) => selected?.size ?? 0);

/** Takes the place of History's header while rows are being selected. */
export const SelectionHeader = ({ search }: { search: SearchStore }) => {
  const styles = useStyles();
  const { selectAll } = useSelection(search);
  const { select } = search.getState();

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== "android") return undefined;
      const back = BackHandler.addEventListener("hardwareBackPress", () => {
        select(null);
        return true;
      });
      return () => back.remove();
    }, [select]),
  );

  return (
    <HeaderBar>
      <HeaderButton
        icon="close"
        label={t("history.selection.cancel")}
        onPress={() => select(null)}
      />
      <Text
        role="heading"
        aria-live="polite"
        variant="titleMedium"
        style={styles.wide}
      >
        {t("history.selection.count", { count: useCount(search) })}
      </Text>
      <PillButton compact mode="text" onPress={selectAll}>
        {t("history.selection.all")}
      </PillButton>
    </HeaderBar>
  );
};

export const SelectionActions = ({ search }: { search: SearchStore }) => {
  const styles = useStyles();
  const { danger } = usePalette();
  const { copyAsLines, remove } = useSelection(search);
  const shared = { disabled: useCount(search) === 0, style: styles.action };

  return (
    <View style={styles.actions}>
      <PillButton
        {...shared}
        mode="outlined"
        icon="trash-can-outline"
        textColor={danger}
        onPress={remove}
      >
        {t("clip.delete")}
      </PillButton>
      <PillButton {...shared} icon="content-copy" onPress={copyAsLines}>
        {t("app.clip.copy")}
      </PillButton>
    </View>
  );
};

const useStyles = makeStyles((palette) => ({
  wide: { flex: 1 },
  actions: {
    borderColor: palette.border,
    borderTopWidth: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    gap: space(2),
    paddingHorizontal: space(4),
    paddingVertical: space(2),
  },
  action: { flexGrow: 1, minWidth: "40%" },
}));
