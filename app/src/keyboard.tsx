import { AppRegistry, Platform, StyleSheet, View } from "react-native";
import type { CopyReport } from "@jackdaw/app/native/modules/keyboard/reports";
import { createCopyListener } from "@jackdaw/keyboard/src/engine/clips/everyCopy";
import { Keyboard } from "@jackdaw/keyboard/src/ui/Keyboard";
import { traitsAtCopy } from "./infrastructure/keyboardHost/androidTraits";
import { nativeHost } from "./infrastructure/keyboardHost/nativeHost";

// The keys keep their order on a device that is set to a right-to-left language.
const styles = StyleSheet.create({ root: { flex: 1, direction: "ltr" } });

const Root = () => (
  <View style={styles.root}>
    <Keyboard host={nativeHost} />
  </View>
);

AppRegistry.registerComponent("keyboard", () => Root);

if (Platform.OS === "android") {
  const hear = createCopyListener(nativeHost);
  AppRegistry.registerHeadlessTask(
    "hearCopy",
    () => (report: CopyReport) =>
      hear({ ...report, traits: traitsAtCopy(report) }),
  );
}
