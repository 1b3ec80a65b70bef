import { space } from "@jackdaw/common/theme/metrics";
import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { ScreenHeader, type ScreenHeaderProps } from "./ScreenHeader";

/** One column of text is hard to read when it grows past this many points. */
const READING_WIDTH = 680;

/** Keeps its content clear of the notch and the home bar. */
export const SafeFrame = ({ children }: { children: ReactNode }) => {
  const isAboveTabs = use(BottomTabBarHeightContext) !== undefined;
  return (
    <SafeAreaView
      edges={isAboveTabs ? ["top", "left", "right"] : undefined}
      style={styles.frame}
    >
      {children}
    </SafeAreaView>
  );
};

interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /** Stays in view under the content. */
  footer?: ReactNode;
}

/** A header over one scrolling column. */
export const Screen = ({ children, footer, ...header }: ScreenProps) => (
  <SafeFrame>
    <View style={styles.column}>
      <ScreenHeader {...header} />
    </View>
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.column, styles.content]}
    >
      {children}
    </ScrollView>
    {footer && <View style={[styles.column, styles.footer]}>{footer}</View>}
  </SafeFrame>
);

const styles = StyleSheet.create({
  frame: { flex: 1 },
  column: { alignSelf: "center", maxWidth: READING_WIDTH, width: "100%" },
  content: { flexGrow: 1, gap: space(5), padding: space(4), paddingTop: 0 },
  footer: { gap: space(3), padding: space(4), paddingTop: space(2) },
});
