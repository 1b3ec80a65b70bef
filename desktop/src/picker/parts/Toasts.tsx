import type { Toast } from "@jackdaw/common/actions/toasts";
import { useStore } from "zustand";
import { toasts } from "../state/shell";

const ToastBar = ({ message, action }: Toast) => (
  <div className="banner">
    <p>{message}</p>
    {action && <button onClick={action.onPress}>{action.label}</button>}
  </div>
);

export const Toasts = () => {
  const { news, undo } = useStore(toasts);
  if (!news && !undo) return null;

  // A click leaves the focus where the user is typing.
  return (
    <div
      className="toasts"
      role="alert"
      onMouseDown={(event) => event.preventDefault()}
    >
      {news && <ToastBar {...news} />}
      {undo && <ToastBar {...undo} />}
    </div>
  );
};
