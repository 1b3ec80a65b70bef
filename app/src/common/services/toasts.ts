import type { Toasts } from "@jackdaw/common/actions/toasts";
import { AccessibilityInfo } from "react-native";
import { useServices } from "./context";

export const useToasts = () => useServices().toasts;

/** Has a screen reader speak each toast once, on whichever screen. Returns a function that stops it. */
export const announceToasts = (toasts: Toasts) =>
  toasts.subscribe((shown, before) => {
    for (const toast of Object.values(shown))
      if (toast && !Object.values(before).includes(toast))
        AccessibilityInfo.announceForAccessibility(toast.message);
  });
