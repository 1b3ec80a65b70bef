import type { Toast } from "@jackdaw/common/actions/toasts";
import { MIN_TARGET, radius, space } from "@jackdaw/common/theme/metrics";
import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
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

/** A tap puts news away. Undo is the lower one, so that news never moves its button. */
const CurrentToasts = () => {
  const toasts = useToasts();
  const { news, undo } = useStore(toasts);
  const isFocused = useIsFocused();
  if (!isFocused || !(news ?? undo)) return null;

  return (
    <View role="alert" style={styles.stack}>
      {news && (
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={toasts.dismissNews}
        >
          <ToastBar {...news} />
        </Pressable>
      )}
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
    alignSelf: "center",
    bottom: space(1),
    maxWidth: space(128),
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
  toast: { borderRadius: radius.key, marginTop: 0, width: "100%" },
  action: { minHeight: MIN_TARGET },
});
