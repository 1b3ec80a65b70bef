import { AppState, Platform } from "react-native";
import { widgets } from "@jackdaw/app/native/modules/widgets";
import type { Lifecycle } from "../common/ports/system";

const isAndroid = Platform.OS === "android";
const EVENTS = isAndroid
  ? (["change", "focus", "blur"] as const)
  : (["change"] as const);

export const appStateLifecycle: Lifecycle = {
  // Android calls an app active before its window has focus, and until then its clipboard reads empty.
  isActive: () =>
    AppState.currentState === "active" &&
    (!isAndroid || widgets.hasWindowFocus()),
  onChange: (listener) => {
    const subscriptions = EVENTS.map((event) =>
      AppState.addEventListener(event, () => listener()),
    );
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
