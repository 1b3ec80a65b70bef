import type { AppPorts } from "@jackdaw/app/src/common/ports";

/** Any app or web page can open a link, so none takes input or changes a setting. */
const SAVE_LINK = /^jackdaw:\/\/save\/?$/i;

/** Android's closed tray opens this. */
const FULL_ACCESS_LINK = "jackdaw://full-access";

/** Acts once on each link. A save waits until the app may read the clipboard. Returns how to stop. */
export const followLinks = (
  { links, lifecycle }: Pick<AppPorts, "links" | "lifecycle">,
  { save, showFullAccess }: Record<"save" | "showFullAccess", () => void>,
) => {
  let isAsked = false;

  const saveIfReady = () => {
    if (!isAsked || !lifecycle.isActive()) return;
    isAsked = false;
    save();
  };

  const stopLifecycle = lifecycle.onChange(saveIfReady);
  const stopLinks = links.onIncoming((url) => {
    if (url === FULL_ACCESS_LINK) showFullAccess();
    isAsked ||= SAVE_LINK.test(url);
    saveIfReady();
  });
  return () => {
    stopLifecycle();
    stopLinks();
  };
};
