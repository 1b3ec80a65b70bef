import { space } from "@jackdaw/common/theme/metrics";
import { t } from "@jackdaw/common/translations/translate";
import { StyleSheet, View } from "react-native";
import { useModel, useView } from "../context";
import { BackspaceButton } from "../parts/BackspaceButton";
import { Pill } from "../parts/Pill";
import { layout, NARROW } from "../theme";
import { allowDoubleTap } from "../touch/DoubleTapGuard";
import { UndoPaste } from "./UndoPaste";

const styles = StyleSheet.create({ key: { width: space(14) } });

/** What goes between and after clips, where the thumb knows it from the keys. */
export const TrayKeys = () => {
  const { keys } = useModel();
  const returnKey = useView(
    ({ session }) => session?.traits.returnKey ?? "newline",
  );
  const isNarrow = useView(({ width }) => width < NARROW);
  const isNewline = returnKey === "newline";

  return (
    <View style={layout.bar}>
      {isNarrow ? (
        <UndoPaste isKey style={styles.key} />
      ) : (
        <UndoPaste isKey inset={space(2)}>
          {t("tray.undoPaste")}
        </UndoPaste>
      )}
      <Pill
        {...allowDoubleTap}
        isKey
        inset={0}
        tone="function"
        aria-label={t("keyboard.key.space")}
        style={layout.fill}
        onPress={() => keys.type(" ")}
      >
        {t("keyboard.key.space")}
      </Pill>
      <BackspaceButton isKey tone="function" style={styles.key} />
      <Pill
        {...(isNewline && allowDoubleTap)}
        isKey
        tone={isNewline ? "function" : "primary"}
        icon={returnKey}
        aria-label={t(`keyboard.returnKey.${returnKey}`)}
        style={styles.key}
        onPress={keys.enter}
      />
    </View>
  );
};
