import type { Links } from "@jackdaw/app/src/common/ports/system";

export const createLinks = () => {
  const waiting: string[] = [];
  let deliver: ((url: string) => void) | null = null;

  const links: Links = {
    open: (url) => Promise.resolve(void open(url, "_blank", "noreferrer")),
    onIncoming: (listener) => {
      deliver = listener;
      waiting.splice(0).forEach((url) => listener(url));
      return () => (deliver = null);
    },
  };

  /** A link sent before the app listens is the one that launches it. */
  const send = (url: string) => {
    if (deliver) deliver(url);
    else waiting.push(url);
  };

  return { ...links, send };
};
