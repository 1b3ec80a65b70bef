import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Platform, View } from "react-native";
import { makeStyles } from "../common/theme/makeStyles";

const Scene = ({ children }: { children: ReactNode }) => {
  const styles = useStyles();
  const isFocused = useIsFocused();
  return (
    <View style={[styles.scene, !isFocused && styles.covered]}>{children}</View>
  );
};

export const sceneLayout = ({ children }: { children: ReactNode }) => (
  <Scene>{children}</Scene>
);

const useStyles = makeStyles((palette) => ({
  scene: { backgroundColor: palette.background, flex: 1 },
  // In a browser, the Tab key would otherwise walk into a covered screen.
  covered: Platform.select<object>({
    web: { visibility: "hidden" },
    default: {},
  }),
}));
