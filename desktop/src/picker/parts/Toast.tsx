import { t } from "@jackdaw/common/translations/translate";
import { undo, useShell } from "../state/shell";

export const Toast = () => {
  const toast = useShell((shell) => shell.toast);
  if (!toast) return null;

  // A click leaves the focus where the user is typing.
  return (
    <div
      className="banner toast"
      role="alert"
      onMouseDown={(event) => event.preventDefault()}
    >
      <p>{toast.text}</p>
      {toast.undo && <button onClick={undo}>{t("clip.undo")}</button>}
    </div>
  );
};
