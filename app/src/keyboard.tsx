import { AppRegistry, StyleSheet, View } from "react-native";
import { Keyboard } from "@jackdaw/keyboard/src/ui/Keyboard";
import { nativeHost } from "./infrastructure/keyboardHost/nativeHost";

// The keys keep their order on a device that is set to a right-to-left language.
const styles = StyleSheet.create({ root: { flex: 1, direction: "ltr" } });

const Root = () => (
  <View style={styles.root}>
    <Keyboard host={nativeHost} />
  </View>
);

AppRegistry.registerComponent("keyboard", () => Root);
