import { palettes } from "@jackdaw/common/theme/palette";
import { t } from "@jackdaw/common/translations/translate";
import { useEffect, useMemo } from "react";
import { View } from "react-native";
import type { KeyboardHost } from "../contracts/host";
import { keyboardHeight } from "../engine/layout/heights";
import { createKeyboard } from "../state/createKeyboard";
import { ModelContext, useModel, useView } from "./context";
import { Panels } from "./Panels";
import { SchemeContext } from "./theme";

/** While hidden it draws nothing, since the same view may next appear on a lock screen. */
const Frame = () => {
  const { view } = useModel();
  const scheme = useView(({ session }) => (session?.isDark ? "dark" : "light"));
  const height = useView(({ session }) => session && keyboardHeight(session));
  if (height === null) return null;

  return (
    <View
      role="group"
      aria-label={t("keyboard.name")}
      onLayout={({ nativeEvent }) =>
        view.setState({ width: nativeEvent.layout.width })
      }
      style={{ height, backgroundColor: palettes[scheme].keyboard }}
    >
      <SchemeContext value={scheme}>
        <Panels />
      </SchemeContext>
    </View>
  );
};

export const Keyboard = ({ host }: { host: KeyboardHost }) => {
  const model = useMemo(() => createKeyboard(host), [host]);
  useEffect(() => model.start(), [model]);

  return (
    <ModelContext value={model}>
      <Frame />
    </ModelContext>
  );
};
