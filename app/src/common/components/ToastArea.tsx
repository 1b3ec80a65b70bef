import type { Toast } from "@jackdaw/common/actions/toasts";
import { MIN_TARGET, radius, space } from "@jackdaw/common/theme/metrics";
import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Snackbar } from "react-native-paper";
import { useStore } from "zustand";
import { useToasts } from "../services/toasts";

const ToastBar = ({ message, action }: Toast) => (
  <Snackbar
    visible
    duration={Infinity}
    onDismiss={useToasts().dismissNews}
    action={action && { ...action, contentStyle: styles.action }}
    wrapperStyle={styles.wrapper}
    style={styles.toast}
  >
    {message}
  </Snackbar>
);

/** Undo is the lower one, so that news never moves its button. */
const CurrentToasts = () => {
  const { news, undo } = useStore(useToasts());
  const isFocused = useIsFocused();
  if (!isFocused || !(news ?? undo)) return null;

  return (
    <View role="alert" style={styles.stack}>
      {news && <ToastBar {...news} />}
      {undo && <ToastBar {...undo} />}
    </View>
  );
};

/** Toasts show at the foot of this area, so they cover neither the tabs nor a screen's buttons. */
export const ToastArea = ({ children }: { children: ReactNode }) => (
  <View style={styles.area}>
    {children}
    <CurrentToasts />
  </View>
);

const styles = StyleSheet.create({
  area: { flex: 1 },
  stack: {
    bottom: space(1),
    pointerEvents: "box-none",
    position: "absolute",
    width: "100%",
  },
  wrapper: {
    alignItems: "center",
    paddingBottom: 0,
    paddingHorizontal: space(4),
    position: "relative",
  },
  toast: {
    borderRadius: radius.key,
    marginTop: 0,
    maxWidth: space(120),
    width: "100%",
  },
  action: { minHeight: MIN_TARGET },
});
