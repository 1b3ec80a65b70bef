import { t } from "@jackdaw/common/translations/translate";
import { useServices } from "../services/context";
import { useToasts } from "../services/toasts";

/** Every write to the clipboard goes through this, so that the keyboard never saves our own copy. */
export const useCopy = () => {
  const { capture, haptic } = useServices();
  const { show, attempt } = useToasts();

  return (write: () => Promise<void>, news: string = t("app.clip.copied")) =>
    attempt(async () => {
      await write();
      await capture.ignoreCurrent();
      haptic();
      show(news);
    }, t("app.clip.copyFailed"));
};
