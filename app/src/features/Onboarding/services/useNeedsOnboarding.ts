import { useKeyboardSetup } from "@jackdaw/app/src/common/hooks/useKeyboardSetup";
import { useServices } from "@jackdaw/app/src/common/services/context";
import { useStore } from "zustand";

/** At first launch, and at any launch while the keyboard is off. Null until the system has answered. */
export const useNeedsOnboarding = () => {
  const { isKnown, isEnabled } = useKeyboardSetup();
  const { isOnboarded } = useStore(useServices().flags);
  return isKnown ? !isOnboarded || !isEnabled : null;
};
