import { TabBarLayoutContext } from "@react-navigation/bottom-tabs";
import { use, type ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

/** Keeps a screen clear of the notch, the home bar and the keyboard. */
export const SafeFrame = ({ children }: { children: ReactNode }) => {
  const isAboveTabs = use(TabBarLayoutContext) !== undefined;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <SafeAreaView
        edges={isAboveTabs ? ["top", "left", "right"] : undefined}
        style={styles.fill}
      >
        {children}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({ fill: { flex: 1 } });
