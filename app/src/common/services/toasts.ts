import { createStore } from "zustand/vanilla";
import { createRequiredContext } from "../hooks/createRequiredContext";

interface ToastAction {
  label: string;
  onPress: () => void;
}

interface Toast {
  id: number;
  message: string;
  action?: ToastAction;
}

export type Toasts = ReturnType<typeof createToasts>;

/** One short message at a time. A new one replaces the last. */
export const createToasts = () => {
  const current = createStore<Toast | null>(() => null);
  let shown = 0;
  return {
    current,
    show: (message: string, action?: ToastAction) =>
      current.setState({ id: ++shown, message, action }, true),
    dismiss: () => current.setState(null, true),
  };
};

export const [ToastsContext, useToasts] =
  createRequiredContext<Toasts>("Toasts");
