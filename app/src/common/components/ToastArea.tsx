import { MIN_TARGET, radius, space } from "@jackdaw/common/theme/metrics";
import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Snackbar } from "react-native-paper";
import { useStore } from "zustand";
import { useToasts } from "../services/toasts";

const CurrentToast = () => {
  const { current, dismiss } = useToasts();
  const toast = useStore(current);
  const isFocused = useIsFocused();
  if (!toast || !isFocused) return null;

  return (
    <Snackbar
      visible
      role="alert"
      duration={Infinity}
      onDismiss={dismiss}
      action={toast.action && { ...toast.action, contentStyle: styles.action }}
      wrapperStyle={styles.wrapper}
      style={styles.toast}
    >
      {toast.message}
    </Snackbar>
  );
};

/** Toasts show at the foot of this area, so they cover neither the tabs nor a screen's buttons. */
export const ToastArea = ({ children }: { children: ReactNode }) => (
  <View style={styles.area}>
    {children}
    <CurrentToast />
  </View>
);

const styles = StyleSheet.create({
  area: { flex: 1 },
  wrapper: {
    alignItems: "center",
    paddingBottom: space(1),
    paddingHorizontal: space(4),
  },
  toast: { borderRadius: radius.key, maxWidth: space(120), width: "100%" },
  action: { minHeight: MIN_TARGET },
});
