import type { AppPorts } from "@jackdaw/app/src/common/ports";

/** Any app or web page can open a link, so this one takes no input and no other does anything. */
export const isSaveLink = (url: string) => /^jackdaw:\/\/save\/?$/i.test(url);

/** Saves once for each link, as soon as the app may read the clipboard. Returns a function that stops it. */
export const followSaveLinks = (
  { links, lifecycle }: Pick<AppPorts, "links" | "lifecycle">,
  save: () => void,
) => {
  let isAsked = false;

  const saveIfReady = () => {
    if (!isAsked || !lifecycle.isActive()) return;
    isAsked = false;
    save();
  };

  const stopLifecycle = lifecycle.onChange(saveIfReady);
  const stopLinks = links.onIncoming((url) => {
    isAsked ||= isSaveLink(url);
    saveIfReady();
  });
  return () => {
    stopLifecycle();
    stopLinks();
  };
};
